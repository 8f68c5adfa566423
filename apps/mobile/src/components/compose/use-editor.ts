import {
  applyTool,
  type EditorState,
  type Selection,
  type Tool,
} from "@issue-client/core/editor/edits";
import {
  acceptSuggestion,
  triggerAt,
  type Suggestion,
} from "@issue-client/core/editor/suggestions";
import { useState } from "react";

import { useHighlight } from "./use-highlight";
import { useSuggestions } from "./use-suggestions";

/** Joins the body field to the keyboard row. */
export function useEditor(
  repoId: number,
  text: string,
  onChangeText: (text: string) => void,
  onBlur: () => void,
) {
  const blocks = useHighlight(text);
  const [selection, setSelection] = useState<Selection>({ start: text.length, end: text.length });
  const [placed, setPlaced] = useState<Selection>();
  const [focused, setFocused] = useState(false);
  const state = { text, selection };
  const trigger = focused ? triggerAt(state) : null;
  const suggestions = useSuggestions(repoId, trigger);

  // A browser reports the selection twice for each key.
  function onSelect(next: Selection) {
    if (next.start === selection.start && next.end === selection.end) return;
    setSelection(next);
    // Or the field would select it again on coming back from Preview.
    setPlaced(undefined);
  }

  function replace(next: EditorState) {
    onChangeText(next.text);
    setSelection(next.selection);
    setPlaced(next.selection);
  }

  return {
    input: { text, blocks, placed, onChangeText, onSelect },
    focus: {
      onFocus: () => setFocused(true),
      onBlur() {
        setFocused(false);
        onBlur();
      },
    },
    typed: trigger ? trigger.sign + trigger.query : "",
    suggestions,
    onTool: (tool: Tool) => replace(applyTool(state, tool)),
    onSuggestion: (suggestion: Suggestion) => replace(acceptSuggestion(state, suggestion)),
  };
}
