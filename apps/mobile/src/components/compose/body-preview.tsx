import type { DraftTarget } from "@issue-client/core/drafts/draft";
import { View } from "react-native";

import { Markdown } from "@/components/markdown/markdown";
import { Text } from "@/components/ui/text";

export function BodyPreview({ target, body }: { target: DraftTarget; body: string }) {
  const scope = { repoId: target.repoId, issueNumber: target.issueNumber ?? undefined };
  return (
    <View testID="compose-preview">
      {body.trim() === "" ? (
        <Text tone="secondary">Nothing to preview yet.</Text>
      ) : (
        <Markdown text={body} scope={scope} />
      )}
    </View>
  );
}
