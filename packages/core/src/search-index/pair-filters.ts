import { groupBy } from "../group-by";
import type { BulkValue } from "../storage/storage";
import { countBits, type Bits } from "./bits";

/**
 * Each document has a Bloom filter of the pairs of words that follow each other in it. It spares a
 * search for a phrase from reading the many texts that hold all of the words, but apart. This is one
 * stripe of a segment's filters: the offset of each and of the last one's end, then every eighth
 * number of each. A pair lies in one stripe, so a search loads only a few. Lengths are powers of two.
 */
export type PairFilters = Int32Array<ArrayBuffer>;

export const STRIPES = [0, 1, 2, 3, 4, 5, 6, 7];
/** A key's lowest five bits choose the bit, the next three the stripe, and the rest the number. */
const STRIPE_END = 8;
/** Each filter gets at least this many bits for each distinct key, and less than twice as many. */
const BITS_PER_KEY = 2.5;

/** Each stripe with its keys. Those with the most come first, as they rule out the most. */
export function byStripe(keys: number[]): [stripe: number, keys: number[]][] {
  const groups = groupBy(keys, (key) => (key >> 5) % STRIPES.length);
  return Array.from(groups).sort((a, b) => b[1].length - a[1].length);
}

/** Room for the pairs of a text, to be filled by `WordIndexer` and then cut down by `fitted`. */
export function roomyFilter(characters: number): Bits {
  return new Int32Array(lengthFor(characters * 2));
}

/** Shrinks a filter to the size that its keys need, by laying its halves over each other. */
export function fitted(filter: Bits): Bits {
  const room = filter.length * 32;
  const keyCount = -room * Math.log(1 - countBits(filter) / (room + 1));
  const length = lengthFor(keyCount * BITS_PER_KEY);
  if (length >= filter.length) return filter;
  const folded = new Int32Array(length);
  for (let at = filter.length - 1; at >= 0; at--) folded[at & (length - 1)]! |= filter[at]!;
  return folded;
}

function lengthFor(bits: number): number {
  const least = Math.max(Math.ceil(bits / 32), STRIPES.length);
  return 1 << (32 - Math.clz32(least - 1));
}

/** One stripe of the documents' whole filters. */
export function stripeOf(filters: Bits[], stripe: number): PairFilters {
  const step = STRIPES.length;
  let end = filters.length + 1;
  const joined = new Int32Array(filters.reduce((sum, { length }) => sum + length / step, end));
  joined[0] = end;
  for (let doc = 0; doc < filters.length; doc++) {
    const filter = filters[doc]!;
    for (let at = stripe, { length } = filter; at < length; at += step) joined[end++] = filter[at]!;
    joined[doc + 1] = end;
  }
  return joined;
}

/** One stripe of several segments, with only these documents of each. A lost filter lets all through. */
export function joinFilters(sources: { filters?: PairFilters; docs: number[] }[]): PairFilters {
  let end = sources.reduce((sum, { docs }) => sum + docs.length, 1);
  const room = sources.reduce((sum, { filters, docs }) => sum + (filters ?? docs).length, end);
  const joined = new Int32Array(room);
  let count = 0;
  joined[0] = end;
  for (const { filters, docs } of sources) {
    for (let next = 0; next < docs.length; next++) {
      if (filters) {
        const doc = docs[next]!;
        for (let at = filters[doc]!, stop = filters[doc + 1]!; at < stop; at++) {
          joined[end++] = filters[at]!;
        }
      } else joined[end++] = -1;
      joined[++count] = end;
    }
  }
  return joined.slice(0, end);
}

/** Undefined when the stored value is missing or cut short. */
export function decodeFilters(
  stored: BulkValue | undefined,
  size: number,
): PairFilters | undefined {
  if (typeof stored !== "object" || stored.byteLength % 4 !== 0) return undefined;
  const filters = new Int32Array(stored);
  return filters[size] === filters.length ? filters : undefined;
}

/** Those of the documents that may have all of the keys, which must be of this stripe. */
export function sieve(filters: PairFilters, keys: number[], docs: number[]): number[] {
  const passed: number[] = [];
  const keyCount = keys.length;
  for (let at = docs.length - 1, count = 0; at >= 0; at--) {
    const doc = docs[at]!;
    const start = filters[doc]!;
    const mask = filters[doc + 1]! - start - 1;
    let next = 0;
    for (; next < keyCount; next++) {
      const key = keys[next]!;
      if ((filters[start + ((key >> STRIPE_END) & mask)]! & (1 << key)) === 0) break;
    }
    if (next === keyCount) passed[count++] = doc;
  }
  return passed;
}
