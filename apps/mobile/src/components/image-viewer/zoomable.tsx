import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

export interface ZoomHandle {
  zoomBy(factor: number): void;
}

interface ZoomableProps {
  ref: Ref<ZoomHandle>;
  /** The shape of the content, which is fitted into the frame. */
  aspectRatio: number;
  children: ReactNode;
}

const FITTED = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Pinch or double-tap to zoom, and drag to move. */
export function Zoomable({ ref, aspectRatio, children }: ZoomableProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const fittedWidth = Math.min(frame.width, frame.height * aspectRatio);
  const fitted = { width: fittedWidth, height: fittedWidth / aspectRatio };
  const view = useSharedValue(FITTED);

  /** The content never leaves a gap at an edge that it could cover. */
  const bounded = (scale: number, x: number, y: number) => {
    "worklet";
    const slackX = Math.max(fitted.width * scale - frame.width, 0) / 2;
    const slackY = Math.max(fitted.height * scale - frame.height, 0) / 2;
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  /** The point under the fingers stays under them. */
  const zoomed = (factor: number, focalX: number, focalY: number) => {
    "worklet";
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MOST_SCALE);
    const fromCenterX = focalX - frame.width / 2;
    const fromCenterY = focalY - frame.height / 2;
    const change = next / scale;
    return bounded(
      next,
      fromCenterX - (fromCenterX - x) * change,
      fromCenterY - (fromCenterY - y) * change,
    );
  };

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => view.set(withTiming(zoomed(factor, frame.width / 2, frame.height / 2))),
  }));

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      view.set(zoomed(scaleChange, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = view.get();
      view.set(bounded(scale, x + changeX, y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      "worklet";
      view.set(withTiming(view.get().scale > 1 ? FITTED : zoomed(DOUBLE_TAP_SCALE, x, y)));
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.View testID="zoomed" style={[FILL, moved]}>
          <View style={fitted}>{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const FILL = {
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
  pointerEvents: "none",
} as const;

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
