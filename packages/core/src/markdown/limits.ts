/** Text past this many characters shows as plain text. The website cuts a README off here. */
export const SOURCE_LIMIT = 512_000;

/** Markup nested deeper shows as plain text. A quote takes one level and a list two. */
export const NESTING_LIMIT = 20;

/** HTML tags show as plain text while this many are unclosed. */
export const OPEN_TAG_LIMIT = 48;

/** Longer paragraphs are parsed in parts of this length, so no inline markup spans more. */
export const INLINE_LIMIT = 8_000;

/** A longer list or paragraph goes on as a new one. */
export const ELEMENT_LINE_LIMIT = 1_000;

/** A table holds at least this many cells. The rows that it has no room for show as text. */
export const CELL_LIMIT = 4_000;

/** Further cells of a row join its last one. */
export const COLUMN_LIMIT = 40;

/** The most that one block weighs: about two screens of prose. */
export const BLOCK_WEIGHT = 2_000;
