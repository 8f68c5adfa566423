import { z } from "zod";

import { hasErrorCode, isRefusal, isUnanswered, messageOf } from "../api/error";
import { readJson } from "../storage/persisted";
import { CheckpointLostError } from "./checkpoints";
import { Abandoned, stopsEverything } from "./job";
import type { RepositoryListing } from "./repository-list";
import type { SyncParts } from "./sync-parts";

/** When more steps than this in a row find GitHub silent or broken, it is no repository's fault. */
const MOST_FAILURES_IN_A_ROW = 5;

export const STATUS_KEY = "sync.status";

/** What the next launch starts from. Times are by the device's clock. */
const savedSchema = z.object({
  browsable: z.boolean(),
  pausedUntil: z.number().nullable(),
  syncedAt: z.number().nullable(),
  /** When the repositories were last listed completely. */
  listedAt: z.number().nullish(),
  /** Each repository's id, and the time up to which all of it is stored. */
  visits: z.array(z.tuple([z.number(), z.number()])),
  /** Repositories that GitHub refuses to show. */
  refused: z.array(z.number()).default([]),
});
export type SavedStatus = z.infer<typeof savedSchema>;

export function readSavedStatus({ extras }: SyncParts["cache"]): SavedStatus {
  const nothing = { browsable: false, pausedUntil: null, syncedAt: null, visits: [], refused: [] };
  return readJson(extras, STATUS_KEY, savedSchema) ?? nothing;
}

interface Visit {
  at: number;
}

export type Ledger = ReturnType<typeof createLedger>;

/**
 * Where each repository stands. It is owed from when a sync wants it until it is settled: visited,
 * and its backlog worked off. `onChange` names the repository, if the change concerns only one.
 */
export function createLedger(
  { clock }: SyncParts,
  saved: SavedStatus,
  onChange: (repoId?: number) => void,
) {
  const owed = new Set<number>();
  const visits = new Map<number, Visit>();
  const failures = new Map<number, unknown>();
  const syncedAt = new Map(saved.visits);
  const refused = new Set(saved.refused);
  const listing = {
    at: saved.listedAt ?? saved.syncedAt,
    hiddenBySso: false,
    openCounts: {} as RepositoryListing["openCounts"],
  };
  const run = {
    /** What stopped the sync, until the next round begins. */
    halt: null as { cause: unknown } | null,
    /** What to tell the user, until the next round gets further. */
    error: null as string | null,
    failuresInARow: 0,
    /** Counts the pages of backlog that were stored. */
    advances: 0,
    lostCheckpoint: false,
  };

  function halt(cause: unknown) {
    run.halt ??= { cause };
    // Being offline, paused or signed out is told by a state of its own.
    const isToldElsewhere =
      isUnanswered(cause) || hasErrorCode(cause, "rate_limited", "unauthorized");
    run.error = isToldElsewhere ? null : messageOf(cause);
  }

  function fail(repoId: number, error: unknown) {
    if (error instanceof Abandoned) return;
    if (stopsEverything(error)) return halt(error);
    if (error instanceof CheckpointLostError) run.lostCheckpoint = true;
    failures.set(repoId, error);
    if (isRefusal(error)) {
      refused.add(repoId);
      owed.delete(repoId);
    }
    const mayBeOutage = isUnanswered(error) || hasErrorCode(error, "upstream");
    if (mayBeOutage && ++run.failuresInARow > MOST_FAILURES_IN_A_ROW) halt(error);
  }

  return {
    owed,
    failures,
    syncedAt,
    refused,
    listing,
    run,
    halt,
    isHalted: () => run.halt !== null,
    proceed() {
      if (run.halt) throw new Abandoned();
    },
    beginRound: () => void Object.assign(run, { halt: null, failuresInARow: 0 }),

    /** Does one step of a repository's sync, and resolves to whether it succeeded. */
    async attempt(repoId: number, step: () => Promise<void>): Promise<boolean> {
      try {
        await step();
        run.failuresInARow = 0;
        return true;
      } catch (error) {
        fail(repoId, error);
        return false;
      } finally {
        onChange(repoId);
      }
    },
    advance(repoId: number) {
      run.advances++;
      onChange(repoId);
    },

    owe(repoId: number) {
      owed.add(repoId);
      visits.delete(repoId);
    },
    markVisited(repoId: number) {
      visits.set(repoId, { at: clock.now() });
      failures.delete(repoId);
      refused.delete(repoId);
    },
    /** The visit that an owed repository has had, if any. */
    visitOf: (repoId: number): Visit | undefined => visits.get(repoId),
    settle(repoId: number, visit: Visit) {
      syncedAt.set(repoId, visit.at);
      visits.delete(repoId);
      owed.delete(repoId);
      failures.delete(repoId);
    },
  };
}
