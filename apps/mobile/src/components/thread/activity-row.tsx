import type { Activity } from "@issue-client/core/thread/activity";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { previewIssue } from "@/components/markdown/previewed-issue";
import { Icon } from "@/components/ui/icon";
import { LabelPill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { plural } from "@/lib/format";
import { openIssue } from "@/lib/navigation";

import { activityLook } from "./activity-look";
import { eventDate } from "./dates";
import { useThreadContext } from "./thread-context";

/** One line. What does not fit is cut from its middle, so the verb and the person stay. */
export function ActivityRow({ activity }: { activity: Activity }) {
  const { repository, issue } = useThreadContext();
  const now = useNow();
  const { event, verb, glyph, tone, object } = activityLook(
    activity,
    repository.fullName,
    issue.isPullRequest,
  );
  const { actorLogin, createdAt, source } = event;
  const line = (
    <View style={styles.line}>
      <Icon glyph={glyph} size={ICON} tone={tone ?? "secondary"} />
      <View style={styles.words}>
        <Text tone={tone ?? "soft"} numberOfLines={1} style={styles.text}>
          {`${verb} `}
        </Text>
        {activity.map(
          ({ label }, index) =>
            label && (
              <View key={index} style={styles.label}>
                <LabelPill label={label} />
              </View>
            ),
        )}
        {object && (
          <Text
            tone={source ? "blue" : "soft"}
            numberOfLines={1}
            style={[styles.text, styles.object]}
          >
            {`${object} `}
          </Text>
        )}
        <Text tone="secondary" numberOfLines={1} style={[styles.text, styles.actor]}>
          {`by ${actorLogin}`}
        </Text>
      </View>
      <Text tone="secondary" style={styles.text}>
        {eventDate(Date.parse(createdAt), now)}
      </Text>
    </View>
  );
  return (
    <View testID="event" style={styles.row}>
      {source ? (
        <Touchable
          role="link"
          onPress={() => openIssue(source)}
          onLongPress={() => previewIssue(source)}
        >
          {line}
        </Touchable>
      ) : (
        line
      )}
    </View>
  );
}

export function FoldRow({ foldKey, count }: { foldKey: string; count: number }) {
  const { open } = useThreadContext();
  const text = `Show ${plural(count, "event")}`;
  return (
    <View style={styles.row}>
      <Touchable aria-label={text} style={styles.line} onPress={() => open(foldKey)}>
        <Icon glyph={UnfoldVertical} size={ICON} tone="secondary" />
        <Text tone="soft" style={[styles.text, styles.fills]}>
          {text}
        </Text>
      </Touchable>
    </View>
  );
}

const ICON = 14;

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space.gutter },
  line: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: 4 },
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4, overflow: "hidden" },
  fills: { flex: 1 },
  text: { fontSize: 12, lineHeight: 20, flexShrink: 0 },
  label: { flexDirection: "row", flexShrink: 1 },
  object: { flexShrink: 1 },
  actor: { maxWidth: "45%" },
}));
