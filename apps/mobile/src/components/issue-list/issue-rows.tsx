import type { IssueRow } from "@issue-client/core/cache/cache";
import { issueKey } from "@issue-client/core/contract/issue";
import { sameSlot } from "@issue-client/core/list-results/sweep";
import { sleep } from "@issue-client/core/scheduling/clock";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";

import { Loading } from "@/components/ui/empty-state";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { HomeBarGap } from "@/components/ui/screen";
import { tick } from "@/lib/haptics";
import { useFeed, usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { IssueListRow } from "./issue-list-row";
import { ListEmpty } from "./list-empty";
import { RowMenu } from "./row-menu";
import { useLastReadInView } from "./use-last-read";
import { useRowActions } from "./use-row-actions";
import { useSlots } from "./use-slots";

interface IssueRowsProps {
  /** What the controls cover. */
  topRoom: number;
  scrolled: boolean;
  onOffset: (offset: number) => void;
}

/** The spinner says that a sync began; the header follows one that takes longer. */
const MAX_SPIN_MS = 3000;

export function IssueRows({ topRoom, scrolled, onOffset }: IssueRowsProps) {
  const { sync, clock } = useSession();
  const feed = useFeed();
  const hasMore = usePage((page) => page.hasMore);
  const actions = useRowActions();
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
    <>
      <LegendList
        ref={list}
        data={slots}
        keyExtractor={issueKey}
        itemsAreEqual={sameSlot}
        renderItem={({ item }) => <IssueListRow slot={item} actions={actions} onMenu={openMenu} />}
        recycleItems
        estimatedItemSize={80}
        drawDistance={200}
        onEndReached={() => growing && feed.loadMore()}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          // The bounce at the end is no scroll back.
          onOffset(
            Math.min(contentOffset.y, Math.max(0, contentSize.height - layoutMeasurement.height)),
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        refreshControl={<PullToRefresh onRefresh={refresh} progressViewOffset={topRoom} />}
        ListHeaderComponent={<View style={{ height: topRoom }} />}
        ListEmptyComponent={ListEmpty}
        ListFooterComponent={<ListFoot loading={growing} />}
        style={FILL}
      />
      {menu && <RowMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}

function ListFoot({ loading }: { loading: boolean }) {
  return (
    <>
      {loading && <Loading label="Loading more issues" />}
      <HomeBarGap />
    </>
  );
}

const FILL = { flex: 1 };
