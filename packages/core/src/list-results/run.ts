import { issueKey, type IssueRef } from "../contract/issue";
import { AbortedError } from "../scheduling/pacer";
import type { SearchResults } from "../search-index/search";
import { firstRefs, movesNothing, withKept } from "./order";
import type { Page } from "./page";

const FIRST_ROWS = 30;

/** The searches of one view, from when it is chosen until another is or the list restarts. */
export interface Run {
  stop: AbortController;
  /** The keys of rows that stay in the list even if they stop matching. */
  kept: Set<string>;
  /** How many matches the list has asked for. */
  size: number;
  /** The search whose order is shown. */
  results: SearchResults | null;
  /** How many matches that search has. */
  count: number | null;
  /** The inputs' stamp when the last search began. */
  stamp: string | null;
  /** The repositories that were excluded when it began. */
  excluded: string;
  /** A search is under way, or waits for its turn. */
  busy: boolean;
}

export function newRun(excluded: string): Run {
  return {
    excluded,
    stop: new AbortController(),
    kept: new Set(),
    size: FIRST_ROWS,
    results: null,
    count: null,
    stamp: null,
    busy: false,
  };
}

/** Rejects once the run is over, so that nothing of it is published. */
export async function during<Value>({ stop }: Run, work: Promise<Value>): Promise<Value> {
  const value = await work;
  if (stop.signal.aborted) throw new AbortedError();
  return value;
}

export interface Found {
  results: SearchResults;
  /** Null until the matches are counted. */
  count: number | null;
}

/** The matches that a run has asked for, with its kept rows in the places where they are shown. */
export function rowsToShow(
  { size, kept }: Run,
  { results, count }: Found,
  { refs: shown, close }: Pick<Page, "refs" | "close">,
  cachedRow: (ref: IssueRef) => unknown,
) {
  const matches = firstRefs(results, size);
  const isGone = (ref: IssueRef) => kept.has(issueKey(ref)) && !cachedRow(ref);
  const merged = withKept(matches, shown ?? [], kept);
  const refs = kept.size === 0 ? merged : merged.filter((ref) => !isGone(ref));
  const unchanged = shown?.length === refs.length && movesNothing(shown, refs);
  return {
    refs: unchanged ? shown : refs,
    length: count === null ? null : count + close.keys.size + refs.length - matches.length,
    hasMore: results.length > size || !results.complete,
  };
}
