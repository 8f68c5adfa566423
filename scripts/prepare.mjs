// Builds what the package ships. npm runs this for `npm pack` and when it installs from git.
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { join } from "node:path";

import { root } from "./lib/run.mjs";

const { env } = process;

/**
 * During `npm install --global GIT_URL`, npm's inner install is global too: it links the temporary
 * clone where the package is about to be unpacked, and the link dangles once the clone is gone.
 */
function unlinkTemporaryClone() {
  if (!env._PACOTE_NO_PREPARE_ || env.npm_config_global !== "true") return;
  const installed = join(env.npm_config_global_prefix, "lib", "node_modules", env.npm_package_name);
  if (!existsSync(installed) || realpathSync(installed) !== realpathSync(root)) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

function build() {
  const script = ["scripts/launch.mjs", "scripts/build-package.mjs"];
  return spawnSync(process.execPath, script, {
    cwd: root,
    // The outer command's flags must not reach the workspace's own install.
    env: { ...env, npm_config_global: undefined, npm_config_dry_run: undefined },
    // Standard output belongs to `npm pack`, which prints the tarball's name there.
    stdio: ["ignore", process.stderr, process.stderr],
  });
}

// pnpm runs this on every install of the workspace, including the one that the build starts.
if (!env.npm_config_user_agent?.startsWith("pnpm/") || env.npm_command === "pack") {
  unlinkTemporaryClone();
  process.exitCode = build().status ?? 1;
}
