import type { Issue } from "@issue-client/core/contract/issue";
import type { DraftTarget } from "@issue-client/core/drafts/draft";
import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/state/session";

/** The issue that a comment is for, as the cache had it when the composer opened. */
export function useCachedIssue({ repoId, issueNumber }: DraftTarget): Issue | undefined {
  const { cache } = useSession();
  const { data } = useQuery({
    queryKey: ["commented", repoId, issueNumber],
    gcTime: 0,
    queryFn: async () => {
      if (issueNumber === null) return null;
      await cache.ready;
      return (await cache.thread({ repoId, number: issueNumber }))?.issue ?? null;
    },
  });
  return data ?? undefined;
}
