import type { NameCount } from "../search-index/names";
import { withEmoji } from "../markdown/emoji";
import { bestMatches } from "../query-syntax/suggest";
import { foldTerm } from "../text/fold";
import { presetsOf, type Condition, type Preset } from "./conditions";

const MAX_NAMES = 40;

export interface ValueOption extends Preset {
  /** How many cached items have the name. */
  count?: number;
}

/** What to offer for a condition's value, best first. `more` says that names were left off. */
export function valueOptions(
  { field, operator }: Condition,
  known: NameCount[],
  search: string,
): { options: ValueOption[]; more: boolean } {
  const typed = search.trim();
  const presets = presetsOf(field, operator).map((it) => ({ ...it, folded: it.label }));
  const names = bestMatches(known, typed, MAX_NAMES + 1);
  const found = [
    ...bestMatches(presets, typed.replace(/^@/, ""), presets.length),
    ...names
      .slice(0, MAX_NAMES)
      .filter(({ name }) => !presets.some(({ value }) => value === name))
      .map(({ name, count, folded }) => ({ value: name, label: withEmoji(name), count, folded })),
  ];
  const more = names.length > MAX_NAMES;
  const folded = foldTerm(typed);
  if (typed === "" || found.some((it) => it.folded === folded || it.value === folded)) {
    return { options: found, more };
  }
  const asTyped = { value: typed, label: `Use “${typed}”` };
  return { options: operator === "contains" ? [asTyped, ...found] : [...found, asTyped], more };
}
