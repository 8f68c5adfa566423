import { globSync, readFileSync } from "node:fs";

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { viewPicture } from "@/components/image-viewer/viewed-picture";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { colors } from "@/constants/theme";
import { showToast } from "@/state/toast";

import { launch } from "./support/app";
import { pressBackButton } from "./support/device";

const world = { repos: [{ name: "acme/tool", issues: 1 }] };
const hostsWith = (prop) => screen.container.queryAll(({ props }) => prop in props);

describe("Unistyles", () => {
  test("wraps the app's views here as on a phone, and empties their refs when they go", async () => {
    const [objectRef, functionRef] = [createRef(), jest.fn(() => "not a cleanup")];
    await render(
      <View>
        <Text ref={objectRef}>One</Text>
        <Text ref={functionRef}>Two</Text>
      </View>,
    );
    const { type } = Text({ children: "One" });
    expect(type).toBe(require("react-native-unistyles/components/native/Text").Text);
    expect(objectRef.current).not.toBeNull();

    await screen.unmount();
    expect(objectRef.current).toBeNull();
    expect(functionRef).toHaveBeenLastCalledWith(null);
  });

  test("never blocks on iOS's main queue behind React Native's back", () => {
    const files = globSync(`${__dirname}/../../../node_modules/react-native-unistyles/ios/*.swift`);
    const swift = files.map((file) => readFileSync(file, "utf8")).join("\n");
    expect(swift).toContain("RCTUnsafeExecuteOnMainQueueSync");
    expect(swift).not.toContain("DispatchQueue.main.sync");
  });
});

test("the back button closes the top sheet only, and then the one under it", async () => {
  const closed = [];
  const sheets = (open) => (
    <SafeAreaProvider initialMetrics={{ insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <BottomSheetModalProvider>
        {["upper", "lower"].map((name) => (
          <Sheet
            key={name}
            title={name}
            visible={open.includes(name)}
            onClose={() => closed.push(name)}
          />
        ))}
      </BottomSheetModalProvider>
    </SafeAreaProvider>
  );
  await render(sheets(["lower"]));
  for (const open of [["lower", "upper"], ["lower"], []]) {
    await screen.rerender(sheets(open));
    await pressBackButton();
  }
  expect(closed).toEqual(["upper", "lower"]);
});

test("a tap that repeats one that opened a screen is claimed, and no other", async () => {
  await launch(world, "/settings");
  await screen.findByRole("button", { name: /Service Status/ });
  const [guard] = hostsWith("onStartShouldSetResponderCapture");
  const claims = (pageX, timestamp) =>
    guard.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY: 300, timestamp } });
  async function openAt(timestamp) {
    expect(claims(100, timestamp)).toBe(false);
    await fireEvent.press(screen.queryByRole("button", { name: /Service Status/ }) ?? back());
  }
  const back = () => screen.getByRole("button", { name: "Back" });

  await openAt(1000);
  expect(claims(110, 1200)).toBe(true);
  await openAt(3000);
  expect(claims(200, 3200)).toBe(false);
  await openAt(5000);
  expect(claims(100, 5600)).toBe(false);
  // This one repeats a tap that opened nothing.
  expect(claims(100, 5700)).toBe(false);
});

test("a toast's action runs once, and takes the toast away", async () => {
  await launch(world, "/settings");
  const undo = jest.fn();
  await act(async () => showToast("Marked as read", "info", { label: "Undo", onPress: undo }));
  await fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("the image viewer puts a ground behind just the image, and keeps drags for itself", async () => {
  await launch(world, "/settings");
  await screen.findByText("Sign out");
  await act(async () =>
    viewPicture({ source: { uri: "file:///a.png" }, accessibilityLabel: "A graph" }),
  );
  const image = await screen.findByLabelText("A graph");
  await fireEvent(screen.getByTestId("zoomed"), "layout", {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });
  await fireEvent(image, "load", { nativeEvent: { source: { width: 1000, height: 500 } } });

  expect(image.parent).toHaveStyle({ backgroundColor: colors.imageGround });
  expect(image.parent.parent).toHaveStyle({ width: 400, height: 200 });
  expect(hostsWith("fullScreenSwipeEnabled").at(-1).props.fullScreenSwipeEnabled).toBe("false");
});
