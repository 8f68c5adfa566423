import { sortLabel } from "@issue-client/core/query-syntax/sorts";
import { describeCriteria } from "@issue-client/core/list-criteria/describe";
import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMatchCount } from "@/hooks/use-match-count";
import { formatCount } from "@/lib/format";
import { useSession } from "@/state/session";

interface SavedFilterRowProps {
  filter: SavedFilter;
  /** The list shows it now. */
  active: boolean;
  onSelect: () => void;
  /** The buttons beside the row. */
  children: ReactNode;
}

export function SavedFilterRow({ filter, active, onSelect, children }: SavedFilterRowProps) {
  const { cache } = useSession();
  const matches = useMatchCount(filter);
  // The order comes with the count, since the filter's text may override the one that was saved.
  const summary = [
    describeCriteria(filter, cache) || "Everything",
    matches && sortLabel(matches.sort),
  ]
    .filter(Boolean)
    .join(" · ");
  const remark = matches?.error ?? matches?.notice;
  return (
    <View testID="saved-filter" style={[styles.line, active && styles.active]}>
      <Row
        title={filter.name}
        subtitle={remark ? `${summary}\n${remark}` : summary}
        {...(remark && { glyph: TriangleAlert })}
        selected={active}
        style={styles.main}
        trailing={
          matches?.error === null && (
            <Text variant="mono" tone="soft">
              {formatCount(matches.count)}
            </Text>
          )
        }
        onPress={onSelect}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: "row", alignItems: "center" },
  active: { backgroundColor: theme.colors.selected },
  main: { flex: 1 },
}));
