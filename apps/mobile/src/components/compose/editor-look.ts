import type { SpanKind } from "@issue-client/core/editor/inline-spans";

import { colors, theme } from "@/constants/theme";

/** Under 16 pt, Safari on a phone zooms in on a focused field. */
export const EDITOR_TYPE = { fontFamily: theme.fonts.mono, fontSize: 16, color: colors.text };
export const EDITOR_LINE_HEIGHT = 23;
export const EDITOR_MIN_HEIGHT = 5 * EDITOR_LINE_HEIGHT;

const heavy = { fontFamily: theme.fonts.monoMedium };

/** Every style keeps the width of each character, so that highlighting moves no text. */
export const SPAN_STYLES = {
  plain: undefined,
  heading: { ...heavy, color: colors.violet },
  emphasis: { color: colors.amber },
  strong: { ...heavy, color: colors.amber },
  code: { color: colors.mint },
  link: { color: colors.blue },
  list: { ...heavy, color: colors.red },
  quote: { color: colors.secondary },
  mention: { ...heavy, color: colors.blue },
  reference: { ...heavy, color: colors.blue },
} satisfies Record<SpanKind, object | undefined>;
