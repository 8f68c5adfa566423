import { messageOf } from "../api/error";
import type { IssueRow } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";
import { DEFAULT_SORT, type Sort, type TextScope } from "../filter/filter";
import { readsPosts } from "../filter/inspect";
import type { Scope } from "../list-criteria/list-view";
import type { ResolvedView } from "../list-criteria/resolve";
import { formatCount, plural } from "../text/numbers";
import { NO_CLOSE_ROWS, type CloseRows } from "./close-rows";

/** What a search marks in a title, and looks for in the body and comments. */
export interface Terms {
  title: string[];
  text: string[];
  /** Where an excerpt may come from. */
  scopes: TextScope[];
  /** For close matches: the terms in groups, of which any one stands for its word. */
  forms?: string[][];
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
  close: CloseRows;
  closeTerms: Terms;
  error: string | null;
  notice: string | null;
}

const NO_TERMS: Terms = { title: [], text: [], scopes: [] };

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
  terms: NO_TERMS,
  close: NO_CLOSE_ROWS,
  closeTerms: NO_TERMS,
  error: null,
  notice: null,
};

export function failedPage(error: unknown): Partial<Page> {
  return {
    refs: [],
    launchRows: null,
    hasMore: false,
    outdated: false,
    count: 0,
    states: null,
    error: `The search failed. ${messageOf(error)}`,
  };
}

/** The parts of a page that its view decides. Equal terms stay the same object, so no row redraws. */
export function describeView(resolved: ResolvedView, page: Page) {
  const { filter, sort, error, notice, titleTerms, excerptTerms, excerptScopes } = resolved;
  const terms = orSame(
    { title: titleTerms, text: excerptTerms, scopes: excerptScopes },
    page.terms,
  );
  return { readsPosts: readsPosts(filter), sort, error, notice, terms };
}

export function describeCloseRows(close: CloseRows, { scopes }: Terms, page: Page) {
  const where = (...wanted: TextScope[]) =>
    wanted.some((scope) => scopes.includes(scope)) ? close.forms.flat() : [];
  const terms = {
    title: where("title"),
    text: where("body", "comments"),
    scopes,
    forms: close.forms,
  };
  return { close, closeTerms: orSame(terms, page.closeTerms) };
}

function orSame(terms: Terms, shown: Terms): Terms {
  return JSON.stringify(terms) === JSON.stringify(shown) ? shown : terms;
}

/** What to mark and look for in one row. */
export function termsOfRow(
  page: Pick<Page, "terms" | "close" | "closeTerms">,
  ref: IssueRef,
): Terms {
  return page.close.keys.has(issueKey(ref)) ? page.closeTerms : page.terms;
}

/** Starts with the number, which has a plus while there may be more. Null until there is one. */
export function countLine({ count, refs }: Page): string | null {
  if (count === null) return refs && `${formatCount(refs.length)}+ results`;
  return plural(count, "result");
}
