import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE, SECOND } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { START } from "../support/manual-clock";
import { repositories, repository } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const LOOKUP = /\/issues\/\d+$/;
const THREAD = /\/issues\/\d+\/comments/;
const ref = (number) => ({ repoId: 1, number });

/** Synced twice, so that every address has its ETag. */
async function idle(options = {}) {
  const app = await syncedHarness({ repos: repositories(2), ...options });
  await app.sync();
  await app.clock.advance(5 * MINUTE);
  app.github.resetLog();
  return app;
}

describe.each([true, false])("where `since` includes its own second: %s", (sinceInclusive) => {
  test("new and edited issues and comments arrive, without a request for each thread", async () => {
    const app = await idle({ sinceInclusive });
    app.github.createIssue(1, { title: "New" });
    app.github.editIssue(1, 1, { state: "closed", labels: ["bug"] });
    app.github.addComment(1, 2, "More");
    app.github.editComment(1, app.github.comments(1)[0].id, "Edited");
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(app.github.requests(THREAD)).toEqual([]);
  });

  test("hundreds of items that share one second all arrive", async () => {
    const at = { createdAt: START - DAY, updatedAt: START - DAY };
    const issues = Array.from({ length: 350 }, () => ({
      ...at,
      comments: [{ body: "Same", ...at }],
    }));
    const app = await syncedHarness({ repos: [{ name: "acme/a", issues }], sinceInclusive });
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(app.github.requests(THREAD)).toEqual([]);
  });
});

