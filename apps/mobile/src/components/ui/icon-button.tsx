import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "@/constants/theme";

import { Icon, type Glyph } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  /** What a screen reader says. */
  label: string;
  glyph: Glyph;
  kind?: "round" | "bare" | "primary";
  tone?: Tone;
}

export function IconButton({
  label,
  glyph,
  kind = "round",
  tone,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.disc, kind !== "bare" && styles[kind]]}>
        <Icon glyph={glyph} tone={kind === "primary" ? "inverse" : tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { alignItems: "center" },
  disc: {
    width: 38,
    height: 38,
    borderRadius: theme.radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  round: { backgroundColor: theme.colors.card, borderWidth: 1, borderColor: theme.colors.hairline },
  primary: { backgroundColor: theme.colors.text },
}));
