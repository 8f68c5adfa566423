import type { Block } from "@issue-client/core/editor/highlight";
import { memo, useEffect, useRef, type ComponentRef } from "react";
import { Text, TextInput } from "react-native";

import { colors } from "@/constants/theme";

import type { BodyInputProps } from "./body-input-props";
import { EDITOR_LINE_HEIGHT, EDITOR_MIN_HEIGHT, EDITOR_TYPE, SPAN_STYLES } from "./editor-look";

/** A phone's text field takes its text as styled children. */
export function BodyInput({
  blocks,
  placed,
  placeholder,
  onChangeText,
  onSelect,
  field,
}: BodyInputProps) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  // A controlled `selection` would fight the keyboard, so it is set only after the app's own edits.
  useEffect(() => {
    if (!placed) return;
    input.current?.focus();
    input.current?.setSelection(placed.start, placed.end);
  }, [placed]);

  return (
    <TextInput
      ref={input}
      testID="compose-body"
      {...field}
      multiline
      scrollEnabled={false}
      placeholder={placeholder}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.blue}
      keyboardAppearance="dark"
      style={INPUT}
      onChangeText={onChangeText}
      onSelectionChange={({ nativeEvent }) => onSelect(nativeEvent.selection)}
    >
      <Text>
        {blocks.map((block) => (
          <BlockText key={block.key} block={block} />
        ))}
      </Text>
    </TextInput>
  );
}

const BlockText = memo(function BlockText({ block }: { block: Block }) {
  return block.spans.map(({ kind, text }, position) =>
    kind === "plain" ? (
      text
    ) : (
      <Text key={position} style={SPAN_STYLES[kind]}>
        {text}
      </Text>
    ),
  );
});

const INPUT = {
  ...EDITOR_TYPE,
  flexGrow: 1,
  minHeight: EDITOR_MIN_HEIGHT,
  lineHeight: EDITOR_LINE_HEIGHT,
  padding: 0,
  textAlignVertical: "top",
} as const;
