import type { SyncState } from "@issue-client/core/sync/sync";

import { shortAge } from "@/lib/format";

interface Surroundings {
  now: number;
  nameOf(repoId: number): string | undefined;
  /** Null when nothing is missing. Otherwise the share of items that have their reviews and events. */
  partShare: number | null;
}

/** The header's subtitle. It starts with "Synced" only when all issues and comments are stored. */
export function syncLine(state: SyncState, { now, nameOf, partShare }: Surroundings): string {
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
  // While they are arriving, their progress tells more than the age.
  if (partShare !== null && partShare < 1 && !state.offline) {
    return `Synced, reviews ${Math.floor(partShare * 100)}%`;
  }
  const age = shortAge(syncedAt, now);
  if (partShare !== null) return age === "now" ? "Synced in part" : `Synced in part ${age} ago`;
  return age === "now" ? "Synced just now" : `Synced ${age} ago`;
}
