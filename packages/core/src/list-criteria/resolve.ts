import { mayReadProjects } from "../contract/facts";
import { allOf, named, NOTHING } from "../filter/build";
import { queryContext, type QuerySession } from "../query-syntax/context";
import type { Filter, Sort } from "../filter/filter";
import { factsUsed, wantedTerms } from "../filter/inspect";
import { parseQuery } from "../query-syntax/parse";
import { QueryProblem } from "../query-syntax/problem";
import { toFilter } from "./condition-filter";
import { BUILT_IN_VIEWS, CHIPS, type Criteria } from "./list-view";

export interface ResolvedView {
  /** Matches nothing while there is an `error`. */
  filter: Filter;
  sort: Sort;
  /** What to mark in a title, and what to look for in the body and comments for an excerpt. */
  titleTerms: string[];
  excerptTerms: string[];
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
  const items = missing === 1 ? "1 item" : `${missing} items`;
  return `${used[0]?.subject} are not synced yet for ${items}, so these results may change.`;
}

/** Needs `session.cache.ready`. */
export function resolveView(view: Criteria, session: QuerySession): ResolvedView {
  const context = queryContext(session);
  const typed = parseQuery(view.text, context, view.typedTo);
  const sort = typed.sort ?? view.sort;
  const refused = (error: string) => ({
    filter: NOTHING,
    sort,
    titleTerms: [],
    excerptTerms: [],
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
      return refused(`${repository.fullName} is left out of sync, so it is not searched.`);
    }
    parts.unshift(named("repo", repository.fullName));
  } else {
    parts.unshift(filterOf(BUILT_IN_VIEWS[view.scope]));
  }

  const filter = allOf(parts);
  const notices = [factsNotice(filter, session) ?? [], typed.notices].flat();
  return {
    filter,
    sort,
    titleTerms: wantedTerms(filter, ["title"]),
    excerptTerms: wantedTerms(filter, ["body", "comments"]),
    error: null,
    notice: notices.slice(0, MAX_NOTICES).join(" ") || null,
  };
}
