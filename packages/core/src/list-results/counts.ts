import { perSession } from "../session/per-session";
import { messageOf } from "../api/error";
import { allOf } from "../filter/build";
import { DEFAULT_SORT, type Sort } from "../filter/filter";
import { chosenValues, withoutChoice } from "../list-criteria/facets";
import { STATES } from "../query-syntax/qualifiers";
import type { Session } from "../session/client";
import type { Criteria } from "../list-criteria/list-view";
import { resolveView } from "../list-criteria/resolve";
import { inputsOf } from "./inputs";

/** A sync writes many times a second, and a count need not follow each write. */
export const RECOUNT_MS = 500;

export interface MatchCount {
  count: number;
  /** The order that the list would have, which the search text can override. */
  sort: Sort;
  error: string | null;
  notice: string | null;
}

export interface StateCounts {
  /** The view's matches. */
  count: number;
  /** What the view would hold with each state chosen. */
  open: number;
  closed: number;
}

/** Counts the two states apart, which costs no more than counting them together. */
export async function countByState(
  session: Session,
  view: Criteria,
  signal: AbortSignal,
): Promise<StateCounts> {
  const { filter } = resolveView(withoutChoice(view, "state"), session);
  const open = await session.cache.count(allOf([filter, STATES.open]), signal);
  const closed = await session.cache.count(allOf([filter, STATES.closed]), signal);
  const chosen = chosenValues(view, "state");
  const count = (chosen.includes("closed") ? 0 : open) + (chosen.includes("open") ? 0 : closed);
  return { count, open, closed };
}

/** Counts start one per turn, since the drawer asks for dozens at once. */
const turnsOf = perSession(({ cache, clock }) => {
  let last = cache.ready;
  return () => (last = last.then(() => clock.yield()));
});

/** Delivers how many cached items match, and again when that changes. Returns what stops it. */
export function watchCount(
  session: Session,
  view: Criteria,
  deliver: (matches: MatchCount) => void,
): () => void {
  const { cache, clock } = session;
  const inputs = inputsOf(session);
  const stop = new AbortController();
  let delivered: string | undefined;
  /** One count runs at a time, so a slow one neither piles up nor overwrites a newer one. */
  let busy = false;
  let stamp: string | undefined;

  async function measure(): Promise<MatchCount> {
    await turnsOf(session)();
    stamp = inputs.stamp();
    const { filter, sort, error, notice } = resolveView(view, session);
    return { count: await cache.count(filter, stop.signal), sort, error, notice };
  }

  async function catchUp() {
    if (busy || stop.signal.aborted || stamp === inputs.stamp()) return;
    busy = true;
    const matches = await measure().catch((error) => {
      stamp = inputs.stamp();
      return { count: 0, sort: view.sort ?? DEFAULT_SORT, error: messageOf(error), notice: null };
    });
    if (stop.signal.aborted) return;
    const json = JSON.stringify(matches);
    if (json !== delivered) deliver(matches);
    delivered = json;
    clock.after(RECOUNT_MS, () => {
      busy = false;
      void catchUp();
    });
  }

  void catchUp();
  const unsubscribe = inputs.watch(() => void catchUp());
  return () => {
    stop.abort();
    unsubscribe();
  };
}
