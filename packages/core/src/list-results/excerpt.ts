import type { Thread } from "../records/record";
import { findMatches, type MatchRange } from "../text/fold";

export interface Excerpt {
  /** One line, with "…" where it was cut. */
  text: string;
  matches: MatchRange[];
  /** Null when the excerpt is from the issue's body. */
  commentId: number | null;
}

/** Short enough that the match is still in view on a narrow phone. */
const LEAD = 24;
const LENGTH = 160;

/** The words around the first match in the body or, failing that, in the comments. */
export function excerpt(thread: Thread, terms: readonly string[]): Excerpt | undefined {
  const parts = [{ id: null, body: thread.issue.body }, ...thread.comments];
  for (const { id, body } of parts) {
    const [first] = findMatches(body, terms, 1);
    if (!first) continue;
    const text = lineAround(body, first);
    return { text, matches: findMatches(text, terms), commentId: id };
  }
  return undefined;
}

function lineAround(body: string, match: MatchRange): string {
  let start = Math.max(0, match.start - LEAD);
  // Begin at a word, in scripts that have spaces.
  if (start > 0) start += body.slice(start, match.start).search(/\s/) + 1;
  const end = Math.max(start + LENGTH, match.end);
  const line = body
    .slice(wholeCharacterAt(body, start), wholeCharacterAt(body, end))
    .replace(/\s+/g, " ")
    .trim();
  return `${start > 0 ? "…" : ""}${line}${end < body.length ? "…" : ""}`;
}

/** Moves an offset out of the middle of a surrogate pair. */
function wholeCharacterAt(text: string, offset: number): number {
  return (text.charCodeAt(offset) & 0xfc00) === 0xdc00 ? offset + 1 : offset;
}
