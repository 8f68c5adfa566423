import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";

/** Lines up fields, prose and buttons with a sheet's title. A fixed one is outside what scrolls. */
export function SheetForm({ fixed, children }: { fixed?: boolean; children: ReactNode }) {
  return <View style={[styles.form, fixed && styles.fixed]}>{children}</View>;
}

interface ConfirmSheetProps extends Pick<SheetProps, "visible" | "onClose" | "title"> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      <SheetForm>
        <Text tone="soft">{message}</Text>
        <Button
          kind="danger"
          label={confirmLabel}
          onPress={() => {
            sheet.onClose();
            onConfirm();
          }}
        />
        <Button label="Cancel" onPress={sheet.onClose} />
      </SheetForm>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  form: { gap: 12, paddingHorizontal: 14, paddingVertical: theme.space.xs },
  fixed: { paddingHorizontal: theme.space.gutter },
}));
