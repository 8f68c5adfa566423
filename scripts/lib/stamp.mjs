import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { root } from "./run.mjs";

/** Runs `step` unless `inputs` (files and folders of the project) are as they were when it last ran. */
export async function whenChanged(inputs, stampFile, step) {
  const stampPath = join(root, stampFile);
  const digest = hashFiles(inputs);
  if (existsSync(stampPath) && readFileSync(stampPath, "utf8") === digest) return;
  await step();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, digest);
}

function hashFiles(inputs) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap(filesIn)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest("hex");
}

function filesIn(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}
