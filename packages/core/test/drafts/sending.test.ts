import { describe, expect, it } from "vitest";

import { DAY, SECOND } from "../../src/scheduling/clock";
import { NEW_ISSUE, NEW_IN_SITE, ON_4, POSTS, writer } from "./support";

const ME = "demo-maintainer";
const ISSUE_4 = { repoId: 1, number: 4 };

describe("a send that is answered", () => {
  it("caches the new issue as GitHub returned it, and deletes the draft", async () => {
    const { app, drafts, send } = await writer();
    drafts().edit(NEW_ISSUE, {
      title: " Crash ",
      body: "**Boom**",
      labels: ["bug"],
      assignees: ["mona"],
    });
    const ref = { repoId: 1, number: 6 };
    expect(await send(NEW_ISSUE)).toEqual({
      status: "posted",
      target: NEW_ISSUE,
      ref,
      commentId: null,
      notice: null,
      draftKept: false,
    });
    expect(app.cache.row(ref)).toMatchObject({
      title: "Crash",
      authorLogin: ME,
      labels: [{ name: "bug" }],
    });
    expect(drafts().list()).toEqual([]);
  });

  it("caches a comment and counts it", async () => {
    const { app, drafts, send } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    await send(ON_4);
    const id = drafts().posted$.peek().commentId;
    expect((await app.cache.thread(ISSUE_4)).comments).toMatchObject([{ id, body: "ok" }]);
    expect(app.cache.row(ISSUE_4)).toMatchObject({ commentCount: 1, unread: false });
  });

  it("tells which labels and assignees GitHub dropped", async () => {
    const { github, drafts, send } = await writer();
    github.setRole(1, "pull");
    drafts().edit(NEW_ISSUE, { title: "Crash", labels: ["bug"], assignees: ["mona"] });
    expect((await send(NEW_ISSUE)).notice).toBe(
      "GitHub left out the label “bug”, the assignee @mona.",
    );
  });

  it("keeps the draft after a 403, with nothing in doubt", async () => {
    const { github, drafts, send } = await writer();
    github.fail({ match: POSTS, status: 403, message: "Forbidden" });
    drafts().edit(ON_4, { body: "ok" });
    await send(ON_4);
    expect(drafts().get(ON_4)).toMatchObject({
      status: "failed",
      error: "No permission",
      body: "ok",
      attempt: null,
    });
  });

  it("posts once for a double tap", async () => {
    const { app, drafts, posted } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    const taps = Promise.all([drafts().send(ON_4), drafts().send(ON_4)]);
    expect(drafts().get(ON_4).status).toBe("sending");
    await app.clock.until(taps);
    expect(posted()).toEqual(["ok"]);
  });
});

describe("a draft that GitHub has moved on from", () => {
  it("takes off a renamed label and an assignee who left, and asks before posting", async () => {
    const { github, drafts, send } = await writer();
    const chosen = { labels: ["bug", "docs"], assignees: ["mona", "left"] };
    drafts().edit(NEW_ISSUE, { title: "Crash", ...chosen });
    github.renameLabel(1, "bug", "defect");
    expect((await send(NEW_ISSUE)).message).toContain("the label “bug”, the assignee @left");
    expect(github.requests(POSTS)).toEqual([]);
    await send(NEW_ISSUE);
    expect(github.issue(1, 6)).toMatchObject({ labels: ["docs"], assignees: ["mona"] });
  });

  it.each([
    ["deleted on GitHub", (github) => github.deleteIssue(1, 4), "deleted"],
    ["transferred to acme/site#2", (github) => github.transferIssue(1, 4, 2), "transferred"],
  ])(
    "says that its issue was %s, keeps the text and offers no Retry",
    async (words, go, status) => {
      const { app, github, drafts, send } = await writer();
      drafts().edit(ON_4, { body: "ok" });
      go(github);
      await send(ON_4);
      app.restart();
      expect(drafts().get(ON_4)).toMatchObject({
        body: "ok",
        status: "editing",
        error: `This issue was ${words}. Your text is kept.`,
        departure: { status },
      });
    },
  );

  it("can still be submitted after issues were turned off", async () => {
    const { github, drafts, send } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    github.fail({ match: "/issues/4", status: 410, message: "Issues are disabled" });
    expect((await send(ON_4)).message).toMatch(/turned off.*Your text is kept/);
    expect(drafts().get(ON_4).departure).toBeUndefined();
  });

  it("follows a transfer, and does not post again what a lost send had added", async () => {
    const { github, drafts, send, sendInDoubt } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    await sendInDoubt(ON_4);
    github.transferIssue(1, 4, 2);
    const there = { repoId: 2, issueNumber: 2 };
    drafts().move(ON_4, there);
    expect(await send(there)).toMatchObject({ status: "posted", draftKept: false });
    expect(github.issue(2, 2).comments).toHaveLength(1);
  });
});

