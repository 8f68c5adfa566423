import type { Selection } from "@issue-client/core/editor/edits";
import type { Block } from "@issue-client/core/editor/highlight";

/** What the phone's and the browser's body fields both take. */
export interface BodyInputProps {
  text: string;
  blocks: Block[];
  /** Each new object focuses the field and selects that range. */
  placed: Selection | undefined;
  /** The dock grows over the caret when suggestions open. A phone's scroll view sees to that itself. */
  dockHeight: number;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSelect: (selection: Selection) => void;
  /** The props that a `TextInput` and a `textarea` have in common. */
  field: {
    "aria-label": string;
    readOnly: boolean;
    autoFocus: boolean;
    onFocus: () => void;
    onBlur: () => void;
  };
}
