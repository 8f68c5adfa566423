/** Kinds of characters. A word is a run of one kind, but a `SINGLE`, such as 程 or 🎉, is a word alone. */
const SPACE = 0;
const SINGLE = 1;
const PUNCTUATION = 2;
const ASCII_LETTER_OR_DIGIT = 3;
const OTHER_ALPHABET = 4;

const ASCII_KINDS = Array.from({ length: 128 }, (_, code) => {
  if (code === 0x20) return SPACE;
  return /[a-z\d]/.test(String.fromCharCode(code)) ? ASCII_LETTER_OR_DIGIT : PUNCTUATION;
});

function kindOf(code: number): number {
  if (code < 0x80) return ASCII_KINDS[code]!;
  return code >= 0xc0 && code < 0x2000 ? OTHER_ALPHABET : SINGLE;
}

/** By hand, since a regular expression takes three times as long on Hermes. */
export function wordsOf(folded: string): string[] {
  const words: string[] = [];
  let start = 0;
  let run = SPACE;
  for (let at = 0, { length } = folded; at < length; at++) {
    const code = folded.charCodeAt(at);
    const kind = code < 0x80 ? ASCII_KINDS[code]! : kindOf(code);
    if (kind === run && (kind !== SINGLE || continues(run, code))) continue;
    if (run !== SPACE) words[words.length] = folded.slice(start, at);
    start = at;
    run = kind;
  }
  if (run !== SPACE) words[words.length] = start === 0 ? folded : folded.slice(start);
  return words;
}

/** The first place from `from` on where the text can be cut without cutting a word. */
export function endOfWord(folded: string, from: number): number {
  const run = kindOf(folded.charCodeAt(from - 1));
  let at = Math.min(from, folded.length);
  while (at < folded.length && continues(run, folded.charCodeAt(at))) at++;
  return at;
}

/** The word that has a character at `at`. */
export function wordAround(folded: string, at: number): string {
  const run = kindOf(folded.charCodeAt(at));
  let start = at;
  while (run !== SINGLE && start > 0 && kindOf(folded.charCodeAt(start - 1)) === run) start--;
  return folded.slice(start, endOfWord(folded, at + 1));
}

function continues(run: number, code: number): boolean {
  return kindOf(code) === run && (run !== SINGLE || (code & 0xfc00) === 0xdc00);
}

export function isSpelled(word: string): boolean {
  return kindOf(word.charCodeAt(0)) >= ASCII_LETTER_OR_DIGIT;
}

export function isPunctuation(word: string): boolean {
  return kindOf(word.charCodeAt(0)) === PUNCTUATION;
}

/**
 * The dictionary is divided into sections, so that a search reads only a part of it. A word's section
 * has one bit for each of these groups of characters that the word uses. Any word that holds "cat"
 * uses the groups of c, a and t, so only the sections with those three bits are searched for it.
 */
const GROUPS = ["e0123456789", "a", "iq", "oj", "tz", "rk", "nx", "sw", "lhvy", "cdfb", "umpg"];
const GROUP_BITS = Array.from({ length: 128 }, (_, code) => {
  const group = GROUPS.findIndex((letters) => letters.includes(String.fromCharCode(code)));
  return group < 0 ? 0 : 1 << group;
});

/** Punctuation is in no group. */
const PUNCTUATION_SECTION = 0;
export const NON_ASCII_SECTION = 1 << GROUPS.length;
export const WORD_SECTION_COUNT = NON_ASCII_SECTION + 1;

export function sectionOfWord(word: string): number {
  if (word.charCodeAt(0) > 0x7f) return NON_ASCII_SECTION;
  let section = 0;
  for (let at = word.length - 1; at >= 0; at--) section |= GROUP_BITS[word.charCodeAt(at)]!;
  return section;
}

/** A word of a search term, as it is looked for in a dictionary. */
export interface Piece {
  /** The word, with a line break at each end that must also be the end of a word in the text. */
  needle: string;
  section: number;
  /** It may be part of a longer word, and so lie in any section that has the bits of its own. */
  spreads: boolean;
}

/** A text that holds a term holds each of its pieces. With one piece, that is also enough. */
export function piecesOf(words: string[]): Piece[] {
  return words.map((word, at) => {
    const before = at > 0 ? "\n" : "";
    const after = at < words.length - 1 ? "\n" : "";
    const section = sectionOfWord(word);
    const hasGroups = section !== PUNCTUATION_SECTION && section !== NON_ASCII_SECTION;
    return { needle: before + word + after, section, spreads: hasGroups && !(before && after) };
  });
}
