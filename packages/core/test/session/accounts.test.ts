import { describe, expect, test } from "vitest";

import { draftsOf } from "../../src/drafts/drafts";
import { MINUTE } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const TARGET = { repoId: 1, issueNumber: 1 };
const tokenOf = (app) => JSON.parse(app.device.secret).grant.token;
const storedLogins = (app) => app.client.storedAccounts$.peek().map(({ login }) => login);

async function inUse(options = {}) {
  const app = await syncedHarness({ repos: repositories(2), ...options });
  draftsOf(app.session).edit(TARGET, { body: "Unsent" });
  return app;
}

async function expire(app) {
  app.github.revokeTokens();
  await app.sync();
}

describe("signing in again", () => {
  test("keeps all that is stored, takes the new scopes and ends the old token", async () => {
    const app = await inUse({ grantedScopes: ["repo"] });
    const old = tokenOf(app);
    app.github.configure({ grantedScopes: null });
    await app.signIn();
    await app.clock.settle();

    expect(app.session.account.scopes).toContain("read:project");
    expect(await inCache(app)).toEqual(onGitHub(app));
    expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
    expect([old, tokenOf(app)].map(app.github.isTokenValid)).toEqual([false, true]);
  });

  test.each([
    ["cancelled", (app) => app.client.cancelSignIn()],
    ["denied", (app) => app.github.deny()],
  ])("leaves the session as it was when it is %s", async (_, end) => {
    const app = await inUse();
    const { session } = app;
    const signingIn = app.client.signIn();
    await app.clock.settle();
    end(app);
    await app.clock.until(signingIn);
    expect(app.session).toBe(session);
    expect(await session.api.viewer()).toMatchObject({ login: app.github.viewer });
  });

  test("as someone else keeps the first account's data apart", async () => {
    const app = await inUse();
    await app.signIn("someone-else");
    expect(draftsOf(app.session).list()).toEqual([]);
    await app.signIn();
    expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");
  });
});

describe.each([
  ["that expires", {}],
  ["that never expires", { tokenLifetime: null }],
])("signing out offline with a token %s", (_, options) => {
  test("says where to revoke it, until the connection is back and it is ended", async () => {
    const app = await inUse(options);
    const token = tokenOf(app);
    const { accessUrl } = app.session.account;
    app.setOnline(false);
    await app.clock.until(app.client.signOut());
    await app.clock.advance(5 * MINUTE);
    expect([app.device.secret, app.client.revokeUrl$.peek()]).toEqual([null, accessUrl]);

    app.setOnline(true);
    await app.clock.advance(MINUTE);
    expect([app.github.isTokenValid(token), app.client.revokeUrl$.peek()]).toEqual([false, null]);
  });
});

describe("an account whose sign-in expired", () => {
  test("is listed after a restart, and can be removed without touching another", async () => {
    const app = await inUse();
    await expire(app);
    await app.signIn("someone-else");
    await expire(app);
    app.restart();
    expect(storedLogins(app)).toEqual([app.github.viewer, "someone-else"]);

    const [first, second] = app.client.storedAccounts$.peek();
    await app.clock.until(app.client.removeAccount(second));
    await app.signIn();
    expect(draftsOf(app.session).get(TARGET).body).toBe("Unsent");

    await expire(app);
    await app.clock.until(app.client.removeAccount(first));
    expect([storedLogins(app), app.device.storage.values()]).toEqual([[], []]);
  });

  test("is listed although an older release signed it in", async () => {
    const app = await inUse();
    const record = app.device.storage.small("device");
    for (const key of record.keys()) if (key !== "account") record.delete(key);
    app.restart();
    await expire(app);
    expect(storedLogins(app)).toEqual([app.github.viewer]);
  });
});
