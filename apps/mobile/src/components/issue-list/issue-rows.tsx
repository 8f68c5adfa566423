import type { IssueRow } from "@issue-client/core/cache/cache";
import { sleep } from "@issue-client/core/scheduling/clock";
import { issueKey } from "@issue-client/core/contract/issue";
import { sameSlot } from "@issue-client/core/list-results/sweep";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { Loading } from "@/components/ui/empty-state";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { HomeBarGap } from "@/components/ui/screen";
import { tick } from "@/lib/haptics";
import { useFeed, usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { COMPOSE_CLEARANCE } from "./compose-button";
import { IssueListRow } from "./issue-list-row";
import { ListEmpty } from "./list-empty";
import { RowMenu } from "./row-menu";
import { useAttention } from "./use-attention";
import { useLastReadInView } from "./use-last-read";
import { useRowActions } from "./use-row-actions";
import { useSlots } from "./use-slots";

/** The spinner says that a sync began; the header follows one that takes longer. */
const MAX_SPIN_MS = 3000;

export function IssueRows() {
  const { sync, clock } = useSession();
  const feed = useFeed();
  const hasMore = usePage((page) => page.hasMore);
  const outdated = usePage((page) => page.outdated);
  const actions = useRowActions();
  const { scrolled, onOffset, touchHandlers } = useAttention();
  const { slots, edition, complete } = useSlots(scrolled);
  const growing = complete && hasMore;
  const [menu, setMenu] = useState<{ row: IssueRow; visible: boolean }>();
  const list = useRef<LegendListRef>(null);
  useLastReadInView(list, slots);

  const toTop = useEffectEvent(() => {
    if (scrolled) void list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useLayoutEffect(() => toTop(), [edition]);

  // Launch rows can be scrolled to their end before there is more to load.
  useEffect(() => {
    if (growing && scrolled && list.current?.getState().isNearEnd) feed.loadMore();
  }, [feed, growing, scrolled]);

  function refresh() {
    feed.restart();
    return Promise.race([sync.run(), sleep(clock, MAX_SPIN_MS)]);
  }

  function openMenu(row: IssueRow) {
    tick();
    setMenu({ row, visible: true });
  }

  return (
    <View testID="issue-list" {...touchHandlers} style={styles.frame}>
      <LegendList
        ref={list}
        data={slots}
        keyExtractor={issueKey}
        itemsAreEqual={sameSlot}
        renderItem={({ item }) => <IssueListRow slot={item} actions={actions} onMenu={openMenu} />}
        recycleItems
        estimatedItemSize={88}
        drawDistance={200}
        onEndReached={() => growing && feed.loadMore()}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        ListEmptyComponent={ListEmpty}
        ListFooterComponent={<ListFoot loading={growing} />}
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

function ListFoot({ loading }: { loading: boolean }) {
  return (
    <>
      <View style={styles.foot}>{loading && <Loading label="Loading more issues" />}</View>
      <HomeBarGap />
    </>
  );
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1 },
  offer: { position: "absolute", top: theme.space.xs, alignSelf: "center" },
  foot: { height: COMPOSE_CLEARANCE },
}));
