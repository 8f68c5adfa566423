import type { IssueRow } from "@issue-client/core/cache/cache";
import type { Label } from "@issue-client/core/contract/issue";
import type { RowLook } from "@issue-client/core/list-results/sweep";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import MessageSquare from "lucide-react-native/icons/message-square";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { Icon, type Glyph } from "@/components/ui/icon";
import { LabelPill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { formatCount, plural } from "@/lib/format";

const MAX_LABELS = 3;
const MAX_ASSIGNEES = 3;

/** The foot of a row. Labels share the first line with the number and the author where they fit. */
export function RowFacts({
  row,
  sortedBy,
  namesRepository,
}: Omit<RowLook, "terms"> & { row: IssueRow }) {
  const { commentCount } = row;
  return (
    <View style={styles.foot}>
      <View style={styles.flow}>
        <View style={styles.names}>
          {/* Long names give way; the number never does. */}
          {namesRepository && (
            <Text variant="mono" tone="secondary" numberOfLines={1} style={styles.repo}>
              {row.repoName}
            </Text>
          )}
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
        {row.labels.length > 0 && <Labels labels={row.labels} />}
      </View>
      {row.assignees.length > 0 && <Assignees assignees={row.assignees} />}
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
}

function Fact({ glyph, text, spoken, tone }: FactProps) {
  return (
    <View aria-label={spoken} style={styles.fact}>
      {glyph && <Icon glyph={glyph} size={12} tone={tone} />}
      <Text variant="mono" tone={tone}>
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
    columnGap: theme.space.xs,
    rowGap: 3,
  },
  names: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: LINE,
    paddingRight: theme.space.xs,
  },
  repo: { flexShrink: 2 },
  author: { flexShrink: 1, marginLeft: theme.space.sm },
  fact: { flexDirection: "row", alignItems: "center", minHeight: LINE, gap: 3 },
}));
