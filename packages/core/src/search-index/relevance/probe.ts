import { stemmer } from "stemmer";

import type { Work } from "../../scheduling/pacer";
import { termsWithPiece } from "../find-piece";
import type { WordSegment } from "../word-set";
import { piecesOf, sectionOfWord, wordsOf, type Piece } from "../words";

/** How near a word of the text is to the word that is sought, the nearest first. */
export const ITSELF = 0;
/** Another form of it, or a word that it begins. */
export const FORM = 1;
/** It lies inside the word, as `qr` in `sqr`. */
export const PART = 2;
export type Grade = typeof ITSELF | typeof FORM | typeof PART;

/** Describes a family of words, so that both the dictionaries and the backlog can be searched for it. */
export interface Probe {
  /** Each word of the family holds one of these. */
  needles: string[];
  /** A superset of the family; undefined when it is too common to be worth reading. */
  termsIn(segment: WordSegment): Work<number[] | undefined>;
  gradeOf(word: string): Grade | undefined;
}

const POSTINGS_PER_ITEM = 4;
/** Shorter words begin too many others. */
const SHORTEST_WITH_FORMS = 3;
const SHORTEST_PREFIX = 4;
const LONGEST_ENDING = 8;

function byPiece(piece: Piece, gradeOf: Probe["gradeOf"], limited = false): Probe {
  return {
    needles: [piece.needle.trim()],
    gradeOf,
    *termsIn({ words, size }) {
      const budget = limited ? 1000 + POSTINGS_PER_ITEM * size : Infinity;
      const { terms, cost } = yield* termsWithPiece(words, piece, budget, false);
      return cost > budget ? undefined : terms;
    },
  };
}

export function itself(word: string): Probe {
  const piece = { needle: `\n${word}\n`, section: sectionOfWord(word), spreads: false };
  return byPiece(piece, (found) => (found === word ? ITSELF : undefined));
}

/** Every word that holds this one: exactly what a search for it matches. */
export function holding(word: string): Probe {
  const gradeOf = (found: string) =>
    found === word ? ITSELF : found.startsWith(word) ? FORM : PART;
  return byPiece(piecesOf(wordsOf(word))[0]!, gradeOf, true);
}

/** The words with the same English stem, and the longer words that this one begins. */
export function formsOf(word: string): Probe {
  if (word.length < SHORTEST_WITH_FORMS || /\d/.test(word)) return itself(word);
  const stem = stemmer(word);
  // The stemmer rewrites these last letters: `tries` and `try` share only `tr`.
  const start = sharedStart(word, stem.length > 2 ? stem.replace(/[eiy]$/, "") : stem);
  const known = new Map<string, boolean>();
  function isForm(found: string): boolean {
    if (word.length >= SHORTEST_PREFIX && found.startsWith(word)) return true;
    if (found.length > stem.length + LONGEST_ENDING) return false;
    if (!known.has(found)) known.set(found, stemmer(found) === stem);
    return known.get(found)!;
  }
  const piece = { ...piecesOf([start])[0]!, needle: `\n${start}` };
  return byPiece(piece, (found) => (found === word ? ITSELF : isForm(found) ? FORM : undefined));
}

function sharedStart(one: string, other: string): string {
  let length = 1;
  while (length < one.length && one[length] === other[length]) length++;
  return one.slice(0, length);
}