it("blames GitHub, and not the connection, for a send that hangs", async () => {
  const { github, drafts, send } = await writer();
  drafts().edit(ON_4, { body: "ok" });
  github.hang({ match: "/issues" });
  expect((await send(ON_4)).message).toBe("GitHub did not answer – saved as draft");
});

describe("offline", () => {
  it("keeps the draft through two retries, then posts it once without waiting", async () => {
    const { app, drafts, send, posted } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    app.setOnline(false);
    for (let tries = 0; tries < 3; tries++) await send(ON_4);
    expect(drafts().get(ON_4)).toMatchObject({
      status: "failed",
      error: "Offline – saved as draft",
    });

    app.setOnline(true);
    const before = app.clock.now();
    await send(ON_4);
    expect(posted()).toEqual(["ok"]);
    expect(app.clock.now() - before).toBeLessThan(2 * SECOND);
  });
});

describe.each([0, 3 * DAY, -3 * DAY])(
  "a send in doubt, with the device's clock off by %i ms",
  (clockError) => {
    async function ready(body = "ok") {
      const tools = await writer({ maxPageSize: 2 });
      tools.app.device.clockError = clockError;
      tools.drafts().edit(ON_4, { body });
      return tools;
    }

    it.each([false, true])("looks after a lost reply (hanging: %j), and is done", async (hang) => {
      const { github, drafts, send, posted } = await ready();
      github.loseReply({ match: POSTS, times: 1, hang });
      expect((await send(ON_4)).status).toBe("posted");
      expect(posted()).toEqual(["ok"]);
      expect(drafts().list()).toEqual([]);
    });

    it("is ended by the next sync when the app could not look, and posts nothing more", async () => {
      const { app, github, drafts, sendInDoubt, posted } = await ready();
      expect((await sendInDoubt(ON_4)).message).toBe("Offline – saved as draft");
      app.setOnline(true);
      await app.sync();
      await app.clock.advance(SECOND);
      expect(drafts().list()).toEqual([]);
      expect(drafts().posted$.peek().commentId).toBe(github.issue(1, 4).comments[0].id);
      expect(posted()).toEqual(["ok"]);
    });

    it("stays a draft when it was never applied, and is then looked for no more", async () => {
      const { app, github, drafts, send } = await ready();
      github.disconnect({ match: POSTS, times: 1 });
      await send(ON_4);
      await app.clock.advance(60 * SECOND);
      await app.clock.until(drafts().lookForPosted());
      const asked = app.device.urls.length;
      await app.clock.until(drafts().lookForPosted());
      expect(app.device.urls).toHaveLength(asked);
      expect(drafts().get(ON_4)).toMatchObject({ status: "failed", body: "ok" });
    });

    it.each([
      ["the request never arrives", (github) => github.disconnect({ match: POSTS, times: 1 })],
      ["GitHub answers 502", (github) => github.fail({ match: POSTS, times: 1, status: 502 })],
    ])("posts once when %s", async (_, fault) => {
      const { app, github, drafts, send, posted } = await ready();
      fault(github);
      expect((await send(ON_4)).status).toBe("failed");
      expect((await send(ON_4)).status).toBe("posted");
      expect(posted()).toEqual(["ok"]);
      expect((await app.cache.thread(ISSUE_4)).comments).toHaveLength(1);
      expect(drafts().list()).toEqual([]);
    });

    it("waits out a request that is applied late, and finds it as GitHub normalised it", async () => {
      const { app, github, send, posted } = await ready(" cafe\u0301 \nok\n");
      github.disconnect({ match: POSTS, times: 1 });
      await send(ON_4);
      for (const body of ["a", "b", "c"]) github.addComment(1, 4, body);
      app.clock.after(25 * SECOND, () =>
        github.addComment(1, 4, { author: ME, body: "café\r\nok" }),
      );
      expect((await send(ON_4)).status).toBe("posted");
      expect(posted()).toEqual(["a", "b", "c", "café\r\nok"]);
    });

    it("takes for its own neither an earlier “ok”, synced or not, nor someone else's", async () => {
      const { github, drafts, send, posted } = await ready();
      await send(ON_4);
      for (const body of ["a", "b", "ok"]) github.addComment(1, 4, { author: ME, body });
      drafts().edit(ON_4, { body: "ok" });
      github.disconnect({ match: POSTS, times: 1 });
      await send(ON_4);
      github.addComment(1, 4, { author: "mona", body: "ok" });
      await send(ON_4);
      expect(posted()).toEqual(["ok", "a", "b", "ok", "ok", "ok"]);
    });

    it.each(["loseReply", "disconnect"])(
      "files a second issue with the same text once after %s",
      async (fault) => {
        const { github, drafts, send } = await ready();
        github.createIssue(1, { title: "Crash", body: "", author: ME });
        drafts().edit(NEW_ISSUE, { title: "Crash" });
        github[fault]({ match: POSTS, times: 1 });
        if ((await send(NEW_ISSUE)).status === "failed") await send(NEW_ISSUE);
        expect(drafts().posted$.peek().ref.number).toBe(7);
        expect(github.issues(1)).toHaveLength(7);
      },
    );
  },
);

