import { createProgram } from "../packages/server/src/cli/program.ts";

// A bad flag, or --help, must not wait for the build.
createProgram().parse();
await import("./build-web.mjs");
await import("../packages/server/src/cli.ts");
