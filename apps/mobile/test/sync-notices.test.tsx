import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pausedMessage } from "@/lib/sync-messages";

import { connect, launch, renderApp } from "./support/app";

const world = {
  repos: [
    { name: "acme/tool", issues: 2 },
    { name: "acme/site", issues: 1 },
  ],
};
const syncNow = async () =>
  fireEvent.press(await screen.findByRole("button", { name: "Sync now" }));

test("a refresh also refreshes the status banner, which names the affected services", async () => {
  const { github } = await launch(world);
  await waitFor(() => expect(github.requests("summary.json")[0]?.status).toBe(200));
  github.setStatus("major");
  await syncNow();
  expect(await screen.findByTestId("status-banner")).toHaveTextContent(
    /Partial System Outage\. Affects API Requests, Issues\./,
  );
});

test("a failure is no longer shown once its repository is excluded", async () => {
  const { github, session } = await launch(world);
  github.fail({ match: "/repositories/2/issues", status: 404 });
  await syncNow();
  await screen.findByText("acme/site did not sync");
  await act(async () => session.settings.set({ syncMinutes: 5, excludedRepoIds: [2] }));
  expect(screen.queryByText("acme/site did not sync")).toBeNull();
  await waitFor(() => expect(screen.getByTestId("sync-state")).toHaveTextContent(/^Synced/));
});

test("a silent GitHub is not called offline", async () => {
  const { github } = await launch(world);
  github.disconnect({ match: "/repos" });
  await syncNow();
  expect(await screen.findByText(/^GitHub is not answering/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("the first sync counts items and comments beside the repositories", async () => {
  const issues = Array.from({ length: 150 }, () => ({ comments: ["One"] }));
  const { github } = connect({ repos: [{ name: "acme/tool", issues }] });
  github.hang({ match: /after=|direction=asc/ });
  await renderApp();
  await fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  await screen.findByTestId("user-code");
  github.approve();
  expect(await screen.findByText("100 items · 100 comments")).toBeOnTheScreen();
  expect(screen.getByText("0 of 1 repository")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 66 });
});

test.each([
  ["14:02:01", "14:03"],
  ["14:02:00", "14:02"],
])("a pause that ends at %s is said to end at %s", (time, shown) => {
  expect(pausedMessage(Date.parse(`2027-01-06T${time}`))).toBe(`Sync paused until ${shown}`);
});
