import type { SyncState } from "@issue-client/core/sync/sync";

import { shortAge } from "@/lib/format";

/** The header's subtitle. It starts with "Synced" only when every repository is stored. */
export function syncLine(
  state: SyncState,
  now: number,
  nameOf: (repoId: number) => string | undefined,
): string {
  const { done, total, syncedAt } = state;
  const progress = total === null ? "" : ` ${done}/${total}`;
  if (state.pausedUntil !== null) return `Paused${done === total ? "" : progress}`;
  if (state.running) return `Syncing${progress}`;
  if (state.error !== null) return "Sync stopped";

  const [failure, ...others] = state.failures;
  if (failure) {
    const more = others.length > 0 ? ` +${others.length}` : "";
    return `Failed: ${nameOf(failure.repoId) ?? "a repository"}${more}`;
  }
  if (syncedAt === null) return total === null ? "Not synced yet" : `Stored${progress}`;
  const age = shortAge(syncedAt, now);
  return age === "now" ? "Synced just now" : `Synced ${age} ago`;
}
