import { rowKeyOf, type Position } from "@issue-client/core/thread/position";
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
import { NearEndContext, ThreadEnd } from "./thread-end";
import type { Place } from "./use-reading-place";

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
  const [first] = useState(() => firstFrame(rows, start));
  const [loaded, setLoaded] = useState(false);
  // The list finds its first position by an index, so its rows stand still until it is at rest there.
  const isPlaced = first.isPartial ? loaded : inView !== undefined;
  const data = isPlaced ? rows : first.rows;
  // Until the reader scrolls on it stays mounted, so that it can be measured from anywhere.
  const destinationRow = inView?.scrolled
    ? undefined
    : rowKeyOf(destination, (key) => data.some((row) => row.key === key));
  useEffect(() => keeper.check(), [keeper, data]);
  useEffect(() => {
    if (!loaded) return;
    keeper.setList(list.current);
    return () => keeper.setList(null);
  }, [keeper, loaded]);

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
      <NearEndContext value={inView?.nearEnd ?? false}>
        <LegendList
          ref={list}
          data={data}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          recycleItems={false}
          estimatedItemSize={200}
          drawDistance={400}
          initialScrollIndex={first.initial}
          alignItemsAtEnd={first.isPartial && !loaded}
          alwaysRender={{ keys: destinationRow === undefined ? [] : [destinationRow] }}
          maintainVisibleContentPosition
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={FILL}
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          onLoad={() => setLoaded(true)}
          onUserScroll={keeper.takeOver}
          onScroll={keeper.check}
          onItemSizeChanged={keeper.check}
          onViewableItemsChanged={({ viewableItems }) =>
            onView(viewableItems.map(({ item }) => item))
          }
        />
      </NearEndContext>
      {children}
    </View>
  );
}

/** Enough rows to fill a phone's screen, even if all are one-line events. */
const SCREEN_OF_ROWS = 30;

/**
 * The rows of the first paint. Scrolling to an index shows a few blank frames, so a thread that
 * opens far down first gets only the rows from there on. Those above are added once it has loaded.
 */
function firstFrame(rows: ThreadRow[], { postKey, offset }: Position) {
  const index = rows.findIndex((row) => row.key === postKey);
  if (index > SCREEN_OF_ROWS && offset === 0) return { rows: rows.slice(index), isPartial: true };
  const initial = index > 0 ? { index, viewOffset: -offset, viewPosition: 0 } : undefined;
  return { rows, initial, isPartial: false };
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
