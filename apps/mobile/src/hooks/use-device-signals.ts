import type { Sync } from "@issue-client/core/sync/sync";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

// By default NetInfo pings a host of Google's. Failed calls tell us the rest.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells sync and the on-demand reads when the app is in the foreground and when it has a connection. */
export function useDeviceSignals(sync: Sync): void {
  useEffect(() => {
    const onAppState = (status?: string | null) => {
      const foreground = status !== "background";
      sync.setForeground(foreground);
      focusManager.setFocused(foreground);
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
      sync.setForeground(false);
    };
  }, [sync]);
}
