import { setImmediate } from "node:timers/promises";

import { describe, expect, it } from "vitest";

import { attachmentUrl } from "../src/assets/attachments";
import { ORIGIN, setUp, START } from "./harness";

const WEB = `${ORIGIN}/demo/web/login`;
const ISSUE = "/repositories/1/issues/1";
const world = (repo = {}, options = {}) =>
  setUp({
    repos: [{ name: "a/b", issues: [{ comments: ["Hi"] }], ...repo }, { name: "a/c" }],
    ...options,
  });

describe("sign-in", () => {
  async function started() {
    const github = setUp();
    const headers = { accept: "application/json", "content-type": "application/json" };
    const post = (path, json) =>
      github.get(WEB + path, { headers, json: { client_id: "id", ...json } });
    const { device_code, user_code } = await post("/device/code", { scope: "repo read:org" });
    const grant_type = "urn:ietf:params:oauth:grant-type:device_code";
    return {
      ...github,
      headers,
      post,
      user_code,
      poll: () => post("/oauth/access_token", { device_code, grant_type }),
    };
  }

  it("slows a hasty poller, then grants an expiring token that refreshes once", async () => {
    const { poll, post, call, status, clock, user_code } = await started();
    expect((await poll()).error).toBe("authorization_pending");
    expect(await poll()).toMatchObject({ error: "slow_down", interval: 6 });
    await call(`${WEB}/device`, { method: "POST", body: `user_code=${user_code}&answer=approve` });
    const { access_token, refresh_token, scope } = await poll();
    expect(scope).toBe("repo,read:org");
    clock.advance(8 * 3_600_000);
    expect(await status("/user", { token: access_token })).toBe(401);
    const refresh = (secret = {}) =>
      post("/oauth/access_token", { grant_type: "refresh_token", refresh_token, ...secret });
    expect(await status("/user", { token: (await refresh()).access_token })).toBe(200);
    expect((await refresh()).error).toBe("incorrect_client_credentials");
    expect((await refresh({ client_secret: "shh" })).error).toBe("bad_refresh_token");
  });

  it("keeps a code as text on its page, and refuses broken JSON", async () => {
    const { call, status, headers } = await started();
    expect(await (await call(`${WEB}/device?user_code="><script>`)).text()).not.toContain(
      "<script>",
    );
    expect(await status(`${WEB}/device`, { method: "POST", headers, body: "{" })).toBe(400);
  });
});

describe("changes", () => {
  it("move updated_at late for a comment, and not for its deletion", async () => {
    const { controls, clock } = world({}, { commentLag: 2000 });
    const { id } = controls.addComment(1, 1, "New");
    expect(controls.issue(1, 1).updatedAt).toBeLessThan(START);
    clock.advance(9000);
    controls.deleteComment(1, id);
    expect(controls.issue(1, 1)).toMatchObject({ updatedAt: START + 2000, commentCount: 1 });
  });

  it("leave redirects and 410s behind", async () => {
    const { controls, call, status } = world();
    controls.renameRepo(1, "a/z");
    expect(await status("/repos/a/b/issues/1", { method: "PATCH", json: {} })).toBe(307);
    controls.transferIssue(1, 1, 2);
    expect((await call(ISSUE)).headers.get("location")).toMatch(/repositories\/2\/issues\/1$/);
    controls.deleteIssue(2, 1);
    expect(await status("/repositories/2/issues/1")).toBe(410);
  });

  it("need rights: labels are dropped silently, closing is refused", async () => {
    const { get, status } = world({ role: "pull" });
    const json = { title: "New", labels: ["bug"] };
    expect(await get("/repositories/1/issues", { json })).toMatchObject({ number: 2, labels: [] });
    expect(await status(ISSUE, { method: "PATCH", json: { state: "closed" } })).toBe(403);
  });
});

describe("traffic", () => {
  it("meets both kinds of limit, each of which passes", async () => {
    const { call, status, clock } = world({}, { pointsPerMinute: 2, hourlyLimit: 2 });
    await Promise.all([call(ISSUE), call(ISSUE)]);
    expect((await call(ISSUE)).headers.get("retry-after")).toBe("60");
    clock.advance(60_000);
    const refused = await call(ISSUE);
    expect([refused.status, refused.headers.get("x-ratelimit-remaining")]).toEqual([403, "0"]);
    clock.advance(3_600_000);
    expect(await status(ISSUE)).toBe(200);
  });

  it("takes a call halfway through its latency, and replies at the end", async () => {
    const { call, clock, controls } = world({}, { latency: 100 });
    let status = null;
    void call(`${ISSUE}/comments`, { json: { body: "ok" } }).then(
      (reply) => (status = reply.status),
    );
    async function after(ms) {
      clock.advance(ms);
      await setImmediate();
      return [controls.comments(1).length, status];
    }
    expect(await after(49)).toEqual([1, null]);
    expect(await after(1)).toEqual([2, null]);
    expect(await after(49)).toEqual([2, null]);
    expect(await after(1)).toEqual([2, 201]);
  });

  it("can lose a reply after the write took effect", async () => {
    const { call, controls } = world();
    controls.loseReply({ match: "POST", times: 1 });
    await expect(call(`${ISSUE}/comments`, { json: { body: "ok" } })).rejects.toThrow(
      "fetch failed",
    );
    expect(controls.comments(1)).toHaveLength(2);
  });
});

it("signs private images for five minutes", async () => {
  const { get, status, clock } = world({ issues: [{ body: `![](${attachmentUrl("x")})` }] });
  const { body_html } = await get(ISSUE, {
    headers: { accept: "application/vnd.github.full+json" },
  });
  const [, url] = body_html.match(/src="([^"]+)"/);
  expect(await status(url)).toBe(200);
  clock.advance(300_000);
  expect(await status(url)).toBe(404);
});
