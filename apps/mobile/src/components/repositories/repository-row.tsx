import type { Repository } from "@issue-client/core/contract/repository";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { useSyncState } from "@/hooks/use-sync-state";
import { formatCount, timeAgo } from "@/lib/format";
import { useSession } from "@/state/session";

import { SyncCheckbox } from "./sync-checkbox";
import { useInclusion } from "./use-inclusion";

export function RepositoryRow({ repository }: { repository: Repository }) {
  const { id, fullName } = repository;
  const { sync } = useSession();
  const now = useNow();
  const { includedCount, setIncluded } = useInclusion([id]);
  const included = includedCount > 0;
  const open = useCacheValue((cache) => cache.issueCounts(id).open);
  const total = useCacheValue((cache) => cache.issueCounts(id).total);
  const syncedAt = useSyncState(() => sync.lastSyncedAt(id));
  const failure = useSyncState(
    ({ failures }) => failures.find(({ repoId }) => repoId === id)?.message ?? null,
  );
  const extent = useSyncState(() =>
    sync.missingFrom([id]).length > 0 ? "Synced in part" : "Synced",
  );
  const synced = syncedAt === null ? "Not synced yet" : `${extent} ${timeAgo(syncedAt, now)}`;

  return (
    <View testID="repository-row" style={styles.row}>
      <SyncCheckbox
        label={`Sync ${fullName}`}
        checked={included}
        onPress={() => setIncluded(!included)}
      />
      <Touchable
        feedback="highlight"
        accessibilityHint="Opens the README"
        style={styles.target}
        onPress={() => router.push({ pathname: "/readme/[repoId]", params: { repoId: id } })}
      >
        <View style={styles.texts}>
          <View style={styles.name}>
            <Text variant="label" tone={included ? "text" : "soft"} style={styles.shrinks}>
              {fullName}
            </Text>
            {repository.private && <Pill text="Private" />}
            {repository.archived && <Pill text="Archived" tone="amber" />}
          </View>
          <Text variant="mono" tone="secondary">
            {formatCount(open)} open · {formatCount(total)} in all
          </Text>
          <Text variant="mono" tone="secondary">
            {included ? synced : `Excluded · ${synced.toLowerCase()}`}
          </Text>
          {included && failure !== null && (
            <Text variant="small" tone="red">
              {failure}
            </Text>
          )}
        </View>
        <Icon glyph={ChevronRight} tone="secondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  row: {
    flexDirection: "row",
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 10,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  texts: { flex: 1, gap: 2 },
  name: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  shrinks: { flexShrink: 1 },
}));
