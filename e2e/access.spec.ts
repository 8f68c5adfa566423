import { ASSETS } from "@issue-client/stand-in/world/spec";

import { atRest, audit } from "./support/audit";
import { hold, setVisibility } from "./support/device";
import { expect, test } from "./support/test";

const SIZES = {
  "a small phone": { width: 320, height: 568 },
  "a tablet": { width: 1024, height: 1366 },
};

const REPO = "an-organisation-with-a-long-name/and-a-repository-to-match";
const PERSON = "someone-with-a-login-of-the-most-length";
const LABEL = "a label that says far more than fits on one line";

const MARKDOWN = `
![The window](${ASSETS}/avatars/window.svg) ![Elsewhere](https://stranger.example/a.png)

Seen by @${PERSON} in #2[^1], see [the log](https://example.com/${"long".repeat(20)}) :smile:

> [!WARNING]
> Press <kbd>Ctrl</kbd> and \`${"code".repeat(20)}\`.

- [x] Done
- [ ] Not yet

~~~ts
const line = "${"wide ".repeat(30)}";
~~~

| One | Two | Three | Four | Five |
| --- | --- | ----- | ---- | ---- |
| Some words | More words | And more | Still more | The last |

<details><summary>The whole log</summary>Nothing more.</details>

[^1]: A note.`;

const world = {
  repos: [
    {
      name: REPO,
      private: true,
      readme: `# The tool\n${MARKDOWN}`,
      collaborators: [PERSON],
      labels: [{ name: LABEL, color: "000080" }],
      issues: [
        {
          title: `Crash in ${"Unbroken".repeat(8)} on launch`,
          body: MARKDOWN,
          author: PERSON,
          association: "COLLABORATOR",
          type: "Bug",
          labels: [LABEL, "ui"],
          assignees: [PERSON],
          milestone: "The release after the next one, if all goes well",
          reactions: { "+1": 1200, eyes: 3 },
          events: ["labeled", "unlabeled", "labeled", "unlabeled"].map((event) => ({
            event,
            label: LABEL,
          })),
          comments: [
            { body: "Cheap watches", hiddenReason: "spam" },
            { body: "The last word", author: PERSON },
          ],
        },
        { title: "Part of it", parent: 1, state: "closed", locked: true },
      ],
    },
    { name: "acme/old", archived: true, issues: 1, pushedAt: "2020-01-01T00:00:00Z" },
  ],
};

test.use({ deviceScaleFactor: 1 });

