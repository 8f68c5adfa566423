import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { expect, test } from "./support/test";

const ROOT = fileURLToPath(new URL("..", import.meta.url));

const npm = async (cwd, ...args) => (await promisify(execFile)("npm", args, { cwd })).stdout.trim();

let folder;
let command;

test.beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), "package-"));
});

test.afterAll(() => {
  command?.kill();
  rmSync(folder, { recursive: true });
});

test("the packed tarball installs elsewhere and serves the app", async ({ page, context }) => {
  test.slow();
  const tarball = await npm(ROOT, "pack", "--silent", "--pack-destination", folder);
  await npm(folder, "install", "--global", "--offline", "--prefix", folder, tarball);
  command = spawn(join(folder, "bin", "github-issue-client"), ["--port", "0", "--issues", "120"], {
    cwd: folder,
    env: { ...process.env, GITHUB_CLIENT_ID: "" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [url] = String(await once(command.stdout, "data")).match(/http:\S+/);

  await page.goto(url);
  await page.getByRole("button", { name: "Sign in" }).click();
  const opened = context.waitForEvent("page");
  await page.getByRole("button", { name: "Open verification page" }).click();
  await (await opened).getByRole("button", { name: "Approve" }).click();
  await page.bringToFront();
  await expect(page.getByTestId("result-count")).toHaveText(/^120\b/, { timeout: 60_000 });
  await page.getByTestId("issue-row").first().click();
  await expect(page.getByTestId("thread")).toBeVisible();

  command.kill("SIGINT");
  expect(await once(command, "exit")).toEqual([0, null]);
});

test("a stop signal to `npm start` reaches the server", async () => {
  test.slow();
  command = spawn("npm", ["start", "--", "--port", "0"], {
    cwd: ROOT,
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  command.stdout.on("data", (text) => (output += text));
  await expect.poll(() => output, { timeout: 120_000 }).toContain("Stop it with Ctrl+C");

  command.kill("SIGTERM");
  expect(await once(command, "exit")).toEqual([0, null]);
  await expect(fetch(output.match(/(?<=is at )\S+/)[0])).rejects.toThrow("fetch failed");
});
