import type { Bits } from "./bits";
import type { Work } from "../scheduling/pacer";
import { addPair, edgesOf, fitted, roomyFilter, type Edges } from "./pairs";
import { addPosting, packTable, type DraftTerm } from "./table-writer";
import { SCOPE_BITS, type TermTable } from "./term-table";
import { endOfWord, sectionOfWord, WORD_SECTION_COUNT, wordsOf } from "./words";

interface Word extends DraftTerm {
  edges: Edges;
}

/** Text is indexed in steps of about this many characters, with a chance to pause after each. */
const TEXT_STEP = 1500;
const SCOPE_OF_LINE = [SCOPE_BITS.title, SCOPE_BITS.body];

/** Collects the words of a segment's documents, and the pairs that they make. */
export class WordIndexer {
  readonly filters: Bits[] = [];
  private readonly sections = Array.from({ length: WORD_SECTION_COUNT }, (): Word[] => []);
  /** Splitting at spaces is far quicker than finding words, and most stretches repeat. */
  private readonly byStretch = new Map<string, Word[]>();
  /** The last two words, of this document or of the one before: a pair too many does no harm. */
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

  private addText(text: string, posting: number, filter: Bits) {
    const { byStretch } = this;
    let { last, beforeLast } = this;
    const stretches = text.split(" ");
    for (let next = 0; next < stretches.length; next++) {
      const words = byStretch.get(stretches[next]!) ?? this.learn(stretches[next]!);
      for (let at = 0; at < words.length; at++) {
        const word = words[at]!;
        const { edges } = word;
        addPosting(word, posting);
        addPair(filter, last, edges);
        if (last.bridged) addPair(filter, beforeLast, edges);
        beforeLast = last;
        last = edges;
      }
    }
    this.last = last;
    this.beforeLast = beforeLast;
  }

  private learn(stretch: string): Word[] {
    const texts = wordsOf(stretch);
    const words: Word[] = [];
    for (let at = 0; at < texts.length; at++) {
      const text = texts[at]!;
      words[at] = (this.byStretch.get(text) ?? this.learnWord(text))[0]!;
    }
    if (words.length !== 1) this.byStretch.set(stretch, words);
    return words;
  }

  private learnWord(text: string): Word[] {
    const alone = [{ text, postings: [], edges: edgesOf(text) }];
    this.sections[sectionOfWord(text)]!.push(alone[0]!);
    this.byStretch.set(text, alone);
    return alone;
  }
}
