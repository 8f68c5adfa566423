import { expect } from "./test";

/** The field gives up the focus a moment after Enter, which would undo the next tap into it. */
export async function submitSearch(page) {
  const field = page.getByTestId("search-input");
  await field.press("Enter");
  await expect(field).not.toBeFocused();
}

/** "Synced" does not wait for reviews and events, but a search for words says "so far" until they are in. */
export async function detailsSynced(page) {
  const field = page.getByTestId("search-input");
  const count = page.getByTestId("result-count");
  await field.fill("zeppelin");
  await expect(count).toHaveText("0 results");
  await field.clear();
  await field.blur();
  await expect(count).not.toHaveText("0 results");
}
