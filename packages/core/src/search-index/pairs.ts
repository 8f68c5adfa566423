import { isPunctuation, isSpelled } from "./words";

/**
 * Hashes of a word's first and last two (short) and three (long) letters. A pair of words has two
 * keys: long tail with short head, and short tail with long head. Whole words would not do, since a
 * phrase may begin or end in the middle of one. A long hash differs from its short one only in the
 * last five bits, so both keys lie in one number of a filter, and one write sets them.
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
