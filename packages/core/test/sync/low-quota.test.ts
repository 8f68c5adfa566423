import { expect, test } from "vitest";

import { HOUR, MINUTE } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { repository, withPullRequests } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

test("reviews are not called whole while line comments wait for quota", async () => {
  const app = createHarness({ repos: [withPullRequests(repository("acme/a"))] });
  await app.signIn();
  const release = app.github.hang({ match: "/labels" });
  await app.sync();
  app.github.setQuota(500, { resetIn: 30 * MINUTE });
  release();
  await app.clock.settle();
  expect(app.github.requests("/pulls/")).toEqual([]);
  expect(app.session.sync.missingFrom()).toEqual(["reviews"]);

  await app.clock.advance(HOUR);
  await app.sync();
  expect(app.session.sync.missingFrom()).toEqual([]);
});

test("checking many threads for deleted comments leaves the reserve to taps", async () => {
  const app = await syncedHarness({ repos: [repository("acme/a", { issues: 90, comments: 2 })] });
  await app.clock.advance(HOUR);
  for (const { number, comments } of app.github.issues(1)) {
    app.github.deleteComment(1, comments[0].id);
    app.github.addComment(1, number, "Spam removed");
  }
  app.github.setQuota(1020, { resetIn: 30 * MINUTE });
  app.github.resetLog();
  app.session.sync.setForeground(true);
  await app.clock.advance(20 * MINUTE);
  expect(app.github.requests(/issues\/\d+\/comments/).length).toBeLessThan(25);
  expect(app.state.pausedUntil).toBe(app.clock.now() + 10 * MINUTE);

  await app.clock.advance(11 * MINUTE);
  expect(app.state.pausedUntil).toBeNull();
  expect(await inCache(app)).toEqual(onGitHub(app));
});
