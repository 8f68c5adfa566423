import type { Content } from "@issue-client/core/sync/sync";

import { useCacheValue } from "@/hooks/use-cache-value";
import { usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

/** The first thing that is not synced yet and could change the list's results, or null. */
export function useMissingContent(): Content | null {
  const { sync } = useSession();
  const repoId = usePage((page) => page.repoId);
  const readsPosts = usePage((page) => page.readsPosts);
  const matters = (content: Content) =>
    content === "issues" || (readsPosts && content !== "events");
  return useCacheValue(
    () => sync.missingFrom(repoId === null ? undefined : [repoId]).find(matters) ?? null,
  );
}
