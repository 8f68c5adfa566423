import type { Drafts } from "@issue-client/core/drafts/drafts";
import type { Posted } from "@issue-client/core/drafts/finish";
import { useEffect, useEffectEvent } from "react";

/** Reports each draft that is posted from now on, or found to be posted after a lost reply. */
export function useOnPosted(drafts: Drafts, listener: (posted: Posted) => void): void {
  const onPosted = useEffectEvent(listener);
  useEffect(() => drafts.posted$.onChange(({ value }) => value && onPosted(value)), [drafts]);
}
