import { describe, expect, test, vi } from "vitest";

import { HOUR } from "../../src/scheduling/clock";
import { draftsOf } from "../../src/drafts/drafts";
import { EVERYTHING } from "../../src/filter/filter";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const TARGET = { repoId: 1, issueNumber: 1 };
const grantOf = (app) => JSON.parse(app.device.secret).grant;
const stored = (app) => app.device.storage.values();
const asText = (value) =>
  typeof value === "string" ? value : Buffer.from(value).toString("latin1");

/** On a phone, even a read puts the instance's name, and so the user's id, back on the disk. */
function readsAfterWipe(app) {
  const { storage } = app.device;
  const reads = [];
  let wiped = null;
  const watched = (open) => (name) =>
    new Proxy(open(name), {
      get(store, method) {
        if (wiped && name.startsWith(wiped)) reads.push(`${method} ${name}`);
        return store[method];
      },
    });
  const { small, bulk, destroy } = storage;
  storage.small = watched(small);
  storage.bulk = watched(bulk);
  storage.destroy = (prefix) => destroy((wiped = prefix));
  return reads;
}

async function inUse() {
  const app = await syncedHarness({ repos: repositories(3) });
  draftsOf(app.session).edit(TARGET, { body: "Unsent" });
  app.session.settings.set({ syncMinutes: 15, excludedRepoIds: [] });
  app.cache.readMarks.markUnread([{ repoId: 1, number: 2 }]);
  return app;
}

test("no token is in any stored value, address, state or log", async () => {
  const logs = ["log", "info", "warn", "error", "debug"].map((level) => vi.spyOn(console, level));
  const app = await inUse();
  const first = grantOf(app);
  app.github.expireTokens();
  app.github.fail({ match: "/2/issues" });
  await app.sync();
  await app.clock.until(draftsOf(app.session).send(TARGET));

  const exposed = JSON.stringify([
    stored(app).map(({ instance, key, value }) => [instance, key, asText(value)]),
    app.device.urls,
    app.github.requests(),
    app.state,
    app.session.account,
    logs.map((log) => log.mock.calls),
  ]);
  const secrets = [first, grantOf(app)].flatMap(({ token, refreshToken }) => [token, refreshToken]);
  expect(new Set(secrets).size).toBe(4);
  expect(secrets.filter((secret) => exposed.includes(secret))).toEqual([]);
  vi.restoreAllMocks();
});

describe("signing out", () => {
  test("leaves nothing, revokes the token and ignores a late autosave", async () => {
    const app = await inUse();
    const { session } = app;
    const { token } = grantOf(app);
    session.sync.setForeground(true);
    await app.client.signOut();
    draftsOf(session).edit(TARGET, { body: "Late" });
    await session.directory.freshen(1);
    await session.sync.run();
    await app.clock.settle();
    app.device.urls.length = 0;
    await app.clock.advance(HOUR);

    expect([app.client.session(), app.device.secret, stored(app)]).toEqual([null, null, []]);
    expect(app.device.urls).toEqual([]);
    expect(app.github.isTokenValid(token)).toBe(false);
  });

  test("leaves nothing at whichever request of a first sync it happens", async () => {
    for (let skip = 0; skip < 17; skip++) {
      const app = createHarness({ repos: repositories(2, { issues: 120 }), latency: 50 });
      const reads = readsAfterWipe(app);
      await app.signIn();
      app.github.before({ skip, times: 1 }, () => void app.client.signOut());
      await app.sync();
      await app.clock.advance(HOUR);
      expect([skip, app.device.secret, stored(app), reads]).toEqual([skip, null, [], []]);
    }
  });

  test("during a refresh keeps no new token, and revokes that one", async () => {
    const app = await inUse();
    app.github.expireTokens();
    app.github.before({ match: "access_token" }, () => void app.client.signOut());
    await app.sync();
    expect(app.device.secret).toBeNull();
    expect(app.github.requests("DELETE /applications").map(({ status }) => status)).toEqual([204]);
  });

  test("with an expired token leaves no refresh token alive", async () => {
    const app = await inUse();
    const { refreshToken } = grantOf(app);
    app.github.expireTokens();
    await app.client.signOut();
    await app.clock.settle();
    await expect(app.client.api.refreshGrant(refreshToken)).rejects.toMatchObject({
      code: "unauthorized",
    });
  });

  test("works offline and on a full disk", async () => {
    const app = await inUse();
    app.device.fetch = () => new Promise(() => {});
    app.device.storage.fillAfter(0);
    await app.client.signOut();
    expect([app.device.secret, stored(app)]).toEqual([null, []]);
  });

  test("is finished by the next launch, wherever a kill cuts it short", async () => {
    for (let writes = 1, killed = true; killed; writes++) {
      const app = await inUse();
      app.device.storage.killAfter(writes);
      app.client.signOut().catch(() => {});
      await app.clock.settle();
      ({ killed } = app.device.storage);
      app.restart();
      expect(app.client.session()).toBeNull();
      await app.clock.settle();
      expect([app.client.session(), app.device.secret, stored(app)]).toEqual([null, null, []]);
    }
  });
});

test("a second account sees nothing of the first, and destroys nothing", async () => {
  const app = await inUse();
  app.github.revokeTokens();
  await app.sync();
  await app.signIn("someone-else");
  expect(app.state).toMatchObject({ browsable: false, syncedAt: null });
  await app.sync();
  expect(await app.cache.count(EVERYTHING)).toBe(0);
  expect(draftsOf(app.session).list()).toEqual([]);
  expect(app.session.settings.get().syncMinutes).toBe(5);

  await app.client.signOut();
  await app.signIn();
  expect(await inCache(app)).toEqual(onGitHub(app));
  expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
});

describe("Clear cache", () => {
  test("keeps the account and what the user made, and fetches everything again", async () => {
    const app = await inUse();
    const before = app.session;
    app.github.deleteIssue(1, 3);
    await app.client.clearCache();
    expect(app.session).not.toBe(before);
    expect(app.state).toMatchObject({ running: true, browsable: false, syncedAt: null });

    await app.clock.settle();
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
    expect(app.session.settings.get().syncMinutes).toBe(15);
    expect(app.cache.row({ repoId: 1, number: 2 }).unread).toBe(true);
  });

  test("leaves no half of a cache, wherever a kill cuts it short", async () => {
    for (let writes = 0; writes < 14; writes++) {
      const app = await inUse();
      app.device.storage.killAfter(writes);
      app.client.clearCache().catch(() => {});
      await app.clock.settle();
      app.restart();
      await app.clock.settle();
      await app.sync();
      expect(await inCache(app)).toEqual(onGitHub(app));
      expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
    }
  });
});
