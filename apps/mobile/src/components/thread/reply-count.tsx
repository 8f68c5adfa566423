import { isBlankReview } from "@issue-client/core/contract/review";
import type { Thread } from "@issue-client/core/records/record";
import MessageSquare from "lucide-react-native/icons/message-square";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatCount, plural } from "@/lib/format";

/** Starts with the number that the list shows, which leaves out reviews and comments on code. */
export function ReplyCount({ thread: { issue, reviews, lineComments } }: { thread: Thread }) {
  const reviewCount = reviews.filter((review) => !isBlankReview(review)).length;
  const parts = [plural(issue.commentCount, "comment")];
  if (reviewCount > 0) parts.push(plural(reviewCount, "review"));
  if (lineComments.length > 0) parts.push(`${formatCount(lineComments.length)} on code`);
  const inWords = parts.join(" · ");
  return (
    <View accessible role="img" aria-label={inWords} style={styles.count}>
      <Icon glyph={MessageSquare} size={13} tone="secondary" />
      <Text variant="mono" tone="secondary" style={styles.text}>
        {parts.length > 1 ? inWords : formatCount(issue.commentCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flexShrink: 1 },
});
