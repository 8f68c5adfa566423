import type { Sort } from "@issue-client/core/filter/filter";
import { REACTION_SORT_FIELDS, sortFieldOf } from "@issue-client/core/query-syntax/sorts";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Hash from "lucide-react-native/icons/hash";
import MessageSquare from "lucide-react-native/icons/message-square";
import Smile from "lucide-react-native/icons/smile";
import Sparkles from "lucide-react-native/icons/sparkles";
import Target from "lucide-react-native/icons/target";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { Icon, type Glyph } from "@/components/ui/icon";
import { Row, type RowProps } from "@/components/ui/row";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";

interface SortSheetProps {
  visible: boolean;
  /** The order that applies. */
  sort: Sort;
  /** The user has not chosen it. */
  automatic: boolean;
  onChange: (sort: Sort | null) => void;
  onClose: () => void;
}

const FIELDS: [Sort["field"], Glyph][] = [
  ["relevance", Target],
  ["updated", Clock],
  ["created", CalendarPlus],
  ["comments", MessageSquare],
  ["interactions", Flame],
  ["number", Hash],
  ["reactions", Smile],
];

/** "Least recently updated" is too long for half a line. */
const BY_RECENCY = { desc: "Most recent", asc: "Least recent" };

/** A field and a direction. Each tap takes effect at once, and the sheet stays for the other. */
export function SortSheet({ visible, sort, automatic, onChange, onClose }: SortSheetProps) {
  const labels = sort.field === "updated" ? BY_RECENCY : sortFieldOf(sort.field).labels;
  const byReactions = sort.field.startsWith("reactions");
  const row = byReactions ? "reactions" : sort.field;
  return (
    <Sheet visible={visible} onClose={onClose} title="Sort">
      <View role="radiogroup" aria-label="Sort by">
        <Option
          glyph={Sparkles}
          title="Automatic"
          subtitle="Best match for words, otherwise recently updated"
          selected={automatic}
          onPress={() => onChange(null)}
        />
        {FIELDS.map(([field, glyph]) => (
          <Option
            key={field}
            glyph={glyph}
            title={sortFieldOf(field).name}
            selected={!automatic && field === row}
            onPress={() => onChange({ field, dir: field === row ? sort.dir : "desc" })}
          />
        ))}
      </View>
      <SheetForm>
        {byReactions && (
          <View role="radiogroup" aria-label="Reaction" style={styles.reactions}>
            {[sortFieldOf("reactions"), ...REACTION_SORT_FIELDS].map(({ field, name }) => (
              <Chip
                key={field}
                radio
                label={field === "reactions" ? "Any" : name}
                selected={field === sort.field}
                onPress={() => onChange({ ...sort, field })}
              />
            ))}
          </View>
        )}
        {sort.field !== "relevance" && (
          <Segmented<Sort["dir"]>
            label="Direction"
            options={[
              { value: "desc", label: labels.desc },
              { value: "asc", label: labels.asc },
            ]}
            value={sort.dir}
            onChange={(dir) => onChange({ ...sort, dir })}
          />
        )}
      </SheetForm>
    </Sheet>
  );
}

function Option(row: RowProps) {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={row.selected}
      trailing={row.selected && <Icon glyph={Check} />}
      style={styles.option}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  option: { minHeight: theme.size.target },
  reactions: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
}));
