import type { Listing, NodeOf } from "@issue-client/core/markdown/ast";
import { colorsOf } from "@issue-client/core/markdown/colors";
import type { ColorRun } from "@issue-client/core/markdown/shiki";
import { sharedIndent } from "@issue-client/core/thread/indentation";
import Copy from "lucide-react-native/icons/copy";
import { Fragment, startTransition, use, useEffect, useState } from "react";
import { Text, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { markedText, type Matches } from "@/components/ui/marked-text";
import { Text as Caption } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors } from "@/constants/theme";
import { copyText } from "@/lib/clipboard";
import { plural } from "@/lib/format";
import { useSession } from "@/state/session";

import { ChangedLines } from "./changed-lines";
import { codeText, LETTER_WIDTH, LINE_HEIGHT } from "./code-text";
import { PieceFrame } from "./piece-frame";
import { MatchContext, ScopeContext } from "./scope";
import { Sideways } from "./sideways";

type Code = NodeOf<"code">;

/** Longer lines wrap, since nobody scrolls that far. */
const WIDEST_LINE = 400;
/** The language of a fence that proposes new code for the lines of a review comment. */
const SUGGESTION = "suggestion";

/** The text shows at once, and gets its colours when they are ready. */
function useColors(node: Code): ColorRun[] {
  const { clock } = useSession();
  const [colored, setColored] = useState<{ node: Code; runs: ColorRun[] }>();
  useEffect(() => {
    let isShown = true;
    const range = { start: node.start, end: node.start + node.text.length };
    void colorsOf(node.listing, range, clock).then((runs) => {
      if (isShown && runs.length > 0) startTransition(() => setColored({ node, runs }));
    });
    return () => {
      isShown = false;
    };
  }, [node, clock]);
  return colored?.node === node ? colored.runs : [];
}

function coloredText({ text, start, offset }: Code, runs: ColorRun[], matches: Matches) {
  if (runs.length === 0) return markedText(text, offset, matches);
  return runs.map((run, index) => {
    const from = Math.max(run.start - start, 0);
    const part = text.slice(from, (runs[index + 1]?.start ?? Infinity) - start);
    return (
      <Text key={index} style={{ color: run.color }}>
        {markedText(part, offset + from, matches)}
      </Text>
    );
  });
}

/** For a suggestion, which has no colours. Each line keeps its offset, so that matches stay in place. */
function unindentedText({ text, offset }: Code, indent: number, matches: Matches) {
  let lineStart = offset;
  return text.split(/^/m).map((line, index) => {
    const cut = Math.min(indent, line.search(/[^ \t]|$/));
    const shown = markedText(line.slice(cut), lineStart + cut, matches);
    lineStart += line.length;
    return <Fragment key={index}>{shown}</Fragment>;
  });
}

function captionOf({ language, lineCount, text }: Listing): string {
  if (language === SUGGESTION) return text === "" ? "Suggested change: delete" : "Suggested change";
  return (language && `${language} · `) + plural(lineCount, "line");
}

export function CodeBlock({ node, style }: { node: Code; style: StyleProp<ViewStyle> }) {
  const { listing, text, continued, continues } = node;
  const matches = use(MatchContext);
  const runs = useColors(node);
  const { fontScale } = useWindowDimensions();
  const letter = LETTER_WIDTH * fontScale;

  const { commentedLines = [] } = use(ScopeContext);
  const isSuggestion = listing.language === SUGGESTION;
  const lineCount = text.split("\n").length;
  const indent = isSuggestion ? sharedIndent([...commentedLines, ...listing.text.split("\n")]) : 0;

  // Every piece is as wide as the whole, and keeps its last line even if that is empty.
  const size = {
    minWidth: Math.min(Math.max(listing.width - indent, 0), WIDEST_LINE) * letter,
    maxWidth: WIDEST_LINE * letter + 1,
    minHeight: lineCount * LINE_HEIGHT * fontScale,
  };
  // The button hides no code: it stands beside a single line, and above any more.
  const isOneLine = !continued && !continues && lineCount === 1 && !isSuggestion;
  const code = (
    <Text selectable style={[codeText.code, size]}>
      {indent > 0 ? unindentedText(node, indent, matches) : coloredText(node, runs, matches)}
    </Text>
  );
  const copy = (
    <Touchable
      aria-label="Copy code"
      onPress={() => void copyText(listing.text, "Code")}
      style={styles.copy}
    >
      <Icon glyph={Copy} size={15} tone="secondary" />
    </Touchable>
  );
  return (
    <PieceFrame
      testID="code"
      continued={continued}
      continues={continues}
      style={[styles.frame, style]}
    >
      {!isOneLine && !continued && (
        <View style={styles.bar}>
          <Caption variant="mono" tone="secondary" numberOfLines={1} style={styles.caption}>
            {captionOf(listing)}
          </Caption>
          {copy}
        </View>
      )}
      <View style={styles.beside}>
        <Sideways whole={listing} isLast={!continues} ground={colors.code}>
          <View style={[styles.lines, isOneLine && styles.only, !continues && styles.last]}>
            {isSuggestion && !continued && commentedLines.length > 0 && (
              <ChangedLines change="removed" lineCount={commentedLines.length}>
                <Text style={codeText.code}>
                  {commentedLines.map((line) => line.slice(indent)).join("\n")}
                </Text>
              </ChangedLines>
            )}
            {!isSuggestion && <View style={styles.plain}>{code}</View>}
            {isSuggestion && listing.text !== "" && (
              <ChangedLines change="added" lineCount={lineCount}>
                {code}
              </ChangedLines>
            )}
          </View>
        </Sideways>
        {isOneLine && copy}
      </View>
    </PieceFrame>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.code },
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
  caption: { flex: 1 },
  beside: { flexDirection: "row", alignItems: "flex-start" },
  lines: { flexGrow: 1 },
  plain: { paddingHorizontal: 12 },
  only: { paddingTop: 12 },
  last: { paddingBottom: 13 },
  copy: { alignItems: "center" },
});
