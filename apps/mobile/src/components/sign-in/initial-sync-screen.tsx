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
  const items = useSyncState((state) => state.progress?.items ?? 0);
  const comments = useSyncState((state) => state.progress?.comments ?? 0);
  const percent = useSyncState((state) => Math.floor((state.progress?.share ?? 0) * 100));
  const problem = useSyncState((state) => {
    const { githubSilent, offline, pausedUntil, error, running, failures } = state;
    if (githubSilent) return "GitHub is not answering. The sync goes on when it does.";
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
        <ProgressBar label="First sync" done={percent} total={100} />
        <Text variant="mono" tone="soft">
          {items > 0 ? `${plural(items, "item")} · ${plural(comments, "comment")}` : " "}
        </Text>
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
