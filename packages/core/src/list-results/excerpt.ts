import type { TextScope } from "../filter/filter";
import { openDocument } from "../markdown/document";
import { allPosts, oldestFirst } from "../records/posts";
import type { Thread } from "../records/record";
import type { Clock } from "../scheduling/clock";
import { createPacer } from "../scheduling/pacer";
import { findMatches, foldTerm, foldText, type MatchRange } from "../text/fold";

export interface Excerpt {
  /** One line, with "…" where it was cut. */
  text: string;
  matches: MatchRange[];
}

/** Short enough that the match is still in view on a narrow phone. */
const LEAD = 24;
const LENGTH = 160;
/** Past this many posts whose match does not show, its source will do. */
const MOST_PARSED = 3;

const SIGNS_AROUND_HIDDEN_TEXT = /!?\[|\]\(|<!--|-->|<\/?[a-z]+|[a-z]+="|\/?>|["*`)]/g;

/** The words around the first match, as the thread shows them: from the body, or else the posts. */
export async function excerpt(
  thread: Thread,
  terms: readonly string[],
  scopes: TextScope[],
  clock: Clock,
): Promise<Excerpt | undefined> {
  const pace = createPacer(clock).begin();
  const wanted = terms.map(foldTerm);
  const holding: string[] = [];
  for (const { body } of [
    ...(scopes.includes("body") ? [thread.issue] : []),
    ...(scopes.includes("comments") ? oldestFirst(allPosts(thread)) : []),
  ]) {
    await pace.breathe();
    const folded = foldText(body);
    if (!wanted.some((term) => folded.includes(term))) continue;
    const document = openDocument(body);
    await document.finish(clock);
    const shown = around(document.blocks.map(({ text }) => text).join(" "), terms);
    if (shown) return shown;
    if (holding.push(body) === MOST_PARSED) break;
  }
  // The match is in a link's address, an HTML comment or Markdown's own signs.
  const [source = ""] = holding;
  return around(source.replace(SIGNS_AROUND_HIDDEN_TEXT, " "), terms) ?? around(source, terms);
}

function around(text: string, terms: readonly string[]): Excerpt | undefined {
  const [first] = findMatches(text, terms, 1);
  if (!first) return undefined;
  const line = lineAround(text, first);
  return { text: line, matches: findMatches(line, terms) };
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
