import type { Marker, Node, NodeOf } from "@issue-client/core/markdown/ast";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { isOnRight, lookOf, looks, type Look } from "./prose";

const BULLETS = ["•", "◦", "▪\ufe0e"];
const MARKER_WIDTH = 22;
const DIGIT_WIDTH = 10;

interface ListItemProps {
  node: NodeOf<"item">;
  parents: Node[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ListItem({ node, parents, style, children }: ListItemProps) {
  const { marker, continued } = node;
  const onRight = isOnRight(node, parents);
  const { fontScale } = useWindowDimensions();
  // A bullet needs no more room as the text grows, and nested lists have little to spare.
  const width =
    marker.kind === "number"
      ? (MARKER_WIDTH + DIGIT_WIDTH * (String(marker.number).length - 1)) * fontScale
      : MARKER_WIDTH + 2;
  return (
    <View role="listitem" style={[styles.item, onRight && styles.mirrored, style]}>
      <View style={[{ width }, onRight && styles.right]}>
        {!continued && <ItemMarker marker={marker} look={lookOf(parents)} onRight={onRight} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function ItemMarker({ marker, look, onRight }: { marker: Marker; look: Look; onRight: boolean }) {
  const { fontScale } = useWindowDimensions();
  switch (marker.kind) {
    case "number":
      return (
        <Text style={[looks[look], styles.marker]}>
          {onRight ? `.${marker.number}` : `${marker.number}.`}
        </Text>
      );
    case "bullet":
      return (
        <Text aria-hidden style={[looks[look], styles.marker, styles.bullet]}>
          {BULLETS[marker.depth % BULLETS.length]}
        </Text>
      );
    case "task":
      return (
        <View
          accessible
          role="img"
          aria-label={marker.done ? "Done" : "Not done"}
          style={[styles.task, { height: 24 * fontScale }]}
        >
          <Icon
            glyph={marker.done ? SquareCheck : Square}
            size={17}
            tone={marker.done ? "mint" : "secondary"}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create(({ colors }) => ({
  item: { flexDirection: "row" },
  mirrored: { flexDirection: "row-reverse" },
  right: { alignItems: "flex-end" },
  content: { flex: 1 },
  marker: { color: colors.soft, fontVariant: ["tabular-nums"] },
  bullet: { paddingHorizontal: 5 },
  task: { justifyContent: "center" },
}));
