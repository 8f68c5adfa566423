import type { IssueRef } from "../../contract/issue";
import { DAY } from "../../scheduling/clock";
import type { Pace, Work } from "../../scheduling/pacer";
import { both, clearBit, countBits, either, noBits, setBit, type Bits } from "../bits";
import { byRepository, searchableItems } from "../conditions";
import type { RowSet } from "../row-set";
import type { Searchable } from "../searchable";
import { ANY_SCOPE, documentsWith, findTerms } from "../term-table";
import { sectionOfWord } from "../words";
import { addPresence, corpusOf, nowhere, type Corpus } from "./presence";
import { formsOf } from "./probe";
import { distinctWords } from "./query-words";
import { mayReach, rarityOf, scoresOf, type ScoredWord } from "./score";

/** The items that are like another, and by slot how much so. */
export interface Likeness {
  items: Bits;
  scores: Float32Array;
}

const TITLE_WORDS = 16;
/** The body counts by this many of its rarest words, each for less than a word of the title. */
const BODY_WORDS = 25;
const BODY_WEIGHT = 0.4;
/** Beyond this, a body is mostly logs. */
const BODY_CHARACTERS = 6000;
/** A word in a larger share of its repository's items comes from a template, or names the project. */
const TEMPLATE_SHARE = 0.25;
/** Keeps a repository of a few items from making every word look like a template's. */
const FEW_ITEMS = 10;
/** Of the score that the item has for its own words. */
const LEAST_LIKENESS = 0.12;
/** A duplicate's original was usually open, and often recent, when the duplicate was filed. */
const OPEN_BOOST = 0.75;
const RECENT = 14 * DAY;

const HTML_COMMENT = /<!--.*?(?:-->|$)/g;

const latest = new WeakMap<object, { key: string; likeness: Likeness }>();

/** The last answer is kept, since a list asks again for its counts. */
export async function likenessTo(source: Searchable, ref: IssueRef, pace: Pace): Promise<Likeness> {
  const { rows, words } = source.index;
  const slot = rows.slotOf(ref);
  const key = [slot, rows.version, words.version, source.repositories.version()].join();
  const last = latest.get(source.index);
  if (last?.key === key) return last.likeness;

  const [texts = []] = slot === undefined ? [] : await source.readTexts([slot], pace);
  const [title = "", body = ""] = texts.find((text) => text[0] !== "\n")?.split("\n", 2) ?? [];
  const searchable = await pace.run(searchableItems(source));
  const telling = await pace.run(tellingWords(source, ref.repoId, title, body, searchable));
  const likeness = await pace.run(rank(rows, slot ?? 0, telling, searchable));
  latest.set(source.index, { key, likeness });
  return likeness;
}

function* tellingWords(
  source: Searchable,
  repoId: number,
  title: string,
  body: string,
  searchable: Bits,
): Work<ScoredWord[]> {
  const inRepository = yield* byRepository(`id${repoId}`, source, (id) => id === repoId);
  const neighbours = both(source.index.rows.present, inRepository);
  const corpus = corpusOf(source.index);
  const words: ScoredWord[] = [];

  function* weigh(word: string, factor: number) {
    const presence = nowhere(corpus);
    yield* addPresence(corpus, formsOf(word), ANY_SCOPE, presence);
    const others = countBits(both(neighbours, presence.items)) - 1;
    const share = others / (countBits(neighbours) + FEW_ITEMS);
    return { word, presence, share, weight: factor * (1 - share) * rarityOf(presence, searchable) };
  }

  const ofTitle = distinctWords(title).slice(0, TITLE_WORDS);
  for (const word of ofTitle) words.push(yield* weigh(word, 1));
  const written = distinctWords(body.replace(HTML_COMMENT, " ").slice(0, BODY_CHARACTERS));
  const ofBody = written.filter((word) => !ofTitle.includes(word));
  for (const word of (yield* rarestFirst(corpus, ofBody)).slice(0, 2 * BODY_WORDS)) {
    if (words.length === ofTitle.length + BODY_WORDS) break;
    const weighed = yield* weigh(word, BODY_WEIGHT);
    if (weighed.share <= TEMPLATE_SHARE) words.push(weighed);
  }
  return words;
}

/** By the size of their postings. A word that only the item itself seems to have comes last. */
function* rarestFirst({ members }: Corpus, words: string[]): Work<string[]> {
  const sizes = new Map<string, number>();
  for (const word of words) {
    const [section, needle] = [sectionOfWord(word), `\n${word}\n`];
    let size = 0;
    for (const { segment } of members) {
      const [term] = findTerms(segment.words, section, needle, [], 1);
      if (term !== undefined) size += documentsWith(segment.words, term);
    }
    sizes.set(word, size > 1 ? size : Number.MAX_SAFE_INTEGER);
    yield;
  }
  return words.sort((one, other) => sizes.get(one)! - sizes.get(other)!);
}

function* rank(rows: RowSet, own: number, words: ScoredWord[], searchable: Bits): Work<Likeness> {
  const size = searchable.length * 32;
  const likeness = { items: noBits(size), scores: new Float32Array(size) };
  const timesOf = (slot: number) => {
    const place = rows.at(slot);
    const { created, closed } = place?.member.segment.columns ?? {};
    return { created: created?.[place!.doc] ?? 0, closed: closed?.[place!.doc] ?? 0 };
  };

  let sharingOne = noBits(size);
  let sharingTwo = noBits(size);
  for (const { presence } of words) {
    const having = both(searchable, presence.items);
    sharingTwo = either(sharingTwo, both(sharingOne, having));
    sharingOne = either(sharingOne, having);
    yield;
  }
  const sharing = words.length > 2 ? sharingTwo : sharingOne;
  clearBit(sharing, own);
  const least = LEAST_LIKENESS * (yield* scoresOf(rows, words, [own]))[0]!;
  const slots = yield* mayReach(least, words, sharing);
  const scores = yield* scoresOf(rows, words, slots);
  const filed = timesOf(own).created;
  for (let at = 0; at < slots.length; at++) {
    if (at % 1000 === 0) yield;
    if (scores[at]! < least) continue;
    const slot = slots[at]!;
    const { created, closed } = timesOf(slot);
    const wasOpen = !(closed <= filed);
    const recency = RECENT / (RECENT + Math.abs(filed - created));
    setBit(likeness.items, slot);
    likeness.scores[slot] = scores[at]! * (1 + (wasOpen ? OPEN_BOOST : 0) + recency);
  }
  return likeness;
}
