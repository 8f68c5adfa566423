import { logFault } from "@issue-client/core/faults";
import type { Thread } from "@issue-client/core/records/record";
import {
  isSpot,
  arrivalAt,
  threadTop,
  type Destination,
  type Position,
} from "@issue-client/core/thread/position";
import { startReading } from "@issue-client/core/thread/reading";
import { TITLE_KEY } from "@issue-client/core/thread/rows";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

import { createPositionKeeper, type OnRest } from "./position-keeper";
import { sightOf, type ListSight } from "./sight";

/** The place is stored once scrolling has paused for this long. */
const SAVE_MS = 300;

export type InView = Pick<ListSight, "atTop" | "atEnd" | "nearEnd" | "scrolled" | "posts">;

interface PlaceOptions {
  thread: Thread;
  /** Without it, the thread opens where reading is to go on. */
  opening: Position | undefined;
  /** Another screen has covered the thread, at this position. */
  onCover: (position: Position) => void;
}

/** Where the reader is in a thread, and the one way to take them elsewhere. */
export function useReadingPlace({ thread, opening, onCover }: PlaceOptions) {
  const session = useSession();
  const [reading] = useState(() => startReading(session, thread.issue));
  const [keeper] = useState(createPositionKeeper);
  const [start] = useState(() => opening ?? reading.resumeAt(thread) ?? threadTop());
  const [destination, setDestination] = useState<Destination>(start);
  useLayoutEffect(() => keeper.hold(destination), [keeper, destination]);

  const [inView, setInView] = useState<InView>();
  const lastSight = useRef<ListSight>(undefined);
  const cancelSave = useRef(() => {});
  const save = useEffectEvent(() => {
    cancelSave.current();
    try {
      reading.save();
    } catch (error) {
      // Not worth a message after every scroll, as a full disk would bring.
      logFault("storing the place in a thread", error);
    }
  });

  const onRest = useEffectEvent<OnRest>((state, scrolled) => {
    const sight = sightOf(state, scrolled, lastSight.current);
    lastSight.current = sight;
    setInView((shown) => (shown && isSameView(shown, sight) ? shown : sight));
    orToast(() => reading.see(thread, sight));
    cancelSave.current();
    cancelSave.current = session.clock.after(SAVE_MS, save);
  });

  function moveTo(next: Destination) {
    lastSight.current = undefined;
    setInView((shown) => shown && { ...shown, scrolled: false });
    // A copy, so that going to the same place again counts.
    setDestination({ ...next });
  }

  // A browser forgets how far a covered screen was scrolled.
  const stay = useEffectEvent(() => {
    const position = lastSight.current?.position;
    if (position) moveTo(position);
    // There is no sight yet if the screen was covered during a jump.
    onCover(position ?? (isSpot(destination) ? arrivalAt(destination.postKey) : destination));
  });

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    keeper.setOnRest(onRest);
    const leavingApp = AppState.addEventListener("change", save);
    return () => {
      keeper.setOnRest(undefined);
      leavingApp.remove();
      save();
      stay();
    };
  }, [keeper, focused]);
  // Looks again after a change that moves no row, such as a new label, so that it is marked read.
  useEffect(() => void session.cache.ready.then(keeper.check), [session, keeper, thread]);

  return {
    reading,
    keeper,
    start,
    destination,
    moveTo,
    inView,
    showsTitle: inView?.atTop ?? start.postKey === TITLE_KEY,
  };
}

export type Place = ReturnType<typeof useReadingPlace>;

const isSameView = (a: InView, b: InView) =>
  a.atTop === b.atTop &&
  a.atEnd === b.atEnd &&
  a.nearEnd === b.nearEnd &&
  a.scrolled === b.scrolled &&
  a.posts[0] === b.posts[0] &&
  a.posts.at(-1) === b.posts.at(-1);
