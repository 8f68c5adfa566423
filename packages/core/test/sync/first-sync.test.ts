import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { readDump } from "@issue-client/stand-in/dump/read";
import { lineCommentsOf } from "@issue-client/stand-in/world/records";
import { describe, expect, test } from "vitest";

import { ALL_SCOPES } from "../../src/filter/filter";
import { foldText } from "../../src/text/fold";
import { HOUR, MINUTE, SECOND } from "../../src/scheduling/clock";
import { measureFirstSync } from "../support/first-sync";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository, withPullRequests } from "../support/repositories";
import { discussionsInCache, discussionsOnGitHub, inCache, onGitHub } from "../support/truth";

const REAL_DUMP = fileURLToPath(new URL("../../../../../shared/data/gui.json", import.meta.url));
const isRest = ({ path }) => !path.startsWith("/login") && path !== "/graphql";

const SOURCES = [
  {
    name: "a generated repository",
    load: () =>
      withPullRequests(repository("acme/big", { issues: 878, comments: 6 }), { replies: 4 }),
  },
  { name: "a real repository", load: () => readDump(REAL_DUMP), absent: !existsSync(REAL_DUMP) },
];

async function expectSearchEqualsScan({ github, cache }) {
  const texts = github.issues(github.repos()[0].id).map((issue) => {
    const posts = [issue, ...issue.comments, ...issue.reviews, ...lineCommentsOf(issue)];
    return [issue.title, ...posts.map(({ body }) => body ?? "")].map(foldText);
  });
  for (const text of ["code 3", "looks right", "nit", "tested ack", "const"]) {
    const matches = texts.filter((parts) => parts.some((part) => part.includes(text)));
    const count = await cache.count({ kind: "text", text, scopes: ALL_SCOPES });
    expect([text, count]).toEqual([text, matches.length]);
  }
}

describe.each(SOURCES)("$name of 878 items", ({ load, absent }) => {
  test.skipIf(absent)(
    "takes at most 140 REST and 100 GraphQL requests, and from the second idle sync on no quota",
    async () => {
      const app = createHarness({ repos: [load()], latency: 100 });
      await app.signIn();
      await app.sync();
      await app.clock.advance(MINUTE);
      expect(await inCache(app)).toEqual(onGitHub(app));
      expect(await discussionsInCache(app)).toEqual(discussionsOnGitHub(app));
      expect(app.session.sync.missingFrom()).toEqual([]);
      const rest = app.github.requests(isRest);
      expect(rest.filter(({ path }) => !path.includes("/pulls/")).length).toBeLessThanOrEqual(110);
      expect(rest.length).toBeLessThanOrEqual(140);
      expect(app.github.requests("/graphql").length).toBeLessThanOrEqual(100);
      await expectSearchEqualsScan(app);

      await app.sync();
      await app.clock.advance(SECOND);
      app.github.resetLog();
      app.session.sync.setForeground(true);
      await app.clock.advance(HOUR + 11 * MINUTE);
      app.restart();
      await app.sync();
      expect(app.github.requests("/issues?")).toHaveLength(15);
      expect(app.github.requests("/issues/comments")).toHaveLength(1);
      expect([app.github.quotaSpent("core"), app.github.quotaSpent("graphql")]).toEqual([0, 0]);

      // No more than facts alone would take, at 50 open items a request every two hours.
      await app.clock.advance(5 * HOUR);
      await app.sync();
      await app.clock.advance(MINUTE);
      const { open } = app.cache.issueCounts(app.github.repos()[0].id);
      const refreshes = app.github.requests("/graphql").length;
      expect(refreshes).toBeGreaterThanOrEqual(open / 25);
      expect(refreshes).toBeLessThanOrEqual(3 * Math.ceil(open / 50));
    },
  );

  test.skipIf(absent)("brings the threads of the first rows in its first half", async () => {
    const { firstRowsMs, ms } = await measureFirstSync({ repos: [load()] });
    expect(firstRowsMs).toBeLessThan(ms / 2);
  });
});

test("a long first sync brings open threads in its first third, for a quarter more requests", async () => {
  const repos = repositories(3, { issues: 1000, comments: 8, state: "closed" });
  for (const { issues } of repos) for (let at = 0; at < 20; at++) issues[at * 50].state = "open";
  const sync = await measureFirstSync({ repos });
  expect(sync.firstRowsMs).toBeLessThanOrEqual(30 * SECOND);
  expect(sync.openItemsMs).toBeLessThanOrEqual(sync.ms / 3);
  expect(sync.requests).toBeLessThanOrEqual(1.35 * sync.fewestRequests);
});

