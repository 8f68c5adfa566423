import { execFileSync } from "node:child_process";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

const APP = join(import.meta.dirname, "../..");
const MODULES = join(APP, "../../node_modules");

let copy;

/** Prebuild rewrites package.json, so it runs on a copy of the app. */
function prebuild(...flags) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const command = [join(MODULES, "expo/bin/cli"), "prebuild", "--no-install", ...flags];
  execFileSync(process.execPath, command, { cwd: copy, env, stdio: "pipe" });
}

const generated = (pattern) =>
  readFileSync(join(copy, globSync(pattern, { cwd: copy })[0]), "utf8");

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), "prebuild-"));
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(MODULES, join(copy, "node_modules"));
  prebuild();
});

afterAll(() => rmSync(copy, { recursive: true }));

test("iOS marks MMKV's folder as not to be backed up, before anything else at launch", () => {
  const launch = generated("ios/*/AppDelegate.swift").split("-> Bool {")[1];
  expect(launch).toMatch(
    /^\s*do \{[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
  );

  const mmkv = join(MODULES, "react-native-mmkv/ios/HybridMMKVPlatformContext.swift");
  expect(readFileSync(mmkv, "utf8")).toContain("return .documentDirectory");
  // With an app group, MMKV would keep its files elsewhere.
  expect(generated("ios/*/Info.plist")).not.toContain("AppGroupIdentifier");
});

test.each(["UITextView", "UITextField"])("iOS leaves dashes and quotes alone in a %s", (field) => {
  const launch = generated("ios/*/AppDelegate.swift").split("return super.application")[0];
  const observer = launch.split(`${field}.textDidBeginEditingNotification`)[1];
  expect(observer.split("reloadInputViews")[0]).toMatch(
    /smartDashesType = \.no\s+field\.smartQuotesType = \.no/,
  );
});

test("Android allows no backup", () => {
  expect(generated("android/app/src/main/AndroidManifest.xml")).toContain('allowBackup="false"');
});

test("a prebuild over an earlier one changes nothing in the app delegate", () => {
  const first = generated("ios/*/AppDelegate.swift");
  prebuild("--platform", "ios", "--no-clean");
  expect(generated("ios/*/AppDelegate.swift")).toBe(first);
});
