import type { IssueRow } from "@issue-client/core/cache/cache";
import type { IssueRef, Label } from "@issue-client/core/contract/issue";
import { termsBeyondTitle } from "@issue-client/core/list/excerpts";
import type { Terms } from "@issue-client/core/list/page";
import { findMatches } from "@issue-client/core/search/fold";
import MessageSquare from "lucide-react-native/icons/message-square";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { LabelPill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { plural, shortAge, timeAgo } from "@/lib/format";
import { useRow } from "@/state/list-feed";

import { MarkedText } from "./marked-text";
import { RowExcerpt } from "./row-excerpt";
import { toggleReadLabel, type RowActions } from "./use-row-actions";

interface IssueListRowProps {
  issue: IssueRef;
  terms: Terms;
  actions: RowActions;
  onMenu: (row: IssueRow) => void;
}

const MAX_LABELS = 3;
const MAX_ASSIGNEES = 3;

export function IssueListRow({ issue, terms, actions, onMenu }: IssueListRowProps) {
  const row = useRow(issue);
  const now = useNow();
  if (!row) return null;
  const { glyph, tone } = stateLook(row);
  const excerptTerms = termsBeyondTitle(row.title, terms);

  return (
    <Touchable
      testID="issue-row"
      feedback="highlight"
      aria-label={spoken(row, now)}
      accessibilityActions={[
        { name: "toggleRead", label: toggleReadLabel(row) },
        { name: "longpress", label: "More actions" },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "toggleRead" ? actions.toggleRead(row) : onMenu(row)
      }
      onPress={() => actions.open(row)}
      onLongPress={() => onMenu(row)}
      style={styles.row}
    >
      <View style={styles.state}>
        <Icon glyph={glyph} size={16} tone={tone} />
        {row.unread && <View testID="unread-dot" style={styles.dot} />}
      </View>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2} style={!row.unread && styles.readTitle}>
          <MarkedText text={row.title} matches={findMatches(row.title, terms.title)} />
        </Text>
        {excerptTerms.length > 0 && <RowExcerpt row={row} terms={excerptTerms} />}
        {row.labels.length > 0 && <Labels labels={row.labels} />}
        <Facts row={row} now={now} />
      </View>
    </Touchable>
  );
}

// Children are keyed by position, so that a recycled row reuses its views.
function Labels({ labels }: { labels: Label[] }) {
  return (
    <View style={styles.labels}>
      {labels.slice(0, MAX_LABELS).map((label, position) => (
        <LabelPill key={position} label={label} />
      ))}
      {labels.length > MAX_LABELS && (
        <Text variant="mono" tone="secondary">{`+${labels.length - MAX_LABELS}`}</Text>
      )}
    </View>
  );
}

function Facts({ row, now }: { row: IssueRow; now: number }) {
  return (
    <View style={styles.facts}>
      {/* A long name gives way; the number never does. */}
      <Text variant="mono" tone="secondary" numberOfLines={1} style={styles.repo}>
        {row.repoName}
      </Text>
      <Text variant="mono" tone="secondary" style={styles.number}>{`#${row.number}`}</Text>
      {row.assignees.slice(0, MAX_ASSIGNEES).map(({ login, avatarUrl }, position) => (
        <Avatar key={position} login={login} url={avatarUrl} size={16} />
      ))}
      {row.commentCount > 0 && (
        <View style={styles.comments}>
          <Icon glyph={MessageSquare} size={12} tone="secondary" />
          <Text variant="mono" tone="secondary">
            {row.commentCount}
          </Text>
        </View>
      )}
      <Text variant="mono" tone="secondary" style={styles.age}>
        {shortAge(row.updatedAt, now)}
      </Text>
    </View>
  );
}

/** All that the row shows, for a screen reader. */
function spoken(row: IssueRow, now: number): string {
  const { labels, assignees, commentCount } = row;
  return [
    row.unread && "Unread",
    row.title,
    row.isPullRequest ? "Pull request" : "Issue",
    stateLook(row).text,
    `${row.repoName}#${row.number}`,
    labels.length > 0 && `Labels: ${labels.map(({ name }) => name).join(", ")}`,
    assignees.length > 0 && `Assigned to ${assignees.map(({ login }) => login).join(", ")}`,
    commentCount > 0 && plural(commentCount, "comment"),
    `Updated ${timeAgo(row.updatedAt, now)}`,
  ]
    .filter(Boolean)
    .join(". ");
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: theme.space.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: theme.colors.hairline,
  },
  state: { paddingTop: 2 },
  dot: {
    position: "absolute",
    top: 7,
    left: -12,
    width: 7,
    height: 7,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.blue,
  },
  texts: { flex: 1, gap: theme.space.xs },
  readTitle: { fontWeight: "400" },
  labels: { flexDirection: "row", alignItems: "center", gap: theme.space.xs },
  facts: { flexDirection: "row", alignItems: "center" },
  repo: { flexShrink: 1 },
  number: { flexGrow: 1, paddingRight: theme.space.sm },
  comments: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: 10 },
  age: { minWidth: 30, marginLeft: 6, textAlign: "right" },
}));
