import { issueKey, type IssueRef } from "../contract/issue";
import { groupBy } from "../group-by";
import type { Head, Revision, TextAddress } from "../records/head";
import type { Pace, Work } from "../scheduling/pacer";
import type { BulkStore, BulkValue, SmallStore } from "../storage/storage";

const SHARD_COUNT = 64;
/** Issues with neighbouring numbers share a shard, so that a page of them is one write. */
const NEIGHBOURS = 256;
/** In every shard that is in use. Without it, the shard was discarded. */
const SEAL = "seal";
const IN_USE = "shard.";

type Entry = [key: string, value: string | undefined];
type Stored = BulkValue | undefined;

/** The values to set and delete for one item, in an order that a kill may stop at any point. */
export interface ItemWrite {
  ref: IssueRef;
  entries: Entry[];
}

export function shardOf({ repoId, number }: IssueRef): number {
  return (repoId * 29 + Math.floor(number / NEIGHBOURS)) % SHARD_COUNT;
}

export const shardName = (shard: number) => `shard-${shard}`;

const historyKey = (ref: IssueRef) => `${issueKey(ref)}.history`;

function partKeys(address: TextAddress): string[] {
  const prefix = `${issueKey(address)}.${address.textVersion}.`;
  const keys: string[] = [];
  for (let part = 0; part < address.partCount; part++) keys[part] = prefix + part;
  return keys;
}

const deletion = (key: string): Entry => [key, undefined];

/** The head comes after what it points to, and before the deletion of what it no longer does. */
export function writeOf(former: Head, revision: Revision, json: string): ItemWrite {
  const { head, part, history, rewritten } = revision;
  const entries: Entry[] = [];
  if (part) entries.push([partKeys(head).pop()!, part.value]);
  if (history) entries.push([historyKey(head), history]);
  entries.push([issueKey(head), json]);
  return {
    ref: head,
    entries: rewritten ? entries.concat(partKeys(former).map(deletion)) : entries,
  };
}

export function removalOf(ref: TextAddress): ItemWrite {
  return { ref, entries: [issueKey(ref), historyKey(ref), ...partKeys(ref)].map(deletion) };
}

/** The first release kept a folded copy of each item's text. */
export function removalOfFoldedCopy(ref: IssueRef): ItemWrite {
  return { ref, entries: [deletion(`${issueKey(ref)}.text`)] };
}

export type Shards = ReturnType<typeof openShards>;

/**
 * Each item's head, parts and history. `catalog` knows the shards in use, so that none is opened
 * only to be found empty.
 */
export function openShards(bulk: (name: string) => BulkStore, catalog: SmallStore) {
  const stores: BulkStore[] = [];
  const storeOf = (shard: number) => (stores[shard] ??= bulk(shardName(shard)));
  const isInUse = (shard: number) => catalog.get(IN_USE + shard) !== undefined;
  const seal = (shard: number) => storeOf(shard).write([[SEAL, SEAL]]);

  /** For each item, the values of its keys. */
  async function read<Ref extends IssueRef>(
    refs: Ref[],
    keysOf: (ref: Ref) => string[],
    pace: Pace,
  ) {
    const values: Stored[][] = [];
    async function readShard(shard: number, positions: number[]) {
      const keys = positions.map((at) => keysOf(refs[at]!));
      const found = await storeOf(shard).read(([] as string[]).concat(...keys));
      for (let index = 0, start = 0; index < positions.length; index++) {
        values[positions[index]!] = found.slice(start, (start += keys[index]!.length));
      }
    }
    // On a phone, starting a read does all of it and may open the shard, so there are pauses between.
    function* startReads(): Work<Promise<void>[]> {
      const reads: Promise<void>[] = [];
      for (const [shard, positions] of groupBy(refs.keys(), (at) => shardOf(refs[at]!))) {
        reads.push(readShard(shard, positions));
        yield;
      }
      return reads;
    }
    await Promise.all(await pace.run(startReads()));
    return values;
  }

  /** Empties a shard before its first use: whatever it holds is left from a cache that was lost. */
  async function claim(shard: number) {
    await storeOf(shard).write((await storeOf(shard).keys()).map(deletion));
    await seal(shard);
    catalog.set(IN_USE + shard, "yes");
  }

  async function keysByItem(shard: number) {
    const keys = (await storeOf(shard).keys()).filter((key) => key !== SEAL);
    return groupBy(keys, (key) => key.split(".", 1)[0]!);
  }

  function refOf(key: string): IssueRef {
    const [repoId, number] = key.split("-");
    return { repoId: Number(repoId), number: Number(number) };
  }

  return {
    inUse: () => Array.from({ length: SHARD_COUNT }, (_, shard) => shard).filter(isInUse),
    seal,
    async isSealed(shard: number) {
      const [value] = await storeOf(shard).read([SEAL]);
      return value !== undefined;
    },
    /** The items that have a head. */
    async refsIn(shard: number): Promise<IssueRef[]> {
      const keys = await storeOf(shard).keys();
      return keys.filter((key) => key !== SEAL && !key.includes(".")).map(refOf);
    },

    async readHeads(refs: IssueRef[], pace: Pace): Promise<Stored[]> {
      return (await read(refs, (ref) => [issueKey(ref)], pace)).map((values) => values[0]);
    },
    readParts: (addresses: TextAddress[], pace: Pace) => read(addresses, partKeys, pace),
    /** For each head, its history and then its parts. */
    readRest: (heads: Head[], pace: Pace) =>
      read(heads, (head) => [historyKey(head), ...partKeys(head)], pace),

    async write(writes: ItemWrite[], pace: Pace) {
      for (const [shard, group] of groupBy(writes, ({ ref }) => shardOf(ref))) {
        await pace.breathe();
        if (!isInUse(shard)) await claim(shard);
        await storeOf(shard).write(group.flatMap(({ entries }) => entries));
      }
    },

    /** Deletes the values that belong to no cached item, as a write that was cut short leaves them. */
    async sweep(shard: number, addressOf: (ref: IssueRef) => TextAddress | undefined, pace: Pace) {
      const strays: string[] = [];
      for (const [key, keys] of await keysByItem(shard)) {
        await pace.breathe();
        const address = addressOf(refOf(key));
        const own = address ? [key, historyKey(address), ...partKeys(address)] : [];
        strays.push(...keys.filter((other) => !own.includes(other)));
      }
      if (strays.length > 0) await storeOf(shard).write(strays.map(deletion));
    },
  };
}
