import type { Pace } from "../scheduling/pacer";
import { listBits, noBits, setBit } from "../search-index/bits";
import { decodeFilters, STRIPES, type PairFilters } from "../search-index/pair-filters";
import { SEGMENT_PARTS, type Codec } from "../search-index/segment-codec";
import { DEAD, type Member, type Segment } from "../search-index/segment-set";
import type { BulkStore, BulkValue } from "../storage/storage";

/** Segments are spread over instances, since one that grows is rewritten whole. */
export const SEGMENT_INSTANCES = Array.from({ length: 16 }, (_, at) => `segments-${at}`);

/** How the manifest names a segment. */
export interface Listing {
  id: number;
  /** The bits of its dead documents. */
  dead: number[];
}

export function listingOf({ id, slots }: Member<Segment>): Listing {
  const dead = noBits(slots.length);
  for (let doc = slots.indexOf(DEAD); doc >= 0; doc = slots.indexOf(DEAD, doc + 1)) {
    setBit(dead, doc);
  }
  return { id, dead: Array.from(dead) };
}

type Bulk = (name: string) => BulkStore;

const instanceOf = (bulk: Bulk, id: number) =>
  bulk(SEGMENT_INSTANCES[id % SEGMENT_INSTANCES.length]!);

/** The stored segments of one kind. Their keys are `kind`, the id, a dot and the name of a part. */
export function openSegmentStore<Of extends Segment & { pairs?: PairFilters[] }>(
  bulk: Bulk,
  kind: string,
  codec: Codec<Of>,
) {
  const storedIds = new Set<number>();
  const keysOf = (id: number) => ["slots", ...SEGMENT_PARTS].map((part) => `${kind}${id}.${part}`);
  const pairsKey = (id: number, stripe: number) => `${kind}${id}.pairs.${stripe}`;

  return {
    owns: (key: string) =>
      key.startsWith(kind) && storedIds.has(parseInt(key.slice(kind.length), 10)),
    /** Notes that a segment which `read` gave is in use. */
    adopt: (id: number) => void storedIds.add(id),

    /** Undefined when it is missing or damaged. */
    async read({ id, dead }: Listing) {
      const [stored, ...parts] = await instanceOf(bulk, id).read(keysOf(id));
      const segment = codec.decode(parts);
      if (!segment || typeof stored !== "object" || stored.byteLength !== segment.size * 4) return;
      const slots = new Int32Array(stored);
      for (const doc of listBits(Int32Array.from(dead))) slots[doc] = DEAD;
      return { id, segment, slots };
    },

    async readPairs({ id, segment }: Member<Of>, stripe: number) {
      if (segment.pairs) return segment.pairs[stripe];
      const [stored] = await instanceOf(bulk, id).read([pairsKey(id, stripe)]);
      return decodeFilters(stored, segment.size);
    },

    /** Writes those that are not stored yet. */
    async write(members: Member<Of>[], pace: Pace) {
      for (const { id, segment, slots } of members) {
        if (storedIds.has(id)) continue;
        await pace.breathe();
        const values: BulkValue[] = [slots.buffer, ...codec.encode(segment)];
        await pace.breathe();
        await instanceOf(bulk, id).write(keysOf(id).map((key, at) => [key, values[at]]));
        if (segment.pairs) {
          await pace.breathe();
          await instanceOf(bulk, id).write(
            segment.pairs.map(({ buffer }, stripe) => [pairsKey(id, stripe), buffer]),
          );
          segment.pairs = undefined;
        }
        storedIds.add(id);
      }
    },

    async keepOnly(members: Member<Of>[]) {
      for (const id of Array.from(storedIds)) {
        if (members.some((member) => member.id === id)) continue;
        const keys = [...keysOf(id), ...STRIPES.map((stripe) => pairsKey(id, stripe))];
        await instanceOf(bulk, id).write(keys.map((key) => [key, undefined]));
        storedIds.delete(id);
      }
    },
  };
}

/** Deletes the segments that a killed run, or an earlier format, left behind. */
export async function sweepSegments(bulk: Bulk, isInUse: (key: string) => boolean, pace: Pace) {
  for (const name of SEGMENT_INSTANCES) {
    await pace.breathe();
    const store = bulk(name);
    const strays = (await store.keys()).filter((key) => !isInUse(key));
    if (strays.length === 0) continue;
    await store.write(strays.map((key) => [key, undefined]));
    // The first release never trimmed, and converting its records may need that room.
    store.trim();
  }
}
