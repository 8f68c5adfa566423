import { expect, nextSecond, test } from "./support/test";
import {
  button,
  choose,
  depthOf,
  one,
  open,
  replies,
  scrollBy,
  stillness,
  syncNow,
  thread,
  watchSettling,
} from "./support/thread";

const longPost = `${"A paragraph of a long report.\n\n".repeat(150)}Its last line.`;
const unreadDot = (page) => page.getByTestId("unread-dot");

/** A thread of eight comments that were read, and more that were not. */
async function withUnread(page, launch, bodies) {
  const app = await launch(one({ comments: ["A quasar.", ...replies(7, 2)] }));
  await nextSecond();
  for (const body of bodies) app.github.addComment("acme/tool", 1, body);
  await syncNow(page, app);
  await expect(unreadDot(page)).toHaveCount(1);
  return app;
}

test("after eight read comments and three new ones, it opens at the ninth", async ({
  page,
  launch,
}) => {
  await withUnread(page, launch, replies(3, 9));
  await open(page);
  await expect(page.getByTestId("unread-divider")).toBeInViewport();
  await expect(page.getByText("Reply 9.")).toBeInViewport();
  await expect(page.getByText("Reply 7.")).not.toBeInViewport();
  await stillness(page);
  await scrollBy(page, 2000);

  await button(page, "Back").click();
  await expect(unreadDot(page)).toHaveCount(0);
  await open(page);
  await choose(page, "Mark as unread");
  await expect(unreadDot(page)).toHaveCount(1);
});

test("comments stay unread until they are shown, or marked", async ({ page, launch }) => {
  await withUnread(page, launch, replies(12, 9));
  await page.getByTestId("search-input").fill("quasar");
  await expect(page.getByTestId("issue-row")).toContainText("quasar");
  await open(page);
  await expect(page.getByTestId("current-match")).toBeInViewport();
  await expect(button(page, "12 new comments")).toBeVisible();
  await button(page, "Back").click();
  await expect(unreadDot(page)).toHaveCount(1);

  await open(page);
  await button(page, "12 new comments").click();
  await expect(page.getByText("Reply 9.")).toBeInViewport();
  await stillness(page);
  await button(page, "Jump to end").click();
  await button(page, "Jump to top").waitFor();
  await expect(page.getByRole("button", { name: /^\d new comments$/ })).toBeVisible();
  await button(page, "Back").click();
  await expect(unreadDot(page)).toHaveCount(1);

  await open(page);
  await choose(page, "Mark as read");
  await button(page, "Back").click();
  await expect(unreadDot(page)).toHaveCount(0);
});

test("a leap of the scrollbar leaves what it skips unread", async ({ page, launch }) => {
  await withUnread(page, launch, replies(30, 9));
  await open(page);
  await stillness(page);
  await scrollBy(page, 20_000);
  await expect(page.getByRole("button", { name: /^\d+ new comments$/ })).toBeVisible();
  await button(page, "Back").click();
  await expect(unreadDot(page)).toHaveCount(1);
});

test("Find starts where the reader is", async ({ page, launch }) => {
  const comments = ["A quasar.", ...replies(20), "The last quasar.", ...replies(5, 21)];
  const app = await launch(one({ comments }));
  await app.goto(`/issue/acme/tool/1?comment=${app.github.issue("acme/tool", 1).comments[9].id}`);
  await expect(page.getByText("Reply 9.")).toBeInViewport();
  await stillness(page);
  await button(page, "Find in thread").click();
  await page.getByRole("textbox", { name: "Text to find" }).pressSequentially("quasar");
  await expect(page.getByTestId("find-count")).toHaveText("2/2");
  await expect(page.getByText("The last")).toBeInViewport();
});

