import type { Env, StateBlock, Token } from "markdown-it";

import { CELL_LIMIT, ELEMENT_LINE_LIMIT, NESTING_LIMIT } from "./limits";
import { markdownIt } from "./markdown-it";

/** About how many tokens, or lines, are found at a time. */
const BATCH = 500;
/** A cell takes three, and its share of its row at most two more. */
const TABLE_TOKENS = BATCH + 5 * CELL_LIMIT;

/** What the rules below keep while one text is read. */
interface Progress {
  /** The first line of the top-level element that is being read. */
  elementLine: number;
  /** The first line of the batch, and after a pause that of the next. */
  batchLine: number;
  quoteLooks: number;
}

const progressOf = (state: StateBlock) => state.env.progress as Progress;

/** Ends a call of the tokenizer between two top-level elements. */
function pause(state: StateBlock, line: number, end: number): boolean {
  if (state.level > 0) return false;
  const progress = progressOf(state);
  progress.elementLine = line;
  const size = Math.max(state.tokens.length, line - progress.batchLine);
  if (size < BATCH || state.afterReference) return false;
  progress.batchLine = line;
  state.line = end;
  return true;
}

/** markdown-it drops what lies past its own limit, so ours comes first and keeps the line. */
function tooDeep(state: StateBlock, line: number): boolean {
  if (state.level < NESTING_LIMIT) return false;
  const start = state.bMarks[line]! + state.tShift[line]!;
  state.push("plain", "", 0).content = state.src.slice(start, state.eMarks[line]);
  state.line = line + 1;
  return true;
}

/** Nothing pauses within an element, so one that is past its limit ends before `line`. */
function tooLong(state: StateBlock, line: number, _end: number, isLookAhead: boolean): boolean {
  if (!isLookAhead) return false;
  if (state.parentType === "table") return state.tokens.length > TABLE_TOKENS;
  const progress = progressOf(state);
  // A quote looks ahead over every line without a `>` that might continue it, so many short
  // quotes take quadratic time. Once that has used up its allowance, such a line ends the quote.
  const allowance = 2 * (ELEMENT_LINE_LIMIT + state.line);
  if (state.parentType === "blockquote" && progress.quoteLooks++ > allowance) return true;
  return line - progress.elementLine >= ELEMENT_LINE_LIMIT;
}

const { ruler } = markdownIt.block;
ruler.before("table", "pause", pause);
ruler.before("table", "too_deep", tooDeep);
ruler.before("table", "too_long", tooLong, { alt: ["paragraph", "list", "blockquote"] });

/** The block tokens of a text, in batches that each end with a whole top-level element. */
export function* structureOf(source: string, env: Env): Generator<Token[], void> {
  const text = source.replace(/\r\n?/g, "\n").replaceAll("\0", "\ufffd");
  const progress: Progress = { elementLine: 0, batchLine: 0, quoteLooks: 0 };
  const state = new markdownIt.block.State(text, markdownIt, Object.assign(env, { progress }), []);
  for (let line = -1; line < progress.batchLine;) {
    line = progress.batchLine;
    markdownIt.block.tokenize(state, line, state.lineMax);
    yield state.tokens.splice(0).filter(({ type }) => type !== "reference_definition");
  }
}
