import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./support/browser";

export default defineConfig({
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, screenshot: "only-on-failure" },
});
