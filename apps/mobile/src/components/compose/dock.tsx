import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { theme } from "@/constants/theme";
import { KEEPS_FOCUS } from "@/lib/keeps-focus";

interface DockProps {
  children: ReactNode;
  /** How much of the page the dock hides above the keyboard. */
  onHeight: (height: number) => void;
}

/** Rests above the home bar, and rides on the keyboard. */
export function Dock({ children, onHeight }: DockProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ paddingBottom: bottom + theme.space.sm }}
    >
      <View
        {...KEEPS_FOCUS}
        style={styles.dock}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + theme.space.sm)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create(({ colors, radius, space }) => ({
  dock: {
    overflow: "hidden",
    marginHorizontal: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
