import { perSession } from "../session/per-session";
import type { IssueRef } from "../contract/issue";
import { excerpt, type Excerpt } from "./excerpt";
import { foldTerm, foldText } from "../text/fold";
import type { Terms } from "./page";
import { threadReaderOf } from "./thread-reader";

/** The terms that a row's title does not account for, and that an excerpt should show. */
export function termsBeyondTitle(title: string, terms: Terms): string[] {
  if (terms.text.length === 0) return terms.text;
  const folded = foldText(title);
  return terms.text.filter(
    (term) => !terms.title.includes(term) || !folded.includes(foldTerm(term)),
  );
}

type Deliver = (found: Excerpt | null) => void;

/** Reads a row's excerpt when its turn comes. Asking returns what withdraws the request. */
export const excerptReaderOf = perSession((session) => {
  const read = threadReaderOf(session);
  return (ref: IssueRef, terms: string[], deliver: Deliver) =>
    read(ref, (thread) => deliver((thread && excerpt(thread, terms)) ?? null));
});
