import { attachmentUrl } from "@issue-client/stand-in/assets/attachments";

import { expect, test } from "./support/test";

const ISSUE = "/issue/acme/tool/1";
const withBody = (body: string, more = {}) => ({
  repos: [{ name: "acme/tool", issues: [{ title: "Report", body }], ...more }],
});
const withReadme = (readme: string) => ({ repos: [{ name: "acme/tool", issues: 1, readme }] });

test.use({ viewport: { width: 360, height: 740 } });

test("acceptance check 11: a README ends with END-MARKER intact", async ({ page, launch }) => {
  const filler = "Some words about the tool.\n\n".repeat(3000);
  const app = await launch(
    withReadme(`[Skip](#the-end)\n\n![map](art/map.png)\n\n${filler}## The end\n\nEND-MARKER`),
  );
  const image = page.waitForRequest(/\/acme\/tool\/main\/art\/map\.png$/);
  await app.goto("/readme/1");
  await image;
  expect((await page.getByRole("link", { name: "Skip" }).boundingBox())!.x).toBe(18);
  await page.getByRole("link", { name: "Skip" }).click();
  await expect(page.getByText("END-MARKER", { exact: true })).toBeInViewport();
});

test("offline, a README is not downloaded yet until it has been read once", async ({
  page,
  launch,
}) => {
  const app = await launch(withReadme("Hello there"));
  const goOffline = () => page.route("**/api/**", (route) => route.abort());
  await goOffline();
  await app.goto("/readme/1");
  await expect(page.getByText("Not downloaded yet")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Hello there")).toBeVisible();
  await goOffline();
  await page.reload();
  await expect(page.getByText("Hello there")).toBeVisible();
});

test("hostile Markdown runs nothing and fetches nothing", async ({
  page,
  launch,
  outsideRequests,
}) => {
  const away = "https://stranger.example";
  const body = [
    "<script>window.ran = true</script>",
    `<img src="${away}/a.png" srcset="${away}/b.png" onerror="window.ran = true" alt="pixel">`,
    `<iframe src="${away}/c"></iframe><link rel="stylesheet" href="${away}/d">`,
    `<p style="background: url(${away}/e)"><svg onload="window.ran = true"></svg></p>`,
    `<video src="${away}/f" poster="${away}/g" autoplay></video>`,
    '[one](javascript:window.ran=true) <a href="jav&#x61;script:window.ran=true">two</a>',
  ].join("\n\n");
  const app = await launch(withBody(body));
  await app.goto(ISSUE);
  await page.getByText("one two").click();
  await expect(page.getByRole("link", { name: /^(one|two)$/ })).toHaveCount(0);
  await expect(page.getByText("<script>window.ran = true</script>")).toBeVisible();
  expect(await page.evaluate(() => "ran" in window)).toBe(false);
  expect(outsideRequests).toEqual([]);

  await page.getByRole("button", { name: "pixel: Load from stranger.example" }).click();
  await expect(page.getByRole("button", { name: "pixel: Open on GitHub" })).toBeVisible();
  expect(new Set(outsideRequests)).toEqual(new Set([`${away}/a.png`]));
});

test("a table of 8 columns scrolls sideways, with its columns aligned", async ({
  page,
  launch,
}) => {
  const row = (cell: (n: number) => string) =>
    Array.from({ length: 8 }, (_, n) => cell(n)).join("|");
  const rows = [row((n) => `Column ${n}`), row(() => "-"), row((n) => "word ".repeat(n + 1))];
  const app = await launch(withBody(rows.join("\n")));
  await app.goto(ISSUE);
  const [header, cell] = [page.getByRole("columnheader").nth(7), page.getByRole("cell").nth(7)];
  await expect(header).toBeAttached();
  await expect(header).not.toBeInViewport();
  await header.scrollIntoViewIfNeeded();
  await expect(header).toBeInViewport();
  const [above, below] = [await header.boundingBox(), await cell.boundingBox()];
  expect([below!.x, below!.width]).toEqual([above!.x, above!.width]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});

test("long code is coloured, scrolls as one and is copied whole", async ({ page, launch }) => {
  const code = `const line = "${"wide ".repeat(20)}";\n`.repeat(40).trim();
  const app = await launch(withBody("```ts\n" + code + "\n```"));
  await app.goto(ISSUE);
  await expect(page.getByText("const", { exact: true }).first()).toHaveCSS(
    "color",
    "rgb(255, 123, 114)",
  );
  const scrollers = page.getByTestId("code").locator("div[tabindex]");
  await scrollers.first().evaluate((scroller) => (scroller.scrollLeft = 120));
  await expect(scrollers.nth(1)).toHaveJSProperty("scrollLeft", 120);
  await page.getByRole("button", { name: "Copy code" }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test("the copy button hides no code", async ({ page, launch }) => {
  const line = "wide ".repeat(30);
  const app = await launch(withBody(`~~~\n${line}\n~~~\n~~~\n${line}\n${line}\n~~~`));
  await app.goto(ISSUE);
  await expect(page.getByTestId("code")).toHaveCount(2);
  const [one, two] = await Promise.all(
    (await page.getByTestId("code").all()).map(async (code) => ({
      text: (await code.locator("div[tabindex]").boundingBox())!,
      copy: (await code.getByRole("button").boundingBox())!,
    })),
  );
  expect(one.copy.x).toBeGreaterThanOrEqual(one.text.x + one.text.width);
  expect(two.copy.y + two.copy.height).toBeLessThanOrEqual(two.text.y);
});

test("a private attachment is signed when shown, and zooms in the viewer", async ({
  page,
  launch,
  outsideRequests,
}) => {
  // The images of an open issue would be fetched ahead, and need no signature.
  const issues = [{ body: `![shot](${attachmentUrl("shot")})`, state: "closed" }];
  const app = await launch({ repos: [{ name: "acme/tool", private: true, issues }] });
  await app.goto(ISSUE);
  const picture = page.getByRole("button", { name: "shot", exact: true });
  await expect(picture.locator("img")).toHaveAttribute("src", /jwt=/);
  await picture.click();
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect(page.getByTestId("zoomed")).toHaveCSS("transform", "matrix(2, 0, 0, 2, 0, 0)");
  expect(page.url()).not.toContain("jwt");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("jwt");
  expect(outsideRequests).toEqual([]);
});
