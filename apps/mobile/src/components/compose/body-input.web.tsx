import type { Block } from "@issue-client/core/editor/highlight";
import { memo, useDeferredValue, useLayoutEffect, useRef, type CSSProperties } from "react";

import { colors } from "@/constants/theme";

import type { BodyInputProps } from "./body-input-props";
import { EDITOR_LINE_HEIGHT, EDITOR_MIN_HEIGHT, EDITOR_TYPE, SPAN_STYLES } from "./editor-look";

/** A textarea cannot style its text, so a transparent one lies over a highlighted copy. */
export function BodyInput({
  text,
  blocks,
  placed,
  dockHeight,
  placeholder,
  onChangeText,
  onSelect,
  field,
}: BodyInputProps) {
  const input = useRef<HTMLTextAreaElement>(null);
  const copy = useRef<HTMLDivElement>(null);
  const caretLine = useRef<HTMLDivElement>(null);
  // The copy is laid out in a task of its own: in a very long line it costs as much as the field.
  const copied = useDeferredValue(blocks);

  // As a controlled field, React would copy the whole text into the DOM at each keystroke.
  useLayoutEffect(() => {
    if (input.current && input.current.value !== text) input.current.value = text;
  }, [text]);

  useLayoutEffect(() => {
    if (!placed) return;
    input.current?.setSelectionRange(placed.start, placed.end);
    input.current?.focus();
  }, [placed]);

  useLayoutEffect(() => {
    if (!input.current?.matches(":focus") || !copy.current || !caretLine.current) return;
    caretLine.current.style.top = `${topOf(copy.current, input.current.selectionEnd)}px`;
    caretLine.current.scrollIntoView({ block: "nearest" });
  }, [dockHeight]);

  const reportSelection = ({ selectionStart, selectionEnd }: HTMLTextAreaElement) =>
    onSelect({ start: selectionStart, end: selectionEnd });

  return (
    <div style={FRAME}>
      <div ref={copy} aria-hidden data-testid="compose-highlight" style={COPY}>
        {text === "" && <div style={PLACEHOLDER}>{placeholder}</div>}
        {copied.map((block) => (
          <BlockText key={block.key} block={block} />
        ))}
      </div>
      <div ref={caretLine} style={CARET_LINE} />
      <textarea
        ref={input}
        data-testid="compose-body"
        {...field}
        aria-placeholder={placeholder}
        style={INPUT}
        onInput={({ currentTarget }) => {
          onChangeText(currentTarget.value);
          reportSelection(currentTarget);
        }}
        onSelect={({ currentTarget }) => reportSelection(currentTarget)}
      />
    </div>
  );
}

/** How far down in `element` the character before `offset` lies. */
function topOf(element: HTMLElement, offset: number): number {
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let rest = offset; rest > 0 && texts.nextNode();) {
    const { length } = texts.currentNode as Text;
    range.setStart(texts.currentNode, Math.min(rest, length) - 1);
    range.setEnd(texts.currentNode, Math.min(rest, length));
    rest -= length;
  }
  return Math.max(0, range.getBoundingClientRect().top - element.getBoundingClientRect().top);
}

const BlockText = memo(function BlockText({ block }: { block: Block }) {
  return (
    <div>
      {block.spans.map(({ kind, text }, position) =>
        kind === "plain" ? (
          text
        ) : (
          <span key={position} style={SPAN_STYLES[kind]}>
            {text}
          </span>
        ),
      )}
    </div>
  );
});

const FRAME: CSSProperties = { position: "relative", flexGrow: 1, minHeight: EDITOR_MIN_HEIGHT };

const TYPE: CSSProperties = {
  ...EDITOR_TYPE,
  lineHeight: `${EDITOR_LINE_HEIGHT}px`,
  whiteSpace: "pre-wrap",
  overflowWrap: "break-word",
  fontVariantLigatures: "none",
};

/** The spare lines keep the textarea, which is as tall as the copy, from ever scrolling by itself. */
const COPY: CSSProperties = { ...TYPE, paddingBottom: 2 * EDITOR_LINE_HEIGHT };

/** The browser's own placeholder is too faint on this page. */
const PLACEHOLDER: CSSProperties = { color: colors.secondary };

const CARET_LINE: CSSProperties = { position: "absolute", height: 2 * EDITOR_LINE_HEIGHT };

const INPUT: CSSProperties = {
  ...TYPE,
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  padding: 0,
  border: 0,
  resize: "none",
  overflow: "hidden",
  color: "transparent",
  background: "transparent",
  caretColor: colors.text,
};
