import ListFilter from "lucide-react-native/icons/list-filter";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FilterBuilderSheet } from "@/components/filter-builder/filter-builder-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";

import { FilterChips } from "./filter-chips";
import { Suggestions } from "./suggestions";
import { useSearchField } from "./use-search-field";

/** In a browser, pressing a control would take the focus, and with it the keyboard, from the field. */
const KEEPS_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

export function SearchBar() {
  const { text, caret, selection, moveCaret, type, replace, remember } = useSearchField();
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.field}>
          <TextField
            testID="search-input"
            label="Search issues"
            hideLabel
            placeholder="Search issues"
            glyph={Search}
            value={text}
            selection={selection}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="search"
            onChangeText={type}
            onFocus={() => moveCaret(text.length)}
            onBlur={() => moveCaret(undefined)}
            onSelectionChange={({ nativeEvent }) => {
              if (caret !== undefined) moveCaret(nativeEvent.selection.end);
            }}
            onSubmitEditing={remember}
            trailing={
              text !== "" && (
                <IconButton
                  {...KEEPS_FOCUS}
                  label="Clear search"
                  kind="bare"
                  tone="soft"
                  glyph={X}
                  onPress={() => replace("", 0)}
                />
              )
            }
          />
        </View>
        <FilterButton />
      </View>
      {/* One line for suggestions and chips alike, so the results neither move nor hide. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View {...KEEPS_FOCUS} style={styles.strip}>
          {caret !== undefined && <Suggestions text={text} caret={caret} onTake={replace} />}
          <FilterChips />
        </View>
      </ScrollView>
    </View>
  );
}

function FilterButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Filter" glyph={ListFilter} onPress={() => setOpen(true)} />
      <FilterBuilderSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: theme.space.gutter,
    paddingRight: theme.space.gutter - 3,
    paddingBottom: theme.space.xs,
  },
  field: { flex: 1 },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: theme.space.gutter,
  },
}));
