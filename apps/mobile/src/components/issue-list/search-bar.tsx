import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FilterBuilderSheet } from "@/components/filter-builder/filter-builder-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { KEEPS_FOCUS } from "@/lib/keeps-focus";

import { FilterChips } from "./filter-chips";
import { Suggestions } from "./suggestions";
import { useSearchField } from "./use-search-field";

export function SearchBar() {
  const { text, caret, selection, moveCaret, type, replace, remember } = useSearchField();
  // Else recent searches would hide why an empty field shows only some of the issues.
  const activeFirst = caret !== undefined && text === "";
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.field}>
          <SearchField
            testID="search-input"
            label="Search issues"
            value={text}
            selection={selection}
            onChangeText={type}
            onClear={() => replace("", 0)}
            onFocus={() => moveCaret(text.length)}
            onBlur={() => moveCaret(undefined)}
            onSelectionChange={({ nativeEvent }) => {
              if (caret !== undefined) moveCaret(nativeEvent.selection.end);
            }}
            onSubmitEditing={remember}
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
          {activeFirst && <FilterChips only="on" />}
          {caret !== undefined && <Suggestions text={text} caret={caret} onTake={replace} />}
          <FilterChips only={activeFirst ? "off" : undefined} />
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
