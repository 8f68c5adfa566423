import { messageOf } from "@issue-client/core/api/error";
import { NO_CONTENT, type DraftContent, type DraftTarget } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { useSession } from "@/state/session";

/** The stored draft is what a composer shows. Only what a full disk refused is held in memory. */
export function useDraft(target: DraftTarget) {
  const drafts = draftsOf(useSession());
  const draft = useSelector(() => drafts.get(target));
  const [unsaved, setUnsaved] = useState<{ change: Partial<DraftContent>; error: string }>();
  const content: DraftContent = { ...(draft ?? NO_CONTENT), ...unsaved?.change };

  /** Whether all that was typed is now stored. */
  function edit(latest: Partial<DraftContent>): boolean {
    const change = { ...unsaved?.change, ...latest };
    try {
      drafts.edit(target, change);
      setUnsaved(undefined);
      return true;
    } catch (error) {
      setUnsaved({ change, error: messageOf(error) });
      return false;
    }
  }

  return { draft, content, edit, saveError: unsaved?.error };
}
