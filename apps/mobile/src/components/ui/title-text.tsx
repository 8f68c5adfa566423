import { titleParts } from "@issue-client/core/markdown/title";
import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { markedText, type Matches } from "./marked-text";

const NO_MATCHES: Matches = { matches: [] };
/** Mono letters look larger than prose of the same size. */
const CODE_SCALE = 0.875;

/**
 * An issue's title with its code spans, as the content of a `Text` of `fontSize`. The matches are
 * those of `plainTitle(title)`.
 */
export function titleText(title: string, matches = NO_MATCHES, fontSize = 16): ReactNode {
  if (!title.includes("`")) return markedText(title, 0, matches);
  return titleParts(title).map(({ text, offset, isCode }) =>
    isCode ? (
      <Text key={offset} style={[styles.code, { fontSize: Math.max(12, fontSize * CODE_SCALE) }]}>
        {markedText(text, offset, matches)}
      </Text>
    ) : (
      <Fragment key={offset}>{markedText(text, offset, matches)}</Fragment>
    ),
  );
}

const styles = StyleSheet.create(({ colors, fonts, radius }) => ({
  code: {
    fontFamily: fonts.monoMedium,
    // The font has this one weight, and Android falls back to its own for a bold one.
    fontWeight: "normal",
    backgroundColor: colors.hairline,
    _web: { borderRadius: radius.sm, paddingInline: 3 },
  },
}));
