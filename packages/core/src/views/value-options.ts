import type { KnownName } from "../query/context";
import { bestMatches } from "../query/suggest";
import { FIELD_RULES, type Condition, type Preset } from "./conditions";

const MAX_NAMES = 40;

export interface ValueOption extends Preset {
  /** How many cached items have the name. */
  count?: number;
}

/** What to offer for a condition's value, best first. `more` says that names were left off. */
export function valueOptions(
  { field, operator }: Condition,
  known: KnownName[],
  search: string,
): { options: ValueOption[]; more: boolean } {
  const typed = search.trim();
  const presets = FIELD_RULES[field].presets.map((it) => ({ ...it, lowerCase: it.label }));
  const names = bestMatches(known, typed, MAX_NAMES + 1);
  const found = [
    ...bestMatches(presets, typed.replace(/^@/, ""), presets.length),
    ...names
      .slice(0, MAX_NAMES)
      .filter(({ name }) => !presets.some(({ value }) => value === name))
      .map(({ name, count, lowerCase }) => ({ value: name, label: name, count, lowerCase })),
  ];
  const more = names.length > MAX_NAMES;
  const lowerCase = typed.toLowerCase();
  if (typed === "" || found.some((it) => it.lowerCase === lowerCase || it.value === lowerCase)) {
    return { options: found, more };
  }
  const asTyped = { value: typed, label: `Use “${typed}”` };
  return { options: operator === "contains" ? [asTyped, ...found] : [...found, asTyped], more };
}
