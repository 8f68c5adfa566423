import { detailsShare } from "@issue-client/core/list-results/details-share";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useSyncState } from "@/hooks/use-sync-state";
import { usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

/** Explains "so far" once all issues and comments are stored. */
export function ReviewsStillSyncing() {
  const session = useSession();
  const repoId = usePage((page) => page.repoId);
  const offline = useSyncState((state) => state.offline);
  const percent = useCacheValue(() => Math.floor(detailsShare(session, repoId) * 100));
  const lacksEvents = useSyncState(() =>
    session.sync.missingFrom(repoId === null ? undefined : [repoId]).includes("events"),
  );
  // Comments on code come in a feed of their own, which does not tell its length.
  const what = lacksEvents ? "Reviews and events" : "Comments on code";
  const state = offline ? "wait for a connection" : "are still syncing";
  return (
    <Text testID="still-syncing" variant="small" tone="secondary" style={styles.line}>
      {percent < 100 ? `${what} ${state}: ${percent}%` : `${what} ${state}`}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.sm },
}));
