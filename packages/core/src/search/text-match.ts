import type { TextScope } from "../query/filter";
import { allBits, both, clearBit, countBits, noBits, setBit, type Bits } from "./bits";
import { foldTerm } from "./fold";
import { segmentMemo } from "./memo";
import type { Work } from "./pacer";
import type { Segment } from "./segment";
import { addDocs, ANY_SCOPE, findTerms, postingCountOf, SCOPE_BITS } from "./term-table";
import { piecesOf, type Piece } from "./words";

export interface Term {
  key: string;
  folded: string;
  scopes: number;
  /** Those that are likely to rule out the most come first. */
  pieces: Piece[];
}

/** What is known so far of where a term occurs in a segment. It narrows as texts are read. */
export interface TextMatch {
  readonly term: Term;
  sure: Bits;
  /** Includes `sure`. */
  maybe: Bits;
  /** Pieces so common that reading a screenful of texts is quicker than looking them up. */
  deferred: Piece[];
}

/** More pieces than this rule out little more. */
const MAX_PIECES = 6;
/** Reading this many texts is about as quick as looking up one more piece. */
const FEW_DOCS = 4;

export function termOf(text: string, scopes: TextScope[]): Term {
  const folded = foldTerm(text);
  const mask = scopes.reduce((bits, scope) => bits | SCOPE_BITS[scope], 0);
  const pieces = piecesOf(folded).sort((a, b) => b.needle.length - a.needle.length);
  return { key: mask + folded, folded, scopes: mask, pieces: pieces.slice(0, MAX_PIECES) };
}

const remember = segmentMemo<TextMatch>(24);

export function matchText(segment: Segment, term: Term): Work<TextMatch> {
  return remember(segment, term.key, function* () {
    const maybe = allBits(segment.size);
    const sure = term.folded === "" ? maybe : noBits(segment.size);
    const match = { term, sure, maybe, deferred: term.pieces };
    yield* narrow(segment, match, 64 + segment.size);
    return match;
  });
}

/** Looks up the deferred pieces that have at most `budget` postings. */
export function* narrow(segment: Segment, match: TextMatch, budget = Infinity): Work {
  const { pieces, scopes } = match.term;
  for (const piece of match.deferred) {
    if (pieces.length > 1 && countBits(match.maybe, FEW_DOCS) <= FEW_DOCS) break;
    const docs = yield* docsWithPiece(segment, piece, scopes, budget);
    if (!docs) continue;
    match.deferred = match.deferred.filter((other) => other !== piece);
    if (pieces.length === 1) match.sure = match.maybe = docs;
    else match.maybe = both(match.maybe, docs);
  }
}

function* docsWithPiece(segment: Segment, piece: Piece, scopes: number, budget: number) {
  const { words } = segment;
  const terms: number[] = [];
  // Finding a term costs about as much as this many postings.
  const termCost = 16;
  let cost = 0;
  for (let at = 0, counted = 0; at < piece.sections.length; at++) {
    const section = piece.sections[at]!;
    if (words.sections[section] === "") continue;
    findTerms(words, section, piece.needle, terms, budget / termCost + 1);
    if (terms.length === counted) continue;
    while (counted < terms.length) cost += termCost + postingCountOf(words, terms[counted++]!);
    if (cost > budget) return undefined;
    if (budget === Infinity) yield;
  }
  const docs = noBits(segment.size);
  yield* addDocs(words, terms, scopes, docs);
  return docs;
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
