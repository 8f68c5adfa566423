import type { Thread } from "@issue-client/core/records/record";
import { watchThread } from "@issue-client/core/thread/watch-thread";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/**
 * The cached thread, kept in step with the cache: undefined until it has been read, and null if the
 * cache lacked it. Give the component a `key` if it can move on to another issue.
 */
export function useCachedThread(repoId: number, number: number | null): Thread | null | undefined {
  const session = useSession();
  const [thread, setThread] = useState<Thread | null>();

  useEffect(() => {
    if (number === null) return;
    return watchThread(session, { repoId, number }, (cached) =>
      // What did not change keeps its identity, and an issue that leaves the cache stays on screen.
      setThread((shown) => (cached ? replaceEqualDeep(shown, cached) : (shown ?? null))),
    );
  }, [session, repoId, number]);

  return thread;
}
