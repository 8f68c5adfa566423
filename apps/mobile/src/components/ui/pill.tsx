import type { Label } from "@issue-client/core/contract/issue";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, tint, type Tone } from "@/constants/theme";
import { labelColor } from "@/lib/label-color";

import { Icon, type Glyph } from "./icon";

interface PillProps {
  text: string;
  tone?: Tone;
  glyph?: Glyph;
  dot?: boolean;
}

/** A small piece of state. Wrap it in a `Touchable` to make it a control. */
export function Pill({ text, tone = "soft", glyph, dot }: PillProps) {
  const color = colors[tone];
  return (
    <View style={styles.pill(color)}>
      {dot && <View style={styles.dot(color)} />}
      {glyph && <Icon glyph={glyph} size={13} tone={tone} />}
      <Text numberOfLines={1} style={[styles.text(color), styles.mono]}>
        {text}
      </Text>
    </View>
  );
}

export function LabelPill({ label }: { label: Label }) {
  const color = labelColor(label.color);
  return (
    <View style={styles.pill(color)}>
      <Text numberOfLines={1} style={styles.text(color)}>
        {withEmoji(label.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (color: string) => ({
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: 5,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 1,
    borderRadius: theme.radius.round,
    borderWidth: 1,
    borderColor: tint(color, 0.25),
    backgroundColor: tint(color, 0.1),
  }),
  dot: (color: string) => ({ width: 6, height: 6, borderRadius: 3, backgroundColor: color }),
  text: (color: string) => ({ flexShrink: 1, fontSize: 12, lineHeight: 18, color }),
  mono: { fontFamily: theme.fonts.mono },
}));
