import { atRest, audit } from "./support/audit";
import { expect, test } from "./support/test";

const world = {
  repos: [
    {
      name: "acme/tool",
      pushedAt: "2027-01-02T00:00:00Z",
      collaborators: ["mona", ...Array.from({ length: 18 }, (_, index) => `user${index}`)],
      labels: [{ name: "bug" }, { name: "docs" }],
      issues: [{ title: "Crash on launch" }, { title: "Slow search" }],
    },
    { name: "acme/site", pushedAt: "2027-01-01T00:00:00Z", labels: [{ name: "docs" }] },
  ],
};

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const body = (page) => page.getByTestId("compose-body");
const toast = (page) => page.getByTestId("toast");

async function doubleTap(page, control, pause) {
  await control.waitFor();
  await atRest(page);
  const { x, y, width, height } = await control.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(pause);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await atRest(page);
}

test("a double tap types nothing and closes nothing", async ({ page, launch }) => {
  const app = await launch(world);
  for (const pause of [0, 120]) {
    await app.goto("/issue/acme/tool/1");
    await doubleTap(page, button(page, "Comment"), pause);
    await expect(body(page)).toHaveValue("");
    await app.goto("/");
    await doubleTap(page, button(page, "New issue"), pause);
    await expect(body(page)).toHaveValue("");
    await app.goto("/issue/acme/tool/1");
    await doubleTap(page, button(page, "Close"), pause);
    await expect(button(page, /Close as not planned/)).toBeVisible();
    expect(app.github.requests("PATCH")).toEqual([]);
  }
  expect(await audit(page)).toEqual([]);
  await doubleTap(page, button(page, /Close as not planned/), 120);
  await expect(button(page, "Reopen")).toBeEnabled();
  expect(app.github.issue(1, 1)).toMatchObject({ state: "closed", stateReason: "not_planned" });
  expect(app.github.requests("PATCH")).toHaveLength(1);
});

test("suggestions keep the text after them and return to their top", async ({ page, launch }) => {
  const app = await launch(world);
  await app.goto("/compose?repoId=1&number=1");
  await body(page).fill("Never merge this");
  await page.keyboard.press("Home");
  await button(page, "Mention someone").click();
  await button(page, "@mona").hover();
  await page.mouse.wheel(0, 400);
  await expect(button(page, "@mona")).not.toBeInViewport();
  await page.keyboard.type("u");
  await expect(button(page, "@user0")).toBeInViewport({ ratio: 1 });
  await button(page, "@user0").click();
  await expect(body(page)).toHaveValue("@user0 Never merge this");

  // These last keys have not been stored yet.
  await page.reload();
  await expect(body(page)).toHaveValue("@user0 Never merge this");
});

test("a new issue's labels follow GitHub, and its toast leads to it", async ({ page, launch }) => {
  const app = await launch(world);
  const label = (name) => page.getByRole("checkbox", { name });
  await button(page, "New issue").click();
  await button(page, "Labels: none").click();
  await label("bug").click();
  await label("docs").click();
  await button(page, "Done").click();

  await app.goto("/drafts");
  await page.getByTestId("draft-row").filter({ hasText: "No text yet · bug · docs" }).click();
  app.github.renameLabel(1, "bug", "defect");
  await button(page, "Labels: bug, docs").click();
  await expect(label("bug")).toContainText("Not offered any more");
  await label("bug").click();
  await label("defect").click();
  await button(page, "Done").click();

  await button(page, "Repository: acme/tool").click();
  await page.getByRole("radio", { name: "acme/site" }).click();
  await expect(toast(page)).toHaveText("Not available here: the label “defect”.");
  await expect(button(page, "Labels: docs")).toBeVisible();
  await page.getByRole("textbox", { name: "Title" }).fill("Broken link");
  await button(page, "Submit").click();
  await button(page, "View").click();
  await expect(page).toHaveURL(/issue\/acme\/site\/1$/);
});

test("an issue filed in an excluded repository can be opened", async ({ page, launch }) => {
  const app = await launch(world);
  await app.goto("/repositories");
  await page.getByRole("checkbox", { name: "Sync acme/site" }).click();
  await expect(page.getByText(/^Excluded/)).toBeVisible();
  await app.goto("/compose?repoId=2");
  await page.getByRole("textbox", { name: "Title" }).fill("Broken link");
  await button(page, "Submit").click();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
  await button(page, "View").click();
  await expect(page.getByRole("heading", { name: "Broken link" })).toBeVisible();
});

test("a comment follows its issue to another repository", async ({ page, launch }) => {
  const app = await launch(world);
  await app.goto("/compose?repoId=1&number=1");
  await body(page).fill("Still happens");
  app.github.transferIssue(1, 1, 2);
  await button(page, "Submit").click();
  await expect(page.getByText("transferred to acme/site#1. Your text is kept.")).toBeVisible();
  await expect(button(page, /Retry/)).toHaveCount(0);
  await button(page, /Continue there/).click();
  await expect(page.getByText("acme/site#1", { exact: true })).toBeVisible();
  await button(page, "Submit").click();
  await expect(toast(page)).toHaveText("Comment posted");
  expect(app.github.issue(2, 1).comments).toMatchObject([{ body: "Still happens" }]);
});
