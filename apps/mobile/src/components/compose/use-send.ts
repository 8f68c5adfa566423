import { NO_PERMISSION } from "@issue-client/core/actions/write-failure";
import type { DraftTarget } from "@issue-client/core/drafts/draft";
import { draftKey } from "@issue-client/core/drafts/draft-store";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useOnPosted } from "@/components/drafts/use-on-posted";
import { goBack } from "@/lib/navigation";
import { useSession } from "@/state/session";
import { showToast } from "@/state/toast";

/** Sends a draft, and leaves once it is posted. A user who left earlier is told of a failure too. */
export function useSend(target: DraftTarget) {
  const drafts = draftsOf(useSession());
  const navigation = useNavigation();
  const [checking, setChecking] = useState(false);

  useOnPosted(drafts, (posted) => {
    const isDone = draftKey(posted.target) === draftKey(target) && !posted.draftKept;
    if (isDone && navigation.isFocused()) goBack();
  });

  async function send() {
    const draft = drafts.get(target);
    if (draft?.status === "sending") return;
    setChecking(Boolean(draft?.attempt));
    const outcome = await drafts.send(target);
    setChecking(false);
    if (outcome.status === "posted") return;

    const isShown = navigation.isFocused() && drafts.get(target)?.error === outcome.message;
    if (!isShown || outcome.message === NO_PERMISSION) showToast(outcome.message, "error");
    else AccessibilityInfo.announceForAccessibility(outcome.message);
  }

  return { send, checking };
}
