import { RELATIONS, type RelatedItem, type Relation } from "@issue-client/core/contract/details";
import type { Thread } from "@issue-client/core/records/record";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { cachedRow } from "@/components/markdown/links";
import { previewIssue } from "@/components/markdown/previewed-issue";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { Text } from "@/components/ui/text";
import { titleText } from "@/components/ui/title-text";
import { Touchable } from "@/components/ui/touchable";
import { useCacheValue } from "@/hooks/use-cache-value";
import { shortReference } from "@/lib/format";
import { openIssue } from "@/lib/navigation";

import { useThreadContext } from "./thread-context";

const HEADINGS: Record<Relation, string> = {
  parent: "Parent",
  "sub-issue": "Sub-issues",
  "blocked-by": "Blocked by",
  blocking: "Blocking",
  fixes: "Fixes",
  "fixed-by": "Fixed by",
};

/** A longer group is folded, down to one fewer. */
const MOST_ITEMS = 4;
const TITLE_SIZE = 14;

/** The issues and pull requests that this one is linked with, each with its state and title. */
export function RelatedItems({ related }: Pick<Thread, "related">) {
  if (related.length === 0) return null;
  return (
    <Card testID="related" style={styles.card}>
      {RELATIONS.map((relation) => {
        const items = related.filter((item) => item.relation === relation);
        return items.length > 0 && <Group key={relation} relation={relation} items={items} />;
      })}
    </Card>
  );
}

function Group({ relation, items }: { relation: Relation; items: RelatedItem[] }) {
  const { opened, open } = useThreadContext();
  const isFolded = items.length > MOST_ITEMS && !opened.has(relation);
  const shown = isFolded ? items.slice(0, MOST_ITEMS - 1) : items;
  return (
    <View>
      <Text variant="mono" tone="secondary" style={styles.heading}>
        {HEADINGS[relation]}
      </Text>
      {shown.map((item) => (
        <Item key={`${item.repoName}#${item.number}`} item={item} />
      ))}
      {isFolded && (
        <Touchable feedback="highlight" style={styles.item} onPress={() => open(relation)}>
          <Text variant="small" tone="blue">{`Show ${items.length - shown.length} more`}</Text>
        </Touchable>
      )}
    </View>
  );
}

function Item({ item }: { item: RelatedItem }) {
  const { repository } = useThreadContext();
  // A change of the linked item does not make this one's details due, so its own row is asked first.
  const title = useCacheValue((cache) => (cachedRow(cache, item) ?? item).title);
  const { text, glyph, tone } = useCacheValue((cache) => stateLook(cachedRow(cache, item) ?? item));
  return (
    <Touchable
      role="link"
      feedback="highlight"
      style={styles.item}
      onPress={() => openIssue(item)}
      onLongPress={() => previewIssue(item)}
    >
      <View role="img" aria-label={text}>
        <Icon glyph={glyph} size={15} tone={tone} />
      </View>
      <Text numberOfLines={2} style={styles.title}>
        {titleText(title, undefined, TITLE_SIZE)}
      </Text>
      <Text
        variant="mono"
        tone="secondary"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.reference}
      >
        {shortReference(item, repository.fullName)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginBottom: 12, backgroundColor: theme.colors.raised },
  heading: { paddingHorizontal: 12, paddingTop: 10 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: theme.space.sm,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  title: { flex: 1, fontSize: TITLE_SIZE, lineHeight: 19 },
  reference: { maxWidth: "45%" },
}));
