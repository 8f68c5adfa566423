import { issueKey, type IssueRef } from "../contract/issue";
import { buildSegment, entriesOf, type Entry } from "../search-index/build-segment";
import type { Pace, Work } from "../scheduling/pacer";
import type { Segment } from "../search-index/segment";
import { groupBy } from "../group-by";
import { emptyRecord, textParts, type IssueRecord } from "../records/record";
import { dropDamaged, inBatches, reindex, type Stores } from "./recovery";
import { shardOf, type RecordWrite } from "./shards";
import { parseStored } from "../storage/stored-json";

export interface Change {
  ref: IssueRef;
  /** Returns the record that it was given to leave the issue alone. */
  apply(record: IssueRecord): IssueRecord;
}

interface Current {
  record: IssueRecord;
  /** Undefined when the issue is not cached. */
  json?: string;
}

/** Applies changes, those of one issue in their order. Those that change nothing cost no write. */
export async function update(stores: Stores, changes: Change[], pace: Pace): Promise<void> {
  const listed = changes.filter(({ ref }) => stores.repositories.get(ref.repoId));
  const joined = Array.from(groupBy(listed, ({ ref }) => issueKey(ref)).values(), (group) => ({
    ref: group[0]!.ref,
    apply: (record: IssueRecord) => group.reduce((next, { apply }) => apply(next), record),
  }));
  for (const batch of inBatches(joined)) {
    const refs = batch.map(({ ref }) => ref);
    const current = await readCurrent(stores, refs, pace);
    const { writes, entries } = await pace.run(prepare(batch, current));
    if (writes.length === 0) continue;
    await commit(stores, writes, await pace.run(buildSegment(entries, stores.viewerLogin)), pace);
  }
}

export async function remove(stores: Stores, refs: IssueRef[], pace: Pace): Promise<void> {
  for (const batch of inBatches(refs)) {
    const writes = batch.filter((ref) => stores.segments.find(ref)).map((ref) => ({ ref }));
    if (writes.length > 0) await commit(stores, writes, undefined, pace);
  }
}

/** An issue whose record turns out to be lost or damaged is dropped, and read as not cached. */
export async function readCurrent(stores: Stores, refs: IssueRef[], pace: Pace) {
  const current: Current[] = refs.map((ref) => ({ record: emptyRecord(ref) }));
  const cached = Array.from(refs.keys()).filter((at) => stores.segments.find(refs[at]!));
  const stored = await stores.shards.readRecords(
    cached.map((at) => refs[at]!),
    pace,
  );
  const damaged: IssueRef[] = [];
  await pace.run(
    (function* () {
      for (const [index, at] of cached.entries()) {
        const record = parseStored<IssueRecord>(stored[index]);
        if (record) current[at] = { record, json: stored[index] as string };
        else damaged.push(refs[at]!);
        yield;
      }
    })(),
  );
  if (damaged.length > 0) await dropDamaged(stores, damaged, pace);
  return current;
}

function* prepare(
  changes: Change[],
  current: Current[],
): Work<{ writes: RecordWrite[]; entries: Entry[] }> {
  const writes: RecordWrite[] = [];
  const entries: Entry[] = [];
  for (const [at, { ref, apply }] of changes.entries()) {
    yield;
    const before = current[at]!;
    const record = apply(before.record);
    if (record === before.record) continue;
    const textChanged = before.json === undefined || !haveSameText(before.record, record);
    const version = record.textVersion + (textChanged ? 1 : 0);
    const next = { ...record, textVersion: version };
    const json = JSON.stringify(next);
    if (json === before.json) continue;

    const [entry] = (yield* entriesOf([next])) as [Entry];
    entries.push(entry);
    writes.push({ ref, json, text: textChanged ? { folded: entry.folded, version } : undefined });
  }
  return { writes, entries };
}

function haveSameText(a: IssueRecord, b: IssueRecord): boolean {
  const parts = textParts(b);
  return (
    a.comments.length === b.comments.length && textParts(a).every((text, at) => text === parts[at])
  );
}

/** Journal, records, then index: wherever this stops, the journal tells what to index again. */
async function commit(
  stores: Stores,
  writes: RecordWrite[],
  segment: Segment | undefined,
  pace: Pace,
) {
  const refs = writes.map(({ ref }) => ref);
  await stores.index.announce(refs);
  try {
    for (const [shard, group] of groupBy(writes, ({ ref }) => shardOf(ref))) {
      await pace.breathe();
      await stores.shards.write(shard, group);
    }
  } catch (error) {
    await reindex(stores, refs, pace);
    throw error;
  }
  stores.segments.replace(refs, segment);
  await stores.index.save(pace);
}
