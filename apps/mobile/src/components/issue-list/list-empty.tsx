import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { useSyncState } from "@/hooks/use-sync-state";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";

/** Says why there are no rows, and what to do about it. */
export function ListEmpty() {
  const views = useViews();
  const searched = usePage((page) => page.refs !== null);
  const error = usePage((page) => page.error);
  const incomplete = useSyncState((state) => state.syncedAt === null);
  const filtered = usePage((page) => page.filtered);

  if (!searched) return <Loading label="Loading issues" />;
  if (error !== null) {
    return (
      <View style={styles.error}>
        <Notice testID="query-error" tone="red" glyph={CircleAlert} message={error} />
      </View>
    );
  }
  if (filtered) {
    return (
      <EmptyState
        glyph={SearchX}
        title="No issues match"
        message={incomplete ? "The first sync is not done, so more may turn up." : undefined}
        action={{ label: "Clear filter", onPress: views.clear }}
      />
    );
  }
  return (
    <EmptyState
      glyph={Inbox}
      title="No issues yet"
      message={
        incomplete
          ? "They appear here as they are synced."
          : "The repositories that you sync have none."
      }
      action={{ label: "Choose repositories", onPress: () => router.push("/repositories") }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ error: { padding: theme.space.gutter } }));
