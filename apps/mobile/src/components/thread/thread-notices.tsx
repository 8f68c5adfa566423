import { isUnanswered } from "@issue-client/core/api/error";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Notice } from "@/components/ui/notice";
import { OfflineNotice } from "@/components/ui/offline-notice";
import { useSyncState } from "@/hooks/use-sync-state";

import type { Departure } from "./departure";
import type { Refresh } from "./use-thread";

interface ThreadNoticesProps {
  refresh: Refresh;
  departure: Departure | null;
}

/** Above the dock, where a bar that comes late pushes no text down. */
export function ThreadNotices({ refresh: { error, refetch }, departure }: ThreadNoticesProps) {
  const offline = useSyncState((state) => state.offline);
  if (!departure && !offline && (!error || isUnanswered(error))) return null;
  return (
    <View style={styles.frame}>
      {departure ? (
        <Notice glyph={CircleAlert} {...departure} />
      ) : offline ? (
        <OfflineNotice />
      ) : (
        <Notice
          glyph={CircleAlert}
          message={`Not refreshed. ${error?.message}`}
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { paddingHorizontal: 12, paddingTop: theme.space.sm },
}));
