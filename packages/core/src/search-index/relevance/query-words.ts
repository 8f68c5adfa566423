import { foldTerm } from "../../text/fold";
import { isSpelled, wordsOf } from "../words";

/** Keeps the work bounded for a pasted paragraph. */
export const MOST_WORDS = 16;
/** Chinese, Japanese and Korean, and emoji: the characters that are words by themselves. */
const STANDS_ALONE = /^[\u3040-\ufaff]/;

export const isWord = (piece: string): boolean => isSpelled(piece) || STANDS_ALONE.test(piece);

/** The distinct words of folded text, in order, without punctuation. */
export function distinctWords(folded: string): string[] {
  return Array.from(new Set(wordsOf(folded))).filter(isWord);
}

export function queryWords(texts: string[], prepare = (folded: string) => folded): string[] {
  return distinctWords(prepare(foldTerm(texts.join(" ")))).slice(0, MOST_WORDS);
}
