import { both, countBits, noBits, setBit, type Bits } from "../bits";
import { addSlots, findTerms, wordAt } from "../term-table";
import { isSpelled, NON_ASCII_SECTION, sectionOfWord } from "../words";
import { eachInBacklog, type Corpus } from "./presence";
import { FORM, type Probe } from "./probe";

/** One slip turns a shorter word into too many others. */
const SHORTEST_CORRECTED = 4;
const NEGATED = "can|won|don|doesn|didn|isn|aren|wasn|weren|hasn|haven|couldn|shouldn|wouldn";
const WITHOUT_APOSTROPHE = new RegExp(
  `^(?:(${NEGATED})(t)|(i)(m|ve)|(you|they)(re|ve|ll)|(that|what|there)(s))$`,
);

/** `["can", "t"]` for `cant`: the words that the index holds of `can't`. */
export function contractionOf(word: string): string[] | undefined {
  return WITHOUT_APOSTROPHE.exec(word)?.slice(1).filter(Boolean);
}

/** Makes one word of each contraction, so that it is read alike with and without its apostrophe. */
export function joinContractions(folded: string): string {
  return folded.replace(/([a-z]+)'([a-z]+)/g, (written, head: string, tail: string) =>
    contractionOf(head + tail) ? head + tail : written,
  );
}

/** One letter is added, dropped or changed, or two are swapped. */
export function isOneSlip(typed: string, meant: string): boolean {
  if (Math.abs(typed.length - meant.length) > 1 || typed === meant) return false;
  let at = 0;
  while (typed[at] === meant[at]) at++;
  const restsAgree = (skipTyped: number, skipMeant: number) =>
    typed.slice(at + skipTyped) === meant.slice(at + skipMeant);
  const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at];
  return restsAgree(1, 0) || restsAgree(0, 1) || restsAgree(1, 1) || (swapped && restsAgree(2, 2));
}

/** The word one slip away that most of the searchable items have in `scopes`, and how many do. */
export function* correctionOf(corpus: Corpus, typed: string, scopes: number, searchable: Bits) {
  if (typed.length < SHORTEST_CORRECTED || !isSpelled(typed) || /\d/.test(typed)) return undefined;
  const probe = slipsOf(typed);
  const having = new Map<string, Bits>();
  const itemsWith = (word: string) =>
    having.get(word) ?? having.set(word, noBits(corpus.slotCount)).get(word)!;
  for (const { segment, slots } of corpus.members) {
    for (const term of (yield* probe.termsIn(segment)) ?? []) {
      const word = wordAt(segment.words, term);
      if (probe.gradeOf(word) === undefined) continue;
      yield* addSlots(segment.words, slots, [term], scopes, itemsWith(word));
    }
    yield;
  }
  yield* eachInBacklog(corpus, probe, scopes, (slot, _scope, _grade, word) =>
    setBit(itemsWith(word), slot),
  );
  let best: { word: string; count: number } | undefined;
  for (const [word, items] of having) {
    const count = countBits(both(searchable, items));
    if (count > (best?.count ?? 0)) best = { word, count };
    yield;
  }
  return best;
}

function slipsOf(typed: string): Probe {
  // A slip leaves one side of the middle letter as it was.
  const middle = typed.length >> 1;
  const [head, tail] = [typed.slice(0, middle), typed.slice(middle + 1)];
  const sections = sectionsNear(sectionOfWord(typed));
  return {
    needles: [head, tail],
    gradeOf: (word) => (isOneSlip(typed, word) && !/\d/.test(word) ? FORM : undefined),
    *termsIn({ words }) {
      const terms: number[] = [];
      for (const section of sections) findTerms(words, section, `\n${head}`, terms);
      yield;
      for (const section of sections) findTerms(words, section, `${tail}\n`, terms);
      return terms;
    },
  };
}

/** A slip takes at most one group of letters from a word's section, and adds at most one. */
function sectionsNear(own: number): number[] {
  if (own === NON_ASCII_SECTION) return [own];
  const groups = Array.from({ length: Math.log2(NON_ASCII_SECTION) }, (_, at) => 1 << at);
  const changes = [0, ...groups];
  return Array.from(new Set(changes.flatMap((lost) => changes.map((won) => (own & ~lost) | won))));
}