for (const [device, viewport] of Object.entries(SIZES)) {
  test(`every screen and sheet can be used on ${device}`, async ({ page, context, serve }) => {
    test.slow();
    await page.setViewportSize(viewport);
    const app = await serve(world);

    const button = (name) => page.getByRole("button", { name, exact: true }).last();
    // Scrolling to a button in a sheet that is still sliding would displace the sheet.
    const press = (name) => atRest(page).then(() => button(name).click());
    const field = (name) => page.getByRole("textbox", { name });
    const sheet = (name) => page.getByRole("dialog", { name, includeHidden: true });
    async function check(name, landmark) {
      await landmark.first().waitFor();
      expect.soft(await audit(page), name).toEqual([]);
    }
    async function checkSheet(name) {
      await check(`the sheet ${name}`, sheet(name));
      await press("Dismiss");
      await sheet(name).waitFor({ state: "detached" });
    }
    async function openPage(name) {
      await press("Open menu");
      await field("Find a view or repository").fill(name);
      await press(new RegExp(`^${name}`));
    }

    await test.step("signing in", async () => {
      app.github.setStatus("major");
      await app.goto("/");
      await check("sign-in", page.getByText("This is a demo"));
      await press("Sign in");
      await check("device code", page.getByTestId("user-code"));
      const recover = app.github.fail({ match: "/user/repos", status: 500 });
      app.github.approve();
      await page.getByText("Fetching your issues").waitFor();
      // Or a retry of the app's own could take the button away.
      await setVisibility(page, "hidden");
      await check("initial sync", button(/Retry/));
      recover();
      await press(/Retry/);
      await setVisibility(page, "visible");
      await app.synced();
    });

    await test.step("the list", async () => {
      const row = page.getByTestId("issue-row").filter({ hasText: "Crash" });
      await check("list", row);
      await field("Search issues").fill("label:");
      await check("suggestions", button(/^ui/));
      await field("Search issues").fill("is:purple");
      await check("bad query", page.getByTestId("query-error"));
      await field("Search issues").fill("zeppelin");
      await check("no match", button("Clear filter"));
      await field("Search issues").fill("watches");
      await check("excerpt", page.getByTestId("match"));
      await press("Clear search");
      await hold(row, sheet(/^Crash/));
      await checkSheet(/^Crash/);
      await press(/^Sort/);
      await atRest(page).then(() => page.getByRole("radio", { name: "Reactions" }).first().click());
      await checkSheet("Sort");
      for (const picker of ["Label", "Milestone", "Assignee", "Author", "Repository"]) {
        await press(picker);
        await sheet(picker).getByRole("checkbox").first().waitFor();
        await checkSheet(picker);
      }
      await field("Search issues").focus();
      await press("Examples");
      await checkSheet("Examples");
      await press("List actions");
      await checkSheet("This list");
      await press("Open menu");
      await check("drawer", page.getByTestId("drawer"));
      await press(/^Review requested/);
      await check("an empty view, with its query", button("Show all issues"));
      await press("Show all issues");
    });

    await test.step("filters", async () => {
      await press("Filter");
      await check("empty builder", button("State"));
      await press("Label");
      const label = page.getByRole("radio", { name: LABEL });
      await check("names", label);
      await label.click();
      await press("Add group");
      await check("fields", button("State"));
      await press("Updated");
      await field("Date").fill("someday");
      await field("Date").press("Enter");
      await check("dates", page.getByRole("alert"));
      await field("Date").fill("2020-01-01");
      await press("Done");
      await sheet("Condition").waitFor({ state: "detached" });
      await check("builder", button("Add to group"));
      for (const name of ["A filter with a name that goes on and on", "Triage"]) {
        if (name === "Triage") await press("Filter");
        await press("Save");
        await field("Name").fill(name);
        if (name === "Triage") await check("save filter", field("Name"));
        await press("Save filter");
        await expect(sheet(/filter$/i)).toHaveCount(0);
      }

      await openPage("Saved filters");
      await check("saved filters", page.getByTestId("saved-filter"));
      await press("Reorder");
      await check("reordering", button("Move Triage up"));
      await press("Finish reordering");
      await press("Options for Triage");
      await check("filter menu", button("Rename"));
      await press("Rename");
      await checkSheet("Rename filter");
      await sheet("Triage").waitFor({ state: "detached" });
      await press("Options for Triage");
      await press("Delete");
      await checkSheet(/^Delete/);
    });

    await test.step("a thread", async () => {
      await app.goto(`/issue/${REPO}/1`);
      await check("thread", page.getByTestId("issue-body"));
      await press("The window");
      await check("image viewer", button("Zoom in"));
      await press("Close");
      await press("The whole log");
      await press("Find in thread");
      await field("Text to find").fill("word");
      await check("find", page.getByTestId("current-match"));
      await press("Stop finding");
      await press("More actions");
      await check("thread menu", button("Refresh"));
      await press("Jump to end");
      await sheet(/^#1/).waitFor({ state: "detached" });
      await context.setOffline(true);
      await check("end of thread, offline", page.getByText("Offline").last());
      await press(`Actions for the comment by ${PERSON}`);
      await checkSheet(/^Comment by/);
    });

    await test.step("writing", async () => {
      await press("Comment");
      await field("Body").fill("Thanks @");
      await check("mentions", page.getByTestId("editor-suggestion"));
      await field("Body").fill(MARKDOWN);
      await press("Submit");
      await page.getByRole("tab", { name: "Preview" }).click();
      await check("preview of a failed comment", button(/Retry/));
      await context.setOffline(false);

      await app.goto("/compose?repoId=1");
      await press("Submit");
      await check("new issue", page.getByText("A title is required"));
      for (const picker of ["Repository", "Labels", "Assignees"]) {
        await press(new RegExp(`^${picker}`));
        await checkSheet(picker);
      }
      await app.goto("/drafts");
      await check("drafts", page.getByTestId("draft-row"));
      await press(/^Discard the draft/);
      await checkSheet("Discard this draft?");
    });

    await test.step("the other screens", async () => {
      await app.goto("/repositories");
      await check("repositories", page.getByTestId("repository-row"));
      await press(new RegExp(`^${REPO}`));
      await check("README", page.getByRole("heading", { name: "The tool" }));
      await app.goto("/settings");
      await check("settings", button("Sign out"));
      await press("Clear cache");
      await checkSheet("Clear the cache?");
      await press("Sign out");
      await checkSheet("Sign out?");
      await press("Service Status");
      await check("status", page.getByTestId("status-component"));
      await app.goto("/issue/no/such/1");
      await check("unknown issue", button("Open on GitHub"));
      await app.goto("/nowhere");
      await check("not found", button("Show issues"));
    });
  });
}
