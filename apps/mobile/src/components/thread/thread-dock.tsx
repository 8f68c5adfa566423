import { writeBlock } from "@issue-client/core/actions/write-block";
import type { Issue, IssueRef } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import type { LegendListRef } from "@legendapp/list/react-native";
import { router } from "expo-router";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useState, type RefObject } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CloseControl } from "@/components/close/close-control";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { issueHref } from "@/lib/navigation";
import { useListNeighbours } from "@/state/list-order";
import { useSession } from "@/state/session";

import { jumpToEnd, jumpToTop } from "./jumps";

interface ThreadDockProps {
  repository: Repository;
  issue: Issue;
  /** False once the issue has left GitHub. */
  writable: boolean;
  /** A close or reopen is waiting for GitHub's answer. */
  changing: boolean;
  list: RefObject<LegendListRef | null>;
}

export function ThreadDock({ repository, issue, writable, list }: ThreadDockProps) {
  const session = useSession();
  const { repoId, number } = issue;
  const { previous, next, terms } = useListNeighbours({ repoId, number });
  const blocked = writeBlock(repository, issue);

  const [atEnd, setAtEnd] = useState(false);
  useEffect(() => list.current?.getState().listen("isAtEnd", setAtEnd), [list]);

  function go(to: IssueRef | null) {
    const repoName = to && session.cache.repository(to.repoId)?.fullName;
    if (to && repoName) router.replace(issueHref({ repoName, number: to.number }, { terms }));
  }

  return (
    <View style={styles.dock}>
      <View style={styles.moves}>
        <IconButton
          kind="bare"
          label="Previous issue"
          glyph={ChevronLeft}
          disabled={!previous}
          onPress={() => go(previous)}
        />
        <IconButton
          kind="bare"
          label="Next issue"
          glyph={ChevronRight}
          disabled={!next}
          onPress={() => go(next)}
        />
        {atEnd ? (
          <IconButton
            kind="bare"
            label="Jump to top"
            glyph={ArrowUpToLine}
            onPress={() => jumpToTop(list)}
          />
        ) : (
          <IconButton
            kind="bare"
            label="Jump to end"
            glyph={ArrowDownToLine}
            onPress={() => jumpToEnd(list)}
          />
        )}
      </View>
      {writable && (
        <View style={styles.writes}>
          <CloseControl repository={repository} issue={issue} style={styles.button} />
          {blocked ? (
            <Text variant="small" tone="secondary" style={styles.blocked}>
              {blocked}
            </Text>
          ) : (
            <Button
              kind="primary"
              label="Comment"
              style={[styles.button, styles.comment]}
              onPress={() => router.push({ pathname: "/compose", params: { repoId, number } })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  dock: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: rt.screen.width < 360 ? 4 : 12,
    marginTop: theme.space.sm,
    marginBottom: Math.max(rt.insets.bottom, theme.space.sm),
    padding: 5,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  moves: { flexDirection: "row" },
  writes: { flexGrow: 1, flexDirection: "row", alignItems: "center", maxWidth: "100%", gap: 6 },
  button: { paddingHorizontal: 10 },
  comment: { flexGrow: 1 },
  // Takes the room that is left, and wraps in it.
  blocked: { flexGrow: 1, width: 150, paddingHorizontal: theme.space.xs },
}));
