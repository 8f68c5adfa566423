import { describe, expect, it } from "vitest";

import { stateChangesOf } from "../../src/actions/state-changes";
import { canChangeState, writeBlock } from "../../src/actions/write-block";
import { dropConnectionAfter } from "../drafts/support";
import { syncedHarness } from "../support/harness";

const REF = { repoId: 1, number: 1 };

async function maintainer() {
  const app = await syncedHarness({
    repos: [{ name: "acme/tool", issues: 1 }, { name: "acme/site" }],
  });
  const changes = stateChangesOf(app.session);
  return { app, changes, change: (how) => app.clock.until(changes.change(REF, how)) };
}

describe("Close and Reopen", () => {
  it("show at once, go out one at a time, and store GitHub's answer", async () => {
    const { app, changes, change } = await maintainer();
    const taps = Promise.all([changes.change(REF, "not_planned"), changes.change(REF, "reopened")]);
    expect(changes.pending(REF)).toBe("not_planned");
    expect(await app.clock.until(taps)).toEqual([
      { done: true, message: "Closed as not planned" },
      null,
    ]);
    expect(app.github.requests("PATCH")).toHaveLength(1);
    expect(app.cache.row(REF)).toMatchObject({ state: "closed", stateReason: "not_planned" });

    expect(await change("reopened")).toEqual({ done: true, message: "Reopened" });
    expect(app.cache.row(REF).state).toBe("open");
    expect(app.github.issue(1, 1).state).toBe("open");
  });

  it.each([
    ["No permission", (app) => app.github.setRole(1, "pull")],
    ["Offline – could not close it", (app) => app.setOnline(false)],
    ["GitHub did not answer – could not close it", (app) => app.github.hang({ match: "/issues" })],
    [
      "Issues are turned off in this repository.",
      (app) => app.github.fail({ match: "/issues/1", status: 410, message: "Issues are disabled" }),
    ],
    ["This issue was deleted on GitHub.", (app) => app.github.deleteIssue(1, 1)],
    ["This issue was transferred to acme/site#1.", (app) => app.github.transferIssue(1, 1, 2)],
    [
      "GitHub did not confirm it. It is still open.",
      (app) => app.github.disconnect({ match: "PATCH" }),
    ],
  ])("revert with %j", async (message, arrange) => {
    const { app, changes, change } = await maintainer();
    arrange(app);
    expect(await change("completed")).toEqual({ done: false, message });
    expect(changes.pending(REF)).toBeUndefined();
    expect(app.cache.row(REF).state).toBe("open");
  });

  it.each([false, true])("look after a lost reply (hanging: %j), and say so", async (hang) => {
    const { app, change } = await maintainer();
    app.github.loseReply({ match: "PATCH", hang });
    expect(await change("completed")).toEqual({ done: true, message: "Closed as completed" });
    expect(app.cache.row(REF).state).toBe("closed");
  });

  it("claim neither result when the connection goes with the reply", async () => {
    const { app, change } = await maintainer();
    dropConnectionAfter(app, "PATCH");
    expect((await change("completed")).message).toMatch(/may or may not be closed/);
  });

  it("do not claim a reason that GitHub ignores, when someone else closed it first", async () => {
    const { app, change } = await maintainer();
    app.github.editIssue(1, 1, { state: "closed", stateReason: "completed" });
    expect((await change("not_planned")).message).toBe("Already closed as completed");
    expect(app.github.requests("PATCH")).toEqual([]);
  });

  it("report what GitHub did although the disk is full", async () => {
    const { app, change } = await maintainer();
    app.device.storage.fillAfter(0);
    expect(await change("completed")).toMatchObject({ done: true });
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
