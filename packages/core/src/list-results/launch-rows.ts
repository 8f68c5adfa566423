import type { IssueRow } from "../cache/cache";
import { readFirstScreen, saveFirstScreen } from "../cache/first-screen";
import { issueKey, type IssueRef } from "../contract/issue";
import { DEFAULT_SORT } from "../filter/filter";
import { criteriaOf, type Criteria } from "../list-criteria/list-view";
import { repositoryInView } from "../list-criteria/resolve";
import type { Session } from "../session/client";
import type { Page } from "./page";

const MAX_ROWS = 30;

const keyOf = (view: Criteria) => JSON.stringify(criteriaOf(view));

/** Stores the top of a page, to stand in at the next launch until the cache has loaded. */
export function keepForLaunch(
  { cache }: Session,
  view: Criteria,
  { refs, count, error, close }: Page,
  rowOf: (ref: IssueRef) => IssueRow | undefined,
): void {
  if (refs === null || count === null || error !== null) return;
  const rows = refs
    .filter((ref) => !close.keys.has(issueKey(ref)))
    .slice(0, MAX_ROWS)
    .flatMap((ref) => rowOf(ref) ?? []);
  saveFirstScreen(cache, keyOf(view), { rows, count });
}

/** What was kept for this view, which may be no rows. */
export function launchPage(session: Session, view: Criteria): Partial<Page> {
  const screen = readFirstScreen(session.cache, keyOf(view));
  const kept = screen?.rows.length ? screen : undefined;
  return {
    refs: kept?.rows ?? null,
    launchRows: kept?.rows ?? null,
    count: kept?.count ?? null,
    sort: view.sort ?? DEFAULT_SORT,
    repoId: repositoryInView(view, session),
  };
}
