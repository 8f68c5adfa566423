import type { SyncState } from "@issue-client/core/sync/sync";

import { shortAge } from "@/lib/format";

/** The header's subtitle. It starts with "Synced" only when every repository is stored. */
export function syncLine(
  state: SyncState,
  now: number,
  nameOf: (repoId: number) => string | undefined,
): string {
  const { done, total, syncedAt } = state;
  const percent = state.progress && `${Math.floor(state.progress.share * 100)}%`;
  const repositories = total === null || total === 1 || done === total ? null : `${done}/${total}`;
  const progress = [percent, repositories].filter((part) => part !== null).join(" · ");
  if (state.pausedUntil !== null) return `Paused ${progress}`.trim();
  if (state.running) return total === null ? "Syncing" : `Syncing ${progress}`.trim();
  if (state.error !== null) return "Sync stopped";

  const [failure, ...others] = state.failures;
  if (failure) {
    const more = others.length > 0 ? ` +${others.length}` : "";
    return `Failed: ${nameOf(failure.repoId) ?? "a repository"}${more}`;
  }
  if (syncedAt === null) return state.progress?.items ? `Stored ${percent}` : "Not synced yet";
  const age = shortAge(syncedAt, now);
  return age === "now" ? "Synced just now" : `Synced ${age} ago`;
}
