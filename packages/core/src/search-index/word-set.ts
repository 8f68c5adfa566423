import type { Pace, Work } from "../scheduling/pacer";
import { noBits, setBit } from "./bits";
import { joinFilters, stripeOf, STRIPES, type PairFilters } from "./pair-filters";
import {
  DEAD,
  docsIn,
  movesOf,
  SegmentSet,
  type Member,
  type MergeSource,
  type Segment,
} from "./segment-set";
import { mergeTables } from "./table-writer";
import type { TermTable } from "./term-table";
import { WordIndexer } from "./word-indexer";

/**
 * The words of a batch of text. A document is all the text that one item had in the batch, so an
 * item has a document in every segment that indexed some of its posts.
 */
export interface WordSegment extends Segment {
  /** Of the text that was indexed. */
  characters: number;
  words: TermTable;
  /** By stripe. Dropped once they are stored, as they are large and few searches need them. */
  pairs?: PairFilters[];
}

export type WordMember = Member<WordSegment>;

/** Undefined when the filters are lost, or went with a merge. */
export type ReadPairs = (member: WordMember, stripe: number) => Promise<PairFilters | undefined>;

/** The searched text of one stored part that is in no segment yet. */
export interface WaitingText {
  slot: number;
  text: string;
}

const CHARACTERS_PER_ITEM = 2500;
/** Text is indexed in batches of about this many characters. Larger ones repeat fewer words. */
export const BATCH_CHARACTERS = 4_000_000;

/** Every item's text: indexed in segments, or waiting in the backlog. Each text is indexed once. */
export class WordSet {
  readonly segments = new SegmentSet<WordSegment>(
    ({ characters }) => characters / CHARACTERS_PER_ITEM,
  );
  /** Oldest first. Copied before a change. */
  backlog: WaitingText[] = [];
  backlogCharacters = 0;
  /** Changes with the text, and not when it is indexed or merged. */
  version = 0;

  /** Forgets all text of the `voided` slots, then adds the new text. */
  change(voided: number[], added: WaitingText[], slotCount: number): void {
    this.version++;
    if (voided.length > 0) {
      const bits = noBits(slotCount);
      for (const slot of voided) setBit(bits, slot);
      for (const member of this.segments.members) {
        this.segments.kill(member, docsIn(member.slots, bits));
      }
      const slots = new Set(voided);
      this.keepWaiting(({ slot }) => !slots.has(slot));
    }
    this.backlog = this.backlog.concat(added);
    for (const { text } of added) this.backlogCharacters += text.length;
  }

  /** Makes a segment of the oldest batch of the backlog. Text may come and go meanwhile. */
  *indexBatch(): Work {
    const batch = new Set<WaitingText>();
    const bySlot = new Map<number, WaitingText[]>();
    let characters = 0;
    for (const waiting of this.backlog) {
      if (characters >= 2 * BATCH_CHARACTERS) break;
      characters += waiting.text.length;
      batch.add(waiting);
      bySlot.set(waiting.slot, [...(bySlot.get(waiting.slot) ?? []), waiting]);
    }
    const docs = Array.from(bySlot.values());
    const indexer = new WordIndexer();
    for (const parts of docs) yield* indexer.add(parts.map(({ text }) => text));
    const words = yield* indexer.pack();
    const pairs: PairFilters[] = [];
    for (const stripe of STRIPES) {
      yield;
      pairs.push(stripeOf(indexer.filters, stripe));
    }
    const segment = { size: docs.length, characters, words, pairs };
    yield;

    const stillWaiting = new Set(this.backlog);
    const slots = docs.map(([first]) => (stillWaiting.has(first!) ? first!.slot : DEAD));
    const member = this.segments.add(segment, Int32Array.from(slots), this.version);
    // What died meanwhile may be of a removed repository.
    member.purge = member.liveCount < segment.size;
    this.keepWaiting((waiting) => !batch.has(waiting));
  }

  /** Makes one merge, if one is due. */
  async mergeOnce(atRest: boolean, readPairs: ReadPairs, pace: Pace): Promise<boolean> {
    const group = this.segments.dueForMerge(atRest);
    if (group.length === 0) return false;
    const pairs: (PairFilters | undefined)[][] = [];
    for (const stripe of STRIPES) {
      await pace.breathe();
      pairs.push(await Promise.all(group.map((member) => readPairs(member, stripe))));
    }
    await pace.run(this.segments.merge(group, (sources) => mergeWords(sources, pairs)));
    return true;
  }

  private keepWaiting(test: (waiting: WaitingText) => boolean) {
    this.backlog = this.backlog.filter(test);
    this.backlogCharacters = this.backlog.reduce((sum, { text }) => sum + text.length, 0);
  }
}

/** `stripes` holds, for each stripe, the filters of each source. */
function* mergeWords(
  sources: MergeSource<WordSegment>[],
  stripes: (PairFilters | undefined)[][],
): Work<WordSegment> {
  let size = 0;
  let characters = 0;
  for (const { segment, docs } of sources) {
    size += docs.length;
    characters += Math.round((segment.characters * docs.length) / segment.size);
  }
  const tables = movesOf(sources).map((moves, at) => ({
    table: sources[at]!.segment.words,
    moves,
  }));
  const words = yield* mergeTables(tables, size);
  const pairs: PairFilters[] = [];
  for (const stripe of stripes) {
    yield;
    pairs.push(joinFilters(sources.map(({ docs }, at) => ({ filters: stripe[at], docs }))));
  }
  return { size, characters, words, pairs };
}
