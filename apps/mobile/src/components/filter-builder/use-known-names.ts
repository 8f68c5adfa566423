import { queryContext, type KnownName } from "@issue-client/core/query/context";
import type { NameField } from "@issue-client/core/query/filter";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** Read once, so that a sync never moves a row under the thumb. */
export function useKnownNames(field: NameField | undefined): KnownName[] | null {
  const session = useSession();
  const [names, setNames] = useState<KnownName[] | null>(null);
  useEffect(() => {
    if (field) void session.cache.ready.then(() => setNames(queryContext(session).names(field)));
  }, [session, field]);
  return names;
}
