import { suggest, type Suggestion, type Trigger } from "@issue-client/core/editor/suggestions";
import { logFault } from "@issue-client/core/faults";
import { startTransition, useEffect, useState } from "react";

import { useDirectoryValue } from "@/hooks/use-directory-value";
import { useSession } from "@/state/session";

const NONE: Suggestion[] = [];

export function useSuggestions(repoId: number, trigger: Trigger | null): Suggestion[] {
  const session = useSession();
  const [found, setFound] = useState<{ sign: string; suggestions: Suggestion[] }>();
  const sign = trigger?.sign;
  // These lists load on first use, and may arrive after the sign was typed.
  const offered = useDirectoryValue((directory) =>
    sign === ":" ? directory.emoji() : directory.collaborators(repoId),
  );
  const query = trigger?.query ?? "";

  useEffect(() => void session.directory.freshen(repoId), [session, repoId]);

  useEffect(() => {
    if (!sign) return;
    let current = true;
    suggest(session, repoId, { sign, query })
      .catch((error) => {
        logFault("suggesting", error);
        return NONE;
      })
      .then((suggestions) => current && startTransition(() => setFound({ sign, suggestions })));
    return () => {
      current = false;
    };
  }, [session, repoId, sign, query, offered]);

  return found && found.sign === sign ? found.suggestions : NONE;
}
