/** A run of ASCII letters and digits, of ASCII punctuation or of another alphabet, or one character. */
const WORD = /[a-z\d]+|[!-/:-@[-`{-~]+|[\u00c0-\u1fff]+|[\ud800-\udbff][\udc00-\udfff]|\S/g;

export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

/**
 * The dictionary files each ASCII word under the set of these groups that it has a character of.
 * A piece of a word can then lie only in the sections that have all of the piece's groups.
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
  word: string;
  /** The word, with a line break at each end that must also be the end of a word in the text. */
  needle: string;
  sections: number[];
}

export function pieceOf(word: string, startsWord = false, endsWord = false): Piece {
  const own = sectionOfWord(word);
  const sections = [own];
  if (own !== PUNCTUATION_SECTION && !(startsWord && endsWord)) {
    for (let wider = (own + 1) | own; wider < NON_ASCII_SECTION; wider = (wider + 1) | own) {
      sections.push(wider);
    }
  }
  return { word, needle: `${startsWord ? "\n" : ""}${word}${endsWord ? "\n" : ""}`, sections };
}

/** A text holds the term only if it holds all of these. For a single piece, the reverse is true too. */
export function piecesOf(term: string): Piece[] {
  return wordsOf(term).map((word, at, words) => pieceOf(word, at > 0, at < words.length - 1));
}
