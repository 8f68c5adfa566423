import { issueKey, type IssueEvent, type IssueRef } from "@issue-client/core/contract/issue";
import { fetchEvents } from "@issue-client/core/thread/activity";
import { useEffect, useRef } from "react";

import { useCachedQuery } from "@/hooks/use-cached-query";
import { useSession } from "@/state/session";

const NONE: IssueEvent[] = [];

/** Fetched on opening, and again when the issue changes. */
export function useEvents(issueRef: IssueRef, updatedAt: string | undefined) {
  const { api } = useSession();
  const { data, restoring, refetch } = useCachedQuery({
    key: `events/${issueKey(issueRef)}`,
    fetch: () => fetchEvents(api, issueRef),
  });

  const seen = useRef(updatedAt);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== updatedAt) void refetch();
    seen.current = updatedAt;
  }, [updatedAt, refetch]);

  return { list: data ?? NONE, restoring, refetch };
}
