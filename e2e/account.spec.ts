import { audit } from "./support/audit";
import { expect, test } from "./support/test";

const world = {
  repos: [
    { name: "acme/tool", issues: [{ title: "Crash on launch" }] },
    { name: "corp/secret", private: true, barrier: "sso", issues: [{ title: "Hidden plan" }] },
  ],
};

test("single sign-on is named, and signing in again brings what it hid", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  await expect(page.getByTestId("issue-row")).toHaveCount(1);
  await page.getByRole("button", { name: /single sign-on.*Sign in again/ }).click();
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByTestId("user-code").waitFor();
  expect(await audit(page)).toEqual([]);

  app.github.editRepo("corp/secret", { barrier: null });
  app.github.approve();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
  await expect(page.getByText(/single sign-on/)).toHaveCount(0);
});

test("an expired account's data is removed from Sign-in", async ({ page, launch }) => {
  const app = await launch(world);
  await app.restartRevoked();
  await page.getByRole("button", { name: /^Remove .* data/ }).click();
  await page.getByRole("dialog").waitFor();
  expect(await audit(page)).toEqual([]);
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByText("Removed", { exact: true })).toBeVisible();

  app.github.hang({ match: "/issues" });
  await app.signIn();
  await expect(page.getByText("Fetching your issues")).toBeVisible();
});

test("removing an account in a second tab signs the first tab out", async ({
  page,
  context,
  launch,
}) => {
  const app = await launch(world);
  const second = await context.newPage();
  await second.goto(app.url);
  await second.getByRole("button", { name: /^Remove .* data/ }).click();
  await second.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(second.getByText("Removed", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Remove .* data/ })).toHaveCount(0);
});
