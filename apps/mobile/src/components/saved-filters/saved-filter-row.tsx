import { sortLabel } from "@issue-client/core/query-syntax/sorts";
import { describeCriteria } from "@issue-client/core/list-criteria/describe";
import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";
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
  const summary = `${describeCriteria(filter, cache) || "Everything"} · ${sortLabel(filter.sort)}`;
  return (
    <View testID="saved-filter" style={[styles.line, active && styles.active]}>
      <Row
        title={filter.name}
        subtitle={matches?.error ?? summary}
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
