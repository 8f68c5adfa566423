import type { Api } from "../api/api";
import type { Monitor } from "../api/monitor";
import { MAX_IN_FLIGHT, type Lane } from "../api/request-queue";
import type { IssueCache } from "../cache/cache";
import type { Clock } from "../scheduling/clock";
import type { Persisted } from "../storage/persisted";
import type { Settings } from "../user/settings";
import type { Checkpoints } from "./checkpoints";
import type { SyncedDirectory } from "./directory";
import { Abandoned, type Job } from "./job";
import { rankRepositories, type RankedRepository } from "./rotation";

/** Storing a page takes about as long as fetching it, so it takes two workers to keep a slot busy. */
export const WORKERS = MAX_IN_FLIGHT * 2;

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

export function includedRepositories(parts: SyncParts): RankedRepository[] {
  const { cache, checkpoints, settings, monitor } = parts;
  return rankRepositories(cache, checkpoints, settings.get().excludedRepoIds, monitor.serverNow());
}

export function isIncluded({ cache, settings }: SyncParts, repoId: number): boolean {
  return !!cache.repository(repoId) && !settings.get().excludedRepoIds.includes(repoId);
}

/** Work in the background also ends with its repository's exclusion, and spares the quota's reserve. */
export function jobFor(parts: SyncParts, repoId: number, lane: Lane, proceed = () => {}): Job {
  const { apis, cache, checkpoints, monitor } = parts;
  return {
    repoId,
    api: apis[lane],
    cache,
    checkpoint: checkpoints.of(repoId),
    monitor,
    proceed() {
      if (lane === "tap") return;
      proceed();
      if (!isIncluded(parts, repoId)) throw new Abandoned();
      if (lane !== "news" && monitor.reservedUntil() !== null) throw new Abandoned();
    },
  };
}
