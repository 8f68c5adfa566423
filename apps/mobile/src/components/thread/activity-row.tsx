import type { Activity } from "@issue-client/core/thread/activity";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { plural, shortAge } from "@/lib/format";
import { openIssue } from "@/lib/navigation";

import { activityWords } from "./activity-words";
import { useThreadContext } from "./thread-context";

export function ActivityRow({ activity }: { activity: Activity }) {
  const { repoId } = useThreadContext().issue;
  const repoName = useCacheValue((cache) => cache.repository(repoId)?.fullName);
  const now = useNow();
  const [{ actorLogin, createdAt, source }] = activity;
  const { verb, tone, object } = activityWords(activity, repoName);
  const pill = (
    <View style={styles.pill}>
      <Text variant="mono" tone="secondary">
        <Text variant="mono" tone={tone}>
          {verb}
        </Text>
        {`${object && ` ${object}`} by ${actorLogin} · ${shortAge(Date.parse(createdAt), now)}`}
      </Text>
    </View>
  );
  return (
    <View testID="event" style={styles.row}>
      {source ? (
        <Touchable role="link" style={styles.control} onPress={() => openIssue(source)}>
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </View>
  );
}

export function FoldRow({ foldKey, count }: { foldKey: string; count: number }) {
  const { open } = useThreadContext();
  const text = plural(count, "event");
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Show ${text}`} style={styles.control} onPress={() => open(foldKey)}>
        <Pill glyph={UnfoldVertical} text={text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: "flex-start", paddingHorizontal: theme.space.gutter, paddingBottom: 6 },
  control: { maxWidth: "100%" },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.raised,
  },
}));
