import { expect, nextSecond, test } from "./support/test";
import {
  button,
  choose,
  one,
  open,
  replies,
  stillness,
  syncNow,
  thread,
  watchSettling,
} from "./support/thread";

test("acceptance check 7: a reference opens its issue", async ({ page, launch }) => {
  const issues = [{ title: "Crash on launch" }, { title: "Second" }, { title: "The third issue" }];
  const app = await launch({ repos: [{ name: "acme/tool", issues }] });
  app.github.addComment("acme/tool", 1, "Same as #3, unlike #99");
  await open(page);
  const comment = page.getByTestId("comment");
  await expect(comment.getByRole("link", { name: "#3" })).toBeVisible();
  await expect(comment.getByRole("link", { name: "#99" })).toHaveCount(0);
  await comment.getByRole("link", { name: "#3" }).click();
  await expect(page).toHaveURL(/\/issue\/acme\/tool\/3$/);
  await expect(thread(page)).toContainText("The third issue");
});

test("acceptance check 12: no Close button without push rights", async ({ page, launch }) => {
  await launch(one({}, { role: "pull" }));
  await open(page);
  await expect(button(page, "Comment")).toBeVisible();
  await expect(page.getByRole("button", { name: "Close" })).toHaveCount(0);
});

test("a maintainer closes and reopens, and a refusal reverts", async ({ page, launch }) => {
  const app = await launch(one({}));
  await open(page);
  await button(page, "Close").click();
  await page.getByRole("button", { name: "Close as completed" }).click();
  await expect(page.getByTestId("event")).toContainText("Closed");
  expect(app.github.issue("acme/tool", 1).state).toBe("closed");

  app.github.fail({ match: "PATCH", status: 403, message: "Must have push access" });
  await button(page, "Reopen").click();
  await expect(page.getByTestId("toast")).toHaveText("No permission");
  await expect(page.getByTestId("issue-state")).toHaveText("Closed as completed");
});

test("a refresh follows added, edited and deleted comments", async ({ page, launch }) => {
  const app = await launch(one({ comments: ["First", "Second"] }));
  const settled = watchSettling(page);
  await open(page);
  const comments = page.getByTestId("comment");
  await expect(comments).toHaveCount(2);
  // Refresh would join the one that opening began.
  await settled();

  app.github.addComment("acme/tool", 1, "Third");
  await choose(page, "Refresh");
  await expect(comments).toHaveCount(3);

  const [first, second] = app.github.issue("acme/tool", 1).comments;
  app.github.editComment("acme/tool", first.id, "First, corrected");
  app.github.deleteComment("acme/tool", second.id);
  await choose(page, "Refresh");
  await expect(comments).toHaveCount(2);
  await expect(comments.filter({ hasText: "First, corrected" })).toContainText("edited");
});

test("it opens from the cache, and a refresh that lands later moves no text", async ({
  page,
  launch,
}) => {
  const app = await launch(one({ comments: replies(30) }));
  const release = Promise.withResolvers();
  await page.route("**/api/issues/**", (route) => release.promise.then(() => route.continue()));
  const comments = app.github.issue("acme/tool", 1).comments;
  await app.goto(`/issue/acme/tool/1?comment=${comments[19].id}`);
  const reading = page.getByText("Reply 20.");
  await expect(reading).toBeInViewport();
  await nextSecond();
  await stillness(page);
  const before = await reading.boundingBox();

  app.github.deleteComment("acme/tool", comments[2].id);
  app.github.editComment("acme/tool", comments[17].id, "Much shorter now");
  app.github.addComment("acme/tool", 1, "A late reply");
  release.resolve(null);
  await expect(button(page, "1 new comment")).toBeVisible();
  await expect
    .poll(async () => Math.abs((await reading.boundingBox()).y - before.y))
    .toBeLessThan(2);

  await button(page, "1 new comment").click();
  await expect(page.getByText("A late reply")).toBeInViewport();
});

test("one's own reply leaves the thread read", async ({ page, launch }) => {
  const app = await launch(one({ comments: ["First"] }));
  await nextSecond();
  app.github.addComment("acme/tool", 1, { body: "My reply", author: "demo-maintainer" });
  await syncNow(page, app);
  await expect(page.getByTestId("unread-dot")).toHaveCount(0);
  await open(page);
  await expect(page.getByText("My reply")).toBeVisible();
  await expect(page.getByTestId("unread-divider")).toHaveCount(0);
});

test("a match that Markdown hides is explained", async ({ page, launch }) => {
  await launch(one({ body: "<!-- Attach your quasar log. -->\nIt crashes." }));
  await page.getByTestId("search-input").fill("quasar");
  await expect(page.getByTestId("issue-row")).toContainText("quasar");
  await open(page);
  const note = page.getByText("The match is in hidden text");
  await expect(note).toBeVisible();
  await page.getByRole("textbox", { name: "Text to find" }).fill("absent");
  await expect(note).toBeHidden();

  await button(page, "Back").click();
  await page.getByTestId("search-input").fill("absent OR is:open");
  await expect(page.getByTestId("issue-row")).not.toContainText("quasar");
  await open(page);
  await expect(page.getByTestId("find-count")).toHaveText("None");
  await expect(note).toBeHidden();
});

