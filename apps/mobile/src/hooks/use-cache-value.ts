import type { IssueCache } from "@issue-client/core/cache/cache";
import { useSelector } from "@legendapp/state/react";

import { useSession } from "@/state/session";

/**
 * Reads from the cache and follows its changes. The component renders when `read` gives another
 * value, so pick a primitive, or an object that the cache keeps.
 */
export function useCacheValue<Value>(read: (cache: IssueCache) => Value): Value {
  const { cache } = useSession();
  return useSelector(() => {
    cache.revision$.get();
    return read(cache);
  });
}
