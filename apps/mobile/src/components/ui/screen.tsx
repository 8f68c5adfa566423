import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ScreenProps {
  children: ReactNode;
  testID?: string;
}

/** Clears the status bar and the notch. Content may scroll under the home bar, so it pads its own foot. */
export function Screen({ children, testID }: ScreenProps) {
  return (
    <View role="main" testID={testID} style={styles.page}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The scrolling body of a plain screen. */
export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const FILL = { flexGrow: 1 };

const styles = StyleSheet.create((theme, rt) => ({
  page: {
    flex: 1,
    alignItems: "center",
    backgroundColor: theme.colors.page,
    paddingTop: rt.insets.top,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
  },
  column: { flex: 1, width: "100%", maxWidth: theme.size.content },
  body: {
    flexGrow: 1,
    gap: theme.space.lg,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.sm,
    paddingBottom: rt.insets.bottom + theme.space.lg,
  },
}));
