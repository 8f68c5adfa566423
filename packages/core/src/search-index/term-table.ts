import type { Bits } from "./bits";
import type { NumberArray } from "./number-array";
import type { Slots } from "./segment-set";
import { STEP, type Work } from "../scheduling/pacer";

export const SCOPE_BITS = { title: 1, body: 2, comments: 4 };
export const ANY_SCOPE = 7;

/** Terms and the documents that have them, in a few flat values that load without parsing. */
export interface TermTable {
  /** Each holds its terms between line breaks, so that `indexOf` is the whole lookup. */
  sections: string[];
  /** The first term of each section, and the number of terms. */
  sectionStarts: NumberArray;
  /** Where in its section the line break before each term lies. */
  termOffsets: NumberArray;
  /** The first posting of each term, and the number of postings. */
  postingStarts: NumberArray;
  /**
   * A byte each: five bits for the distance from the previous document, then three for the scopes
   * in which this one has the term. A byte with no scope only moves on, by one of `SKIPS`.
   */
  postings: NumberArray;
}

/** The multiples of 32 below 512, then those of 512. The long ones keep rare words small. */
export const SKIPS = Array.from({ length: 32 }, (_, at) => (at < 16 ? at * 32 : (at - 15) * 512));

/** In order: the first is term number `sectionStarts[section]`. */
export function termsOf(table: TermTable, section: number): string[] {
  const text = table.sections[section]!;
  return text === "" ? [] : text.slice(1, -1).split("\n");
}

export function wordAt({ sections, sectionStarts, termOffsets }: TermTable, term: number): string {
  let section = 0;
  for (let high = sections.length - 1; section < high;) {
    const middle = (section + high + 1) >> 1;
    if (sectionStarts[middle]! <= term) section = middle;
    else high = middle - 1;
  }
  const text = sections[section]!;
  const start = termOffsets[term]! + 1;
  return text.slice(start, text.indexOf("\n", start));
}

/** Dead documents count too. Past a few, this is only about right, so that it costs nothing. */
export function documentsWith({ postings, postingStarts }: TermTable, term: number): number {
  const start = postingStarts[term]!;
  const end = postingStarts[term + 1]!;
  if (end - start > 100) return end - start;
  let count = 0;
  for (let at = start; at < end; at++) if (postings[at]! & ANY_SCOPE) count++;
  return count;
}

/** Adds to `found` the terms of a section that hold `needle`, until it has `limit`. */
export function findTerms(
  table: TermTable,
  section: number,
  needle: string,
  found: number[] = [],
  limit = Infinity,
): number[] {
  const text = table.sections[section]!;
  let at = text.indexOf(needle);
  if (at < 0) return found;

  const { termOffsets } = table;
  const last = table.sectionStarts[section + 1]! - 1;
  let term = table.sectionStarts[section]!;
  while (at >= 0 && found.length < limit) {
    const isNext = term === last || termOffsets[term + 1]! > at;
    for (let high = isNext ? term : last; term < high;) {
      const middle = (term + high + 1) >> 1;
      if (termOffsets[middle]! <= at) term = middle;
      else high = middle - 1;
    }
    found[found.length] = term;
    at = term < last ? text.indexOf(needle, termOffsets[++term]) : -1;
  }
  return found;
}

/** Adds to `bits` the slots of the documents that have any of the terms in any of the scopes. */
export function* addSlots(
  table: TermTable,
  slots: Slots,
  terms: number[],
  scopes: number,
  bits: Bits,
): Work {
  const { postings, postingStarts } = table;
  for (let next = 0, handled = 0; next < terms.length; next++) {
    const start = postingStarts[terms[next]!]!;
    const end = postingStarts[terms[next]! + 1]!;
    addPostings(postings, start, end, slots, scopes, bits);
    handled += end - start;
    if (handled < STEP) continue;
    handled = 0;
    yield;
  }
}

function addPostings(
  postings: NumberArray,
  start: number,
  end: number,
  slots: Slots,
  scopes: number,
  bits: Bits,
) {
  for (let at = start, doc = 0; at < end; at++) {
    const posting = postings[at]!;
    if (posting & scopes) {
      const slot = slots[(doc += posting >> 3)]!;
      bits[slot >> 5]! |= 1 << slot;
    } else doc += posting & 7 ? posting >> 3 : SKIPS[posting >> 3]!;
  }
}

/** How many of the slots in `bits` have the term. */
export function countSlots(table: TermTable, slots: Slots, term: number, bits: Bits): number {
  const { postings, postingStarts } = table;
  let count = 0;
  for (let at = postingStarts[term]!, end = postingStarts[term + 1]!, doc = 0; at < end; at++) {
    const posting = postings[at]!;
    if (posting & 7) {
      const slot = slots[(doc += posting >> 3)]!;
      count += (bits[slot >> 5]! >>> slot) & 1;
    } else doc += SKIPS[posting >> 3]!;
  }
  return count;
}
