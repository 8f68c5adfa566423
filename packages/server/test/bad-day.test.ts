import { createHttpApi } from "@issue-client/core/api/http-api";
import { createHttpTransport } from "@issue-client/core/api/transport";
import { describe, expect, test } from "vitest";

import { createManualClock } from "../../core/test/support/manual-clock";
import { signedInTo } from "./support/signed-in";

function setUp(options = {}) {
  const clock = createManualClock();
  const issues = Array.from({ length: 30 }, () => ({ comments: ["A"], isPullRequest: true }));
  const { backend, github, token } = signedInTo([{ name: "a/b", issues }], { clock, ...options });
  const http = createHttpTransport({ ...backend, clock });
  const as = (who) => (call) => clock.until(http({ ...call, token: who }));
  return {
    clock,
    github,
    send: as(token),
    api: createHttpApi(as(token)),
    apiAs: (who) => createHttpApi(as(who)),
  };
}

const outcomeOf = (call) =>
  call.then(
    () => "ok",
    ({ code }) => code,
  );

test("GitHub's response time comes with a reply, a 304, a failure and a timeout", async () => {
  const { send, github } = setUp({ latency: 400 });
  const call = { method: "GET", path: "/repos/1/labels" };
  const first = await send(call);
  const replies = [first, await send({ ...call, etag: first.etag })];
  github.fail({ times: 1 });
  replies.push(await send(call));
  github.hang();
  replies.push(await send(call));
  expect(replies.map(({ status, responseTime }) => [status, responseTime])).toEqual([
    [200, 400],
    [304, 400],
    [502, 400],
    [504, 12_000],
  ]);
});

test("an ETag holds only for the token that got it", async () => {
  const { api, apiAs, github } = setUp();
  const { etag } = await api.issues(1);
  expect((await api.issues(1, { etag })).data).toBeNull();
  expect((await apiAs(github.issueToken().token).issues(1, { etag })).data).not.toBeNull();
});

test("a new token is refused at first, and a valid one now and then", async () => {
  const { api, clock, github } = setUp({ newTokenDelay: 2000 });
  expect(await outcomeOf(api.viewer())).toBe("unauthorized");
  await clock.advance(2000);
  github.refuseToken({ skip: 1, times: 1 });
  const outcomes = [];
  for (let count = 0; count < 3; count++) outcomes.push(await outcomeOf(api.viewer()));
  expect(outcomes).toEqual(["ok", "unauthorized", "ok"]);
});

test("lists lag behind a change that a lookup shows at once", async () => {
  const { api, clock, github } = setUp({ listLag: 60_000 });
  const since = new Date(clock.now() - 1000).toISOString();
  github.addComment(1, 1, "New");
  github.addLineComment(1, 1, "New");
  async function listed() {
    const counts = [];
    for (const list of [api.issues, api.commentFeed, api.lineCommentFeed]) {
      counts.push((await list(1, { since })).data.items.length);
    }
    return counts;
  }
  expect(await listed()).toEqual([0, 0, 0]);
  expect((await api.issue({ repoId: 1, number: 1 })).issue.commentCount).toBe(2);
  await clock.advance(60_000);
  expect(await listed()).toEqual([1, 1, 1]);
});

test("a page fails until a smaller one is asked for", async () => {
  const { api, github } = setUp();
  github.failPagesOver(25, { match: "/comments" });
  const outcomes = [await outcomeOf(api.issues(1))];
  for (const pageSize of [100, 50, 25])
    outcomes.push(await outcomeOf(api.commentFeed(1, { pageSize })));
  expect(outcomes).toEqual(["ok", "upstream", "upstream", "ok"]);
});

test("a share of calls fails, the same ones for one seed", async () => {
  async function failures(seed) {
    const { api, github } = setUp();
    github.fail({ status: 502, share: 0.2, seed });
    const failed = [];
    for (let index = 0; index < 100; index++) {
      if ((await outcomeOf(api.viewer())) !== "ok") failed.push(index);
    }
    return failed;
  }
  const first = await failures(1);
  expect(Math.abs(first.length - 20)).toBeLessThan(10);
  expect(await failures(1)).toEqual(first);
  expect(await failures(2)).not.toEqual(first);
});

test("a minute's response times are limited", async () => {
  const { api, clock } = setUp({ latency: 1000, responseTimePerMinute: 3000 });
  for (let count = 0; count < 3; count++) await api.viewer();
  const refusal = await api.viewer().catch((error) => error);
  expect(refusal).toMatchObject({ code: "rate_limited", retryAfter: 57 });
  await clock.advance(refusal.retryAfter * 1000);
  expect(await outcomeOf(api.viewer())).toBe("ok");
});

describe("a GraphQL query", () => {
  async function asker(options) {
    const app = setUp(options);
    const nodeIds = (await app.api.issues(1)).data.items.map(({ nodeId }) => nodeId);
    const ask = (size) => app.api.details({ nodeIds: nodeIds.slice(0, size), withProjects: false });
    return { ...app, ask };
  }

  test("times out by its size, at a price, and is told from a passing failure", async () => {
    const { ask, github } = await asker({ queryTimePerItem: 500 });
    expect(await outcomeOf(ask(25))).toBe("timeout");
    expect(github.quotaSpent("graphql")).toBeGreaterThan(50);
    github.fail({ status: 502, times: 1 });
    expect([await outcomeOf(ask(12)), await outcomeOf(ask(12))]).toEqual(["upstream", "ok"]);
  });

  test("meets a secondary limit under status 200", async () => {
    const { ask, github } = await asker({ pointsPerMinute: 1 });
    await ask(1);
    await expect(ask(1)).rejects.toMatchObject({ code: "rate_limited", retryAfter: 60 });
    expect(github.requests("/graphql").map(({ status }) => status)).toEqual([200, 200]);
  });
});
