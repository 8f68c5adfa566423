import { ALL_SCOPES, type Filter } from "../../filter/filter";
import { wantedTexts } from "../../filter/inspect";
import type { Pace, Work } from "../../scheduling/pacer";
import { both, countBits, either, listBits, noBits, without, type Bits } from "../bits";
import { searchableItems } from "../conditions";
import type { Candidate, Order } from "../field-order";
import type { Searchable } from "../searchable";
import { sortInSteps } from "../sort";
import { termOf } from "../term";
import { settleMatch } from "../text-match";
import type { Likeness } from "./likeness";
import { addPresence, corpusOf, nowhere } from "./presence";
import { holding, itself } from "./probe";
import { distinctWords, MOST_WORDS } from "./query-words";
import { highest, rarityOf, scoresOf, type Scored, type ScoredWord } from "./score";
import { favourSideBySide } from "./side-by-side";

const FIRST_ROWS = 30;
/** With more candidates than this, those that have a word in their title are ranked by themselves. */
const MANY = 500;

/** Looks up the words that a filter asks for. What this learns spares the selection its own look-up. */
export function* wordsToScore(source: Searchable, filter: Filter): Work<ScoredWord[]> {
  const { rows, matches } = source.index;
  const searchable = yield* searchableItems(source);
  const words = new Map<string, ScoredWord>();
  for (const { text, scopes } of wantedTexts(filter, ALL_SCOPES)) {
    const term = termOf(text, scopes);
    for (const word of distinctWords(term.folded)) {
      if (words.has(word) || words.size === MOST_WORDS) continue;
      const corpus = corpusOf(source.index);
      const presence = nowhere(corpus);
      const match =
        word === term.folded && word.length > 1 && matches.matchOf(term, rows.slotCount);
      if (match && (yield* addPresence(corpus, holding(word), term.scopes, presence))) {
        settleMatch(match, presence.items);
      } else yield* addPresence(corpus, itself(word), term.scopes, presence);
      words.set(word, { word, presence, weight: rarityOf(presence, searchable) });
    }
  }
  return Array.from(words.values());
}

export interface Basis {
  words: ScoredWord[];
  likenesses: Likeness[];
  /** -1 gives the worst first. */
  sign: 1 | -1;
}

/** Gives candidates by their score, and does only the work that the next rows need. */
export class BestFirst implements Order {
  /** The present tier, of which only the first rows have been put in order. */
  private unsorted: { slots: number[]; scores: Float64Array; taken: Set<number> } | undefined;
  private queue: Scored[] = [];
  private position = 0;

  constructor(
    private readonly source: Searchable,
    /** Groups of candidates that are not scored yet. Each comes wholly before the next. */
    private readonly tiers: Bits[],
    private readonly basis: Basis,
  ) {}

  get done(): boolean {
    return this.position === this.queue.length && !this.unsorted && this.tiers.length === 0;
  }

  async take(count: number, pace: Pace): Promise<Candidate[]> {
    if (this.position === this.queue.length) {
      this.queue = await (this.unsorted ? this.sortTheRest(pace) : this.openTier(pace));
      this.position = 0;
    }
    const taken = this.queue.slice(this.position, this.position + count);
    this.position += taken.length;
    return taken.flatMap(({ slot }) => {
      const ref = this.source.index.rows.refAt(slot);
      return ref ? { slot, repoId: ref.repoId, number: ref.number } : [];
    });
  }

  private async openTier(pace: Pace): Promise<Scored[]> {
    const { words, likenesses, sign } = this.basis;
    const slots = listBits(this.tiers.shift()!);
    const scores = await pace.run(scoresOf(this.source.index.rows, words, slots));
    for (const likeness of likenesses) {
      slots.forEach((slot, at) => (scores[at]! += likeness.scores[slot] ?? 0));
    }
    if (sign < 0) scores.forEach((score, at) => (scores[at] = -score));
    const best = await pace.run(highest(slots, scores, FIRST_ROWS));
    if (best.length < slots.length) {
      this.unsorted = { slots, scores, taken: new Set(best.map(({ slot }) => slot)) };
    }
    return sign < 0 ? best : favourSideBySide(this.source, words, best, pace);
  }

  private sortTheRest(pace: Pace): Promise<Scored[]> {
    const { slots, scores, taken } = this.unsorted!;
    this.unsorted = undefined;
    return pace.run(
      (function* () {
        const rest: Scored[] = [];
        for (let at = 0; at < slots.length; at++) {
          if (at % 2000 === 0) yield;
          if (!taken.has(slots[at]!)) rest.push({ slot: slots[at]!, score: scores[at]! });
        }
        return yield* sortInSteps(rest, (one, other) => other.score - one.score);
      })(),
    );
  }
}

/** A title outweighs the other fields, so a common word's thousands of other items can wait. */
export function tiersOf(candidates: Bits, { words, likenesses, sign }: Basis): Bits[] {
  const tiers: Bits[] = [];
  let rest = candidates;
  if (sign > 0 && likenesses.length === 0 && countBits(candidates, MANY) > MANY) {
    let tier = noBits(rest.length * 32);
    for (const { presence } of [...words].sort((one, other) => other.weight - one.weight)) {
      tier = either(tier, both(rest, presence.inTitle));
      if (countBits(tier, FIRST_ROWS) < FIRST_ROWS) continue;
      tiers.push(tier);
      rest = without(rest, tier);
      break;
    }
  }
  return countBits(rest, 0) > 0 ? [...tiers, rest] : tiers;
}
