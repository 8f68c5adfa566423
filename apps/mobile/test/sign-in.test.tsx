import { fireEvent, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { connect, renderApp } from "./support/app";

const world = { repos: [{ name: "acme/tool", issues: 3 }] };

test("signing in shows the code, then the first sync's progress", async () => {
  const { github } = connect(world);
  github.hang({ match: "/issues" });
  await renderApp();
  await fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Open verification page" }));
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("/login/device"));

  github.approve();
  expect(await screen.findByText("0 of 1 repository")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("a denied code offers Retry", async () => {
  const { github } = connect(world);
  await renderApp();
  await fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  await screen.findByTestId("user-code");
  github.deny();
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
