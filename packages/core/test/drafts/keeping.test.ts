import { describe, expect, it } from "vitest";

import { draftProblems, NO_CONTENT } from "../../src/drafts/draft";
import { likelyRepositoryId } from "../../src/drafts/repository-choices";
import { StorageFullError } from "../../src/storage/storage";
import { NEW_ISSUE, ON_4, ON_5, POSTS, writer } from "./support";

describe("drafts", () => {
  it("are one for each issue, and survive a restart", async () => {
    const { app, drafts } = await writer();
    drafts().edit(ON_4, { body: "on four" });
    await app.clock.advance(1000);
    drafts().edit(ON_5, { body: "on five" });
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

  it("keep white space as it is typed, but list only text, and go when emptied", async () => {
    const { drafts } = await writer();
    drafts().edit(ON_4, { body: " " });
    expect(drafts().get(ON_4).body).toBe(" ");
    expect(drafts().list()).toEqual([]);
    drafts().edit(ON_4, { body: "" });
    expect(drafts().get(ON_4)).toBeUndefined();
  });

  it("report a full disk, keep what was stored, and post nothing that they cannot record", async () => {
    const { app, drafts, send, posted } = await writer();
    drafts().edit(ON_4, { body: "one" });
    app.device.storage.fillAfter(0);
    expect(() => drafts().edit(ON_4, { body: "one two" })).toThrow(StorageFullError);
    expect((await send(ON_4)).message).toMatch(/out of storage/);
    expect(drafts().get(ON_4).body).toBe("one");
    expect(posted()).toEqual([]);
  });

  it("move to another repository without its labels, but never over another draft", async () => {
    const { app, drafts } = await writer();
    drafts().edit(NEW_ISSUE, { title: "Moves", labels: ["bug"] });
    expect(drafts().move(1, 2)).toBe(true);
    expect(drafts().list()).toMatchObject([{ repoName: "acme/site", title: "Moves", labels: [] }]);
    expect(likelyRepositoryId(app.session)).toBe(2);

    drafts().edit(NEW_ISSUE, { title: "Stays" });
    expect(drafts().move(1, 2)).toBe(false);
    expect(
      drafts()
        .list()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(["Moves", "Stays"]);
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
