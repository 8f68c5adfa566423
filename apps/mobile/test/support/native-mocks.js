require("react-native-unistyles/mocks");
require("react-native-gesture-handler/jestSetup");
require("../../src/lib/unistyles");

// The wrappers are the real ones. This is the C++ behind them, which restyles views in place.
jest.mock("../../../../node_modules/react-native-unistyles/src/specs", () => ({
  UnistylesShadowRegistry: { add() {}, remove() {}, getScopedTheme() {}, setScopedTheme() {} },
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => {
  const mock = require("@gorhom/bottom-sheet/mock");
  const { Portal, PortalProvider } = require("@gorhom/portal");
  const { createElement } = require("react");
  const { View } = require("react-native");
  // The library's mock renders a sheet inside its screen, and never reports that it has gone.
  class BottomSheetModal extends mock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss?.();
    }
    render() {
      return createElement(Portal, null, createElement(View, null, super.render()));
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `github-issue-client://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock("../../src/lib/device-client", () => ({ deviceClient: jest.fn() }));

// React Native's scheduler, which the presets leave out. It waits for no timer.
globalThis.requestIdleCallback = require("node:timers").setImmediate;

Object.assign(require("react-native").NativeModules.StatusBarManager, {
  addListener() {},
  removeListeners() {},
});
