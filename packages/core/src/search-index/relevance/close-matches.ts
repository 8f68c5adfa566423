import type { IssueRef } from "../../contract/issue";
import { allOf, not } from "../../filter/build";
import type { Filter, TextScope } from "../../filter/filter";
import type { Work } from "../../scheduling/pacer";
import { foldTerm } from "../../text/fold";
import { both, countBits, either, listBits, noBits, type Bits } from "../bits";
import { searchableItems } from "../conditions";
import { resultsOf } from "../search";
import type { Searchable } from "../searchable";
import { select } from "../selection";
import { maskOf } from "../term";
import { wordsOf } from "../words";
import { BestFirst } from "./best-first";
import { addPresence, corpusOf, mark, nowhere, type Corpus, type Presence } from "./presence";
import { FORM, formsOf, itself } from "./probe";
import { queryWords } from "./query-words";
import { rarityOf, type ScoredWord } from "./score";
import { contractionOf, correctionOf, joinContractions } from "./spelling";

/** A query, parted into what may be met loosely and what must hold as it is. */
export interface LooseQuery {
  words: string[];
  scopes: TextScope[];
  /** Its qualifiers, phrases and negations. */
  strict: Filter;
}

export interface CloseMatches {
  /** Best first. None is an exact match. */
  refs: IssueRef[];
  /** For each word that is worth marking, the forms in which it was found. */
  forms: string[][];
  /** For each folded word that hardly any item has, the word that was probably meant. */
  corrections: [typed: string, meant: string][];
}

const MOST_ROWS = 30;
/** A word that this few items have may be a slip, which their authors made too. */
const RARE = 2;
/** How many times commoner than such a word its correction must be. */
const CORRECTION_ODDS = 5;
/** Of a long query, such as a title, this many words are enough. */
const ENOUGH_WORDS = 3;

/** The items that nearly match: by word forms, one slip, a missing apostrophe or most of the words. */
export async function closeMatches(
  source: Searchable,
  { words: typed, scopes, strict }: LooseQuery,
  signal?: AbortSignal,
): Promise<CloseMatches> {
  const pace = source.pacer.begin(signal);
  const exact = allOf(typed.map((text) => ({ kind: "text", text, scopes })));
  const searchable = await pace.run(searchableItems(source));
  const corpus = corpusOf(source.index);
  const words: ReadWord[] = [];
  for (const word of queryWords(typed, joinContractions)) {
    words.push(await pace.run(readLoosely(corpus, word, maskOf(scopes), searchable)));
  }

  const near = await pace.run(withMostWords(words, searchable));
  const selection = await select(allOf([strict, not(exact)]), source, pace, near);
  const order = new BestFirst(source, [selection.maybe], { words, likenesses: [], sign: 1 });
  const results = await resultsOf(source, selection, order, pace, signal);
  // `can't` is read as `cant` and found as `can't`, which corrects nothing.
  const written = wordsOf(foldTerm(typed.join(" ")));
  const corrected = words.filter((it) => it.word !== it.typed && written.includes(it.typed));
  const heaviest = Math.max(...words.map(({ weight }) => weight));
  // Marks go by substring, so `to` or `the` would light up all over a row.
  const isTelling = ({ word, weight }: ReadWord) =>
    words.length === 1 || (!/^[a-z\d]{1,2}$/.test(word) && weight >= heaviest / 5);
  return {
    refs: Array.from({ length: Math.min(results.length, MOST_ROWS) }, (_, at) => results.refAt(at)),
    forms: words.filter(isTelling).map(({ forms }) => forms),
    corrections: corrected.map((it) => [it.typed, it.word]),
  };
}

interface ReadWord extends ScoredWord {
  /** `word` is its correction, if it has one. */
  typed: string;
  forms: string[];
}

function* readLoosely(corpus: Corpus, typed: string, scopes: number, searchable: Bits) {
  const presence = nowhere(corpus);
  const forms = new Set<string>();
  function* addForms(word: string) {
    const probe = formsOf(word);
    const gradeOf = (found: string) => {
      const grade = probe.gradeOf(found);
      if (grade !== undefined && (found === word || !found.startsWith(word))) forms.add(found);
      return grade;
    };
    yield* addPresence(corpus, { ...probe, gradeOf }, scopes, presence);
    forms.add(word);
  }
  const countOf = ({ items }: Presence) => countBits(both(items, searchable));

  yield* addForms(typed);
  const count = countOf(presence);
  const contraction = contractionOf(typed);
  let word = typed;
  if (contraction) {
    yield* addContraction(corpus, contraction, scopes, presence);
    if (countOf(presence) > count) forms.add((word = contraction.join("'")));
  } else if (count <= RARE) {
    const correction = yield* correctionOf(corpus, typed, scopes, searchable);
    if (correction && correction.count > CORRECTION_ODDS * count) {
      yield* addForms((word = correction.word));
    }
  }

  const weight = rarityOf(presence, searchable);
  return { typed, word, presence, weight, forms: Array.from(forms) } satisfies ReadWord;
}

/** The index holds the two halves as words, so this takes the items with both in one field. */
function* addContraction(
  corpus: Corpus,
  halves: string[],
  scopes: number,
  presence: Presence,
): Work {
  const [head, tail] = [nowhere(corpus), nowhere(corpus)];
  yield* addPresence(corpus, itself(halves[0]!), scopes, head);
  yield* addPresence(corpus, itself(halves[1]!), scopes, tail);
  for (const slot of listBits(both(head.items, tail.items))) {
    const shared = head.marks[slot]! & tail.marks[slot]!;
    if (shared) mark(presence, slot, shared, FORM);
  }
}

/** The allowed items with over half of the words, or half of their weight, or several of many. */
function* withMostWords(words: ScoredWord[], allowed: Bits): Work<Bits> {
  const enough = Math.min(ENOUGH_WORDS, Math.floor(words.length / 2) + 1);
  const total = words.reduce((sum, { weight }) => sum + weight, 0);
  // `atLeast[n]` are the items with more than `n` of the words so far.
  const none = noBits(allowed.length * 32);
  let atLeast = Array.from({ length: enough }, () => none);
  let kept = none;
  for (const [at, { presence, weight }] of words.entries()) {
    const having = both(allowed, presence.items);
    atLeast = atLeast.map((items, n) => either(items, both(having, atLeast[n - 1] ?? allowed)));
    if (2 * weight >= total) kept = either(kept, having);
    for (const other of words.slice(0, at)) {
      if (2 * (weight + other.weight) >= total)
        kept = either(kept, both(having, other.presence.items));
    }
    yield;
  }
  return either(kept, atLeast[enough - 1]!);
}
