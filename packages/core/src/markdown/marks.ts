import type { MatchRange } from "../text/fold";

export interface MarkedPart {
  text: string;
  /** Which of the matches it belongs to, if any. */
  match?: number;
}

/** Cuts a text that lies at `offset` in its block at the edges of the block's matches. */
export function markedParts(text: string, offset: number, matches: MatchRange[]): MarkedPart[] {
  const parts: MarkedPart[] = [];
  let at = 0;
  matches.forEach((range, match) => {
    const start = Math.max(range.start - offset, 0);
    const end = Math.min(range.end - offset, text.length);
    if (start >= end) return;
    if (start > at) parts.push({ text: text.slice(at, start) });
    parts.push({ text: text.slice(start, end), match });
    at = end;
  });
  if (at < text.length) parts.push({ text: text.slice(at) });
  return parts;
}
