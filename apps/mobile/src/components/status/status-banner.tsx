import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import { useEffect } from "react";

import { Notice } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";
import { useSyncState } from "@/hooks/use-sync-state";
import { timeAgo } from "@/lib/format";

import { affectedServices, INDICATOR_LOOKS } from "./status-look";
import { useServiceStatus } from "./use-service-status";

/** Shows nothing while GitHub is well. Being mounted is what keeps the status fresh. */
export function StatusBanner() {
  const { data, fetchedAt, error, refetch } = useServiceStatus();
  const now = useNow();
  const refreshes = useSyncState((state) => state.refreshes);
  useEffect(() => {
    if (refreshes > 0) void refetch({ cancelRefetch: false });
  }, [refreshes, refetch]);

  if (!data || data.indicator === "none") return null;
  const age = error && fetchedAt !== undefined ? ` (checked ${timeAgo(fetchedAt, now)})` : "";
  return (
    <Notice
      testID="status-banner"
      glyph={Activity}
      tone={INDICATOR_LOOKS[data.indicator].tone}
      message={`GitHub: ${data.description}${age}${affectedServices(data)}`}
      action={{ label: "Details", onPress: () => router.push("/status") }}
    />
  );
}
