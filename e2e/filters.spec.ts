import { expect, test } from "./support/test";

const ME = "demo-maintainer";
const day = (number) => `2026-03-${number}T12:00:00Z`;
const item = (title, updated, more = {}) => ({
  title,
  createdAt: day(10),
  updatedAt: day(updated),
  ...more,
});

const world = {
  repos: [
    {
      name: "acme/tool",
      issues: [
        item("Old bug", 11, { labels: ["bug"] }),
        item("Assigned chore", 15, { labels: ["chore"], assignees: [ME] }),
        item("Closed bug", 16, { labels: ["bug"], assignees: [ME], state: "closed" }),
        item("Unrelated", 17, { labels: ["chore", "ui"], assignees: ["ana"] }),
        item("Newer bug", 13, { labels: ["bug", "ui"] }),
      ],
    },
  ],
};
const TRIAGE = [/Assigned chore/, /Newer bug/, /Old bug/];

const button = (within, name) => within.getByRole("button", { name, exact: true });
const sheet = (page, name) => page.getByRole("dialog", { name, exact: true });

async function pick(page, opener, field, value) {
  const picker = sheet(page, "Condition");
  if (opener) await button(sheet(page, "Filter"), opener).click();
  await button(opener ? picker : sheet(page, "Filter"), field).click();
  await picker.getByRole("radio", { name: new RegExp(`^${value}(,|$)`) }).click();
  await picker.waitFor({ state: "detached" });
}

async function buildTriage(page) {
  await button(page, "Filter").click();
  await pick(page, null, "State", "open");
  await pick(page, "Add group", "Label", "bug");
  await pick(page, "Add to group", "Assignee", "me");
}

async function apply(page) {
  await button(page, "Apply").click();
  await sheet(page, "Filter").waitFor({ state: "detached" });
}

async function sortBy(page, ...names) {
  for (const name of names) await page.getByRole("radio", { name, exact: true }).click();
  await button(sheet(page, "Sort"), "Dismiss").click();
  await sheet(page, "Sort").waitFor({ state: "detached" });
}

async function saveAs(page, name) {
  await button(page, "Filter").click();
  await button(page, "Save").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button(page, "Save filter").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("acceptance check 3: complex filter", async ({ page, launch }) => {
  await launch(world);
  await page.getByRole("button", { name: /^Sort:/ }).click();
  await sortBy(page, "Created", "Oldest");

  await buildTriage(page);
  await expect(page.getByTestId("filter-count")).toHaveText("3 matches");
  await button(sheet(page, "Filter"), "Sort: Oldest").click();
  await sortBy(page, "Updated");
  await apply(page);

  await expect(page.getByTestId("issue-row")).toHaveText(TRIAGE);
  await expect(page.getByTestId("active-filter")).toContainText(
    "state is open and (label is bug or assignee is me)",
  );
});

test("acceptance check 4: saved filter", async ({ page, launch }) => {
  const app = await launch(world);
  await buildTriage(page);
  await apply(page);
  await saveAs(page, "Triage");
  await expect(page.getByTestId("active-filter")).toContainText("Triage");

  await app.goto("/?q=unrelated");
  await expect(page.getByTestId("issue-row")).toHaveCount(1);
  await page.reload();
  await button(page, "Open menu").click();
  await button(page, "Saved filters").click();
  await page
    .getByTestId("saved-filter")
    .getByRole("button", { name: /^Triage/ })
    .click();
  await expect(page.getByTestId("issue-row")).toHaveText(TRIAGE);
  await expect(page.getByTestId("search-input")).toHaveValue("");
});

test("typed values are checked, and edits outlive a dismissed sheet", async ({ page, launch }) => {
  await launch(world);
  await button(page, "Filter").click();
  await button(page, "Updated").click();
  const picker = sheet(page, "Condition");
  await picker.getByRole("radio", { name: "before" }).click();
  const date = picker.getByRole("textbox", { name: "Date" });
  await date.pressSequentially("3/4/2026\n");
  await expect(picker.getByRole("alert")).toContainText("ambiguous");
  await date.clear();
  await date.pressSequentially("2026/3/13");
  await button(picker, "Done").click();
  await picker.waitFor({ state: "detached" });

  await button(sheet(page, "Filter"), "Dismiss").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByTestId("issue-row")).toHaveCount(5);
  await button(page, "Filter").click();
  await expect(page.getByText("Not applied yet")).toBeVisible();
  await apply(page);
  await expect(page.getByTestId("issue-row")).toHaveText([/Old bug/]);
});

test("saved filters are reordered, renamed and deleted for good", async ({ page, launch }) => {
  const app = await launch(world);
  for (const name of ["bug", "chore", "ui"]) {
    await app.goto(`/?q=label:${name}`);
    await saveAs(page, `Only ${name}`);
  }
  await app.goto("/saved-filters");
  await button(page, "Reorder").click();
  await button(page, "Move Only ui up").click();
  await button(page, "Finish reordering").click();

  await button(page, "Options for Only bug").click();
  await button(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Defects");
  await button(page, "Save name").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "Options for Only chore").click();
  await button(page, "Delete").click();
  await button(page, "Delete filter").click();
  await expect(page.getByTestId("saved-filter")).toHaveCount(2);
  await page.reload();
  await expect(page.getByTestId("saved-filter")).toHaveText([/^Defects.*3$/, /^Only ui.*2$/]);
});
