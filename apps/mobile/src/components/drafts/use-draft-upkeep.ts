import { draftsOf } from "@issue-client/core/drafts/drafts";
import type { Session } from "@issue-client/core/session/client";
import { useEffect } from "react";
import { AppState } from "react-native";

import { openIssue } from "@/lib/navigation";
import { showToast } from "@/state/toast";

import { useOnPosted } from "./use-on-posted";

/** What drafts need whichever screen is open. */
export function useDraftUpkeep(session: Session): void {
  const drafts = draftsOf(session);

  // Timers stop in the background, where the system may end the app without a word.
  useEffect(() => {
    const appState = AppState.addEventListener("change", drafts.flush);
    return () => appState.remove();
  }, [drafts]);

  useOnPosted(drafts, ({ ref: { repoId, number }, commentId, notice, draftKept }) => {
    if (draftKept) return showToast("The text from before your edit was posted");
    if (commentId !== null) return showToast("Comment posted");
    // The list lacks the new issue under a filter, or when its repository is excluded from sync.
    const repoName = session.cache.repository(repoId)?.fullName;
    const open = repoName
      ? { label: "View", onPress: () => openIssue({ repoName, number }) }
      : undefined;
    const created = `Issue #${number} created`;
    showToast(notice ? `${created}. ${notice}` : created, notice ? "error" : "info", open);
  });
}
