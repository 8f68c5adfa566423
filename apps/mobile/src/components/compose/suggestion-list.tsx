import type { Suggestion } from "@issue-client/core/editor/suggestions";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { Image } from "expo-image";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { titleText } from "@/components/ui/title-text";
import { Touchable } from "@/components/ui/touchable";
import { theme } from "@/constants/theme";

interface SuggestionListProps {
  /** The word that they complete. */
  typed: string;
  suggestions: Suggestion[];
  onChoose: (suggestion: Suggestion) => void;
}

/** The half row shows that the list scrolls. */
const VISIBLE_ROWS = 3.5;

export function SuggestionList({ typed, suggestions, onChoose }: SuggestionListProps) {
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  return (
    <View style={styles.frame(Math.min(suggestions.length, VISIBLE_ROWS))}>
      <LegendList
        ref={list}
        data={suggestions}
        extraData={onChoose}
        keyExtractor={({ insert }) => insert}
        estimatedItemSize={theme.size.target}
        maintainVisibleContentPosition={false}
        drawDistance={theme.size.target}
        recycleItems
        keyboardShouldPersistTaps="always"
        style={FILL}
        renderItem={({ item }) => (
          <Touchable
            testID="editor-suggestion"
            feedback="highlight"
            style={styles.row}
            onPress={() => onChoose(item)}
          >
            {item.imageUrl && (
              <Image
                source={item.imageUrl}
                recyclingKey={item.imageUrl}
                accessibilityLabel=""
                style={EMOJI}
              />
            )}
            <Text variant="monoStrong" numberOfLines={1} style={styles.label}>
              {item.label}
            </Text>
            <Text variant="small" tone="soft" numberOfLines={1} style={styles.detail}>
              {titleText(item.detail ?? "", undefined, 13)}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const FILL = { flex: 1 };
const EMOJI = { width: 22, height: 22 };

const styles = StyleSheet.create(({ colors, size, space }) => ({
  frame: (rows: number) => ({
    height: rows * size.target + 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  }),
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  detail: { flex: 1 },
}));
