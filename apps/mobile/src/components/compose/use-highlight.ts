import { catchUp, highlight, type Block } from "@issue-client/core/editor/highlight";
import { useEffect, useState } from "react";

/** The blocks of `text`. What a keystroke changes far below the caret follows over the next frames. */
export function useHighlight(text: string): Block[] {
  const [shown, setShown] = useState(() => ({ text, blocks: highlight(text) }));
  const current = shown.text === text ? shown : { text, blocks: highlight(text, shown.blocks) };
  if (current !== shown) setShown(current);

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const blocks = catchUp(shown.blocks);
      if (blocks !== shown.blocks) setShown({ text: shown.text, blocks });
    });
    return () => cancelAnimationFrame(frame);
  }, [shown]);

  return current.blocks;
}
