import { watchCount, type MatchCount } from "@issue-client/core/list-results/counts";
import type { Criteria } from "@issue-client/core/list-criteria/list-view";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** How many cached items match, kept up to date. Null until the first count is in. */
export function useMatchCount(criteria: Criteria): MatchCount | null {
  const session = useSession();
  const [matches, setMatches] = useState<MatchCount | null>(null);
  // Callers build their criteria anew on each render, so the effect follows their content.
  const json = JSON.stringify(criteria);
  useEffect(() => watchCount(session, JSON.parse(json), setMatches), [session, json]);
  return matches;
}

export function useUnreadCount(criteria: Criteria): number | undefined {
  return useMatchCount({ ...criteria, chips: [...criteria.chips, "unread"] })?.count;
}
