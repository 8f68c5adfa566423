import type { ComponentProps } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Rows light up under the finger; everything else fades. */
  feedback?: "fade" | "highlight";
}

/** The base of every control: a button by default, at least 44 pt, and visibly pressed. */
export function Touchable({ style, feedback = "fade", disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: theme.size.target, minHeight: theme.size.target, justifyContent: "center" },
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: theme.colors.pressed },
  disabled: { opacity: 0.4 },
}));
