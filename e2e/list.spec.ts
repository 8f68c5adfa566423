import { hold } from "./support/device";
import { detailsSynced, submitSearch } from "./support/list";
import { expect, nextSecond, test } from "./support/test";
import { stillness } from "./support/thread";

const REPO = "acme/tool";
const small = {
  repos: [
    {
      name: REPO,
      issues: [
        { title: "Crash on launch", labels: ["bug"], body: "It happens on a cold start." },
        { title: "Tidy the settings", body: "The kumquat switch is hard to find." },
        { title: "Slow export", state: "closed", comments: ["Seen with a marmalade file."] },
      ],
    },
    { name: "acme/site", issues: [{ title: "Broken link", assignees: ["demo-maintainer"] }] },
  ],
};
const long = { repos: [{ name: REPO, issues: 300 }] };

const rows = (page) => page.getByTestId("issue-row");
const row = (page, text) => rows(page).filter({ hasText: text });
const count = (page) => page.getByTestId("result-count");
const field = (page) => page.getByTestId("search-input");
const button = (page, name) => page.getByRole("button", { name });

/** The numbers of the rows in view, from the top, each with its place. Recycled rows are in no order. */
const inView = (page) =>
  page.getByTestId("issue-list").evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll("[data-testid=issue-row]")]
      .map((it) => ({
        number: Number(/#(\d+)/.exec(it.innerText)[1]),
        y: Math.round(it.getBoundingClientRect().top),
      }))
      .filter(({ y }) => y >= top - 1 && y < bottom)
      .sort((a, b) => a.y - b.y);
  });
const topNumber = async (page) => (await inView(page))[0]?.number;

async function scrollPast(page, number) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await topNumber(page)).toBeLessThan(number);
  }).toPass({ intervals: [50] });
  let places;
  await expect(async () => {
    places = await inView(page);
    await page.waitForTimeout(400);
    expect(await inView(page)).toEqual(places);
  }).toPass();
  return places;
}

async function syncNow(page, app) {
  const listed = page.waitForResponse(/\/api\/repos(\?|$)/);
  await button(page, "Sync now").click();
  await listed;
  await app.synced();
}

test("acceptance check 2: offline, a word from an issue's body finds it", async ({
  page,
  context,
  launch,
}) => {
  await launch(small);
  await context.setOffline(true);
  await expect(page.getByText("Offline – showing cached data")).toBeVisible();

  await field(page).pressSequentially("kumquat");
  await expect(rows(page)).toHaveText([/Tidy the settings.*The kumquat switch/]);
  await expect(page.getByTestId("match")).toHaveText("kumquat");

  await field(page).fill("marmalade");
  await expect(rows(page)).toHaveText([/Slow export.*Seen with a marmalade file/]);
});

test("a half-typed search keeps its rows when one is opened", async ({ page, launch }) => {
  await launch(small);
  await field(page).pressSequentially("label:bu");
  await expect(count(page)).toHaveText("1 result");
  await row(page, "Crash on launch").click({ delay: 200 });
  await expect(page.getByTestId("issue-body")).toContainText("cold start");
  await button(page, "Back").click();
  await expect(rows(page)).toHaveText([/Crash on launch/]);
});

test("chips that are on stay in view beside recent searches", async ({ page, launch }) => {
  await launch(small);
  const chip = page.getByRole("checkbox", { name: "Mine" });
  await chip.click();
  for (const query of ["a long search for a cold start", "another one for the kumquat switch"]) {
    await field(page).fill(query);
    await submitSearch(page);
  }
  await field(page).fill("");
  await expect(button(page, /^Recent search/)).toHaveCount(2);
  await expect(chip).toBeInViewport();
});

