import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages/*,bench,apps/mobile/plugins}/test/**/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
