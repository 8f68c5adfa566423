import { chosenValues } from "@issue-client/core/list-criteria/facets";
import { isAutomaticSort } from "@issue-client/core/list-criteria/list-view";
import { countLine } from "@issue-client/core/list-results/page";
import { sortFieldOf, sortLabel } from "@issue-client/core/query-syntax/sorts";
import ArrowDown from "lucide-react-native/icons/arrow-down-wide-narrow";
import ArrowUp from "lucide-react-native/icons/arrow-up-narrow-wide";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SortSheet } from "@/components/filter-builder/sort-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useViewPart, useViews } from "@/hooks/use-views";
import { formatCount } from "@/lib/format";
import { tick } from "@/lib/haptics";
import { usePage } from "@/state/list-feed";

import { DidYouMean } from "./close-matches";
import { PastedItem } from "./pasted-item";
import { ReviewsStillSyncing } from "./reviews-still-syncing";
import { useMissingContent } from "./use-missing-content";

/** The line above the rows: how many there are, in which state, and in what order. */
export function ListSummary() {
  const notice = usePage((page) => page.notice);
  const missing = useMissingContent();
  const incomplete = missing !== null;
  const line = usePage(countLine);
  const largeText = useWindowDimensions().fontScale > 1;
  return (
    <>
      <View style={[styles.line, largeText && styles.wraps]}>
        {line !== null && (
          <Text
            testID="result-count"
            variant="mono"
            tone={incomplete ? "amber" : "soft"}
            style={styles.count}
          >
            {incomplete ? `${line} so far` : line}
          </Text>
        )}
        <StateCount state="open" />
        <Text aria-hidden variant="mono" tone="secondary">
          ·
        </Text>
        <StateCount state="closed" />
        <SortButton />
      </View>
      {missing === "reviews" && <ReviewsStillSyncing />}
      <PastedItem />
      <DidYouMean />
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
    </>
  );
}

function StateCount({ state }: { state: "open" | "closed" }) {
  const views = useViews();
  const count = usePage((page) => page.states?.[state]);
  const chosen = useViewPart((view) => chosenValues(view, "state").includes(state));
  function toggle() {
    tick();
    if (chosen) views.unchoose("state");
    else views.choose({ facet: "state", value: state });
  }
  return (
    <Touchable testID={`${state}-count`} role="checkbox" aria-checked={chosen} onPress={toggle}>
      <View style={[styles.state, chosen && styles.chosen]}>
        <Text variant="mono" tone={chosen ? "inverse" : "text"}>
          {count === undefined ? state : `${formatCount(count)} ${state}`}
        </Text>
      </View>
    </Touchable>
  );
}

function SortButton() {
  const views = useViews();
  const [open, setOpen] = useState(false);
  const field = usePage((page) => page.sort.field);
  const dir = usePage((page) => page.sort.dir);
  const automatic = useViewPart(isAutomaticSort);
  return (
    <>
      <Touchable
        aria-label={`Sort: ${sortLabel({ field, dir })}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        {/* Where room is short, the name wraps out of sight and leaves the arrow. */}
        <View style={styles.sortLine}>
          <View style={styles.sortIcon}>
            <Icon glyph={dir === "desc" ? ArrowDown : ArrowUp} size={16} tone="soft" />
          </View>
          <Text variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
            {sortFieldOf(field).name}
          </Text>
        </View>
      </Touchable>
      <SortSheet
        visible={open}
        sort={{ field, dir }}
        automatic={automatic}
        onChange={views.setSort}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const SORT_LINE = 22;

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: theme.space.gutter,
  },
  wraps: { flexWrap: "wrap" },
  // On a narrow phone it breaks after its number, so that the line stays one target high.
  count: { flexShrink: 1, minWidth: 52, marginRight: 6 },
  state: {
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: theme.radius.round,
  },
  chosen: { marginHorizontal: 3, backgroundColor: theme.colors.text },
  // Part of its target lies in the margin.
  sort: {
    flexGrow: 1,
    width: theme.size.target,
    marginRight: -theme.space.md,
    paddingRight: theme.space.md,
  },
  sortLine: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "center",
    height: SORT_LINE,
    columnGap: theme.space.xs,
    overflow: "hidden",
  },
  sortIcon: { height: SORT_LINE, justifyContent: "center" },
  notice: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.sm },
}));
