import type { IssueRow } from "@issue-client/core/cache/cache";
import { termsBeyondTitle } from "@issue-client/core/list-results/excerpts";
import { sameIssue } from "@issue-client/core/list-results/order";
import type { Slot } from "@issue-client/core/list-results/sweep";
import { plainTitle } from "@issue-client/core/markdown/title";
import { findMatches } from "@issue-client/core/text/fold";
import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { Text } from "@/components/ui/text";
import { titleText } from "@/components/ui/title-text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { shortAge, timeAgo } from "@/lib/format";
import { useFeed, usePage, useRow } from "@/state/list-feed";

import { CloseDivider } from "./close-matches";
import { RowExcerpt } from "./row-excerpt";
import { RowFacts } from "./row-facts";
import { RowNews } from "./row-news";
import { SwipeToMark } from "./swipe-to-mark";
import { toggleReadLabel, type RowActions } from "./use-row-actions";

interface IssueListRowProps {
  slot: Slot;
  actions: RowActions;
  onMenu: (row: IssueRow) => void;
}

const TITLE_SIZE = 15;
/** The column of the state's icon. */
const INDENT = 26;

/**
 * Named by its content, so that what is heard holds what is seen. Its parts therefore stand in
 * reading order, and those that abbreviate have a label. Each view costs time on every key press.
 */
export function IssueListRow({ slot, actions, onMenu }: IssueListRowProps) {
  const row = useRow(slot);
  const feed = useFeed();
  const showsNews = useSelector(() => feed.showsNews(slot));
  const wasLastRead = usePage(({ lastRead }) => lastRead !== null && sameIssue(lastRead, slot));
  if (!row) return null;
  const excerptTerms = termsBeyondTitle(row.title, slot.terms);

  return (
    <>
      {slot.kind === "firstClose" && <CloseDivider />}
      <SwipeToMark row={row} onSwiped={actions.toggleRead}>
        {(swiping) => (
          <Touchable
            testID={slot.kind === "match" ? "issue-row" : "close-row"}
            feedback="highlight"
            accessibilityActions={row.unread ? ACTIONS.unread : ACTIONS.read}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "toggleRead" ? actions.toggleRead(row) : onMenu(row)
            }
            // A browser takes the end of a drag for a click.
            onPress={() => swiping || actions.open(row)}
            onLongPress={() => swiping || onMenu(row)}
            style={[styles.row, wasLastRead && styles.lastRead]}
          >
            {row.unread && <View testID="unread-dot" aria-label="Unread" style={styles.dot} />}
            <TitleLine row={row} terms={slot.terms.title} />
            {showsNews && <RowNews row={row} />}
            {excerptTerms.length > 0 && (
              <RowExcerpt row={row} terms={excerptTerms} scopes={slot.terms.scopes} />
            )}
            <RowFacts row={row} sortedBy={slot.sortedBy} namesRepository={slot.namesRepository} />
          </Touchable>
        )}
      </SwipeToMark>
    </>
  );
}

const actionsWhen = (unread: boolean) => [
  { name: "toggleRead", label: toggleReadLabel(unread) },
  { name: "longpress", label: "More actions" },
];
const ACTIONS = { unread: actionsWhen(true), read: actionsWhen(false) };

function TitleLine({ row, terms }: { row: IssueRow; terms: string[] }) {
  const now = useNow();
  const { glyph, tone, text } = stateLook(row);
  const matches = findMatches(plainTitle(row.title), terms);
  return (
    <View style={styles.titleLine}>
      <Text
        variant="label"
        // A cut could hide the match.
        numberOfLines={matches.length > 0 ? undefined : 2}
        style={[styles.title, !row.unread && styles.readTitle]}
      >
        {titleText(row.title, { matches }, TITLE_SIZE)}
      </Text>
      <View
        aria-label={`${row.isPullRequest ? "Pull request" : "Issue"}, ${text}`}
        style={styles.state}
      >
        <Icon glyph={glyph} size={16} tone={tone} />
      </View>
      <Text
        variant="mono"
        tone="secondary"
        aria-label={`Updated ${timeAgo(row.updatedAt, now)}`}
        style={styles.age}
      >
        {shortAge(row.updatedAt, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    gap: 3,
    paddingLeft: theme.space.gutter + INDENT,
    paddingRight: theme.space.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: theme.colors.hairline,
  },
  lastRead: { backgroundColor: theme.colors.raised },
  dot: {
    position: "absolute",
    top: 17,
    left: theme.space.gutter - 12,
    width: 7,
    height: 7,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.blue,
  },
  titleLine: { flexDirection: "row", gap: theme.space.sm },
  title: { flex: 1 },
  readTitle: { fontWeight: "400" },
  state: { position: "absolute", top: 2, left: -INDENT },
  age: { paddingTop: 2 },
}));
