import { AbortedError, type Pace, type Pacer } from "../scheduling/pacer";
import type { SmallStore } from "../storage/storage";
import { remove, update, type Change } from "./commit";
import { load, repairShard, type Stores } from "./recovery";

/** Opening a shard reads all of it, so each launch checks only this many, in rotation. */
const SHARDS_CHECKED_AT_LAUNCH = 16;
const NEXT_CHECK = "nextCheck";

/** Loads the cache, then runs its writes one at a time, with upkeep in between. */
export function openWriteQueue(
  stores: Stores,
  catalog: SmallStore,
  pacer: Pacer,
  afterWrite: () => void,
) {
  const { repositories, segments, shards, index } = stores;
  const closing = { aborted: false };
  let loaded = false;
  /** The last write in the queue, if it is of changes and has not begun. */
  let waiting: { changes: Change[]; done: Promise<void> } | undefined;
  let merging: Promise<void> | undefined;

  const loading = load(stores, pacer.begin(closing)).then((unsaved) => {
    loaded = true;
    return unsaved;
  }, ignoreAbort);
  const ready = loading.then(afterWrite);
  let last = ready.catch(ignoreRefusal);

  function enqueue(write: (pace: Pace) => Promise<void> | void): Promise<void> {
    if (closing.aborted) return Promise.resolve();
    waiting = undefined;
    const done = last.then(async () => {
      await ready;
      if (!loaded) return;
      try {
        await write(pacer.begin());
      } finally {
        merging ??= merge().catch(ignoreRefusal);
        afterWrite();
      }
    });
    last = done.catch(ignoreRefusal);
    return done;
  }

  /** Changes that wait together are committed together, which costs far less than one by one. */
  function change(changes: Change[]): Promise<void> {
    if (closing.aborted) return Promise.resolve();
    if (!waiting) {
      const group = { changes: [], done: Promise.resolve() };
      group.done = enqueue((pace) => {
        if (waiting === group) waiting = undefined;
        return update(stores, group.changes, pace);
      });
      waiting = group;
    }
    waiting.changes = waiting.changes.concat(changes);
    return waiting.done;
  }

  /** Beside the queue, since a large merge would hold a write up for a second. */
  async function merge() {
    const pace = pacer.begin(closing);
    await pace.pause();
    try {
      while (await segments.mergeOnce(index.readPairs, pace)) {
        await enqueue(index.save).catch(ignoreRefusal);
      }
    } finally {
      merging = undefined;
    }
  }

  async function removeIssuesOf(repoId: number, pace: Pace) {
    const refs = segments.numbersIn(repoId).map((number) => ({ repoId, number }));
    await remove(stores, refs, pace);
    segments.purge(repoId);
  }

  async function checkShards(pace: Pace) {
    const inUse = shards.inUse();
    const first = Number(catalog.get(NEXT_CHECK)) || 0;
    const count = Math.min(inUse.length, SHARDS_CHECKED_AT_LAUNCH);
    for (let turn = first; turn < first + count; turn++) {
      await pace.breathe();
      const shard = inUse[turn % inUse.length]!;
      if (!(await shards.isSealed(shard))) await repairShard(stores, shard, pace);
    }
    if (count < inUse.length) catalog.set(NEXT_CHECK, String((first + count) % inUse.length));
  }

  /** Finishes what the last run left undone, once the first search has had its turn. */
  async function tidyUp(pace: Pace) {
    await pace.pause();
    await checkShards(pace);
    if (await loading) await index.save(pace);
    for (const repoId of await pace.run(segments.heldRepoIds())) {
      if (!repositories.get(repoId)) await removeIssuesOf(repoId, pace);
    }
    await index.sweep(pace);
    segments.gather();
  }

  enqueue(tidyUp).catch(ignoreRefusal);

  return {
    ready,
    enqueue,
    change,
    removeIssuesOf,
    isClosed: () => closing.aborted,
    async close() {
      closing.aborted = true;
      await last;
      await merging;
    },
  };
}

function ignoreAbort(error: unknown): undefined {
  if (!(error instanceof AbortedError)) throw error;
  return undefined;
}

/** Upkeep that storage refuses is done later, and the next write reports the cause. */
export function ignoreRefusal(): void {}
