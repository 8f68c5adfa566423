import type { TextScope } from "../filter/filter";
import { oneLine, plainWords } from "../markdown/plain-words";
import { allPosts, oldestFirst } from "../records/posts";
import type { Thread } from "../records/record";
import type { Pace } from "../scheduling/pacer";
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

/** For what the parser drops, and so cannot give as words. */
const SIGNS_AROUND_HIDDEN_TEXT = /!?\[|\]\(|<!--|-->|<\/?[a-z]+|[a-z]+="|\/?>|["*`)]/g;

/** The words around the first match, as the thread shows them: from the body, or else the posts. */
export async function excerpt(
  thread: Thread,
  terms: readonly string[],
  scopes: TextScope[],
  pace: Pace,
): Promise<Excerpt | undefined> {
  const wanted = terms.map(foldTerm);
  const holding: string[] = [];
  for (const { body } of [
    ...(scopes.includes("body") ? [thread.issue] : []),
    ...(scopes.includes("comments") ? oldestFirst(allPosts(thread)) : []),
  ]) {
    await pace.breathe();
    const folded = foldText(body);
    if (!wanted.some((term) => folded.includes(term))) continue;
    const shown = around(await pace.run(plainWords(body)), terms);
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
  return `${start > 0 ? "…" : ""}${oneLine(body, start, end)}${end < body.length ? "…" : ""}`;
}
