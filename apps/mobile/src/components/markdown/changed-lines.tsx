import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tint } from "@/constants/theme";

import { codeText } from "./code-text";

interface ChangedLinesProps {
  change: "added" | "removed";
  lineCount: number;
  children: ReactNode;
}

/** Lines of a suggested change, on their colour and beside their signs. */
export function ChangedLines({ change, lineCount, children }: ChangedLinesProps) {
  const signs = Array<string>(lineCount).fill(change === "added" ? "+" : "−");
  return (
    <View testID={`${change}-lines`} style={[styles.lines, styles[change]]}>
      <Text
        aria-label={change === "added" ? "Added" : "Removed"}
        role="img"
        style={[codeText.code, styles[`${change}Sign`]]}
      >
        {signs.join("\n")}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  lines: { flexDirection: "row", gap: space.sm, paddingHorizontal: 12 },
  added: { backgroundColor: tint(colors.mint, 0.12) },
  removed: { backgroundColor: tint(colors.redFill, 0.18) },
  addedSign: { color: colors.mint },
  removedSign: { color: colors.red },
}));
