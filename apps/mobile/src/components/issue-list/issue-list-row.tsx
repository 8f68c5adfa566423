import type { IssueRow } from "@issue-client/core/cache/cache";
import type { Label } from "@issue-client/core/contract/issue";
import { termsBeyondTitle } from "@issue-client/core/list-results/excerpts";
import type { Slot } from "@issue-client/core/list-results/sweep";
import { findMatches } from "@issue-client/core/text/fold";
import MessageSquare from "lucide-react-native/icons/message-square";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { markedText } from "@/components/ui/marked-text";
import { LabelPill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { plural, shortAge, timeAgo } from "@/lib/format";
import { useRow } from "@/state/list-feed";

import { RowExcerpt } from "./row-excerpt";
import { toggleReadLabel, type RowActions } from "./use-row-actions";

interface IssueListRowProps {
  slot: Slot;
  actions: RowActions;
  onMenu: (row: IssueRow) => void;
}

const MAX_LABELS = 3;
const MAX_ASSIGNEES = 3;

/**
 * Named by its content, so that what is heard holds what is seen. Its parts therefore stand in
 * reading order, and those that abbreviate have a label. Each view costs time on every key press.
 */
export function IssueListRow({ slot, actions, onMenu }: IssueListRowProps) {
  const row = useRow(slot);
  if (!row) return null;
  const { terms } = slot;
  const { glyph, tone, text } = stateLook(row);
  const excerptTerms = termsBeyondTitle(row.title, terms);
  const matches = findMatches(row.title, terms.title);
  // A cut could hide the match.
  const titleLines = matches.length > 0 ? undefined : 2;

  return (
    <Touchable
      testID="issue-row"
      feedback="highlight"
      accessibilityActions={row.unread ? ACTIONS.unread : ACTIONS.read}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "toggleRead" ? actions.toggleRead(row) : onMenu(row)
      }
      onPress={() => actions.open(row)}
      onLongPress={() => onMenu(row)}
      style={styles.row}
    >
      {row.unread && <View testID="unread-dot" aria-label="Unread" style={styles.dot} />}
      <Text variant="label" numberOfLines={titleLines} style={!row.unread && styles.readTitle}>
        {markedText(row.title, 0, { matches })}
      </Text>
      <View
        aria-label={`${row.isPullRequest ? "Pull request" : "Issue"}, ${text}`}
        style={styles.state}
      >
        <Icon glyph={glyph} size={16} tone={tone} />
      </View>
      {excerptTerms.length > 0 && <RowExcerpt row={row} terms={excerptTerms} />}
      {row.labels.length > 0 && <Labels labels={row.labels} />}
      <Facts row={row} />
    </Touchable>
  );
}

const actionsWhen = (unread: boolean) => [
  { name: "toggleRead", label: toggleReadLabel(unread) },
  { name: "longpress", label: "More actions" },
];
const ACTIONS = { unread: actionsWhen(true), read: actionsWhen(false) };

// Children are keyed by position, so that a recycled row reuses its views.
function Labels({ labels }: { labels: Label[] }) {
  const others = labels.slice(MAX_LABELS).map(({ name }) => name);
  return (
    <View style={styles.labels}>
      {labels.slice(0, MAX_LABELS).map((label, position) => (
        <LabelPill key={position} label={label} />
      ))}
      {others.length > 0 && (
        <Text variant="mono" tone="secondary" aria-label={others.join(", ")}>
          {`+${others.length}`}
        </Text>
      )}
    </View>
  );
}

function Facts({ row }: { row: IssueRow }) {
  return (
    <View style={styles.facts}>
      {/* A long name gives way; the number never does. */}
      <Text variant="mono" tone="secondary" numberOfLines={1} style={styles.repo}>
        {row.repoName}
      </Text>
      <Text variant="mono" tone="secondary" style={styles.number}>{`#${row.number}`}</Text>
      {row.assignees.length > 0 && <Assignees assignees={row.assignees} />}
      {row.commentCount > 0 && <CommentCount count={row.commentCount} />}
      <Age time={row.updatedAt} />
    </View>
  );
}

function Assignees({ assignees }: Pick<IssueRow, "assignees">) {
  const logins = assignees.map(({ login }) => login).join(", ");
  return (
    <View aria-label={`Assigned to ${logins}`} style={styles.facts}>
      {assignees.slice(0, MAX_ASSIGNEES).map(({ login, avatarUrl }, position) => (
        <Avatar key={position} login={login} url={avatarUrl} size={16} />
      ))}
    </View>
  );
}

function CommentCount({ count }: { count: number }) {
  return (
    <View aria-label={plural(count, "comment")} style={styles.comments}>
      <Icon glyph={MessageSquare} size={12} tone="secondary" />
      <Text variant="mono" tone="secondary">
        {count}
      </Text>
    </View>
  );
}

function Age({ time }: { time: number }) {
  const now = useNow();
  const spoken = `Updated ${timeAgo(time, now)}`;
  return (
    <Text variant="mono" tone="secondary" aria-label={spoken} style={styles.age}>
      {shortAge(time, now)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    gap: theme.space.xs,
    paddingLeft: theme.space.gutter + 26,
    paddingRight: theme.space.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: theme.colors.hairline,
  },
  state: { position: "absolute", top: 12, left: theme.space.gutter },
  dot: {
    position: "absolute",
    top: 17,
    left: theme.space.gutter - 12,
    width: 7,
    height: 7,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.blue,
  },
  readTitle: { fontWeight: "400" },
  labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.space.xs },
  facts: { flexDirection: "row", alignItems: "center" },
  repo: { flexShrink: 1 },
  number: { flexGrow: 1, paddingRight: theme.space.sm },
  comments: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: 10 },
  age: { minWidth: 30, marginLeft: 6, textAlign: "right" },
}));
