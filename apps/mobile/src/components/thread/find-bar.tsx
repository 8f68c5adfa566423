import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";

import type { Find } from "./use-find";

export function FindBar({ find }: { find: Find }) {
  return (
    <>
      <FindControls find={find} />
      {find.onlyHidden && (
        <Text variant="small" tone="secondary" style={styles.note}>
          The match is in hidden text, such as an HTML comment or a link’s address.
        </Text>
      )}
    </>
  );
}

function FindControls({ find }: { find: Find }) {
  const { text, count, position } = find;
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label="Text to find"
          glyph={undefined}
          placeholder="Find in thread"
          value={text ?? ""}
          onChangeText={find.setText}
          onSubmitEditing={() => find.step(1)}
          // Opened by a search, it must not cover the match with the keyboard.
          autoFocus={text === ""}
          trailing={
            count !== null && (
              <Text
                testID="find-count"
                aria-live="polite"
                variant="mono"
                tone="secondary"
                style={styles.count}
              >
                {count === 0 ? "None" : `${position + 1}/${count}`}
              </Text>
            )
          }
        />
      </View>
      <IconButton
        kind="bare"
        label="Previous match"
        glyph={ChevronUp}
        disabled={!count}
        onPress={() => find.step(-1)}
      />
      <IconButton
        kind="bare"
        label="Next match"
        glyph={ChevronDown}
        disabled={!count}
        onPress={() => find.step(1)}
      />
      <IconButton kind="bare" label="Stop finding" glyph={X} onPress={() => find.setText(null)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: theme.space.gutter,
    paddingRight: theme.space.gutter - 3,
    paddingBottom: theme.space.sm,
  },
  note: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.sm },
  field: { flex: 1 },
  count: { paddingRight: 12 },
}));
