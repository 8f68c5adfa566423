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
import { Touchable } from "@/components/ui/touchable";
import { colors } from "@/constants/theme";
import { useDirectoryValue } from "@/hooks/use-directory-value";
import { formatCount, plural } from "@/lib/format";
import { labelColor } from "@/lib/label-color";
import { useSession } from "@/state/session";

import { valueName } from "./facet-names";
import { MilestoneProgress } from "./milestone-progress";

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
  const name = valueName(useSession(), facet, value);
  const hasProgress = facet === "milestone" && value !== null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      feedback="highlight"
      style={chosen && styles.chosen}
      onPress={onPress}
    >
      <Row
        title={name}
        {...(facet === "label" && value !== null
          ? { leading: <LabelDot name={value} repoIds={repoIds} /> }
          : { glyph: value === null ? CircleDashed : FIELD_GLYPHS[facet] })}
        trailing={
          <>
            {chosen && <Icon glyph={Check} />}
            <Text variant="mono" tone="soft" aria-label={plural(count, "item")}>
              {formatCount(count)}
            </Text>
          </>
        }
      />
      {hasProgress && (
        <View style={styles.progress}>
          <MilestoneProgress title={value} />
        </View>
      )}
    </Touchable>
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

const styles = StyleSheet.create((theme) => ({
  chosen: { borderRadius: theme.radius.card, backgroundColor: theme.colors.selected },
  dot: { width: 12, height: 12, margin: 3, borderRadius: 6 },
  // Under the row's title.
  progress: { marginTop: -8, paddingLeft: 44, paddingRight: 14, paddingBottom: 12 },
}));
