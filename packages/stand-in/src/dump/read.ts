import { readFileSync } from "node:fs";

import type { RepoSpec } from "../world/spec";
import { parseDump } from "./parse";

/** Throws one sentence that names the file and what is wrong with it. */
export function readDump(file: string): RepoSpec {
  try {
    // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
    return parseDump(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (cause) {
    const reason = (cause as Error).message;
    const problem = cause instanceof SyntaxError ? `it is not JSON (${reason})` : reason;
    throw new Error(`Cannot load ${file}: ${problem}`, { cause });
  }
}
