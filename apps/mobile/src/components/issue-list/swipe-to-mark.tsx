import type { IssueRow } from "@issue-client/core/cache/cache";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors, tint } from "@/constants/theme";
import { tick } from "@/lib/haptics";
import { useList } from "@/state/list";

interface SwipeToMarkProps {
  row: IssueRow;
  onSwiped: (row: IssueRow) => void;
  children: (swiping: boolean) => ReactNode;
}

/** A drag is a swipe once it has gone this far sideways, and a scroll once it has up or down. */
const SLOP = 14;
const FAR_ENOUGH = 88;
const RETURN = { duration: 180 };

/** Slides a row aside, and reports a release far enough out. */
export function SwipeToMark({ row, onSwiped, children }: SwipeToMarkProps) {
  const { isHome } = useList();
  const offset = useSharedValue(0);
  /** The row as the swipe found it, since a sync may put another in its place meanwhile. */
  const [held, setHeld] = useState<IssueRow | null>(null);
  const [armed, setArmed] = useState(false);

  const hold = () => setHeld(row);
  const arm = (far: boolean) => {
    tick();
    setArmed(far);
  };
  const commit = () => onSwiped(held ?? row);
  const rest = () => {
    setHeld(null);
    setArmed(false);
  };

  const pan = usePanGesture({
    testID: `swipe-${row.number}`,
    // Above another screen, a swipe to the right is the way back.
    activeOffsetX: isHome ? [-SLOP, SLOP] : -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate() {
      "worklet";
      scheduleOnRN(hold);
    },
    onUpdate({ translationX }) {
      "worklet";
      const far = Math.abs(translationX) >= FAR_ENOUGH;
      if (far !== Math.abs(offset.get()) >= FAR_ENOUGH) scheduleOnRN(arm, far);
      offset.set(translationX);
    },
    onDeactivate({ translationX, canceled }) {
      "worklet";
      if (!canceled && Math.abs(translationX) >= FAR_ENOUGH) scheduleOnRN(commit);
      // A second swipe cuts the return short, and holds the row until its own end.
      offset.set(withTiming(0, RETURN, (arrived) => arrived && scheduleOnRN(rest)));
    },
  });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {held && <Underlay unread={held.unread} armed={armed} />}
        <Animated.View style={[OPAQUE, moved]}>{children(held !== null)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function Underlay({ unread, armed }: { unread: boolean; armed: boolean }) {
  const tone = armed ? "inverse" : "blue";
  const sign = (
    <View style={styles.sign}>
      <Icon glyph={unread ? MailOpen : Mail} tone={tone} />
      <Text variant="small" tone={tone}>
        {unread ? "Read" : "Unread"}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={[styles.underlay, armed && styles.armed]}>
      {sign}
      {sign}
    </View>
  );
}

const OPAQUE = { backgroundColor: colors.page };

const styles = StyleSheet.create((theme) => ({
  frame: { overflow: "hidden" },
  underlay: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    backgroundColor: tint(theme.colors.blue, 0.14),
  },
  armed: { backgroundColor: theme.colors.blue },
  sign: { alignItems: "center", minWidth: FAR_ENOUGH, gap: 2 },
}));
