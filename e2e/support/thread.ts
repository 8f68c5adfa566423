import { setTimeout } from "node:timers/promises";

import { expect } from "./test";

export const replies = (count, from = 1) =>
  Array.from(
    { length: count },
    (_, index) => `Reply ${index + from}.\n\n${"More words. ".repeat(30)}`,
  );

/** A world of one issue. */
export const one = (issue, repo = {}) => ({
  repos: [
    {
      name: "acme/tool",
      issues: [{ title: "Crash on launch", body: "It crashes.", ...issue }],
      ...repo,
    },
  ],
});

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const thread = (page) => page.getByTestId("thread").last();
export const open = (page, title = "Crash on launch") =>
  page.getByTestId("issue-row").filter({ hasText: title }).click();

export async function choose(page, action) {
  await button(page, "More actions").click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function syncNow(page, app) {
  const synced = page.waitForResponse(/\/api\/repos\/\d+\/comments/);
  await button(page, "Sync now").click();
  await synced;
  await app.synced();
}

export async function scrollBy(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
  await stillness(page);
}

/** Resolves once the thread has not changed or moved for a number of frames. */
export function stillness(page, frames = 12) {
  return thread(page).evaluate(async (frame, frames) => {
    const look = () =>
      [...frame.querySelectorAll("[id]")].map((post) => post.getBoundingClientRect().top).join();
    for (let calm = 0, last = look(); calm < frames;) {
      await new Promise(requestAnimationFrame);
      const now = look();
      calm = now === last ? calm + 1 : 0;
      last = now;
    }
  }, frames);
}

/** Gives a function that resolves once no request is under way and the thread is still. */
export function watchSettling(page) {
  const pending = new Set();
  page.on("request", (request) => pending.add(request));
  page.on("requestfinished", (request) => pending.delete(request));
  page.on("requestfailed", (request) => pending.delete(request));
  page.on("domcontentloaded", () => pending.clear());
  return async () => {
    do {
      while (pending.size > 0) await setTimeout(20);
      await stillness(page);
    } while (pending.size > 0);
  };
}

/** How far below the top of the thread's list the element lies. */
export const depthOf = (locator) =>
  locator.evaluate(
    (element) =>
      element.getBoundingClientRect().top -
      element.closest("[data-testid=thread]").getBoundingClientRect().top,
  );
