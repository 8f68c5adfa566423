import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface PieceFrameProps extends ViewProps {
  continued?: boolean;
  continues?: boolean;
}

/** A rounded outline that stays open towards the neighbouring pieces of the same element. */
export function PieceFrame({ continued, continues, style, ...props }: PieceFrameProps) {
  return (
    <View
      {...props}
      style={[styles.frame, !continued && styles.top, !continues && styles.foot, style]}
    />
  );
}

const styles = StyleSheet.create(({ colors, radius }) => ({
  frame: {
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: "hidden",
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
