import type { SyncState } from "@issue-client/core/sync/sync";
import { useSelector } from "@legendapp/state/react";

import { useSession } from "@/state/session";

/** Picks one primitive, so that a component renders only when that changes. */
export function useSyncState<Value extends string | number | boolean | null>(
  pick: (state: SyncState) => Value,
): Value {
  const { sync } = useSession();
  return useSelector(() => pick(sync.state$.get()));
}
