import type { Selection } from "@issue-client/core/editor/edits";
import type { Block } from "@issue-client/core/editor/highlight";
import type { SpanKind } from "@issue-client/core/editor/inline-spans";

import { colors, theme } from "@/constants/theme";

/** What the phone's and the browser's body fields both take. */
export interface BodyInputProps {
  text: string;
  blocks: Block[];
  /** Each new object focuses the field and selects that range. */
  placed: Selection | undefined;
  /** The dock grows over the caret when suggestions open. A phone's scroll view sees to that itself. */
  dockHeight: number;
  label: string;
  placeholder: string;
  editable: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSelect: (selection: Selection) => void;
  onFocusChange: (focused: boolean) => void;
}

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
