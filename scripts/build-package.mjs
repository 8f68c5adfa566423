import { join } from "node:path";

import { must, root } from "./lib/run.mjs";

await import("./build-web.mjs");
await must("tsdown", [], { cwd: join(root, "packages", "server") });
