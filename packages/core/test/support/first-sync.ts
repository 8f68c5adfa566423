import type { RepoSpec } from "@issue-client/stand-in/world/spec";

import { PAGE_SIZE } from "../../src/api/page-size";
import { issueKey, type IssueRef } from "../../src/contract/issue";
import { DEFAULT_SORT, EVERYTHING, type Filter } from "../../src/filter/filter";
import { createHarness, type Harness } from "./harness";

export const LATENCY = 500;
const FIRST_ROWS = 30;
const OPEN_ITEMS = 500;

/** Runs a first sync in simulated time, until "Synced". Times are from its start. */
export async function measureFirstSync({
  repos,
  failureRate = 0,
}: {
  repos: RepoSpec[];
  failureRate?: number;
}) {
  const app = createHarness({ repos, latency: LATENCY });
  const { github, clock } = app;
  await app.signIn();
  github.resetLog();
  if (failureRate > 0) github.fail({ status: 502, share: failureRate, seed: 1 });
  const start = clock.now();
  const wholeAt = new Map<string, number>();
  const waiting = new Set(likelyFirst(app));

  app.session.sync.setForeground(true);
  while (app.state.syncedAt === null || app.state.running) {
    if (clock.now() - start > 24 * 3_600_000) throw new Error("The first sync never ends.");
    await clock.advance(LATENCY);
    for (const issue of waiting) {
      if ((app.cache.digest(issue)?.cachedCommentCount ?? -1) < issue.comments.length) continue;
      wholeAt.set(issueKey(issue), clock.now() - start);
      waiting.delete(issue);
    }
  }
  const ms = clock.now() - start;
  const requests = github.requests(({ path }) => /(repos|issues|comments)$/.test(path));

  async function timeOfNewest(filter: Filter, count: number) {
    const results = await app.cache.search(filter, DEFAULT_SORT);
    await results.finish();
    const refs: IssueRef[] = Array.from({ length: Math.min(count, results.length) }, (_, at) =>
      results.refAt(at),
    );
    return Math.max(...refs.map((ref) => wholeAt.get(issueKey(ref)) ?? ms));
  }

  const pages = (items: number) => Math.ceil(items / PAGE_SIZE);
  const repoIds = github.repos().map(({ id }) => id);
  const issuePages = repoIds.map((id) => Math.max(1, pages(github.issues(id).length)));
  const commentPages = repoIds.map((id) => pages(github.comments(id).length));
  return {
    app,
    ms,
    requests: requests.length,
    refusals: github.requests().filter(({ status }) => status === 403).length,
    /** The pages that could hold the data. */
    fewestRequests: [...issuePages, ...commentPages].reduce(
      (sum, count) => sum + count,
      pages(repoIds.length),
    ),
    /** One repository's pages of issues follow one another. */
    longestChain: Math.max(...issuePages),
    firstRowsMs: await timeOfNewest(EVERYTHING, FIRST_ROWS),
    openItemsMs: await timeOfNewest({ kind: "flag", flag: "open" }, OPEN_ITEMS),
  };
}

/** The issues to watch: those that can be among the first rows or open items, however ties fall. */
function likelyFirst({ github }: Harness) {
  const all = github
    .repos()
    .flatMap(({ id }) => github.issues(id))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const newest = (issues: typeof all, count: number) =>
    issues.filter(({ updatedAt }) => updatedAt >= (issues[count - 1]?.updatedAt ?? 0));
  const open = all.filter(({ state }) => state === "open");
  return [...newest(all, FIRST_ROWS), ...newest(open, OPEN_ITEMS)];
}
