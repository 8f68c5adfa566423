import { expect, test } from "./support/test";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const row = (page, title) => shown(page, "issue-row").filter({ hasText: title });
const reading = (page, title) => expect(shown(page, "thread")).toContainText(title);

test("a label opens its list on top, and Back retraces every step", async ({ page, launch }) => {
  const issues = [
    { title: "Old bug", labels: ["bug"] },
    { title: "A chore" },
    { title: "New crash", labels: ["bug"] },
  ];
  await launch({ repos: [{ name: "acme/tool", issues }] });
  await shown(page, "search-input").fill("crash");
  await row(page, "New crash").click();
  await page.getByRole("link", { name: "Label: bug" }).click();
  await expect(shown(page, "search-input")).toHaveValue("label:bug");
  await expect(shown(page, "result-count")).toHaveText("2 results");

  // Its sheets work on it too, though they are drawn outside it.
  await button(page, "Filter").click();
  await expect(page.getByTestId("filter-count")).toHaveText("2 matches");
  await button(page, "Dismiss").click();

  await row(page, "New crash").click();
  await button(page, "Next issue").click();
  await reading(page, "Old bug");
  await button(page, "Back").click();
  await expect(shown(page, "search-input")).toHaveValue("label:bug");
  await button(page, "Back").click();
  await reading(page, "New crash");
  await expect(button(page, "Next issue")).toBeDisabled();
  await button(page, "Back").click();
  await expect(shown(page, "search-input")).toHaveValue("crash");
  await expect(shown(page, "result-count")).toHaveText("1 result");
});

test("Back finds the list at the item last read", async ({ page, launch }) => {
  const issues = Array.from({ length: 60 }, (_, at) => ({ title: `Report ${at + 1}.` }));
  await launch({ repos: [{ name: "acme/tool", issues }] });
  await row(page, "Report 60.").click();
  for (let number = 59; number >= 25; number--) {
    await button(page, "Next issue").click();
    await reading(page, `Report ${number}.`);
  }
  await button(page, "Back").click();
  await expect(row(page, "Report 25.")).toBeInViewport({ ratio: 1 });
});
