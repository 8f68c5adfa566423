import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { Session } from "@issue-client/core/session/client";
import { keepFaults } from "@issue-client/core/user/kept-faults";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { useEffect, useState } from "react";

import { useDraftUpkeep } from "@/components/drafts/use-draft-upkeep";
import { IssuePreview } from "@/components/markdown/issue-preview";
import { InitialSyncScreen } from "@/components/sign-in/initial-sync-screen";
import { UnderSheets } from "@/components/ui/sheet-stack";
import { colors } from "@/constants/theme";
import { useDeviceSignals } from "@/hooks/use-device-signals";
import { usePicturesAhead } from "@/hooks/use-pictures-ahead";
import { useSyncState } from "@/hooks/use-sync-state";
import { SessionContext } from "@/state/session";
import { hideToast, toast$ } from "@/state/toast";

import { KeepAwakeWhileFilling } from "./keep-awake";

export function SignedInApp({ session }: { session: Session }) {
  // One for each session, so that no answer outlives its account.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  useEffect(() => () => queries.clear(), [queries]);
  // An action belongs to the session that offered it.
  useEffect(() => () => void (toast$.peek()?.action && hideToast()), []);
  useEffect(() => keepFaults(session.userStore), [session]);
  useDeviceSignals(session.sync);
  useDraftUpkeep(session);
  usePicturesAhead(session);

  return (
    <SessionContext value={session}>
      <KeepAwakeWhileFilling />
      <QueryClientProvider client={queries}>
        <BottomSheetModalProvider>
          <UnderSheets>
            <Routes />
          </UnderSheets>
          <IssuePreview />
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

function Routes() {
  const browsable = useSyncState((state) => state.browsable);
  const [skipped, setSkipped] = useState(false);
  if (!browsable && !skipped) return <InitialSyncScreen onSkip={() => setSkipped(true)} />;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

// A failed call is how the app learns that it is offline, so none is held back or repeated.
const QUERY_DEFAULTS = { networkMode: "always", retry: false, refetchOnReconnect: true } as const;

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.raised },
};
