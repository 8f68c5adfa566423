import { isUtf8 } from "node:buffer";
import { readFileSync } from "node:fs";

import type { RepoSpec } from "../world/spec";
import { parseDump } from "./parse";

function decode(bytes: Uint8Array): string {
  if (!isUtf8(bytes)) throw new Error("it is not UTF-8 text. Unpack it, or save it as UTF-8");
  // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
  return new TextDecoder().decode(bytes);
}

function reasonFor(error: NodeJS.ErrnoException): string {
  if (error.code === "ENOENT") return "there is no such file";
  if (error.code === "EISDIR") return "it is a folder";
  if (error instanceof SyntaxError) return `it is not JSON (${error.message.replace(/\s+/g, " ")})`;
  return error.message;
}

/** Throws one line that names the file and what is wrong with it. */
export function readDump(file: string): RepoSpec {
  try {
    return parseDump(JSON.parse(decode(readFileSync(file))));
  } catch (cause) {
    throw new Error(`Cannot load ${file}: ${reasonFor(cause as Error)}`, { cause });
  }
}

export function readDumps(files: string[]): RepoSpec[] {
  const sources = new Map<string, string>();
  return files.map((file) => {
    const dump = readDump(file);
    const earlier = sources.get(dump.name.toLowerCase());
    if (earlier !== undefined) {
      throw new Error(
        `Cannot load ${file}: ${dump.name} is already loaded from ${earlier}. Give each repository once.`,
      );
    }
    sources.set(dump.name.toLowerCase(), file);
    return dump;
  });
}
