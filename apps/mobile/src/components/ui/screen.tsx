import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

interface ScreenProps {
  children: ReactNode;
  testID?: string;
}

/** Clears the status bar and the notch. Content may scroll under the home bar, so it pads its own foot. */
export function Screen({ children, testID }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      testID={testID}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The scrolling body of a plain screen. */
export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
      <View style={styles.body}>{children}</View>
      <HomeBarGap />
    </ScrollView>
  );
}

/** The last thing in what reaches the bottom of the screen. It keeps the rest clear of the home bar. */
export function HomeBarGap({ plus = 0 }: { plus?: number }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: bottom + plus }} />;
}

const FILL = { flexGrow: 1 };

const styles = StyleSheet.create((theme) => ({
  page: {
    flex: 1,
    alignItems: "center",
    backgroundColor: theme.colors.page,
  },
  column: { flex: 1, width: "100%", maxWidth: theme.size.content },
  body: {
    flexGrow: 1,
    gap: theme.space.lg,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.lg,
  },
}));
