import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { useFeed, usePage } from "@/state/list-feed";

import { IssueRows } from "./issue-rows";
import { ListControls, useControls } from "./list-controls";
import { useAttention } from "./use-attention";

/** All of a list that is under its header. */
export function ListBody() {
  const feed = useFeed();
  const outdated = usePage((page) => page.outdated);
  const controls = useControls();
  const attention = useAttention();
  return (
    <View style={styles.frame}>
      <ListControls controls={controls} />
      <View testID="issue-list" {...attention.touchHandlers} style={styles.rows}>
        <IssueRows
          topRoom={controls.height}
          scrolled={attention.scrolled}
          onOffset={(offset) => {
            attention.onOffset(offset);
            controls.onOffset(offset);
          }}
        />
      </View>
      {outdated && attention.scrolled && (
        <View style={[styles.offer, { top: controls.hidden ? 0 : controls.height }]}>
          <Chip label="New activity" glyph={ArrowUp} onPress={feed.restart} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, overflow: "hidden" },
  rows: { flex: 1 },
  offer: { position: "absolute", alignSelf: "center", marginTop: theme.space.xs },
}));
