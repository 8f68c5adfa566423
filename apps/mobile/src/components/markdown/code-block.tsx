import type { Listing, NodeOf } from "@issue-client/core/markdown/ast";
import { colorsOf } from "@issue-client/core/markdown/colors";
import type { ColorRun } from "@issue-client/core/markdown/shiki";
import Copy from "lucide-react-native/icons/copy";
import { startTransition, use, useEffect, useState } from "react";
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

import { PieceFrame } from "./piece-frame";
import { MatchContext } from "./scope";
import { Sideways } from "./sideways";

type Code = NodeOf<"code">;

const FONT_SIZE = 13;
const LINE_HEIGHT = 19;
/** Geist Mono's advance is 0.6 em. */
const LETTER_WIDTH = 0.6 * FONT_SIZE;
/** Longer lines wrap, since nobody scrolls that far. */
const WIDEST_LINE = 400;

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

function captionOf({ language, lineCount }: Listing): string {
  return (language && `${language} · `) + plural(lineCount, "line");
}

export function CodeBlock({ node, style }: { node: Code; style: StyleProp<ViewStyle> }) {
  const { listing, text, continued, continues } = node;
  const matches = use(MatchContext);
  const runs = useColors(node);
  const { fontScale } = useWindowDimensions();
  const letter = LETTER_WIDTH * fontScale;

  // Every piece is as wide as the whole, and keeps its last line even if that is empty.
  const size = {
    minWidth: Math.min(listing.width, WIDEST_LINE) * letter,
    maxWidth: WIDEST_LINE * letter + 1,
    minHeight: text.split("\n").length * LINE_HEIGHT * fontScale,
  };
  // The button hides no code: it stands beside a single line, and above any more.
  const isOneLine = !continued && !continues && !text.includes("\n");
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
            <Text selectable style={[styles.code, size]}>
              {coloredText(node, runs, matches)}
            </Text>
          </View>
        </Sideways>
        {isOneLine && copy}
      </View>
    </PieceFrame>
  );
}

const styles = StyleSheet.create(({ fonts }) => ({
  frame: { backgroundColor: colors.code },
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
  caption: { flex: 1 },
  beside: { flexDirection: "row", alignItems: "flex-start" },
  lines: { paddingHorizontal: 12 },
  only: { paddingTop: 12 },
  last: { paddingBottom: 13 },
  code: {
    fontFamily: fonts.mono,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
  },
  copy: { alignItems: "center" },
}));
