import { audit } from "./support/audit";
import { expect, nextSecond, test } from "./support/test";
import { button, open, replies, stillness, syncNow, thread } from "./support/thread";

const PERSON = "someone-with-a-login-of-the-most-length";
const PATH = "src/a/folder/that/lies/deep/down/and-a-file-with-a-very-long-name.tsx";
const diffHunk = `@@ -1,2 +1,2 @@\n load();\n-wait();\n+poll(${"argument, ".repeat(12)});`;

const pull = {
  title: "Crash on launch",
  isPullRequest: true,
  comments: replies(10),
  events: [{ event: "review_requested", actor: PERSON, reviewer: PERSON }],
  reviews: [{ state: "CHANGES_REQUESTED", author: PERSON, body: "Not yet." }],
  conversations: [
    { path: PATH, diffHunk, comments: [{ body: "Why poll?", author: PERSON }] },
    {
      path: PATH,
      diffHunk,
      resolved: true,
      outdated: true,
      comments: [{ id: 7, body: "A quasar." }, "Done."],
    },
  ],
  facts: {
    headBranch: `fix/${"long-".repeat(12)}`,
    requestedUsers: [PERSON],
    checkStatus: "failure",
    linked: [2],
  },
};
const world = {
  repos: [
    { name: "acme/tool", issues: [pull, { title: `The issue ${"that is fixed ".repeat(8)}` }] },
  ],
};

test("a pull request that was never opened is whole offline, and accessible on a small phone", async ({
  page,
  context,
  serve,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const app = await serve(world);
  await app.signIn();
  await app.synced();
  await page.getByTestId("search-input").fill("quasar status:failure");
  // It says "so far" until the reviews and line comments are stored.
  await expect(page.getByTestId("result-count")).toHaveText("1 result");
  await expect(page.getByTestId("issue-row")).toHaveCount(1);
  await context.route("**/api/**", (route) => route.abort());

  await open(page);
  await expect(page.getByTestId("current-match")).toBeInViewport();
  await expect(page.getByTestId("line-comment").filter({ hasText: "Done." })).toBeVisible();
  await expect(page.getByText("Offline – showing cached data").last()).toBeVisible();
  await expect(page.getByTestId("thread-gaps")).toHaveCount(0);
  await button(page, "Stop finding").click();
  expect(await audit(page)).toEqual([]);

  await app.goto("/issue/acme/tool/1");
  await expect(page.getByTestId("pull-standing")).toContainText("Checks failed");
  await expect(page.getByTestId("related")).toContainText("The issue that is fixed");
  expect(await audit(page)).toEqual([]);
});

test("Find brings a file's name and the far end of its code into view", async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const far = `@@ -1 +1 @@\n+poll(${"argument, ".repeat(12)}pulsar);`;
  const conversations = [{ path: PATH, diffHunk: far, resolved: true, comments: ["Why?"] }];
  await launch({ repos: [{ name: "acme/tool", issues: [{ ...pull, conversations }] }] });
  await open(page);
  await button(page, "Find in thread").click();
  for (const text of ["long-name.tsx", "pulsar", "lies/deep"]) {
    await page.getByLabel("Text to find").fill(text);
    const match = page.getByTestId("current-match").filter({ hasText: text });
    await expect(match).toBeInViewport({ ratio: 0.9 });
  }
});

test("a new reply in a resolved conversation is unread, and the thread opens at it", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  await nextSecond();
  app.github.replyToLineComment("acme/tool", 7, { body: "Not quite." });
  await syncNow(page, app);
  await expect(page.getByTestId("unread-dot")).toHaveCount(1);
  await open(page);
  await expect(thread(page).getByText("Not quite.")).toBeInViewport();
  await expect(page.getByTestId("unread-divider")).toBeInViewport();
  await stillness(page);
  await button(page, "Back").click();
  await expect(page.getByTestId("unread-dot")).toHaveCount(0);
});
