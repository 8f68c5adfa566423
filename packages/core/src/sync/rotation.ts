import type { IssueCache } from "../cache/cache";
import { DAY, HOUR } from "../scheduling/clock";
import type { Checkpoints } from "./checkpoints";

const QUIET_AFTER = 30 * DAY;
/** Up to this many repositories, every sync visits them all. */
export const ROTATION_THRESHOLD = 100;

export interface RankedRepository {
  id: number;
  /** No push and no change to an issue for a month. */
  quiet: boolean;
}

/** The included repositories, most recently active first. */
export function rankRepositories(
  cache: IssueCache,
  checkpoints: Checkpoints,
  excludedIds: number[],
  serverNow: number,
): RankedRepository[] {
  const excluded = new Set(excludedIds);
  return cache
    .repositories()
    .filter(({ id }) => !excluded.has(id))
    .map(({ id, pushedAt }) => ({
      id,
      activeAt: Math.max(pushedAt ? Date.parse(pushedAt) : 0, checkpoints.find(id)?.cursor ?? 0),
    }))
    .sort((a, b) => b.activeAt - a.activeAt)
    .map(({ id, activeAt }) => ({ id, quiet: serverNow - activeAt > QUIET_AFTER }));
}

/** What a timed sync visits: the active repositories, and enough quiet ones to see each hourly. */
export function takeTurn(
  repositories: RankedRepository[],
  sinceVisit: (repoId: number) => number,
  interval: number,
): RankedRepository[] {
  if (repositories.length <= ROTATION_THRESHOLD) return repositories;
  const quiet = repositories
    .filter((repository) => repository.quiet)
    .sort((a, b) => sinceVisit(b.id) - sinceVisit(a.id));
  const share = Math.ceil((quiet.length * interval) / HOUR);
  return [
    ...repositories.filter((repository) => !repository.quiet),
    ...quiet.filter(({ id }, place) => place < share || sinceVisit(id) + interval > HOUR),
  ];
}
