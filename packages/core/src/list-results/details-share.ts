import type { Session } from "../session/client";

/** The share of a repository's items, or of all synced ones, whose reviews and events are stored. */
export function detailsShare({ cache, settings }: Session, repoId: number | null): number {
  const excluded = new Set(settings.get().excludedRepoIds);
  const counts = cache
    .repositories()
    .filter(({ id }) => (repoId === null ? !excluded.has(id) : id === repoId))
    .map(({ id }) => cache.issueCounts(id));
  const total = counts.reduce((sum, it) => sum + it.total, 0);
  const lacking = counts.reduce((sum, it) => sum + it.withoutDetails, 0);
  return total === 0 ? 1 : (total - lacking) / total;
}
