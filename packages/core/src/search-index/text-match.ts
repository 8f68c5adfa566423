import type { TextScope } from "../filter/filter";
import { allBits, both, clearBit, countBits, noBits, setBit, type Bits } from "./bits";
import { termsWithPiece } from "./find-piece";
import { foldTerm } from "../text/fold";
import { segmentMemo } from "./memo";
import type { Work } from "../scheduling/pacer";
import { pairKeysOf, sieve, type PairFilters } from "./pairs";
import type { Segment } from "./segment";
import { addDocs, ANY_SCOPE, SCOPE_BITS } from "./term-table";
import { piecesOf, wordsOf, type Piece } from "./words";

export interface Term {
  key: string;
  folded: string;
  scopes: number;
  /** Those that are likely to rule out the most come first. */
  pieces: Piece[];
  /** Empty for a single word. The last come first, since addresses and paths begin alike. */
  pairKeys: number[];
  /** Lone letters, and the pieces that proved too common in one segment to try in the others. */
  common: Set<Piece>;
}

/** What is known so far of where a term occurs in a segment. It narrows as texts are read. */
export interface TextMatch {
  readonly term: Term;
  sure: Bits;
  /** Includes `sure`. */
  maybe: Bits;
  /** The pieces that were not worth looking up yet. */
  deferred: Piece[];
  /** The pair filters could still rule documents out. */
  unsieved: boolean;
}

/** More than this many rule out little more. */
const MAX_PIECES = 10;
const MAX_PAIR_KEYS = 32;
/** What reading a text costs, counted in postings. */
const READ_COST = 300;

export function termOf(text: string, scopes: TextScope[]): Term {
  const folded = foldTerm(text);
  const words = wordsOf(folded);
  const mask = scopes.reduce((bits, scope) => bits | SCOPE_BITS[scope], 0);
  const pieces = piecesOf(words).sort((a, b) => rarityOf(b) - rarityOf(a));
  return {
    key: mask + folded,
    folded,
    scopes: mask,
    pieces: pieces.slice(0, MAX_PIECES),
    pairKeys: words.length > 1 ? pairKeysOf(words).reverse().slice(0, MAX_PAIR_KEYS) : [],
    common: new Set(pieces.filter(({ needle, spreads }) => spreads && needle.trim().length === 1)),
  };
}

function rarityOf({ needle }: Piece): number {
  return needle.length + (/\d\d/.test(needle) ? 8 : 0);
}

const remember = segmentMemo<TextMatch>(24);

/** Looks up all but the pieces so common that reading a screenful of texts is quicker. */
export function matchText(segment: Segment, term: Term): Work<TextMatch> {
  return remember(segment, term.key, function* () {
    const maybe = allBits(segment.size);
    const sure = term.folded === "" ? maybe : noBits(segment.size);
    const match = { term, sure, maybe, deferred: term.pieces, unsieved: term.pairKeys.length > 0 };
    for (const piece of term.pieces) {
      if (term.common.has(piece)) continue;
      const worth = worthOfNarrowing(match);
      const most = 1000 + (term.pieces.length === 1 ? 3 : 1) * segment.size;
      if (worth < READ_COST) break;
      const done = yield* lookUp(segment, match, piece, Math.min(most, worth));
      if (!done && worth > most) term.common.add(piece);
    }
    return match;
  });
}

/** Looks up the deferred pieces where that is quicker than reading. This settles a single word. */
export function* narrow(segment: Segment, match: TextMatch): Work {
  for (const piece of match.deferred) yield* lookUp(segment, match, piece, worthOfNarrowing(match));
}

/** The most to spend on one more piece, which may well rule out only a share of the candidates. */
function worthOfNarrowing({ term, maybe }: TextMatch): number {
  return term.pieces.length === 1 ? Infinity : (countBits(maybe) * READ_COST) / 4;
}

/** Reading a segment's filters costs about as much as reading a few of its texts. */
export function needsSieve({ unsieved, maybe }: TextMatch, { size }: Segment): boolean {
  const few = 2 + size / 400;
  return unsieved && countBits(maybe, few) > few;
}

export function sieveMatch(match: TextMatch, filters: PairFilters): void {
  match.maybe = sieve(filters, match.term.pairKeys, match.maybe);
  match.unsieved = false;
}

/** Gives up, and returns false, if it would cost more than `budget`. */
function* lookUp({ words, size }: Segment, match: TextMatch, piece: Piece, budget: number) {
  const narrowed = match.deferred.length < match.term.pieces.length;
  const terms = yield* termsWithPiece(words, piece, budget, narrowed);
  if (!terms) return false;

  const docs = noBits(size);
  yield* addDocs(words, terms, match.term.scopes, docs);
  match.deferred = match.deferred.filter((other) => other !== piece);
  if (match.term.pieces.length === 1) match.sure = match.maybe = docs;
  else match.maybe = both(match.maybe, docs);
  return true;
}

/** Settles one document from its folded title, body and comments, given a line each. */
export function checkText(match: TextMatch, doc: number, text: string): void {
  if (holds(text, match.term)) setBit(match.sure, doc);
  else clearBit(match.maybe, doc);
}

function holds(text: string, { folded, scopes }: Term): boolean {
  if (scopes === ANY_SCOPE) return text.includes(folded);
  const bodyAt = text.indexOf("\n");
  const commentsAt = text.indexOf("\n", bodyAt + 1);
  const within = (scope: number, start: number, end?: number) =>
    (scopes & scope) !== 0 && text.slice(start, end).includes(folded);
  return (
    within(SCOPE_BITS.title, 0, bodyAt) ||
    within(SCOPE_BITS.body, bodyAt, commentsAt) ||
    within(SCOPE_BITS.comments, commentsAt)
  );
}
