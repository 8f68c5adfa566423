import { suggest, type Suggestion, type Trigger } from "@issue-client/core/editor/suggestions";
import { useSelector } from "@legendapp/state/react";
import { startTransition, useEffect, useState } from "react";

import { useSession } from "@/state/session";

const NONE: Suggestion[] = [];

export function useSuggestions(repoId: number, trigger: Trigger | null): Suggestion[] {
  const session = useSession();
  const directoryRevision = useSelector(session.directory.revision$);
  const [found, setFound] = useState<{ sign: string; suggestions: Suggestion[] }>();
  const sign = trigger?.sign;
  const query = trigger?.query ?? "";

  useEffect(() => void session.directory.freshen(repoId), [session, repoId]);

  useEffect(() => {
    if (!sign) return;
    let current = true;
    suggest(session, repoId, { sign, query })
      .catch(() => NONE)
      .then((suggestions) => current && startTransition(() => setFound({ sign, suggestions })));
    return () => {
      current = false;
    };
  }, [session, repoId, sign, query, directoryRevision]);

  return found && found.sign === sign ? found.suggestions : NONE;
}
