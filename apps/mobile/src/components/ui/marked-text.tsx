import { markedParts } from "@issue-client/core/markdown/marks";
import type { MatchRange } from "@issue-client/core/text/fold";
import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export interface Matches {
  matches: MatchRange[];
  current?: number;
  /** They keep their place in the layout, and lose their colour. */
  unmarked?: boolean;
  /** Stands in the line right after the current match. */
  marker?: ReactNode;
}

/** A text that lies at `offset` in its block, with the block's matches marked. */
export function markedText(text: string, offset: number, found: Matches): ReactNode {
  const { matches, current, unmarked, marker } = found;
  if (matches.length === 0) return text;
  return markedParts(text, offset, matches).map(({ text: part, match }, index) => {
    if (match === undefined) return part;
    const isCurrent = match === current;
    return (
      <Fragment key={index}>
        {unmarked ? (
          part
        ) : (
          <Text
            testID={isCurrent ? "current-match" : "match"}
            style={isCurrent ? styles.current : styles.match}
          >
            {part}
          </Text>
        )}
        {isCurrent && matches[match]!.end <= offset + text.length && marker}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create(({ colors }) => ({
  match: { backgroundColor: colors.match, color: colors.text },
  current: { backgroundColor: colors.amber, color: colors.inverse },
}));
