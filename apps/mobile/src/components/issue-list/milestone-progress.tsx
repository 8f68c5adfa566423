import { logFault } from "@issue-client/core/faults";
import { chosenValues } from "@issue-client/core/list-criteria/facets";
import { viewOfScope } from "@issue-client/core/list-criteria/list-view";
import {
  dueLine,
  fetchMilestone,
  findMilestone,
  milestoneTitle,
} from "@issue-client/core/list-results/milestones";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import { useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useDirectoryValue } from "@/hooks/use-directory-value";
import { useMatchCount } from "@/hooks/use-match-count";
import { useNow } from "@/hooks/use-now";
import { useSyncState } from "@/hooks/use-sync-state";
import { useViewPart } from "@/hooks/use-views";
import { formatCount } from "@/lib/format";
import { usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";

import { useMissingContent } from "./use-missing-content";

/** Under the count, while the list is narrowed to one milestone. */
export function ChosenMilestone() {
  const title = useViewPart((view) => {
    const [first, second] = chosenValues(view, "milestone");
    return second === undefined ? first : undefined;
  });
  const session = useSession();
  const repoId = usePage((page) => page.repoId);
  const offline = useSyncState((state) => state.offline);
  useEffect(() => {
    if (!title || offline) return;
    fetchMilestone(session, title, repoId).catch((error) =>
      logFault("fetching a milestone", error),
    );
  }, [session, title, repoId, offline]);
  if (!title) return null;
  return (
    <View style={styles.chosen}>
      <MilestoneProgress key={title} title={title} />
    </View>
  );
}

/** How much of a whole milestone is closed, whatever else narrows the list, and when it is due. */
export function MilestoneProgress({ title }: { title: string }) {
  const repoId = usePage((page) => page.repoId);
  const partial = useMissingContent() === "issues";
  const whole = { ...viewOfScope(repoId ?? "all"), text: qualifierText("milestone", title) };
  const total = useMatchCount(whole)?.count;
  const open = useMatchCount({ ...whole, chips: ["open"] })?.count;
  const done =
    total === undefined || open === undefined || partial ? null : Math.max(0, total - open);
  const due = useDue(title, repoId);
  if (total === 0 && !due) return null;
  return (
    <View testID="milestone-progress" style={styles.progress}>
      <View style={styles.words}>
        <Text variant="mono" tone="soft">
          {done === null ? "Counting…" : `${formatCount(done)} of ${formatCount(total!)} closed`}
        </Text>
        {due && (
          <Text variant="mono" tone={due.late ? "amber" : "soft"}>
            {due.text}
          </Text>
        )}
      </View>
      {/* The words say the same. */}
      <View aria-hidden>
        <ProgressBar label={title} done={done ?? 0} total={total ?? 0} />
      </View>
    </View>
  );
}

function useDue(title: string, repoId: number | null) {
  const session = useSession();
  const now = useNow();
  const repositories = useCacheValue((cache) => cache.repositories());
  const milestone = useDirectoryValue((directory) => {
    const { excludedRepoIds } = session.settings.get();
    const included = repositories.map(({ id }) => id).filter((id) => !excludedRepoIds.includes(id));
    const named = milestoneTitle(session, title);
    return findMilestone(directory, repoId === null ? included : [repoId], named);
  });
  return milestone && dueLine(milestone, now);
}

const styles = StyleSheet.create((theme) => ({
  chosen: { paddingHorizontal: theme.space.gutter, paddingBottom: 12 },
  progress: { gap: theme.space.xs },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.space.sm,
  },
}));
