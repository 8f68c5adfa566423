import { isSpot, rowKeyOf, type Destination } from "@issue-client/core/thread/position";
import { END_KEY } from "@issue-client/core/thread/rows";
import type { LegendListRef, LegendListState } from "@legendapp/list/react-native";
import type { ViewInstance } from "react-native";

/** In points: a smaller miss is rounding. */
const TOLERANCE = 2;
/** New rows take their measured places over a few frames. */
const CALM_FRAMES = 2;
/** A place that cannot be reached must not keep the list busy. */
const MOST_CORRECTIONS = 20;
/** A match is shown in the upper half of the list, which the keyboard leaves free. */
const MATCH_BAND = { from: 0.1, to: 0.5, aim: 0.3 };
/** In points: the end is the last post, with only a glimpse of the suggestions that may follow it. */
const END_GLIMPSE = 96;

/** `scrolled` says that the reader has scrolled since the last jump. */
export type OnRest = (state: LegendListState, scrolled: boolean) => void;

/**
 * Brings the list to a destination and keeps it there, whatever is parsed, loaded or inserted,
 * until the reader takes over. From then on the list's own anchoring keeps the text still.
 */
export function createPositionKeeper() {
  let list: LegendListRef | null = null;
  let marker: ViewInstance | null = null;
  let onRest: OnRest | undefined;
  let held: Destination | undefined;
  let lastRest: Rest | undefined;
  let scrolled = false;
  let calmFrames = 0;
  let corrections = 0;
  let waiting = false;

  /** Call it whenever anything may have moved. It looks once in the next frame. */
  function check() {
    if (waiting) return;
    waiting = true;
    requestAnimationFrame(() => {
      waiting = false;
      if (list && onRest) look(list.getState());
    });
  }

  function look(state: LegendListState) {
    if (lastRest && wasScrolledSince(lastRest, state)) takeOver();
    const destination = held;
    const key = destination && rowKeyOf(destination, (row) => state.indexByKey(row) !== undefined);
    if (!destination || key === undefined) return rest(state);

    // The library gives the type of the component, where it means that of its instance.
    const row = state.elementAtIndex(state.indexByKey(key)!) as unknown as ViewInstance | undefined;
    const alignAt = (depth: number) => held === destination && align(destination, key, depth);
    if (marker && row)
      marker.measureLayout(
        row,
        (_left, top) => alignAt(top),
        () => alignAt(0),
      );
    else alignAt(0);
  }

  /** `depth` is how far down its row the destination's block or match lies. */
  function align(destination: Destination, key: string, depth: number) {
    if (!list) return;
    const state = list.getState();
    const top = (state.positionByKey(key) ?? 0) + depth;
    const wanted = placeOnScreen(
      destination,
      top - state.scroll,
      state.scrollLength,
      state.sizes.get(key),
    );
    const reachable = Math.max(0, Math.min(top - wanted, state.contentLength - state.scrollLength));

    if (Math.abs(reachable - state.scroll) > TOLERANCE && corrections++ < MOST_CORRECTIONS) {
      lastRest = undefined;
      calmFrames = 0;
      waiting = true;
      // Not animated: gliding past a thousand comments would render them all.
      const move = { key, viewOffset: wanted - depth, viewPosition: 0, animated: false };
      void list.scrollToKey(move).then(() => {
        waiting = false;
        check();
      });
    } else if (calmFrames++ < CALM_FRAMES) {
      check();
    } else {
      corrections = 0;
      rest(state);
    }
  }

  function rest(state: LegendListState) {
    lastRest = restOf(state);
    onRest?.(state, scrolled);
  }

  function takeOver() {
    held = undefined;
    scrolled = true;
  }

  return {
    check,
    /** For a scroll by the reader. */
    takeOver,
    /** For a touch, after which nothing may move under the finger. */
    release() {
      held = undefined;
    },
    hold(destination: Destination) {
      held = destination;
      lastRest = undefined;
      scrolled = false;
      calmFrames = corrections = 0;
      check();
    },
    /** Give the list once it has been laid out. */
    setList(ready: LegendListRef | null) {
      list = ready;
      check();
    },
    /** The ref of the destination's block or match. */
    setMarker(view: ViewInstance | null) {
      marker = view;
      check();
    },
    /** Without a listener the keeper sleeps, as it must while its screen is covered. */
    setOnRest(listener: OnRest | undefined) {
      onRest = listener;
      check();
    },
  };
}

/** How far down the screen a destination belongs that now lies `current` down it. */
function placeOnScreen(
  destination: Destination,
  current: number,
  height: number,
  rowHeight = Infinity,
): number {
  if (destination.postKey === END_KEY) return height - END_GLIMPSE;
  // The post may be shorter than it was, with its `details` closed again.
  if (!isSpot(destination)) return -Math.min(destination.offset, rowHeight);
  const isInBand = current >= height * MATCH_BAND.from && current <= height * MATCH_BAND.to;
  return isInBand ? current : height * MATCH_BAND.aim;
}

type Rest = ReturnType<typeof restOf>;

function restOf({ data, start, end, scroll, positionAtIndex }: LegendListState) {
  const screenTops = data
    .slice(start, end + 1)
    .map((_, at) => positionAtIndex(start + at) - scroll);
  return { data, start, scroll, screenTops };
}

/**
 * Finds a scroll that reports no gesture: a scrollbar's, a screen reader's or a script's. When the
 * list scrolls by itself, one row keeps its place on the screen. If all moved, someone else did it.
 */
function wasScrolledSince(rest: Rest, { data, scroll, positionAtIndex }: LegendListState) {
  if (data !== rest.data || Math.abs(scroll - rest.scroll) <= TOLERANCE) return false;
  return rest.screenTops.every(
    (was, at) => Math.abs(positionAtIndex(rest.start + at) - scroll - was) > TOLERANCE,
  );
}
