import type { IssueFacts } from "@issue-client/core/contract/facts";
import type { Thread } from "@issue-client/core/records/record";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import GitBranch from "lucide-react-native/icons/git-branch";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MessageSquareCode from "lucide-react-native/icons/message-square-code";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { StateLook } from "@/components/ui/issue-state";
import { Text } from "@/components/ui/text";
import { plural } from "@/lib/format";

import { VERDICTS } from "./verdicts";

type Line = StateLook & { mono?: boolean };

const CHECKS = {
  success: { text: "Checks passed", glyph: CircleCheck, tone: "mint" },
  failure: { text: "Checks failed", glyph: CircleX, tone: "red" },
  pending: { text: "Checks pending", glyph: CircleDashed, tone: "amber" },
} satisfies Record<string, Line>;

/** Where a pull request stands: its branches, checks, verdicts, and who is awaited. */
export function PullStanding({ thread }: { thread: Thread }) {
  const { issue, facts } = thread;
  const lines = issue.isPullRequest && facts ? linesOf(thread, facts) : [];
  if (lines.length === 0) return null;
  return (
    <Card testID="pull-standing" style={styles.card}>
      {lines.map(({ text, glyph, tone, mono }) => (
        <View key={text} style={styles.line}>
          <View style={styles.icon}>
            <Icon glyph={glyph} size={15} tone={tone} />
          </View>
          <Text selectable variant={mono ? "mono" : "small"} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function linesOf(thread: Thread, facts: IssueFacts): Line[] {
  const { headBranch, baseBranch, checkStatus } = facts;
  const lines: Line[] = [];
  if (headBranch && baseBranch) {
    lines.push({
      text: `${headBranch} → ${baseBranch}`,
      glyph: GitBranch,
      tone: "secondary",
      mono: true,
    });
  }
  // Checks and verdicts are complete only once the item's details are stored.
  if (!thread.hasDetails) return lines;

  if (facts.hasChecks && checkStatus) lines.push(CHECKS[checkStatus]);
  const verdicts = [
    [VERDICTS.approved, facts.approvedBy],
    [VERDICTS.changes_requested, facts.changesRequestedBy],
  ] as const;
  for (const [look, people] of verdicts) {
    if (people.length > 0) lines.push({ ...look, text: `${look.text} by ${people.join(", ")}` });
  }
  if (thread.issue.state !== "open") return lines;

  const awaited = [...facts.requestedUsers, ...facts.requestedTeams].join(", ");
  if (awaited || facts.review === "required") {
    const text = awaited ? `Waiting for ${awaited}` : "A review is required";
    lines.push({ text, glyph: Clock, tone: "amber" });
  }
  const unresolved = thread.conversations.filter(({ resolved }) => !resolved).length;
  if (unresolved > 0) {
    const text = plural(unresolved, "unresolved conversation");
    lines.push({ text, glyph: MessageSquareCode, tone: "secondary" });
  }
  if (facts.queued) lines.push({ text: "In the merge queue", glyph: ListOrdered, tone: "amber" });
  return lines;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space.sm,
    marginBottom: 12,
    padding: 12,
    backgroundColor: theme.colors.raised,
  },
  line: { flexDirection: "row", gap: theme.space.sm },
  icon: { paddingTop: 1.5 },
  text: { flex: 1 },
}));
