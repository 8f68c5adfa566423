import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tint } from "@/constants/theme";

import { codeText } from "./code-text";

const CHANGES = {
  added: { name: "Added", sign: "+" },
  removed: { name: "Removed", sign: "−" },
  kept: { name: "Unchanged", sign: "\u00a0" },
};

interface ChangedLinesProps {
  change: keyof typeof CHANGES;
  lineCount: number;
  children: ReactNode;
}

/** Lines of a diff, on their colour and beside their signs. */
export function ChangedLines({ change, lineCount, children }: ChangedLinesProps) {
  const signs = Array<string>(lineCount).fill(CHANGES[change].sign);
  return (
    <View testID={`${change}-lines`} style={[styles.lines, styles[change]]}>
      <Text
        aria-label={CHANGES[change].name}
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
  kept: {},
  keptSign: {},
  addedSign: { color: colors.mint },
  removedSign: { color: colors.red },
}));
