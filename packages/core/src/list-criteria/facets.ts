import type { Filter } from "../filter/filter";
import { leaves } from "../filter/inspect";
import { withAddressesRead } from "../query-syntax/address";
import type { QueryContext } from "../query-syntax/context";
import { narrowQuery, qualifierText, requiredQualifiers, withoutSpan } from "../query-syntax/edit";
import { parseQuery } from "../query-syntax/parse";
import { QueryProblem } from "../query-syntax/problem";
import { problemOf, toFilter } from "./condition-filter";
import type { Condition, ConditionGroup } from "./conditions";
import { CHIPS, withText, type Criteria } from "./list-view";

/** The fields whose values are picked from a list, in the order of their chips. */
export const NAME_FACETS = ["label", "milestone", "assignee", "author", "repo"] as const;
export type NameFacet = (typeof NAME_FACETS)[number];

/** A field that one tap narrows the list by. */
export type Facet = NameFacet | "state";

/** A value that every result has: a name, `@me`, `open` or `closed`. Null stands for none at all. */
export interface Choice {
  facet: Facet;
  value: string | null;
}

/** A choice is read as it was written, whatever the cache holds. */
const AS_WRITTEN: QueryContext = {
  login: "@me",
  now: 0,
  teams: () => [],
  names: () => [],
  fieldNames: () => [],
  excludedRepositories: () => [],
  repositoriesWithItem: () => [],
  repositoryInView: () => null,
  numberedMilestone: () => undefined,
};

const nameFacet = (field: string) => NAME_FACETS.find((facet) => facet === field);

function choiceOf(filter: Filter | QueryProblem): Choice | undefined {
  if (filter instanceof QueryProblem) return undefined;
  const negated = filter.kind === "not";
  const leaf = negated ? filter.item : filter;
  if (leaf.kind === "flag" && leaf.flag === "open") {
    return { facet: "state", value: negated ? "closed" : "open" };
  }
  const facet = "field" in leaf && nameFacet(leaf.field);
  if (!facet) return undefined;
  if (leaf.kind === "has") return negated ? { facet, value: null } : undefined;
  if (leaf.kind !== "name" || leaf.match !== "exact" || negated) return undefined;
  // A repository that was written without its owner is read as an ending.
  return { facet, value: facet === "repo" ? leaf.name.replace(/^\//, "") : leaf.name };
}

const choiceOfQuery = (query: string) => choiceOf(parseQuery(query, AS_WRITTEN).filter);

const namesPlace = (filter: Filter) =>
  leaves(filter).some(
    ({ filter: leaf, negated }) =>
      !negated && leaf.kind === "name" && (leaf.field === "repo" || leaf.field === "owner"),
  );

const requiresAll = ({ op, items }: ConditionGroup) => op === "and" || items.length < 2;

const choicesOfConditions = (root: ConditionGroup) =>
  root.items.map((item) =>
    requiresAll(root) ? choiceOf(toFilter({ op: "and", items: [item] }, AS_WRITTEN)) : undefined,
  );

function choicesOfText(view: Criteria) {
  const text = withAddressesRead(view.text);
  const terms = requiredQualifiers(text).map((span) => {
    const term = text.slice(span.start, span.end);
    const typedTo = view.typedTo === span.end ? term.length : undefined;
    const { filter } = parseQuery(term, AS_WRITTEN, typedTo);
    return { span, filter, choice: choiceOf(filter) };
  });
  // Places side by side mean OR, so beside `org:` a `repo:` does not hold for every result.
  const hasOtherPlaces = terms.some(({ filter, choice }) => !choice && namesPlace(filter));
  return {
    text,
    terms: hasOtherPlaces ? terms.filter(({ choice }) => choice?.facet !== "repo") : terms,
  };
}

/** Cached, since every chip reads the choices on every key press. Views are immutable. */
const knownChoices = new WeakMap<Criteria, Choice[]>();

/** What the view has chosen, whether by a chip, a condition or a typed qualifier. */
export function choicesOf(view: Criteria): Choice[] {
  const choices =
    knownChoices.get(view) ??
    [
      ...view.chips.map((chip) => choiceOfQuery(CHIPS[chip].query)),
      ...choicesOfConditions(view.root),
      ...choicesOfText(view).terms.map(({ choice }) => choice),
    ].filter((choice) => choice !== undefined);
  knownChoices.set(view, choices);
  return choices;
}

export function chosenValues(view: Criteria, facet: Facet): Choice["value"][] {
  const values = choicesOf(view).flatMap((it) => (it.facet === facet ? [it.value] : []));
  return [...new Set(values)];
}

/** Whether the facets' own controls show all of these conditions. */
export const holdsOnlyChoices = (root: ConditionGroup): boolean =>
  choicesOfConditions(root).every((choice) => choice !== undefined);

/** Takes out one choice of a facet, or else all of them, wherever they were made. */
export function withoutChoice<View extends Criteria>(
  view: View,
  facet: Facet,
  value?: Choice["value"],
): View {
  const goes = (choice: Choice | undefined) =>
    choice?.facet === facet && (value === undefined || choice.value === value);
  const conditions = choicesOfConditions(view.root);
  const { text, terms } = choicesOfText(view);
  const spans = terms.filter(({ choice }) => goes(choice)).map(({ span }) => span);
  const rest = {
    ...view,
    chips: view.chips.filter((chip) => !goes(choiceOfQuery(CHIPS[chip].query))),
    root: { ...view.root, items: view.root.items.filter((_, at) => !goes(conditions[at])) },
  };
  return spans.length === 0 ? rest : withText(rest, spans.reduceRight(withoutSpan, text));
}

/** An item has many labels, so each one narrows further. Any other choice replaces the last. */
export const addsUp = (facet: Facet): boolean => facet === "label";

/** Makes the choice a condition of the builder, or a typed qualifier where the builder is full. */
export function withChoice<View extends Criteria>(view: View, { facet, value }: Choice): View {
  const cleared =
    addsUp(facet) && value !== null
      ? withoutChoice(withoutChoice(view, facet, null), facet, value)
      : withoutChoice(view, facet);
  const condition: Condition = {
    field: facet,
    operator: value === null ? "none" : "is",
    value: value ?? "",
  };
  const others = requiresAll(cleared.root) ? cleared.root.items : [cleared.root];
  const root: ConditionGroup = { op: "and", items: [...others, condition] };
  if (problemOf(root) === null) return { ...cleared, root };

  const term = value === null ? `no:${facet}` : qualifierText(facet, value);
  return withText(cleared, narrowQuery(cleared.text, term));
}
