import { issueKey, type IssueRef } from "../contract/issue";
import { groupBy } from "../group-by";
import { emptyHead, revise, type Head } from "../records/head";
import { decodeHead, encodeHead } from "../records/head-codec";
import { emptyRecord } from "../records/record";
import { searchedTextOf } from "../records/text-part";
import { upgradeRecord } from "../records/upgrade";
import { SECOND, sleep } from "../scheduling/clock";
import type { Pace, Work } from "../scheduling/pacer";
import { buildRows } from "../search-index/build-rows";
import type { RowSet } from "../search-index/row-set";
import type { TextChange } from "../search-index/search-index";
import { BATCH_CHARACTERS } from "../search-index/word-set";
import { ignoreFullDisk } from "../storage/storage";
import type { Touched } from "./journal";
import { textAddressAt } from "./rows";
import { removalOfFoldedCopy, shardOf, writeOf, type ItemWrite } from "./shards";
import { inBatches, type Stores } from "./stores";

const ROOM_CHECK_EVERY = 5 * SECOND;

/** Fills the index from what is stored. Returns the items whose writes may have been cut short. */
export async function load(stores: Stores, pace: Pace, closing: AbortSignal): Promise<Touched[]> {
  const { indexStore, shards, repositories } = stores;
  const stored = await indexStore.load(pace);
  if (!stored) await indexStore.abandon(pace);
  const { touched, unindexed } = stored ?? { touched: [], unindexed: shards.inUse() };

  const inUse = shards.inUse();
  for (const [shard, items] of groupBy(touched, ({ ref }) => shardOf(ref))) {
    if (!inUse.includes(shard) || (await shards.isSealed(shard))) continue;
    // A head that went with its shard must not pass for one that was being removed.
    for (const { ref } of items) repositories.forgetCheckpoint(ref.repoId);
    await dropMissing(stores, shard, pace);
  }
  await reindex(stores, touched, pace);
  await rebuild(stores, unindexed, pace, closing).finally(() => stores.rebuilt$.set(null));
  // A new cache needs a manifest, or a kill before its first save would look like a loss.
  if (!stored && unindexed.length === 0) await indexStore.save(pace).catch(ignoreFullDisk);
  return touched;
}

/** It takes minutes in a large cache, so each shard is saved, and the next launch goes on from there. */
async function rebuild(stores: Stores, unindexed: number[], pace: Pace, closing: AbortSignal) {
  const { index, indexStore, shards, repositories, rebuilt$ } = stores;
  const total = Math.max(shards.inUse().length, unindexed.length);
  for (const [at, shard] of unindexed.entries()) {
    rebuilt$.set(1 - (unindexed.length - at) / total);
    if (!(await shards.isSealed(shard))) {
      // Only the index could have told whose issues the shard held.
      for (const { id } of repositories.all()) repositories.forgetCheckpoint(id);
    }
    const items = (await shards.refsIn(shard)).map((ref) => ({ ref, withText: true }));
    for (const batch of inBatches(items)) {
      await onceThereIsRoom(stores, closing, () => reindex(stores, batch, pace));
      if (index.words.backlogCharacters >= BATCH_CHARACTERS)
        await pace.run(index.words.indexBatch());
    }
    await index.rows.mergeOnce(false, pace);
    await sweepShard(stores, shard, pace);
    await indexStore.save(pace, unindexed.slice(at + 1)).catch(ignoreFullDisk);
  }
}

/** Nothing can be searched until all records are converted, so a full disk is waited out. */
async function onceThereIsRoom(
  { needsRoom$, clock }: Stores,
  closing: AbortSignal,
  convert: () => Promise<void>,
) {
  for (;;) {
    const isDone = await convert().then(() => true, ignoreFullDisk);
    needsRoom$.set(!isDone);
    if (isDone) return;
    if (!closing.aborted) await sleep(clock, ROOM_CHECK_EVERY, closing);
  }
}

