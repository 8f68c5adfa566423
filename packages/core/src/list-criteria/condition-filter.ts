import { allOf, anyOf, flag, has, inRange, named, not } from "../filter/build";
import { withEmoji } from "../markdown/emoji";
import type { QueryContext } from "../query-syntax/context";
import { ALL_SCOPES, EVERYTHING, type Bounds, type Filter } from "../filter/filter";
import { attempt, QueryProblem } from "../query-syntax/problem";
import { KINDS, STATES } from "../query-syntax/qualifiers";
import { above, below, exactly, plainDigits, readCount, readDate } from "../query-syntax/ranges";
import { MAX_QUERY_LENGTH } from "../query-syntax/syntax";
import { loginsMeant, shownName } from "../query-syntax/values";
import { textFilter } from "../query-syntax/words";
import { foldTerm } from "../text/fold";
import { formatCount } from "../text/numbers";
import { conditionsOf, FIELD_RULES, isGroup, MAX_CONDITIONS } from "./conditions";
import type { Condition, ConditionGroup, Operator } from "./conditions";

type Context = Pick<QueryContext, "login" | "now" | "names">;

const STATE_FILTERS = new Map([
  ...Object.entries(STATES),
  ["completed", named("reason", "completed")],
  ["not planned", named("reason", "not_planned")],
  ["merged", flag("merged")],
  ["draft", allOf([STATES.open, flag("draft")])],
]);

function compare(operator: Operator, point: Bounds): Bounds {
  if (operator === "after" || operator === "gt") return above(point);
  return operator === "before" || operator === "lt" ? below(point) : point;
}

/** `🐛 defect` and `:bug: defect` are one name, since they look the same. */
function namedAsShown(
  field: "label" | "milestone",
  text: string,
  match: "exact" | "contains",
  context: Context,
): Filter {
  const meets = (name: string, wanted: string) =>
    match === "exact" ? name === wanted : name.includes(wanted);
  const [written, shown] = [foldTerm(text), foldTerm(withEmoji(text))];
  const others = context
    .names(field)
    .filter((it) => !meets(it.folded, written) && meets(shownName(it), shown));
  return anyOf([named(field, text, match), ...others.map(({ name }) => named(field, name))]);
}

function matching({ field, operator }: Condition, text: string, context: Context): Filter {
  const match = operator === "contains" ? "contains" : "exact";
  switch (field) {
    case "text":
      // The value is a phrase with or without quotes around it.
      return textFilter(text.replace(/^["“„](\S[^"“”]*)["“”]$/, "$1"), ALL_SCOPES);
    case "created":
    case "updated":
      return inRange(field, compare(operator, readDate(plainDigits(text), context.now)));
    case "comments": {
      const count = attempt(() => readCount(plainDigits(text)));
      if (count instanceof QueryProblem) throw new QueryProblem("Use a whole number.");
      return inRange(field, compare(operator, count));
    }
    case "state": {
      const state = STATE_FILTERS.get(text.toLowerCase());
      if (!state) throw new QueryProblem(`“${text}” is not a state.`);
      return state;
    }
    case "type":
      return KINDS.get(text.toLowerCase()) ?? named(field, text);
    case "repo":
      return named(field, text, match);
    case "author":
    case "assignee":
      return anyOf(loginsMeant(text, context.login).map((name) => named(field, name, match)));
    case "label":
    case "milestone":
      return namedAsShown(field, text, match, context);
  }
}

function conditionFilter(condition: Condition, context: Context): Filter {
  const { field, operator, value } = condition;
  const { label, operators, names } = FIELD_RULES[field];
  if (!operators.includes(operator))
    throw new QueryProblem(`${label} cannot be compared that way.`);
  if (operator === "none") return names ? not(has(names)) : inRange("comments", exactly(0));

  const text = String(value).trim();
  if (text === "") throw new QueryProblem(`${label} needs a value.`, true);
  if (text.length > MAX_QUERY_LENGTH) {
    throw new QueryProblem(
      `A value can be at most ${formatCount(MAX_QUERY_LENGTH)} characters long.`,
    );
  }
  const filter = matching(condition, text, context);
  return operator === "isNot" ? not(filter) : filter;
}

function groupFilter({ op, items }: ConditionGroup, context: Context): Filter {
  const filters = items
    .filter((item) => !isGroup(item) || item.items.length > 0)
    .map((item) => (isGroup(item) ? groupFilter(item, context) : conditionFilter(item, context)));
  if (filters.length === 0) return EVERYTHING;
  return op === "and" ? allOf(filters) : anyOf(filters);
}

/** A group without conditions asks for nothing. */
export function toFilter(root: ConditionGroup, context: Context): Filter | QueryProblem {
  if (conditionsOf(root).length > MAX_CONDITIONS) {
    return new QueryProblem(`A filter can have at most ${MAX_CONDITIONS} conditions.`);
  }
  if (root.items.some((item) => isGroup(item) && item.items.some(isGroup))) {
    return new QueryProblem("Groups can nest only one level deep.");
  }
  return attempt(() => groupFilter(root, context));
}

/** Why the conditions cannot be applied or saved, or null if they can. */
export function problemOf(item: Condition | ConditionGroup): string | null {
  const root: ConditionGroup = isGroup(item) ? item : { op: "and", items: [item] };
  // Validity depends on neither the viewer, the day nor the cache.
  const filter = toFilter(root, { login: "", now: 0, names: () => [] });
  return filter instanceof QueryProblem ? filter.message : null;
}
