import { logFault } from "../faults";
import { SECOND, type Clock } from "../scheduling/clock";
import type { Pace, Pacer } from "../scheduling/pacer";
import { BATCH_CHARACTERS } from "../search-index/word-set";
import { ignoreFullDisk } from "../storage/storage";
import { remove } from "./commit";
import type { Instances } from "./instances";
import { repairShard, sweepShardsOf } from "./recovery";
import { SEGMENT_INSTANCES } from "./segment-store";
import { shardName } from "./shards";
import type { Stores } from "./stores";
import type { WriteQueue } from "./write-queue";

/** This long after the last write, the cache is at rest, and all that was put off is done. */
const REST_AFTER = 3 * SECOND;
/** Bounds what a launch has to replay after a kill. */
const LONGEST_JOURNAL = 4000;
/** The backlog is in memory, so past this size writers wait for the indexer. */
const LARGEST_BACKLOG = 3 * BATCH_CHARACTERS;
/** Opening a shard reads all of it, so each launch checks only this many, in rotation. */
const SHARDS_CHECKED_AT_LAUNCH = 16;
const NEXT_CHECK = "nextCheck";
/** Set while a file may still hold bytes of a removed repository. */
const PURGING = "purging";
/** Each of these may once have held something of any repository. */
const SHARED_INSTANCES = ["index", "documents", ...SEGMENT_INSTANCES];

export type Upkeep = ReturnType<typeof openUpkeep>;

/** Indexes the backlog, merges segments and stores the index. It runs beside the write queue. */
export function openUpkeep(
  stores: Stores,
  queue: WriteQueue,
  instances: Instances,
  pacer: Pacer,
  clock: Clock,
) {
  const { catalog, repositories, shards, index, indexStore } = stores;
  const { rows, words } = index;
  let running: Promise<void> | undefined;
  let wokenAgain = false;
  let atRest = false;
  let wordsUnsaved = false;
  let cancelRest = () => {};
  const isPurging = () => catalog.get(PURGING) !== undefined;
  /** The last run was killed in a purge, so nothing tells which instances it deleted from. */
  let resumesPurge = isPurging();

  /** Returns whether there was anything to do. */
  async function step(pace: Pace): Promise<boolean> {
    if (await rows.mergeOnce(atRest, pace)) return true;
    if (words.backlogCharacters >= (atRest ? 1 : BATCH_CHARACTERS)) {
      await pace.run(words.indexBatch());
      return (wordsUnsaved = true);
    }
    if (await words.mergeOnce(atRest, indexStore.readPairs, pace)) return (wordsUnsaved = true);
    const mustSave = wordsUnsaved || indexStore.journalLength() > LONGEST_JOURNAL;
    if (mustSave || isPurging() || (atRest && indexStore.isBehind())) {
      await queue.enqueue(save);
      return !queue.isClosed();
    }
    if (atRest) await instances.trim(pace);
    return false;
  }

  async function save(pace: Pace) {
    await indexStore.save(pace);
    wordsUnsaved = false;
    const members = [...rows.segments.members, ...words.segments.members];
    if (!isPurging() || members.some(({ purge }) => purge)) return;
    const shardNames = resumesPurge ? shards.inUse().map(shardName) : [];
    await instances.scrub([...SHARED_INSTANCES, ...shardNames], pace);
    catalog.delete(PURGING);
    resumesPurge = false;
  }

  async function run() {
    const pace = pacer.begin(queue.closing);
    try {
      await pace.pause();
      do wokenAgain = false;
      while ((await step(pace)) || wokenAgain);
    } catch (error) {
      // The next write wakes it again, and reports a full disk itself.
      logFault("cache upkeep", error);
    } finally {
      running = undefined;
    }
  }

  function wake(): Promise<void> {
    wokenAgain = true;
    return (running ??= run());
  }

  function rest(): Promise<void> {
    cancelRest();
    atRest = true;
    return queue.isLoaded() && !queue.isClosed() ? wake() : Promise.resolve();
  }

  function restSoon() {
    cancelRest();
    if (!queue.isClosed()) cancelRest = clock.after(REST_AFTER, () => void rest());
  }

  function purge() {
    rows.segments.purge();
    words.segments.purge();
    void wake();
  }

  async function removeIssuesOf(repoId: number, pace: Pace) {
    try {
      catalog.set(PURGING, "yes");
    } catch (error) {
      ignoreFullDisk(error);
    }
    await remove(
      stores,
      rows.numbersIn(repoId).map((number) => ({ repoId, number })),
      pace,
    );
    purge();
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
    if (isPurging()) purge();
    await pace.pause();
    await sweepShardsOf(stores, await queue.unfinished(), pace);
    await checkShards(pace);
    for (const repoId of rows.repoIds()) {
      const isLeftOver = !repositories.get(repoId) && rows.numbersIn(repoId).length > 0;
      if (isLeftOver) await removeIssuesOf(repoId, pace);
    }
    await indexStore.sweep(pace);
    void rest();
  }

  queue.enqueue(tidyUp).catch((error: unknown) => logFault("cache check at launch", error));

  return {
    removeIssuesOf,
    /** For what is worth storing, but no sign that more writes are coming. */
    restSoon,
    /** Follows each write of items. It resolves at once unless the indexer is far behind. */
    async afterWrite() {
      atRest = false;
      restSoon();
      if (queue.isClosed()) return;
      const done = wake();
      if (words.backlogCharacters > LARGEST_BACKLOG) await done;
    },
    settle: () => queue.enqueue(async () => {}).then(rest),
    async close() {
      cancelRest();
      await queue.close();
      await running;
    },
  };
}
