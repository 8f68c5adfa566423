import type { IssueRow } from "../cache/cache";
import type { IssueRef } from "../contract/issue";
import { DEFAULT_SORT, type Sort } from "../filter/filter";
import { readsPosts } from "../filter/inspect";
import type { Scope } from "../list-criteria/list-view";
import type { ResolvedView } from "../list-criteria/resolve";
import { formatCount, plural } from "../text/numbers";

/** What a search marks in a title, and looks for in the body and comments. */
export interface Terms {
  title: string[];
  text: string[];
}

/** What the list shows at one moment. */
export interface Page {
  /** Changes when the list should start again from its top. */
  edition: number;
  /** The leading matches; more follow on request. Null until the first search has answered. */
  refs: IssueRef[] | null;
  /** The last launch's rows, which stand in until the cache has loaded. */
  launchRows: IssueRow[] | null;
  /** Exact, or null while it is being worked out. */
  count: number | null;
  /** What the view would hold with each state chosen. Null until they are counted. */
  states: { open: number; closed: number } | null;
  /** How many rows the shown order has in all, kept ones included. Null like `count`. */
  length: number | null;
  hasMore: boolean;
  /** The item whose thread was shown last. */
  lastRead: IssueRef | null;
  /** The cache has a newer order, which is held back because the list is being read. */
  outdated: boolean;
  /** The view or repository that the list shows whole. Null when something narrows it. */
  bareScope: Scope | null;
  /** Replies that are not synced yet may change the results. */
  readsPosts: boolean;
  /** The one repository that all rows are in, if there is one. */
  repoId: number | null;
  sort: Sort;
  terms: Terms;
  error: string | null;
  notice: string | null;
}

export const BLANK_PAGE: Page = {
  edition: 0,
  refs: null,
  launchRows: null,
  count: null,
  states: null,
  length: null,
  hasMore: false,
  lastRead: null,
  outdated: false,
  bareScope: "all",
  readsPosts: false,
  repoId: null,
  sort: DEFAULT_SORT,
  terms: { title: [], text: [] },
  error: null,
  notice: null,
};

/** The parts of a page that its view decides. Equal terms stay the same object, so no row redraws. */
export function describeView(resolved: ResolvedView, page: Page) {
  const { filter, sort, error, notice, titleTerms, excerptTerms } = resolved;
  const terms = { title: titleTerms, text: excerptTerms };
  const same = JSON.stringify(terms) === JSON.stringify(page.terms);
  return { readsPosts: readsPosts(filter), sort, error, notice, terms: same ? page.terms : terms };
}

/** Starts with the number, which has a plus while there may be more. Null until there is one. */
export function countLine({ count, refs }: Page): string | null {
  if (count === null) return refs && `${formatCount(refs.length)}+ results`;
  return plural(count, "result");
}
