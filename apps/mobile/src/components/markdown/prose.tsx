import type { Node, NodeOf } from "@issue-client/core/markdown/ast";
import type { StyleProp, TextStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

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

interface ProseProps {
  node: NodeOf<"paragraph" | "heading">;
  look: Look;
  style: StyleProp<TextStyle>;
}

const HEADINGS = ["h1", "h2", "h3", "h4", "h5", "h5"] as const;

export function Prose({ node, look, style }: ProseProps) {
  const level = node.type === "heading" ? node.level : undefined;
  const isVerbatim = node.spans[0]?.formats.includes("verbatim");
  return (
    <Text
      selectable
      // The screen's own title is the first level.
      {...(level && { role: "heading", "aria-level": Math.min(level + 1, 6) })}
      maxFontSizeMultiplier={level && 2}
      style={[
        looks[look],
        level !== undefined && styles[HEADINGS[level - 1]!],
        node.align && styles[node.align],
        !isVerbatim && style,
      ]}
    >
      <Spans spans={node.spans} />
    </Text>
  );
}

export const looks = StyleSheet.create(({ colors }) => ({
  plain: { lineHeight: 24 },
  quoted: { lineHeight: 24, color: colors.soft },
  cell: { fontSize: 14, lineHeight: 20 },
  headerCell: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  footnote: { fontSize: 14, lineHeight: 20, color: colors.soft },
}));

const styles = StyleSheet.create({
  h1: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  h2: { fontSize: 19, lineHeight: 26, fontWeight: "700" },
  h3: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  h4: { fontSize: 16, lineHeight: 23, fontWeight: "700" },
  h5: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
