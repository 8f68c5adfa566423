import WifiOff from "lucide-react-native/icons/wifi-off";

import { Notice } from "./notice";

export function OfflineNotice() {
  return <Notice glyph={WifiOff} message="Offline – showing cached data" />;
}
