import { Platform, type ImageStyle } from "react-native";

/** Centres an image on its line of text. A phone stands it on the baseline. */
export function inLine(width: number, height: number): ImageStyle {
  const centered =
    Platform.OS === "web"
      ? { verticalAlign: "middle" }
      : { transform: [{ translateY: height / 6 }] };
  return { width, height, ...centered };
}
