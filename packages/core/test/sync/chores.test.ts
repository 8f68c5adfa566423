import { describe, expect, test } from "vitest";

import { DAY } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository } from "../support/repositories";

const logins = (people) => people.map(({ login }) => login);

describe("the directory", () => {
  const repos = [
    {
      ...repository("acme/a"),
      collaborators: ["kim"],
      labels: [{ name: "bug", color: "ff0000" }],
      milestones: [{ title: "3.2" }],
    },
  ];

  test("serves emoji, collaborators, labels and teams offline after a restart", async () => {
    const app = await syncedHarness({ repos, teams: ["acme/core"] });
    app.device.online = false;
    app.restart();
    const { directory } = app.session;
    await directory.freshen(1);
    await app.clock.settle();

    expect(directory.emojiUrl("smile")).toMatch(/^http/);
    expect(directory.emojiUrl("constructor")).toBeUndefined();
    expect(logins(directory.collaborators(1))).toContain("kim");
    expect(directory.labels(1)).toEqual([{ name: "bug", color: "ff0000" }]);
    expect(directory.milestones(1)).toMatchObject([{ title: "3.2" }]);
    expect(directory.teams()).toEqual(["acme/core"]);
  });

  test("is fetched again after a day, and announces the change", async () => {
    const app = await syncedHarness({ repos });
    const { directory } = app.session;
    app.github.editRepo(1, { collaborators: ["lee"] });
    await app.sync();
    expect(logins(directory.collaborators(1))).not.toContain("lee");

    const revision = directory.revision$.peek();
    await app.clock.advance(DAY);
    await app.sync();
    expect(logins(directory.collaborators(1))).toContain("lee");
    expect(directory.revision$.peek()).toBeGreaterThan(revision);
  });

  test("is fetched at once when a picker asks, at no cost unless it changed", async () => {
    const app = await syncedHarness({ repos });
    app.github.renameLabel(1, "bug", "defect");
    app.github.resetLog();
    await app.session.directory.refresh(1);
    expect(app.session.directory.labels(1)).toEqual([{ name: "defect", color: "ff0000" }]);
    expect(app.github.quotaSpent()).toBe(1);
  });

  test("leaves quiet repositories until they are needed", async () => {
    const app = await syncedHarness({ repos: repositories(25, { age: 60 * DAY }) });
    expect(app.github.requests("/assignees")).toHaveLength(20);
    await app.session.directory.freshen(25);
    expect(app.session.directory.collaborators(25)).not.toEqual([]);
  });

  test("takes a refusal quietly, and does not ask again that day", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    app.github.fail({ match: /assignees|teams/, status: 403, message: "Forbidden" });
    await app.sync();
    await app.sync();
    expect(app.github.requests(/assignees|teams/)).toHaveLength(2);
    expect(app.state).toMatchObject({ error: null, failures: [] });
  });
});
