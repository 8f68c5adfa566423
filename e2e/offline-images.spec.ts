import { attachmentUrl } from "@issue-client/stand-in/assets/attachments";

import { audit } from "./support/audit";
import { expect, test } from "./support/test";

const PUBLIC = "https://user-images.githubusercontent.com/1/plan.svg";
const DRAWING = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100"/>';
const world = {
  repos: [
    { name: "acme/tool", issues: [{ title: "Open", body: `![plan](${PUBLIC})` }] },
    {
      name: "acme/secret",
      private: true,
      issues: [{ title: "Private", comments: [`![chart](${attachmentUrl("chart")})`] }],
    },
  ],
};

test("offline, threads that were never opened show their images, until Sign out", async ({
  page,
  launch,
}) => {
  await page.route(PUBLIC, (route) =>
    route.fulfill({ body: DRAWING, contentType: "image/svg+xml" }),
  );
  const app = await launch(world);
  await app.goto("/settings");
  await expect(page.getByTestId("image-space")).toHaveText("0.1 MB of 200 MB · 2 images");
  expect(await audit(page)).toEqual([]);

  const asked = [];
  page.on("request", (request) => asked.push(request.url()));
  await page.route(/\/api\/|private-user-images|githubusercontent/, (route) => route.abort());
  for (const [path, name, width] of [
    ["tool/1", "plan", 300],
    ["secret/1", "chart", 1200],
  ] as const) {
    await app.goto(`/issue/acme/${path}`);
    const image = page.getByRole("button", { name, exact: true }).locator("img");
    await expect(image).toHaveJSProperty("naturalWidth", width);
  }
  expect(asked.filter((url) => /attachments|user-images/.test(url))).toEqual([]);

  await app.goto("/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  const stored = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open("github-issue-client-pictures");
      opening.onsuccess = () => {
        const count = opening.result.transaction("pictures").objectStore("pictures").count();
        count.onsuccess = () => resolve(count.result);
      };
    });
  await expect.poll(() => page.evaluate(stored)).toBe(0);
});
