import { observable } from "@legendapp/state";
import { z } from "zod";

import { messageOf } from "../api/error";
import type { Clock } from "../scheduling/clock";
import type { SmallStore } from "../storage/storage";
import { readJson } from "../storage/persisted";
import type { SyncState } from "./sync";

const KEY = "sync.status";
const savedSchema = z.object({
  browsable: z.boolean(),
  pausedUntil: z.number().nullable(),
  syncedAt: z.number().nullable(),
  /** Each repository's id and its last complete visit, by the device's clock. */
  visits: z.array(z.tuple([z.number(), z.number()])),
});
const OUTLIVES_LAUNCH = ["browsable", "pausedUntil", "syncedAt"] as const;

export type SyncStatus = ReturnType<typeof openStatus>;

/** The state that screens see, and the part of it that the next launch starts from. */
export function openStatus(extras: SmallStore, clock: Clock) {
  const saved = readJson(extras, KEY, savedSchema);
  const visits = new Map(saved?.visits);
  let state: SyncState = {
    running: false,
    done: 0,
    total: null,
    current: null,
    browsable: saved?.browsable ?? false,
    offline: false,
    pausedUntil: saved?.pausedUntil ?? null,
    syncedAt: saved?.syncedAt ?? null,
    error: null,
    failures: [],
    hiddenBySso: false,
  };
  const state$ = observable(state);

  function save() {
    const { browsable, pausedUntil, syncedAt } = state;
    try {
      extras.set(KEY, JSON.stringify({ browsable, pausedUntil, syncedAt, visits: [...visits] }));
    } catch (error) {
      state = { ...state, error: messageOf(error) };
    }
  }

  return {
    state$,
    get: () => state,
    update(change: Partial<SyncState>) {
      const before = state;
      state = { ...state, ...change };
      const finished = before.running && !state.running;
      if (finished || OUTLIVES_LAUNCH.some((key) => state[key] !== before[key])) save();
      state$.set(state);
    },
    visitedAt: (repoId: number) => visits.get(repoId),
    markVisited: (repoId: number) => void visits.set(repoId, clock.now()),
  };
}
