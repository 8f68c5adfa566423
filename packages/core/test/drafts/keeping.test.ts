import { describe, expect, it, vi } from "vitest";

import { draftProblems, NO_CONTENT } from "../../src/drafts/draft";
import { WRITE_INTERVAL } from "../../src/drafts/draft-store";
import { likelyRepositoryId } from "../../src/drafts/repository-choices";
import { NEW_ISSUE, NEW_IN_SITE, ON_4, ON_5, POSTS, writer } from "./support";

describe("drafts", () => {
  it("are one for each issue, and survive a restart", async () => {
    const { app, drafts } = await writer();
    drafts().edit(ON_4, { body: "on four" });
    await app.clock.advance(1000);
    drafts().edit(ON_5, { body: "on five" });
    drafts().flush();
    app.restart();
    expect(drafts().list()).toMatchObject([
      { ...ON_5, body: "on five", kind: "comment", repoName: "acme/tool" },
      { ...ON_4, body: "on four", status: "editing" },
    ]);
  });

  it("survive Clear cache and a 401, and are wiped by Sign out", async () => {
    const { app, github, drafts } = await writer();
    drafts().edit(ON_4, { body: "kept" });
    await app.clock.until(app.client.clearCache());
    expect(drafts().get(ON_4).body).toBe("kept");

    github.revokeTokens();
    await app.sync();
    expect(app.client.session()).toBeNull();
    await app.signIn();
    expect(drafts().get(ON_4).body).toBe("kept");

    await app.clock.until(app.client.signOut());
    await app.signIn();
    expect(drafts().list()).toEqual([]);
  });

  it.each([{ body: " " }, { labels: ["bug"] }, { assignees: ["mona"] }])(
    "are listed while they hold %j, and go when emptied",
    async (content) => {
      const { drafts } = await writer();
      drafts().edit(NEW_ISSUE, { title: "Soon gone", ...content });
      drafts().edit(NEW_ISSUE, { title: "" });
      expect(drafts().list()).toMatchObject([content]);
      drafts().edit(NEW_ISSUE, NO_CONTENT);
      expect(drafts().get(NEW_ISSUE)).toBeUndefined();
    },
  );

  it("gather keystrokes into one write for each interval, and show each at once", async () => {
    const { app, drafts } = await writer();
    const writes = vi.spyOn(app.session.userStore, "set");
    for (let length = 1; length <= 200; length++) {
      drafts().edit(ON_4, { body: "x".repeat(length) });
      expect(drafts().get(ON_4).body).toHaveLength(length);
      await app.clock.advance(WRITE_INTERVAL / 20);
    }
    expect(writes.mock.calls.length).toBeLessThanOrEqual(20);
    await app.clock.advance(WRITE_INTERVAL);
    app.restart();
    expect(drafts().get(ON_4).body).toHaveLength(200);
  });

  it("store what was gathered before sending it, and never bring a discarded one back", async () => {
    const { app, drafts } = await writer();
    for (const body of ["o", "ok"])
      for (const target of [ON_4, ON_5]) drafts().edit(target, { body });
    drafts().discard(ON_5);
    app.setOnline(false);
    void drafts().send(ON_4);
    expect(app.session.userStore.get("draft:1:4")).toContain('"body":"ok"');
    await app.clock.advance(WRITE_INTERVAL);
    expect(drafts().list()).toMatchObject([ON_4]);
  });

  it("report a full disk, hold the text in memory, and post nothing that they cannot record", async () => {
    const { app, drafts, send, posted } = await writer();
    drafts().edit(ON_4, { body: "one" });
    app.device.storage.fillAfter(0);
    drafts().edit(ON_4, { body: "one two" });
    drafts().flush();
    expect(drafts().saveError()).toMatch(/out of storage/);
    expect((await send(ON_4)).message).toMatch(/out of storage/);
    expect(drafts().get(ON_4).body).toBe("one two");
    expect(posted()).toEqual([]);
  });
});

describe("a new issue that moves to another repository", () => {
  const chosen = { title: "Moves", labels: ["bug", "docs"], assignees: ["mona", "hubot"] };

  it.each([true, false])("keeps the choices that exist there (online: %j)", async (online) => {
    const { app, drafts } = await writer();
    await app.clock.advance(60_000);
    app.setOnline(online);
    drafts().edit(NEW_ISSUE, chosen);
    expect(drafts().move(NEW_ISSUE, NEW_IN_SITE)).toBe(true);
    expect(await app.clock.until(drafts().dropUnoffered(NEW_IN_SITE))).toBe(
      "the label “bug”, the assignee @mona",
    );
    expect(drafts().list()).toMatchObject([
      { repoName: "acme/site", title: "Moves", labels: ["Docs"], assignees: ["hubot"] },
    ]);
    expect(likelyRepositoryId(app.session)).toBe(2);
  });

  it("names them all where the user may not push", async () => {
    const { app, github, drafts } = await writer();
    github.setRole(2, "pull");
    await app.sync();
    drafts().edit(NEW_ISSUE, { labels: ["docs"] });
    drafts().move(NEW_ISSUE, NEW_IN_SITE);
    expect(await app.clock.until(drafts().dropUnoffered(NEW_IN_SITE))).toBe("the label “docs”");
  });

  it("never replaces another draft, even one of labels alone", async () => {
    const { drafts } = await writer();
    drafts().edit(NEW_IN_SITE, { labels: ["Docs"] });
    drafts().edit(NEW_ISSUE, chosen);
    expect(drafts().move(NEW_ISSUE, NEW_IN_SITE)).toBe(false);
    expect(drafts().list()).toHaveLength(2);
  });
});

describe("validation", () => {
  it.each([
    ["a blank title", NEW_ISSUE, { title: "  " }, { title: "A title is required" }],
    ["a title of 256", NEW_ISSUE, { title: "x".repeat(256) }, {}],
    ["a title of 256 emoji", NEW_ISSUE, { title: "😀".repeat(256) }, {}],
    [
      "a title of 257",
      NEW_ISSUE,
      { title: "x".repeat(257) },
      { title: "A title can have at most 256 characters" },
    ],
    ["a body of 65,536", NEW_ISSUE, { title: "t", body: "x".repeat(65_536) }, {}],
    [
      "a body of 65,537",
      ON_4,
      { body: "x".repeat(65_537) },
      { body: "A body can have at most 65,536 characters" },
    ],
    ["a blank comment", ON_4, { body: "\n" }, { body: "A comment is required" }],
  ])("judges %s", (_, target, content, problems) => {
    expect(draftProblems(target, { ...NO_CONTENT, ...content })).toEqual(problems);
  });

  it("keeps an invalid draft, and sends nothing", async () => {
    const { github, drafts, send } = await writer();
    drafts().edit(NEW_ISSUE, { body: "No title" });
    expect(await send(NEW_ISSUE)).toEqual({ status: "failed", message: "A title is required" });
    expect(drafts().get(NEW_ISSUE).body).toBe("No title");
    expect(github.requests(POSTS)).toEqual([]);
  });
});
