import type { IssueCache } from "@issue-client/core/cache/cache";
import { useSyncExternalStore } from "react";

import { useSession } from "@/state/session";

/**
 * Reads from the cache and follows its changes. `read` must give the same value while nothing
 * changed: a primitive, or an object that the cache keeps.
 */
export function useCacheValue<Value>(read: (cache: IssueCache) => Value): Value {
  const { cache } = useSession();
  const subscribe = (notify: () => void) => cache.revision$.onChange(notify);
  return useSyncExternalStore(subscribe, () => read(cache));
}
