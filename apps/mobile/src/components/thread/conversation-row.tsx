import type { Anchor, LineComment } from "@issue-client/core/contract/review";
import { oneLine } from "@issue-client/core/markdown/plain-words";
import { fileLabel, shownCode } from "@issue-client/core/thread/anchor";
import { CODE, FILE } from "@issue-client/core/thread/find";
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
import { markedText } from "@/components/ui/marked-text";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors } from "@/constants/theme";
import { plural } from "@/lib/format";

import { useThreadContext } from "./thread-context";
import { useHeadingMatches } from "./use-heading-matches";

/** The head of a conversation's card. Its comments follow as rows of their own. */
export function ConversationRow({
  row: { conversation, open, alone },
}: {
  row: RowOf<"conversation">;
}) {
  const { setOpen } = useThreadContext();
  const { key, anchor, comments, resolved, outdated } = conversation;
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
            {anchor ? (
              <File conversationKey={key} anchor={anchor} whole={open} />
            ) : (
              <Text variant="mono">On the code</Text>
            )}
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
        {open && anchor && anchor.code !== "" && <Code conversationKey={key} anchor={anchor} />}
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

interface AnchorProps {
  conversationKey: string;
  anchor: Anchor;
}

/** Unless it is `whole`, the folders give way first, since the file's name and the line tell most. */
function File({ conversationKey, anchor, whole }: AnchorProps & { whole: boolean }) {
  const label = fileLabel(anchor);
  const matches = useHeadingMatches(conversationKey, label, FILE);
  const nameStart = label.lastIndexOf("/") + 1;
  const lines = whole ? undefined : 1;
  return (
    <View style={[styles.line, whole && styles.wraps]}>
      <Text variant="mono" tone="secondary" numberOfLines={lines} style={styles.folders}>
        {markedText(label.slice(0, nameStart), 0, matches)}
      </Text>
      <Text variant="mono" numberOfLines={lines} ellipsizeMode="middle" style={styles.name}>
        {markedText(label.slice(nameStart), nameStart, matches)}
      </Text>
    </View>
  );
}

function Code({ conversationKey, anchor }: AnchorProps) {
  const code = shownCode(anchor);
  const matches = useHeadingMatches(conversationKey, code.text, CODE);
  return (
    <View testID="commented-code" style={styles.code}>
      <Sideways whole={anchor} isLast ground={colors.code}>
        <View style={styles.lines}>
          {code.lines.map(({ change, text, offset }) => (
            <ChangedLines key={offset} change={change} lineCount={1}>
              <NativeText style={codeText.code}>{markedText(text, offset, matches)}</NativeText>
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
  wraps: { flexWrap: "wrap" },
  people: { flex: 1, minWidth: 80 },
  folders: { flexShrink: 1 },
  name: { flexShrink: 0, maxWidth: "100%" },
  code: { flexDirection: "row", backgroundColor: theme.colors.code },
  lines: { flexGrow: 1, paddingVertical: 6 },
}));
