import { expect, test } from "vitest";

import { EVERYTHING } from "../../src/filter/filter";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";

const TOO_OLD = "The server is older than this app, and needs an update.";

function useOldBackend(app) {
  app.device.fetch = async (url, init) =>
    url.endsWith("/health") ? Response.json({ mode: "demo" }) : app.backend.fetch(url, init);
}

test("sign-in stops at a backend that is too old, before there is a code to approve", async () => {
  const app = createHarness();
  useOldBackend(app);
  await app.clock.until(app.client.signIn());
  expect(app.client.signIn$.peek()).toEqual({ step: "failed", message: TOO_OLD });
  expect(app.github.requests()).toEqual([]);
});

test("an app that was updated first keeps its cache and says why it cannot sync, until it can", async () => {
  const app = await syncedHarness({ repos: repositories(2) });
  useOldBackend(app);
  app.github.resetLog();
  app.restart();
  await app.sync();
  expect(app.state.error).toContain(TOO_OLD);
  expect(app.github.requests()).toEqual([]);
  expect(await app.cache.count(EVERYTHING)).toBe(6);

  app.device.fetch = app.backend.fetch;
  await app.sync();
  expect(app.state).toMatchObject({ error: null, failures: [] });
});
