import type { IssueRow } from "@issue-client/core/cache/cache";
import type { Label, ReactionKind } from "@issue-client/core/contract/issue";
import { shortName } from "@issue-client/core/list-results/short-names";
import type { RowLook } from "@issue-client/core/list-results/sweep";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { sortFieldOf } from "@issue-client/core/query-syntax/sorts";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Eye from "lucide-react-native/icons/eye";
import FileDiff from "lucide-react-native/icons/file-diff";
import Flame from "lucide-react-native/icons/flame";
import MessageSquare from "lucide-react-native/icons/message-square";
import Smile from "lucide-react-native/icons/smile";
import UserCheck from "lucide-react-native/icons/user-check";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { Icon, type Glyph } from "@/components/ui/icon";
import { LabelPill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useNow } from "@/hooks/use-now";
import { formatCount, plural, shortAge, timeAgo } from "@/lib/format";

const MAX_LABELS = 3;
const MAX_ASSIGNEES = 3;

const CHECKS = {
  success: { glyph: Check, tone: "mint", text: "checks", spoken: "Checks passed" },
  failure: { glyph: X, tone: "red", text: "checks", spoken: "Checks failed" },
  pending: { glyph: CircleDashed, tone: "amber", text: "checks", spoken: "Checks pending" },
} satisfies Record<string, FactProps>;

const REVIEWS = {
  approved: { glyph: UserCheck, tone: "mint", text: "approved", spoken: "Approved" },
  changes_requested: { glyph: FileDiff, tone: "red", text: "changes", spoken: "Changes requested" },
  required: { glyph: Eye, tone: "secondary", text: "review", spoken: "Review required" },
} satisfies Record<string, FactProps>;

/** The foot of a row. Labels share the first line with the number and the author where they fit. */
export function RowFacts({
  row,
  sortedBy,
  namesRepository,
}: Pick<RowLook, "sortedBy" | "namesRepository"> & { row: IssueRow }) {
  const { commentCount } = row;
  return (
    <View style={styles.foot}>
      <View style={styles.flow}>
        <View style={styles.names}>
          {/* Long names give way; the number never does. */}
          {namesRepository && <RepositoryName fullName={row.repoName} />}
          <Text variant="mono" tone="secondary">{`#${row.number}`}</Text>
          <Text
            variant="mono"
            tone="secondary"
            numberOfLines={1}
            aria-label={`by ${row.authorLogin}`}
            style={styles.author}
          >
            {row.authorLogin}
          </Text>
        </View>
        {row.isPullRequest && <Standing row={row} />}
        {row.labels.length > 0 && <Labels labels={row.labels} />}
      </View>
      {row.assignees.length > 0 && <Assignees assignees={row.assignees} />}
      <SortedValue row={row} sortedBy={sortedBy} />
      {(commentCount > 0 || sortedBy === "comments") && (
        <Fact
          glyph={MessageSquare}
          text={formatCount(commentCount)}
          spoken={plural(commentCount, "comment")}
          tone={sortedBy === "comments" ? "text" : "secondary"}
        />
      )}
    </View>
  );
}

function RepositoryName({ fullName }: { fullName: string }) {
  const name = useCacheValue((cache) => shortName(fullName, cache.repositories()));
  return (
    <Text variant="mono" tone="secondary" numberOfLines={1} style={styles.repo}>
      {name}
    </Text>
  );
}

/** A pull request's checks and review. Once it is closed, no review is still required. */
function Standing({ row: { checkStatus, review, state } }: { row: IssueRow }) {
  const isMoot = review === "none" || (review === "required" && state === "closed");
  const verdict = review && !isMoot ? REVIEWS[review] : null;
  if (!checkStatus && !verdict) return null;
  return (
    <View style={styles.standing}>
      {checkStatus && <Fact {...CHECKS[checkStatus]} quiet />}
      {verdict && <Fact {...verdict} quiet />}
    </View>
  );
}

/** The value that the list is sorted by, where the row does not show it anyway. */
function SortedValue({ row, sortedBy }: Pick<RowLook, "sortedBy"> & { row: IssueRow }) {
  if (sortedBy === "created") return <Created time={row.createdAt} />;
  if (!/^(reactions|interactions)/.test(sortedBy)) return null;

  const [, kind] = sortedBy.split(":") as [string, ReactionKind?];
  const all = Object.values(row.reactions).reduce((sum, count) => sum + count, 0);
  const reactions = kind ? (row.reactions[kind] ?? 0) : all;
  const count = formatCount(sortedBy === "interactions" ? reactions + row.commentCount : reactions);
  const { name } = sortFieldOf(sortedBy);
  const glyph = kind ? undefined : sortedBy === "interactions" ? Flame : Smile;
  return (
    <Fact
      glyph={glyph}
      text={kind ? `${name} ${count}` : count}
      spoken={`${name}: ${count}`}
      tone="text"
    />
  );
}

function Created({ time }: { time: number }) {
  const now = useNow();
  const spoken = `Opened ${timeAgo(time, now)}`;
  return <Fact glyph={CalendarPlus} text={shortAge(time, now)} spoken={spoken} tone="text" />;
}

// Children are keyed by position, so that a recycled row reuses its views.
function Labels({ labels }: { labels: Label[] }) {
  const others = labels.slice(MAX_LABELS).map(({ name }) => withEmoji(name));
  return (
    <>
      {labels.slice(0, MAX_LABELS).map((label, position) => (
        <LabelPill key={position} label={label} />
      ))}
      {others.length > 0 && (
        <Text variant="mono" tone="secondary" aria-label={others.join(", ")}>
          {`+${others.length}`}
        </Text>
      )}
    </>
  );
}

function Assignees({ assignees }: Pick<IssueRow, "assignees">) {
  const logins = assignees.map(({ login }) => login).join(", ");
  return (
    <View aria-label={`Assigned to ${logins}`} style={styles.fact}>
      {assignees.slice(0, MAX_ASSIGNEES).map(({ login, avatarUrl }, position) => (
        <Avatar key={position} login={login} url={avatarUrl} size={16} />
      ))}
    </View>
  );
}

interface FactProps {
  glyph?: Glyph;
  text: string;
  spoken: string;
  tone: Tone;
  /** Only its icon takes the tone. */
  quiet?: boolean;
}

function Fact({ glyph, text, spoken, tone, quiet }: FactProps) {
  return (
    <View aria-label={spoken} style={styles.fact}>
      {glyph && <Icon glyph={glyph} size={12} tone={tone} />}
      <Text variant="mono" tone={quiet ? "secondary" : tone}>
        {text}
      </Text>
    </View>
  );
}

/** That of a label's pill. */
const LINE = 22;

const styles = StyleSheet.create((theme) => ({
  foot: { flexDirection: "row", alignItems: "flex-start", gap: theme.space.sm },
  flow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 3,
  },
  names: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: LINE,
    paddingRight: 2,
  },
  standing: { flexDirection: "row", gap: theme.space.sm, paddingRight: 2 },
  repo: { flexShrink: 2 },
  author: { flexShrink: 1, marginLeft: theme.space.sm },
  fact: { flexDirection: "row", alignItems: "center", minHeight: LINE, gap: 3 },
}));
