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
  /** The frame that the caret waits for. Until then the field reports places of its own making. */
  const placing = useRef<number>(undefined);

  function stopPlacing() {
    if (placing.current !== undefined) cancelAnimationFrame(placing.current);
    placing.current = undefined;
  }

  // A controlled `selection` would fight the keyboard, so it is set only after the app's own edits.
  // Android runs a frame's commands before it mounts that frame's text, and would fit the selection
  // to the old text. The edit may just miss the next frame, so the caret waits for two.
  useEffect(() => {
    if (!placed) return;
    input.current?.focus();
    placing.current = requestAnimationFrame(() => {
      placing.current = requestAnimationFrame(() => {
        placing.current = undefined;
        input.current?.setSelection(placed.start, placed.end);
      });
    });
    return stopPlacing;
  }, [placed]);

  return (
    <TextInput
      ref={input}
      testID="compose-body"
      {...field}
      multiline
      smartInsertDelete={false}
      scrollEnabled={false}
      placeholder={placeholder}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.blue}
      keyboardAppearance="dark"
      style={INPUT}
      onChangeText={(text) => {
        stopPlacing();
        onChangeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        if (placing.current === undefined) onSelect(nativeEvent.selection);
      }}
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
