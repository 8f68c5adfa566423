import { narrowed } from "./number-array";
import { STEP, type Work } from "../scheduling/pacer";
import { SKIPS, termsOf, type TermTable } from "./term-table";

/** A term being collected. Each posting is a document, shifted left by three, and its scopes. */
export interface DraftTerm {
  text: string;
  postings: number[];
}

export interface TableSource {
  table: TermTable;
  /** Each document's new position, or -1 to drop it. */
  moves: Int32Array;
}

/** The most documents that one byte of postings can skip. */
const LONGEST_SKIP = SKIPS[31]!;
/** Handling a term takes as long as this many postings. */
const TERM_COST = 8;
const TERMS_IN_A_STEP = STEP / TERM_COST;

/** Documents arrive in order, so only the last posting can be of the same one. */
export function addPosting({ postings }: DraftTerm, posting: number): void {
  const last = postings.length - 1;
  if (last >= 0 && (postings[last]! ^ posting) < 8) postings[last]! |= posting;
  else postings[last + 1] = posting;
}

export function* packTable(sections: DraftTerm[][], size: number): Work<TermTable> {
  const terms = ([] as DraftTerm[]).concat(...sections);
  const postingCount = terms.reduce((sum, { postings }) => sum + postings.length, 0);
  const writer = new TableWriter(sections.length, terms.length, postingCount, size);
  for (let section = 0; section < sections.length; section++) {
    const ofSection = sections[section]!;
    for (let at = 0; at < ofSection.length; at++) {
      writer.write(ofSection[at]!.postings);
      if (writer.endTerm(ofSection[at]!.text)) yield;
    }
    writer.endSection();
  }
  return yield* writer.finish();
}

/** The sources must be in the order of their documents' new positions. */
export function* mergeTables(sources: TableSource[], size: number): Work<TermTable> {
  const sectionCount = sources[0]!.table.sections.length;
  const termCount = sources.reduce((sum, { table }) => sum + table.termOffsets.length, 0);
  const mostPostings = sources.reduce((sum, { table }) => sum + table.postings.length, 0);
  const writer = new TableWriter(sectionCount, termCount, mostPostings, size);
  for (let section = 0; section < sectionCount; section++) {
    const texts: string[] = [];
    const places = new Map<string, number[]>();
    for (let source = 0; source < sources.length; source++) {
      const { table } = sources[source]!;
      if (table.sections[section] === "") continue;
      const terms = termsOf(table, section);
      for (let from = 0; from < terms.length; from += TERMS_IN_A_STEP) {
        if (from > 0) yield;
        const first = table.sectionStarts[section]! + from;
        noteTerms(terms.slice(from, from + TERMS_IN_A_STEP), source, first, texts, places);
      }
    }
    for (let at = 0; at < texts.length; at++) {
      writer.copy(sources, places.get(texts[at]!)!);
      if (writer.endTerm(texts[at]!)) yield;
    }
    writer.endSection();
  }
  return yield* writer.finish();
}

/** Notes where each term lies, as pairs of a source and a term's number. New terms join `texts`. */
function noteTerms(
  terms: string[],
  source: number,
  first: number,
  texts: string[],
  places: Map<string, number[]>,
) {
  for (let at = 0; at < terms.length; at++) {
    const text = terms[at]!;
    const known = places.get(text);
    if (known) known.push(source, first + at);
    else places.set((texts[texts.length] = text), [source, first + at]);
  }
}

/** Fills a table from its first term to its last, in arrays that are surely large enough. */
class TableWriter {
  private readonly sections: string[] = [];
  private readonly sectionStarts: Uint32Array;
  private readonly termOffsets: Uint32Array;
  private readonly postingStarts: Uint32Array;
  private readonly postings: Uint8Array;
  private texts = [""];
  private offset = 0;
  private termCount = 0;
  private filled = 0;
  private nextPause = STEP;

  constructor(sectionCount: number, mostTerms: number, mostPostings: number, size: number) {
    this.sectionStarts = new Uint32Array(sectionCount + 1);
    this.termOffsets = new Uint32Array(mostTerms);
    this.postingStarts = new Uint32Array(mostTerms + 1);
    // A posting takes at most three bytes, besides those of the longest skip.
    this.postings = new Uint8Array(mostPostings * 3 + mostTerms * Math.ceil(size / LONGEST_SKIP));
  }

  write(list: number[]): void {
    const { postings } = this;
    let { filled } = this;
    for (let at = 0, previous = 0; at < list.length; at++) {
      const posting = list[at]!;
      const distance = (posting >> 3) - previous;
      previous += distance;
      if (distance > 31) filled = skip(postings, filled, distance);
      postings[filled++] = (distance << 3) | (posting & 7);
    }
    this.filled = filled;
  }

  copy(sources: TableSource[], places: number[]): void {
    const { postings } = this;
    let { filled } = this;
    for (let place = 0, previous = 0; place < places.length; place += 2) {
      const { table, moves } = sources[places[place]!]!;
      const from = table.postings;
      const term = places[place + 1]!;
      const end = table.postingStarts[term + 1]!;
      for (let at = table.postingStarts[term]!, doc = 0; at < end; at++) {
        const posting = from[at]!;
        const scopes = posting & 7;
        doc += scopes ? posting >> 3 : SKIPS[posting >> 3]!;
        const distance = moves[doc]! - previous;
        if (scopes === 0 || distance < 0) continue;
        previous += distance;
        if (distance > 31) filled = skip(postings, filled, distance);
        postings[filled++] = (distance << 3) | scopes;
      }
    }
    this.filled = filled;
  }

  /** Keeps the term unless it has no postings. Returns whether it is time for a pause. */
  endTerm(text: string): boolean {
    if (this.filled > this.postingStarts[this.termCount]!) {
      this.termOffsets[this.termCount] = this.offset;
      this.postingStarts[++this.termCount] = this.filled;
      this.texts.push(text);
      this.offset += text.length + 1;
    }
    if (this.filled < (this.nextPause -= TERM_COST)) return false;
    this.nextPause = this.filled + STEP;
    return true;
  }

  endSection(): void {
    this.sections.push(this.offset === 0 ? "" : `${this.texts.join("\n")}\n`);
    this.sectionStarts[this.sections.length] = this.termCount;
    if (this.offset > 0) this.texts = [""];
    this.offset = 0;
  }

  *finish(): Work<TermTable> {
    const { sections, termCount, filled } = this;
    return {
      sections,
      sectionStarts: yield* narrowed(this.sectionStarts),
      termOffsets: yield* narrowed(this.termOffsets.subarray(0, termCount)),
      postingStarts: yield* narrowed(this.postingStarts.subarray(0, termCount + 1)),
      postings: this.postings.slice(0, filled),
    };
  }
}

/** Writes the bytes that skip whole multiples of 32 documents. Returns the new length. */
function skip(postings: Uint8Array, filled: number, distance: number): number {
  for (let left = distance; left > 31;) {
    const code = left < 512 ? left >> 5 : left < LONGEST_SKIP ? (left >> 9) + 15 : 31;
    postings[filled++] = code << 3;
    left -= SKIPS[code]!;
  }
  return filled;
}
