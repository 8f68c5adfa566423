import { systemClock } from "@issue-client/core/scheduling/clock";
import { createClient } from "@issue-client/core/session/create-client";
import { createInMemoryBackend } from "@issue-client/server/in-memory";
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { View } from "react-native";

import { deviceClient } from "@/lib/device-client";
import { secrets } from "@/lib/secrets";
import { deviceStorage } from "@/lib/storage/device-storage";

import { isConnected } from "./device";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
configure({ asyncUtilTimeout: 30_000 });

let client;
let backend;

// A slow render can outlast the mark on a linked post. The browser's tests see it fade.
jest.mock("@/components/thread/link-mark", () => ({
  ...jest.requireActual("@/components/thread/link-mark"),
  LINK_MARK_MS: 600_000,
}));

afterEach(async () => {
  await cleanup();
  View.prototype.measure.mockReset();
  await client?.signOut();
  client = undefined;
});

/** The device's real storage adapters, and the real backend over a stand-in of this world. */
export function connect(world) {
  backend = createInMemoryBackend({ pollInterval: 0, ...world });
  return { client: startClient(), github: backend.standIn.controls };
}

/** What each launch does. It knows only what is in storage and in the keychain. */
export function startClient() {
  const fetch = (url, init) =>
    isConnected()
      ? backend.fetch(url, init)
      : Promise.reject(new TypeError("Network request failed"));
  const { baseUrl } = backend;
  client = createClient({ baseUrl, fetch, storage: deviceStorage, secrets, clock: systemClock });
  deviceClient.mockReturnValue(client);
  return client;
}

/** Signs in to a connected stand-in and runs one sync, without waiting for its chores. */
export async function signInTo(github) {
  const stop = client.signIn$.onChange(({ value }) => value.step === "waiting" && github.approve());
  await client.signIn();
  stop();
  const session = client.session();
  await session.sync.run();
  return session;
}

/** Signs in and syncs, with nothing on the screen. */
export async function signIn(world) {
  const { github } = connect(world);
  const session = await signInTo(github);
  // Reviews and events follow the run.
  await waitFor(() => expect(session.sync.missingFrom()).toEqual([]));
  return { client, session, github };
}

/** Renders the whole app, with its real routes, at `url`. */
export function renderApp(url = "/") {
  return render(<ExpoRoot context={getMockContext("./src/app")} location={url} />);
}

export async function launch(world, url = "/") {
  const signedIn = await signIn(world);
  await renderApp(url);
  return signedIn;
}

/** A virtualised list shows no row until it has a size, which no native view reports here. */
export async function layOutLists() {
  const layout = { x: 0, y: 0, width: 390, height: 4000 };
  const lists = screen.container.queryAll(
    (node) => node.type === "RCTScrollView" && node.props.onLayout,
  );
  // Its rows take no press until they have been measured, and a search may bring them only later.
  View.prototype.measure.mockImplementation((report) => report(0, 0, layout.width, 60));
  for (const list of lists) await fireEvent(list, "layout", { nativeEvent: { layout } });
}
