import { itemAt } from "@issue-client/core/list-results/pasted-item";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { cachedRow } from "@/components/markdown/links";
import { Notice } from "@/components/ui/notice";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useViewPart } from "@/hooks/use-views";
import { openExternal } from "@/lib/navigation";
import { usePage } from "@/state/list-feed";

/** Leads to GitHub when the search text is the address of an item that is not cached. */
export function PastedItem() {
  const address = useViewPart((view) => view.text.trim());
  const isLoaded = usePage((page) => page.refs !== null && page.launchRows === null);
  const name = useCacheValue((cache) => {
    const item = isLoaded && itemAt(address);
    return item && !cachedRow(cache, item) ? `${item.repoName}#${item.number}` : null;
  });
  if (name === null) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone="soft"
        message={`${name} is not on this device`}
        action={{ label: "Open on GitHub", onPress: () => openExternal(address) }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.sm },
}));
