import type { Node, NodeOf, Span } from "@issue-client/core/markdown/ast";
import { Platform, type StyleProp, type TextStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

import { LineContext } from "./in-line";
import { Spans } from "./spans";

/** What the elements around a paragraph do to its text. */
export type Look = "plain" | "quoted" | "cell" | "headerCell" | "footnote";

export function lookOf(parents: Node[]): Look {
  for (const parent of parents) {
    if (parent.type === "cell") return parent.header ? "headerCell" : "cell";
    if (parent.type === "footnotes") return "footnote";
    if (parent.type === "quote" && !parent.alert) return "quoted";
  }
  return "plain";
}

/** A list decides the side of all its items, so that their bullets stand in line. */
export function isOnRight(node: Node, parents: Node[]): boolean {
  const list = parents[0]?.type === "item" || node.type === "item";
  return ((list && parents.find(({ type }) => type === "list")) || node).rtl === true;
}

/** Holding a reference previews it, and would also start a phone's selection. */
const mayReferToIssue = ({ entity, href, text }: Span) =>
  entity?.kind === "reference" || /\/(?:issues|pull)\/\d/.test(entity ? text : (href ?? ""));

interface ProseProps {
  node: NodeOf<"paragraph" | "heading">;
  parents: Node[];
  style: StyleProp<TextStyle>;
}

const HEADINGS = ["h1", "h2", "h3", "h4", "h5", "h5"] as const;
const LINE_HEIGHTS = { prose: 24, small: 20, h1: 28, h2: 26, h3: 24, h4: 23, h5: 20 };

export function Prose({ node, parents, style }: ProseProps) {
  const level = node.type === "heading" ? node.level : undefined;
  const heading = level === undefined ? undefined : HEADINGS[level - 1]!;
  const look = lookOf(parents);
  const isVerbatim = node.spans[0]?.formats.includes("verbatim");
  const align = node.align ?? (isOnRight(node, parents) ? "right" : node.rtl && "left");
  const line = {
    height: LINE_HEIGHTS[heading ?? (look === "plain" || look === "quoted" ? "prose" : "small")],
    inListItem: parents[0]?.type === "item" && look !== "footnote",
  };
  return (
    <Text
      selectable={Platform.OS === "web" || !node.spans.some(mayReferToIssue)}
      // The screen's own title is the first level.
      {...(level && { role: "heading", "aria-level": Math.min(level + 1, 6) })}
      maxFontSizeMultiplier={level && 2}
      style={[
        looks[look],
        heading && styles[heading],
        align && styles[align],
        node.rtl && styles.rtl,
        !isVerbatim && style,
      ]}
    >
      <LineContext value={line}>
        <Spans spans={node.spans} />
      </LineContext>
    </Text>
  );
}

export const looks = StyleSheet.create(({ colors }) => ({
  plain: { lineHeight: LINE_HEIGHTS.prose },
  quoted: { lineHeight: LINE_HEIGHTS.prose, color: colors.soft },
  cell: { fontSize: 14, lineHeight: LINE_HEIGHTS.small },
  headerCell: { fontSize: 14, lineHeight: LINE_HEIGHTS.small, fontWeight: "600" },
  footnote: { fontSize: 14, lineHeight: LINE_HEIGHTS.small, color: colors.soft },
}));

const styles = StyleSheet.create({
  h1: { fontSize: 22, lineHeight: LINE_HEIGHTS.h1, fontWeight: "700" },
  h2: { fontSize: 19, lineHeight: LINE_HEIGHTS.h2, fontWeight: "700" },
  h3: { fontSize: 17, lineHeight: LINE_HEIGHTS.h3, fontWeight: "700" },
  h4: { fontSize: 16, lineHeight: LINE_HEIGHTS.h4, fontWeight: "700" },
  h5: { fontSize: 14, lineHeight: LINE_HEIGHTS.h5, fontWeight: "700" },
  rtl: { writingDirection: "rtl" },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
