import type { Issue } from "@issue-client/core/contract/issue";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import ListTree from "lucide-react-native/icons/list-tree";
import Lock from "lucide-react-native/icons/lock";
import Milestone from "lucide-react-native/icons/milestone";
import Shapes from "lucide-react-native/icons/shapes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { stateLook } from "@/components/ui/issue-state";
import { LabelPill, Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCacheValue } from "@/hooks/use-cache-value";
import { humanize, plural, shortReference } from "@/lib/format";
import { openIssue, searchFor } from "@/lib/navigation";

import { useThreadContext } from "./thread-context";

export function IssueSummary() {
  const { issue } = useThreadContext();
  const state = stateLook({ ...issue, merged: issue.mergedAt !== null });
  return (
    <View style={styles.summary}>
      <Text selectable role="heading" aria-level={1} variant="heading">
        {issue.title}
      </Text>
      <View style={styles.facts}>
        <View testID="issue-state" style={styles.fact}>
          <Pill {...state} />
        </View>
        {issue.locked && (
          <Pill
            glyph={Lock}
            text={issue.lockReason ? `Locked as ${humanize(issue.lockReason)}` : "Locked"}
          />
        )}
        <Text variant="mono" tone="secondary">
          {plural(issue.commentCount, "comment")}
        </Text>
      </View>
      <Links issue={issue} />
    </View>
  );
}

/** All that leads somewhere: to the list, filtered, or to another issue. */
function Links({ issue }: { issue: Issue }) {
  const { type, milestone, parent, subIssues } = issue;
  const repoName = useCacheValue((cache) => cache.repository(issue.repoId)?.fullName);
  const filter =
    (...term: Parameters<typeof qualifierText>) =>
    () =>
      searchFor(qualifierText(...term));
  return (
    <View style={styles.links}>
      {type !== null && (
        <Link label={`Type: ${type}`} onPress={filter("type", type)}>
          <Pill glyph={Shapes} text={type} />
        </Link>
      )}
      {issue.labels.map((label) => (
        <Link key={label.name} label={`Label: ${label.name}`} onPress={filter("label", label.name)}>
          <LabelPill label={label} />
        </Link>
      ))}
      {milestone !== null && (
        <Link label={`Milestone: ${milestone}`} onPress={filter("milestone", milestone)}>
          <Pill glyph={Milestone} text={milestone} />
        </Link>
      )}
      {issue.assignees.map(({ login, avatarUrl }) => (
        <Link key={login} onPress={filter("assignee", login)}>
          <View role="img" aria-label="Assigned to">
            <Avatar login={login} url={avatarUrl} size={20} />
          </View>
          <Text variant="mono" tone="soft" numberOfLines={1} style={styles.fact}>
            {login}
          </Text>
        </Link>
      ))}
      {parent && (
        <Link onPress={() => openIssue(parent)}>
          <Pill glyph={CornerLeftUp} text={`Parent ${shortReference(parent, repoName)}`} />
        </Link>
      )}
      {subIssues.total > 0 && (
        <Link onPress={() => searchFor(`parent-issue:${repoName}#${issue.number}`)}>
          <Pill
            glyph={ListTree}
            tone="violet"
            text={`${subIssues.completed} of ${plural(subIssues.total, "sub-issue")} done`}
          />
        </Link>
      )}
    </View>
  );
}

interface LinkProps {
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

function Link({ label, onPress, children }: LinkProps) {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={styles.link}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { paddingHorizontal: theme.space.gutter, paddingTop: theme.space.sm },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: theme.space.sm,
    paddingTop: 12,
  },
  fact: { flexShrink: 1 },
  // With no links, this is the space above the body.
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, minHeight: 12 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    maxWidth: "100%",
    gap: 5,
  },
}));
