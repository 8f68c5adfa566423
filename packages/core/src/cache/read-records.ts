import type { IssueRef } from "../contract/issue";
import { bareRecord, emptyHead, wholeRecord, type Head } from "../records/head";
import { emptyRecord, type IssueRecord } from "../records/record";
import { decodeHead } from "../records/head-codec";
import { upgradeRecord } from "../records/upgrade";
import type { Pace, Work } from "../scheduling/pacer";
import { dropDamaged, reindex } from "./recovery";
import { textAddressAt } from "./rows";
import type { Shards } from "./shards";
import type { Stores } from "./stores";

export interface Current {
  head: Head;
  /** The stored head; undefined when the item is not cached. */
  json?: string;
  record: IssueRecord;
}

/** Reads straight from storage, in any format. Undefined when it is missing, damaged or changing. */
export async function readRecord(shards: Shards, ref: IssueRef, pace: Pace) {
  const [stored] = await shards.readHeads([ref], pace);
  const head = decodeHead(stored);
  if (!head) return upgradeRecord(stored);
  const [history, ...parts] = (await shards.readRest([head], pace))[0]!;
  return pace.run(wholeRecord(head, parts, history));
}

function isAhead(head: Head, { index }: Stores): boolean {
  const { textVersion, partCount } = textAddressAt(index.rows.find(head)!);
  return head.textVersion !== textVersion || head.partCount !== partCount;
}

/**
 * Only for the write queue. A record is bare unless `needsWhole` asks for more. One that turns out
 * to be lost or damaged is dropped, and read as not cached.
 */
export async function readCurrent(
  stores: Stores,
  refs: IssueRef[],
  needsWhole: (head: Head, position: number) => boolean,
  pace: Pace,
): Promise<Current[]> {
  const { shards, index } = stores;
  const found: (Current | undefined)[] = [];
  const cached = Array.from(refs.keys()).filter((at) => index.rows.slotOf(refs[at]!));
  const whole: number[] = [];

  function* parseHeads(stored: unknown[]): Work {
    for (let next = 0; next < cached.length; next++) {
      const at = cached[next]!;
      const json = stored[next] as string | undefined;
      const head = decodeHead(json);
      if (head) found[at] = { head, json, record: bareRecord(head) };
      if (head && needsWhole(head, at)) whole.push(at);
      yield;
    }
  }

  await pace.run(
    parseHeads(
      await shards.readHeads(
        cached.map((at) => refs[at]!),
        pace,
      ),
    ),
  );
  const rest = await shards.readRest(
    whole.map((at) => found[at]!.head),
    pace,
  );
  for (const [next, at] of whole.entries()) {
    const [history, ...parts] = rest[next]!;
    const record = await pace.run(wholeRecord(found[at]!.head, parts, history));
    found[at] = record && { ...found[at]!, record };
  }

  // A power cut can take the last writes of the index's files, and leave those of a shard.
  const ahead = found.flatMap((item) => (item && isAhead(item.head, stores) ? item.head : []));
  await reindex(
    stores,
    ahead.map((ref) => ({ ref, withText: true })),
    pace,
  );

  const damaged = cached.filter((at) => !found[at]).map((at) => refs[at]!);
  if (damaged.length > 0) await dropDamaged(stores, damaged, pace);
  return refs.map(
    (ref, at) =>
      (index.rows.slotOf(ref) && found[at]) || { head: emptyHead(ref), record: emptyRecord(ref) },
  );
}
