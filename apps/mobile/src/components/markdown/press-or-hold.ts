import type { TextProps } from "react-native";

/** The props by which a stretch of text answers a tap and a hold. */
export function pressOrHold(onPress: (() => void) | undefined, onHold: () => void): TextProps {
  return { onPress, onLongPress: onHold };
}
