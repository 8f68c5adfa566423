import { markedParts } from "@issue-client/core/markdown/marks";
import type { MatchRange } from "@issue-client/core/text/fold";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export interface Matches {
  matches: MatchRange[];
  current?: number;
}

/** A text that lies at `offset` in its block, with the block's matches marked. */
export function markedText(text: string, offset: number, { matches, current }: Matches): ReactNode {
  if (matches.length === 0) return text;
  return markedParts(text, offset, matches).map(({ text: part, match }, index) =>
    match === undefined ? (
      part
    ) : (
      <Text
        key={index}
        testID={match === current ? "current-match" : "match"}
        style={match === current ? styles.current : styles.match}
      >
        {part}
      </Text>
    ),
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  match: { backgroundColor: colors.match, color: colors.text },
  current: { backgroundColor: colors.amber, color: colors.inverse },
}));
