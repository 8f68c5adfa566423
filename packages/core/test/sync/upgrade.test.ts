import { describe, expect, test } from "vitest";

import { DAY, MINUTE } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";
import { START } from "../support/manual-clock";
import { repository } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const FORMAT_1 = {
  cursor: START - DAY,
  etag: null,
  walk: null,
  listedAt: START,
  relist: null,
  missing: [],
  hasComments: true,
  feedCursor: START,
  feedEtag: 'W/"1"',
  feedReadAt: START,
  feedWalk: null,
  countsDue: false,
  mismatches: {},
};

async function relaunchedWith(checkpoint) {
  const app = await syncedHarness({ repos: [repository("acme/a", { issues: 250 })] });
  await app.cache.putCheckpoint(1, JSON.stringify(checkpoint));
  app.restart();
  app.github.resetLog();
  return app;
}

describe("a checkpoint of format 1", () => {
  test("counts as synced, and downloads nothing again", async () => {
    const app = await relaunchedWith(FORMAT_1);
    expect(app.state).toMatchObject({ progress: null, syncedAt: expect.any(Number) });
    await app.sync();
    expect(app.github.requests(/\/issues(\/comments)?\?/)).toHaveLength(2);
  });

  test("goes on with a comment feed that was being read", async () => {
    const spans = [{ from: START - DAY - 10 * MINUTE, to: null, page: null }];
    const feedWalk = { startedAt: START, spans };
    const app = await relaunchedWith({ ...FORMAT_1, feedCursor: null, feedEtag: null, feedWalk });
    expect(app.session.sync.missingFrom()).toContain("comments");
    await app.sync();
    expect(app.github.requests("direction=asc")).toHaveLength(1);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});
