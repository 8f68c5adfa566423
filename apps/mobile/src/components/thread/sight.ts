import { positionOf } from "@issue-client/core/thread/position";
import type { Post } from "@issue-client/core/thread/posts";
import type { Sight } from "@issue-client/core/thread/reading";
import { postsIn, type ThreadRow } from "@issue-client/core/thread/rows";
import type { LegendListState } from "@legendapp/list/react-native";

/** A post counts as shown once this much of it is: its author and its first line. */
const GLIMPSE = 80;
/** With no more than this of it left, the title has scrolled away. */
const TITLE_REMNANT = 16;
/** In screens. A longer move in one frame, as by a scrollbar, is a jump and passes over nothing. */
const LONGEST_FLING = 2;

export interface ListSight extends Sight {
  /** The keys of the first and the last row on the screen. */
  edges: string[];
  /** Those of the reached posts that are on the screen. */
  posts: Post[];
  /** The last row is at most a screen away. */
  nearEnd: boolean;
}

/** What the list shows. A fling skips frames, so the rows since `previous` count as reached. */
export function sightOf(
  state: LegendListState,
  scrolled: boolean,
  previous: ListSight | undefined,
): ListSight {
  const rows: readonly ThreadRow[] = state.data;
  const { start: first, end: last, scroll, scrollLength, positionAtIndex } = state;
  const heightAbove = (index: number) => scroll - positionAtIndex(index);
  const isPeeking = heightAbove(last) + scrollLength < Math.min(GLIMPSE, state.sizeAtIndex(last));
  const lastShown = isPeeking ? last - 1 : last;

  const isNear = (index: number) => Math.abs(heightAbove(index)) <= LONGEST_FLING * scrollLength;
  const passed = scrolled ? (previous?.edges ?? []) : [];
  const edgesBefore = passed.flatMap((key) => state.indexByKey(key) ?? []).filter(isNear);
  const span = [first, lastShown, ...edgesBefore];
  return {
    edges: [first, lastShown].flatMap((index) => rows[index]?.key ?? []),
    posts: postsIn(rows.slice(first, lastShown + 1)),
    reached: postsIn(rows.slice(Math.min(...span), Math.max(...span) + 1)),
    position: positionOf(rows, { first, last }, heightAbove),
    scrolled,
    atTop: heightAbove(1) < -TITLE_REMNANT,
    atEnd: last === rows.length - 1,
    nearEnd: -heightAbove(rows.length - 1) <= 2 * scrollLength,
  };
}
