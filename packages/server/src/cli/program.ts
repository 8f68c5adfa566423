import { Command, InvalidArgumentError } from "commander";

import { version } from "../../../../package.json" with { type: "json" };

export interface Flags {
  port: number;
  host: string;
  data?: string[];
  issues?: number;
  trustProxy: number;
}

const GENERATED_ISSUE_LIMIT = 200_000;

const wholeNumber = (least: number, most: number) => (text: string) => {
  const value = /^\d+([,_]\d{3})*$/.test(text) ? Number(text.replace(/[,_]/g, "")) : NaN;
  if (value >= least && value <= most) return value;
  throw new InvalidArgumentError(`Expected a whole number from ${least} to ${most}.`);
};

/** An empty host would make Node listen on every address. */
function hostName(text: string): string {
  const host = text.replace(/^\[(.*)\]$/, "$1");
  if (/^[\w.:%-]+$/.test(host)) return host;
  throw new InvalidArgumentError("Expected a host name or an address, such as 0.0.0.0.");
}

const ENVIRONMENT_HELP = `
Environment:
  GITHUB_CLIENT_ID      your OAuth app's client id; without it the server runs a demo
  GITHUB_CLIENT_SECRET  optional; lets signing out revoke the token at GitHub`;

export function createProgram(): Command {
  return new Command("github-issue-client")
    .description("Serves Github Issue Client: the web app, and the backend for it and for phones.")
    .version(version)
    .option(
      "--port <number>",
      "port to listen on; 0 takes a free one",
      wholeNumber(0, 65_535),
      8787,
    )
    .option("--host <address>", "address to listen on", hostName, "127.0.0.1")
    .option(
      "--data <file>",
      "demo: use this repository dump (JSON); can be repeated",
      (file, files: string[] = []) => [...files, file],
    )
    .option(
      "--issues <count>",
      "demo: use this many generated issues",
      wholeNumber(1, GENERATED_ISSUE_LIMIT),
    )
    .option(
      "--trust-proxy <count>",
      "number of reverse proxies in front of the server",
      wholeNumber(0, 10),
      0,
    )
    .addHelpText("after", ENVIRONMENT_HELP)
    .showHelpAfterError("Run with --help for the options.");
}
