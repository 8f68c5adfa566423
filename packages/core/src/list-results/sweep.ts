import { issueKey, type IssueRef } from "../contract/issue";
import { sameIssue } from "./order";
import { termsOfRow, type Page } from "./page";

/** What decides how a row is drawn. */
export interface RowLook {
  terms: Page["terms"];
  sortedBy: Page["sort"]["field"];
  /** False while all rows are of one repository. */
  namesRepository: boolean;
}

export type PageLook = RowLook & Pick<Page, "close" | "closeTerms">;

/** A place in the list. */
export interface Slot extends IssueRef, RowLook {
  kind: "match" | "close" | "firstClose";
}

export const ROWS_PER_FRAME = 3;

export function slotsOf(refs: IssueRef[], look: PageLook): Slot[] {
  const { sortedBy, namesRepository, close } = look;
  return refs.map(({ repoId, number }) => {
    const key = issueKey({ repoId, number });
    const kind = key === close.firstKey ? "firstClose" : close.keys.has(key) ? "close" : "match";
    return {
      repoId,
      number,
      kind,
      terms: termsOfRow(look, { repoId, number }),
      sortedBy,
      namesRepository,
    };
  });
}

function drawnAlike(a: RowLook, b: RowLook): boolean {
  return (
    a.terms === b.terms && a.sortedBy === b.sortedBy && a.namesRepository === b.namesRepository
  );
}

export function sameLook(a: PageLook, b: PageLook): boolean {
  return drawnAlike(a, b) && a.close === b.close && a.closeTerms === b.closeTerms;
}

export function sameSlot(a: Slot, b: Slot): boolean {
  return drawnAlike(a, b) && a.kind === b.kind && sameIssue(a, b);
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
