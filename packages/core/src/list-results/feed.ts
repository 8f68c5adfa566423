import { observable } from "@legendapp/state";

import type { IssueRow } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";
import type { Session } from "../session/client";
import { isBareScope } from "../list-criteria/list-view";
import { repositoryInView, resolveView } from "../list-criteria/resolve";
import { withoutSort } from "../query-syntax/edit";
import type { Views } from "../list-criteria/views";
import { findRows } from "./close-rows";
import { countByState } from "./counts";
import { inputsOf } from "./inputs";
import { keepForLaunch, launchPage } from "./launch-rows";
import { movesNothing, sameIssue } from "./order";
import { BLANK_PAGE, describeCloseRows, describeView, failedPage, type Page } from "./page";
import { stableRows } from "./rows";
import { during, newRun, rowsToShow, type Found, type Run } from "./run";

/**
 * How the list is being used. At its `top` it follows the cache; while it is being `read`, rows
 * keep their places; while it is `hidden`, nothing is searched.
 */
export type Attention = "top" | "reading" | "hidden";

/** The rows of the current view, kept up to date without moving what is being read. */
export interface Feed {
  /** A selector that calls it follows the page. The same goes for `row`. */
  page(): Page;
  /** The same object for as long as the row is unchanged. */
  row(ref: IssueRef): IssueRow | undefined;
  /**
   * Whether a row has the line that says why it is unread. One that turns unread while the list is
   * being read gets it later, since it would push the rows below it down.
   */
  showsNews(ref: IssueRef): boolean;
  /** A feed starts hidden, and a hidden one holds no timer or listener. */
  setAttention(attention: Attention): void;
  /** Holds a row in the list until the next `restart`, even if it stops matching. */
  keep(ref: IssueRef): void;
  /** Keeps a row whose thread is being shown, and makes it the page's `lastRead`. */
  visit(ref: IssueRef): void;
  loadMore(): void;
  /** Searches afresh, and starts from the top. */
  restart(): void;
}

const MORE_ROWS = 120;
/** A sync writes many times a second. */
export const FOLLOW_MS = 600;

interface FeedOptions {
  /** Its first rows are stored, and stand in at the next launch until the cache has loaded. */
  showsAtLaunch: boolean;
}

