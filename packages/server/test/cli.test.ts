import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { createStandIn } from "@issue-client/stand-in/stand-in";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { createProgram } from "../src/cli/program";
import { startServer } from "../src/server";

const CLI = fileURLToPath(new URL("../src/cli.ts", import.meta.url));
const TSX = createRequire(import.meta.url).resolve("tsx");
const cwd = mkdtempSync(join(tmpdir(), "cli-"));
writeFileSync(join(cwd, "dump.json"), JSON.stringify({ repo: "acme/tool", issues: [] }));
writeFileSync(join(cwd, "broken.json"), "{");
afterAll(() => rmSync(cwd, { recursive: true }));

function run(args, clientId = "") {
  const env = { ...process.env, GITHUB_CLIENT_ID: clientId };
  const child = spawn(process.execPath, ["--import", TSX, CLI, ...args], { cwd, env });
  onTestFinished(() => void child.kill());
  let errors = "";
  child.stderr.on("data", (text) => (errors += text));
  return { child, ended: once(child, "close").then(([code]) => ({ code, errors })) };
}

const parse = (...args) =>
  createProgram()
    .exitOverride()
    .configureOutput({ writeErr() {} })
    .parse(args, { from: "user" })
    .opts();

test("the flags have their defaults, and --data repeats", () => {
  expect(parse("--data", "a", "--data=b", "--issues", "50,000")).toEqual({
    port: 8787,
    host: "127.0.0.1",
    trustProxy: 0,
    data: ["a", "b"],
    issues: 50_000,
  });
});

test.each([
  ["--port", "http"],
  ["--port", "70000"],
  ["--port", ""],
  ["--host", ""],
  ["--host", "http://example.org"],
  ["--issues", "1.5"],
  ["--issues", "99999999"],
  ["--trust-proxy", "yes"],
  ["--prot", "1"],
])("%s “%s” is refused by name", (flag, value) => {
  expect(() => parse(flag, value)).toThrow(flag);
});

test.each([
  ["demo", ["--data", "dump.json"], "", "SIGINT"],
  ["github", [], "id", "SIGTERM"],
])("it serves in %s mode where it says, and stops cleanly", async (mode, args, id, signal) => {
  const { child, ended } = run(["--port", "0", ...args], id);
  const [url] = String(await once(child.stdout, "data")).match(/http:\S+/);
  expect(await (await fetch(`${url}/api/health`)).json()).toEqual({ mode, apiVersion: 2 });
  child.kill(signal);
  expect(await ended).toEqual({ code: 0, errors: "" });
});

test.each([
  ["broken.json", "", /^error: Cannot load broken.json: it is not JSON.*\n$/],
  ["dump.json", "id", /^error: --data and --issues are for the demo.*\n$/],
])("--data %s with client id “%s” gets one clear line", async (file, clientId, line) => {
  const { ended } = run(["--port", "0", "--data", file], clientId);
  expect(await ended).toEqual({ code: 1, errors: expect.stringMatching(line) });
});

test("a busy port gets one clear line", async () => {
  const other = await startServer({ port: 0, standIn: createStandIn() });
  onTestFinished(() => other.close());
  const { port } = new URL(other.url);
  expect(await run(["--port", port, "--data", "dump.json"]).ended).toEqual({
    code: 1,
    errors: `error: Port ${port} is in use. Choose another with --port.\n`,
  });
});
