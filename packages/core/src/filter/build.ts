import type { Bounds, CountField, DateField, Filter, Flag, NameField } from "./filter";

export const NOTHING: Filter = { kind: "or", items: [] };

function join(kind: "and" | "or", filters: Filter[]): Filter {
  const items = filters.flatMap((filter) => (filter.kind === kind ? filter.items : [filter]));
  return items.length === 1 && items[0] ? items[0] : { kind, items };
}

export const allOf = (filters: Filter[]): Filter => join("and", filters);
export const anyOf = (filters: Filter[]): Filter => join("or", filters);
export const not = (item: Filter): Filter =>
  item.kind === "not" ? item.item : { kind: "not", item };
export const flag = (name: Flag): Filter => ({ kind: "flag", flag: name });
export const has = (field: NameField): Filter => ({ kind: "has", field });

export function named(
  field: NameField,
  name: string,
  match: "exact" | "prefix" | "contains" = "exact",
): Filter {
  return { kind: "name", field, name, match };
}

export const namesOf = (field: NameField, words: string[]): Record<string, Filter> =>
  Object.fromEntries(words.map((word) => [word, named(field, word)]));

export function inRange(field: DateField | CountField, bounds: Bounds): Filter {
  return { kind: "range", field, bounds };
}

export const IS_PULL_REQUEST = flag("pullRequest");
export const IS_ISSUE = not(IS_PULL_REQUEST);
