import type { Directory } from "@issue-client/core/sync/sync";
import { useSelector } from "@legendapp/state/react";

import { useSession } from "@/state/session";

/** Reads the synced labels, collaborators or emoji, and follows their changes. */
export function useDirectoryValue<Value>(read: (directory: Directory) => Value): Value {
  const { directory } = useSession();
  return useSelector(() => {
    directory.revision$.get();
    return read(directory);
  });
}
