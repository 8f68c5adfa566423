import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

// Brotli's highest level would add seconds to every build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes packed twins of the scripts, so that the server does not pack megabytes for each visitor. */
export function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!name.endsWith(".js")) continue;
    const file = join(folder, name);
    const script = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(script, BROTLI));
    writeFileSync(`${file}.gz`, gzipSync(script, { level: 9 }));
  }
}
