import { NO_CONTENT, type DraftContent, type DraftTarget } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { useSelector } from "@legendapp/state/react";
import { useEffect } from "react";

import { useSession } from "@/state/session";
import { showToast } from "@/state/toast";

/** The draft that a composer shows. Closing the composer stores what was typed last. */
export function useDraft(target: DraftTarget) {
  const drafts = draftsOf(useSession());
  const draft = useSelector(() => drafts.get(target));
  const saveError = useSelector(() => drafts.saveError());

  useEffect(() => {
    void drafts.lookForPosted();
    return () => {
      drafts.flush();
      const refusal = drafts.saveError();
      if (refusal) showToast(`Draft not saved. ${refusal}`, "error");
    };
  }, [drafts]);

  return {
    draft,
    content: draft ?? NO_CONTENT,
    saveError,
    edit: (change: Partial<DraftContent>) => drafts.edit(target, change),
    flush: drafts.flush,
  };
}
