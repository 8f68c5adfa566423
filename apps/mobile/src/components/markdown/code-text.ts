import { StyleSheet } from "react-native-unistyles";

const FONT_SIZE = 13;
export const LINE_HEIGHT = 19;
/** Geist Mono's advance is 0.6 em. */
export const LETTER_WIDTH = 0.6 * FONT_SIZE;

export const codeText = StyleSheet.create(({ colors, fonts }) => ({
  code: {
    fontFamily: fonts.mono,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    _web: { tabSize: 4 },
  },
}));
