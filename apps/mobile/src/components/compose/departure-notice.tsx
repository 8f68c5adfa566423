import type { Departure } from "@issue-client/core/actions/departure";
import type { Draft } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Notice } from "@/components/ui/notice";
import { useCacheValue } from "@/hooks/use-cache-value";
import { copyText } from "@/lib/clipboard";
import { useSession } from "@/state/session";
import { orToast, showToast } from "@/state/toast";

interface DepartureNoticeProps {
  draft: Draft;
  departure: Departure;
  message: string;
}

/** Says where a comment's issue went, and offers a way on for the text. */
export function DepartureNotice({ draft, departure, message }: DepartureNoticeProps) {
  const drafts = draftsOf(useSession());
  const moved = departure.status === "transferred" ? departure : undefined;
  const repoId = useCacheValue((cache) => moved && cache.repositoryNamed(moved.repoName)?.id);

  function follow(params: { repoId: number; number: number }) {
    if (!drafts.move(draft, { repoId: params.repoId, issueNumber: params.number })) {
      showToast("This issue has its own draft. The other one is in Drafts.");
    }
    router.replace({ pathname: "/compose", params });
  }

  const action =
    moved && repoId !== undefined
      ? {
          label: "Continue there",
          onPress: () => orToast(() => follow({ repoId, number: moved.number })),
        }
      : { label: "Copy text", onPress: () => void copyText(draft.body, "Text") };
  return <Notice glyph={CircleAlert} message={message} action={action} />;
}
