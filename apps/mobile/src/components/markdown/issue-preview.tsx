import type { IssueRow } from "@issue-client/core/cache/cache";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { stateLook } from "@/components/ui/issue-state";
import { LabelPill, Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { titleText } from "@/components/ui/title-text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useCachedThread } from "@/hooks/use-cached-thread";
import { plural } from "@/lib/format";
import { useSession } from "@/state/session";

import { cachedRow, openAnywhere } from "./links";
import { previewed$, type PreviewedIssue } from "./previewed-issue";
import { usePlainWords } from "./use-plain-words";

const close = () => void previewed$.set(null);
const SHOWN_LABELS = 6;
/** More than its lines can show. */
const EXCERPT_LENGTH = 800;

/** The sheet that `previewIssue` opens. */
export function IssuePreview() {
  const previewed = useSelector(previewed$);
  // It keeps its content while it slides away.
  const [link, setLink] = useState(previewed);
  if (previewed && previewed !== link) setLink(previewed);
  useEffect(() => close, []);
  if (!link) return null;
  const title = `${link.repoName}#${link.number}`;
  return (
    <Sheet visible={previewed !== null} onClose={close} title={title}>
      <Preview key={title} link={link} />
    </Sheet>
  );
}

function Preview({ link }: { link: PreviewedIssue }) {
  const { cache } = useSession();
  const row = useCacheValue(() => cachedRow(cache, link));
  const open = () => {
    close();
    openAnywhere(cache, link);
  };
  return (
    <View testID="issue-preview" style={styles.preview}>
      {row ? <Summary row={row} /> : <Text tone="soft">It is not on this device.</Text>}
      <Button label={row ? "Open" : "Open on GitHub"} onPress={open} />
    </View>
  );
}

function Summary({ row }: { row: IssueRow }) {
  const body = usePlainWords(useCachedThread(row.repoId, row.number)?.issue.body);
  return (
    <View style={styles.summary}>
      <Text variant="heading">{titleText(row.title, undefined, 22)}</Text>
      <View style={styles.facts}>
        <Pill {...stateLook(row)} />
        {row.labels.slice(0, SHOWN_LABELS).map((label) => (
          <LabelPill key={label.name} label={label} />
        ))}
        {row.labels.length > SHOWN_LABELS && <Pill text={`+${row.labels.length - SHOWN_LABELS}`} />}
      </View>
      <Text variant="mono" tone="secondary">
        {row.authorLogin} · {plural(row.commentCount, "comment")}
      </Text>
      {body ? (
        <Text tone="soft" numberOfLines={6} style={styles.body}>
          {body.slice(0, EXCERPT_LENGTH)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  preview: { gap: space.md, paddingHorizontal: 14 },
  summary: { gap: space.sm },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  body: { fontSize: 15, lineHeight: 21 },
}));
