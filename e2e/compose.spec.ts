import { expect, test } from "./support/test";

const world = {
  repos: [
    {
      name: "acme/tool",
      pushedAt: "2027-01-02T00:00:00Z",
      collaborators: ["mona", "hubot"],
      labels: [{ name: "bug" }, { name: "docs" }],
      issues: [{ title: "Crash on launch" }, { title: "Slow search" }],
    },
    {
      name: "acme/site",
      role: "pull",
      pushedAt: "2027-01-01T00:00:00Z",
      issues: [{ title: "Broken link" }, { title: "Heated", locked: true }],
    },
    { name: "acme/old", archived: true, issues: 1 },
    { name: "acme/fork", hasIssues: false },
  ],
};
const POSTS = /^POST \/repositories/;

const button = (page, name) => page.getByRole("button", { name, exact: true });
const body = (page) => page.getByTestId("compose-body");
const title = (page) => page.getByRole("textbox", { name: "Title" });
const commentsOn1 = (app) => app.github.issue(1, 1).comments.map((comment) => comment.body);

async function commentOn(page, issueTitle) {
  await page.getByTestId("issue-row").filter({ hasText: issueTitle }).click();
  await button(page, "Comment").click();
  await expect(body(page)).toBeFocused();
}

async function pick(page, chip, role, name) {
  await page.getByRole("button", { name: chip }).click();
  await page.getByRole(role, { name }).click();
  if (role === "checkbox") await button(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("acceptance check 5: create an issue", async ({ page, launch }) => {
  const app = await launch(world);
  await button(page, "New issue").click();
  await title(page).fill("Export fails");
  await body(page).fill("## Steps\n\nPress **Export**.");
  await pick(page, "Labels: none", "checkbox", "bug");
  await pick(page, "Assignees: none", "checkbox", "mona");

  await page.getByRole("tab", { name: "Preview" }).click();
  const preview = page.getByTestId("compose-preview");
  await expect(preview.getByRole("heading", { name: "Steps" })).toBeVisible();
  await expect(preview.getByText("Export", { exact: true })).toHaveCSS("font-weight", /[67]00/);
  await button(page, "Submit").click();

  const row = page.getByTestId("issue-row").filter({ hasText: "Export fails" });
  await expect(row).toContainText("#3");
  await expect(row).toContainText("bug");
  expect(app.github.issue(1, 3)).toMatchObject({
    title: "Export fails",
    body: "## Steps\n\nPress **Export**.",
    assignees: ["mona"],
  });
});

test("acceptance check 6: mention autocomplete", async ({ page, launch }) => {
  await launch(world);
  await commentOn(page, "Crash on launch");
  await page.keyboard.type("@mo");
  await button(page, "@mona").tap();
  await expect(body(page)).toHaveValue("@mona ");

  await page.keyboard.type("see #slo");
  await page.getByRole("button", { name: "#2 Slow search" }).click();
  await page.keyboard.type("too");
  await expect(body(page)).toHaveValue("@mona see #2 too");
});

test("acceptance check 8: emoji autocomplete", async ({ page, launch }) => {
  await launch(world);
  await button(page, "New issue").click();
  await body(page).pressSequentially(":smi");
  await expect(page.getByTestId("editor-suggestion").first()).toBeVisible();
  await button(page, ":smile:").click();
  await expect(body(page)).toHaveValue(":smile: ");

  await page.getByRole("tab", { name: "Preview" }).click();
  const image = page.getByTestId("compose-preview").locator("img");
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  await expect(page.getByTestId("compose-preview")).not.toContainText(":smile:");
});

test("acceptance check 9: offline send", async ({ page, context, launch }) => {
  const app = await launch(world);
  await commentOn(page, "Crash on launch");
  await context.setOffline(true);
  await page.keyboard.type("ok");
  await button(page, "Submit").click();
  await expect(page.getByText("Offline – saved as draft")).toBeVisible();
  await expect(body(page)).toHaveValue("ok");

  await context.setOffline(false);
  await page.getByRole("button", { name: /Retry/ }).click();
  await expect(page.getByTestId("comment")).toContainText("ok");
  expect(commentsOn1(app)).toEqual(["ok"]);
});

test("a comment whose reply a reload cut off is found, and posted once", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  await commentOn(page, "Crash on launch");
  app.github.loseReply({ match: POSTS, times: 1, hang: true });
  await page.keyboard.type("ok");
  await button(page, "Submit").dblclick();
  await expect.poll(() => commentsOn1(app)).toEqual(["ok"]);
  await page.reload();
  await expect(page.getByTestId("toast")).toHaveText("Comment posted");
  expect(commentsOn1(app)).toEqual(["ok"]);
});

test("each issue keeps its draft, which the drawer leads to after a restart", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  for (const issueTitle of ["Crash on launch", "Slow search"]) {
    await commentOn(page, issueTitle);
    await page.keyboard.insertText(`About ${issueTitle}`);
    await button(page, "Back").click();
    await expect(body(page)).toBeHidden();
    await button(page, "Back").click();
    // The browser goes back later than the screen, and that would cancel the restart.
    await expect(page).toHaveURL(`${app.url}/`);
  }
  await app.goto("/");
  await button(page, "Open menu").click();
  await page.getByRole("button", { name: /^Drafts/ }).click();
  await button(page, "Discard the draft for acme/tool#2").click();
  await button(page, "Discard").click();
  await expect(page.getByTestId("draft-row")).toHaveCount(1);
  await page.getByTestId("draft-row").click();
  await expect(body(page)).toHaveValue("About Crash on launch");
});

