import { defineConfig } from "tsdown";

// One file with every dependency inside, so that installing the package fetches nothing else.
export default defineConfig({
  entry: "src/cli.ts",
  platform: "node",
  target: "node20",
  deps: { alwaysBundle: /./, onlyBundle: false },
});
