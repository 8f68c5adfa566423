import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const INSETS = { top: 47, bottom: 34 };
const withInsets = new WeakSet<Page>();

/** Gives the page a notch and a home bar, for the rest of the test. */
async function addInsets(page: Page): Promise<void> {
  if (withInsets.has(page)) return;
  withInsets.add(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: INSETS });
  await page.waitForFunction(
    (top) =>
      [...document.querySelectorAll<HTMLElement>("main")].every(
        (main) => parseFloat(getComputedStyle(main).paddingTop) === top,
      ),
    INSETS.top,
    { timeout: 20_000 },
  );
}

/** What keeps someone from using the screen as it is now, one line for each fault. */
export async function audit(page: Page): Promise<string[]> {
  await addInsets(page);
  await atRest(page);
  return [
    ...(await axeFindings(page)),
    ...(await unnamedControls(page)),
    ...(await page.evaluate(layoutFaults, INSETS)),
  ];
}

/** Waits for sheets to stop sliding and lists to stop measuring. */
export const atRest = (page: Page) => page.evaluate(stillness);

async function axeFindings(page: Page): Promise<string[]> {
  // The legacy mode opens no second page, which would take the focus from this one.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** As the browser's own accessibility tree names them. */
async function unnamedControls(page: Page): Promise<string[]> {
  const roles = ["button", "link", "checkbox", "radio", "tab", "textbox", "slider", "progressbar"];
  const devTools = await page.context().newCDPSession(page);
  const { nodes } = await devTools.send("Accessibility.getFullAXTree");
  await devTools.detach();
  return nodes
    .filter(({ ignored, role, name }) => !ignored && roles.includes(role?.value) && !name?.value)
    .map(({ role }) => `no name: a ${role?.value}`);
}

/** Runs in the page, until nothing but a spinner has moved for some frames. */
async function stillness(): Promise<void> {
  const views = () => Array.from(document.querySelectorAll("div:not([role=progressbar] *)"));
  const places = () => JSON.stringify(views().map((view) => view.getClientRects()[0]));
  // A sheet is laid out below the screen, and waits there before it slides in.
  const isSheetDue = () =>
    Array.from(document.querySelectorAll("[role=dialog]")).some(
      (sheet) => sheet.getBoundingClientRect().top >= innerHeight,
    );
  await document.fonts.ready;
  for (let still = 0, before = ""; still < 5;) {
    await new Promise(requestAnimationFrame);
    const now = places();
    still = now === before && !isSheetDue() ? still + 1 : 0;
    before = now;
  }
}

/** Runs in the page. */
function layoutFaults(insets: typeof INSETS): string[] {
  const TARGET = 44;
  const CONTROLS =
    "button, a, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=tab]";
  const faults: string[] = [];
  const report = (fault: string, element: Element) =>
    faults.push(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);

  /** Whether an edge hides part of it that no scrolling brings into view. */
  function isClipped(element: Element, axis: "X" | "Y"): boolean {
    const [start, end] = axis === "X" ? (["left", "right"] as const) : (["top", "bottom"] as const);
    const box = element.getBoundingClientRect();
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const overflow = getComputedStyle(frame)[`overflow${axis}`];
      if (overflow === "auto" || overflow === "scroll") return false;
      const edges = frame.getBoundingClientRect();
      const sticksOut = box[start] < edges[start] - 1 || box[end] > edges[end] + 1;
      if (overflow !== "visible" && sticksOut) return true;
    }
    return false;
  }

  /** Whether part of it stays under the notch or the home bar, however far one scrolls. */
  function isUnderInset(element: Element): boolean {
    let { top, bottom } = element.getBoundingClientRect();
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      if (!/auto|scroll/.test(getComputedStyle(frame).overflowY)) continue;
      top += frame.scrollTop;
      bottom -= frame.scrollHeight - frame.clientHeight - frame.scrollTop;
    }
    return top < insets.top - 1 || bottom > innerHeight - insets.bottom + 1;
  }

  for (const element of document.querySelectorAll("#root *")) {
    if (element.closest("[inert], [aria-hidden=true]") || !element.checkVisibility()) continue;
    const { width, height } = element.getBoundingClientRect();
    // Words in a line, which include the links in prose, are placed by the text around them.
    if (getComputedStyle(element).display === "inline") continue;
    if (element.matches(CONTROLS)) {
      if (Math.round(Math.min(width, height)) < TARGET) report(`${width} by ${height}`, element);
      if (isClipped(element, "X") || isClipped(element, "Y")) report("clipped", element);
      // What spans the whole height is the dimmed ground behind a sheet or the drawer.
      if (height < innerHeight && isUnderInset(element)) report("under an inset", element);
    } else if (element.matches("[dir]") && isClipped(element, "X")) {
      report("runs off the side", element);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push("the page scrolls sideways");
  return faults;
}
