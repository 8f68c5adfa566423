import { describe, expect, test } from "vitest";

import { HOUR, MINUTE } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const OPEN_LIST = "state=open";
const ref = (number) => ({ repoId: 1, number });
const open = (app, number) => app.clock.until(app.session.sync.refreshThread(ref(number)));

async function idle(options = {}) {
  const app = await syncedHarness({ repos: repositories(2, { issues: 12 }), ...options });
  await app.sync();
  await app.clock.advance(HOUR);
  app.github.resetLog();
  return app;
}

describe("an open issue that leaves its repository", () => {
  test("is right after the next sync, deleted or transferred, and idle syncs stay free", async () => {
    const app = await idle();
    app.github.deleteIssue(1, 1);
    app.github.transferIssue(1, 2, 2);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));

    await app.sync();
    app.github.resetLog();
    for (let count = 0; count < 3; count++) {
      await app.clock.advance(20 * MINUTE);
      await app.sync();
    }
    expect(app.github.quotaSpent()).toBe(0);
  });

  test("is noticed although a new one keeps the count the same", async () => {
    const app = await idle();
    app.github.deleteIssue(1, 1);
    app.github.createIssue(1);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("is noticed a quarter of an hour later where the lists lag", async () => {
    const app = await idle({ listLag: 8 * MINUTE });
    app.github.deleteIssue(1, 1);
    await app.sync();
    await app.clock.advance(15 * MINUTE);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("costs no listing when items are merely opened and closed", async () => {
    const app = await idle();
    app.github.editIssue(1, 1, { state: "closed" });
    app.github.createIssue(2);
    await app.sync();
    expect(app.github.requests(OPEN_LIST)).toEqual([]);
  });
});

test("a count of open items that is wrong for good is checked twice, and hides no deletion", async () => {
  const app = await idle();
  app.device.fetch = async (url, init) => {
    const response = await app.backend.fetch(url, init);
    if (!url.endsWith("/api/repos") || response.status !== 200) return response;
    const page = await response.json();
    page.openCounts[1] += 2;
    return Response.json(page, response);
  };
  for (let count = 0; count < 5; count++) {
    app.github.createIssue(1);
    await app.sync();
    await app.clock.advance(10 * MINUTE);
  }
  expect(app.github.requests(OPEN_LIST)).toHaveLength(2);

  app.github.deleteIssue(1, 1);
  await app.sync();
  expect(await inCache(app)).toEqual(onGitHub(app));
});

describe("a 404 on opening an issue", () => {
  test("drops it, where its repository still answers", async () => {
    const app = await idle();
    app.github.fail({ match: /issues\/1(\/|$)/, status: 404 });
    expect(await open(app, 1)).toEqual({ status: "deleted", reason: "unknown" });
    expect(app.cache.row(ref(1))).toBeUndefined();

    app.github.clearFaults();
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("keeps it, where the rights to the whole repository may be missing", async () => {
    const app = await idle();
    app.github.fail({ status: 404 });
    await expect(open(app, 1)).rejects.toMatchObject({ code: "not_found" });
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

describe("one lookup that fails", () => {
  test.each([
    ["a 410", { status: 410, message: "Gone" }],
    ["an empty redirect", { status: 301, headers: { location: "" } }],
    ["a redirect elsewhere", { status: 301, headers: { location: "https://example.invalid/" } }],
  ])("with %s drops that issue", async (_, failure) => {
    const app = await idle();
    app.github.deleteIssue(1, 1);
    app.github.fail({ match: /issues\/1$/, ...failure });
    await app.sync();
    expect(app.state.failures).toEqual([]);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test.each([
    ["an error", (github, match) => github.fail({ match, status: 500 })],
    ["a refusal", (github, match) => github.fail({ match, status: 403, message: "Forbidden" })],
    ["silence", (github, match) => github.hang({ match })],
  ])("with %s holds up no other, and is tried again later", async (_, fault) => {
    const app = await idle();
    for (let number = 1; number <= 10; number++) app.github.deleteIssue(1, number);
    fault(app.github, /issues\/(1|10)$/);
    await app.sync();
    expect(app.cache.issueCounts(1).total).toBe(4);
    expect(app.state).toMatchObject({ failures: [], done: 2 });

    app.github.clearFaults();
    await app.clock.advance(15 * MINUTE);
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

test("comments are not called whole while those of a transferred issue keep failing", async () => {
  const app = await syncedHarness({ repos: repositories(2, { issues: 30 }) });
  await app.clock.advance(HOUR);
  app.github.transferIssue(1, 1, 2);
  app.github.fail({ match: "/issues/31/comments", status: 404 });
  await app.sync();
  expect(app.session.sync.missingFrom([2])).toEqual(["comments"]);

  app.github.clearFaults();
  await app.clock.advance(HOUR);
  await app.sync();
  expect(app.session.sync.missingFrom()).toEqual([]);
});
