import { BUILT_IN_VIEWS } from "@issue-client/core/list-criteria/list-view";
import { originOf } from "@issue-client/core/list-criteria/views";
import { detailsShare } from "@issue-client/core/list-results/details-share";
import { router, useNavigation } from "expo-router";
import type { DrawerNavigationProp } from "expo-router/drawer";
import Menu from "lucide-react-native/icons/menu";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { Keyboard } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { useSyncState } from "@/hooks/use-sync-state";
import { useSavedFilters, useViewPart } from "@/hooks/use-views";
import { useList } from "@/state/list";
import { useFeed } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { syncLine } from "./sync-line";

export function ListHeader() {
  const { isHome } = useList();
  const name = useViewName();
  return (
    <Header
      title={isHome ? name : "Search"}
      subtitle={<SyncSubtitle />}
      left={isHome ? <MenuButton /> : undefined}
      slots={2}
      right={
        <>
          <SyncButton />
          <ComposeButton />
        </>
      }
    />
  );
}

function MenuButton() {
  const navigation = useNavigation<DrawerNavigationProp<{ index: undefined }>>();
  const openDrawer = () => {
    Keyboard.dismiss();
    navigation.openDrawer();
  };
  return <IconButton label="Open menu" glyph={Menu} onPress={openDrawer} />;
}

function useViewName(): string {
  const scope = useViewPart((view) => view.scope);
  const saved = useSavedFilters();
  const savedName = useViewPart((view) => originOf(view, saved)?.name);
  const scopeName = useCacheValue((cache) =>
    typeof scope === "number" ? cache.repository(scope)?.fullName : BUILT_IN_VIEWS[scope].name,
  );
  return savedName ?? scopeName ?? "Repository";
}

function SyncSubtitle() {
  const session = useSession();
  const { account, cache, sync } = session;
  const now = useNow();
  const line = useSyncState((state) =>
    syncLine(state, {
      now,
      nameOf: (repoId) => cache.repository(repoId)?.fullName,
      partShare:
        !state.running && sync.missingFrom().length > 0 ? detailsShare(session, null) : null,
    }),
  );
  const troubled = useSyncState(
    (state) => !state.running && (state.error !== null || state.failures.length > 0),
  );
  return (
    <Text
      testID="sync-state"
      variant="mono"
      tone={troubled ? "amber" : "secondary"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.5}
      style={styles.subtitle}
    >
      {account.mode === "demo" ? `${line} · demo` : line}
    </Text>
  );
}

function SyncButton() {
  const { sync } = useSession();
  const running = useSyncState((state) => state.running);
  return (
    <IconButton
      label="Sync now"
      aria-busy={running}
      glyph={RefreshCw}
      tone={running ? "mint" : "text"}
      onPress={() => void sync.run()}
    />
  );
}

function ComposeButton() {
  const feed = useFeed();
  const compose = () => {
    const { repoId } = feed.page();
    router.push({ pathname: "/compose", params: repoId === null ? {} : { repoId } });
  };
  return <IconButton label="New issue" glyph={Plus} onPress={compose} />;
}

const styles = StyleSheet.create({ subtitle: { maxWidth: "100%" } });
