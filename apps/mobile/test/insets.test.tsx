import { globSync } from "node:fs";
import { join } from "node:path";

import { BottomSheetModal, BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Sheet } from "@/components/ui/sheet";

import { connect, launch, layOutLists, renderApp } from "./support/app";
import { setInsets } from "./support/device";

const world = {
  repos: [{ name: "acme/tool", readme: "# The tool", issues: [{ body: "It crashes." }] }],
};

const NOTCH = { top: 59, left: 21, right: 22 };
const SPACING = ["height", "bottom", "marginBottom", "paddingBottom"];

/** The routes that need more than their name, and the text that shows once they have loaded. */
const OPENINGS = {
  "(drawer)/index": ["/", /#1/],
  compose: ["/compose?repoId=1", "New issue"],
  "issue/[owner]/[name]/[number]": ["/issue/acme/tool/1", "It crashes."],
  "readme/[repoId]": ["/readme/1", "The tool"],
};

/** Layouts, and screens whose content is centred or is a picture that may run under the home bar. */
const SKIPPED = /_layout|not-found|image-viewer|\+native-intent/;

const routes = globSync("**/*.tsx", { cwd: join(__dirname, "../src/app") })
  .filter((file) => !SKIPPED.test(file))
  .map((file) => file.replace(".tsx", ""))
  .map((route) => OPENINGS[route] ?? [`/${route}`, /./]);

const spacingsIn = (frame) =>
  [frame, ...frame.queryAll(() => true)].flatMap(({ props }) =>
    [props.style, props.contentContainerStyle].flatMap((style) =>
      SPACING.map((name) => StyleSheet.flatten(style)?.[name]),
    ),
  );

/** Whatever a screen pads, something in it must give way by as much as the home bar grows. */
async function expectClearOfHomeBar(frame) {
  await setInsets({ ...NOTCH, bottom: 34 });
  const before = new Set(spacingsIn(frame()));
  await setInsets({ ...NOTCH, bottom: 1034 });
  expect(spacingsIn(frame()).some((size) => before.has(size - 1000))).toBe(true);
}

const topScreen = () => screen.container.queryAll(({ props }) => props.role === "main").at(-1);

async function expectScreenClear() {
  await expectClearOfHomeBar(topScreen);
  expect(topScreen()).toHaveStyle({ paddingTop: 59, paddingLeft: 21, paddingRight: 22 });
}

test.each(routes)("%s is clear of the notch and the home bar", async (url, text) => {
  await launch(world, url);
  await waitFor(async () => {
    await layOutLists();
    expect(within(topScreen()).getAllByText(text)).not.toEqual([]);
  });
  await waitFor(expectScreenClear);
});

test("so are the sign-in screen and the first sync's", async () => {
  const { github } = connect(world);
  github.hang({ match: "/issues" });
  await renderApp();
  await screen.findByRole("button", { name: "Sign in" });
  await expectScreenClear();

  await fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByTestId("user-code");
  github.approve();
  await screen.findByRole("progressbar");
  await expectScreenClear();
});

test("so is the drawer", async () => {
  await launch(world);
  await fireEvent.press(await screen.findByRole("button", { name: "Open menu" }));
  const drawer = () => screen.getByTestId("drawer", { includeHiddenElements: true });
  await expectClearOfHomeBar(drawer);
  expect(drawer()).toHaveStyle({ paddingTop: 59, paddingLeft: 21 });
});

// The linter lets no other file build a sheet, so these are all that there are.
test.each(["fit", "tall"])("so is a %s sheet", async (size) => {
  const modal = jest.spyOn(BottomSheetModal.prototype, "render");
  await render(
    <SafeAreaProvider initialMetrics={{ insets: { ...NOTCH, bottom: 0 } }}>
      <BottomSheetModalProvider>
        <Sheet visible size={size} title="A sheet" onClose={() => {}} />
      </BottomSheetModalProvider>
    </SafeAreaProvider>,
  );
  await expectClearOfHomeBar(() => screen.getByLabelText("A sheet"));
  const { topInset, style } = modal.mock.contexts.at(-1).props;
  expect(topInset).toBeGreaterThan(NOTCH.top);
  expect(style.marginHorizontal).toBe(NOTCH.right);
});
