import { issueKey, type IssueRef } from "../contract/issue";
import { groupBy } from "../group-by";
import { revise, type Head } from "../records/head";
import { encodeHead } from "../records/head-codec";
import type { IssueRecord } from "../records/record";
import type { Pace, Work } from "../scheduling/pacer";
import { buildRows } from "../search-index/build-rows";
import type { TextChange } from "../search-index/search-index";
import { readCurrent, type Current } from "./read-records";
import { reindex, sweepShardsOf } from "./recovery";
import { textAddressAt } from "./rows";
import { removalOf, writeOf, type ItemWrite } from "./shards";
import { inBatches, type Stores } from "./stores";

export interface Change {
  ref: IssueRef;
  /** Whether it may alter text, posts or history that are stored. If not, none of them is read. */
  mayAlter(head: Head): boolean;
  /** Returns the record that it was given to leave the item alone. */
  apply(record: IssueRecord): IssueRecord;
}

interface Prepared {
  head: Head;
  write: ItemWrite;
  text: TextChange;
}

/** Applies changes, those of one item in their order. Those that change nothing cost no write. */
export async function update(stores: Stores, changes: Change[], pace: Pace): Promise<void> {
  const listed = changes.filter(({ ref }) => stores.repositories.get(ref.repoId));
  const byItem = Array.from(groupBy(listed, ({ ref }) => issueKey(ref)).values());
  for (const batch of inBatches(byItem)) {
    const current = await readCurrent(
      stores,
      batch.map((ofItem) => ofItem[0]!.ref),
      (head, at) => batch[at]!.some(({ mayAlter }) => mayAlter(head)),
      pace,
    );
    const prepared = await pace.run(prepare(batch, current));
    if (prepared.length === 0) continue;

    const heads = prepared.map(({ head }) => head);
    const rows = await pace.run(buildRows(heads, stores.viewerLogin));
    const texts = prepared.map(({ text }) => text);
    await store(
      stores,
      prepared.map(({ write }) => write),
      texts,
      pace,
    );
    stores.index.put(texts, rows);
  }
}

export async function remove(stores: Stores, refs: IssueRef[], pace: Pace): Promise<void> {
  for (const batch of inBatches(refs)) {
    const cached = batch.flatMap((ref) => stores.index.rows.find(ref) ?? []).map(textAddressAt);
    if (cached.length === 0) continue;
    const texts = cached.map((ref) => ({ ref, rewritten: true, texts: [] }));
    await store(stores, cached.map(removalOf), texts, pace);
    stores.index.remove(cached);
  }
}

function* prepare(changesByItem: Change[][], current: Current[]): Work<Prepared[]> {
  const prepared: Prepared[] = [];
  for (let at = 0; at < changesByItem.length; at++) {
    yield;
    const before = current[at]!;
    const record = changesByItem[at]!.reduce((next, { apply }) => apply(next), before.record);
    if (record === before.record) continue;

    const revision = yield* revise(before.head, before.record, record);
    const { head, part, history, rewritten } = revision;
    const json = encodeHead(head);
    if (before.json === undefined ? !part : json === before.json && !history) continue;
    prepared.push({
      head,
      write: writeOf(before.head, revision, json),
      text: { ref: head, rewritten, texts: part ? [part.searchedText] : [] },
    });
  }
  return prepared;
}

/** The journal comes first: wherever this stops, it tells the next launch what to index again. */
async function store(stores: Stores, writes: ItemWrite[], texts: TextChange[], pace: Pace) {
  const touched = texts.map(({ ref, rewritten, texts: added }) => ({
    ref,
    withText: rewritten || added.length > 0,
  }));
  await stores.indexStore.announce(touched);
  try {
    await stores.shards.write(writes, pace);
  } catch (error) {
    await reindex(stores, touched, pace);
    await sweepShardsOf(stores, touched, pace);
    throw error;
  }
}
