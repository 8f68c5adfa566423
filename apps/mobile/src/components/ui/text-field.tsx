import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ComponentProps, type ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors } from "@/constants/theme";

import { Icon, type Glyph } from "./icon";
import { InSheetContext } from "./sheet";
import { Text } from "./text";

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, "style"> {
  label: string;
  /** For a search field, whose glyph and placeholder say what it is. */
  hideLabel?: boolean;
  error?: string | null;
  glyph?: Glyph;
  trailing?: ReactNode;
}

// The sheet's own input lifts the sheet over the keyboard, but throws on web.
const SheetInput = (Platform.OS === "web" ? TextInput : BottomSheetTextInput) as typeof TextInput;

export function TextField({
  label,
  hideLabel,
  error,
  glyph,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inSheet = use(InSheetContext);
  const Input = inSheet ? SheetInput : TextInput;
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" tone="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {glyph && <Icon glyph={glyph} size={16} tone="secondary" />}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondary}
          selectionColor={colors.blue}
          {...props}
          // A browser scrolls to a focused field, which displaces a sheet that is still sliding in.
          autoFocus={props.autoFocus && !(inSheet && Platform.OS === "web")}
          style={INPUT}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="red">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingVertical: 8,
  paddingRight: 12,
  fontSize: 16,
  color: colors.text,
};

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingLeft: 12,
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  focused: { borderColor: theme.colors.secondary },
  invalid: { borderColor: theme.colors.redFill },
}));
