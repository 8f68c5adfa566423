import { SYNC_MINUTES } from "@issue-client/core/user/settings";
import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Eraser from "lucide-react-native/icons/eraser";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import { useDrafts } from "@/components/drafts/use-drafts";
import { SignInAgainSheet } from "@/components/sign-in/sign-in-again-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Card, Divider, Section } from "@/components/ui/card";
import { Header } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { ConfirmSheet } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { useSyncState } from "@/hooks/use-sync-state";
import { clearCache, signOut } from "@/lib/account";
import { useSession } from "@/state/session";
import { orToast, showFailure } from "@/state/toast";

import { DiagnosticsRow } from "./diagnostics-row";
import { OfflineImagesSection } from "./offline-images";
import { clearCacheWarning, signOutWarning } from "./warnings";

const INTERVALS = SYNC_MINUTES.map((value) => ({ value, label: `${value} min` }));

export function SettingsScreen() {
  const { account, settings } = useSession();
  const syncMinutes = useSelector(() => settings.value$.get().syncMinutes);
  const offline = useSyncState((state) => state.offline);
  const pausedUntil = useSyncState((state) => state.pausedUntil);
  const drafts = useDrafts();
  const [question, setQuestion] = useState<"clearCache" | "signOut" | "signIn" | null>(null);

  return (
    <Screen>
      <Header title="Settings" />
      <ScreenBody>
        <Section label="Account">
          <Card>
            <Row
              title={account.login}
              subtitle={
                account.scopes.length > 0 ? `Access: ${account.scopes.join(", ")}` : undefined
              }
              leading={<Avatar login={account.login} url={account.avatarUrl} size={40} />}
              trailing={account.mode === "demo" && <Pill text="Demo" tone="blue" />}
            />
            <Divider />
            <Row
              title="Sign in again"
              subtitle="For more access. Nothing on this device is lost."
              glyph={KeyRound}
              onPress={() => setQuestion("signIn")}
            />
          </Card>
        </Section>
        <Section label="Sync interval">
          <Card padded>
            <Segmented
              label="Sync interval"
              options={INTERVALS}
              value={syncMinutes}
              onChange={(minutes) =>
                orToast(() => settings.set({ ...settings.get(), syncMinutes: minutes }))
              }
            />
            <Text variant="small" tone="secondary">
              Issues sync only while the app is open.
            </Text>
          </Card>
        </Section>
        <OfflineImagesSection />
        <Section label="GitHub">
          <Card>
            <Row
              title="Service Status"
              glyph={Activity}
              trailing={<Icon glyph={ChevronRight} tone="secondary" />}
              onPress={() => router.push("/status")}
            />
          </Card>
        </Section>
        <Section label="This device">
          <Card>
            <DiagnosticsRow />
            <Divider />
            <Row title="Clear cache" glyph={Eraser} onPress={() => setQuestion("clearCache")} />
            <Divider />
            <Row
              title="Sign out"
              glyph={LogOut}
              tone="red"
              onPress={() => setQuestion("signOut")}
            />
          </Card>
        </Section>
      </ScreenBody>
      <SignInAgainSheet visible={question === "signIn"} onClose={() => setQuestion(null)} />
      <ConfirmSheet
        visible={question === "clearCache"}
        onClose={() => setQuestion(null)}
        title="Clear the cache?"
        message={clearCacheWarning(offline, pausedUntil)}
        confirmLabel="Clear cache"
        onConfirm={() => void clearCache().catch(showFailure)}
      />
      <ConfirmSheet
        visible={question === "signOut"}
        onClose={() => setQuestion(null)}
        title="Sign out?"
        message={signOutWarning(drafts, offline)}
        confirmLabel="Sign out"
        onConfirm={() => void signOut().catch(showFailure)}
      />
    </Screen>
  );
}
