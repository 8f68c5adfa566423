import type { Work } from "../../scheduling/pacer";
import { both, countBits, either, listBits, noBits, type Bits } from "../bits";
import type { RowSet } from "../row-set";
import { SCOPE_BITS } from "../term-table";
import type { Presence } from "./presence";

/** One word of a query, and what finding it is worth. */
export interface ScoredWord {
  word: string;
  presence: Presence;
  weight: number;
}

/** For a word itself, another form of it, and a word that holds it. */
const GRADE_WORTH = [1, 0.8, 0.3];
/** A word's worth levels off: at this strength it gives half of its weight. */
const SATURATION = 2;
/** How much of a field's worth depends on its length. */
const LENGTH_SHARE = 0.6;
/** Lengths are in characters, and those of a typical tracker. */
const TITLE = { worth: worthByMarks(SCOPE_BITS.title, 3), usualLength: 50 };
const BODY = { worth: worthByMarks(SCOPE_BITS.body, 1), usualLength: 1400 };
const POSTS = { worth: worthByMarks(SCOPE_BITS.comments, 0.5), usualLength: 2500 };
/** Times an update time, it is too small to do more than break ties. */
const RECENCY = 1e-17;
/** More than that ever adds. */
const TIE_BREAK = 1e-3;
/** For each value of `Presence.marks`, the largest share of its weight that a word can give. */
const CEILINGS = TITLE.worth.map((inTitle, marks) => {
  const strength = (inTitle + BODY.worth[marks]! + POSTS.worth[marks]!) / (1 - LENGTH_SHARE);
  return strength / (strength + SATURATION);
});
const HIGHEST_CEILING = Math.max(...CEILINGS);
const ITEMS_IN_A_STEP = 1000;

/** For each value of `Presence.marks`, what its best grade in one field is worth. */
function worthByMarks(scope: number, weight: number): number[] {
  return Array.from({ length: 512 }, (_, marks) => {
    const grade = GRADE_WORTH.findIndex((_worth, at) => marks & (scope << (3 * at)));
    return weight * (GRADE_WORTH[grade] ?? 0);
  });
}

/** The inverse document frequency of BM25. */
export function rarityOf({ items }: Presence, searchable: Bits): number {
  const having = countBits(both(searchable, items));
  return Math.log(1 + (countBits(searchable) - having + 0.5) / (having + 0.5));
}

export interface Scored {
  slot: number;
  score: number;
}

/** BM25F, with presence in place of frequency. An item that has left the cache scores 0. */
export function* scoresOf(rows: RowSet, words: ScoredWord[], slots: number[]): Work<Float64Array> {
  const scores = new Float64Array(slots.length);
  const step = Math.ceil((2 * ITEMS_IN_A_STEP) / (words.length + 2));
  for (let from = 0; from < slots.length; from += step) {
    scoreSome(rows, words, slots, from, Math.min(from + step, slots.length), scores);
    yield;
  }
  return scores;
}

function scoreSome(
  rows: RowSet,
  words: ScoredWord[],
  slots: number[],
  from: number,
  to: number,
  scores: Float64Array,
) {
  const marksOf = words.map(({ presence }) => presence.marks);
  const weights = words.map(({ weight }) => weight);
  const [titleWorth, bodyWorth, postsWorth] = [TITLE.worth, BODY.worth, POSTS.worth];
  const fixed = 1 - LENGTH_SHARE;
  const perTitle = LENGTH_SHARE / TITLE.usualLength;
  const perBody = LENGTH_SHARE / BODY.usualLength;
  const perPosts = LENGTH_SHARE / POSTS.usualLength;
  for (let at = from; at < to; at++) {
    const slot = slots[at]!;
    const place = rows.at(slot);
    if (!place) continue;
    const { doc } = place;
    const { columns } = place.member.segment;
    const title = fixed + perTitle * columns.titleLength[doc]!;
    const body = fixed + perBody * columns.bodyLength[doc]!;
    const posts = fixed + perPosts * columns.postsLength[doc]!;
    let score = RECENCY * columns.updated[doc]!;
    for (let word = weights.length - 1; word >= 0; word--) {
      const marks = marksOf[word]![slot];
      if (!marks) continue;
      const strength =
        titleWorth[marks]! / title + bodyWorth[marks]! / body + postsWorth[marks]! / posts;
      score += (weights[word]! * strength) / (strength + SATURATION);
    }
    scores[at] = score;
  }
}

/**
 * Those of the candidates that can score `least`, which is much quicker to tell than their scores:
 * it takes each field to be as short as can be, and visits only the items that have a word.
 */
export function* mayReach(least: number, words: ScoredWord[], candidates: Bits): Work<number[]> {
  // The lightest words cannot reach it together, so an item needs one of the others.
  let withHeavyWord = noBits(candidates.length * 32);
  let ceiling = TIE_BREAK;
  for (const { presence, weight } of [...words].sort((one, other) => one.weight - other.weight)) {
    ceiling += weight * HIGHEST_CEILING;
    if (ceiling >= least) withHeavyWord = either(withHeavyWord, presence.items);
    yield;
  }
  const promising = both(candidates, withHeavyWord);
  const ceilings = new Float64Array(candidates.length * 32).fill(TIE_BREAK);
  for (const { presence, weight } of words) {
    addCeilings(ceilings, listBits(both(promising, presence.items)), presence.marks, weight);
    yield;
  }
  return listBits(promising).filter((slot) => ceilings[slot]! >= least);
}

function addCeilings(ceilings: Float64Array, slots: number[], marks: Uint16Array, weight: number) {
  for (let at = slots.length - 1; at >= 0; at--) {
    const slot = slots[at]!;
    ceilings[slot]! += weight * CEILINGS[marks[slot]!]!;
  }
}

/** The `count` highest, highest first, in one pass. */
export function* highest(slots: number[], scores: Float64Array, count: number): Work<Scored[]> {
  const best: Scored[] = [];
  let lowest = -Infinity;
  for (let at = 0; at < slots.length; at++) {
    const score = scores[at]!;
    if ((at & 4095) === 4095) yield;
    if (score <= lowest) continue;
    let place = Math.min(best.length, count - 1);
    for (; place > 0 && best[place - 1]!.score < score; place--) best[place] = best[place - 1]!;
    best[place] = { slot: slots[at]!, score };
    if (best.length === count) lowest = best[count - 1]!.score;
  }
  return best;
}
