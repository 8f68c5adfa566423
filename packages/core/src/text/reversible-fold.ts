import { foldText } from "./fold";

/**
 * What turns folded text back into the original, in the order of the text. Each correction starts
 * with a number: the count of characters since the last one, times `KINDS`, plus its kind. One of
 * the kind `OTHER` goes on with the length of the folded form and the original.
 */
export type Corrections = (number | string)[];

/** The first kinds: each of these was folded to one space. */
const BREAKS = ["\n", "\r\n", "\n\n", "\r\n\r\n"];
const CAPITAL = BREAKS.length;
const OTHER = CAPITAL + 1;
const KINDS = OTHER + 1;

/** All that folding may change. It never changes other printable ASCII, or ideographs. */
const FOLDABLE = /[A-Z]|[^!-~\u3400-\u9fff]{2,}|[^ -~\u3400-\u9fff]/g;

/** `foldText`, with the means to undo it. One stored copy so serves both search and reading. */
export function foldReversibly(text: string): { folded: string; corrections: Corrections } {
  const corrections: Corrections = [];
  let end = 0;
  const folded = text.replace(FOLDABLE, (original: string, at: number) => {
    const gap = (at - end) * KINDS;
    const kind = original >= "A" && original <= "Z" ? CAPITAL : BREAKS.indexOf(original);
    const plain = kind === CAPITAL ? original.toLowerCase() : kind < 0 ? foldText(original) : " ";
    if (plain === original) return plain;
    if (kind < 0) corrections.push(gap + OTHER, plain.length, original);
    else corrections.push(gap + kind);
    end = at + original.length;
    return plain;
  });
  return { folded, corrections };
}

export function unfold(folded: string, corrections: Corrections): string {
  const pieces: string[] = [];
  let end = 0;
  for (let next = 0; next < corrections.length;) {
    const code = corrections[next++] as number;
    const kind = code % KINDS;
    const at = end + (code - kind) / KINDS;
    pieces.push(folded.slice(end, at));
    end = at + (kind === OTHER ? (corrections[next++] as number) : 1);
    if (kind === OTHER) pieces.push(corrections[next++] as string);
    else pieces.push(kind === CAPITAL ? folded[at]!.toUpperCase() : BREAKS[kind]!);
  }
  return pieces.join("") + folded.slice(end);
}
