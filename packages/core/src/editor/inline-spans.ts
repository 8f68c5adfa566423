import { MENTION } from "../text/mention";

export type SpanKind =
  | "plain"
  | "heading"
  | "emphasis"
  | "strong"
  | "code"
  | "link"
  | "list"
  | "quote"
  | "mention"
  | "reference";

export interface Span {
  kind: SpanKind;
  text: string;
}

interface Range {
  kind: SpanKind;
  start: number;
  end: number;
}

/** Tried in this order at each position. Null matches only to keep others from matching there. */
const PIECES: [SpanKind | "delimiter" | null, RegExp][] = [
  [null, /\\[!-/:-@[-`{-~]/],
  ["code", /`+/],
  ["link", /!?\[[^[\]]*\]\((?:[^()]|\([^()]*\))*\)/],
  ["link", /\b(?:https?:\/\/|www\.)[^\s<>`]*[^\s<>`.,;:!?)'"*_~]/],
  ["mention", MENTION],
  ["reference", /\B#\d+\b/],
  ["delimiter", /\*+|_+/],
];
const PIECE = new RegExp(PIECES.map(([, { source }]) => `(${source})`).join("|"), "g");

const isSpace = (character = " ") => /\s/.test(character);
const isPunctuation = (character = " ") => /[!-/:-@[-`{-~\u2010-\u2027]/.test(character);

/** CommonMark's flanking rule, for a run of `mark` that has `inside` on its emphasised side. */
function canEnclose(mark: string, inside: string | undefined, outside: string | undefined) {
  if (isSpace(inside)) return false;
  return isSpace(outside) || isPunctuation(outside) || (mark === "*" && !isPunctuation(inside));
}

/** Where the code span ends whose opening `ticks` end at `from`; -1 when it is never closed. */
function codeSpanEnd(line: string, ticks: string, from: number): number {
  for (let start = line.indexOf(ticks, from); start !== -1;) {
    let end = start + ticks.length;
    while (line[end] === "`") end++;
    if (end - start === ticks.length) return end;
    start = line.indexOf(ticks, end);
  }
  return -1;
}

/** Inner ranges come before those that hold them. */
function findRanges(line: string): Range[] {
  const ranges: Range[] = [];
  let openers: { mark: string; start: number; length: number }[] = [];

  function pairDelimiters(mark: string, start: number, end: number) {
    let from = start;
    while (from < end && canEnclose(mark, line[start - 1], line[end])) {
      let depth = openers.length - 1;
      while (depth >= 0 && openers[depth]!.mark !== mark) depth--;
      const opener = openers[depth];
      if (!opener) break;
      const used = Math.min(opener.length, end - from, 2);
      opener.length -= used;
      from += used;
      const kind = used === 2 ? "strong" : "emphasis";
      ranges.push({ kind, start: opener.start + opener.length, end: from });
      openers = openers.slice(0, opener.length === 0 ? depth : depth + 1);
    }
    if (from < end && canEnclose(mark, line[end], line[start - 1])) {
      openers.push({ mark, start: from, length: end - from });
    }
  }

  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(line); match; match = PIECE.exec(line)) {
    const [kind] = PIECES[match.indexOf(match[0], 1) - 1]!;
    const start = match.index;
    const end = kind === "code" ? codeSpanEnd(line, match[0], PIECE.lastIndex) : PIECE.lastIndex;
    if (kind === null || end === -1) continue;
    if (kind === "delimiter") pairDelimiters(line[start]!, start, end);
    else ranges.push({ kind, start, end });
    PIECE.lastIndex = end;
  }
  return ranges;
}

/** Splits one line's text into spans. What no inline syntax claims is of the kind `base`. */
export function inlineSpans(line: string, base: SpanKind): Span[] {
  const ranges = findRanges(line);
  if (ranges.length === 0) return [{ kind: base, text: line }];

  const kinds = Array<SpanKind>(line.length).fill(base);
  for (const { kind, start, end } of ranges.reverse()) kinds.fill(kind, start, end);
  const spans: Span[] = [];
  for (let start = 0, end = 1; end <= line.length; end++) {
    if (kinds[end] === kinds[start]) continue;
    spans.push({ kind: kinds[start]!, text: line.slice(start, end) });
    start = end;
  }
  return spans;
}
