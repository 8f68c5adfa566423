import { draftPlace, type Draft } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { router } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { ConfirmSheet } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { timeAgo } from "@/lib/format";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

import { useDrafts } from "./use-drafts";

export function DraftsScreen() {
  const session = useSession();
  const drafts = useDrafts();
  const [chosen, setChosen] = useState<Draft>();
  const [asking, setAsking] = useState(false);

  useEffect(() => void draftsOf(session).lookForPosted(), [session]);

  function askToDiscard(draft: Draft) {
    setChosen(draft);
    setAsking(true);
  }

  return (
    <Screen>
      <Header title="Drafts" />
      <ScreenBody>
        {drafts.length === 0 ? (
          <EmptyState
            glyph={FilePen}
            title="No drafts"
            message="Issues and comments are saved here as you type, until they are posted."
          />
        ) : (
          <View style={styles.list}>
            {drafts.map((draft) => (
              <DraftCard key={draft.id} draft={draft} onDiscard={askToDiscard} />
            ))}
          </View>
        )}
      </ScreenBody>
      {chosen && (
        <ConfirmSheet
          visible={asking}
          onClose={() => setAsking(false)}
          title="Discard this draft?"
          message={`What you wrote for ${draftPlace(chosen)} will be lost.`}
          confirmLabel="Discard"
          onConfirm={() => orToast(() => draftsOf(session).discard(chosen))}
        />
      )}
    </Screen>
  );
}

const EXCERPT_LENGTH = 200;

function excerptOf({ title, body, labels, assignees }: Draft): string {
  const text = (title.trim() || body.trim()).slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ");
  return (
    text ||
    ["No text yet", ...labels.map(withEmoji), ...assignees.map((login) => `@${login}`)].join(" · ")
  );
}

function DraftCard({ draft, onDiscard }: { draft: Draft; onDiscard: (draft: Draft) => void }) {
  const now = useNow();
  const { repoId, issueNumber } = draft;
  const params = issueNumber === null ? { repoId } : { repoId, number: issueNumber };
  const sending = draft.status === "sending";
  return (
    <Card style={styles.card}>
      <Touchable
        testID="draft-row"
        feedback="highlight"
        style={styles.texts}
        onPress={() => router.push({ pathname: "/compose", params })}
      >
        <Text variant="mono" tone="secondary">
          {draftPlace(draft)}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {excerptOf(draft)}
        </Text>
        <Text variant="small" tone="secondary">
          {draft.kind === "issue" ? "New issue" : "Comment"} ·{" "}
          {sending ? "sending…" : `edited ${timeAgo(draft.editedAt, now)}`}
        </Text>
        {draft.error && (
          <Text variant="small" tone="amber">
            {draft.error}
          </Text>
        )}
      </Touchable>
      <IconButton
        label={`Discard the draft for ${draftPlace(draft)}`}
        kind="bare"
        tone="soft"
        glyph={Trash}
        disabled={sending}
        onPress={() => onDiscard(draft)}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.space.sm },
  card: { flexDirection: "row", alignItems: "center", paddingRight: theme.space.xs },
  texts: { flex: 1, gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
}));
