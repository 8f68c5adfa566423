import type { ComponentProps } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "@/constants/theme";

type TextVariant = "heading" | "title" | "body" | "label" | "small" | "mono" | "monoStrong";

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = "body", tone = "text", style, ...props }: TextProps) {
  return <NativeText {...props} style={[variants[variant], tones[tone], style]} />;
}

const variants = StyleSheet.create((theme) => ({
  heading: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  title: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 13, lineHeight: 18 },
  mono: { fontSize: 12, lineHeight: 17, fontFamily: theme.fonts.mono },
  monoStrong: { fontSize: 13, lineHeight: 18, fontFamily: theme.fonts.monoMedium },
}));

const tones = StyleSheet.create(({ colors }) => ({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  soft: { color: colors.soft },
  inverse: { color: colors.inverse },
  mint: { color: colors.mint },
  violet: { color: colors.violet },
  amber: { color: colors.amber },
  blue: { color: colors.blue },
  red: { color: colors.red },
}));
