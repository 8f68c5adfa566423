import { messageOf } from "@issue-client/core/api/error";
import type { Sort } from "@issue-client/core/query/filter";
import type { Criteria } from "@issue-client/core/views/list-view";
import { resolveView } from "@issue-client/core/views/resolve";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** A sync writes many times a second, and a count need not follow each write. */
const RECOUNT_MS = 500;

export interface MatchCount {
  count: number;
  /** The order that the list would have, which the search text can override. */
  sort: Sort;
  error: string | null;
}

/** How many cached items match, kept up to date. Null until the first count is in. */
export function useMatchCount(criteria: Criteria): MatchCount | null {
  const session = useSession();
  const [matches, setMatches] = useState<MatchCount | null>(null);
  // Callers build their criteria anew on each render, so the effect follows their content.
  const json = JSON.stringify(criteria);

  useEffect(() => {
    const { cache } = session;
    const view: Criteria = JSON.parse(json);
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function measure(): Promise<MatchCount> {
      await cache.ready;
      const { filter, sort, error } = resolveView(view, session);
      return { count: await cache.count(filter, stop.signal), sort, error };
    }
    function recount() {
      timer = undefined;
      void measure()
        .catch((error) => ({ count: 0, sort: view.sort, error: messageOf(error) }))
        .then((measured) => stop.signal.aborted || setMatches(measured));
    }

    recount();
    const unsubscribe = cache.revision$.onChange(() => {
      timer ??= setTimeout(recount, RECOUNT_MS);
    });
    return () => {
      stop.abort();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, json]);

  return matches;
}
