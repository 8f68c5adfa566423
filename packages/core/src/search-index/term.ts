import type { TextScope } from "../filter/filter";
import { foldTerm } from "../text/fold";
import { pairKeysOf } from "./pairs";
import { ANY_SCOPE, SCOPE_BITS } from "./term-table";
import { piecesOf, wordsOf, type Piece } from "./words";

/** A word or phrase of a query, prepared for the index. */
export interface Term {
  key: string;
  folded: string;
  scopes: number;
  /** Those that are likely to rule out the most come first. */
  pieces: Piece[];
  /** Empty for a single word. The last come first, since addresses and paths begin alike. */
  pairKeys: number[];
}

/** More than this many rule out little more. */
const MAX_PIECES = 10;
const MAX_PAIR_KEYS = 32;
/** Pasted Chinese has a piece for each character, and sorting a thousand would hold the thread. */
const PIECES_COMPARED = 60;

export const maskOf = (scopes: TextScope[]): number =>
  scopes.reduce((bits, scope) => bits | SCOPE_BITS[scope], 0);

export function termOf(text: string, scopes: TextScope[]): Term {
  const folded = foldTerm(text);
  const words = wordsOf(folded);
  const mask = maskOf(scopes);
  const pieces = piecesOf(words)
    .slice(0, PIECES_COMPARED)
    .sort((a, b) => rarityOf(b) - rarityOf(a));
  return {
    key: mask + folded,
    folded,
    scopes: mask,
    pieces: pieces.slice(0, MAX_PIECES),
    pairKeys: words.length > 1 ? pairKeysOf(words).reverse().slice(0, MAX_PAIR_KEYS) : [],
  };
}

function rarityOf({ needle }: Piece): number {
  return needle.length + (/\d\d/.test(needle) ? 8 : 0);
}

/** `text` is the searched text of a part: its title, its body, then its posts, a line each. */
export function holdsTerm(text: string, { folded, scopes }: Term): boolean {
  if (scopes === ANY_SCOPE) return text.includes(folded);
  const bodyAt = text.indexOf("\n");
  const postsAt = text.indexOf("\n", bodyAt + 1);
  const within = (scope: number, start: number, end?: number) =>
    (scopes & scope) !== 0 && text.slice(start, end).includes(folded);
  return (
    within(SCOPE_BITS.title, 0, bodyAt) ||
    within(SCOPE_BITS.body, bodyAt, postsAt) ||
    within(SCOPE_BITS.comments, postsAt)
  );
}
