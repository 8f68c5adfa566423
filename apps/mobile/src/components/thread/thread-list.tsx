import { rowKeyOf } from "@issue-client/core/thread/position";
import type { ThreadRow } from "@issue-client/core/thread/rows";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PullToRefresh } from "@/components/ui/pull-to-refresh";

import { ActivityRow, FoldRow } from "./activity-row";
import { ConversationRow } from "./conversation-row";
import { IssueSummary, IssueTitle } from "./issue-summary";
import { BlockRow, PostRow } from "./post-row";
import { ThreadEnd } from "./thread-end";
import type { Place } from "./use-place";

interface ThreadListProps extends Pick<Place, "keeper" | "start" | "destination" | "inView"> {
  rows: ThreadRow[];
  onView: (rows: ThreadRow[]) => void;
  onRefresh: () => Promise<unknown>;
  /** Floats over the rows. */
  children: ReactNode;
}

export function ThreadList(props: ThreadListProps) {
  const { rows, keeper, start, destination, inView, onView, onRefresh, children } = props;
  const list = useRef<LegendListRef>(null);
  // The list finds its first position by an index, so its rows stand still until it has.
  const [firstRows] = useState(rows);
  const data = inView ? rows : firstRows;
  const [initial] = useState(() => {
    const index = rows.findIndex((row) => row.key === start.postKey);
    return index > 0 ? { index, viewOffset: -start.offset, viewPosition: 0 } : undefined;
  });
  // Until the reader scrolls on it stays mounted, so that it can be measured from anywhere.
  const destinationRow = inView?.scrolled
    ? undefined
    : rowKeyOf(destination, (key) => data.some((row) => row.key === key));
  useEffect(() => keeper.check(), [keeper, data]);
  useEffect(() => () => keeper.setList(null), [keeper]);

  return (
    <View
      testID="thread"
      style={[styles.frame, inView?.atTop === false && styles.ruled]}
      onLayout={keeper.check}
      onStartShouldSetResponderCapture={() => {
        keeper.release();
        return false;
      }}
    >
      <LegendList
        ref={list}
        data={data}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={200}
        drawDistance={400}
        initialScrollIndex={initial}
        alwaysRender={{ keys: destinationRow === undefined ? [] : [destinationRow] }}
        maintainVisibleContentPosition
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={FILL}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        onLoad={() => keeper.setList(list.current)}
        onUserScroll={keeper.takeOver}
        onScroll={keeper.check}
        onItemSizeChanged={keeper.check}
        onViewableItemsChanged={({ viewableItems }) =>
          onView(viewableItems.map(({ item }) => item))
        }
      />
      {children}
    </View>
  );
}

const keyOf = (row: ThreadRow) => row.key;
const kindOf = (row: ThreadRow) => row.kind;

function renderRow({ item: row }: { item: ThreadRow }) {
  switch (row.kind) {
    case "title":
      return <IssueTitle />;
    case "summary":
      return <IssueSummary />;
    case "post":
      return <PostRow row={row} />;
    case "block":
      return <BlockRow row={row} />;
    case "conversation":
      return <ConversationRow row={row} />;
    case "activity":
      return <ActivityRow activity={row.activity} />;
    case "fold":
      return <FoldRow foldKey={row.key} count={row.count} />;
    case "end":
      return <ThreadEnd />;
  }
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: "transparent" },
  ruled: { borderColor: theme.colors.hairline },
}));
