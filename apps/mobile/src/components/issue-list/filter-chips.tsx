import { CHIP_IDS, CHIPS } from "@issue-client/core/list-criteria/list-view";
import { filterLabel } from "@issue-client/core/list-criteria/views";
import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { useSavedFilters, useViewPart, useViews } from "@/hooks/use-views";

export function FilterChips({ only }: { only?: "on" | "off" }) {
  const views = useViews();
  const saved = useSavedFilters();
  const active = useViewPart((view) => filterLabel(view, saved));
  const chips = useViewPart((view) => view.chips);
  const shown = CHIP_IDS.filter((id) => only !== (chips.includes(id) ? "off" : "on"));
  return (
    <>
      {active !== null && only !== "off" && (
        <Chip
          testID="active-filter"
          role="button"
          aria-checked={undefined}
          aria-label={`Remove the filter ${active}`}
          label={active}
          selected
          glyph={ListFilter}
          trailingGlyph={X}
          style={styles.active}
          onPress={views.dropFilter}
        />
      )}
      {shown.map((id) => (
        <Chip
          key={id}
          label={CHIPS[id].label}
          selected={chips.includes(id)}
          onPress={() => views.toggleChip(id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ active: { maxWidth: 220 } });
