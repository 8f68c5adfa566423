import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { readDump } from "@issue-client/stand-in/dump/read";
import { generateRepos } from "@issue-client/stand-in/generate/repos";

import { atRest } from "./support/audit";
import { submitSearch } from "./support/list";
import { expect, nextSecond, test } from "./support/test";

const REPO = "acme/tool";
const GUI = fileURLToPath(new URL("../../shared/data/gui.json", import.meta.url));

const button = (page, name) => page.getByRole("button", { name, exact: true });
const checkbox = (page, name) => page.getByRole("checkbox", { name });
const rows = (page) => page.getByTestId("issue-row");
const count = (page) => page.getByTestId("result-count");
const field = (page) => page.getByTestId("search-input");
const noSheet = (page) => expect(page.getByRole("dialog")).toHaveCount(0);

async function swipe(page, row, distance) {
  const { y } = await row.boundingBox();
  await page.mouse.move(200, y + 20);
  await page.mouse.down();
  await page.mouse.move(200 + distance, y + 20, { steps: 8 });
  await page.mouse.up();
}

test("an unread row tells why, and a swipe marks it without opening it", async ({
  page,
  launch,
}) => {
  const app = await launch({
    repos: [{ name: REPO, issues: [{ title: "Crash", author: "kim" }] }],
  });
  await nextSecond();
  app.github.addComment(REPO, 1, { author: "ana", body: "> old\n\nStill **there**?" });
  await button(page, "Sync now").click();
  await expect(page.getByTestId("row-news")).toHaveText("1 new post · ana: Still there?");
  await expect(rows(page)).toHaveText([/#1kim/]);
  await expect(rows(page)).not.toContainText(REPO);

  await swipe(page, rows(page), -40);
  await expect(page.getByText("Read", { exact: true })).toHaveCount(0);
  await expect(page.getByTestId("unread-dot")).toHaveCount(1);
  await swipe(page, rows(page), -130);
  await expect(page.getByTestId("unread-dot")).toHaveCount(0);
  await expect(page.getByTestId("thread")).toHaveCount(0);

  // The offer to undo must not lie over the rows of a sheet.
  await button(page, "List actions").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeInViewport({ ratio: 1 });
  const toast = await page.getByTestId("toast").boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await sheet.boundingBox()).y);
  await button(page, "Undo").click();
  await expect(page.getByTestId("row-news")).toHaveText(/^1 new post/);
});

test("taps narrow the filter that the builder and the search field share", async ({
  page,
  launch,
}) => {
  const issues = [
    { title: "One", labels: ["bug"], author: "kim" },
    { title: "Two", labels: ["bug", "ui"], author: "ana", state: "closed" },
    { title: "Three", labels: ["bug"], author: "ana", state: "closed" },
    { title: "Four", author: "bo" },
  ];
  await launch({ repos: [{ name: REPO, issues }] });
  await field(page).fill("is:open");
  await submitSearch(page);
  await button(page, "Label").click();
  await checkbox(page, "bug 1 item").click();
  await noSheet(page);
  await expect(checkbox(page, "1 open")).toBeChecked();
  await checkbox(page, "2 closed").click();
  await expect(field(page)).toHaveValue("");
  await expect(count(page)).toHaveText("2 results");

  await button(page, "Filter").click();
  await button(page, "Remove label is bug").click();
  await expect(button(page, "Edit state is closed")).toBeVisible();
  await button(page, "Apply").click();
  await expect(button(page, "Label")).toBeVisible();
  await expect(checkbox(page, "2 open")).not.toBeChecked();
});

test("a pasted name is whole, a typed one is a prefix until Enter", async ({ page, launch }) => {
  await launch({
    repos: [{ name: REPO, issues: [{ assignees: ["user12"] }, { assignees: ["user13"] }, {}] }],
  });
  await field(page).fill("assignee:user1");
  await expect(count(page)).toHaveText("0 results");
  await field(page).fill("");
  await field(page).pressSequentially("assignee:user1");
  await expect(count(page)).toHaveText("2 results");
  await submitSearch(page);
  await expect(count(page)).toHaveText("0 results");

  await field(page).fill("");
  await button(page, "Examples").click();
  await page.getByRole("button", { name: /^Not looked at yet/ }).click();
  await expect(field(page)).toHaveValue("is:open is:issue no:label no:assignee");
});

for (const [name, repos] of Object.entries({
  "generated issues": () => generateRepos({ issues: 200 }),
  "gui.json": () => [readDump(GUI)],
})) {
  test(`the controls give way to seven rows of ${name}, and come back`, async ({
    page,
    launch,
  }) => {
    test.skip(name === "gui.json" && !existsSync(GUI), "gui.json is not on this machine");
    test.slow();
    await page.setViewportSize({ width: 390, height: 844 });
    const app = await launch({ repos: repos() });
    // The list follows a sync a moment later, and draws its rows over some frames.
    const items = app.github.repos().flatMap(({ id }) => app.github.issues(id));
    await expect(count(page)).toHaveText(`${items.length} results`);
    await atRest(page);
    const wholeRows = () =>
      page.getByTestId("issue-list").evaluate((list) => {
        const frame = list.getBoundingClientRect();
        const boxes = [...list.querySelectorAll("[data-testid=issue-row]")].map((it) =>
          it.getBoundingClientRect(),
        );
        return boxes.filter(({ top, bottom }) => top >= frame.top && bottom <= frame.bottom).length;
      });
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 900);
    await expect(count(page)).not.toBeInViewport();
    await expect.poll(wholeRows).toBeGreaterThanOrEqual(7);
    await page.mouse.wheel(0, -100);
    await expect(field(page)).toBeInViewport({ ratio: 1 });
  });
}

test("the count, the states and the sort share one line on a small phone", async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const issues = Array.from({ length: 220 }, (_, at) => ({ state: at % 2 ? "open" : "closed" }));
  await launch({ repos: [{ name: REPO, issues }] });
  await checkbox(page, "110 open").click();
  await expect(count(page)).toHaveText("110 results");
  const sort = page.getByRole("button", { name: /^Sort/ });
  await expect(sort).toBeInViewport({ ratio: 1 });
  expect((await sort.boundingBox()).y).toBe((await checkbox(page, "110 open").boundingBox()).y);
});
