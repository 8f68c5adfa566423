import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import type { ThreadRefresh } from "@issue-client/core/sync/sync";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useCachedThread } from "@/hooks/use-cached-thread";
import { useSession } from "@/state/session";

export type Refresh = Pick<
  UseQueryResult<ThreadRefresh>,
  "data" | "error" | "isFetching" | "refetch"
>;

/** The cached thread, kept in step with the cache, and its refresh from GitHub. */
export function useThread({ repoId, number }: IssueRef) {
  const { sync } = useSession();
  const thread = useCachedThread(repoId, number);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["refresh", issueKey({ repoId, number })],
    queryFn: () => sync.refreshThread({ repoId, number }),
    // The cached text is shown first: a refresh may find it deleted, and remove it.
    enabled: thread !== undefined,
    gcTime: 0,
  });

  // Closing or reopening leaves an event, which only GitHub can give.
  const state = thread?.issue.state;
  const knownState = useRef(state);
  useEffect(() => {
    if (knownState.current !== undefined && knownState.current !== state) void refetch();
    knownState.current = state;
  }, [state, refetch]);

  const refresh: Refresh = { data, error, isFetching, refetch };
  return { thread, isLoading: thread === undefined, refresh };
}