/** Makes the index agree with what is stored of these items. */
export async function reindex(stores: Stores, items: Touched[], pace: Pace): Promise<void> {
  const { shards, index, repositories, viewerLogin } = stores;
  for (const batch of inBatches(items)) {
    const stored = await readHeads(
      stores,
      batch.map(({ ref }) => ref),
      pace,
    );
    const found = batch.flatMap(({ withText }, at) => {
      const head = stored[at];
      return head ? { head, withText } : [];
    });
    const parts = await shards.readParts(
      found.map(({ head, withText }) => (withText ? head : { ...head, partCount: 0 })),
      pace,
    );
    const heads: Head[] = [];
    const changes: TextChange[] = [];
    for (const [at, { head, withText }] of found.entries()) {
      const texts = parts[at]!.map(searchedTextOf);
      if (texts.every((text) => text !== undefined)) {
        heads.push(head);
        changes.push({ ref: head, rewritten: withText, texts });
      } else repositories.forgetCheckpoint(head.repoId);
    }
    const rows = await pace.run(buildRows(heads, viewerLogin));
    const kept = new Set(heads.map(issueKey));
    index.remove(batch.map(({ ref }) => ref).filter((ref) => !kept.has(issueKey(ref))));
    index.put(changes, rows);
  }
}

/** Stores the records of an earlier format again in the present one. */
async function readHeads({ shards, repositories }: Stores, refs: IssueRef[], pace: Pace) {
  const stored = await shards.readHeads(refs, pace);
  const heads: (Head | undefined)[] = [];
  const upgrades: ItemWrite[] = [];
  for (const [at, ref] of refs.entries()) {
    await pace.breathe();
    let head = decodeHead(stored[at]);
    const old = head ? undefined : upgradeRecord(stored[at]);
    if (old) {
      const none = emptyHead(ref);
      const revision = await pace.run(revise(none, emptyRecord(ref), old));
      head = revision.head;
      upgrades.push(writeOf(none, revision, encodeHead(head)));
    }
    if (!head && stored[at] !== undefined) repositories.forgetCheckpoint(ref.repoId);
    heads.push(head);
  }
  // Deleting first makes room on a disk that is nearly full.
  await shards.write([...upgrades.map(({ ref }) => removalOfFoldedCopy(ref)), ...upgrades], pace);
  return heads;
}

/** Drops the damaged issues, and all others that their shards have lost, so that sync refetches them. */
export async function dropDamaged(stores: Stores, damaged: IssueRef[], pace: Pace): Promise<void> {
  forget(stores, damaged);
  for (const shard of groupBy(damaged, shardOf).keys()) await repairShard(stores, shard, pace);
}

/** The seal comes last, so that a repair that is cut short is begun again. */
export async function repairShard(stores: Stores, shard: number, pace: Pace): Promise<void> {
  await dropMissing(stores, shard, pace);
  await sweepShard(stores, shard, pace);
  await stores.indexStore.save(pace);
  await stores.shards.seal(shard);
}

/** Deletes what writes to these items may have left behind. The index must agree with the heads. */
export async function sweepShardsOf(stores: Stores, items: Touched[], pace: Pace): Promise<void> {
  for (const shard of new Set(items.map(({ ref }) => shardOf(ref)))) {
    await sweepShard(stores, shard, pace);
  }
}

function sweepShard({ shards, index }: Stores, shard: number, pace: Pace): Promise<void> {
  const addressOf = (ref: IssueRef) => {
    const place = index.rows.find(ref);
    return place && textAddressAt(place);
  };
  return shards.sweep(shard, addressOf, pace);
}

async function dropMissing(stores: Stores, shard: number, pace: Pace) {
  const present = new Set((await stores.shards.refsIn(shard)).map(issueKey));
  const expected = await pace.run(refsOfShard(stores.index.rows, shard));
  forget(
    stores,
    expected.filter((ref) => !present.has(issueKey(ref))),
  );
}

function* refsOfShard(rows: RowSet, shard: number): Work<IssueRef[]> {
  const refs: IssueRef[] = [];
  for (const repoId of rows.repoIds()) {
    for (const number of rows.numbersIn(repoId)) {
      if (shardOf({ repoId, number }) === shard) refs.push({ repoId, number });
      yield;
    }
  }
  return refs;
}

function forget({ repositories, index }: Stores, lost: IssueRef[]) {
  for (const id of new Set(lost.map(({ repoId }) => repoId))) repositories.forgetCheckpoint(id);
  index.remove(lost);
}
