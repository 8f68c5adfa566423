import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { ignoreSecondTap } from "@/state/double-tap";
import { hideToast, orToast, toast$ } from "@/state/toast";

import { Button } from "./button";
import { Icon } from "./icon";
import { useAnySheetOpen } from "./sheet-stack";
import { Text } from "./text";

const UNDER_HEADER = 64;
const ABOVE_DOCK = 88;

/**
 * Shows what `showToast` was last given. It sits under the header, clear of the keyboard; one with
 * an action sits at the bottom, where a thumb reaches it, unless a sheet's rows are there.
 */
export function ToastHost() {
  const toast = useSelector(toast$);
  const insets = useSafeAreaInsets();
  const overSheet = useAnySheetOpen();
  if (!toast) return null;
  const { message, action } = toast;
  const failed = toast.kind === "error";
  const place =
    action && !overSheet
      ? { bottom: insets.bottom + ABOVE_DOCK }
      : { top: insets.top + UNDER_HEADER };
  return (
    <View style={[styles.layer, place]}>
      <View
        testID="toast"
        role="alert"
        style={[styles.toast, action ? styles.withAction : styles.passive]}
      >
        <Icon glyph={failed ? CircleAlert : CircleCheck} tone={failed ? "red" : "mint"} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            kind="quiet"
            label={action.label}
            onPress={() => {
              hideToast();
              ignoreSecondTap();
              orToast(action.onPress);
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: {
    position: "absolute",
    left: theme.space.gutter,
    right: theme.space.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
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
  passive: { pointerEvents: "none" },
  withAction: { paddingVertical: 2, paddingRight: theme.space.sm },
  message: { flexShrink: 1 },
}));
