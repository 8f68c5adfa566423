import { choicesOf, type NameFacet } from "@issue-client/core/list-criteria/facets";
import { BUILT_IN_VIEWS } from "@issue-client/core/list-criteria/list-view";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListFilter from "lucide-react-native/icons/list-filter";
import Pencil from "lucide-react-native/icons/pencil";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View, type ScrollViewInstance } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FilterBuilderSheet } from "@/components/filter-builder/filter-builder-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useViewPart, useViews } from "@/hooks/use-views";
import { KEEPS_FOCUS } from "@/lib/keeps-focus";

import { ExamplesSheet } from "./examples-sheet";
import { FacetSheet } from "./facet-sheet";
import { FilterChips } from "./filter-chips";
import { ListMenu } from "./list-menu";
import { Suggestions } from "./suggestions";
import { useSearchField } from "./use-search-field";

export function SearchBar({ onFocus }: { onFocus: () => void }) {
  const views = useViews();
  const field = useSearchField();
  const { text, caret, moveCaret } = field;
  const viewQuery = useViewPart(({ scope }) =>
    typeof scope === "number" ? "" : BUILT_IN_VIEWS[scope].query,
  );
  const showsViewQuery = viewQuery !== "" && text === "";
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.field}>
          <SearchField
            testID="search-input"
            label="Search issues"
            {...(showsViewQuery && {
              placeholder: "",
              trailing: (
                <IconButton
                  label={`Edit this view's query, ${viewQuery}`}
                  kind="bare"
                  tone="soft"
                  glyph={Pencil}
                  onPress={views.editScope}
                />
              ),
            })}
            value={text}
            selection={field.selection}
            onChangeText={field.type}
            onClear={() => field.replace("", 0)}
            onFocus={() => {
              onFocus();
              moveCaret(text.length);
            }}
            onBlur={() => moveCaret(undefined)}
            onSelectionChange={({ nativeEvent }) => {
              if (caret !== undefined) moveCaret(nativeEvent.selection.end);
            }}
            onSubmitEditing={field.submit}
          />
          {/* As a placeholder it would be cut off. */}
          {showsViewQuery && (
            <View testID="view-query" aria-hidden style={styles.viewQuery}>
              {viewQuery.split(" ").map((term) => (
                <Text
                  key={term}
                  variant="mono"
                  tone="soft"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {term}
                </Text>
              ))}
            </View>
          )}
        </View>
        <FilterButton />
        <MenuButton />
      </View>
      <Strip text={text} caret={caret} onTake={field.replace} />
    </View>
  );
}

interface StripProps {
  text: string;
  /** Undefined while the field lacks the focus. */
  caret: number | undefined;
  onTake: (query: string, caret: number) => void;
}

/** One line for suggestions and chips alike, so the results neither move nor hide. */
function Strip({ text, caret, onTake }: StripProps) {
  const views = useViews();
  const [sheet, setSheet] = useState<NameFacet | "examples" | null>(null);
  const [facet, setFacet] = useState<NameFacet>("label");
  const close = () => setSheet(null);
  const openFacet = (next: NameFacet) => {
    setFacet(next);
    setSheet(next);
  };

  // A chip that was turned on moves to the start, and suggestions begin there.
  const strip = useRef<ScrollViewInstance>(null);
  const narrowings = useViewPart((view) => view.chips.length + choicesOf(view).length);
  const typing = caret !== undefined;
  useEffect(() => void strip.current?.scrollTo({ x: 0 }), [narrowings, typing]);

  const suggestions = caret !== undefined && (
    <Suggestions
      text={text}
      caret={caret}
      onTake={onTake}
      onExamples={() => setSheet("examples")}
    />
  );
  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View {...KEEPS_FOCUS} style={styles.strip}>
          {text !== "" && suggestions}
          <FilterChips on onFacet={openFacet} />
          {/* After what is on, which says why an empty field shows only some of the issues. */}
          {text === "" && suggestions}
          <FilterChips on={false} onFacet={openFacet} />
        </View>
      </ScrollView>
      <FacetSheet facet={facet} visible={sheet === facet} onClose={close} />
      <ExamplesSheet visible={sheet === "examples"} onTake={views.setText} onClose={close} />
    </>
  );
}

function FilterButton() {
  const views = useViews();
  const [open, setOpen] = useState(false);
  function openBuilder() {
    // It counts what would be saved, and a half-typed value is saved as it stands.
    views.finishTyping();
    setOpen(true);
  }
  return (
    <>
      <IconButton label="Filter" glyph={ListFilter} onPress={openBuilder} />
      <FilterBuilderSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

function MenuButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="List actions" glyph={Ellipsis} onPress={() => setOpen(true)} />
      <ListMenu visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: theme.space.gutter,
    paddingRight: theme.space.gutter - 3,
  },
  field: { flex: 1, marginRight: 5 },
  viewQuery: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 38,
    right: theme.size.target,
    justifyContent: "center",
    pointerEvents: "none",
  },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: 2,
    paddingHorizontal: theme.space.gutter,
  },
}));
