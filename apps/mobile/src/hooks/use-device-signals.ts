import type { Sync } from "@issue-client/core/sync/sync";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { keepTime } from "./use-now";

// By default NetInfo pings a host of Google's. Failed calls tell us the rest.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells sync, the on-demand reads and the ages on screen when the app is in the foreground and when it has a connection. */
export function useDeviceSignals(sync: Sync): void {
  useEffect(() => {
    let stopTime: (() => void) | undefined;
    const onAppState = (status?: string | null) => {
      const foreground = status !== "background";
      sync.setForeground(foreground);
      focusManager.setFocused(foreground);
      stopTime?.();
      stopTime = foreground ? keepTime() : undefined;
    };
    const appState = AppState.addEventListener("change", onAppState);
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      sync.setConnected(isConnected !== false);
      onlineManager.setOnline(isConnected !== false);
    });
    onAppState(AppState.currentState);
    return () => {
      appState.remove();
      stopNetInfo();
      stopTime?.();
      sync.setForeground(false);
    };
  }, [sync]);
}
