import { describe, expect, test } from "vitest";

import { MINUTE, SECOND } from "../../src/scheduling/clock";
import { createHarness } from "../support/harness";

const POLL = "/login/oauth/access_token";
const stateOf = (app) => app.client.signIn$.peek();

async function waiting(options = {}) {
  const app = createHarness({ pollInterval: 5, ...options });
  const done = app.client.signIn();
  await app.clock.settle();
  return { app, finish: () => app.clock.until(done) };
}

describe("signing in", () => {
  test("shows the code, polls at GitHub's pace and keeps what was granted", async () => {
    const { app, finish } = await waiting({ grantedScopes: ["repo"] });
    expect(stateOf(app)).toEqual({
      step: "waiting",
      userCode: app.github.waitingCode(),
      verificationUri: expect.stringContaining("/login/device"),
    });
    await app.clock.advance(16 * SECOND);
    expect(app.github.requests(POLL)).toHaveLength(3);

    app.github.approve();
    await finish();
    expect(app.session.account).toMatchObject({
      mode: "demo",
      login: app.github.viewer,
      scopes: ["repo"],
    });
    expect(app.client.sessionRevision$.peek()).toBe(1);
  });

  test("slows down when told to", async () => {
    const { app } = await waiting();
    const start = app.clock.now();
    app.github.slowDown();
    await app.clock.advance(26 * SECOND);
    expect(app.github.requests(POLL).map(({ at }) => (at - start) / SECOND)).toEqual([5, 15, 25]);
  });

  test.each([
    ["denied", (github) => github.deny()],
    ["expired", (github) => github.expireCode()],
  ])("says that it was %s, and a retry gets a new code", async (word, answer) => {
    const { app, finish } = await waiting();
    answer(app.github);
    await finish();
    expect(stateOf(app)).toEqual({ step: "failed", message: expect.stringContaining(word) });
    expect(app.client.session()).toBeNull();

    await app.signIn();
    expect(app.github.requests("/login/device/code")).toHaveLength(2);
  });

  test("outlasts a lost connection, but not the code", async () => {
    const { app, finish } = await waiting();
    app.device.online = false;
    await app.clock.advance(14 * MINUTE);
    expect(stateOf(app).step).toBe("waiting");
    await finish();
    expect(stateOf(app).message).toContain("expired");
  });

  test("survives one failure to learn who approved", async () => {
    const { app, finish } = await waiting();
    app.github.fail({ match: /GET \/user$/, times: 1 });
    app.github.approve();
    await finish();
    expect(app.client.session()).not.toBeNull();
  });

  test("outlasts the 401s that a new token can get at first", async () => {
    const { app, finish } = await waiting();
    app.github.fail({ match: /GET \/user$/, status: 401, times: 2 });
    app.github.approve();
    await finish();
    expect(app.client.session()).not.toBeNull();
  });

  test("names the cause when it cannot start", async () => {
    const { app } = await waiting({ deviceFlowEnabled: false });
    expect(stateOf(app)).toEqual({
      step: "failed",
      message: expect.stringMatching(/device flow/i),
    });
  });

  test("stops polling when cancelled", async () => {
    const { app, finish } = await waiting();
    app.client.cancelSignIn();
    await finish();
    app.github.approve();
    await app.clock.advance(MINUTE);
    expect(app.github.requests(POLL)).toEqual([]);
    expect(stateOf(app)).toEqual({ step: "idle", expired: false });
  });

  test("revokes a grant that arrives after the cancel", async () => {
    const { app, finish } = await waiting();
    app.github.approve();
    app.github.before({ match: POLL }, () => app.client.cancelSignIn());
    await finish();
    await app.clock.settle();
    expect([app.client.session(), app.device.secret]).toEqual([null, null]);
    expect(app.github.requests("DELETE /applications")).toHaveLength(1);
  });

  test("runs once for a double tap", async () => {
    const { app } = await waiting();
    await app.signIn();
    expect(app.github.requests("/login/device/code")).toHaveLength(1);
  });

  test.each([0, 1, 2])(
    "on a disk that is full after %i writes says so and keeps no grant",
    async (writes) => {
      const { app, finish } = await waiting();
      app.device.storage.fillAfter(writes);
      app.github.approve();
      await finish();
      expect(stateOf(app).message).toContain("out of storage");
      expect(app.device.secret).toBeNull();
      app.restart();
      expect(app.client.session()).toBeNull();
    },
  );
});
