import { respell } from "@issue-client/core/query-syntax/respell";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";

/** Stands above the first row that only nearly matches. */
export function CloseDivider() {
  const noMatch = usePage((page) => page.count === 0);
  return (
    <View testID="close-divider" style={styles.divider}>
      <Text role="heading" aria-level={2} variant="small" tone="soft">
        {noMatch ? "No issues match exactly. These come close." : "Close matches"}
      </Text>
    </View>
  );
}

export function DidYouMean() {
  const views = useViews();
  const meant = usePage(({ close }) => close.corrections.map(([, word]) => word).join(" "));
  const corrections = usePage(({ close }) => close.corrections);
  if (meant === "") return null;
  return (
    <Touchable
      testID="did-you-mean"
      onPress={() => views.setText(respell(views.current().text, corrections))}
      style={styles.question}
    >
      <Text variant="small" tone="soft" numberOfLines={1}>
        Did you mean{" "}
        <Text variant="small" tone="blue" style={styles.meant}>
          {meant}
        </Text>
        ?
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  divider: {
    paddingHorizontal: theme.space.gutter,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.raised,
  },
  question: { alignItems: "flex-start", paddingHorizontal: theme.space.gutter },
  meant: { fontWeight: "600" },
}));
