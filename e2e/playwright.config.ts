import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./support/browser";

export default defineConfig({
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, screenshot: "only-on-failure" },
});
