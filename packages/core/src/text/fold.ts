export interface MatchRange {
  start: number;
  end: number;
}

/** Accented Latin and Greek letters, invisible marks, curly quotes and full-width ASCII. */
const VARIANTS =
  // oxlint-disable-next-line no-misleading-character-class -- each mark is folded by itself
  /[\u00ad\u00df-\u024f\u0300-\u03ce\u1e00-\u1fff\u200b\u2018-\u201f\ufe0e\ufe0f\uff01-\uff5e]/g;
// oxlint-disable-next-line no-misleading-character-class -- each mark is dropped by itself
const IGNORED = /[\u00ad\u0300-\u036f\u200b\ufe0e\ufe0f]/g;
const WHITE_SPACE = /\s{2,}|[^\S ]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** A cache of `plainForm`, seeded with the letters that Unicode cannot decompose. */
const plainForms = new Map([
  ...Object.entries({ ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ħ: "h", ı: "i", ς: "σ" }),
  ...Array.from("‘’‚‛", (quote) => [quote, "'"] as const),
  ...Array.from("“”„‟", (quote) => [quote, '"'] as const),
]);

function plainForm(letter: string): string {
  let plain = plainForms.get(letter);
  if (plain === undefined) {
    const code = letter.charCodeAt(0);
    const base =
      code > 0xff00
        ? String.fromCharCode(code - FULL_WIDTH_OFFSET)
        : letter.normalize("NFD").replace(IGNORED, "");
    plain = plainForms.get(base) ?? base;
    plainForms.set(letter, plain);
  }
  return plain;
}

/** Text as search compares it: without case, Latin accents or curly quotes, and with single spaces. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(VARIANTS, plainForm).replace(WHITE_SPACE, " ");
}

/** A word or phrase as it is looked for in folded text. */
export function foldTerm(term: string): string {
  return foldText(term).trim();
}

/**
 * Where the terms occur, as offsets into `text`: in order, with overlapping matches joined. Only the
 * first `limit` occurrences are looked at.
 */
export function findMatches(
  text: string,
  terms: readonly string[],
  limit = Infinity,
): MatchRange[] {
  if (terms.length === 0) return [];
  const folded = foldText(text);
  const found: MatchRange[] = [];
  for (const term of terms.map(foldTerm)) {
    let at = term === "" ? -1 : folded.indexOf(term);
    for (let left = limit; at >= 0 && left > 0; left--) {
      found.push({ start: at, end: at + term.length });
      at = folded.indexOf(term, at + term.length);
    }
  }
  if (found.length === 0) return found;

  found.sort((a, b) => a.start - b.start).splice(limit);
  const origins = originsOf(
    text,
    found.reduce((last, { end }) => Math.max(last, end), 0),
  );
  const ranges: MatchRange[] = [];
  for (const match of found) {
    const start = origins[match.start]!;
    const end = Math.max(origins[match.end]!, origins[match.end - 1]! + 1);
    const last = ranges[ranges.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}

/** For each offset in the folded text up to `last`, the offset in `text` that it came from. */
function originsOf(text: string, last: number): number[] {
  const origins: number[] = [];
  let afterSpace = false;
  for (let at = 0; at < text.length && origins.length <= last; at++) {
    const code = text.charCodeAt(at);
    const folded = isOneLetter(code) ? "x" : foldText(text[at]!);
    if (folded === "" || (folded === " " && afterSpace)) continue;
    afterSpace = folded === " ";
    for (let left = folded.length; left > 0; left--) origins[origins.length] = at;
  }
  origins.push(text.length);
  return origins;
}

/** Printable ASCII, the East Asian scripts and emoji always fold to as many characters. */
function isOneLetter(code: number): boolean {
  return (code > 0x20 && code < 0x7f) || (code > 0x3000 && code < 0xe000);
}
