import {
  byActivity,
  type RepositoryActivity,
} from "@issue-client/core/list-criteria/repository-order";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";

import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { useViewPart } from "@/hooks/use-views";
import { useSession } from "@/state/session";

/** The synced repositories by their activity as the drawer opened, so that a sync moves no row. */
export function useRepositoryGroups() {
  const { cache, settings } = useSession();
  const now = useNow();
  const scope = useViewPart((view) => view.scope);
  const repositories = useCacheValue((it) => it.repositories());
  const excluded = new Set(useSelector(() => settings.get().excludedRepoIds));
  const [activity, setActivity] = useState<Map<number, RepositoryActivity>>();
  useEffect(() => {
    const read = () => new Map(repositories.map(({ id }) => [id, { ...cache.issueCounts(id) }]));
    void cache.ready.then(() => setActivity(read()));
  }, [cache, repositories]);

  const included = repositories.flatMap((repository) => {
    const counts = !excluded.has(repository.id) && activity?.get(repository.id);
    return counts ? { ...counts, repository, isShown: repository.id === scope } : [];
  });
  const { active, quiet } = byActivity(included, now);
  return {
    active: active.map(({ repository }) => repository),
    quiet: quiet.map(({ repository }) => repository),
  };
}
