import { observe } from "@legendapp/state";
import { describe, expect, test } from "vitest";

import { HOUR, MINUTE, SECOND } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository, withPullRequests } from "../support/repositories";

const exclude = ({ session: { settings } }, excludedRepoIds) =>
  settings.set({ ...settings.get(), excludedRepoIds });

describe("the time of the last sync", () => {
  test("stays that of the oldest repository when one is included again", async () => {
    const app = await syncedHarness({ repos: repositories(2) });
    const { syncedAt } = app.state;
    exclude(app, [2]);
    await app.clock.advance(3 * MINUTE);
    exclude(app, []);
    await app.clock.settle();
    expect(app.session.sync.lastSyncedAt(2)).toBe(app.clock.now());
    expect(app.state).toMatchObject({ running: false, syncedAt });
  });

  test("does not move when a reconnect only shows that the backend is back", async () => {
    const app = createHarness({ repos: repositories(2) });
    await app.signIn();
    app.session.sync.setForeground(true);
    await app.clock.advance(2 * MINUTE);
    const { syncedAt } = app.state;
    app.setOnline(false);
    await expect(app.session.api.readme(1)).rejects.toMatchObject({ code: "unreachable" });
    app.setOnline(true);
    await app.clock.settle();
    expect(app.state).toMatchObject({ offline: false, syncedAt });
  });

  test("outlives a restart, also beside a repository that GitHub refuses", async () => {
    const app = createHarness({ repos: repositories(2) });
    await app.signIn();
    app.github.fail({ match: "/repositories/2/", status: 404 });
    await app.sync();
    app.restart();
    expect(app.state).toMatchObject({ syncedAt: app.clock.now(), progress: null });
  });
});

describe("a refresh during a sync", () => {
  test("starts again from the most active repositories, and then does the rest", async () => {
    const app = await syncedHarness({ repos: repositories(90) });
    app.github.configure({ latency: 200 });
    void app.session.sync.run();
    await app.clock.advance(2 * SECOND);
    const { number } = app.github.createIssue(1);
    const refreshing = app.session.sync.run();
    await app.clock.advance(1.5 * SECOND);
    expect(app.cache.row({ repoId: 1, number })).toBeDefined();
    await app.clock.until(refreshing);
    expect(app.state).toMatchObject({ done: 90, running: false });
  });

  test("brings the news of a repository whose archive is still being read", async () => {
    const repos = [repository("acme/a", { issues: 1200, comments: 3 })];
    const app = createHarness({ repos, latency: 500 });
    await app.signIn();
    void app.session.sync.run();
    await app.clock.advance(3 * SECOND);
    app.github.addComment(1, 1200, "News");
    void app.session.sync.run();
    await app.clock.advance(3 * SECOND);
    const { comments } = await app.cache.thread({ repoId: 1, number: 1200 });
    expect(comments.at(-1).body).toBe("News");
    expect(app.state.progress.share).toBeLessThan(0.6);
  });
});

describe("what is missing", () => {
  const first = { repoId: 1, number: 1 };
  const posts = (missing) => missing.filter((kind) => kind === "issues" || kind === "comments");

  test("is told for a repository and for a thread, until it is stored", async () => {
    const repos = [repository("acme/a", { issues: 250, comments: 2 }), repository("acme/b")];
    const app = createHarness({ repos });
    await app.signIn();
    const { sync } = app.session;
    const releaseIssues = app.github.hang({ match: "after=" });
    const releaseComments = app.github.hang({ match: "direction=asc" });
    void sync.run();
    await app.clock.settle();
    expect(posts(sync.missingFrom())).toEqual(["issues", "comments"]);
    expect(posts(sync.missingFrom([2]))).toEqual([]);

    releaseIssues();
    await app.clock.settle();
    expect(posts(sync.missingFrom())).toEqual(["comments"]);
    expect(posts(sync.missingFromThread(first))).toEqual(["comments"]);

    releaseComments();
    await app.clock.settle();
    expect([sync.missingFrom(), sync.missingFromThread(first)]).toEqual([[], []]);
  });

  test("is everything before the repositories are listed, and a selector follows it", async () => {
    const app = createHarness({ repos: [withPullRequests(repository("acme/a", { issues: 150 }))] });
    await app.signIn();
    const answers = [];
    observe(() => void answers.push(app.session.sync.missingFrom().join()));
    await app.sync();
    expect([answers[0], answers.at(-1)]).toEqual(["issues,comments,reviews,events", ""]);
  });

  test("is nothing for a thread whose count GitHub has wrong", async () => {
    const issues = [{ comments: ["One"], commentCount: 2 }];
    const app = await syncedHarness({ repos: [{ name: "acme/a", issues }] });
    expect(app.session.sync.missingFromThread(first)).toEqual([]);
  });
});

describe("a notice", () => {
  test("of a failing repository goes when that is excluded", async () => {
    const app = await syncedHarness({ repos: repositories(2) });
    app.github.fail({ match: "/repositories/2/" });
    await app.clock.advance(HOUR);
    const start = app.clock.now();
    await app.sync();
    expect(app.state.failures).toHaveLength(1);
    exclude(app, [2]);
    expect(app.state).toMatchObject({ failures: [], syncedAt: start, done: 1, total: 1 });
  });

  test("of a full device goes as soon as sync has resumed", async () => {
    const app = await syncedHarness({ repos: repositories(2) });
    app.github.createIssue(1);
    app.device.storage.fillAfter(0);
    await app.sync();
    expect(app.state.error).toContain("out of storage");

    app.device.storage.freeSpace();
    app.github.hang({ match: "/issues?" });
    void app.session.sync.run();
    await app.clock.settle();
    expect(app.state).toMatchObject({ running: true, error: null });
  });

  test("blames GitHub when it hangs, and counts nothing as done", async () => {
    const app = createHarness({ repos: repositories(2) });
    await app.signIn();
    app.github.hang({ match: "/issues?" });
    await app.sync();
    expect(app.state).toMatchObject({ githubSilent: true, done: 0, progress: { share: 0 } });

    app.device.online = false;
    await app.sync();
    expect(app.state).toMatchObject({ githubSilent: false, offline: true });
  });
});
