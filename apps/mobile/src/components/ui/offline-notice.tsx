import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { useSyncState } from "@/hooks/use-sync-state";

import { Notice } from "./notice";

export function OfflineNotice() {
  return useSyncState((state) => state.githubSilent) ? (
    <Notice glyph={CloudOff} message="GitHub is not answering – showing cached data" />
  ) : (
    <Notice glyph={WifiOff} message="Offline – showing cached data" />
  );
}
