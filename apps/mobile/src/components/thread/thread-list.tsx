import type { ThreadRow } from "@issue-client/core/thread/rows";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useState, type RefObject } from "react";
import { RefreshControl, View, type ViewInstance } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { colors } from "@/constants/theme";
import { plural } from "@/lib/format";

import { ActivityRow, FoldRow } from "./activity-row";
import { IssueSummary } from "./issue-summary";
import { BlockRow, PostRow } from "./post-row";

interface ThreadListProps {
  list: RefObject<LegendListRef | null>;
  frame: RefObject<ViewInstance | null>;
  rows: ThreadRow[];
  /** The key of the row to start at. Later changes move nothing. */
  openAt: string | undefined;
  unread: { key: string | undefined; count: number };
  onView: (rows: ThreadRow[]) => void;
  onRefresh: () => Promise<unknown>;
}

export function ThreadList({
  list,
  frame,
  rows,
  openAt,
  unread,
  onView,
  onRefresh,
}: ThreadListProps) {
  const [initialIndex] = useState(() => rows.findIndex((row) => row.key === openAt));
  const [pulled, setPulled] = useState(false);
  // Comments that arrive after the opening move nothing; a chip leads to them until they are seen.
  const [seenUnreadKey, setSeenUnreadKey] = useState(unread.key);
  const arrivedKey = unread.key === seenUnreadKey ? undefined : unread.key;

  function pull() {
    setPulled(true);
    void onRefresh().then(() => setPulled(false));
  }

  return (
    <View ref={frame} testID="thread" collapsable={false} style={styles.frame}>
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={200}
        drawDistance={400}
        // The body is best read under its title.
        initialScrollIndex={initialIndex > 1 ? initialIndex : undefined}
        maintainVisibleContentPosition
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={FILL}
        contentContainerStyle={CONTENT}
        refreshControl={
          <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.secondary} />
        }
        onViewableItemsChanged={({ viewableItems }) => {
          onView(viewableItems.map(({ item }) => item));
          if (viewableItems.some(({ key }) => key === arrivedKey)) setSeenUnreadKey(arrivedKey);
        }}
      />
      {arrivedKey && (
        <View style={styles.arrival}>
          <Chip
            label={plural(unread.count, "new comment")}
            glyph={ArrowDown}
            onPress={() => {
              setSeenUnreadKey(arrivedKey);
              void list.current?.scrollToKey({ key: arrivedKey, animated: false });
            }}
          />
        </View>
      )}
    </View>
  );
}

const keyOf = (row: ThreadRow) => row.key;
const kindOf = (row: ThreadRow) => row.kind;

function renderRow({ item: row }: { item: ThreadRow }) {
  switch (row.kind) {
    case "summary":
      return <IssueSummary />;
    case "post":
      return (
        <PostRow
          post={row.post}
          blocks={row.blocks}
          ends={row.ends}
          startsUnread={row.startsUnread}
        />
      );
    case "block":
      return <BlockRow post={row.post} block={row.block} ends={row.ends} />;
    case "activity":
      return <ActivityRow activity={row.activity} />;
    case "fold":
      return <FoldRow foldKey={row.key} count={row.count} />;
  }
}

const FILL = { flex: 1 };
const CONTENT = { paddingBottom: 24 };

const styles = StyleSheet.create({
  frame: { flex: 1 },
  arrival: { position: "absolute", bottom: 0, alignSelf: "center" },
});
