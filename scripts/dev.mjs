// Runs the backend and Metro side by side, both reloading on change.
import { join } from "node:path";

import { mobile, root, run } from "./lib/run.mjs";

const [target, ...backendArgs] = process.argv.slice(2);
const onPhone = target === "phone";
const cli = join(root, "packages", "server", "src", "cli.ts");
// A phone reaches the backend over the local network, at Metro's host.
const host = onPhone ? ["--host", "0.0.0.0"] : [];
const metroArgs = onPhone
  ? ["--dev-client", "--scheme", "github-issue-client"]
  : ["--web", "--localhost"];

process.exitCode = await Promise.race([
  run("tsx", ["watch", "--clear-screen=false", cli, ...host, ...backendArgs], {
    cwd: process.cwd(),
    // The keyboard is Metro's. tsx would take some of the keys, and restart at each.
    stdin: "ignore",
  }),
  run("expo", ["start", ...metroArgs], {
    cwd: mobile,
  }),
]);
// Reaches the one that still runs.
process.emit("SIGTERM", "SIGTERM");
