import { act, waitFor } from "@testing-library/react-native";

import { connect, renderApp } from "./support/app";

const mockLock = { taken: jest.fn(), released: jest.fn() };
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    require("react").useEffect(() => {
      mockLock.taken();
      return mockLock.released;
    }, []),
}));

test("the screen stays awake for a first sync, and for no later one", async () => {
  const { client, github } = connect({
    repos: [{ name: "acme/tool", issues: [{ title: "One", comments: ["Hello"] }] }],
  });
  const stop = client.signIn$.onChange(({ value }) => value.step === "waiting" && github.approve());
  const release = github.hang({ match: /issues\/comments/ });
  await client.signIn();
  stop();
  const { sync } = client.session();
  const syncing = sync.run();
  await renderApp();
  await waitFor(() => expect(mockLock.taken).toHaveBeenCalledTimes(1));
  expect(mockLock.released).not.toHaveBeenCalled();

  release();
  await act(() => syncing);
  await waitFor(() => expect(mockLock.released).toHaveBeenCalledTimes(1));
  await act(() => sync.run());
  expect(mockLock.taken).toHaveBeenCalledTimes(1);
});
