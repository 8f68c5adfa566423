import { sameIssue } from "@issue-client/core/list-results/order";
import type { Slot } from "@issue-client/core/list-results/sweep";
import type { LegendListRef } from "@legendapp/list/react-native";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

import { useFeed } from "@/state/list-feed";

/** On coming back from a run of threads, brings the last one's row into view. */
export function useLastReadInView(list: RefObject<LegendListRef | null>, slots: Slot[]) {
  const feed = useFeed();
  const focused = useIsFocused();
  const shown = useRef(feed.page().lastRead);

  const reveal = useEffectEvent(() => {
    const { lastRead } = feed.page();
    if (!list.current || !lastRead || lastRead === shown.current) return;
    shown.current = lastRead;
    const index = slots.findIndex((slot) => sameIssue(slot, lastRead));
    const { start, end } = list.current.getState();
    if (index < 0 || (index >= start && index <= end)) return;
    void list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (!focused) return;
    // A browser lays the screen out again only once it is shown.
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [focused]);
}
