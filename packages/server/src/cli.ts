#!/usr/bin/env node
import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { createDemo } from "@issue-client/stand-in/demo/create";

import { createProgram, type Flags } from "./cli/program";
import { FULL_GRACE_MS, startServer } from "./server";

// The same way up from src/cli.ts in a checkout and from dist/cli.mjs in the package.
const WEB_ROOT = fileURLToPath(new URL("../../../apps/mobile/dist", import.meta.url));

const ANY_ADDRESS = /\/\/(0\.0\.0\.0|\[::\]):/;

function chooseGitHub({ data = [], issues }: Flags) {
  const clientId = process.env.GITHUB_CLIENT_ID?.trim();
  if (!clientId) {
    if (issues) console.error(`Making ${issues.toLocaleString("en-US")} issues for the demo…`);
    return { standIn: createDemo({ dataFiles: data, issueCount: issues }) };
  }
  if (data.length > 0 || issues !== undefined) {
    throw new Error("--data and --issues are for the demo. Unset GITHUB_CLIENT_ID to use them.");
  }
  return { github: { clientId, clientSecret: process.env.GITHUB_CLIENT_SECRET?.trim() } };
}

function explain(error: NodeJS.ErrnoException, { host, port }: Flags): string {
  if (error.code === "EADDRINUSE") return `Port ${port} is in use. Choose another with --port.`;
  if (error.code === "EACCES") return `Port ${port} needs more rights. Choose another with --port.`;
  if (error.code === "EADDRNOTAVAIL" || error.syscall === "getaddrinfo") {
    return `${host} is not an address of this machine. Check --host.`;
  }
  return error.message;
}

async function serve(flags: Flags): Promise<void> {
  const source = chooseGitHub(flags);
  const hasWebApp = existsSync(join(WEB_ROOT, "index.html"));
  const server = await startServer({
    ...source,
    port: flags.port,
    host: flags.host,
    proxies: flags.trustProxy,
    webRoot: hasWebApp ? WEB_ROOT : undefined,
  });

  // Under npm, one Ctrl+C arrives several times, so a second signal cannot mean "hurry".
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (stopping ??= server.close(FULL_GRACE_MS).then(() => process.exit())));
  }

  const url = server.url.replace(ANY_ADDRESS, "//localhost:");
  console.log(`Github Issue Client ${hasWebApp ? "is at" : "serves only its API at"} ${url}`);
  if (url !== server.url) console.log("Other devices reach it at this machine's address.");
  console.log(
    "github" in source
      ? "It uses GitHub. Stop it with Ctrl+C."
      : "This is a demo: set GITHUB_CLIENT_ID to use GitHub. Stop it with Ctrl+C.",
  );
}

const flags = createProgram().parse().opts<Flags>();
await serve(flags).catch((error: Error) => {
  console.error(`error: ${explain(error, flags)}`);
  process.exitCode = 1;
});
