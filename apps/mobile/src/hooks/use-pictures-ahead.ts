import type { Session } from "@issue-client/core/session/client";
import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";

import { offlinePicturesOf } from "@/lib/offline-pictures";

/** Fetches the pictures of open items ahead, while the connection costs nothing. */
export function usePicturesAhead(session: Session): void {
  useEffect(() => {
    const pictures = offlinePicturesOf(session);
    const stopListening = NetInfo.addEventListener(({ isConnected, type, details }) =>
      pictures.setUnmetered(
        isConnected === true && type !== "cellular" && !details?.isConnectionExpensive,
      ),
    );
    // Android sends no event when the user marks a network as unmetered in its settings.
    const appState = AppState.addEventListener("change", (status) => {
      if (status === "active") void NetInfo.refresh();
    });
    const stop = pictures.start();
    return () => {
      stopListening();
      appState.remove();
      stop();
    };
  }, [session]);
}
