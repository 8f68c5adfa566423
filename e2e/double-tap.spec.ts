import { atRest } from "./support/audit";
import { expect, test } from "./support/test";

const world = {
  repos: [{ name: "acme/tool", issues: [{ title: "Crash on launch" }, { title: "Slow search" }] }],
};

test("a double tap opens one screen or sheet, and does nothing in it", async ({ page, launch }) => {
  await launch(world);
  const button = (name) => page.getByRole("button", { name, exact: true });
  const row = page.getByTestId("issue-row").filter({ hasText: "Crash" });
  async function doubleTap(control) {
    await atRest(page);
    await control.dblclick();
    await atRest(page);
  }

  await doubleTap(button("Open menu"));
  await expect(page.getByTestId("drawer")).toBeInViewport();
  await page.getByRole("button", { name: /^All/ }).first().click();

  await doubleTap(row);
  await expect(page.getByTestId("thread")).toHaveCount(1);

  await doubleTap(button("More actions"));
  await expect(page.getByRole("dialog")).toHaveCount(1);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  // The composer's toolbar comes to lie where this button was.
  await doubleTap(button("Comment"));
  await expect(page.getByTestId("compose-body")).toBeFocused();
  await expect(page.getByTestId("compose-body")).toHaveValue("");

  await page.goBack();
  await expect(page.getByTestId("compose-body")).toHaveCount(0);
  await doubleTap(button("Back"));
  await expect(row).toBeVisible();
  await expect(page.getByTestId("drawer")).not.toBeInViewport();
});
