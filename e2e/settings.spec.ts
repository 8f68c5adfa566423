import { atRest } from "./support/audit";
import { expect, test } from "./support/test";

const world = {
  repos: [
    { name: "acme/tool", issues: [{ title: "Crash on launch" }, { state: "closed" }] },
    { name: "acme/site", issues: [{ title: "Broken link" }], readme: "About the site" },
  ],
};

const button = (page, name) => page.getByRole("button", { name, exact: true });
const confirm = (page, name) => page.getByRole("dialog").getByRole("button", { name }).click();

async function openFromDrawer(page, name) {
  await button(page, "Open menu").click();
  await page.getByRole("button", { name }).click();
}

async function leaveDraft(page, app) {
  await app.goto("/compose?repoId=1&number=1");
  await page.getByTestId("compose-body").fill("Unsent words");
  await button(page, "Back").click();
}

test("the sync interval is kept", async ({ page, launch }) => {
  await launch(world);
  await openFromDrawer(page, /^Settings/);
  await page.getByRole("radio", { name: "30 min" }).click();
  await page.reload();
  await expect(page.getByRole("radio", { name: "30 min" })).toBeChecked();
});

test("Clear cache keeps the account and drafts, and downloads everything again", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  await leaveDraft(page, app);
  await app.synced();
  // No incremental sync would notice this.
  app.github.deleteIssue(1, 2);
  await openFromDrawer(page, /^Settings/);
  await button(page, "Clear cache").click();
  await confirm(page, "Clear cache");
  await expect(page.getByTestId("result-count")).toHaveText(/^2 /);
  await app.synced();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
  await openFromDrawer(page, /^Drafts/);
  await expect(page.getByTestId("draft-row")).toContainText("Unsent words");
});

test("Sign out names unsent drafts, then revokes the token and wipes the device", async ({
  page,
  context,
  launch,
}) => {
  const request = page.waitForRequest("**/api/me");
  const app = await launch(world);
  const token = (await (await request).headerValue("authorization")).replace("Bearer ", "");
  await leaveDraft(page, app);
  await openFromDrawer(page, /^Settings/);
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("Comment on acme/tool#1");
  await confirm(page, "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();

  await expect.poll(() => app.github.isTokenValid(token)).toBe(false);
  const stored = async () =>
    JSON.stringify(await context.storageState({ indexedDB: true })) +
    (await page.evaluate(() => JSON.stringify(sessionStorage)));
  await expect.poll(stored).not.toMatch(new RegExp(`Unsent words|Crash on launch|acme/|${token}`));
});

test("Repositories shows counts and faults, excludes, and leads to the README", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  app.github.fail({ match: "/repositories/2/issues", status: 403, message: "Forbidden" });
  await button(page, "Sync now").click();
  await openFromDrawer(page, /^Repositories$/);
  const row = (name) => page.getByTestId("repository-row").filter({ hasText: name });
  await expect(row("acme/tool")).toContainText("1 open · 2 in all");
  await expect(row("acme/tool")).toContainText("Synced just now");
  await expect(row("acme/site")).toContainText(/permission/i);

  await row("acme/site").getByRole("button").click();
  await expect(page.getByText("About the site")).toBeVisible();
  await button(page, "Back").click();

  await page.getByRole("checkbox", { name: "Sync acme/tool" }).click();
  await expect(row("acme/tool")).toContainText("Excluded");
  await button(page, "Back").click();
  await expect(page.getByTestId("issue-row")).toHaveText([/Broken link/]);
});

test("Repositories mounts few of 900 rows, and finds one by name", async ({ page, serve }) => {
  const repos = Array.from({ length: 900 }, (_, index) => ({
    name: `acme/part-${index}`,
    issues: 1,
  }));
  const app = await serve({ repos });
  app.github.hang({ match: "/issues", skip: 4 });
  await app.signIn("/repositories");
  await expect(page.getByText("900 repositories", { exact: true })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Sync acme/part-0" })).toBeVisible();
  await atRest(page);
  expect(await page.getByTestId("repository-row").count()).toBeLessThan(60);
  await page.getByRole("textbox", { name: "Find a repository" }).fill(" PART-899");
  await expect(page.getByRole("checkbox", { name: "Sync acme/part-899" })).toBeInViewport();
});
