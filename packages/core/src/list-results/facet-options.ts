import { allOf, has, not } from "../filter/build";
import { addsUp, chosenValues, withoutChoice, type NameFacet } from "../list-criteria/facets";
import type { Criteria } from "../list-criteria/list-view";
import { resolveView } from "../list-criteria/resolve";
import { withEmoji } from "../markdown/emoji";
import { loginsMeant } from "../query-syntax/values";
import type { Session } from "../session/client";
import { foldTerm } from "../text/fold";
import { milestoneTitle } from "./milestones";

export interface FacetOption {
  /** Null stands for the items that have none. */
  value: string | null;
  /** What typing in the picker is compared with. */
  folded: string;
  /** How many results choosing it leaves. */
  count: number;
  chosen: boolean;
}

export interface FacetOptions {
  /** What is chosen, then "none", then the others by their counts. */
  options: FacetOption[];
  /** The repositories that the counted items are in, with the most first. */
  repoIds: number[];
}

const MAY_LACK: NameFacet[] = ["label", "milestone", "assignee"];

/** The values of a facet among a view's results, without the choice that a new one would replace. */
export async function facetOptions(
  session: Session,
  view: Criteria,
  facet: NameFacet,
  signal: AbortSignal,
): Promise<FacetOptions> {
  const { cache, account } = session;
  await cache.ready;
  const wider = withoutChoice(view, facet);
  const chosen = chosenValues(view, facet);
  const narrowsFurther = addsUp(facet) && !chosen.includes(null);
  const { filter } = resolveView(narrowsFurther ? view : wider, session);
  const names = await cache.countNames(facet, filter, signal);
  const repositories = facet === "repo" ? names : await cache.countNames("repo", filter, signal);
  const lacking = MAY_LACK.includes(facet)
    ? await cache.count(allOf([resolveView(wider, session).filter, not(has(facet))]), signal)
    : 0;

  const isPerson = facet === "author" || facet === "assignee";
  const keyOf = (name: string) =>
    foldTerm(isPerson ? loginsMeant(name, account.login)[0]! : withEmoji(name));
  const others = new Map<string, FacetOption>();
  for (const { name, folded, count } of names) {
    const key = folded.includes(":") ? keyOf(name) : folded;
    if (count > 0) others.set(key, { value: name, folded, count, chosen: false });
  }
  // Listed even with no result, or it could not be taken back.
  const picked = chosen.flatMap((value) => {
    if (value === null) return [];
    const folded = keyOf(facet === "milestone" ? milestoneTitle(session, value) : value);
    const count = others.get(folded)?.count ?? 0;
    others.delete(folded);
    return { value, folded, count, chosen: true };
  });
  const none = {
    value: null,
    folded: `no ${facet}`,
    count: lacking,
    chosen: chosen.includes(null),
  };
  return {
    options: [...picked, ...(none.chosen || lacking > 0 ? [none] : []), ...others.values()],
    repoIds: repositories.flatMap(({ name, count }) =>
      count > 0 ? (cache.repositoryNamed(name)?.id ?? []) : [],
    ),
  };
}
