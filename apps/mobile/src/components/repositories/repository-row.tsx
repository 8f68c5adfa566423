import type { Repository } from "@issue-client/core/contract/repository";
import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import BouncyCheckbox from "react-native-bouncy-checkbox";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, theme } from "@/constants/theme";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { useSyncState } from "@/hooks/use-sync-state";
import { formatCount, timeAgo } from "@/lib/format";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

export function RepositoryRow({ repository }: { repository: Repository }) {
  const { id, fullName } = repository;
  const { settings, sync } = useSession();
  const now = useNow();
  const included = useSelector(() => !settings.value$.get().excludedRepoIds.includes(id));
  const open = useCacheValue((cache) => cache.issueCounts(id).open);
  const total = useCacheValue((cache) => cache.issueCounts(id).total);
  const syncedAt = useSyncState(() => sync.lastSyncedAt(id));
  const failure = useSyncState(
    ({ failures }) => failures.find(({ repoId }) => repoId === id)?.message ?? null,
  );
  const synced = syncedAt === null ? "Not synced yet" : `Synced ${timeAgo(syncedAt, now)}`;

  function toggle() {
    const others = settings.get().excludedRepoIds.filter((other) => other !== id);
    settings.set({ ...settings.get(), excludedRepoIds: included ? [...others, id] : others });
  }

  return (
    <View testID="repository-row" style={styles.row}>
      <BouncyCheckbox
        role="checkbox"
        aria-label={`Sync ${fullName}`}
        aria-checked={included}
        isChecked={included}
        useBuiltInState={false}
        disableText
        size={22}
        fillColor={included ? colors.mint : colors.secondary}
        iconComponent={included && <Icon glyph={Check} size={14} tone="inverse" />}
        style={CHECKBOX}
        onPress={() => orToast(toggle)}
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

const CHECKBOX = { width: theme.size.target, justifyContent: "center" } as const;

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
