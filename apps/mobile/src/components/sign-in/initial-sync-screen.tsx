import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useSyncState } from "@/hooks/use-sync-state";
import { plural } from "@/lib/format";
import { pausedMessage } from "@/lib/sync-messages";
import { useSession } from "@/state/session";

import { Welcome } from "./welcome";

export function InitialSyncScreen({ onSkip }: { onSkip: () => void }) {
  const { account, sync } = useSession();
  const done = useSyncState((state) => state.done);
  const total = useSyncState((state) => state.total);
  const current = useSyncState((state) => state.current);
  const problem = useSyncState(({ offline, pausedUntil, error, running, failures }) => {
    if (offline) return "Offline – the first sync needs a connection";
    if (pausedUntil !== null) return pausedMessage(pausedUntil);
    return error ?? (running ? null : (failures[0]?.message ?? null));
  });

  return (
    <Welcome
      title="Fetching your issues"
      message={`Signed in as ${account.login}. The list opens with the first repository, and the rest follow.`}
    >
      <Card padded>
        <Text variant="label">
          {total
            ? `${done} of ${plural(total, "repository", "repositories")}`
            : "Finding your repositories…"}
        </Text>
        <ProgressBar label="Repositories synced" done={done} total={total || 1} />
        <Text variant="mono" tone="secondary" numberOfLines={1}>
          {current ?? " "}
        </Text>
      </Card>
      {problem !== null && (
        <>
          <Notice message={problem} action={{ label: "Retry", onPress: () => void sync.run() }} />
          {/* Drafts and Sign out must stay within reach. */}
          <Button kind="quiet" label="Continue without waiting" onPress={onSkip} />
        </>
      )}
    </Welcome>
  );
}
