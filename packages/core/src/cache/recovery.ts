import type { Observable } from "@legendapp/state";

import { issueKey, type IssueRef } from "../contract/issue";
import { buildSegment, entriesOf } from "../search-index/build-segment";
import type { Pace, Work } from "../scheduling/pacer";
import type { SegmentSet } from "../search-index/segment-set";
import { ignoreFullDisk } from "../storage/storage";
import { groupBy } from "../group-by";
import type { IndexStore } from "./index-store";
import type { IssueRecord } from "../records/record";
import type { RepositoryList } from "./repository-list";
import { shardOf, type Shards } from "./shards";
import { parseStored } from "../storage/stored-json";

/** The parts of a cache that must be kept in agreement. */
export interface Stores {
  repositories: RepositoryList;
  shards: Shards;
  segments: SegmentSet;
  index: IndexStore;
  viewerLogin: string;
  rebuilt$: Observable<number | null>;
}

/** How many issues are read, indexed and committed together. */
const BATCH_SIZE = 400;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
}

/** Fills the segments from what is stored. Returns whether the stored index needs saving. */
export async function load(stores: Stores, pace: Pace): Promise<boolean> {
  const { index, shards } = stores;
  const stored = await index.load(pace);
  if (!stored) await index.abandon();
  const { journal, unindexed } = stored ?? { journal: [], unindexed: shards.inUse() };

  for (const shard of new Set(journal.map(shardOf))) {
    // Else a record that went with its shard would pass for one that was being removed.
    if (!(await shards.isSealed(shard))) await dropMissing(stores, shard, pace);
  }
  await reindex(stores, journal, pace);
  await rebuild(stores, unindexed, pace).finally(() => stores.rebuilt$.set(null));
  return journal.length + unindexed.length > 0;
}

/** It takes minutes in a large cache, so each shard is saved, and the next launch goes on from there. */
async function rebuild(stores: Stores, unindexed: number[], pace: Pace): Promise<void> {
  const { index, shards, repositories, rebuilt$ } = stores;
  for (const [at, shard] of unindexed.entries()) {
    rebuilt$.set(1 - (unindexed.length - at) / Math.max(shards.inUse().length, unindexed.length));
    if (!(await shards.isSealed(shard))) {
      // Only the index could have told whose issues the shard held.
      for (const { id } of repositories.all()) repositories.forgetCheckpoint(id);
    }
    await reindex(stores, await shards.refsIn(shard), pace);
    await index.save(pace, unindexed.slice(at + 1)).catch(ignoreFullDisk);
  }
}

/** Makes the segments agree with the stored records of these issues. */
export async function reindex(stores: Stores, refs: IssueRef[], pace: Pace): Promise<void> {
  const { shards, segments, repositories, viewerLogin } = stores;
  for (const batch of inBatches(refs)) {
    const stored = await shards.readRecords(batch, pace);
    const records: IssueRecord[] = [];
    for (const [at, ref] of batch.entries()) {
      await pace.breathe();
      const record = parseStored<IssueRecord>(stored[at]);
      if (record) records.push(record);
      else if (stored[at] !== undefined) repositories.forgetCheckpoint(ref.repoId);
    }
    const segment = await pace.run(buildSegment(await pace.run(entriesOf(records)), viewerLogin));
    segments.replace(batch, segment);
    if (refs.length > BATCH_SIZE) await segments.mergeOnce(stores.index.readPairs, pace);
  }
}

/** Drops the damaged issues, and all others that their shards have lost, so that sync refetches them. */
export async function dropDamaged(stores: Stores, damaged: IssueRef[], pace: Pace): Promise<void> {
  forget(stores, damaged);
  for (const [shard, refs] of groupBy(damaged, shardOf)) {
    await stores.shards.write(
      shard,
      refs.map((ref) => ({ ref })),
    );
    await repairShard(stores, shard, pace);
  }
}

/** The seal comes last, so that a repair that is cut short is begun again. */
export async function repairShard(stores: Stores, shard: number, pace: Pace): Promise<void> {
  await dropMissing(stores, shard, pace);
  await stores.index.save(pace);
  await stores.shards.seal(shard);
}

async function dropMissing(stores: Stores, shard: number, pace: Pace) {
  const present = new Set((await stores.shards.refsIn(shard)).map(issueKey));
  const expected = await pace.run(refsOfShard(stores.segments, shard));
  forget(
    stores,
    expected.filter((ref) => !present.has(issueKey(ref))),
  );
}

function* refsOfShard(segments: SegmentSet, shard: number): Work<IssueRef[]> {
  const refs: IssueRef[] = [];
  for (const repoId of segments.repoIds()) {
    for (const number of segments.numbersIn(repoId)) {
      if (shardOf({ repoId, number }) === shard) refs.push({ repoId, number });
      yield;
    }
  }
  return refs;
}

function forget({ repositories, segments }: Stores, lost: IssueRef[]) {
  for (const id of new Set(lost.map(({ repoId }) => repoId))) repositories.forgetCheckpoint(id);
  segments.replace(lost);
}
