import { perSession } from "../session/per-session";
import type { IssueRef } from "../contract/issue";
import { excerpt, type Excerpt } from "./excerpt";
import { foldTerm, foldText } from "../text/fold";
import type { Terms } from "./page";

/** The terms that a row's title does not account for, and that an excerpt should show. */
export function termsBeyondTitle(title: string, terms: Terms): string[] {
  if (terms.text.length === 0) return terms.text;
  const folded = foldText(title);
  return terms.text.filter(
    (term) => !terms.title.includes(term) || !folded.includes(foldTerm(term)),
  );
}

type Deliver = (found: Excerpt | null) => void;

/**
 * Reads excerpts one per turn, in the order asked, so that a screenful never holds up a key or a
 * scroll. Asking returns what withdraws the request.
 */
export const excerptReaderOf = perSession(({ cache, clock }) => {
  let queue = Promise.resolve();
  return (ref: IssueRef, terms: string[], deliver: Deliver): (() => void) => {
    let wanted = true;
    queue = queue.then(async () => {
      if (!wanted) return;
      await clock.yield();
      // A row is whole without its excerpt, and opening it reports text that cannot be read.
      const thread = wanted ? await cache.thread(ref).catch(() => undefined) : undefined;
      if (wanted) deliver((thread && excerpt(thread, terms)) ?? null);
    });
    return () => {
      wanted = false;
    };
  };
});
