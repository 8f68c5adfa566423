import { chosenValues, NAME_FACETS, type NameFacet } from "@issue-client/core/list-criteria/facets";
import { CHIP_IDS, CHIPS, type ChipId } from "@issue-client/core/list-criteria/list-view";
import { filterLabel } from "@issue-client/core/list-criteria/views";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native-unistyles";

import { FIELD_GLYPHS } from "@/components/filter-builder/field-glyphs";
import { Chip } from "@/components/ui/chip";
import { useDirectoryValue } from "@/hooks/use-directory-value";
import { useSavedFilters, useViewPart, useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { facetName, valueName } from "./facet-names";

interface ChipsProps {
  /** Those that narrow the list, or the others. The first kind leads, so that it is in view. */
  on: boolean;
  onFacet: (facet: NameFacet) => void;
}

const TOGGLES = CHIP_IDS.filter((id) => id !== "open");

export function FilterChips({ on, onFacet }: ChipsProps) {
  return (
    <>
      {on && <ActiveFilterChip />}
      {NAME_FACETS.map((facet) => (
        <FacetChip key={facet} facet={facet} on={on} onFacet={onFacet} />
      ))}
      {TOGGLES.map((id) => (
        <ToggleChip key={id} id={id} on={on} />
      ))}
    </>
  );
}

function ActiveFilterChip() {
  const views = useViews();
  const saved = useSavedFilters();
  const label = useViewPart((view) => filterLabel(view, saved));
  if (label === null) return null;
  return (
    <Chip
      testID="active-filter"
      {...LIT_BUTTON}
      aria-label={`Remove the filter ${label}`}
      label={label}
      glyph={ListFilter}
      trailingGlyph={X}
      style={styles.limited}
      onPress={views.dropFilter}
    />
  );
}

function FacetChip({ facet, on, onFacet }: ChipsProps & { facet: NameFacet }) {
  const session = useSession();
  const views = useViews();
  const chosen = useDirectoryValue(() =>
    chosenValues(views.current(), facet)
      .map((value) => valueName(session, facet, value))
      .join(", "),
  );
  const pointless = usePage((page) => facet === "repo" && page.repoId !== null);
  if (on !== (chosen !== "") || (!on && pointless)) return null;
  const name = facetName(facet);
  return (
    <Chip
      {...(on && LIT_BUTTON)}
      aria-label={on ? `${name}: ${chosen}` : name}
      label={on ? chosen : name}
      glyph={on ? FIELD_GLYPHS[facet] : undefined}
      trailingGlyph={on ? ChevronDown : undefined}
      style={styles.limited}
      onPress={() => onFacet(facet)}
    />
  );
}

function ToggleChip({ id, on }: { id: ChipId; on: boolean }) {
  const views = useViews();
  const selected = useViewPart((view) => view.chips.includes(id));
  if (selected !== on) return null;
  return <Chip label={CHIPS[id].label} selected={selected} onPress={() => views.toggleChip(id)} />;
}

/** Looks like a toggle that is on, and acts as a button. */
const LIT_BUTTON = { selected: true, role: "button", "aria-checked": undefined } as const;

const styles = StyleSheet.create({ limited: { maxWidth: 220 } });
