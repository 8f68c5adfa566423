export interface Selection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: Selection;
}

export type Tool = "bold" | "italic" | "code" | "link" | "list" | "mention" | "reference" | "emoji";

/** Puts the three parts in place of `range`, and selects the middle one. */
export function splice(
  text: string,
  range: Selection,
  before: string,
  selected = "",
  after = "",
): EditorState {
  const start = range.start + before.length;
  return {
    text: text.slice(0, range.start) + before + selected + after + text.slice(range.end),
    selection: { start, end: start + selected.length },
  };
}

/** Marks beside white space are not Markdown, and a double tap often selects a trailing space. */
function trimmed({ text, selection: { start, end } }: EditorState): Selection {
  const selected = text.slice(start, end);
  const from = end - selected.trimStart().length;
  return { start: from, end: from + selected.trim().length };
}

function toggleMarks(state: EditorState, mark: string): EditorState {
  const { text } = state;
  const { start, end } = trimmed(state);
  const inner = text.slice(start, end);
  const size = mark.length;
  if (text.endsWith(mark, start) && text.startsWith(mark, end)) {
    return splice(text, { start: start - size, end: end + size }, "", inner);
  }
  const bare = inner.slice(size, -size);
  if (bare && inner === mark + bare + mark && !bare.includes(mark)) {
    return splice(text, { start, end }, "", bare);
  }
  return splice(text, { start, end }, mark, inner, mark);
}

function italic(state: EditorState): EditorState {
  const { text } = state;
  const range = trimmed(state);
  let { start, end } = range;
  while (text[start - 1] === "*" && text[end] === "*") [start, end] = [start - 1, end + 1];
  // Asterisks come in pairs for bold, so an odd one is italic.
  if ((range.start - start) % 2 === 1) return toggleMarks(state, "*");
  // Underscores do not emphasise inside a word.
  const isInWord = isLetter(text.charAt(start - 1)) || isLetter(text.charAt(end));
  if (!isInWord) return toggleMarks(state, "_");
  return splice(text, range, "*", text.slice(range.start, range.end), "*");
}

/** Or a digit. Past ASCII it errs towards yes, since asterisks work beside anything. */
const isLetter = (character: string) => /[A-Za-z0-9]|[^\s -~]/.test(character);

/** The whole lines that the selection touches, without the last one's line break. */
function selectedLines({ text, selection: { start, end } }: EditorState): Selection {
  const lineBreak = text.indexOf("\n", end > start ? end - 1 : end);
  return {
    start: start === 0 ? 0 : text.lastIndexOf("\n", start - 1) + 1,
    end: lineBreak === -1 ? text.length : lineBreak,
  };
}

function code(state: EditorState): EditorState {
  const { start, end } = trimmed(state);
  if (!state.text.slice(start, end).includes("\n")) return toggleMarks(state, "`");
  const lines = selectedLines(state);
  return splice(state.text, lines, "```\n", state.text.slice(lines.start, lines.end), "\n```");
}

function link(state: EditorState): EditorState {
  const range = trimmed(state);
  const inner = state.text.slice(range.start, range.end);
  return inner === "" || /^https?:\/\/\S+$/.test(inner)
    ? splice(state.text, range, "[", "", `](${inner || "url"})`)
    : splice(state.text, range, `[${inner}](`, "url", ")");
}

function list(state: EditorState): EditorState {
  const { text, selection } = state;
  const range = selectedLines(state);
  const lines = text.slice(range.start, range.end).split("\n");
  const isItem = (line: string) => /^\s*[-*+] /.test(line);
  const isGap = (line: string) => lines.length > 1 && line.trim() === "";
  const isList = lines.every((line) => isItem(line) || isGap(line));
  const toggle = (line: string) => {
    if (isList) return line.replace(/[-*+] /, "");
    return isItem(line) || isGap(line) ? line : line.replace(/^\s*/, "$&- ");
  };
  const edited = splice(text, range, "", lines.map(toggle).join("\n"));
  if (selection.start !== selection.end) return edited;
  const caret = Math.max(range.start, selection.start + edited.text.length - text.length);
  return { text: edited.text, selection: { start: caret, end: caret } };
}

/** Starts a suggestion, taking any selected text as what was typed after `sign`. */
function trigger(state: EditorState, sign: string): EditorState {
  const range = trimmed(state);
  const gap = /[^\s([]/.test(state.text.charAt(range.start - 1)) ? " " : "";
  return splice(state.text, range, gap + sign + state.text.slice(range.start, range.end));
}

const TOOLS: Record<Tool, (state: EditorState) => EditorState> = {
  bold: (state) => toggleMarks(state, "**"),
  italic,
  code,
  link,
  list,
  mention: (state) => trigger(state, "@"),
  reference: (state) => trigger(state, "#"),
  emoji: (state) => trigger(state, ":"),
};

export function applyTool(state: EditorState, tool: Tool): EditorState {
  return TOOLS[tool](state);
}
