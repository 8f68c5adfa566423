import { mayReadProjects } from "../contract/facts";
import { allOf, named, NOTHING } from "../filter/build";
import { absenceNotice, exclusionNotice } from "../query-syntax/absence";
import { queryContext, type QueryContext, type QuerySession } from "../query-syntax/context";
import { ALL_SCOPES, BEST_MATCH, DEFAULT_SORT } from "../filter/filter";
import type { Filter, Sort, TextFilter, TextScope } from "../filter/filter";
import { factsUsed, wantedLikes, wantedTerms } from "../filter/inspect";
import { withEmoji } from "../markdown/emoji";
import { parseQuery } from "../query-syntax/parse";
import { QueryProblem } from "../query-syntax/problem";
import { shownName } from "../query-syntax/values";
import type { LooseQuery } from "../search-index/relevance/close-matches";
import { foldTerm } from "../text/fold";
import { plural } from "../text/numbers";
import { toFilter } from "./condition-filter";
import { conditionsOf, FIELD_RULES, type Condition } from "./conditions";
import { chosenValues } from "./facets";
import { BUILT_IN_VIEWS, CHIPS, type Criteria } from "./list-view";

export interface ResolvedView {
  /** Matches nothing while there is an `error`. */
  filter: Filter;
  sort: Sort;
  /** What to mark in a title, and what to look for in the body and comments for an excerpt. */
  titleTerms: string[];
  excerptTerms: string[];
  excerptScopes: TextScope[];
  /** Null when no word of the search may be met loosely. */
  loose: LooseQuery | null;
  error: string | null;
  /** Why the results may not be what was expected. */
  notice: string | null;
}

/** More would push the results off a phone's screen. */
const MAX_NOTICES = 3;

function factsNotice(filter: Filter, { account, cache }: QuerySession): string | null {
  const used = factsUsed(filter);
  const usesProjects = used.some(({ fact }) => fact === "project");
  if (usesProjects && !mayReadProjects(account.scopes)) {
    return "Projects are unknown, because read:project was not granted. Sign in again to grant it.";
  }
  const missing = used[0] ? cache.missingFactsCount(usesProjects) : 0;
  if (missing === 0) return null;
  return `${used[0]?.subject} are not synced yet for ${plural(missing, "item")}, so these results may change.`;
}

/** Points out the name of a condition that nothing has, as after a rename on GitHub. */
export function goneNameNotice(condition: Condition, context: QueryContext): string | null {
  const { field, operator, value } = condition;
  const { label, names, presets } = FIELD_RULES[field];
  const name = String(value).trim();
  const comparesName = (operator === "is" || operator === "isNot") && /^[^@]/.test(name);
  if (!names || !comparesName || presets.some((preset) => preset.value === name)) return null;
  const wanted = foldTerm(withEmoji(name));
  if (context.names(names).some((it) => shownName(it) === wanted)) return null;
  return absenceNotice(label.toLowerCase(), name, context, names);
}

/** The one repository that all of a view's results are in, if there is one. It needs no `ready`. */
export function repositoryInView(view: Criteria, { cache, settings }: QuerySession): number | null {
  if (typeof view.scope === "number") return view.scope;
  const [name, ...others] = chosenValues(view, "repo");
  const chosen = name && others.length === 0 && cache.repositoryNamed(name);
  if (chosen) return chosen.id;
  const excluded = new Set(settings.get().excludedRepoIds);
  const [only, another] = cache.repositories().filter(({ id }) => !excluded.has(id));
  return only && !another ? only.id : null;
}

function automaticSort(typed: Filter): Sort {
  const ranks = wantedTerms(typed, ALL_SCOPES).length + wantedLikes(typed).length > 0;
  return ranks ? BEST_MATCH : DEFAULT_SORT;
}

/** Only a word that every match must have is loosened: none under OR or a negation. */
function looseQuery(filter: Filter, unquoted: TextFilter[]): LooseQuery | null {
  const required = filter.kind === "and" ? filter.items : [filter];
  const candidates = unquoted.filter((word) => required.includes(word));
  const scopes = candidates[0]?.scopes;
  if (!scopes) return null;
  const loosened = candidates.filter((word) => word.scopes.join() === scopes.join());
  const strict = allOf(required.filter((part) => !loosened.some((word) => word === part)));
  return { words: loosened.map(({ text }) => text), scopes, strict };
}

/** Needs `session.cache.ready`. */
export function resolveView(view: Criteria, session: QuerySession): ResolvedView {
  const context = {
    ...queryContext(session),
    repositoryInView: () => repositoryInView(view, session),
  };
  const typed = parseQuery(view.text, context, view.typedTo);
  const sort = typed.sort ?? view.sort ?? automaticSort(typed.filter);
  const refused = (error: string) => ({
    filter: NOTHING,
    sort,
    titleTerms: [],
    excerptTerms: [],
    excerptScopes: [],
    loose: null,
    error,
    notice: null,
  });
  if (typed.error !== null) return refused(typed.error);

  const conditions = toFilter(view.root, context);
  if (conditions instanceof QueryProblem) return refused(conditions.message);

  const filterOf = ({ query }: { query: string }) => parseQuery(query, context).filter;
  const parts = [conditions, ...view.chips.map((chip) => filterOf(CHIPS[chip])), typed.filter];
  if (typeof view.scope === "number") {
    const repository = session.cache.repository(view.scope);
    if (!repository) return refused("This view's repository is not in the cache.");
    if (session.settings.get().excludedRepoIds.includes(repository.id)) {
      return refused(exclusionNotice(repository.fullName));
    }
    parts.unshift(named("repo", repository.fullName));
  } else {
    parts.unshift(filterOf(BUILT_IN_VIEWS[view.scope]));
  }

  const filter = allOf(parts);
  const gone = conditionsOf(view.root).map((condition) => goneNameNotice(condition, context));
  const notices = [...new Set([factsNotice(filter, session), ...gone, ...typed.notices])];
  return {
    filter,
    sort,
    titleTerms: wantedTerms(filter, ["title"]),
    excerptTerms: wantedTerms(filter, ["body", "comments"]),
    excerptScopes: ALL_SCOPES.filter((scope) => wantedTerms(filter, [scope]).length > 0),
    loose: looseQuery(filter, typed.words),
    error: null,
    notice: notices.filter(Boolean).slice(0, MAX_NOTICES).join(" ") || null,
  };
}
