import type { MatchRange } from "@issue-client/core/search/fold";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Goes inside a `Text`, whose style it takes. */
export function MarkedText({ text, matches }: { text: string; matches: MatchRange[] }) {
  const parts: ReactNode[] = [];
  let done = 0;
  for (const { start, end } of matches) {
    parts.push(
      text.slice(done, start),
      <Text key={parts.length} testID="match" style={styles.match}>
        {text.slice(start, end)}
      </Text>,
    );
    done = end;
  }
  parts.push(text.slice(done));
  return parts;
}

const styles = StyleSheet.create((theme) => ({
  match: { color: theme.colors.text, backgroundColor: theme.colors.match, borderRadius: 2 },
}));
