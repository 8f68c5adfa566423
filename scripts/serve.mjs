const asksForHelp = process.argv.some((arg) => arg === "--help" || arg === "-h");
if (!asksForHelp) await import("./build-web.mjs");
await import("../packages/server/src/cli.ts");
