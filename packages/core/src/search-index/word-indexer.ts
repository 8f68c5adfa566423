import type { Bits } from "./bits";
import type { Work } from "../scheduling/pacer";
import { fitted, roomyFilter } from "./pair-filters";
import { edgesOf, type Edges } from "./pairs";
import { packTable, type DraftTerm } from "./table-writer";
import { SCOPE_BITS, type TermTable } from "./term-table";
import { endOfWord, sectionOfWord, WORD_SECTION_COUNT, wordsOf } from "./words";

interface Word extends DraftTerm {
  edges: Edges;
  /** Its latest posting. */
  last: number;
  /** Of its postings. Hermes reads this sooner than an array's length. */
  count: number;
}

/** Words in a row. On Hermes, following links is quicker than indexing an array. */
interface Link {
  word: Word;
  next: Link | undefined;
}

/** Text is indexed in steps of about this many characters, with a chance to pause after each. */
const TEXT_STEP = 1500;
const NO_POSTING = 1 << 30;
const SCOPE_OF_LINE = [SCOPE_BITS.title, SCOPE_BITS.body];

/** Collects the words of a segment's documents, and the pairs that they make. */
export class WordIndexer {
  readonly filters: Bits[] = [];
  private readonly sections = Array.from({ length: WORD_SECTION_COUNT }, (): Word[] => []);
  /** The words of each stretch between spaces. Most stretches repeat, so few are split into words. */
  private readonly byStretch = new Map<string, Link>();
  /** The last two words. They carry over to the next text, where an extra pair causes no wrong result. */
  private last = edgesOf("a");
  private beforeLast = this.last;

  /** Adds the next document, given the searched text of each of its parts. */
  *add(texts: string[]): Work {
    const filter = roomyFilter(texts.reduce((sum, { length }) => sum + length, 0));
    for (const text of texts) {
      const lines = text.split("\n");
      for (let at = 0; at < lines.length; at++) {
        const line = lines[at]!;
        const posting = (this.filters.length << 3) | (SCOPE_OF_LINE[at] ?? SCOPE_BITS.comments);
        for (let start = 0, end; start < line.length; start = end) {
          end = endOfWord(line, start + TEXT_STEP);
          this.addText(line.slice(start, end), posting, filter);
          yield;
        }
      }
    }
    this.filters.push(fitted(filter));
  }

  pack(): Work<TermTable> {
    return packTable(this.sections, this.filters.length);
  }

  /** A third of a first sync's work is here, so it calls nothing for a word that it knows. */
  private addText(text: string, posting: number, filter: Bits) {
    const { byStretch } = this;
    const mask = filter.length - 1;
    let { last, beforeLast } = this;
    const stretches = text.split(" ");
    for (let next = 0, count = stretches.length; next < count; next++) {
      const stretch = stretches[next]!;
      for (let link = byStretch.get(stretch) ?? this.learn(stretch); link; link = link.next) {
        const { word } = link;
        // The first use in this document, or else the first in this scope of it.
        if ((word.last ^ posting) >= 8) word.postings[word.count++] = word.last = posting;
        else if ((word.last & posting & 7) === 0) {
          word.postings[word.count - 1] = word.last |= posting;
        }

        const { edges } = word;
        const { shortHead, longHead } = edges;
        // The pair with the last word and, across punctuation, with the one before it.
        for (let left = last; ; left = beforeLast) {
          const first = left.longTail ^ shortHead;
          filter[(first >> 5) & mask]! |= (1 << first) | (1 << (left.shortTail ^ longHead));
          if (!last.bridged || left === beforeLast) break;
        }
        beforeLast = last;
        last = edges;
      }
    }
    this.last = last;
    this.beforeLast = beforeLast;
  }

  private learn(stretch: string): Link | undefined {
    const texts = wordsOf(stretch);
    if (texts.length === 1) return this.learnWord(stretch);
    let next: Link | undefined;
    for (let at = texts.length - 1; at >= 0; at--) {
      const text = texts[at]!;
      next = { word: (this.byStretch.get(text) ?? this.learnWord(text)).word, next };
    }
    if (next) this.byStretch.set(stretch, next);
    return next;
  }

  private learnWord(text: string): Link {
    const word = { text, postings: [], count: 0, last: NO_POSTING, edges: edgesOf(text) };
    const alone = { word, next: undefined };
    this.sections[sectionOfWord(text)]!.push(word);
    this.byStretch.set(text, alone);
    return alone;
  }
}
