import { createContext, use } from "react";
import { Platform, useWindowDimensions, type ImageStyle } from "react-native";

/** What the paragraph around a span means for it. */
export const LineContext = createContext({ height: 21, inListItem: false });

/** Of a line's height. On iOS a line does not grow, so a taller view would overlap the one above. */
const ROOM = 0.85;

export function useTallestInLine(): number {
  return use(LineContext).height * ROOM * useWindowDimensions().fontScale;
}

/** Centres an image on its line of text. A phone stands it on the baseline. */
export function inLine(width: number, height: number): ImageStyle {
  const centered =
    Platform.OS === "web"
      ? { verticalAlign: "middle" }
      : { transform: [{ translateY: height / 6 }] };
  return { width, height, ...centered };
}
