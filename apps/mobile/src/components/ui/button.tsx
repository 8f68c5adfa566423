import { ActivityIndicator } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, tint, type Tone } from "@/constants/theme";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const TONES = {
  primary: "inverse",
  secondary: "text",
  quiet: "blue",
  danger: "red",
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: keyof typeof TONES;
  glyph?: Glyph;
  /** Shows a spinner, and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = "secondary",
  glyph,
  busy,
  style,
  disabled,
  ...props
}: ButtonProps) {
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[tone]} aria-hidden />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} />
      )}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.field,
    borderWidth: 1,
  },
  primary: { backgroundColor: theme.colors.text, borderColor: theme.colors.text },
  secondary: { backgroundColor: theme.colors.selected, borderColor: theme.colors.hairline },
  quiet: { borderColor: "transparent", paddingHorizontal: theme.space.sm },
  danger: {
    backgroundColor: tint(theme.colors.redFill, 0.14),
    borderColor: tint(theme.colors.redFill, 0.35),
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
