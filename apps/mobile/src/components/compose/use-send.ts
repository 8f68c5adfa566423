import { NO_PERMISSION } from "@issue-client/core/actions/write-failure";
import type { DraftTarget } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { goBack } from "@/lib/navigation";
import { useSession } from "@/state/session";
import { showToast } from "@/state/toast";

/** Sends a draft and tells how it went, also to a user who has left the composer meanwhile. */
export function useSend(target: DraftTarget) {
  const drafts = draftsOf(useSession());
  const navigation = useNavigation();
  const [checking, setChecking] = useState(false);

  async function send() {
    const draft = drafts.get(target);
    if (draft?.status === "sending") return;
    setChecking(Boolean(draft?.attempt));
    const outcome = await drafts.send(target);
    setChecking(false);
    const isOpen = navigation.isFocused();

    if (outcome.status === "failed") {
      const isShown = isOpen && drafts.get(target)?.error === outcome.message;
      if (!isShown || outcome.message === NO_PERMISSION) showToast(outcome.message, "error");
      else AccessibilityInfo.announceForAccessibility(outcome.message);
      return;
    }
    // What was posted is an earlier text, which the open composer explains.
    if (isOpen && outcome.draftKept) return;
    const done =
      target.issueNumber === null ? `Issue #${outcome.ref.number} created` : "Comment posted";
    if (outcome.notice) showToast(`${done}. ${outcome.notice}`, "error");
    else showToast(done);
    if (isOpen) goBack();
  }

  return { send, checking };
}
