import { attachmentUrl } from "@issue-client/stand-in/assets/attachments";
import { Random } from "@issue-client/stand-in/generate/random";
import { expect, test } from "vitest";

import { signedInTo } from "./support/signed-in";

const tool = (issues, traits = {}) => signedInTo([{ name: "acme/tool", issues, ...traits }]);
const itemsOf = async (reply, key) => (await reply).data.items.map((item) => item[key]);

test.each([
  ["issues", "number"],
  ["commentFeed", "id"],
])("%s keep their place when the page size changes on the way", async (list, key) => {
  const { api } = tool(Array.from({ length: 90 }, () => ({ comments: ["A"] })));
  const whole = await itemsOf(api[list](1), key);
  for (let seed = 1; seed <= 10; seed++) {
    const random = new Random(seed);
    const walked = [];
    let page;
    do {
      const pageSize = random.pick([1, 7, 12, 25, 50]);
      const { data } = await api[list](1, { page, pageSize });
      expect(data.items.length).toBeLessThanOrEqual(pageSize);
      walked.push(...data.items.map((item) => item[key]));
      page = data.next;
    } while (page);
    expect(walked).toEqual(whole);
  }
});

test.each([{ pageSize: 0 }, { pageSize: 101 }, { pageSize: 2.5 }, { state: "closed" }])(
  "%j is refused by name",
  async (options) => {
    const [field] = Object.keys(options);
    await expect(tool(1).api.issues(1, options)).rejects.toMatchObject({ code: "invalid", field });
  },
);

test("open items are counted and can be listed alone", async () => {
  const { api } = tool([{}, { state: "closed" }, { isPullRequest: true }]);
  expect((await api.repositories()).data.openCounts).toEqual({ 1: 2 });
  expect(await itemsOf(api.issues(1, { state: "open" }), "number")).toEqual([3, 1]);
});

test("both feeds run either way", async () => {
  const posts = ["a", "b", "c"].map((body, day) => ({
    body,
    createdAt: Date.UTC(2026, 0, day + 1),
  }));
  const { api } = tool([{ comments: posts, conversations: [{ comments: posts }] }]);
  for (const feed of [api.commentFeed, api.lineCommentFeed]) {
    expect(await itemsOf(feed(1), "body")).toEqual(["a", "b", "c"]);
    const options = { order: "newest", since: "2026-01-02T00:00:00Z" };
    expect(await itemsOf(feed(1, options), "body")).toEqual(["c", "b"]);
  }
});

test("milestones tell their progress, closed ones included", async () => {
  const milestones = [
    { title: "1.0", state: "closed" },
    { title: "2.0", number: 7, dueOn: "2027-02-01T08:00:00Z" },
  ];
  const { api } = tool([{ milestone: "2.0" }, { milestone: "2.0", state: "closed" }], {
    milestones,
  });
  expect((await api.milestones(1)).data.items).toEqual([
    { number: 1, title: "1.0", state: "closed", dueOn: null, openCount: 0, closedCount: 0 },
    { number: 7, title: "2.0", state: "open", dueOn: "2027-02-01", openCount: 1, closedCount: 1 },
  ]);
});

test("an issue closes for a reason, which nothing else takes", async () => {
  const { api } = tool(1);
  const change = (state) =>
    api.updateIssue({ repoId: 1, number: 1 }, { state, stateReason: "not_planned" });
  expect(await change("closed")).toMatchObject({ stateReason: "not_planned" });
  await expect(change("open")).rejects.toMatchObject({ code: "invalid", field: "stateReason" });
});

test("private images are signed for each kind of post, whose ids may be the same", async () => {
  const post = (kind) => ({ id: 5, body: `![](${attachmentUrl(kind)})` });
  const pull = {
    comments: [post("comment")],
    reviews: [post("review")],
    conversations: [{ comments: [post("line-comment")] }],
  };
  const { api } = tool([pull], { private: true });
  for (const kind of ["comment", "review", "line-comment"]) {
    const [{ id }] = await api.attachments({ repoId: 1, number: 1 }, 5, kind);
    expect(attachmentUrl(kind)).toContain(id);
  }
});
