import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { formatCount } from "@/lib/format";

import { SyncCheckbox } from "./sync-checkbox";
import { useInclusion } from "./use-inclusion";

/** Heads an owner's repositories, and includes or excludes them together. */
export function OwnerRow({ owner, repoIds }: { owner: string; repoIds: number[] }) {
  const { includedCount, setIncluded } = useInclusion(repoIds);
  const all = includedCount === repoIds.length;
  return (
    <View testID="owner-row" style={styles.row}>
      <SyncCheckbox
        label={`Sync all of ${owner}`}
        checked={all || (includedCount > 0 && "mixed")}
        onPress={() => setIncluded(!all)}
      />
      <Text role="heading" aria-level={2} variant="label" style={styles.name}>
        {owner}
      </Text>
      <Text variant="mono" tone="soft">
        {`${formatCount(includedCount)} of ${formatCount(repoIds.length)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.gutter,
    backgroundColor: colors.card,
  },
  name: { flex: 1 },
}));
