import { foldText } from "./fold";

/** What turns folded text back into the original. A gap counts characters since the last entry. */
export type Corrections = [
  /**
   * For each run that was folded: its gap times `SHAPE_COUNT`, plus its shape. A run that has none
   * goes on with the length of its folded form, and the run itself.
   */
  runs: (number | string)[],
  /** For each stretch of spaces that was cut to one: its gap, and how many were dropped. */
  ...spaces: number[],
];

/** All that folding may change but spaces. It leaves other printable ASCII and ideographs alone. */
const FOLDABLE = /[^ -@[-~\u3400-\u9fff]+/g;

/** UTF-8 cannot hold one, so storage puts U+FFFD in its place. The corrections' JSON escapes it. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Nearly every run is one of these followed by a few capitals, and so needs only a number. */
const BREAKS = ["", "\n", "\r\n", "\n\n", "\r\n\r\n"];
const COMMON_RUN = /^([\r\n]*)([A-Z]{0,3})$/;
const CAPITAL_COUNTS = 4;
const SHAPE_COUNT = BREAKS.length * CAPITAL_COUNTS;
const NO_SHAPE = 0;

const commonRuns = new Map<string, { shape: number; plain: string }>();

function foldRun(run: string) {
  const [, lineBreak, capitals = ""] = COMMON_RUN.exec(run) ?? [];
  const kind = BREAKS.indexOf(lineBreak!);
  const shape = kind < 0 ? NO_SHAPE : kind * CAPITAL_COUNTS + capitals.length;
  const folded = { shape, plain: foldText(run) };
  if (shape !== NO_SHAPE) commonRuns.set(run, folded);
  return folded;
}

/** `foldText`, with the means to undo it. One stored copy then serves both search and reading. */
export function foldReversibly(text: string): { folded: string; corrections: Corrections } {
  const runs: Corrections[0] = [];
  let end = 0;
  const spaced = text.replace(FOLDABLE, (run: string, at: number) => {
    const { shape, plain } = commonRuns.get(run) ?? foldRun(run);
    if (plain === run && !LONE_SURROGATE.test(run)) return run;
    runs[runs.length] = (at - end) * SHAPE_COUNT + shape;
    if (shape === NO_SHAPE) runs.push(plain.length, run);
    end = at + run.length;
    return plain;
  });

  const corrections: Corrections = [runs];
  const pieces: string[] = [];
  end = 0;
  for (let at = spaced.indexOf("  "); at >= 0; at = spaced.indexOf("  ", end)) {
    const piece = spaced.slice(end, at + 1);
    for (end = at + 2; spaced[end] === " ";) end++;
    pieces.push(piece);
    corrections.push(piece.length, end - at - 1);
  }
  return { folded: end === 0 ? spaced : pieces.join("") + spaced.slice(end), corrections };
}

export function unfold(folded: string, [runs, ...spaces]: Corrections): string {
  const spaced = restoreSpaces(folded, spaces);
  const pieces: string[] = [];
  let end = 0;
  for (let next = 0; next < runs.length;) {
    const code = runs[next++] as number;
    const shape = code % SHAPE_COUNT;
    const at = end + (code - shape) / SHAPE_COUNT;
    pieces.push(spaced.slice(end, at));
    if (shape === NO_SHAPE) {
      end = at + (runs[next++] as number);
      pieces.push(runs[next++] as string);
    } else {
      const lineBreak = BREAKS[Math.floor(shape / CAPITAL_COUNTS)]!;
      const capitalsAt = lineBreak === "" ? at : at + 1;
      end = capitalsAt + (shape % CAPITAL_COUNTS);
      pieces.push(lineBreak, spaced.slice(capitalsAt, end).toUpperCase());
    }
  }
  return pieces.join("") + spaced.slice(end);
}

function restoreSpaces(folded: string, spaces: number[]): string {
  const pieces: string[] = [];
  let end = 0;
  for (let next = 0; next < spaces.length; next += 2) {
    pieces.push(folded.slice(end, (end += spaces[next]!)), " ".repeat(spaces[next + 1]!));
  }
  return pieces.join("") + folded.slice(end);
}
