import { observable } from "@legendapp/state";

import { hasErrorCode, isUnanswered, messageOf } from "../api/error";
import type { IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import { HOUR } from "../scheduling/clock";
import { expectedSize, hasBegun, UNVISITED, wasFilled } from "./checkpoint";
import { CONTENTS, missingFromRepository, missingFromThread } from "./completeness";
import { STATUS_KEY, type Ledger, type SavedStatus } from "./ledger";
import { ROTATION_THRESHOLD } from "./rotation";
import type { Content, Progress, SyncState } from "./sync";
import { includedRepositories, type SyncParts } from "./sync-parts";

/** So many issues can be browsed long before any repository's last one is stored. */
const BROWSABLE_ISSUES = 1000;

/** What the scheduler is doing, and what the device reports. */
export interface Activity {
  running: boolean;
  /** No listing of the repositories has been answered in this run. */
  listing: boolean;
  connected: boolean;
  refreshes: number;
}

type Summary = ReturnType<typeof summarise>;

function summarise(parts: SyncParts, id: number, quiet: boolean) {
  const { cache, checkpoints } = parts;
  const checkpoint = checkpoints.find(id) ?? UNVISITED;
  const filled = wasFilled(checkpoint);
  const { total, cachedComments } = cache.issueCounts(id);
  const stored = { items: total, comments: cachedComments };
  const expected = filled ? stored : expectedSize(checkpoint);
  const listed = checkpoint.listedAt !== null;
  const missing = missingFromRepository(parts, id);
  return { id, quiet, filled, listed, begun: hasBegun(checkpoint), stored, expected, missing };
}

export type SyncStatus = ReturnType<typeof openStatus>;

/** The state that screens see. All of it is derived anew at each change, so no notice can linger. */
export function openStatus(parts: SyncParts, ledger: Ledger, saved: SavedStatus) {
  const { cache, monitor } = parts;
  const activity: Activity = { running: false, listing: true, connected: true, refreshes: 0 };
  /** Of the included repositories, most recently active first. */
  const summaries = new Map<number, Summary>();
  const kept = { ...saved, isLoaded: false, json: "", error: null as string | null };
  /** Repositories in which chores could not fetch the details of an item that changed. */
  let behind = new Set<number>();
  const state$ = observable(derive());
  const updates$ = observable(0);
  parts.checkpoints.loaded
    .then(() => {
      kept.isLoaded = true;
      update();
    })
    .catch((error) => logFault("reading sync's places", error));

  function summariseAll() {
    if (!kept.isLoaded) return;
    summaries.clear();
    for (const { id, quiet } of includedRepositories(parts)) {
      summaries.set(id, summarise(parts, id, quiet));
    }
  }

  function derive(): SyncState {
    const { owed, refused, failures, listing, run } = ledger;
    const all = [...summaries.values()];
    const readable = all.filter(({ id }) => !refused.has(id));
    const left = all.filter(({ id }) => owed.has(id));
    if (kept.isLoaded) kept.syncedAt = oldestVisit(readable, all.length > ROTATION_THRESHOLD);
    const { syncedAt } = kept;
    kept.browsable ||= syncedAt !== null || isBrowsable(all, activity.running);
    // Silence is no repository's fault when the connection as a whole was lost.
    const isOwnFault = (error: unknown) =>
      isUnanswered(run.halt?.cause) ? !isUnanswered(error) : !hasErrorCode(error, "unreachable");
    const waitsForQuota = !activity.running && left.length > 0;
    return {
      running: activity.running,
      done: all.length - left.length,
      total: activity.listing ? null : all.length,
      progress: progressOf(readable),
      current: (activity.running && cache.repository(left[0]?.id ?? 0)?.fullName) || null,
      browsable: kept.browsable,
      offline: !activity.connected || !monitor.answering(),
      githubSilent: activity.connected && monitor.silence() === "github",
      pausedUntil: monitor.pausedUntil("core") ?? (waitsForQuota ? monitor.reservedUntil() : null),
      syncedAt,
      error: run.error,
      failures: [...failures]
        .filter(([repoId, error]) => summaries.has(repoId) && isOwnFault(error))
        .map(([repoId, error]) => ({ repoId, message: messageOf(error) })),
      hiddenBySso: listing.hiddenBySso,
      refreshes: activity.refreshes,
    };
  }

  /** Quiet repositories that take turns count only once they have missed their hourly one. */
  function oldestVisit(readable: Summary[], takeTurns: boolean): number | null {
    const listedAt = ledger.listing.at;
    if (listedAt === null) return null;
    let oldest = listedAt;
    for (const { id, quiet, filled } of readable) {
      const at = ledger.syncedAt.get(id);
      if (at === undefined || !filled) return null;
      if (!(takeTurns && quiet && listedAt - at <= HOUR)) oldest = Math.min(oldest, at);
    }
    return oldest;
  }

  function save() {
    const status: SavedStatus = {
      browsable: kept.browsable,
      pausedUntil: monitor.pausedUntil("core"),
      syncedAt: kept.syncedAt,
      listedAt: ledger.listing.at,
      visits: [...ledger.syncedAt],
      refused: [...ledger.refused],
    };
    const json = JSON.stringify(status);
    try {
      if (json !== kept.json) cache.extras.set(STATUS_KEY, json);
      Object.assign(kept, { json, error: null });
    } catch (error) {
      kept.error = messageOf(error);
    }
  }

  /** After a step in one repository; or, without one, after anything else. */
  function update(repoId?: number) {
    const summary = repoId === undefined ? undefined : summaries.get(repoId);
    if (repoId === undefined) summariseAll();
    if (summary) summaries.set(summary.id, summarise(parts, summary.id, summary.quiet));
    const state = derive();
    if (repoId === undefined || state.browsable !== state$.peek().browsable) save();
    state$.set({ ...state, error: state.error ?? kept.error });
    updates$.set((count) => count + 1);
  }

  function missingFrom(repoIds?: number[]): Content[] {
    updates$.get();
    if (!kept.isLoaded) return kept.syncedAt === null ? CONTENTS : [];
    // Whole repositories may be missing until they have been listed.
    if (!repoIds && ledger.listing.at === null) return CONTENTS;
    const ids = repoIds ?? [...summaries.keys()].filter((id) => !ledger.refused.has(id));
    const missing = ids.flatMap(
      (id) => summaries.get(id)?.missing ?? missingFromRepository(parts, id),
    );
    if (ids.some((id) => behind.has(id))) missing.push("reviews", "events");
    return CONTENTS.filter((content) => missing.includes(content));
  }

  return {
    state$,
    activity,
    update,
    setBehind(repoIds: number[]) {
      behind = new Set(repoIds);
      updates$.set((count) => count + 1);
    },
    missingFrom,
    missingFromThread(ref: IssueRef): Content[] {
      updates$.get();
      cache.revision$.get();
      return missingFromThread(parts, ref);
    },
  };
}

function isBrowsable(all: Summary[], running: boolean): boolean {
  const items = all.reduce((sum, { stored }) => sum + stored.items, 0);
  if (items >= (running ? BROWSABLE_ISSUES : 1)) return true;
  return all.some(({ listed, stored }) => listed && stored.items > 0);
}

function progressOf(repositories: Summary[]): Progress | null {
  if (repositories.every(({ filled }) => filled)) return null;
  const sum = (count: (summary: Summary) => number) =>
    repositories.reduce((total, summary) => total + count(summary), 0);
  const items = sum(({ stored }) => stored.items);
  const comments = sum(({ stored }) => stored.comments);
  const expected = sum(({ expected }) => expected.items + expected.comments);
  // Repositories that were not visited yet are taken to be as large as the others.
  const begunShare = sum(({ begun }) => Number(begun)) / repositories.length;
  return { items, comments, share: Math.min((items + comments) / (expected || 1), 1) * begunShare };
}
