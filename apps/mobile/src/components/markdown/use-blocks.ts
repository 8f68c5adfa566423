import type { Block, Flavor } from "@issue-client/core/markdown/ast";
import { openDocument } from "@issue-client/core/markdown/document";
import { useMemo, useSyncExternalStore } from "react";

import { useSession } from "@/state/session";

/** A text's first blocks at once, and all of them when the rest has been parsed. */
export function useBlocks(text: string, flavor?: Flavor): Block[] {
  const { clock } = useSession();
  const document = useMemo(() => openDocument(text, flavor), [text, flavor]);
  const subscribe = (notify: () => void) => {
    void document.finish(clock).then(notify);
    return () => {};
  };
  return useSyncExternalStore(subscribe, () => document.blocks);
}
