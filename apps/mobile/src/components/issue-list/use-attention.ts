import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useFeed } from "@/state/list-feed";

/** Less than a row, so a list that was nudged still counts as at its top. */
const TOP_SLACK = 8;

/** Tells the feed when rows may move: at the top of a visible list, with no finger on it. */
export function useAttention() {
  const feed = useFeed();
  const focused = useIsFocused();
  const [scrolled, setScrolled] = useState(false);
  const [touched, setTouched] = useState(false);
  const attention = !focused ? "hidden" : scrolled || touched ? "reading" : "top";
  useEffect(() => {
    feed.setAttention(attention);
    return () => feed.setAttention("hidden");
  }, [feed, attention]);

  const release = () => setTouched(false);
  return {
    scrolled,
    onOffset: (offset: number) => setScrolled(offset > TOP_SLACK),
    touchHandlers: {
      onTouchStart: () => setTouched(true),
      onTouchEnd: release,
      onTouchCancel: release,
    },
  };
}
