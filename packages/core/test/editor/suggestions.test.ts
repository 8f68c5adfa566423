import { beforeAll, describe, expect, it } from "vitest";

import { suggest } from "../../src/editor/suggestions";
import { syncedHarness } from "../support/harness";

const issues = [
  {
    number: 1,
    title: "Crash on start",
    author: null,
    comments: [{ body: "Same", author: "Ramona" }],
  },
  { number: 2, title: "Café menu", author: "dependabot[bot]" },
  { number: 12, title: "Another crash", author: "moe" },
  { number: 21, title: "Fails on Debian 12" },
  { number: 120, title: "Docs" },
];
let app;

beforeAll(async () => {
  app = await syncedHarness({
    repos: [
      { name: "acme/tool", role: "pull", collaborators: ["mona"], issues },
      { name: "acme/site", issues: [{ title: "Crash elsewhere", author: "morgan" }] },
    ],
  });
  await app.clock.advance(60_000);
  app.setOnline(false);
});

const suggestions = (word) =>
  app.clock.until(suggest(app.session, 1, { sign: word[0], query: word.slice(1) }));
const inserts = async (word) => (await suggestions(word)).map(({ insert }) => insert);

describe("suggestions, offline and without push rights", () => {
  it.each([
    ["@MO", ["@mona ", "@moe ", "@Ramona "]],
    ["@gho", []],
    ["@depend", []],
    ["#", ["#120 ", "#21 ", "#12 ", "#2 ", "#1 "]],
    ["#12", ["#12 ", "#120 ", "#21 "]],
    ["#CRASH", ["#12 ", "#1 "]],
    ["#cafe", ["#2 "]],
    [":nosuchthing", []],
  ])("for %s are %j", async (word, expected) => {
    expect(await inserts(word)).toEqual(expected);
  });

  it("name an issue's title", async () => {
    expect((await suggestions("#120"))[0]).toMatchObject({ label: "#120", detail: "Docs" });
  });

  it("put :smile: first for :smi, with its picture, and common emoji for a bare colon", async () => {
    const imageUrl = app.session.directory.emojiUrl("smile");
    expect((await suggestions(":smi"))[0]).toEqual({
      insert: ":smile: ",
      label: ":smile:",
      imageUrl,
    });
    expect((await inserts(":"))[0]).toBe(":+1: ");
  });
});
