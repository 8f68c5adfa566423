import type { Bits } from "./bits";
import { arrayFor, type NumberArray } from "./number-array";
import type { Work } from "./pacer";

/** A posting is a document's position, shifted left, and the scopes in which it has the term. */
export const SCOPE_BITS = { title: 1, body: 2, comments: 4 };
export const ANY_SCOPE = 7;
export const DOC_SHIFT = 3;
export const MAX_DOCS = 1 << (16 - DOC_SHIFT);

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
  postings: NumberArray;
}

/** A table being built: the postings of each term, by section. */
export type TableDraft = (Map<string, number[]> | undefined)[];

export function emptyDraft(sectionCount: number): TableDraft {
  return Array.from({ length: sectionCount });
}

export function postingsIn(draft: TableDraft, section: number, term: string): number[] {
  const terms = (draft[section] ??= new Map<string, number[]>());
  let postings = terms.get(term);
  if (!postings) terms.set(term, (postings = []));
  return postings;
}

/** How many terms or postings are handled between two chances to pause. */
export const STEP = 2000;

export function* packTable(draft: TableDraft): Work<TermTable> {
  const termsBySection: string[][] = [];
  const lists: number[][] = [];
  let postingCount = 0;
  let longestSection = 0;
  for (const section of draft) {
    const terms: string[] = [];
    termsBySection.push(terms);
    if (!section) continue;
    let length = 0;
    section.forEach((list, term) => {
      terms.push(term);
      lists.push(list);
      postingCount += list.length;
      length += term.length + 1;
    });
    longestSection = Math.max(longestSection, length);
    yield;
  }

  const table: TermTable = {
    sections: [],
    sectionStarts: arrayFor(draft.length + 1, lists.length),
    termOffsets: arrayFor(lists.length, longestSection),
    postingStarts: arrayFor(lists.length + 1, postingCount),
    postings: new Uint16Array(postingCount),
  };
  let termCount = 0;
  let filled = 0;
  let pausedAt = 0;
  for (const terms of termsBySection) {
    let offset = 0;
    for (const term of terms) {
      const list = lists[termCount]!;
      table.termOffsets[termCount] = offset;
      table.postings.set(list, filled);
      table.postingStarts[++termCount] = filled += list.length;
      offset += term.length + 1;
      if (filled - pausedAt < STEP) continue;
      pausedAt = filled;
      yield;
    }
    table.sections.push(terms.length > 0 ? ["", ...terms, ""].join("\n") : "");
    table.sectionStarts[table.sections.length] = termCount;
  }
  return table;
}

/** In order: the first is term number `sectionStarts[section]`. */
export function termsOf(table: TermTable, section: number): string[] {
  const text = table.sections[section]!;
  return text === "" ? [] : text.slice(1, -1).split("\n");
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
    for (let high = last; term < high;) {
      const middle = (term + high + 1) >> 1;
      if (termOffsets[middle]! <= at) term = middle;
      else high = middle - 1;
    }
    found.push(term);
    at = term < last ? text.indexOf(needle, termOffsets[++term]) : -1;
  }
  return found;
}

export function postingCountOf({ postingStarts }: TermTable, term: number): number {
  return postingStarts[term + 1]! - postingStarts[term]!;
}

/** Adds to `bits` the documents that have any of the terms in any of the scopes. */
export function* addDocs(table: TermTable, terms: number[], scopes: number, bits: Bits): Work {
  for (let next = 0; next < terms.length;) {
    if (next > 0) yield;
    next = addSomeDocs(table, terms, next, scopes, bits);
  }
}

function addSomeDocs(table: TermTable, terms: number[], from: number, scopes: number, bits: Bits) {
  const { postings, postingStarts } = table;
  let next = from;
  for (let handled = 0; next < terms.length && handled < STEP; next++) {
    const term = terms[next]!;
    const start = postingStarts[term]!;
    const end = postingStarts[term + 1]!;
    for (let at = start; at < end; at++) {
      const posting = postings[at]!;
      if (posting & scopes) bits[posting >> 8]! |= 1 << (posting >> 3);
    }
    handled += end - start;
  }
  return next;
}

/** Copies a table into a draft. `moves` has each document's new position, or -1 to drop it. */
export function* copyTable(table: TermTable, moves: number[], draft: TableDraft): Work {
  let pausedAt = 0;
  for (let section = 0; section < draft.length; section++) {
    let term = table.sectionStarts[section]!;
    for (const text of termsOf(table, section)) {
      copyPostings(table, term++, moves, () => postingsIn(draft, section, text));
      if (table.postingStarts[term]! - pausedAt < STEP) continue;
      pausedAt = table.postingStarts[term]!;
      yield;
    }
  }
}

function copyPostings(table: TermTable, term: number, moves: number[], open: () => number[]) {
  const { postings, postingStarts } = table;
  let list: number[] | undefined;
  for (let at = postingStarts[term]!, end = postingStarts[term + 1]!; at < end; at++) {
    const posting = postings[at]!;
    const doc = moves[posting >> 3]!;
    if (doc >= 0) (list ??= open()).push((doc << 3) | (posting & 7));
  }
}