test("Escape closes the top sheet alone", async ({ page, launch }) => {
  await launch(small);
  const sheets = page.locator("[role=dialog]");
  await button(page, /^Filter$/).click();
  await button(page, /^State$/).click();
  await expect(sheets).toHaveCount(2);
  await page.keyboard.press("Escape");
  await expect(sheets).toHaveCount(1);
  await expect(button(page, "Add condition")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(sheets).toHaveCount(0);
});

test("searching, filtering and sorting make no request", async ({ page, launch }) => {
  await launch(small);
  // They are the last of sync's chores.
  await detailsSynced(page);
  const requests = [];
  page.on("request", (it) => it.url().includes("/api/") && requests.push(it.url()));

  await field(page).pressSequentially("label:bug cold");
  await expect(count(page)).toHaveText("1 result");
  await button(page, "Clear search").click();
  await page.getByRole("checkbox", { name: "Open" }).click();
  await expect(count(page)).toHaveText("3 results");
  await button(page, /^Sort/).click();
  await page.getByRole("radio", { name: "Created" }).click();
  await page.getByRole("radio", { name: "Oldest" }).click();
  await page.keyboard.press("Escape");
  await expect(button(page, "Sort: Oldest")).toBeVisible();
  expect(requests).toEqual([]);
});

test("after a reload the view is back before any request has answered", async ({
  page,
  launch,
}) => {
  await launch(small);
  await field(page).fill("is:open repo:acme/tool");
  await expect(count(page)).toHaveText("2 results");

  await page.route("**/api/**", () => {});
  await page.reload();
  await expect(field(page)).toHaveValue("is:open repo:acme/tool");
  await expect(count(page)).toHaveText("2 results");
  await expect(row(page, "Crash on launch")).toBeVisible();
});

test("a link shows exactly its query, and a bad one is named", async ({ page, launch }) => {
  const app = await launch(small);
  await page.getByRole("checkbox", { name: "Open" }).click();
  await app.goto("/?q=is%3Aclosed");
  await expect(field(page)).toHaveValue("is:closed");
  await expect(rows(page)).toHaveText([/Slow export/]);

  await app.goto("/?q=is%3Apurple");
  await expect(page.getByTestId("query-error")).toContainText("purple");
  await expect(rows(page)).toHaveCount(0);

  await field(page).fill("zeppelin");
  await expect(page.getByText("No issues match")).toBeVisible();
  await button(page, "Clear filter").click();
  await expect(count(page)).toHaveText("4 results");
});

test("suggestions complete a qualifier and its value, and searches are remembered", async ({
  page,
  launch,
}) => {
  await launch(small);
  await field(page).pressSequentially("lab");
  await button(page, /^label:/).click();
  await button(page, /^bug/).click();
  await expect(field(page)).toHaveValue("label:bug ");
  await expect(field(page)).toBeFocused();
  await expect(rows(page)).toHaveText([/Crash on launch/]);

  await submitSearch(page);
  await field(page).fill("");
  await button(page, "Recent search: label:bug").click();
  await expect(count(page)).toHaveText("1 result");
});

test("a suggestion taken in the middle of a query leaves the caret after it", async ({
  page,
  launch,
}) => {
  await launch(small);
  await field(page).fill(" cold");
  await field(page).press("Home");
  await page.keyboard.type("lab");
  await button(page, /^label:/).click();
  await page.keyboard.type("bug");
  await expect(field(page)).toHaveValue("label:bug cold");
});

test("neither a sync nor a visit to a thread moves the place in the list", async ({
  page,
  launch,
}) => {
  const app = await launch(long);
  const places = await scrollPast(page, 250);
  const { number } = places[1];

  app.github.createIssue(REPO, { title: "Brand new" });
  await nextSecond();
  app.github.addComment(REPO, number, "Any news?");
  await syncNow(page, app);
  await expect(count(page)).toHaveText("301 results");
  await expect(page.getByTestId("unread-dot")).toHaveCount(1);
  expect(await inView(page)).toEqual(places);

  await row(page, `#${places[2].number}`).click();
  await expect(page.getByTestId("thread")).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => inView(page)).toEqual(places);

  await button(page, "New activity").click();
  await expect
    .poll(async () => (await inView(page)).slice(0, 2).map((it) => it.number))
    .toEqual(expect.arrayContaining([301, number]));
  await expect(button(page, "New activity")).toBeHidden();
});

test("a new search starts from the top, and the list scrolls to its very end", async ({
  page,
  launch,
}) => {
  await launch(long);
  await scrollPast(page, 15);
  await expect(row(page, /#1(?!\d\d)/).last()).toBeVisible();
  await field(page).fill("is:open");
  await expect.poll(() => topNumber(page)).toBe(300);
});

test("activity by others is unread until it is read or marked", async ({ page, launch }) => {
  const app = await launch(small);
  await expect(page.getByTestId("unread-dot")).toHaveCount(0);
  await nextSecond();
  for (const number of [1, 2, 3]) app.github.addComment(REPO, number, "Any news?");
  await syncNow(page, app);
  await button(page, "Open menu").click();
  await button(page, "Unread 3 unread").click();
  await expect(count(page)).toHaveText("3 results");

  await row(page, "Crash on launch").click();
  await expect(page.getByTestId("comment")).toBeVisible();
  // A post counts as read once the thread has come to rest on it.
  await stillness(page);
  await button(page, "Back").click();
  await expect(count(page)).toHaveText("2 results");
  await expect(rows(page)).toHaveCount(3);

  await hold(row(page, "Slow export"), page.getByRole("dialog"));
  await button(page, "Mark as read").click();
  await expect(count(page)).toHaveText("1 result");

  await button(page, "List actions").click();
  await button(page, /Mark all as read/).click();
  await expect(page.getByText("All is read")).toBeVisible();
});

test("the drawer finds a repository, and is out of reach while closed", async ({
  page,
  launch,
}) => {
  await launch(small);
  const drawer = page.getByTestId("drawer");
  await expect(drawer).toHaveCount(0);

  await button(page, "Open menu").click();
  await expect(button(page, "Assigned to me 1 item")).toBeVisible();
  await drawer.getByRole("textbox").fill("SITE");
  await expect(button(page, /^acme\/tool/)).toBeHidden();
  await button(page, "acme/site 1 item").click();
  await expect(page.getByRole("heading", { name: "acme/site" })).toBeVisible();
  await expect(rows(page)).toHaveText([/Broken link/]);
  await expect(drawer).toHaveCount(0);
});

test("each of many repositories shows its own count in the drawer", async ({ page, launch }) => {
  const sizes = Array.from({ length: 50 }, (_, at) => 2 + (at % 7));
  await launch({ repos: sizes.map((issues, at) => ({ name: `acme/r${10 + at}`, issues })) });
  await button(page, "Open menu").click();
  await button(page, `acme/r10 ${sizes[0]} items`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(button(page, /^acme\/r59/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  for (let at = 40; at < 50; at++) {
    await expect(button(page, `acme/r${10 + at} ${sizes[at]} items`)).toBeVisible();
  }
});

test("on a narrow phone, labels wrap and keep their names", async ({ page, launch }) => {
  const labels = ["needs more information", "good first issue", "ui"];
  await page.setViewportSize({ width: 320, height: 568 });
  await launch({ repos: [{ name: REPO, issues: [{ labels }] }] });
  for (const name of labels) {
    const label = rows(page).getByText(name, { exact: true });
    await expect.poll(() => label.evaluate((it) => it.scrollWidth - it.clientWidth), name).toBe(0);
  }
});
