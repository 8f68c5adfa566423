import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";

interface EdgeFadeProps {
  side: "left" | "right";
  color: string;
  hasArrow?: boolean;
}

/** Lies over an edge beyond which a table or some code goes on. */
export function EdgeFade({ side, color, hasArrow }: EdgeFadeProps) {
  const id = `fade${useId().replace(/\W/g, "")}`;
  const [inner, outer] = side === "right" ? [0, 1] : [1, 0];
  return (
    <View testID={`more-${side}`} aria-hidden style={[styles.edge, styles[side]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={inner} x2={outer} y1={0} y2={0}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      {hasArrow && (
        <View style={[styles.arrow, styles[side]]}>
          <Icon glyph={side === "left" ? ChevronLeft : ChevronRight} size={16} tone="text" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radius }) => ({
  arrow: {
    position: "absolute",
    top: 7,
    marginHorizontal: 4,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  edge: { position: "absolute", top: 0, bottom: 0, width: 36, pointerEvents: "none" },
  left: { left: 0 },
  right: { right: 0 },
}));
