// Runs every check, or those named as arguments.
import { ensureBrowser } from "./lib/browser.mjs";
import { mobile, must } from "./lib/run.mjs";

const TYPED_PROJECTS = [
  "packages/core",
  "packages/stand-in",
  "packages/server",
  "apps/mobile",
  "bench",
];

const checks = {
  async lint() {
    await must("oxlint", ["--deny-warnings"]);
    await must("oxfmt", ["--check"]);
  },
  async types() {
    for (const project of TYPED_PROJECTS) await must("tsc", ["--project", project]);
  },
  unit: () => must("vitest", ["run"]),
  screens: () => must("jest", [], { cwd: mobile }),
  async browser() {
    await ensureBrowser();
    await import("./build-web.mjs");
    await must("playwright", ["test", "--config", "e2e"]);
  },
  bundles() {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
    const output = ["--output-dir", ".expo/bundles"];
    return must("expo", ["export", "-p", "ios", "-p", "android", ...output, ...bytecode], {
      cwd: mobile,
      env: { EXPO_UNSTABLE_HEADLESS: "1" },
    });
  },
};

const known = Object.keys(checks);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !known.includes(name));
if (unknown) {
  console.error(`There is no check named "${unknown}". The checks are: ${known.join(", ")}.`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : known) {
  console.log(`\n== ${name}`);
  await checks[name]();
}
