import { useSelector } from "@legendapp/state/react";
import { useKeepAwake } from "expo-keep-awake";

import { useSyncState } from "@/hooks/use-sync-state";
import { useSession } from "@/state/session";

/**
 * A first sync or a rebuilt index can take minutes, and a phone that locks suspends the app. The
 * screen may still go dark while sync only waits, for the network or for GitHub's limit.
 */
export function KeepAwakeWhileFilling() {
  const { cache } = useSession();
  const rebuilding = useSelector(() => cache.rebuilt$.get() !== null);
  const firstSync = useSyncState(
    ({ running, progress, offline, pausedUntil }) =>
      running && progress !== null && !offline && pausedUntil === null,
  );
  return rebuilding || firstSync ? <Awake /> : null;
}

function Awake() {
  // A browser may refuse the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
