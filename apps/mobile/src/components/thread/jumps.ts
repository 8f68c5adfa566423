import type { LegendListRef } from "@legendapp/list/react-native";
import type { RefObject } from "react";

type List = RefObject<LegendListRef | null>;

// Not animated: gliding past a thousand comments would render them all.
export const jumpToTop = (list: List) =>
  void list.current?.scrollToOffset({ offset: 0, animated: false });
export const jumpToEnd = (list: List) => void list.current?.scrollToEnd({ animated: false });
