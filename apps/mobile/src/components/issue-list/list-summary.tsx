import { countLine } from "@issue-client/core/list-results/page";
import { sortLabel } from "@issue-client/core/query-syntax/sorts";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SortSheet } from "@/components/filter-builder/sort-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";

import { ListMenu } from "./list-menu";

/** The line above the rows: how many there are, and in what order. */
export function ListSummary() {
  const [menuOpen, setMenuOpen] = useState(false);
  const notice = usePage((page) => page.notice);
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <ResultCount />
        <SortButton />
        <IconButton
          label="List actions"
          kind="bare"
          tone="soft"
          glyph={Ellipsis}
          onPress={() => setMenuOpen(true)}
        />
      </View>
      {notice !== null && (
        <Text
          testID="query-notice"
          role="status"
          variant="small"
          tone="amber"
          style={styles.notice}
        >
          {notice}
        </Text>
      )}
      <ListMenu visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
}

function ResultCount() {
  const line = usePage(countLine);
  if (line === null) return <View style={styles.count} />;
  return (
    <Text
      testID="result-count"
      variant="mono"
      tone="secondary"
      numberOfLines={1}
      style={styles.count}
    >
      {line}
    </Text>
  );
}

function SortButton() {
  const views = useViews();
  const [open, setOpen] = useState(false);
  const field = usePage((page) => page.sort.field);
  const dir = usePage((page) => page.sort.dir);
  const label = sortLabel({ field, dir });
  return (
    <>
      <Touchable aria-label={`Sort: ${label}`} onPress={() => setOpen(true)} style={styles.sort}>
        <Icon glyph={ArrowDownUp} size={14} tone="soft" />
        <Text variant="small" tone="soft" numberOfLines={1} style={styles.sortLabel}>
          {label}
        </Text>
      </Touchable>
      <SortSheet
        visible={open}
        sort={{ field, dir }}
        onChange={views.setSort}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { borderBottomWidth: 1, borderColor: theme.colors.hairline },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.xs,
    paddingLeft: theme.space.gutter,
    paddingRight: theme.space.gutter - 3,
  },
  count: { flexGrow: 1, flexShrink: 0 },
  sort: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 6 },
  sortLabel: { flexShrink: 1 },
  notice: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.sm },
}));