describe("an edit between a send in doubt and the retry", () => {
  async function edited(fault) {
    const tools = await writer();
    tools.drafts().edit(ON_4, { body: "ok" });
    if (fault === "loseReply") await tools.sendInDoubt(ON_4);
    else {
      tools.github.disconnect({ match: POSTS, times: 1 });
      await tools.send(ON_4);
    }
    tools.drafts().edit(ON_4, { body: "" });
    tools.drafts().edit(ON_4, { body: "ok, thanks" });
    return tools;
  }

  it("is posted when the first text was not", async () => {
    const { send, posted } = await edited("disconnect");
    await send(ON_4);
    expect(posted()).toEqual(["ok, thanks"]);
  });

  it("is kept when the draft was emptied and the same text typed anew", async () => {
    const { drafts, send, posted } = await edited("loseReply");
    drafts().edit(ON_4, { body: "ok" });
    expect(await send(ON_4)).toMatchObject({ draftKept: true });
    await send(ON_4);
    expect(posted()).toEqual(["ok", "ok"]);
  });

  it("can be posted elsewhere, after a warning, once the first repository is lost", async () => {
    const { drafts, github, send } = await writer();
    drafts().edit(NEW_ISSUE, { title: "Moved" });
    github.disconnect({ match: POSTS, times: 1 });
    await send(NEW_ISSUE);
    github.removeRepo(1);
    drafts().move(NEW_ISSUE, NEW_IN_SITE);
    expect((await send(NEW_IN_SITE)).message).toMatch(/may already be posted/);
    await send(NEW_IN_SITE);
    expect(github.issue(2, 2).title).toBe("Moved");
  });

  it("is kept when the first text was posted, until the user submits it knowingly", async () => {
    const { drafts, send, posted } = await edited("loseReply");
    expect(await send(ON_4)).toMatchObject({ status: "posted", draftKept: true });
    expect(posted()).toEqual(["ok"]);
    expect(drafts().get(ON_4).error).toMatch(/already been posted/);
    await send(ON_4);
    expect(posted()).toEqual(["ok", "ok, thanks"]);
  });
});

describe("a send that is cut off", () => {
  it.each([0, 1, 2, 3, 4, 5, 6])(
    "posts once when the app is killed after %i writes",
    async (writes) => {
      const { app, drafts, send, posted } = await writer();
      drafts().edit(ON_4, { body: "ok" });
      app.device.storage.killAfter(writes);
      void drafts().send(ON_4);
      await app.clock.advance(SECOND);
      app.restart();
      expect(drafts().get(ON_4)?.status).not.toBe("sending");
      if (drafts().get(ON_4)) await send(ON_4);
      expect(posted()).toEqual(["ok"]);
    },
  );

  it.each([
    [
      "before the request",
      (github) => github.hang({ match: "GET /repositories/1/issues/4/comments", times: 1 }),
    ],
    ["with the request on its way", (github) => github.hang({ match: POSTS, times: 1 })],
    [
      "with the reply on its way",
      (github) => github.loseReply({ match: POSTS, times: 1, hang: true }),
    ],
  ])("posts once when the cache is cleared %s", async (_, fault) => {
    const { app, github, drafts, posted } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    const release = fault(github);
    const first = drafts().send(ON_4);
    await app.clock.advance(SECOND);
    await app.clock.until(app.client.clearCache());
    expect(drafts().get(ON_4).status).toBe("failed");
    const second = drafts().send(ON_4);
    await app.clock.advance(SECOND);
    release();
    await app.clock.until(Promise.all([first, second]));
    expect(posted()).toEqual(["ok"]);
    expect(drafts().list()).toEqual([]);
  });

  it("posts once after a 401 and a new sign-in", async () => {
    const { app, github, drafts, send, posted } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    github.before({ match: POSTS, times: 1 }, () => github.revokeTokens());
    expect((await send(ON_4)).status).toBe("failed");
    await app.signIn();
    await send(ON_4);
    expect(posted()).toEqual(["ok"]);
  });

  it("leaves no text on the device after Sign out", async () => {
    const { app, github, drafts } = await writer();
    drafts().edit(ON_4, { body: "secret words" });
    github.hang({ match: POSTS });
    const sending = drafts().send(ON_4);
    await app.clock.advance(SECOND);
    await app.clock.until(Promise.all([app.client.signOut(), sending]));
    expect(JSON.stringify(app.device.storage.values())).not.toContain("secret words");
  });
});
