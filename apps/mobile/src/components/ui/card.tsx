import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

/** Padded for free content; rows bring their own padding. */
export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }) {
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="small" tone="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  padded: { padding: theme.space.md, gap: theme.space.sm },
  section: { gap: theme.space.sm },
  divider: { height: 1, backgroundColor: theme.colors.hairline },
}));
