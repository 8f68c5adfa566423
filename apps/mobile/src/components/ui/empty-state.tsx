import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors } from "@/constants/theme";

import { Button } from "./button";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
  /** A second way out, which is less likely. */
  alternative?: { label: string; onPress: () => void };
}

export function EmptyState({ glyph, title, message, action, alternative }: EmptyStateProps) {
  return (
    <View style={styles.frame}>
      <Icon glyph={glyph} size={28} tone="secondary" />
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" style={styles.centered}>
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      {alternative && <Button kind="quiet" {...alternative} />}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.frame}>
      <ActivityIndicator aria-label={label} color={colors.secondary} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space.sm,
    padding: theme.space.xl,
  },
  centered: { textAlign: "center" },
  action: { marginTop: theme.space.sm },
}));
