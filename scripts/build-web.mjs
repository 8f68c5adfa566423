import { join } from "node:path";

import { precompress } from "./lib/precompress.mjs";
import { mobile, must, root } from "./lib/run.mjs";
import { whenChanged } from "./lib/stamp.mjs";

const SOURCES = [
  "pnpm-lock.yaml",
  "packages/core/src",
  ...[
    "src",
    "assets",
    "public",
    "index.ts",
    "app.config.ts",
    "babel.config.js",
    "metro.config.js",
  ].map((path) => `apps/mobile/${path}`),
];

await whenChanged(SOURCES, "apps/mobile/dist/.build-stamp", async () => {
  console.log("Building the web app. The first build takes a minute or two…");
  await must(join(root, "node_modules", ".bin", "expo"), ["export", "--platform", "web"], {
    cwd: mobile,
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
  });
  await precompress(join(mobile, "dist"));
});
