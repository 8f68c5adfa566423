import type { Block, Flavor } from "@issue-client/core/markdown/ast";
import { openDocument, type Parse } from "@issue-client/core/markdown/document";
import { useEffect, useMemo, useState } from "react";

import { useSession } from "@/state/session";

/** A text's first blocks at once, and all of them when the rest has been parsed. */
export function useBlocks(text: string, flavor?: Flavor): Block[] {
  const { clock } = useSession();
  const document = useMemo(() => openDocument(text, flavor), [text, flavor]);
  const [finished, setFinished] = useState<{ document: Parse; blocks: Block[] }>();
  const { blocks } = finished?.document === document ? finished : document;
  useEffect(() => {
    void document.finish(clock).then(() => {
      if (document.blocks !== blocks) setFinished({ document, blocks: document.blocks });
    });
  }, [document, blocks, clock]);
  return blocks;
}
