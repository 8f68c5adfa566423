import { describe, expect, it } from "vitest";

import { stateChangesOf } from "../../src/actions/state-changes";
import { canChangeState, writeBlock } from "../../src/actions/write-block";
import { syncedHarness } from "../support/harness";

const REF = { repoId: 1, number: 1 };

async function maintainer() {
  const app = await syncedHarness({ repos: [{ name: "acme/tool", issues: 1 }] });
  return { app, changes: stateChangesOf(app.session) };
}

describe("Close and Reopen", () => {
  it("show at once, go out once for a double tap, and store GitHub's answer", async () => {
    const { app, changes } = await maintainer();
    const taps = Promise.all([changes.change(REF, "closed"), changes.change(REF, "open")]);
    expect(changes.pending(REF)).toBe("closed");
    expect(await app.clock.until(taps)).toEqual([null, null]);
    expect(app.github.requests("PATCH")).toHaveLength(1);
    expect(app.cache.row(REF)).toMatchObject({ state: "closed", stateReason: "completed" });

    await app.clock.until(changes.change(REF, "open"));
    expect(app.cache.row(REF).state).toBe("open");
    expect(app.github.issue(1, 1).state).toBe("open");
  });

  it.each([
    ["No permission", (app) => app.github.setRole(1, "pull")],
    ["Offline – could not close it", (app) => app.setOnline(false)],
  ])("revert with %j", async (message, arrange) => {
    const { app, changes } = await maintainer();
    arrange(app);
    expect(await app.clock.until(changes.change(REF, "closed"))).toBe(message);
    expect(changes.pending(REF)).toBeUndefined();
    expect(app.cache.row(REF).state).toBe("open");
  });

  it("learn the truth after a lost reply", async () => {
    const { app, changes } = await maintainer();
    app.github.loseReply({ match: "PATCH" });
    await app.clock.until(changes.change(REF, "closed"));
    await app.clock.advance(1000);
    expect(app.cache.row(REF).state).toBe("closed");
  });
});

describe("what can be written to", () => {
  const repository = { archived: false, hasIssues: true, canPush: false };

  it.each([
    [{ archived: true, canPush: true }, { locked: false }, /archived/],
    [{ hasIssues: false }, undefined, /turned off/],
    [{}, { locked: true }, /locked/],
  ])("says why not in %j for %j", (traits, issue, reason) => {
    expect(writeBlock({ ...repository, ...traits }, issue)).toMatch(reason);
  });

  it("lets maintainers into a locked thread, and anyone into a pull request where issues are off", () => {
    expect(writeBlock({ ...repository, canPush: true }, { locked: true })).toBeNull();
    expect(writeBlock({ ...repository, hasIssues: false }, { locked: false })).toBeNull();
  });

  it.each([
    [{ canPush: true }, null, true],
    [{ canPush: false }, null, false],
    [{ canPush: true, archived: true }, null, false],
    [{ canPush: true }, "2027-01-01T00:00:00Z", false],
  ])("offers Close in %j, merged at %j: %j", (traits, mergedAt, offered) => {
    expect(canChangeState({ ...repository, ...traits }, { mergedAt })).toBe(offered);
  });
});
