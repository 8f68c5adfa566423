import { wordsOf } from "../search-index/words";
import { foldTerm } from "../text/fold";
import { isQualifierKey } from "./qualifiers";
import { tokenize } from "./tokens";

/** Replaces folded words in a query's unquoted text, and leaves all else as it was typed. */
export function respell(query: string, corrections: [typed: string, meant: string][]): string {
  const meant = new Map(corrections);
  return tokenize(query, isQualifierKey).reduceRight((text, token) => {
    if (token.kind !== "text" || token.quoted) return text;
    const words = wordsOf(foldTerm(token.text));
    if (!words.some((word) => meant.has(word))) return text;
    const corrected = words.map((word) => meant.get(word) ?? word).join("");
    return text.slice(0, token.start) + corrected + text.slice(token.end);
  }, query);
}
