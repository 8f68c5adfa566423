import type { IssueRef } from "@issue-client/core/contract/issue";
import { sameIssue } from "@issue-client/core/list-results/order";
import type { Slot } from "@issue-client/core/list-results/sweep";
import type { LegendListRef } from "@legendapp/list/react-native";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

import { useFeed } from "@/state/list-feed";

/** The rows that the controls may cover. */
const COVERED_ROWS = 2;

/** On coming back from a run of threads, brings the last one's row into view. */
export function useLastReadInView(list: RefObject<LegendListRef | null>, slots: Slot[]) {
  const feed = useFeed();
  const focused = useIsFocused();
  /** The row that the reader left the list by, which is in view as it is. */
  const leftBy = useRef<IssueRef | null>(null);

  const reveal = useEffectEvent(() => {
    const { lastRead } = feed.page();
    if (!list.current || !lastRead || (leftBy.current && sameIssue(lastRead, leftBy.current)))
      return;
    const index = slots.findIndex((slot) => sameIssue(slot, lastRead));
    const { start, end, isAtStart } = list.current.getState();
    const inView = index >= (isAtStart ? 0 : start + COVERED_ROWS) && index < end;
    if (index < 0 || inView) return;
    void list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (!focused) {
      leftBy.current = feed.page().lastRead;
      return;
    }
    // A browser lays the screen out again only once it is shown.
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [feed, focused]);
}
