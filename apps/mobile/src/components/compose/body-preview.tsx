import type { DraftTarget } from "@issue-client/core/drafts/draft";
import { View, type ViewInstance } from "react-native";

import { Markdown } from "@/components/markdown/markdown";
import { Text } from "@/components/ui/text";

interface BodyPreviewProps {
  target: DraftTarget;
  body: string;
  onReveal: (target: ViewInstance) => void;
}

export function BodyPreview({ target, body, onReveal }: BodyPreviewProps) {
  const scope = { repoId: target.repoId, issueNumber: target.issueNumber ?? undefined };
  return (
    <View testID="compose-preview">
      {body.trim() === "" ? (
        <Text tone="secondary">Nothing to preview yet.</Text>
      ) : (
        <Markdown text={body} scope={scope} onReveal={onReveal} />
      )}
    </View>
  );
}
