import { audit } from "./support/audit";
import { expect, test } from "./support/test";

const issues = [
  { title: "Wallet crashes when resuming", body: "The wallets **crashed**. It can't resume." },
  { title: "Crash on resume with an open wallet", state: "closed" },
  ...["after sleep", "on a laptop", "at night"].map((when) => ({ title: `Wallet crash ${when}` })),
  { title: "Tray icon is blurred", body: "Not the wallet, and no crash." },
  // A word that every item has makes none of them alike.
  ...Array.from({ length: 20 }, (_, at) => ({ title: `Translation ${at}` })),
];
const world = { repos: [{ name: "acme/tool", issues }] };

test("a slip gets close matches and Did you mean, which leads to the best match", async ({
  page,
  launch,
}) => {
  await launch(world);
  const search = page.getByTestId("search-input");
  await search.fill("walet crashes");
  await expect(page.getByTestId("close-row").first()).toContainText("Wallet crashes when resuming");
  await expect(page.getByTestId("issue-row")).toHaveCount(0);
  await expect(page.getByTestId("result-count")).toHaveText(/^0 /);
  expect(await audit(page)).toEqual([]);

  await page.getByRole("button", { name: "Did you mean wallet?" }).click();
  await expect(search).toHaveValue("wallet crashes");
  await expect(page.getByTestId("issue-row")).toHaveCount(1);
  await expect(page.getByTestId("close-divider")).toHaveText("Close matches");
  await expect(page.getByRole("button", { name: "Sort: Best match" })).toBeVisible();
});

test("a thread offers similar items with their states, and a way to the rest", async ({
  page,
  launch,
}) => {
  const app = await launch(world);
  await app.goto("/issue/acme/tool/1");
  const similar = page.getByTestId("similar");
  await expect(similar.getByRole("button", { name: /#2 · Closed/ })).toBeVisible();
  expect(await audit(page)).toEqual([]);

  await similar.getByRole("button", { name: "More like this" }).click();
  await expect(page.getByTestId("search-input").last()).toHaveValue("similar:acme/tool#1");
  await page.getByRole("button", { name: "Back" }).last().click();
  await expect(similar).toBeVisible();
});

test("similar items are looked for only once the thread's end is near", async ({
  page,
  launch,
}) => {
  const long = { title: "Wallet crash", body: "A line.\n\n".repeat(150) };
  const app = await launch({ repos: [{ name: "acme/tool", issues: [long, long] }] });
  await app.goto("/issue/acme/tool/1");
  await page.getByTestId("issue-body").first().waitFor();
  await page.waitForTimeout(1000);
  await expect(page.getByTestId("similar")).toHaveCount(0);
  await page.getByRole("button", { name: "Jump to end" }).click();
  await expect(page.getByTestId("similar")).toBeVisible();
});
