import type { IssueCache } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";
import { allOf, inRange } from "../filter/build";
import { DEFAULT_SORT } from "../filter/filter";
import type { ResolvedView } from "../list-criteria/resolve";
import { exactly } from "../query-syntax/ranges";
import type { CloseMatches } from "../search-index/relevance/close-matches";
import type { SearchResults } from "../search-index/search";
import { foldTerm } from "../text/fold";
import { firstRefs } from "./order";

/** The rows of a list that are no exact matches. Counts, saved filters and Mark all leave them out. */
export interface CloseRows extends Pick<CloseMatches, "forms" | "corrections"> {
  keys: Set<string>;
  /** Of the first row under the divider. */
  firstKey: string | null;
}

export const NO_CLOSE_ROWS: CloseRows = {
  keys: new Set(),
  firstKey: null,
  forms: [],
  corrections: [],
};

/** With this many exact matches, no close ones are offered. */
const ENOUGH_MATCHES = 10;
const MOST_NUMBERED = 5;
const BARE_NUMBER = /^[1-9]\d{0,14}$/;
/** Its parts, such as `https` and `com`, say nothing of what is looked for. */
const ADDRESS = /^https?:\/\//;

type Search = Pick<IssueCache, "search" | "count" | "closeMatches">;

/** All rows of a view, in order: the items that a bare number names, the matches, the close matches. */
export async function findRows(
  cache: Search,
  view: Pick<ResolvedView, "filter" | "sort" | "loose">,
  signal?: AbortSignal,
): Promise<{ results: SearchResults; close: CloseRows }> {
  const { filter, sort, loose } = view;
  if (!loose) return { results: await cache.search(filter, sort, signal), close: NO_CLOSE_ROWS };

  const [word = "", otherWord] = loose.words.map(foldTerm);
  const namesItem = BARE_NUMBER.test(word) && !otherWord && sort.field === "relevance";
  const numbered = namesItem ? inRange("number", exactly(Number(word))) : null;
  const firstOf = async (parts: Parameters<typeof allOf>[0]) =>
    firstRefs(await cache.search(allOf(parts), DEFAULT_SORT, signal), MOST_NUMBERED);
  const leading = numbered ? await firstOf([loose.strict, numbered]) : [];
  const leadingMatches = numbered
    ? new Set((await firstOf([filter, numbered])).map(issueKey))
    : null;

  const matches = await cache.search(filter, sort, signal);
  const few = matches.complete && matches.length < ENOUGH_MATCHES;
  const isAddress = ADDRESS.test(word) && !otherWord;
  const offered = few && !isAddress ? await cache.closeMatches(loose, signal) : null;
  // An edit between the two searches can put an item in both.
  const above = new Set([...leading, ...firstRefs(matches, ENOUGH_MATCHES)].map(issueKey));
  const trailing = offered?.refs.filter((ref) => !above.has(issueKey(ref))) ?? [];
  const keys = new Set(
    [...leading, ...trailing].map(issueKey).filter((key) => !leadingMatches?.has(key)),
  );
  return {
    results: between(leading, matches, trailing),
    close: {
      keys,
      firstKey: trailing[0] ? issueKey(trailing[0]) : null,
      forms: offered?.forms ?? [],
      corrections: (matches.length === 0 && offered?.corrections) || [],
    },
  };
}

/** `trailing` is given only with matches that are complete. */
function between(leading: IssueRef[], matches: SearchResults, trailing: IssueRef[]): SearchResults {
  if (leading.length + trailing.length === 0) return matches;
  const led = new Set(leading.map(issueKey));
  const refs = [...leading];
  let taken = 0;
  function takeMatches() {
    for (; taken < matches.length; taken++) {
      if (!led.has(issueKey(matches.refAt(taken)))) refs.push(matches.refAt(taken));
    }
    return refs;
  }
  takeMatches().push(...trailing);
  return {
    get length() {
      return takeMatches().length;
    },
    get complete() {
      return matches.complete;
    },
    refAt: (position) => takeMatches()[position]!,
    finish: () => matches.finish(),
  };
}
