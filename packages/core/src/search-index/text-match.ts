import type { Pace, Work } from "../scheduling/pacer";
import {
  both,
  clearBit,
  countBits,
  either,
  hasBit,
  noBits,
  setBit,
  without,
  type Bits,
} from "./bits";
import { termsWithPiece } from "./find-piece";
import type { TextMatch } from "./match-memory";
import { byStripe, sieve } from "./pair-filters";
import type { SearchIndex } from "./search-index";
import { DEAD, docsIn } from "./segment-set";
import { holdsTerm, type Term } from "./term";
import { addSlots } from "./term-table";
import type { ReadPairs, WaitingText, WordMember, WordSet } from "./word-set";
import type { Piece } from "./words";

/** What reading an item's text costs, counted in postings. */
const READ_COST = 200;
/** The backlog is scanned in steps of about this many characters. */
const SCAN_STEP = 200_000;

/** Looks up all but the pieces so common that reading a screenful of texts is quicker. */
export function* matchText({ rows, words, matches }: SearchIndex, term: Term): Work<TextMatch> {
  const match = matches.matchOf(term, rows.slotCount);
  if (match.deferred) return match;
  match.deferred = term.pieces;
  const perItem = term.pieces.length === 1 ? 3 : 1;
  const most = 1000 * (words.segments.members.length + 1) + perItem * rows.slotCount;
  for (const piece of term.pieces) {
    if (piece.spreads && piece.needle.trim().length === 1) continue;
    const worth = worthOfNarrowing(match);
    if (worth < READ_COST) break;
    yield* lookUp(words, match, piece, Math.min(most, worth));
  }
  return match;
}

/** Looks up the deferred pieces where that is quicker than reading. This settles a single word. */
export function* narrow(words: WordSet, match: TextMatch): Work {
  for (const piece of match.deferred ?? []) {
    const worth = worthOfNarrowing(match);
    if (worth >= READ_COST) yield* lookUp(words, match, piece, worth);
  }
}

/** The most to spend on one more piece, which may well rule out only a share of the candidates. */
function worthOfNarrowing({ term, maybe, sure }: TextMatch): number {
  if (term.pieces.length === 1) return Infinity;
  return (countBits(without(maybe, sure)) * READ_COST) / 4;
}

/** Leaves the piece deferred if it would cost more than `budget`. */
function* lookUp(words: WordSet, match: TextMatch, piece: Piece, budget: number): Work {
  const { term } = match;
  const { members, backlog, version } = snapshotOf(words);
  const optional = match.deferred!.length < term.pieces.length;
  const size = members.reduce((sum, { segment }) => sum + segment.characters, 0);
  const found: number[][] = [];
  for (let at = 0, spent = 0, passed = 0; at < members.length; at++) {
    const { segment } = members[at]!;
    passed += segment.characters;
    // A piece that is far too common in the first segments is not tried in the others.
    const allowed = budget * Math.min(1, (1.5 * passed + 1) / size) - spent;
    const { terms, cost } = yield* termsWithPiece(segment.words, piece, allowed, optional);
    if (cost > allowed) return;
    found.push(terms);
    spent += cost;
  }
  const items = noBits(match.maybe.length * 32);
  for (const [at, { segment, slots }] of members.entries()) {
    yield* addSlots(segment.words, slots, found[at]!, term.scopes, items);
    yield;
  }
  yield* scanBacklog(match, backlog, version);

  match.deferred = match.deferred!.filter((other) => other !== piece);
  if (term.pieces.length === 1) match.sure = match.maybe = either(items, match.sure);
  else match.maybe = both(match.maybe, either(items, match.sure));
}

/** For a term of one piece, whose items were all found by another walk of the index. */
export function settleMatch(match: TextMatch, items: Bits): void {
  match.sure = match.maybe = items;
  match.deferred = [];
}

/** Rules out the items in which the term's words never follow each other. */
export async function sieveMatch(words: WordSet, match: TextMatch, read: ReadPairs, pace: Pace) {
  const { pairKeys } = match.term;
  if (match.sieved || pairKeys.length === 0) return;
  const { members, backlog, version } = snapshotOf(words);
  const doubtful = without(match.maybe, match.sure);
  clearBit(doubtful, DEAD);
  if (countBits(doubtful, members.length) <= members.length) return;

  const passed = noBits(doubtful.length * 32);
  const stripes = byStripe(pairKeys);
  for (const member of members) {
    await pace.breathe();
    let docs = docsIn(member.slots, doubtful);
    for (const [stripe, keys] of stripes) {
      // Reading a stripe costs about as much as reading a few of the segment's texts.
      if (docs.length <= 2 + member.segment.size / 2000) break;
      const filters = await read(member, stripe);
      if (filters) docs = sieve(filters, keys, docs);
    }
    for (const doc of docs) setBit(passed, member.slots[doc]!);
  }
  await pace.run(scanBacklog(match, backlog, version));
  match.maybe = both(match.maybe, either(passed, match.sure));
  match.sieved = true;
}

/** The largest segment comes first. */
function snapshotOf({ segments, backlog, version }: WordSet) {
  const bySize = (a: WordMember, b: WordMember) => b.segment.characters - a.segment.characters;
  return { members: segments.snapshot().sort(bySize), backlog, version };
}

/** The segments know nothing of the backlog, so this must precede ruling anything out by them. */
function* scanBacklog(match: TextMatch, backlog: WaitingText[], version: number): Work {
  if (match.scannedAt === version) return;
  for (let at = 0, scanned = 0; at < backlog.length; at++) {
    const { slot, text } = backlog[at]!;
    if (!hasBit(match.maybe, slot) || hasBit(match.sure, slot)) continue;
    if (holdsTerm(text, match.term)) setBit(match.sure, slot);
    scanned += text.length;
    if (scanned < SCAN_STEP) continue;
    scanned = 0;
    yield;
  }
  match.scannedAt = version;
}

/** Settles one item from the searched text of all its parts. */
export function checkText(match: TextMatch, slot: number, texts: string[]): void {
  if (!hasBit(match.maybe, slot) || hasBit(match.sure, slot)) return;
  match.reads++;
  if (texts.some((text) => holdsTerm(text, match.term))) setBit(match.sure, slot);
  else clearBit(match.maybe, slot);
}
