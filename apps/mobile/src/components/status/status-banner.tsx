import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";

import { Notice } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";
import { timeAgo } from "@/lib/format";

import { INDICATOR_LOOKS } from "./status-look";
import { useServiceStatus } from "./use-service-status";

/** Shows nothing while GitHub is well. Being mounted is what keeps the status fresh. */
export function StatusBanner() {
  const { data, fetchedAt, error } = useServiceStatus();
  const now = useNow();
  if (!data || data.indicator === "none") return null;
  const age = error && fetchedAt !== undefined ? ` (checked ${timeAgo(fetchedAt, now)})` : "";
  return (
    <Notice
      testID="status-banner"
      glyph={Activity}
      tone={INDICATOR_LOOKS[data.indicator].tone}
      message={`GitHub: ${data.description}${age}`}
      action={{ label: "Details", onPress: () => router.push("/status") }}
    />
  );
}