export function openFeed(session: Session, views: Views, { showsAtLaunch }: FeedOptions): Feed {
  const { cache, clock } = session;
  const inputs = inputsOf(session);
  const excluded = () => session.settings.get().excludedRepoIds.join();
  const revision$ = observable(0);
  const withheldNews = new Set<string>();
  const cachedRow = stableRows(cache, (key) => attention !== "top" && withheldNews.add(key));
  let page = BLANK_PAGE;
  let attention: Attention = "hidden";
  let stopWatching: (() => void) | undefined;
  let run: Run | undefined;

  function publish(changes: Partial<Page>) {
    page = { ...page, ...changes };
    revision$.set(revision$.peek() + 1);
  }

  function trackedPage() {
    revision$.get();
    return page;
  }

  function reportFailure({ stop }: Run, error: unknown) {
    if (!stop.signal.aborted) publish(failedPage(error));
  }

  const rowsOf = (current: Run, found: Found, { close }: Pick<Page, "close"> = page) =>
    rowsToShow(current, found, { refs: page.refs, close }, cachedRow);

  async function ask(current: Run) {
    const view = views.current();
    const resolved = resolveView(view, session);
    const { signal } = current.stop;
    current.stamp = inputs.stamp();
    const { results, close } = await during(current, findRows(cache, resolved, signal));
    const described = {
      ...describeView(resolved, page),
      bareScope: isBareScope({ ...view, text: withoutSort(view.text) }) ? view.scope : null,
      repoId: repositoryInView(view, session),
    };
    const counting = during(current, countByState(session, view, signal));
    return { described, results, counting, near: describeCloseRows(close, described.terms, page) };
  }

  async function begin(current: Run) {
    // The key that was typed is drawn first, and a burst of keys makes one search.
    await during(current, Promise.all([cache.ready, clock.yield()]));
    const { described, results, counting, near } = await ask(current);
    // Most counts take no time, and come with the rows. One that reads text follows.
    const counts = await during(current, Promise.race([counting, clock.yield().then(() => null)]));
    const count =
      counts?.count ?? (results.complete ? results.length - near.close.keys.size : null);
    Object.assign(current, { results, count });
    publish({
      ...described,
      ...near,
      ...rowsOf(current, { results, count }, near),
      // Whoever scrolled the launch rows stays there.
      edition: page.launchRows ? page.edition : page.edition + 1,
      launchRows: null,
      lastRead: null,
      count,
      states: counts,
      outdated: false,
    });
    if (counts) return;
    const states = await counting;
    current.count = states.count;
    publish({ ...rowsOf(current, { results, count: states.count }), count: states.count, states });
  }

  async function follow(current: Run) {
    const { described, results, counting, near } = await ask(current);
    const states = await counting;
    const { count } = states;
    // After the count, during which more rows may have been asked for.
    if (current.size > results.length) await during(current, results.finish());

    const rows = { ...near, ...rowsOf(current, { results, count }, near) };
    const outdated = attention !== "top" && !movesNothing(page.refs ?? [], rows.refs);
    if (!outdated) Object.assign(current, { results, count });
    publish({ ...described, ...(!outdated && rows), count, states, outdated });
  }

  /** Runs one search at a time, and rests after each. */
  function search(current: Run, work: (current: Run) => Promise<void>) {
    current.busy = true;
    void work(current)
      .catch((error) => reportFailure(current, error))
      .then(() => {
        if (current !== run) return;
        clock.after(FOLLOW_MS, () => {
          if (current !== run) return;
          current.busy = false;
          if (showsAtLaunch) keepForLaunch(session, views.current(), page, cachedRow);
          catchUp();
        });
      });
  }

  function catchUp() {
    if (!run || run.busy || attention === "hidden") return;
    // The user's own choice of repositories is not held back as new activity.
    if (run.excluded !== excluded()) return restart();
    const behind = run.stamp !== inputs.stamp();
    if (behind || (page.outdated && attention === "top")) search(run, follow);
  }

  function restart() {
    run?.stop.abort();
    run = newRun(excluded());
    withheldNews.clear();
    const isLaunching = page.refs === null || page.launchRows !== null;
    if (showsAtLaunch && isLaunching) publish(launchPage(session, views.current()));
    search(run, begin);
  }

  async function loadMore(current: Run) {
    if (!current.results || !page.hasMore || current.size > current.results.length) return;
    current.size += MORE_ROWS;
    // A newer search may take the place of this one meanwhile.
    while (current.size > current.results.length && !current.results.complete) {
      await during(current, current.results.finish());
    }
    publish(rowsOf(current, { results: current.results, count: current.count }));
  }

  views.current$.onChange(restart);
  restart();

  function row(ref: IssueRef) {
    const { launchRows } = trackedPage();
    return launchRows ? launchRows.find((it) => sameIssue(it, ref)) : cachedRow(ref);
  }

  return {
    page: trackedPage,
    row,
    showsNews: (ref) => row(ref)?.unread === true && !withheldNews.has(issueKey(ref)),
    setAttention(next) {
      attention = next;
      stopWatching?.();
      stopWatching = next === "hidden" ? undefined : inputs.watch(catchUp);
      if (next === "top" && withheldNews.size > 0) {
        withheldNews.clear();
        publish({});
      }
      catchUp();
    },
    keep: (ref) => void run?.kept.add(issueKey(ref)),
    visit(ref) {
      run?.kept.add(issueKey(ref));
      publish({ lastRead: ref });
    },
    loadMore() {
      const current = run;
      if (current) loadMore(current).catch((error) => reportFailure(current, error));
    },
    restart,
  };
}
