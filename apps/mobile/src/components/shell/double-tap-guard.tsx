import { useSelector } from "@legendapp/state/react";
import { unstable_useIsNavigating as useIsNavigating } from "expo-router";
import { useLayoutEffect, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";

import { KEEPS_FOCUS } from "@/lib/keeps-focus";
import { ignoreSecondTap, isSecondTap, REACH, shielded$ } from "@/state/double-tap";

/**
 * Once a tap has changed the screen, the second half of a double tap does nothing. If it came
 * before the new screen was drawn, it is claimed here ahead of the old control. Later it lands on a
 * shield, which also keeps it from text fields and native gestures. Taps elsewhere work at once.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View style={FILL} onStartShouldSetResponderCapture={claims}>
      {children}
      <Shield />
    </View>
  );
}

function claims({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  return isSecondTap({ x: pageX, y: pageY, time: timestamp });
}

function Shield() {
  // True as soon as a route is asked for. The route itself changes later, perhaps after the second tap.
  const navigating = useIsNavigating();
  useLayoutEffect(() => {
    if (navigating) ignoreSecondTap();
  }, [navigating]);

  const tap = useSelector(shielded$);
  if (!tap) return null;
  const place = { left: tap.x - REACH, top: tap.y - REACH };
  return <View {...KEEPS_FOCUS} testID="tap-shield" collapsable={false} style={[SHIELD, place]} />;
}

const FILL = { flex: 1, overflow: "hidden" } as const;
const SHIELD = { position: "absolute", width: 2 * REACH, height: 2 * REACH } as const;
