import type { Sort } from "@issue-client/core/filter/filter";
import {
  REACTION_SORT_FIELDS,
  SORT_FIELDS,
  type SortField,
} from "@issue-client/core/query-syntax/sorts";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";

interface SortSheetProps {
  visible: boolean;
  sort: Sort;
  onChange: (sort: Sort) => void;
  onClose: () => void;
}

const MAIN_FIELDS = SORT_FIELDS.filter((it) => !REACTION_SORT_FIELDS.includes(it));

/** Every order is one tap away. */
export function SortSheet({ visible, sort, onChange, onClose }: SortSheetProps) {
  const option = ({ field, labels }: SortField, dir: Sort["dir"]) => (
    <Chip
      key={`${field} ${dir}`}
      radio
      wraps
      label={labels[dir]}
      selected={sort.field === field && sort.dir === dir}
      onPress={() => {
        onChange({ field, dir });
        onClose();
      }}
    />
  );
  return (
    <Sheet visible={visible} onClose={onClose} title="Sort">
      <SheetForm>
        <View role="radiogroup" aria-label="Order">
          {MAIN_FIELDS.map((it) => (
            <View key={it.field} style={styles.line}>
              <View style={styles.half}>{option(it, "desc")}</View>
              {it.field !== "relevance" && <View style={styles.half}>{option(it, "asc")}</View>}
            </View>
          ))}
        </View>
        <Section label="By one reaction">
          <View role="radiogroup" aria-label="By one reaction" style={[styles.line, styles.wrap]}>
            {REACTION_SORT_FIELDS.map((it) => option(it, "desc"))}
          </View>
        </Section>
      </SheetForm>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: "row", columnGap: theme.space.sm },
  half: { flex: 1 },
  wrap: { flexWrap: "wrap" },
}));
