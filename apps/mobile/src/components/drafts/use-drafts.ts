import type { Draft } from "@issue-client/core/drafts/draft";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { useSelector } from "@legendapp/state/react";

import { useSession } from "@/state/session";

/** Renders again at each keystroke of any draft, so where a number will do, use `useDraftCount`. */
export function useDrafts(): Draft[] {
  const drafts = draftsOf(useSession());
  return useSelector(() => drafts.list());
}

export function useDraftCount(): number {
  const drafts = draftsOf(useSession());
  return useSelector(() => drafts.list().length);
}
