import { ALL_SCOPES, type Filter } from "../filter/filter";
import { wantedTerms } from "../filter/inspect";
import { listBits } from "./bits";
import { foldTerm } from "../text/fold";
import type { Work } from "../scheduling/pacer";
import type { SearchIndex } from "./search-index";
import { termOf } from "./term";
import { matchText, narrow } from "./text-match";
import { wordsOf } from "./words";

/** An issue's score is the sum of these, for each word of the query that is found there. */
export const WEIGHTS = [
  ["title", 3],
  ["body", 1],
] as const;

/** Keeps the work bounded for a pasted paragraph. */
const MAX_WORDS = 8;

/** The words that the filter asks for, as opposed to those that it excludes. */
export function scoredWords(filter: Filter): string[] {
  const words = wantedTerms(filter, ALL_SCOPES).flatMap((term) => wordsOf(foldTerm(term)));
  return Array.from(new Set(words)).slice(0, MAX_WORDS);
}

/** By slot. */
export function* scoresOf(index: SearchIndex, words: string[]): Work<Uint32Array> {
  const scores = new Uint32Array(index.rows.slotCount);
  for (const word of words) {
    for (const [scope, weight] of WEIGHTS) {
      const match = yield* matchText(index, termOf(word, [scope]));
      yield* narrow(index.words, match);
      for (const slot of listBits(match.sure)) scores[slot]! += weight;
      yield;
    }
  }
  return scores;
}
