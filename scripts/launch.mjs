// Usage: node scripts/launch.mjs SCRIPT [ARGS…]
// Provides a recent Node and the workspace's packages, then runs SCRIPT. It must run on Node 20.
// package.json starts it with `exec`, since npm passes a stop signal only to the shell that it ran.
import { existsSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { delimiter, dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

import { findOnPath, must, root, run } from "./lib/run.mjs";
import { whenChanged } from "./lib/stamp.mjs";

const PNPM = "pnpm@12.31.0";

async function findRecentNode() {
  const [major, minor] = process.versions.node.split(".").map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return process.execPath;

  const prefix = join(root, ".tools", "node");
  const node = join(prefix, "bin", "node");
  if (existsSync(node)) return node;
  if (!findOnPath("micromamba")) {
    console.error(
      `Node 22.13 or newer is needed, and this is ${process.version}. Install it first.`,
    );
    process.exit(1);
  }
  console.log(`Node ${process.version} is too old for Expo. Installing Node 24 into .tools…`);
  await must("micromamba", ["create", "-y", "-q", "-p", prefix, "-c", "conda-forge", "nodejs=24"]);
  return node;
}

const [script, ...args] = process.argv.slice(2);
const node = await findRecentNode();
const env = {
  PATH: [join(root, "node_modules", ".bin"), dirname(node), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

// `npm install` knows only the root's packages, and removes all the others.
const modules = join(root, "node_modules");
if (existsSync(join(modules, ".package-lock.json"))) rmSync(modules, { recursive: true });

await whenChanged(["pnpm-lock.yaml"], "node_modules/.install-stamp", () =>
  must("npx", ["--yes", PNPM, "install", "--frozen-lockfile"], { env }),
);

const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
// Paths in ARGS are relative to where the user typed the command, which npm leaves.
const cwd = process.env.INIT_CWD ?? process.cwd();
process.exitCode = await run(node, ["--import", tsx, join(root, script), ...args], { cwd, env });
