import { describeFaults, faults$ } from "@issue-client/core/faults";
import { useSelector } from "@legendapp/state/react";
import Constants from "expo-constants";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { Platform } from "react-native";

import { Row } from "@/components/ui/row";
import { copyText } from "@/lib/clipboard";
import { plural } from "@/lib/format";

function copyLog() {
  const heading = `Github Issue Client ${Constants.expoConfig?.version ?? ""} on ${Platform.OS}`;
  return copyText(`${heading}\n${describeFaults(faults$.peek()) || "No faults"}`, "Log");
}

export function DiagnosticsRow() {
  const count = useSelector(() => faults$.get().length);
  return (
    <Row
      title="Copy the fault log"
      subtitle={`${count === 0 ? "No faults" : plural(count, "fault")}. It holds no token or issue text.`}
      glyph={ClipboardList}
      onPress={() => void copyLog()}
    />
  );
}