describe("the issue cursor", () => {
  test("is the newest update seen, and requests start a quarter of an hour before it", async () => {
    const app = await idle();
    await app.sync();
    const [{ query, status }] = app.github.requests("/1/issues?");
    expect(query).toMatchObject({ since: "2027-01-05T08:45:00Z", per_page: "100", state: "all" });
    expect(status).toBe(304);
    expect(app.github.requests("/repositories/1/")).toHaveLength(1);
  });

  test("misses nothing that changes during a long walk", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 300, comments: 0 })] });
    await app.signIn();
    app.github.configure({ latency: 10 * SECOND, responseTimePerMinute: Infinity });
    app.github.before({ match: "/issues?", skip: 1, times: 1 }, () => {
      app.github.editIssue(1, 5, { title: "Jumped ahead" });
      app.github.editIssue(1, 300, { title: "Was stored already" });
    });
    await app.sync();
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("is not carried away by an issue dated in the future", async () => {
    const app = await idle({
      repos: [{ name: "acme/a", issues: [{ updatedAt: START + DAY }, {}] }],
    });
    app.github.editIssue(1, 2, { title: "Later" });
    await app.sync();
    expect(app.cache.row(ref(2)).title).toBe("Later");
  });

  test("catches an update that GitHub stamps late", async () => {
    const app = await idle({ commentLag: 2 * SECOND });
    app.github.addComment(1, 1, "Late");
    await app.sync();
    await app.clock.advance(5 * SECOND);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

describe("an interrupted first sync", () => {
  async function interrupted() {
    const app = createHarness({ repos: [repository("acme/a", { issues: 600, comments: 2 })] });
    await app.signIn();
    app.github.hang({ match: "/issues?", skip: 4 });
    app.github.hang({ match: "/issues/comments", skip: 8 });
    void app.session.sync.run();
    await app.clock.settle();
    app.restart();
    await app.clock.advance(HOUR);
    app.github.clearFaults();
    await app.clock.settle();
    app.github.resetLog();
    return app;
  }

  test("resumes where it stopped, and then catches up", async () => {
    const app = await interrupted();
    app.github.editIssue(1, 600, { title: "Changed meanwhile" });
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(app.github.requests("/issues?")).toHaveLength(3);
    expect(app.github.requests("/issues/comments").length).toBeLessThan(10);
  });

  test("starts over when GitHub no longer takes the page's cursor", async () => {
    const app = await interrupted();
    app.github.fail({ match: "after=", status: 422, times: 1 });
    await app.sync();
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

describe("the comment feed", () => {
  test("is read past GitHub's depth cap", async () => {
    const repos = [repository("acme/a", { issues: 100, comments: 9 })];
    const app = await syncedHarness({ repos, commentFeedDepth: 200 });
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(app.github.requests(THREAD)).toEqual([]);
  });

  test("skips nothing when an earlier comment is edited between two pages", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 50, comments: 5 })] });
    await app.signIn();
    app.github.before({ match: "/issues/comments", skip: 1, times: 1 }, () =>
      app.github.editComment(1, app.github.comments(1)[0].id, "Edited"),
    );
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(app.github.requests(THREAD).map(({ path }) => path)).toEqual([
      "/repositories/1/issues/1/comments",
    ]);
  });

  test("brings an edit that moved no issue within the hour", async () => {
    const app = await idle();
    app.github.editComment(1, app.github.comments(1)[0].id, "Edited");
    await app.clock.advance(55 * MINUTE);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

describe("a comment count that differs from the cache's", () => {
  test("replaces the thread, so that a deleted comment goes", async () => {
    const app = await idle();
    app.github.deleteComment(1, app.github.issue(1, 1).comments[0].id);
    app.github.addComment(1, 1, "Instead");
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("brings the old comments of an issue that was transferred in", async () => {
    const app = await idle({
      repos: [repository("acme/a"), repository("acme/b", { age: 9 * DAY })],
    });
    app.github.transferIssue(2, 1, 1);
    await app.sync();
    expect(await inCache(app, [1])).toEqual(onGitHub(app, [1]));
  });

  test("brings them also when a deleted comment makes the counts agree", async () => {
    const app = await idle({
      repos: [repository("acme/a", { comments: 10 }), repository("acme/b", { comments: 2 })],
    });
    const [{ id }] = app.github.issue(2, 1).comments;
    app.github.editComment(2, id, "Recent enough for the feed");
    app.github.addComment(1, 1, "A reason to read the feed");
    app.github.before({ match: "issues/comments", times: 1 }, () =>
      app.github.transferIssue(2, 1, 1),
    );
    await app.sync();
    app.github.deleteComment(1, id);
    await app.sync();
    expect(await inCache(app, [1])).toEqual(onGitHub(app, [1]));
  });

  test("is tried only once when it never resolves", async () => {
    const app = await idle({
      repos: [{ name: "acme/a", issues: [{ comments: ["One"], commentCount: 2 }] }],
    });
    app.github.createIssue(1);
    app.restart();
    await app.sync();
    expect(app.github.requests(THREAD)).toEqual([]);
  });
});

describe("the weekly listing", () => {
  async function aWeekLater(options) {
    const app = await idle(options);
    await app.clock.advance(7 * DAY);
    return app;
  }

  test("finds renamed labels and closed issues that left, which `since` hides", async () => {
    const app = await idle({ repos: repositories(2, { issues: 9, state: "closed" }) });
    app.github.editIssue(1, 4, { labels: ["bug"] });
    await app.clock.advance(HOUR);
    app.github.editIssue(1, 9, { title: "Newest" });
    await app.sync();
    app.github.deleteIssue(1, 1);
    app.github.transferIssue(1, 2, 2);
    app.github.deleteComment(1, app.github.issue(1, 3).comments[0].id);
    app.github.renameLabel(1, "bug", "defect");
    await app.sync();
    expect(app.cache.issueCounts(1).total).toBe(9);

    await app.clock.advance(7 * DAY);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("keeps an issue that it lacks only because it was updated meanwhile", async () => {
    const app = await aWeekLater({ repos: [repository("acme/a", { issues: 250 })] });
    app.github.before({ match: "after=", times: 1 }, () =>
      app.github.editIssue(1, 7, { title: "Jumped ahead" }),
    );
    await app.sync();
    expect(app.github.requests(LOOKUP)).toHaveLength(1);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("resumes after a restart, and still knows what was missing before it", async () => {
    const app = await aWeekLater({
      repos: [repository("acme/a", { issues: 450, state: "closed" })],
    });
    app.github.deleteIssue(1, 400);
    app.github.deleteIssue(1, 20);
    app.github.disconnect({ match: "after=", skip: 2, times: 1 });
    await app.sync();
    app.restart();
    app.github.resetLog();
    await app.sync();
    expect(app.github.requests("after=")).toHaveLength(2);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("waits while less than half of the quota is left", async () => {
    const app = await aWeekLater({ repos: repositories(1, { state: "closed" }) });
    app.github.deleteIssue(1, 1);
    app.github.setQuota(2400);
    await app.sync();
    expect(app.cache.row(ref(1))).toBeDefined();
    await app.clock.advance(HOUR + SECOND);
    await app.sync();
    expect(app.cache.row(ref(1))).toBeUndefined();
  });
});

describe("opening a thread", () => {
  const refresh = (app, number) => app.clock.until(app.session.sync.refreshThread(ref(number)));

  test("replaces the issue and all pages of its comments", async () => {
    const app = await idle({ repos: [repository("acme/a", { issues: 1, comments: 150 })] });
    app.github.deleteComment(1, app.github.comments(1)[3].id);
    app.github.editComment(1, app.github.comments(1)[120].id, "Edited");
    app.github.addComment(1, 1, "New");
    expect(await refresh(app, 1)).toEqual({ status: "current" });
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("drops an issue that was deleted or transferred", async () => {
    const app = await idle();
    app.github.deleteIssue(1, 1);
    app.github.transferIssue(1, 2, 2);
    expect(await refresh(app, 1)).toEqual({ status: "deleted", reason: "deleted" });
    expect(await refresh(app, 2)).toEqual({
      status: "transferred",
      to: { repoName: "acme/r001", number: 4 },
    });
    expect(await inCache(app, [1])).toEqual(onGitHub(app, [1]));
  });

  test("does not undo what a sync stored while its answer was on the way", async () => {
    const app = await idle();
    let deliver;
    app.device.fetch = async (url, init) => {
      const response = await app.backend.fetch(url, init);
      if (url.endsWith("/1-1/comments")) await new Promise((resolve) => (deliver = resolve));
      return response;
    };
    const refreshing = app.session.sync.refreshThread(ref(1));
    await app.clock.advance(2 * SECOND);
    app.github.editComment(1, app.github.issue(1, 1).comments[0].id, "Edited");
    app.github.addComment(1, 1, "New");
    await app.sync();
    deliver();
    await refreshing;
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("goes ahead of a running sync", async () => {
    const app = await idle({ repos: repositories(60) });
    app.github.configure({ latency: SECOND });
    void app.session.sync.run();
    await app.clock.advance(2.5 * SECOND);
    const start = app.clock.now();
    await refresh(app, 1);
    expect(app.clock.now() - start).toBeLessThanOrEqual(2 * SECOND);
    expect(app.state.running).toBe(true);
  });
});
