import type { IssueRow } from "../cache/cache";
import type { IssueRef } from "../contract/issue";
import { ALL_SCOPES } from "../filter/filter";
import { createPacer } from "../scheduling/pacer";
import { perSession } from "../session/per-session";
import { foldTerm, foldText } from "../text/fold";
import { excerpt, type Excerpt } from "./excerpt";
import { termsOfRow, type Page, type Terms } from "./page";
import { threadReaderOf } from "./thread-reader";

/** The terms that a row's title does not account for, and that an excerpt should show. */
export function termsBeyondTitle(title: string, terms: Terms): string[] {
  if (terms.text.length === 0) return terms.text;
  const folded = foldText(title);
  const inTitle = (term: string) => terms.title.includes(term) && folded.includes(foldTerm(term));
  const words = terms.forms ?? terms.text.map((term) => [term]);
  return words.filter((forms) => !forms.some(inTitle)).flat();
}

/** What a row's thread opens at: nothing, if its title says why it is listed. */
export function termsToFind(page: Page, row: IssueRow): string[] {
  const terms = termsOfRow(page, row);
  return termsBeyondTitle(row.title, terms).length > 0 ? terms.text : [];
}

type Deliver = (found: Excerpt | null) => void;

/** Reads a row's excerpt when its turn comes. Asking returns what withdraws the request. */
export const excerptReaderOf = perSession((session) => {
  const read = threadReaderOf(session);
  const pacer = createPacer(session.clock);
  return (ref: IssueRef, terms: string[], deliver: Deliver, scopes = ALL_SCOPES) => {
    const stop = new AbortController();
    const withdraw = read(ref, async (thread) => {
      const found = thread && (await excerpt(thread, terms, scopes, pacer.begin(stop.signal)));
      if (!stop.signal.aborted) deliver(found ?? null);
    });
    return () => {
      stop.abort();
      withdraw();
    };
  };
});
