import { canChangeState, writeBlock } from "@issue-client/core/actions/write-block";
import type { Issue, IssueRef } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { threadEnd, threadTop, type Position } from "@issue-client/core/thread/position";
import { router } from "expo-router";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { CloseControl } from "@/components/close/close-control";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { theme } from "@/constants/theme";
import { formatCount } from "@/lib/format";
import { issueHref } from "@/lib/navigation";
import { useListNeighbours } from "@/state/list-order";
import { useSession } from "@/state/session";

/** In points: a narrower screen has no room for the word Comment beside Close. */
const ROOMY_WIDTH = 390;

interface ThreadDockProps {
  repository: Repository;
  issue: Issue;
  /** False once the issue has left GitHub. */
  writable: boolean;
  atEnd: boolean;
  onJump: (to: Position) => void;
}

/** Writing is at the left and quiet. Moving on is at the right, under the thumb. */
export function ThreadDock({ repository, issue, writable, atEnd, onJump }: ThreadDockProps) {
  const { repoId, number } = issue;
  const blocked = writable ? writeBlock(repository, issue) : null;
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = canChangeState(repository, issue) && width < ROOMY_WIDTH * fontScale;
  const comment = () => router.push({ pathname: "/compose", params: { repoId, number } });

  return (
    <View style={[styles.dock, { marginBottom: Math.max(bottom, theme.space.sm) }]}>
      {blocked && (
        <Text variant="small" tone="secondary" style={styles.blocked}>
          {blocked}
        </Text>
      )}
      {writable &&
        !blocked &&
        (isCramped ? (
          <IconButton kind="bare" label="Comment" glyph={MessageSquare} onPress={comment} />
        ) : (
          <Button label="Comment" style={styles.write} onPress={comment} />
        ))}
      {writable && (
        <CloseControl repository={repository} issue={issue} style={[styles.write, styles.bare]} />
      )}
      <View style={styles.moves}>
        <IconButton
          kind="bare"
          label={atEnd ? "Jump to top" : "Jump to end"}
          glyph={atEnd ? ArrowUpToLine : ArrowDownToLine}
          onPress={() => onJump(atEnd ? threadTop() : threadEnd())}
        />
        <Neighbours repoId={repoId} number={number} />
      </View>
    </View>
  );
}

function Neighbours({ repoId, number }: IssueRef) {
  const { cache } = useSession();
  const { previous, next, position, count, termsOf } = useListNeighbours({ repoId, number });

  function go(to: IssueRef | null) {
    const repoName = to && cache.repository(to.repoId)?.fullName;
    if (to && repoName)
      router.replace(issueHref({ repoName, number: to.number }, { terms: termsOf(to) }));
  }

  const place =
    position !== null && count !== null && `${formatCount(position)} of ${formatCount(count)}`;
  const tone = next ? "inverse" : "soft";
  return (
    <>
      <IconButton
        kind="bare"
        label="Previous issue"
        glyph={ChevronLeft}
        disabled={!previous}
        onPress={() => go(previous)}
      />
      <View style={styles.nextFrame}>
        <Touchable
          aria-label="Next issue"
          disabled={!next}
          style={[styles.next, next && styles.bright]}
          onPress={() => go(next)}
        >
          <Text
            variant="label"
            tone={tone}
            maxFontSizeMultiplier={1.5}
            style={[styles.word, place && styles.raised]}
          >
            Next
          </Text>
          <Icon glyph={ChevronRight} tone={tone} />
        </Touchable>
        {/* It lies over the button, so that it is not dimmed with it, nor part of its name. */}
        {place && (
          <View style={styles.overlay}>
            <Text
              testID="list-position"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.place}
            >
              {place}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  dock: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: rt.screen.width < 360 ? 4 : 12,
    marginTop: theme.space.sm,
    padding: 5,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  blocked: { width: "100%", paddingHorizontal: 10, paddingVertical: theme.space.xs },
  write: { paddingHorizontal: 10 },
  bare: {
    paddingHorizontal: theme.space.sm,
    backgroundColor: "transparent",
    borderColor: "transparent",
  },
  moves: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-end" },
  nextFrame: { flexGrow: 1, minWidth: 96, maxWidth: 160 },
  next: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.selected,
  },
  bright: { backgroundColor: theme.colors.text },
  word: { flexGrow: 1 },
  raised: { marginBottom: 15 },
  overlay: { position: "absolute", left: 10, right: 4, bottom: 5, pointerEvents: "none" },
  place: { fontSize: 12, lineHeight: 15, fontVariant: ["tabular-nums"] },
}));
