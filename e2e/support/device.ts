import type { Locator, Page } from "@playwright/test";

/** The app takes a hidden page for the background, where it starts no sync and no retry by itself. */
export function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

/** A long press, held until it has brought up `result`. */
export async function hold(target: Locator, result: Locator) {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await result.waitFor();
  await mouse.up();
}
