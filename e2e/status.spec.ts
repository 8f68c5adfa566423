import { setVisibility } from "./support/device";
import { expect, test } from "./support/test";

const world = { repos: [{ name: "acme/tool", issues: 1 }] };

test("acceptance check 10: service status", async ({ page, serve }) => {
  const app = await serve(world);
  app.github.setStatus("major");
  await app.signIn();
  await expect(page.getByTestId("status-banner")).toContainText("Partial System Outage");

  await page.getByTestId("status-banner").click();
  const affected = page.getByTestId("status-component").filter({ hasText: "Major outage" });
  await expect(affected).toContainText(["API Requests", "Issues"]);
  await expect(page.getByText("Disruption with Issues and API Requests")).toBeVisible();
  await expect(page.getByText("We traced the errors")).toBeVisible();
});

test("the status is refreshed every five minutes, in the foreground only", async ({
  page,
  serve,
}) => {
  await page.clock.install();
  let asked = 0;
  page.on("request", (request) => request.url().endsWith("/api/status") && asked++);
  const app = await serve(world);
  app.github.setStatus("major");
  await app.signIn();
  await app.synced();
  // The five minutes count from when an answer is shown.
  await expect(page.getByTestId("status-banner")).toContainText("Partial System Outage");

  app.github.setStatus("minor");
  await page.clock.fastForward("03:00");
  await expect(page.getByTestId("status-banner")).toContainText("Partial System Outage");
  expect(asked).toBe(1);
  await page.clock.fastForward("02:01");
  await expect(page.getByTestId("status-banner")).toContainText("Minor Service Outage");

  app.github.setStatus("none");
  await setVisibility(page, "hidden");
  await page.clock.fastForward("11:00");
  expect(asked).toBe(2);
  await setVisibility(page, "visible");
  await expect(page.getByTestId("status-banner")).toBeHidden();
});

test("a feed that is down leaves the last snapshot, with its age", async ({ page, serve }) => {
  const app = await serve(world);
  app.github.setStatus("major");
  await app.signIn();
  await page.getByTestId("status-banner").waitFor();
  await app.synced();

  app.github.setStatus("unreachable");
  await page.clock.install({ time: Date.now() + 2.5 * 3_600_000 });
  await page.reload();
  await expect(page.getByTestId("status-banner")).toContainText(
    "Partial System Outage (checked 2 hours ago)",
  );
  await page.getByTestId("status-banner").click();
  await expect(page.getByText("can’t be reached. This is from 2 hours ago.")).toBeVisible();
  await expect(page.getByTestId("status-component")).toHaveCount(8);
});
