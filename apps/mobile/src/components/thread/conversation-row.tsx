import type { Anchor, LineComment } from "@issue-client/core/contract/review";
import { oneLine } from "@issue-client/core/markdown/plain-words";
import type { RowOf } from "@issue-client/core/thread/rows";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Text as NativeText, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ChangedLines } from "@/components/markdown/changed-lines";
import { codeText } from "@/components/markdown/code-text";
import { PieceFrame } from "@/components/markdown/piece-frame";
import { Sideways } from "@/components/markdown/sideways";
import { usePlainWords } from "@/components/markdown/use-plain-words";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors } from "@/constants/theme";
import { plural } from "@/lib/format";

import { useThreadContext } from "./thread-context";

/** The head of a conversation's card. Its comments follow as rows of their own. */
export function ConversationRow({
  row: { conversation, open, alone },
}: {
  row: RowOf<"conversation">;
}) {
  const { setOpen } = useThreadContext();
  const { anchor, comments, resolved, outdated } = conversation;
  const people = [...new Set(comments.map((comment) => comment.authorLogin))].join(", ");
  return (
    <View testID="conversation" style={[styles.row, !open && styles.folded]}>
      {alone && <View style={styles.rule} />}
      <PieceFrame continues={open}>
        <Touchable
          aria-expanded={open}
          style={styles.head}
          onPress={() => setOpen(conversation, !open)}
        >
          <Icon glyph={open ? ChevronDown : ChevronRight} size={16} tone="secondary" />
          <View style={styles.texts}>
            <View style={styles.line}>
              <File anchor={anchor} />
            </View>
            {(!open || resolved || outdated) && (
              <View style={[styles.line, styles.states]}>
                {resolved && <Pill text="Resolved" tone="violet" />}
                {outdated && <Pill text="Outdated" />}
                {!open && (
                  <Text variant="small" tone="secondary" numberOfLines={1} style={styles.people}>
                    {comments.length === 1
                      ? people
                      : `${plural(comments.length, "comment")} · ${people}`}
                  </Text>
                )}
              </View>
            )}
            {!open && <Gist comment={comments[0]!} />}
          </View>
        </Touchable>
        {open && anchor && anchor.code !== "" && <Code anchor={anchor} />}
      </PieceFrame>
    </View>
  );
}

/** In characters: more than a line of a wide screen holds. */
const GIST_LENGTH = 200;

/** How a folded conversation begins. The line has its height before its words, so nothing moves. */
function Gist({ comment }: { comment: LineComment }) {
  const words = usePlainWords(comment.hiddenReason === null ? comment.body : undefined);
  return (
    <Text variant="small" tone="soft" numberOfLines={1}>
      {oneLine(words ?? "", 0, GIST_LENGTH) || "\u00a0"}
    </Text>
  );
}

/** The folders give way first, since the file's name and the line tell most. */
function File({ anchor }: { anchor: Anchor | null }) {
  if (!anchor) return <Text variant="mono">On the code</Text>;
  const { path, line, startLine } = anchor;
  const nameStart = path.lastIndexOf("/") + 1;
  const lines = line === null ? "" : `:${startLine === null ? "" : `${startLine}-`}${line}`;
  return (
    <>
      <Text variant="mono" tone="secondary" numberOfLines={1} style={styles.folders}>
        {path.slice(0, nameStart)}
      </Text>
      <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {path.slice(nameStart) + lines}
      </Text>
    </>
  );
}

function Code({ anchor }: { anchor: Anchor }) {
  const lines = anchor.code.split("\n");
  // Deep in a function, the shared indentation alone would fill a phone's width.
  const indent = Math.min(
    ...lines.map((line) => line.slice(1).search(/\S/)).filter((start) => start >= 0),
  );
  return (
    <View testID="commented-code" style={styles.code}>
      <Sideways whole={anchor} isLast ground={colors.code}>
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <ChangedLines
              key={index}
              change={line[0] === "+" ? "added" : line[0] === "-" ? "removed" : "kept"}
              lineCount={1}
            >
              <NativeText style={codeText.code}>{line.slice(1 + indent)}</NativeText>
            </ChangedLines>
          ))}
        </View>
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space.gutter, paddingTop: theme.space.xs },
  rule: { height: 1, marginBottom: 12, backgroundColor: theme.colors.hairline },
  folded: { paddingBottom: theme.space.xs },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingHorizontal: 10,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.raised,
  },
  texts: { flex: 1, gap: theme.space.xs },
  line: { flexDirection: "row", alignItems: "center" },
  states: { flexWrap: "wrap", columnGap: 6 },
  people: { flex: 1, minWidth: 80 },
  folders: { flexShrink: 1 },
  name: { flexShrink: 0, maxWidth: "100%" },
  code: { flexDirection: "row", backgroundColor: theme.colors.code },
  lines: { flexGrow: 1, paddingVertical: 6 },
}));