test("validation names each rule, and nothing is cut or sent", async ({ page, launch }) => {
  const app = await launch(world);
  await button(page, "New issue").click();
  await button(page, "Submit").click();
  await expect(page.getByText("A title is required")).toBeVisible();
  await title(page).fill("x".repeat(257));
  await expect(page.getByText("A title can have at most 256 characters")).toBeVisible();
  await title(page).fill("x".repeat(256));
  const tooLong = `${"some words here\n".repeat(4096)}!`;
  await body(page).evaluate((field, text) => {
    field.value = text;
    field.dispatchEvent(new Event("input", { bubbles: true }));
  }, tooLong);
  await button(page, "Submit").click();
  await expect(page.getByText("A body can have at most 65,536 characters")).toBeInViewport();
  await expect(body(page)).toHaveValue(tooLong);

  await app.goto("/compose?repoId=1&number=1");
  await button(page, "Submit").click();
  await expect(page.getByText("A comment is required")).toBeVisible();
  expect(app.github.requests(POSTS)).toEqual([]);
});

test("the body is fixed-width and highlighted, and the keyboard row edits the selection", async ({
  page,
  launch,
}) => {
  await launch(world);
  await commentOn(page, "Crash on launch");
  await page.keyboard.type("very slow");
  for (let count = 0; count < 4; count++) await page.keyboard.press("Shift+ArrowLeft");
  await button(page, "Bold").tap();
  await button(page, "Italic").click();
  await page.keyboard.type("fast");
  await expect(body(page)).toHaveValue("very **_fast_**");
  await expect(body(page)).toHaveCSS("font-family", /GeistMono/);

  await body(page).fill("# Head\n\n*a* `b` [c](d) @mona #2\n- item\n> quote\n\n```\nfence\n```");
  const copy = page.getByTestId("compose-highlight");
  const marked = ["# Head", "*a*", "`b`", "[c](d)", "@mona", "#2", "-", "> quote", "``` fence ```"];
  await expect(copy.locator("span")).toHaveText(marked);
  const colorOf = (element) => getComputedStyle(element).color;
  for (const span of await copy.locator("span").all()) {
    expect(await span.evaluate(colorOf)).not.toBe(await copy.evaluate(colorOf));
  }
});

test("suggestions do not hide the line that is being typed", async ({ page, launch }) => {
  await launch(world);
  await commentOn(page, "Crash on launch");
  await body(page).fill("A line\n".repeat(60));
  await page.keyboard.type("**last** @");
  await expect(button(page, "@mona")).toBeVisible();
  await expect(page.getByTestId("compose-highlight").getByText("**last**")).toBeInViewport({
    ratio: 1,
  });
});

test("pickers need push rights, and closed doors say why", async ({ page, launch }) => {
  const app = await launch(world);
  await button(page, "New issue").click();
  await title(page).fill("Comes along");
  await expect(button(page, "Labels: none")).toBeVisible();
  await button(page, "Repository: acme/tool").click();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText(["acme/tool", "acme/site"]);
  await page.getByRole("radio", { name: "acme/site" }).click();
  await expect(button(page, "Repository: acme/site")).toBeVisible();
  await expect(title(page)).toHaveValue("Comes along");
  await expect(page.getByRole("button", { name: /^(Labels|Assignees)/ })).toHaveCount(0);

  for (const [query, reason] of [
    ["repoId=2&number=2", /is locked/],
    ["repoId=3&number=1", /is archived/],
    ["repoId=4", /turned off/],
  ]) {
    await app.goto(`/compose?${query}`);
    await expect(page.getByText(reason)).toBeVisible();
    await expect(button(page, "Submit")).toBeDisabled();
  }
});

test("a 403 shows “No permission” and keeps the draft", async ({ page, launch }) => {
  const app = await launch(world);
  await commentOn(page, "Crash on launch");
  app.github.fail({ match: POSTS, status: 403, message: "Forbidden" });
  await page.keyboard.type("ok");
  await button(page, "Submit").click();
  await expect(page.getByTestId("toast")).toHaveText("No permission");
  await expect(body(page)).toHaveValue("ok");
});

test("in Preview, a footnote leads to its note and back", async ({ page, launch }) => {
  await launch(world);
  await commentOn(page, "Crash on launch");
  await body(page).fill(`A claim[^a]\n\n${"Words.\n\n".repeat(40)}[^a]: The source.`);
  await page.getByRole("tab", { name: "Preview" }).click();
  await expect(page.getByText("The source.")).not.toBeInViewport();
  await page.getByRole("link", { name: "[1]" }).click();
  await expect(page.getByText("The source.")).toBeInViewport();
  await page.getByRole("link", { name: "↩" }).click();
  await expect(page.getByText("A claim")).toBeInViewport();
});

test("coming back from Preview does not select an earlier edit again", async ({ page, launch }) => {
  await launch(world);
  await commentOn(page, "Crash on launch");
  await page.keyboard.type("word");
  await page.keyboard.press("ControlOrMeta+a");
  await button(page, "Bold").click();
  await page.keyboard.press("End");
  await page.keyboard.type(" more");
  await page.getByRole("tab", { name: "Preview" }).click();
  await page.getByRole("tab", { name: "Write" }).click();
  await body(page).focus();
  await page.keyboard.type("!");
  await expect(body(page)).toHaveValue(/\*\*word\*\* more/);
});
