import { STEP, type Work } from "../../scheduling/pacer";
import { noBits, setBit, type Bits } from "../bits";
import type { SearchIndex } from "../search-index";
import { SCOPE_BITS, SKIPS, wordAt } from "../term-table";
import type { WaitingText, WordMember } from "../word-set";
import { wordAround } from "../words";
import { ITSELF, type Grade, type Probe } from "./probe";

/** All text at one moment, so that a search's words are looked up in the same items. */
export interface Corpus {
  members: WordMember[];
  backlog: WaitingText[];
  slotCount: number;
}

export function corpusOf({ words, rows }: SearchIndex): Corpus {
  return { members: words.segments.snapshot(), backlog: words.backlog, slotCount: rows.slotCount };
}

/** Where a word and its family occur. The index does not count how often. */
export interface Presence {
  /** By slot: the three scope bits for each grade, the nearest lowest. */
  marks: Uint16Array;
  items: Bits;
  inTitle: Bits;
}

export function nowhere({ slotCount }: Corpus): Presence {
  return {
    marks: new Uint16Array(slotCount),
    items: noBits(slotCount),
    inTitle: noBits(slotCount),
  };
}

export function mark(
  { marks, items, inTitle }: Presence,
  slot: number,
  scopes: number,
  grade: Grade,
) {
  marks[slot]! |= scopes << (3 * grade);
  setBit(items, slot);
  if (scopes & SCOPE_BITS.title) setBit(inTitle, slot);
}

/** Adds where the probe's words occur in `scopes`. Adds nothing, and returns false, if it gives up. */
export function* addPresence(
  corpus: Corpus,
  probe: Probe,
  scopes: number,
  presence: Presence,
): Work<boolean> {
  const found: number[][] = [];
  for (const { segment } of corpus.members) {
    const terms = yield* probe.termsIn(segment);
    if (!terms) return false;
    found.push(terms);
  }
  let handled = 0;
  for (let at = 0; at < found.length; at++) {
    const member = corpus.members[at]!;
    for (const term of found[at]!) {
      const grade = probe.gradeOf(wordAt(member.segment.words, term));
      handled += TERM_COST;
      if (grade !== undefined) handled += markPostings(member, term, scopes, grade, presence);
      if (handled < STEP) continue;
      handled = 0;
      yield;
    }
  }
  yield* eachInBacklog(corpus, probe, scopes, (slot, scope, grade) =>
    mark(presence, slot, scope, grade),
  );
  return true;
}

/** In postings. */
const TERM_COST = 30;

/** `mark` is written out here, since this loop is most of a ranking's time. Returns its length. */
function markPostings(
  { segment, slots }: WordMember,
  term: number,
  scopes: number,
  grade: Grade,
  { marks, items, inTitle }: Presence,
): number {
  const { postings, postingStarts } = segment.words;
  const start = postingStarts[term]!;
  const end = postingStarts[term + 1]!;
  const shift = 3 * grade;
  for (let at = start, doc = 0; at < end; at++) {
    const posting = postings[at]!;
    const found = posting & scopes;
    if (found) {
      const slot = slots[(doc += posting >> 3)]!;
      marks[slot]! |= found << shift;
      items[slot >> 5]! |= 1 << slot;
      if (found & 1) inTitle[slot >> 5]! |= 1 << slot;
    } else doc += posting & 7 ? posting >> 3 : SKIPS[posting >> 3]!;
  }
  return end - start;
}

/** In each scope of a text. The first tells that it matches, and the others only refine its grade. */
const MOST_OCCURRENCES = 4;
const TEXTS_IN_A_STEP = 50;

type Visit = (slot: number, scope: number, grade: Grade, word: string) => void;

/** Finds the probe's words in the text that is not indexed yet. */
export function* eachInBacklog(
  { backlog }: Corpus,
  probe: Probe,
  scopes: number,
  visit: Visit,
): Work {
  for (let next = 0; next < backlog.length; next++) {
    if (next % TEXTS_IN_A_STEP === 0) yield;
    const { slot, text } = backlog[next]!;
    for (const needle of probe.needles) {
      let at = text.indexOf(needle);
      for (let line = 0, end = -1; line < 3 && at >= 0; line++) {
        const scope = 1 << line;
        end = line < 2 ? text.indexOf("\n", end + 1) : text.length;
        for (let left = scope & scopes ? MOST_OCCURRENCES : 0; left > 0; left--) {
          if (at < 0 || at > end) break;
          const word = wordAround(text, at);
          const grade = probe.gradeOf(word);
          if (grade !== undefined) visit(slot, scope, grade, word);
          if (grade === ITSELF) break;
          at = text.indexOf(needle, at + 1);
        }
        if (at >= 0 && at < end) at = text.indexOf(needle, end);
      }
    }
  }
}
