import type { Pace } from "../../scheduling/pacer";
import type { Searchable } from "../searchable";
import { isSpelled } from "../words";
import type { Scored, ScoredWord } from "./score";

/** Of the weight of a pair's commoner word: in the title, the body and the posts. */
const BONUS = [0.3, 0.2, 0.1];
const MOST_PAIRS = 8;

/**
 * Moves up the items in which two words follow each other as they do in the query. The index holds
 * no positions, so this reads texts, and is for the first rows only.
 */
export async function favourSideBySide(
  source: Searchable,
  words: ScoredWord[],
  best: Scored[],
  pace: Pace,
): Promise<Scored[]> {
  if (words.length < 2 || best.length < 2) return best;
  const pairs = words
    .slice(1)
    .map((right, at) => pairOf(words[at]!, right))
    .sort((one, other) => other.weight - one.weight)
    .slice(0, MOST_PAIRS);
  const hasBoth = (slot: number, { left, right }: Pair) => left[slot]! > 0 && right[slot]! > 0;
  const worthReading = best.filter(({ slot }) => pairs.some((pair) => hasBoth(slot, pair)));
  const texts = await source.readTexts(
    worthReading.map(({ slot }) => slot),
    pace,
  );
  for (const [at, item] of worthReading.entries()) {
    if (at % 8 === 7) await pace.breathe();
    for (const pair of pairs) {
      if (hasBoth(item.slot, pair)) item.score += pair.weight * bonusIn(texts[at]!, pair.text);
    }
  }
  return best.sort((one, other) => other.score - one.score);
}

type Pair = ReturnType<typeof pairOf>;

function pairOf(left: ScoredWord, right: ScoredWord) {
  const gap = isSpelled(left.word) && isSpelled(right.word) ? " " : "";
  return {
    text: left.word + gap + right.word,
    weight: Math.min(left.weight, right.weight),
    left: left.presence.marks,
    right: right.presence.marks,
  };
}

function bonusIn(texts: string[], pair: string): number {
  let bonus = 0;
  for (const text of texts) {
    const at = text.indexOf(pair);
    if (at < 0) continue;
    const bodyAt = text.indexOf("\n");
    const line = at < bodyAt ? 0 : at < text.indexOf("\n", bodyAt + 1) ? 1 : 2;
    bonus = Math.max(bonus, BONUS[line]!);
  }
  return bonus;
}
