import type { NameCount } from "@issue-client/core/search-index/names";
import type { NameField } from "@issue-client/core/filter/filter";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** Read once, so that a sync never moves a row under the thumb. */
export function useKnownNames(field: NameField | undefined): NameCount[] | null {
  const session = useSession();
  const [names, setNames] = useState<NameCount[] | null>(null);
  useEffect(() => {
    const { cache } = session;
    if (field) void cache.ready.then(() => cache.countNames(field)).then(setNames);
  }, [session, field]);
  return names;
}
