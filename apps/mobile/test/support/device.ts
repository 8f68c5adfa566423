import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";

// What a phone tells the app: its connection, its edges, its back button, and who is in front.

/** Metered, so that no test fetches pictures ahead unless it means to. */
const CONNECTION = "cellular";

const appStateListeners = new Set();
const connectionListeners = new Set();
const backListeners = new Set();
let connected;

function listen(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

beforeEach(() => {
  connected = true;
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: type === "change" ? listen(appStateListeners, listener) : () => {},
  }));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ type: CONNECTION, isConnected: connected });
    return listen(connectionListeners, listener);
  });
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, listener) => ({ remove: listen(backListeners, listener) }));
});

export const isConnected = () => connected;

export function setConnected(isConnected) {
  connected = isConnected;
  return act(async () =>
    connectionListeners.forEach((listener) => listener({ type: CONNECTION, isConnected })),
  );
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** The newest listener is asked first, until one takes the press. */
export function pressBackButton() {
  return act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

export async function setInsets(insets) {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  for (const provider of screen.container.queryAll(({ type }) => type === "RNCSafeAreaProvider")) {
    await fireEvent(provider, "insetsChange", { nativeEvent: { insets, frame } });
  }
}
