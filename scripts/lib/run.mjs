import { spawn } from "node:child_process";
import { accessSync, constants } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));
export const mobile = join(root, "apps", "mobile");

const STOP_SIGNALS = ["SIGINT", "SIGTERM"];

/** Runs a command to its end, passing on stop signals, and resolves with its exit code. */
export function run(command, args, { cwd = root, env = {}, stdin = "inherit" } = {}) {
  const stdio = [stdin, "inherit", "inherit"];
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio });
  const forward = (signal) => child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, forward);
  return new Promise((resolve, reject) => {
    child.on("error", reject);
    child.on("exit", (code) => {
      for (const signal of STOP_SIGNALS) process.off(signal, forward);
      resolve(code ?? 1);
    });
  });
}

/** Like `run`, but a failure ends this process too. */
export async function must(command, args, options) {
  const code = await run(command, args, options);
  if (code !== 0) process.exit(code);
}

export function findOnPath(...names) {
  const folders = (process.env.PATH ?? "").split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(isExecutable);
}

function isExecutable(path) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}
