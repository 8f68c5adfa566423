import { LegendList } from "@legendapp/list/react-native";
import { router } from "expo-router";
import { useDrawerStatus } from "expo-router/drawer";
import SearchX from "lucide-react-native/icons/search-x";
import Settings from "lucide-react-native/icons/settings";
import { useDeferredValue, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { PartialCounts } from "@/components/issue-list/partial-counts";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useGradually } from "@/hooks/use-gradually";
import { useSavedFilters } from "@/hooks/use-views";
import { useSession } from "@/state/session";

import { DrawerEntry } from "./drawer-entry";
import { drawerEntries } from "./entries";
import { useRepositoryGroups } from "./use-repository-groups";

/** The drawer's slide, with a little to spare. */
const SLIDE_MS = 400;

/** Empty while closed, so that it counts nothing and neither keyboard nor screen reader finds it. */
export function DrawerPanel({ onClose }: { onClose: () => void }) {
  const { top, left, bottom } = useSafeAreaInsets();
  const open = useDrawerStatus() === "open";
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => setMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);

  if (!mounted) return null;
  const close = () => {
    Keyboard.dismiss();
    onClose();
  };
  return (
    <View
      testID="drawer"
      role="navigation"
      aria-label="Menu"
      aria-hidden={!open}
      onAccessibilityEscape={close}
      style={[styles.panel, { paddingTop: top, paddingLeft: left, paddingBottom: bottom }]}
    >
      <Entries onClose={close} />
      <PartialCounts style={styles.partial} />
      <AccountRow onClose={close} />
    </View>
  );
}

function Entries({ onClose }: { onClose: () => void }) {
  const [search, setSearch] = useState("");
  const saved = useSavedFilters();
  const [unfolded, setUnfolded] = useState(false);
  const repositories = useRepositoryGroups();
  const all = drawerEntries(saved, repositories, useDeferredValue(search), unfolded);
  const entries = useGradually(all, 4);

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Find a view or repository" value={search} onChangeText={setSearch} />
      </View>
      <LegendList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={({ kind }) => (kind === "saved" || kind === "repository" ? "view" : kind)}
        renderItem={({ item }) => (
          <DrawerEntry entry={item} onFold={setUnfolded} onClose={onClose} />
        )}
        recycleItems
        estimatedItemSize={44}
        drawDistance={100}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        ListEmptyComponent={<EmptyState glyph={SearchX} title="Nothing has that name" />}
        style={FILL}
      />
    </>
  );
}

function AccountRow({ onClose }: { onClose: () => void }) {
  const { account } = useSession();
  return (
    <View style={styles.footer}>
      <Row
        leading={<Avatar login={account.login} url={account.avatarUrl} size={32} />}
        title="Settings"
        subtitle={account.mode === "demo" ? `${account.login} · demo` : account.login}
        trailing={<Icon glyph={Settings} tone="soft" />}
        onPress={() => {
          onClose();
          router.push("/settings");
        }}
      />
    </View>
  );
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme) => ({
  panel: { flex: 1 },
  search: { padding: 12, paddingBottom: theme.space.sm },
  partial: { paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
  footer: {
    padding: theme.space.sm,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
}));
