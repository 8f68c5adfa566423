import { setVisibility } from "./support/device";
import { expect, test } from "./support/test";

const world = {
  repos: [
    { name: "acme/tool", issues: [{ title: "Crash on launch" }] },
    { name: "acme/site", issues: [{ title: "Broken footer link" }] },
  ],
};

test("acceptance check 1: sign-in and first sync", async ({ page, context, serve }) => {
  const app = await serve({ ...world, latency: 300 });
  await app.goto("/");
  await expect(page.getByText("This is a demo")).toBeVisible();
  await page.getByRole("button", { name: "Sign in" }).click();
  const code = await page.getByTestId("user-code").innerText();

  const opened = context.waitForEvent("page");
  await page.getByRole("button", { name: "Open verification page" }).click();
  const verification = await opened;
  await expect(verification.getByRole("textbox")).toHaveValue(code);
  const release = Promise.withResolvers();
  await page.route("**/api/repos/*/issues*", async (route) => {
    await release.promise;
    await route.continue();
  });
  await verification.getByRole("button", { name: "Approve" }).click();
  await page.bringToFront();

  await expect(page.getByRole("progressbar", { name: "First sync" })).toBeVisible();
  await expect(page.getByText("0 of 2 repositories")).toBeVisible();
  release.resolve(null);
  await app.synced();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
  await expect(page.getByText("Crash on launch")).toBeVisible();
});

for (const [ending, message] of [
  ["deny", /denied/i],
  ["expireCode", /expired/i],
]) {
  test(`${ending} shows why, and Retry signs in`, async ({ page, serve }) => {
    const app = await serve(world);
    await app.goto("/");
    await page.getByRole("button", { name: "Sign in" }).click();
    await page.getByTestId("user-code").waitFor();
    app.github[ending]();
    await expect(page.getByText(message)).toBeVisible();

    await page.getByRole("button", { name: "Retry" }).click();
    await page.getByTestId("user-code").waitFor();
    app.github.approve();
    await expect(page.getByTestId("issue-row")).toHaveCount(2);
  });
}

test("a link that was opened before signing in leads to its issue", async ({ page, serve }) => {
  const app = await serve(world);
  await app.signIn("/issue/acme/site/1");
  await expect(page.getByTestId("thread")).toContainText("Broken footer link");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
});

test("a revoked token leads back to sign-in, and the cache is kept", async ({ page, launch }) => {
  const app = await launch(world);
  await app.restartRevoked();
  await expect(page.getByText("Please sign in again")).toBeVisible();

  app.github.hang({ match: "/issues" });
  await app.signIn();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
});

test("a first sync that cannot start says why, and Retry goes on", async ({ page, serve }) => {
  const app = await serve(world);
  const recover = app.github.fail({ match: "/user/repos", status: 500 });
  await app.signIn();
  await page.getByText("Fetching your issues").waitFor();
  // So that only the button tries again.
  await setVisibility(page, "hidden");
  const retry = page.getByRole("button", { name: /Retry/ });
  await expect(retry).toBeVisible();
  recover();
  await retry.click();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);
});

test("a second tab takes the cache over only once it signs in", async ({
  page,
  context,
  launch,
}) => {
  const app = await launch(world);
  const second = await context.newPage();
  await second.goto(app.url);
  await second.getByRole("button", { name: "Sign in" }).click();
  await second.getByTestId("user-code").waitFor();
  await expect(page.getByTestId("issue-row")).toHaveCount(2);

  app.github.approve();
  await expect(second.getByTestId("issue-row")).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await second.reload();
  await expect(second.getByTestId("issue-row")).toHaveCount(2);
});
