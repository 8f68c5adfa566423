import { z } from "zod";

import { BODY_KEY, isLineCommentKey } from "./posts";
import { blockRowKey, END_KEY, TITLE_KEY, type ThreadRow } from "./rows";

/** A place in a thread. It names no row by its index, so it outlasts any change of the rows. */
export const positionSchema = z.object({
  /** A post's key, or that of a conversation, the title, the summary or the end. */
  postKey: z.string(),
  blockKey: z.string().optional(),
  /** How many points of that post, or of that block, lie above the top of the screen. */
  offset: z.number(),
});
export type Position = z.infer<typeof positionSchema>;

/** A match of Find, which is brought into view and not to the top. */
export interface Spot {
  postKey: string;
  blockKey: string;
  /** Counts through the block's matches. */
  match: number;
}

export type Destination = Position | Spot;

/** In points: room for the file and the code above a line comment, or for the reply before it. */
const LINE_COMMENT_CONTEXT = 140;

/** Where a link or a jump to a post lands. */
export function arrivalAt(postKey: string): Position {
  // The body is best read under its title.
  if (postKey === BODY_KEY) return threadTop();
  return { postKey, offset: isLineCommentKey(postKey) ? -LINE_COMMENT_CONTEXT : 0 };
}

export const threadTop = (): Position => ({ postKey: TITLE_KEY, offset: 0 });
export const threadEnd = (): Position => ({ postKey: END_KEY, offset: 0 });

export const isSpot = (destination: Destination): destination is Spot => "match" in destination;

/** A block has a row of its own only in a long post, and only once that is parsed. */
export function rowKeyOf({ postKey, blockKey }: Destination, hasRow: (key: string) => boolean) {
  const keys = blockKey === undefined ? [postKey] : [blockRowKey(postKey, blockKey), postKey];
  return keys.find(hasRow);
}

/**
 * The position of a screen that shows the rows from `first` to `last`. Events come and go, so it is
 * told by the nearest other row. `heightAbove` gives how much of a row lies above the screen.
 */
export function positionOf(
  rows: readonly ThreadRow[],
  { first, last }: { first: number; last: number },
  heightAbove: (index: number) => number,
): Position {
  const isLasting = ({ kind }: ThreadRow) => kind !== "activity" && kind !== "fold";
  const inView = rows.slice(first, last + 1).findIndex(isLasting);
  const index = inView >= 0 ? first + inView : rows.slice(0, first).findLastIndex(isLasting);
  const row = rows[index]!;
  const offset = Math.round(heightAbove(index));
  return row.kind === "block"
    ? { postKey: row.postKey, blockKey: row.block.key, offset }
    : { postKey: row.key, offset };
}
