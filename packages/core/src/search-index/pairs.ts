import { groupBy } from "../group-by";
import type { BulkValue } from "../storage/storage";
import { countBits, type Bits } from "./bits";
import { isPunctuation, isSpelled } from "./words";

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

/**
 * Hashes of a word's first and last two (short) and three (long) letters. A pair of words sets two
 * bits: long tail with short head, and short tail with long head. Whole words would not do, since a
 * phrase may begin or end in the middle of one. A long hash differs from its short one only in the
 * last five bits, so both bits lie in one number of the filter, and one write sets them.
 */
export interface Edges {
  shortHead: number;
  longHead: number;
  shortTail: number;
  longTail: number;
  /** It is punctuation, so the words on its two sides count as a pair too, as in `std::vector`. */
  bridged: boolean;
}

const SHORT_EDGE = 2;
const LONG_EDGE = 3;
/** Each filter gets at least this many bits for each distinct key, and less than twice as many. */
const BITS_PER_KEY = 2.5;

export function edgesOf(word: string): Edges {
  const last = word.length - 1;
  // Of punctuation and ideographs, only the character next to the other word is used.
  const reach = isSpelled(word) ? word.length : 1;
  const head = hash(pack(word.charCodeAt(0), reach > 1 ? word.charCodeAt(1) : 0) + 1);
  const tail = hash(~pack(word.charCodeAt(last), reach > 1 ? word.charCodeAt(last - 1) : 0));
  return {
    shortHead: head,
    longHead: lengthened(head, reach > 2 ? word.charCodeAt(2) : 0),
    shortTail: tail,
    longTail: lengthened(tail, reach > 2 ? word.charCodeAt(last - 2) : 0),
    bridged: reach === 1 && isPunctuation(word),
  };
}

const pack = (first: number, second: number) => (first << 2) ^ (second << 15);

const lengthened = (short: number, letter: number) => short ^ (((short >> 20) + letter) & 31);

function hash(value: number): number {
  const mixed = Math.imul(value, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 4;
}

/** The keys that every text with these words in a row has. The first and last may be cut short. */
export function pairKeysOf(words: string[]): number[] {
  const edges = words.map(edgesOf);
  const shows = (at: number, letters: number) =>
    (at > 0 && at < words.length - 1) || words[at]!.length >= letters || !isSpelled(words[at]!);
  const keys = new Set<number>();
  for (let right = 1; right < words.length; right++) {
    const lefts = right > 1 && edges[right - 1]!.bridged ? [right - 1, right - 2] : [right - 1];
    for (const left of lefts) {
      const { shortTail, longTail } = edges[left]!;
      const { shortHead, longHead } = edges[right]!;
      if (shows(left, LONG_EDGE) && shows(right, SHORT_EDGE)) keys.add(longTail ^ shortHead);
      if (shows(left, SHORT_EDGE) && shows(right, LONG_EDGE)) keys.add(shortTail ^ longHead);
    }
  }
  return Array.from(keys);
}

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
