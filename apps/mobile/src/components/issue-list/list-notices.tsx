import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import CirclePause from "lucide-react-native/icons/circle-pause";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SingleSignOnNotice } from "@/components/sign-in/single-sign-on-notice";
import { StatusBanner } from "@/components/status/status-banner";
import { Notice } from "@/components/ui/notice";
import { OfflineNotice } from "@/components/ui/offline-notice";
import { useSyncState } from "@/hooks/use-sync-state";
import { pausedMessage } from "@/lib/sync-messages";
import { useSession } from "@/state/session";

/** What keeps the cache from being current. */
export function ListNotices() {
  const { cache, sync } = useSession();
  const rebuilt = useSelector(() => cache.rebuilt$.get());
  const needsRoom = useSelector(() => cache.needsRoom$.get());
  const offline = useSyncState((state) => state.offline);
  const pausedUntil = useSyncState((state) => state.pausedUntil);
  const error = useSyncState((state) => state.error);
  const failure = useSyncState(({ failures: [first, ...others] }) => {
    if (!first) return null;
    const name = cache.repository(first.repoId)?.fullName ?? "A repository";
    return `${name}${others.length > 0 ? ` and ${others.length} more` : ""} did not sync`;
  });

  return (
    <View style={styles.notices}>
      <StatusBanner />
      {needsRoom && (
        <Notice
          tone="red"
          glyph={TriangleAlert}
          message="This device is out of storage. Free some space, and the update of your cached issues goes on."
        />
      )}
      {rebuilt !== null && !needsRoom && (
        <Notice
          glyph={DatabaseZap}
          message={`Rebuilding the index: ${Math.floor(rebuilt * 100)}%. Search and sync wait for it.`}
        />
      )}
      {offline && <OfflineNotice />}
      {pausedUntil !== null && <Notice glyph={CirclePause} message={pausedMessage(pausedUntil)} />}
      {error !== null && !offline && (
        <Notice
          tone="red"
          glyph={TriangleAlert}
          message={error}
          action={{ label: "Retry", onPress: () => void sync.run() }}
        />
      )}
      {failure !== null && !offline && (
        <Notice
          glyph={TriangleAlert}
          message={failure}
          action={{ label: "See why", onPress: () => router.push("/repositories") }}
        />
      )}
      <SingleSignOnNotice dismissible />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notices: { gap: theme.space.xs, paddingHorizontal: theme.space.gutter },
}));
