import { useState } from "react";

import { useViewPart, useViews } from "@/hooks/use-views";

/** Where an edit ended. Platforms report the caret before, after or long after the text. */
export function caretAfterEdit(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shorter - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

/** The search text, with the caret that suggestions depend on. */
export function useSearchField() {
  const views = useViews();
  const text = useViewPart((view) => view.text);
  /** Undefined while the field lacks the focus. */
  const [caret, setCaret] = useState<number>();
  /** Imposed once, after a suggestion; a field whose selection is always controlled stutters. */
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function moveCaret(to: number | undefined) {
    setCaret(to);
    setSelection(undefined);
  }

  function edit(next: string, at: number) {
    views.setText(next, at);
    moveCaret(caret === undefined ? undefined : at);
  }

  return {
    text,
    caret,
    selection,
    moveCaret,
    type: (next: string) => edit(next, caretAfterEdit(text, next)),
    replace(next: string, at: number) {
      edit(next, at);
      if (at < next.length) setSelection({ start: at, end: at });
    },
    remember: () => views.recent.add(text),
  };
}