test("a half-read thread reopens where it was left, also after a restart", async ({
  page,
  launch,
}) => {
  const app = await launch(one({ comments: [...replies(3), longPost, ...replies(20, 4)] }));
  await open(page);
  await stillness(page);
  const last = page.getByText("Its last line.");
  while (!(await last.isVisible()) || (await depthOf(last)) > 500) await scrollBy(page, 450);
  await expect(page.getByRole("heading", { name: "Crash on launch" })).toBeInViewport();
  const depth = await depthOf(last);
  const isBack = () =>
    expect.poll(async () => Math.abs((await depthOf(last)) - depth)).toBeLessThan(3);

  await button(page, "Comment").click();
  await expect(page.getByTestId("compose-body")).toBeVisible();
  await expect(page).toHaveURL(/\/compose/);
  await page.goBack();
  await isBack();

  await button(page, "Back").click();
  await open(page);
  await isBack();
  await app.goto("/issue/acme/tool/1");
  await isBack();
});

test("a scroll that is no gesture is not undone", async ({ page, launch }) => {
  const app = await launch(one({ comments: replies(40) }));
  const { id } = app.github.issue("acme/tool", 1).comments[19];
  const settled = watchSettling(page);
  await app.goto(`/issue/acme/tool/1?comment=${id}`);
  await expect(page.getByTestId("link-mark")).toBeInViewport();
  await settled();
  await page.getByText("Reply 19.").evaluate((text) => text.scrollIntoView());
  await stillness(page);
  await expect(page.getByText("Reply 19.")).toBeInViewport();
  await expect(page.getByTestId("link-mark")).toHaveCount(0);
});

test("a footnote leads to its note, and back", async ({ page, launch }) => {
  await launch(one({ body: `A claim.[^1]\n\n${longPost}\n\n[^1]: Its source.` }));
  await open(page);
  await stillness(page);
  await thread(page).getByText("A claim.").getByRole("link").click();
  await expect(page.getByText("Its source.")).toBeInViewport();
  await stillness(page);
  await page.getByText("Its source.").getByRole("link").click();
  await expect(page.getByText("A claim.")).toBeInViewport();
});

test("after posting, the reader sees their comment", async ({ page, launch }) => {
  await launch(one({ comments: [longPost, ...replies(30)] }));
  await open(page);
  await button(page, "Comment").click();
  await page.getByTestId("compose-body").fill("My own reply");
  await button(page, "Submit").click();
  await expect(thread(page).getByText("My own reply")).toBeInViewport();
  await stillness(page);
  await expect(thread(page).getByText("My own reply")).toBeInViewport();
});

test("closing Find keeps its match in view, even inside details", async ({ page, launch }) => {
  const links = "https://github.com/acme/quasar/issues/1234567\n".repeat(12);
  const folded = (last) =>
    `<details><summary>Log</summary>\n\n${"Words.\n\n".repeat(40)}${last}\n</details>\n\n`;
  await launch(
    one({ comments: [folded("A quasar.") + folded(`${links}The last quasar.`), ...replies(5)] }),
  );
  await open(page);
  await button(page, "Find in thread").click();
  await page.getByRole("textbox", { name: "Text to find" }).fill("quasar");
  await expect(page.getByTestId("find-count")).toHaveText("1/14");
  await button(page, "Previous match").click();
  await expect(page.getByText("The last")).toBeInViewport();
  await button(page, "Stop finding").click();
  await expect(page.getByTestId("match")).toHaveCount(0);
  await stillness(page);
  const match = await page.getByText("The last quasar.").boundingBox();
  expect(match.y + match.height).toBeGreaterThan(100);
  expect(match.y + match.height).toBeLessThan(500);
});

test("a chain of references keeps two threads mounted, and Back finds each place", async ({
  page,
  launch,
}) => {
  const issues = [1, 2, 3, 4, 5].map((number) => ({
    title: `Link ${number}`,
    comments: [...replies(10), `Next is #${number + 1}`],
  }));
  await launch({ repos: [{ name: "acme/tool", issues }] });
  await open(page, "Link 1");
  const link = (number) => thread(page).getByRole("link", { name: `#${number}` });
  for (const number of [2, 3, 4, 5]) {
    await button(page, "Jump to end").click();
    await link(number).click();
    await expect(thread(page)).toContainText(`Link ${number}`);
  }
  await expect(page.getByTestId("thread")).toHaveCount(2);
  for (const number of [5, 4, 3, 2]) {
    await button(page, "Back").click();
    await expect(link(number)).toBeInViewport();
  }
});
