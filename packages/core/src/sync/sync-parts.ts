import type { Api } from "../api/api";
import type { Monitor } from "../api/monitor";
import type { Lane } from "../api/request-queue";
import type { IssueCache } from "../cache/cache";
import type { Clock } from "../scheduling/clock";
import type { Persisted } from "../storage/persisted";
import type { Settings } from "../user/settings";
import type { Checkpoints } from "./checkpoint";
import type { SyncedDirectory } from "./directory";
import { rankRepositories, type RankedRepository } from "./rotation";

/** What a session's syncs and chores work with. */
export interface SyncParts {
  apis: Record<Lane, Api>;
  cache: IssueCache;
  checkpoints: Checkpoints;
  clock: Clock;
  directory: SyncedDirectory;
  monitor: Monitor;
  scopes: string[];
  settings: Persisted<Settings>;
}

/** Ends work that is no longer wanted. It is not a failure. */
export class Abandoned extends Error {}

export function includedRepositories(parts: SyncParts): RankedRepository[] {
  const { cache, checkpoints, settings, monitor } = parts;
  return rankRepositories(cache, checkpoints, settings.get().excludedRepoIds, monitor.serverNow());
}

export function requireIncluded({ cache, settings }: SyncParts, repoId: number): void {
  if (!cache.repository(repoId) || settings.get().excludedRepoIds.includes(repoId)) {
    throw new Abandoned();
  }
}
