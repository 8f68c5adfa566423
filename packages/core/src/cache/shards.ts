import { issueKey, type IssueRef } from "../contract/issue";
import type { Pace, Work } from "../scheduling/pacer";
import type { TextRequest } from "../search-index/search";
import type { BulkStore, BulkValue, SmallStore } from "../storage/storage";
import { groupBy } from "../group-by";

const SHARD_COUNT = 64;
/** Issues with neighbouring numbers share a shard, so that a page of them is one write. */
const NEIGHBOURS = 256;
/** In every shard that is in use. Without it, the shard was discarded. */
const SEAL = "seal";
const IN_USE = "shard.";
const RECORD_KEY = /^(\d+)-(\d+)$/;

/** A record as it is stored, or its deletion. */
export interface RecordWrite {
  ref: IssueRef;
  json?: string;
  /** Left out when the text has not changed. */
  text?: { folded: string[]; version: number };
}

export function shardOf({ repoId, number }: IssueRef): number {
  return (repoId * 29 + Math.floor(number / NEIGHBOURS)) % SHARD_COUNT;
}

export type Shards = ReturnType<typeof openShards>;

/**
 * Each issue's record, and beside it its folded text for the searches that the index cannot settle.
 * `catalog` knows the shards in use, so that none is opened only to be found empty.
 */
export function openShards(bulk: (name: string) => BulkStore, catalog: SmallStore) {
  const stores: BulkStore[] = [];
  const storeOf = (shard: number) => (stores[shard] ??= bulk(`shard-${shard}`));
  const isInUse = (shard: number) => catalog.get(IN_USE + shard) !== undefined;
  const seal = (shard: number) => storeOf(shard).write([[SEAL, SEAL]]);

  /** On a phone, starting a read does all of it and may open the shard, so there are pauses between. */
  async function read(refs: IssueRef[], keyOf: (ref: IssueRef) => string, pace: Pace) {
    const values: (BulkValue | undefined)[] = refs.map(() => undefined);
    const readShard = (shard: number, positions: number[]) =>
      storeOf(shard)
        .read(positions.map((at) => keyOf(refs[at]!)))
        .then((found) => positions.forEach((at, index) => (values[at] = found[index])));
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

  /** Whatever the shard holds is from a cache that was lost. */
  async function claim(shard: number) {
    const leftovers = await storeOf(shard).keys();
    await storeOf(shard).write(leftovers.map((key) => [key, undefined]));
    await seal(shard);
    catalog.set(IN_USE + shard, "yes");
  }

  return {
    inUse: () => Array.from({ length: SHARD_COUNT }, (_, shard) => shard).filter(isInUse),
    seal,
    async isSealed(shard: number) {
      const [value] = await storeOf(shard).read([SEAL]);
      return value !== undefined;
    },
    async refsIn(shard: number): Promise<IssueRef[]> {
      return (await storeOf(shard).keys()).flatMap((key) => {
        const match = RECORD_KEY.exec(key);
        return match ? { repoId: Number(match[1]), number: Number(match[2]) } : [];
      });
    },

    readRecords: (refs: IssueRef[], pace: Pace) => read(refs, issueKey, pace),
    /** Undefined where the text is missing, cut short or of another version. */
    async readTexts(requests: TextRequest[], pace: Pace): Promise<(string | undefined)[]> {
      return (await read(requests, textKey, pace)).map((text, at) =>
        typeof text === "string" && text.endsWith(versionMark(requests[at]!.textVersion))
          ? text
          : undefined,
      );
    },

    /** Text goes first: if the record then fails to follow, the versions tell. */
    async write(shard: number, writes: RecordWrite[]) {
      if (!isInUse(shard)) await claim(shard);
      const entries: [string, string | undefined][] = [];
      for (const { ref, json, text } of writes) {
        if (text) entries.push([textKey(ref), text.folded.join("\n") + versionMark(text.version)]);
        else if (json === undefined) entries.push([textKey(ref), undefined]);
        entries.push([issueKey(ref), json]);
      }
      await storeOf(shard).write(entries);
    },
  };
}

function textKey(ref: IssueRef): string {
  return `${issueKey(ref)}.text`;
}

/** In capitals alone, which folded text never has, so that no term is found in it. */
function versionMark(version: number): string {
  let mark = "\nVERSION";
  for (let rest = version; rest > 0; rest >>= 4) mark += String.fromCharCode(65 + (rest & 15));
  return `${mark}Z`;
}
