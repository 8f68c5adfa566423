import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { colors, tint } from "@/constants/theme";

/** How long a post that a link led to is marked. */
export const LINK_MARK_MS = 3000;
const FADE_MS = 600;

/** A tint behind a post's row, which fades. */
export function LinkMark() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(LINK_MARK_MS - FADE_MS, withTiming(0, { duration: FADE_MS })));
  }, [opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View testID="link-mark" style={[TINT, fading]} />;
}

const TINT = {
  position: "absolute",
  inset: 0,
  top: 5,
  borderLeftWidth: 3,
  borderColor: colors.blue,
  backgroundColor: tint(colors.blue, 0.08),
  pointerEvents: "none",
} as const;
