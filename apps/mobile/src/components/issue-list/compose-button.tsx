import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useViews } from "@/hooks/use-views";

const SIZE = 52;
const MARGIN = 16;
/** What the end of the list leaves free, so that the button covers no row. */
export const COMPOSE_CLEARANCE = SIZE + 2 * MARGIN;

export function ComposeButton() {
  const views = useViews();
  const { bottom } = useSafeAreaInsets();
  const compose = () => {
    const { scope } = views.current();
    router.push({
      pathname: "/compose",
      params: typeof scope === "number" ? { repoId: scope } : {},
    });
  };
  return (
    <Touchable
      aria-label="New issue"
      onPress={compose}
      style={[styles.button, { bottom: bottom + MARGIN }]}
    >
      <Icon glyph={Plus} size={24} tone="inverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: "absolute",
    right: theme.space.gutter,
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.text,
    boxShadow: `0 4px 16px ${theme.colors.scrim}`,
  },
}));
