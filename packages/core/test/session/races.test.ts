import { describe, expect, test } from "vitest";

import { draftsOf } from "../../src/drafts/drafts";
import { MINUTE, SECOND } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";

const TARGET = { repoId: 1, issueNumber: 1 };
const REFRESH = "/login/oauth/access_token";
const tokenIn = (secret) => JSON.parse(secret).grant.token;

async function inUse() {
  const app = await syncedHarness({ repos: repositories(2) });
  draftsOf(app.session).edit(TARGET, { body: "Unsent" });
  return app;
}

/** Starts a sign-in and approves it, and returns before the app has heard of that. */
async function approveAnother(app) {
  const done = app.client.signIn();
  await app.clock.settle();
  app.github.approve();
  return { done };
}

/** Relaunches with a keychain in which each write first waits for `beforeWrite`. */
async function relaunchWith(app, beforeWrite) {
  const { device } = app;
  app.restart({
    secrets: {
      read: async () => device.secret,
      write: async (secret) => void (await beforeWrite(secret), (device.secret = secret)),
      clear: async () => void (device.secret = null),
    },
  });
  await app.clock.settle();
}

describe("during Sign in again", () => {
  test("a sign-out stands, and both tokens end", async () => {
    const app = await inUse();
    const tokens = [tokenIn(app.device.secret)];
    await relaunchWith(app, async (secret) => {
      tokens.push(tokenIn(secret));
      void app.client.signOut();
    });
    await app.clock.until((await approveAnother(app)).done);
    await app.clock.advance(MINUTE);
    expect([app.client.session(), app.device.secret]).toEqual([null, null]);
    expect(app.device.storage.values()).toEqual([]);
    expect(tokens.map(app.github.isTokenValid)).toEqual([false, false]);
  });

  test("a kill before the new grant is stored leaves the old one working", async () => {
    const app = await inUse();
    await relaunchWith(app, () => new Promise(() => {}));
    await approveAnother(app);
    await app.clock.advance(MINUTE);
    app.restart();
    await app.sync();
    expect(app.state).toMatchObject({ done: 2, error: null });
  });

  test("the old sign-in may expire while the code waits", async () => {
    const app = await inUse();
    const done = app.client.signIn();
    await app.clock.settle();
    app.github.revokeTokens();
    await app.sync();
    expect([app.client.session(), app.client.signIn$.peek().step]).toEqual([null, "waiting"]);
    app.github.approve();
    await app.clock.until(done);
    expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
  });

  test("an expiry that is dealt with late does not forget the new sign-in", async () => {
    const app = await inUse();
    const { api } = app.session;
    const { destroy } = app.device.storage;
    const slowWipe = Promise.withResolvers();
    app.device.storage.destroy = (prefix) => slowWipe.promise.then(() => destroy(prefix));
    app.github.revokeTokens();
    const release = app.github.hang({ match: "GET /user", times: 1 });
    void api.viewer().catch(() => {});
    const { done } = await approveAnother(app);
    const clearing = app.client.clearCache();
    await app.clock.advance(6 * SECOND);
    release();
    await app.clock.advance(SECOND);
    slowWipe.resolve();
    await app.clock.until(Promise.all([clearing, done]));
    await app.clock.settle();

    app.restart();
    await app.sync();
    expect(app.state).toMatchObject({ done: 2, error: null });
  });
});

test("a refresh of the token that is rate-limited pauses sync, and signs nobody out", async () => {
  const app = await inUse();
  app.github.expireTokens();
  app.github.fail({ match: REFRESH, status: 429, times: 1 });
  await app.sync();
  expect(app.state.pausedUntil).toBeGreaterThan(app.clock.now());
  await app.clock.advance(2 * MINUTE);
  await app.sync();
  expect(app.state).toMatchObject({ pausedUntil: null, error: null, done: 2 });
});

test("a sign-out that GitHub missed is not mentioned after the next sign-in", async () => {
  const app = await inUse();
  app.setOnline(false);
  await app.clock.until(app.client.signOut());
  await app.clock.advance(SECOND);
  app.setOnline(true);
  await app.signIn();
  expect(app.client.revokeUrl$.peek()).toBeNull();
});
