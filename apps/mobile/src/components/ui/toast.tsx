import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { toast$ } from "@/state/toast";

import { Icon } from "./icon";
import { Text } from "./text";

/** Shows what `showToast` was last given. It sits under the header, clear of the keyboard and docks. */
export function ToastHost() {
  const toast = useSelector(toast$);
  if (!toast) return null;
  const failed = toast.kind === "error";
  return (
    <View style={styles.layer}>
      <View testID="toast" role="alert" style={styles.toast}>
        <Icon glyph={failed ? CircleAlert : CircleCheck} tone={failed ? "red" : "mint"} />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  layer: {
    position: "absolute",
    top: rt.insets.top + 64,
    left: theme.space.gutter,
    right: theme.space.gutter,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: 12,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.selected,
  },
  message: { flexShrink: 1 },
}));