test("opened from a search it shows the match, and find steps through the rest", async ({
  page,
  launch,
}) => {
  const log = Array.from({ length: 900 }, (_, line) =>
    line === 700 ? "a quasar in the log" : `line ${line}`,
  );
  const comments = [
    ...replies(40),
    `${"Words.\n\n".repeat(60)}The first quasar.`,
    ...replies(40),
    ["```", ...log, "```"].join("\n"),
  ];
  await launch(one({ comments }));
  await page.getByTestId("search-input").fill("quasar");
  await expect(page.getByTestId("issue-row")).toContainText("quasar");
  await open(page);
  const match = thread(page).getByText("quasar", { exact: true });
  await expect(page.getByTestId("find-count")).toHaveText("1/2");
  await expect(match.first()).toBeInViewport();

  await button(page, "Next match").click();
  await expect(thread(page).getByText("The first")).toHaveCount(0);
  await expect(match).toBeInViewport();

  await page.getByRole("textbox", { name: "Text to find" }).fill("CRASHES");
  await expect(page.getByTestId("find-count")).toHaveText("1/1");
  await expect(page.getByTestId("issue-body")).toBeInViewport();
});

test("jumps to the end and the top, and moves through the list", async ({ page, launch }) => {
  const issues = [
    { title: "Older", updatedAt: "2026-01-01T00:00:00Z", createdAt: "2026-01-01T00:00:00Z" },
    { title: "Crash on launch", comments: replies(200) },
  ];
  await launch({ repos: [{ name: "acme/tool", issues }] });
  await open(page);
  await button(page, "Jump to end").click();
  await expect(page.getByText("Reply 200.")).toBeInViewport();
  await button(page, "Jump to top").click();
  await expect(thread(page).getByText("Crash on launch")).toBeInViewport();

  await expect(button(page, "Previous issue")).toBeDisabled();
  await expect(page.getByTestId("list-position")).toHaveText("1 of 2");
  await button(page, "Next issue").click();
  await expect(thread(page)).toContainText("Older");
  await button(page, "Back").click();
  await expect(page.getByTestId("search-input")).toBeVisible();
});

test("a label, a milestone and a person filter the list", async ({ page, launch }) => {
  await launch(one({ labels: ["help wanted"], milestone: "v2", author: "kim" }));
  await open(page);
  for (const [name, query] of [
    ["Label: help wanted", 'label:"help wanted"'],
    ["Milestone: v2", "milestone:v2"],
    ["Issues by kim", "author:kim"],
  ]) {
    await page.getByRole("link", { name }).click();
    await expect(page.getByTestId("side-list").getByTestId("search-input")).toHaveValue(query);
    await button(page, "Back").click();
  }
});

test("a comment is copied as Markdown and as a link", async ({ page, launch }) => {
  const app = await launch(one({ comments: [{ body: "Try **this**", author: "kim" }] }));
  const { id } = app.github.issue("acme/tool", 1).comments[0];
  await open(page);
  for (const [action, copied] of [
    ["Copy as Markdown", "Try **this**"],
    ["Copy link", `https://github.com/acme/tool/issues/1#issuecomment-${id}`],
  ]) {
    await button(page, "Actions for the comment by kim").click();
    await button(page, action).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(copied);
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
});

test("a deleted or transferred issue says so", async ({ page, launch }) => {
  const issues = [{ title: "Spam", body: "Buy now" }, { title: "Wrong place" }];
  const app = await launch({ repos: [{ name: "acme/tool", issues }, { name: "acme/site" }] });
  app.github.deleteIssue("acme/tool", 1);
  app.github.transferIssue("acme/tool", 2, "acme/site");

  await open(page, "Spam");
  await expect(page.getByText("This issue was deleted on GitHub")).toBeVisible();
  await expect(page.getByTestId("issue-body")).toContainText("Buy now");
  await expect(button(page, "Comment")).toHaveCount(0);
  await button(page, "Back").click();

  await open(page, "Wrong place");
  await page.getByRole("button", { name: /transferred to acme\/site#1/ }).click();
  await expect(page).toHaveURL(/\/issue\/acme\/site\/1$/);
  await expect(thread(page)).toContainText("Wrong place");
});

test("events that come late move no text, and show once their place has left the screen", async ({
  page,
  serve,
}) => {
  const hour = (number) => `2026-01-01T${number}:00:00Z`;
  const comments = replies(12).map((body, index) => ({ body, createdAt: hour(11 + index) }));
  const events = [
    { event: "labeled", label: "early", createdAt: hour(10) },
    { event: "labeled", label: "late", createdAt: hour(23) },
  ];
  const app = await serve(one({ createdAt: hour(10), comments, events }));
  const release = Promise.withResolvers();
  await page.route("**/details", (route) => release.promise.then(() => route.continue()));
  await app.signIn();
  await app.synced();
  await open(page);
  const reading = page.getByText("Reply 1.");
  await expect(reading).toBeInViewport();
  await nextSecond();
  await stillness(page);
  const before = await reading.boundingBox();
  const fetched = page.waitForResponse("**/details");
  release.resolve(null);
  await fetched;
  await nextSecond();
  expect(await reading.boundingBox()).toEqual(before);

  await button(page, "Jump to end").click();
  await expect(page.getByTestId("event").filter({ hasText: "late" })).toBeInViewport();
  await choose(page, "Jump to top");
  await expect(page.getByTestId("event").filter({ hasText: "early" })).toBeInViewport();
});

test("a known emoji is an image, and an unknown one stays text", async ({ page, launch }) => {
  await launch(one({ body: "Nice :smile: :nosuchcode:" }));
  await open(page);
  const body = page.getByTestId("issue-body");
  await expect(body.locator('img[src*="emoji"]')).toHaveCount(1);
  await expect(body).toContainText(":nosuchcode:");
  await expect(body).not.toContainText(":smile:");
});