describe("a first sync", () => {
  test("reports progress, and is browsable before it is synced", async () => {
    const app = createHarness({ repos: repositories(12), latency: 100 });
    await app.signIn();
    const states = [];
    app.session.sync.state$.onChange(({ value }) => states.push({ ...value }));
    await app.sync();

    expect(states[0]).toMatchObject({ running: true, total: null, browsable: false });
    expect(states[1]).toMatchObject({ done: 0, total: 12 });
    expect(states.find((state) => state.current).current).toBe("acme/r000");
    expect(states.find((state) => state.browsable)).toMatchObject({ done: 0, syncedAt: null });
    expect(app.state).toMatchObject({
      running: false,
      done: 12,
      progress: null,
      syncedAt: expect.any(Number),
    });
  });

  test("counts items and comments while one large repository is read", async () => {
    const repos = [repository("acme/a", { issues: 600, comments: 2 })];
    const app = createHarness({ repos, latency: 100 });
    await app.signIn();
    const seen = [];
    app.session.sync.state$.onChange(
      ({ value }) => value.progress && seen.push({ ...value.progress }),
    );
    await app.sync();

    const shares = seen.map(({ share }) => share);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(new Set(shares).size).toBeGreaterThan(12);
    expect(seen).toContainEqual({ items: 100, comments: 100, share: 200 / 1800 });
  });

  test("says it is synced only when every comment is stored, and does not wait for facts", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 250, comments: 3 })] });
    await app.signIn();
    app.github.hang({ match: "/graphql" });
    const release = app.github.hang({ match: "/issues/comments", skip: 3 });
    const running = app.session.sync.run();
    await app.clock.settle();
    expect(app.state).toMatchObject({ running: true, browsable: true, syncedAt: null });

    release();
    await running;
    expect(app.state).toMatchObject({ running: false, syncedAt: app.clock.now() });
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("lets a large repository be browsed after its newest 1,000 issues", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 1200, comments: 0 })] });
    await app.signIn();
    app.github.hang({ match: "/issues?", skip: 10 });
    void app.session.sync.run();
    await app.clock.settle();
    expect(app.state.browsable).toBe(true);
    expect((await inCache(app))[0].number).toBe(201);
  });

  test("does not give way to an empty list while issues are still to come", async () => {
    const app = createHarness({
      repos: [repository("acme/empty", { issues: 0 }), { ...repository("acme/full"), id: 7 }],
    });
    await app.signIn();
    app.github.hang({ match: "/7/issues" });
    void app.session.sync.run();
    await app.clock.settle();
    expect(app.state).toMatchObject({ done: 1, browsable: false });
  });

  test("is browsable for an account with no repositories", async () => {
    const app = await syncedHarness();
    expect(app.state).toMatchObject({ browsable: true, total: 0, syncedAt: app.clock.now() });
  });

  test("begins with the most recently active repositories", async () => {
    const repos = [4, 1, 3, 2].map((hours) => ({
      ...repository(`acme/r${hours}`, { age: hours * HOUR }),
      id: hours,
    }));
    const { github } = await syncedHarness({ repos });
    const order = github.requests("/issues?").map(({ path }) => path.split("/")[2]);
    expect(order).toEqual(["1", "2", "3", "4"]);
  });

  test("keeps four requests in flight for a single repository, and no more", async () => {
    const app = createHarness({
      repos: [repository("acme/a", { issues: 1500, comments: 6 })],
      latency: 100,
    });
    await app.signIn();
    const start = app.clock.now();
    await app.sync();
    const least = (app.github.requests(isRest).length / 4) * 100;
    expect(app.github.peakConcurrency()).toBe(4);
    expect(app.clock.now() - start).toBeLessThanOrEqual(1.25 * least);
  });

  test("asks for no comments where no issue has any", async () => {
    const { github } = await syncedHarness({ repos: repositories(2, { comments: 0 }) });
    expect(github.requests("/comments")).toEqual([]);
  });

  test("counts what exists as read and what follows as unread, however wrong the device's clock", async () => {
    const app = createHarness({ repos: [{ ...repository("acme/a"), id: 1 }] });
    app.device.clockError = 48 * HOUR;
    await app.signIn();
    await app.sync();
    await app.clock.advance(MINUTE);
    app.github.addComment(1, 2, { body: "News", author: "someone-else" });
    await app.sync();
    expect([1, 2, 3].map((number) => app.cache.row({ repoId: 1, number }).unread)).toEqual([
      false,
      true,
      false,
    ]);
  });
});
