import type { IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import { decodeHead } from "../records/head-codec";
import { threadOf, type IssueRecord } from "../records/record";
import { searchedTextOf } from "../records/text-part";
import type { Pace, Pacer } from "../scheduling/pacer";
import type { Surroundings } from "../search-index/conditions";
import type { Place } from "../search-index/row-set";
import type { IssueReader } from "./cache";
import { readCurrent, readRecord } from "./read-records";
import { digestAt, digestsOf, holdsIssue, rowAt, textAddressAt } from "./rows";
import type { Stores } from "./stores";
import type { WriteQueue } from "./write-queue";

/** Undefined unless the issue itself is cached, in a listed repository. */
export function placeOf({ index, repositories }: Stores, ref: IssueRef): Place | undefined {
  const place = index.rows.find(ref);
  return place && holdsIssue(place) && repositories.get(ref.repoId) ? place : undefined;
}

/**
 * A read that finds a value missing has met either damage or a write in progress. Reading again
 * from inside the queue tells which, and drops what is damaged.
 */
async function readInTurn(stores: Stores, queue: WriteQueue, ref: IssueRef) {
  const current = await queue
    .enqueue((pace) => readCurrent(stores, [ref], () => true, pace))
    .catch((error: unknown) => logFault("cache repair", error));
  return current?.[0]?.record;
}

export function openReader(
  stores: Stores,
  queue: WriteQueue,
  pacer: Pacer,
  surroundings: Surroundings,
): IssueReader {
  const { shards, repositories } = stores;
  const { rows } = stores.index;

  async function recordOf(ref: IssueRef): Promise<IssueRecord | undefined> {
    const mayBeStored = queue.isLoaded() ? placeOf(stores, ref) : repositories.get(ref.repoId);
    if (!mayBeStored) return undefined;
    return (await readRecord(shards, ref, pacer.begin())) ?? readInTurn(stores, queue, ref);
  }

  return {
    row(ref) {
      const place = placeOf(stores, ref);
      return place && rowAt(place, surroundings);
    },
    digest(ref) {
      const place = placeOf(stores, ref);
      return place && digestAt(place);
    },
    async digests(repoId) {
      await queue.ready;
      return pacer.begin().run(digestsOf(rows, repoId));
    },
    issueCounts: (repoId) => rows.counts(repoId),
    async outlines(refs) {
      await queue.ready;
      const stored = await shards.readHeads(refs, pacer.begin());
      return Promise.all(
        refs.map(async (ref, at) => {
          if (!placeOf(stores, ref)) return undefined;
          const head = decodeHead(stored[at]) ?? (await readInTurn(stores, queue, ref));
          return head?.issue ?? undefined;
        }),
      );
    },
    async thread(ref) {
      const record = await recordOf(ref);
      return record && threadOf(record);
    },
  };
}

/** For each slot, the searched text of each of the item's parts; none where the item is gone. */
export async function readTexts(stores: Stores, queue: WriteQueue, slots: number[], pace: Pace) {
  const texts: string[][] = slots.map(() => []);
  const places = slots.map((slot) => stores.index.rows.at(slot));
  const present = Array.from(slots.keys()).filter((at) => places[at]);
  const addresses = present.map((at) => textAddressAt(places[at]!));
  const stored = await stores.shards.readParts(addresses, pace);
  for (let next = 0; next < present.length; next++) {
    const at = present[next]!;
    const parts = stored[next]!.map(searchedTextOf);
    if (!parts.includes(undefined)) texts[at] = parts as string[];
    else if ((await readInTurn(stores, queue, addresses[next]!))?.issue) {
      [texts[at]] = (await readTexts(stores, queue, [slots[at]!], pace)) as [string[]];
    }
  }
  return texts;
}
