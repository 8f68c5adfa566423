import { isUnanswered } from "@issue-client/core/api/error";
import type { Thread } from "@issue-client/core/records/record";
import type { Content } from "@issue-client/core/sync/sync";
import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Notice } from "@/components/ui/notice";
import { OfflineNotice } from "@/components/ui/offline-notice";
import { useSyncState } from "@/hooks/use-sync-state";
import { formatCount, plural } from "@/lib/format";
import { useSession } from "@/state/session";

import type { Departure } from "./departure";
import type { Refresh } from "./use-thread";

interface ThreadNoticesProps {
  thread: Thread;
  refresh: Refresh;
  departure: Departure | null;
  /** The link that opened the thread names a post which it does not have. */
  lacksLinkedPost: boolean;
}

/** Above the dock, where a bar that comes late pushes no text down. */
export function ThreadNotices({ thread, refresh, departure, lacksLinkedPost }: ThreadNoticesProps) {
  const { error, refetch } = refresh;
  const offline = useSyncState((state) => state.offline);
  if (departure) {
    return (
      <View style={styles.frame}>
        <Notice glyph={CircleAlert} {...departure} />
      </View>
    );
  }
  return (
    <>
      {lacksLinkedPost && <LostLink refresh={refresh} />}
      <Gaps thread={thread} refresh={refresh} />
      {offline ? (
        <View style={styles.frame}>
          <OfflineNotice />
        </View>
      ) : (
        error &&
        !isUnanswered(error) && (
          <View style={styles.frame}>
            <Notice
              glyph={CircleAlert}
              message={`Not refreshed. ${error.message}`}
              action={{ label: "Retry", onPress: () => void refetch() }}
            />
          </View>
        )
      )}
    </>
  );
}

/** Only a refresh tells a post that is gone from one that is not stored yet. */
function LostLink({ refresh }: { refresh: Refresh }) {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  const message = refresh.data
    ? "The linked comment is gone from GitHub"
    : refresh.error
      ? "The linked comment is not on this device"
      : "Looking for the linked comment…";
  return (
    <View style={styles.frame}>
      <Notice
        testID="lost-link"
        glyph={CircleAlert}
        message={message}
        action={{ label: "Dismiss", onPress: () => setDismissed(true) }}
      />
    </View>
  );
}

function Gaps({ thread, refresh }: Pick<ThreadNoticesProps, "thread" | "refresh">) {
  const { sync } = useSession();
  const message = useSelector(() => gapsIn(thread, sync.missingFromThread(thread.issue)));
  if (!message || refresh.data) return null;
  return (
    <View style={styles.frame}>
      <Notice testID="thread-gaps" tone="soft" glyph={CloudDownload} message={message} />
    </View>
  );
}

function gapsIn({ issue, comments }: Thread, missing: Content[]): string | undefined {
  if (!missing.includes("comments")) return;
  return `This device has ${formatCount(comments.length)} of ${plural(issue.commentCount, "comment")}`;
}

const styles = StyleSheet.create((theme) => ({
  frame: { paddingHorizontal: 12, paddingTop: theme.space.sm },
}));
