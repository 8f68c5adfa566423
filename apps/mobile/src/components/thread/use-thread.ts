import type { Thread } from "@issue-client/core/records/record";
import { sleep } from "@issue-client/core/scheduling/clock";
import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import type { ThreadRefresh } from "@issue-client/core/sync/sync";
import { replaceEqualDeep, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** A sync writes many times a second, mostly to other issues. */
const REREAD_MS = 300;

export type Refresh = Pick<
  UseQueryResult<ThreadRefresh>,
  "data" | "error" | "isFetching" | "refetch"
>;

/** The cached thread, kept in step with the cache, and its refresh from GitHub. */
export function useThread({ repoId, number }: IssueRef) {
  const { cache, clock, sync } = useSession();
  // Null once the cache was read and lacked it.
  const [thread, setThread] = useState<Thread | null>();

  useEffect(() => {
    let open = true;
    let stale = true;
    let following = false;
    async function follow() {
      following = true;
      while (stale && open) {
        stale = false;
        // A read that fails counts as a miss, which the refresh mends or explains.
        const cached = await cache.thread({ repoId, number }).catch(() => undefined);
        // What did not change keeps its identity, and an issue that leaves the cache stays on screen.
        if (open)
          setThread((shown) => (cached ? replaceEqualDeep(shown, cached) : (shown ?? null)));
        await sleep(clock, REREAD_MS);
      }
      following = false;
    }
    void follow();
    const stop = cache.revision$.onChange(() => {
      stale = true;
      if (!following) void follow();
    });
    return () => {
      open = false;
      stop();
    };
  }, [cache, clock, repoId, number]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["refresh", issueKey({ repoId, number })],
    queryFn: () => sync.refreshThread({ repoId, number }),
    // The cached text is shown first: a refresh may find it deleted, and remove it.
    enabled: thread !== undefined,
    gcTime: 0,
  });

  const refresh: Refresh = { data, error, isFetching, refetch };
  return { thread, reading: thread === undefined, refresh };
}
