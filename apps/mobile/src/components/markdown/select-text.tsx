import { Platform, TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Sheet, SheetScroll } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import { usePlainWords } from "./use-plain-words";

interface SelectTextProps {
  /** A post's Markdown. */
  text: string;
  visible: boolean;
  onClose: () => void;
}

/** A post as one plain text, of which any part can be selected. In a thread, a phone stops at a paragraph. */
export function SelectTextSheet({ text, visible, onClose }: SelectTextProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Select text" size="tall">
      <SheetScroll>
        <Words text={text} />
      </SheetScroll>
    </Sheet>
  );
}

function Words({ text }: { text: string }) {
  const words = usePlainWords(text) ?? "";
  return (
    <View testID="selectable-text" style={styles.frame}>
      {Platform.OS === "ios" ? (
        // There a `Text` can only be copied whole, but a field has handles.
        <TextInput
          aria-label="Text of the post"
          readOnly
          multiline
          scrollEnabled={false}
          value={words}
          style={styles.field}
        />
      ) : (
        <Text selectable>{words}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  frame: { paddingHorizontal: 14 },
  field: { padding: 0, fontSize: 16, lineHeight: 23, color: colors.text },
}));
