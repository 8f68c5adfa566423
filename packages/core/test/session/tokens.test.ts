import { describe, expect, test } from "vitest";

import { HOUR, SECOND } from "../../src/scheduling/clock";
import { draftsOf } from "../../src/drafts/drafts";
import { EVERYTHING } from "../../src/filter/filter";
import { syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const REFRESH = "/login/oauth/access_token";
const TARGET = { repoId: 1, issueNumber: 1 };
const never = () => new Promise(() => {});
const refusals = (app) => app.github.requests().filter(({ status }) => status === 401);

async function signedIn(options = {}) {
  const app = await syncedHarness({ repos: repositories(12), ...options });
  app.github.resetLog();
  return app;
}

describe("at launch", () => {
  test("the cache is there before the keychain or any request answers", async () => {
    const app = await signedIn();
    const { syncedAt } = app.state;
    app.restart({ fetch: never, secrets: { read: never, write: never, clear: never } });
    expect(app.state).toMatchObject({ browsable: true, syncedAt });
    expect(await app.cache.count(EVERYTHING)).toBe(36);
  });

  test("a keychain that is locked for a while signs nobody out", async () => {
    const app = await signedIn();
    let locked = true;
    const read = async () => (locked ? Promise.reject(new Error("Locked")) : app.device.secret);
    app.restart({ secrets: { read, write: never, clear: never } });
    await app.sync();
    locked = false;
    await app.sync();
    expect(app.state).toMatchObject({ offline: false, done: 12 });
  });

  test("a new browser tab asks for sign-in, and spoils neither the cache nor the first tab", async () => {
    const app = await signedIn();
    const { secret } = app.device;
    app.device.secret = null;
    app.restart();
    await app.clock.settle();
    expect(app.client.session()).toBeNull();
    expect(app.client.signIn$.peek()).toEqual({ step: "idle", expired: false });

    app.device.secret = secret;
    app.restart();
    await app.sync();
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("one tab's grant is never used for the account that another tab signed in", async () => {
    const app = await signedIn();
    const { secret } = app.device;
    app.device.secret = null;
    app.restart();
    await app.clock.settle();
    await app.signIn("someone-else");

    app.device.secret = secret;
    app.restart();
    await app.clock.settle();
    expect(app.client.session()).toBeNull();
  });

  test("a backend in the other mode leads to sign-in, and the caches stay apart", async () => {
    const app = await signedIn();
    app.device.fetch = async (url, init) => {
      const response = await app.backend.fetch(url, init);
      if (!/\/(health|me)$/.test(url)) return response;
      return Response.json({ ...(await response.json()), mode: "github" });
    };
    app.restart();
    await app.clock.settle();
    expect(app.client.session()).toBeNull();
    await app.signIn();
    expect(await app.cache.count(EVERYTHING)).toBe(0);

    app.device.fetch = app.backend.fetch;
    app.restart();
    await app.clock.settle();
    await app.signIn();
    expect(await app.cache.count(EVERYTHING)).toBe(36);
  });

  test("a grant that outlived a reinstall is cleared", async () => {
    const app = await signedIn();
    await app.device.storage.destroy("");
    app.restart();
    await app.clock.settle();
    expect([app.client.session(), app.device.secret]).toEqual([null, null]);
  });
});

describe("an expired token", () => {
  test("is refreshed once for all calls, and the new one is kept", async () => {
    const app = await signedIn({ latency: 100 });
    await app.clock.advance(HOUR);
    app.github.before({ match: "/issues?", times: 1 }, () => app.github.expireTokens());
    await app.sync();
    expect(app.github.requests(REFRESH)).toHaveLength(1);
    // Those in flight, and one second try.
    expect(refusals(app).length).toBeLessThanOrEqual(5);
    expect(app.state).toMatchObject({ done: 12, failures: [] });

    app.restart();
    await app.sync();
    expect(app.github.requests(REFRESH)).toHaveLength(1);
  });

  test("is not sent again while the refresh cannot get through", async () => {
    const app = await signedIn();
    await app.clock.advance(9 * HOUR);
    const clear = app.github.disconnect({ match: REFRESH });
    await app.sync();
    await app.sync();
    expect(app.state.offline).toBe(true);
    clear();
    await app.sync();
    expect(refusals(app)).toHaveLength(2);
    expect(app.state).toMatchObject({ offline: false, syncedAt: app.clock.now() });
  });

  test("does not make a write happen twice", async () => {
    const app = await signedIn();
    app.github.expireTokens();
    await app.session.api.createComment({ repoId: 1, number: 1 }, { body: "Once" });
    expect(app.github.comments(1).filter(({ body }) => body === "Once")).toHaveLength(1);
  });
});

describe.each([
  ["that expires", {}],
  ["that never expires", { tokenLifetime: null }],
])("a passing 401 for a token %s", (_, options) => {
  test("costs neither the sign-in nor a refresh when it comes once", async () => {
    const app = await signedIn(options);
    app.github.fail({ match: "/user/repos", status: 401, times: 1 });
    await app.sync();
    expect(app.state).toMatchObject({ done: 12, error: null, failures: [] });
    expect(app.github.requests(REFRESH)).toEqual([]);
  });

  test("is outlasted for a few seconds, by one call on behalf of all", async () => {
    const app = await signedIn({ ...options, latency: 50 });
    app.github.before({ match: "/issues?", times: 1 }, () => {
      app.clock.after(4 * SECOND, app.github.fail({ match: "/repos", status: 401 }));
    });
    await app.sync();
    expect(app.state).toMatchObject({ done: 12, error: null, failures: [] });
    expect(refusals(app).length).toBeLessThanOrEqual(8);
  });
});

describe.each([
  ["a revoked grant", {}, (github) => github.revokeTokens()],
  [
    "a revoked token that had no refresh token",
    { tokenLifetime: null },
    (github) => github.revokeTokens(),
  ],
  [
    "a 401 that a refresh does not cure",
    {},
    (github) => github.fail({ match: "/repos", status: 401 }),
  ],
])("%s", (_, options, refuse) => {
  test("halts the sync, clears the token and leads to sign-in with everything kept", async () => {
    const app = await signedIn(options);
    const old = app.session;
    draftsOf(old).edit(TARGET, { body: "Half" });
    app.github.before({ match: "/issues?", times: 1 }, () => refuse(app.github));
    await app.sync();

    expect([app.client.session(), app.device.secret]).toEqual([null, null]);
    expect(app.client.signIn$.peek()).toEqual({ step: "idle", expired: true });
    expect(refusals(app).length).toBeLessThanOrEqual(9);
    draftsOf(old).edit(TARGET, { body: "Half a thought" });
    draftsOf(old).flush();

    app.github.clearFaults();
    app.restart();
    expect(app.client.session()).toBeNull();
    await app.signIn();
    expect(app.state.browsable).toBe(true);
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(draftsOf(app.session).get(TARGET).body).toBe("Half a thought");
    await expect(old.api.viewer()).rejects.toMatchObject({ code: "unauthorized" });
  });
});

test("a 403 on a write is passed on, and signs nobody out", async () => {
  const app = await signedIn();
  app.github.fail({ match: "PATCH", status: 403, message: "Must have admin rights" });
  const closing = app.session.api.updateIssue({ repoId: 1, number: 1 }, { state: "closed" });
  await expect(closing).rejects.toMatchObject({ code: "forbidden" });
  expect(app.state).toMatchObject({ pausedUntil: null, offline: false });
});
