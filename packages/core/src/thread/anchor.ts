import type { Anchor } from "../contract/review";
import { sharedIndent } from "./indentation";

/** Such as `src/load.ts:3-5`. */
export function fileLabel({ path, line, startLine }: Anchor): string {
  return line === null ? path : `${path}:${startLine === null ? "" : `${startLine}-`}${line}`;
}

export interface ShownLine {
  change: "added" | "removed" | "kept";
  text: string;
  /** Where it begins in `shownCode`'s text. */
  offset: number;
}

/** The code above a conversation, without its signs. */
export function shownCode({ code }: Anchor): { text: string; lines: ShownLine[] } {
  const signed = code.split("\n");
  const indent = sharedIndent(signed.map((line) => line.slice(1)));
  const lines: ShownLine[] = [];
  let offset = 0;
  for (const line of signed) {
    const change = line[0] === "+" ? "added" : line[0] === "-" ? "removed" : "kept";
    const text = line.slice(1 + indent);
    lines.push({ change, text, offset });
    offset += text.length + 1;
  }
  return { text: lines.map(({ text }) => text).join("\n"), lines };
}
