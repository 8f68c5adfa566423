import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";

import { KEEPS_FOCUS } from "@/lib/keeps-focus";

import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** For when clearing is more than changing the text to nothing. */
  onClear?: () => void;
}

/** Takes text exactly as it is typed. Its label shows as the placeholder. */
export function SearchField({ onClear, ...props }: SearchFieldProps) {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      glyph={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      trailing={
        props.value !== "" && (
          <IconButton
            {...KEEPS_FOCUS}
            label="Clear search"
            kind="bare"
            tone="soft"
            glyph={X}
            onPress={onClear ?? (() => props.onChangeText(""))}
          />
        )
      }
      {...props}
    />
  );
}
