import { useRef, useState } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { ListNotices } from "./list-notices";
import { ListSummary } from "./list-summary";
import { ChosenMilestone } from "./milestone-progress";
import { SearchBar } from "./search-bar";

/** Until they are measured. */
const USUAL_HEIGHT = 135;
/** It stays in view, to part the header from the rows. */
const HAIRLINE = 1;
/** Scrolling this far one way hides or shows them, so a wavering thumb does neither. */
const TURN = 32;

type Controls = ReturnType<typeof useControls>;

/** The controls give way as the list scrolls down, and come back as it scrolls up. */
export function useControls() {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [hidden, setHidden] = useState(false);
  /** The way that the list last went, and how far. Scroll events can outrun renders. */
  const travel = useRef({ down: false, furthest: 0 });

  function onOffset(offset: number) {
    const { down, furthest } = travel.current;
    const back = down ? furthest - offset : offset - furthest;
    if (back < 0 || back > TURN) travel.current = { down: offset > furthest, furthest: offset };
    // Near the top there is only empty room under them.
    setHidden(travel.current.down && offset > height);
  }
  function show() {
    travel.current = { ...travel.current, down: false };
    setHidden(false);
  }
  return { height, hidden, onOffset, setHeight, show };
}

/** Lies over the top of the rows, which leave `controls.height` free. */
export function ListControls({
  controls: { height, hidden, setHeight, show },
}: {
  controls: Controls;
}) {
  return (
    <Animated.View
      style={[OVER_ROWS, { transform: [{ translateY: hidden ? HAIRLINE - height : 0 }] }]}
    >
      <View
        testID="list-controls"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
        style={styles.controls}
      >
        <SearchBar onFocus={show} />
        <ListNotices />
        <ListSummary />
        <ChosenMilestone />
      </View>
    </Animated.View>
  );
}

const OVER_ROWS = {
  position: "absolute",
  top: 0,
  left: 0,
  right: 0,
  zIndex: 1,
  transitionProperty: "transform",
  transitionDuration: 180,
} as const;

const styles = StyleSheet.create((theme) => ({
  controls: {
    borderBottomWidth: HAIRLINE,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.page,
  },
}));
