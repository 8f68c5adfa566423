import { useState } from "react";

import { useViewPart, useViews } from "@/hooks/use-views";

/**
 * Where an edit ended, and how many characters it put in. Platforms report the caret before, after
 * or long after the text.
 */
export function editBetween(before: string, after: string): { caret: number; added: number } {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shorter - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const caret = after.length - tail;
  return { caret, added: Array.from(after.slice(head, caret)).length };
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

  function edit(next: string, at: number, unfinished: boolean) {
    views.setText(next, unfinished ? at : undefined);
    moveCaret(caret === undefined ? undefined : at);
  }

  return {
    text,
    caret,
    selection,
    moveCaret,
    type(next: string) {
      const { caret: at, added } = editBetween(views.current().text, next);
      // What was pasted is whole.
      edit(next, at, added <= 1);
    },
    replace(next: string, at: number) {
      edit(next, at, next.charAt(at - 1) === ":");
      if (at < next.length) setSelection({ start: at, end: at });
    },
    submit() {
      views.finishTyping();
      views.recent.add(text);
    },
  };
}
