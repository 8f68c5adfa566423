import { issueKey, type IssueRef } from "../contract/issue";
import { sameIssue } from "./order";
import type { Terms } from "./page";

/** A place in the list, with all that decides how its row is drawn. */
export interface Slot extends IssueRef {
  terms: Terms;
}

export const ROWS_PER_FRAME = 3;

export function slotsOf(refs: IssueRef[], terms: Terms): Slot[] {
  return refs.map(({ repoId, number }) => ({ repoId, number, terms }));
}

export function sameSlot(a: Slot, b: Slot): boolean {
  return a.terms === b.terms && sameIssue(a, b);
}

/**
 * One frame's step from `shown` towards `wanted`, which is itself the last step. A screenful of
 * rows takes several frames to draw, so they are replaced from the top, a few at a time. Rows that
 * only move, and those past the first `inView`, cost nothing.
 */
export function sweep(shown: Slot[], wanted: Slot[], inView: number): Slot[] {
  const drawn = shown.slice(0, inView);
  const toDraw = wanted.slice(0, inView).filter((slot) => !drawn.some((it) => sameSlot(it, slot)));
  const firstToWait = toDraw[ROWS_PER_FRAME];
  if (!firstToWait) return wanted;

  const head = wanted.slice(0, wanted.indexOf(firstToWait));
  const placed = new Set(head.map(issueKey));
  return [...head, ...shown.slice(head.length).filter((slot) => !placed.has(issueKey(slot)))];
}
