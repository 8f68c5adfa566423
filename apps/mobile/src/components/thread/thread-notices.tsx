import { isUnanswered } from "@issue-client/core/api/error";
import type { Thread } from "@issue-client/core/records/record";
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
import type { LinkLoss } from "./use-linked-post";
import type { Refresh } from "./use-thread";

interface ThreadNoticesProps {
  thread: Thread;
  refresh: Refresh;
  departure: Departure | null;
  lostLink: LinkLoss | undefined;
}

/** Above the dock, where a bar that comes late pushes no text down. */
export function ThreadNotices({ thread, refresh, departure, lostLink }: ThreadNoticesProps) {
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
      {lostLink && <LostLink loss={lostLink} />}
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

const LOSSES: Record<LinkLoss, string> = {
  looking: "Looking for the linked comment…",
  absent: "The linked comment is not on this device",
  gone: "The linked comment is gone from GitHub",
};

function LostLink({ loss }: { loss: LinkLoss }) {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <View style={styles.frame}>
      <Notice
        testID="lost-link"
        glyph={CircleAlert}
        message={LOSSES[loss]}
        action={{ label: "Dismiss", onPress: () => setDismissed(true) }}
      />
    </View>
  );
}

function Gaps({ thread, refresh }: Pick<ThreadNoticesProps, "thread" | "refresh">) {
  const { cache, sync } = useSession();
  const { issue, comments } = thread;
  const { data, error } = refresh;
  const keptOldDetails = error !== null || (data?.status === "current" && data.withoutDetails);
  const message = useSelector(() => {
    const missing = sync.missingFromThread(issue);
    // After a refresh, a count that is still higher is GitHub's own error.
    const lacksComments = missing.includes("comments") && !data;
    // Events alone are not worth a bar for the moment that a refresh takes.
    const others = missing.filter(
      (content) => content === "reviews" || (content === "events" && !refresh.isFetching),
    );
    const isBehind = keptOldDetails && cache.digest(issue)?.details === "stale";
    return [
      lacksComments &&
        `This device has ${formatCount(comments.length)} of ${plural(issue.commentCount, "comment")}.`,
      others.length > 0
        ? `Not all ${others.join(" and ")} are downloaded yet.`
        : isBehind &&
          `The latest ${issue.isPullRequest ? "reviews and events" : "events"} may be missing.`,
    ]
      .filter(Boolean)
      .join(" ");
  });
  if (!message) return null;
  return (
    <View style={styles.frame}>
      <Notice testID="thread-gaps" tone="soft" glyph={CloudDownload} message={message} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { paddingHorizontal: 12, paddingTop: theme.space.sm },
}));
