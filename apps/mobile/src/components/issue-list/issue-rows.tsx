import type { IssueRow } from "@issue-client/core/cache/cache";
import { sleep } from "@issue-client/core/clock";
import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import { sameIssue } from "@issue-client/core/list/order";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useLayoutEffect, useRef, useState } from "react";
import { RefreshControl, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { Loading } from "@/components/ui/empty-state";
import { colors } from "@/constants/theme";
import { tick } from "@/lib/haptics";
import { useFeed, usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { COMPOSE_CLEARANCE } from "./compose-button";
import { IssueListRow } from "./issue-list-row";
import { ListEmpty } from "./list-empty";
import { RowMenu } from "./row-menu";
import { useAttention } from "./use-attention";
import { useRowActions } from "./use-row-actions";

const NO_ROWS: IssueRef[] = [];
/** The spinner says that a sync began; the header follows one that takes longer. */
const MAX_SPIN_MS = 3000;

export function IssueRows() {
  const { sync, clock } = useSession();
  const feed = useFeed();
  const refs = usePage((page) => page.refs) ?? NO_ROWS;
  const terms = usePage((page) => page.terms);
  const edition = usePage((page) => page.edition);
  const outdated = usePage((page) => page.outdated);
  const actions = useRowActions();
  const { scrolled, onOffset, touchHandlers } = useAttention();
  const [refreshing, setRefreshing] = useState(false);
  const [menu, setMenu] = useState<{ row: IssueRow; visible: boolean }>();
  const list = useRef<LegendListRef>(null);

  useLayoutEffect(() => {
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [edition]);

  function refresh() {
    setRefreshing(true);
    feed.restart();
    void Promise.race([sync.run(), sleep(clock, MAX_SPIN_MS)]).then(() => setRefreshing(false));
  }

  function openMenu(row: IssueRow) {
    tick();
    setMenu({ row, visible: true });
  }

  return (
    <View testID="issue-list" {...touchHandlers} style={styles.frame}>
      <LegendList
        ref={list}
        data={refs}
        extraData={terms}
        keyExtractor={issueKey}
        itemsAreEqual={sameIssue}
        renderItem={({ item }) => (
          <IssueListRow issue={item} terms={terms} actions={actions} onMenu={openMenu} />
        )}
        recycleItems
        estimatedItemSize={88}
        drawDistance={200}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.secondary}
          />
        }
        ListEmptyComponent={ListEmpty}
        ListFooterComponent={ListFoot}
        style={FILL}
      />
      {outdated && scrolled && (
        <View style={styles.offer}>
          <Chip label="New activity" glyph={ArrowUp} onPress={feed.restart} />
        </View>
      )}
      {menu && <RowMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </View>
  );
}

function ListFoot() {
  const hasMore = usePage((page) => page.hasMore);
  return <View style={styles.foot}>{hasMore && <Loading label="Loading more issues" />}</View>;
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme, rt) => ({
  frame: { flex: 1 },
  offer: { position: "absolute", top: theme.space.xs, alignSelf: "center" },
  foot: { height: rt.insets.bottom + COMPOSE_CLEARANCE },
}));
