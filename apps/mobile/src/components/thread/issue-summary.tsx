import type { Issue, Label } from "@issue-client/core/contract/issue";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { plainTitle } from "@issue-client/core/markdown/title";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import { TITLE_KEY } from "@issue-client/core/thread/rows";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import ListTree from "lucide-react-native/icons/list-tree";
import Lock from "lucide-react-native/icons/lock";
import Milestone from "lucide-react-native/icons/milestone";
import Shapes from "lucide-react-native/icons/shapes";
import Tag from "lucide-react-native/icons/tag";
import User from "lucide-react-native/icons/user";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { stateLook } from "@/components/ui/issue-state";
import { LabelPill, Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { titleText } from "@/components/ui/title-text";
import { Touchable } from "@/components/ui/touchable";
import { humanize, plural, shortReference } from "@/lib/format";
import { openIssue, searchFor } from "@/lib/navigation";

import { FactLink, FactGroup } from "./fact-group";
import { PullStanding } from "./pull-standing";
import { RelatedItems } from "./related-items";
import { ReplyCount } from "./reply-count";
import { useThreadContext } from "./thread-context";
import { useHeadingMatches } from "./use-heading-matches";

const TITLE_SIZE = 22;
/** More labels than this are folded, down to one fewer. */
const MOST_LABELS = 4;
const LABELS_KEY = "labels";

const narrowTo =
  (...term: Parameters<typeof qualifierText>) =>
  () =>
    searchFor(qualifierText(...term));

export function IssueTitle() {
  const { title } = useThreadContext().issue;
  const matches = useHeadingMatches(TITLE_KEY, plainTitle(title));
  return (
    <Text selectable role="heading" aria-level={1} variant="heading" style={styles.title}>
      {titleText(title, matches, TITLE_SIZE)}
    </Text>
  );
}

export function IssueSummary() {
  const { issue, thread } = useThreadContext();
  const state = stateLook({ ...issue, merged: issue.mergedAt !== null });
  return (
    <View style={styles.summary}>
      <View style={styles.states}>
        <View testID="issue-state" style={styles.shrinks}>
          <Pill {...state} />
        </View>
        {issue.locked && (
          <Pill
            glyph={Lock}
            text={issue.lockReason ? `Locked as ${humanize(issue.lockReason)}` : "Locked"}
          />
        )}
        <ReplyCount thread={thread} />
      </View>
      <Filing issue={issue} />
      <PullStanding thread={thread} />
      <RelatedItems related={thread.related} />
    </View>
  );
}

/** How the issue is filed. Each thing leads to a list of the others that share it. */
function Filing({ issue }: { issue: Issue }) {
  const { repository, thread } = useThreadContext();
  const { fullName } = repository;
  const listsParent = thread.related.some(({ relation }) => relation === "parent");
  const { type, labels, assignees, milestone, parent, subIssues } = issue;
  const groups = [
    labels.length > 0 && <Labels key="labels" labels={labels} />,
    assignees.length > 0 && (
      <FactGroup key="assignees" glyph={User}>
        {assignees.map(({ login, avatarUrl }) => (
          <FactLink
            key={login}

            onPress={narrowTo("assignee", login)}
          >
            <View role="img" aria-label="Assigned to">
              <Avatar login={login} url={avatarUrl} size={20} />
            </View>
            <Name>{login}</Name>
          </FactLink>
        ))}
      </FactGroup>
    ),
    type !== null && (
      <FactGroup key="type" glyph={Shapes}>
        <FactLink label={`Type: ${type}`} onPress={narrowTo("type", type)}>
          <Name>{type}</Name>
        </FactLink>
      </FactGroup>
    ),
    milestone !== null && (
      <FactGroup key="milestone" glyph={Milestone}>
        <FactLink
          label={`Milestone: ${withEmoji(milestone)}`}
          onPress={narrowTo("milestone", milestone)}
        >
          <Name>{withEmoji(milestone)}</Name>
        </FactLink>
      </FactGroup>
    ),
    parent && !listsParent && (
      <FactGroup key="parent" glyph={CornerLeftUp}>
        <FactLink onPress={() => openIssue(parent)}>
          <Name>{`Parent ${shortReference(parent, fullName)}`}</Name>
        </FactLink>
      </FactGroup>
    ),
    subIssues.total > 0 && (
      <FactGroup key="sub-issues" glyph={ListTree}>
        <FactLink onPress={() => searchFor(`parent-issue:${fullName}#${issue.number}`)}>
          <Name>{`${subIssues.completed} of ${plural(subIssues.total, "sub-issue")} done`}</Name>
        </FactLink>
      </FactGroup>
    ),
  ];
  return <View style={styles.groups}>{groups}</View>;
}

function Labels({ labels }: { labels: Label[] }) {
  const { opened, open } = useThreadContext();
  const isFolded = labels.length > MOST_LABELS && !opened.has(LABELS_KEY);
  const shown = isFolded ? labels.slice(0, MOST_LABELS - 1) : labels;
  const more = labels.length - shown.length;
  return (
    <FactGroup glyph={Tag}>
      {shown.map((label) => (
        <FactLink
          key={label.name}
          label={`Label: ${withEmoji(label.name)}`}
          onPress={narrowTo("label", label.name)}
        >
          <LabelPill label={label} />
        </FactLink>
      ))}
      {isFolded && (
        <Touchable
          aria-label={`Show ${more} more labels`}
          style={styles.more}
          onPress={() => open(LABELS_KEY)}
        >
          <Pill text={`+${more}`} />
        </Touchable>
      )}
    </FactGroup>
  );
}

function Name({ children }: { children: string }) {
  return (
    <Text variant="small" numberOfLines={1} style={styles.shrinks}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { paddingHorizontal: theme.space.gutter, paddingTop: theme.space.sm },
  summary: { paddingHorizontal: theme.space.gutter },
  states: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: theme.space.sm,
    paddingVertical: 11,
  },
  groups: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.space.md },
  shrinks: { flexShrink: 1 },
  more: { alignItems: "flex-start" },
}));
