import type { NameFacet } from "@issue-client/core/list-criteria/facets";
import type { FacetOption } from "@issue-client/core/list-results/facet-options";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FIELD_GLYPHS } from "@/components/filter-builder/field-glyphs";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { colors } from "@/constants/theme";
import { useDirectoryValue } from "@/hooks/use-directory-value";
import { formatCount, plural } from "@/lib/format";
import { labelColor } from "@/lib/label-color";

import { valueName } from "./facet-names";

interface FacetRowProps {
  facet: NameFacet;
  option: FacetOption;
  /** The repositories of the results, with the most first. */
  repoIds: number[];
  onPress: () => void;
}

/** Looking further for a label's colour would load the labels of hundreds of repositories. */
const REPOSITORIES_FOR_COLORS = 12;

export function FacetRow({ facet, option, repoIds, onPress }: FacetRowProps) {
  const { value, count, chosen } = option;
  const name = valueName(facet, value);
  const isLabel = facet === "label" && value !== null;
  return (
    <Row
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${name}, ${plural(count, "item")}`}
      title={name}
      selected={chosen}
      glyph={isLabel ? undefined : value === null ? CircleDashed : FIELD_GLYPHS[facet]}
      leading={isLabel && <LabelDot name={value} repoIds={repoIds} />}
      trailing={
        <>
          {chosen && <Icon glyph={Check} />}
          <Text variant="mono" tone="soft">
            {formatCount(count)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

function LabelDot({ name, repoIds }: { name: string; repoIds: number[] }) {
  const color = useDirectoryValue((directory) => {
    for (const repoId of repoIds.slice(0, REPOSITORIES_FOR_COLORS)) {
      const label = directory.labels(repoId).find((it) => it.name === name);
      if (label) return labelColor(label.color);
    }
    return colors.secondary;
  });
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, margin: 3, borderRadius: 6 } });
