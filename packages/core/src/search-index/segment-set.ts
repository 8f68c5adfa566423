import type { Work } from "../scheduling/pacer";
import type { Bits } from "./bits";

/**
 * For each document of a segment, the slot of its item. A slot is a small number that an item keeps
 * for as long as it is cached. It joins rows to words, and is the item's bit in a search's sets.
 */
export type Slots = Int32Array<ArrayBuffer>;

/** No item has this slot. It marks a document that was replaced or removed. */
export const DEAD = 0;

/** A part of the index. It never changes, and holds `size` documents, numbered from 0. */
export interface Segment {
  size: number;
}

/** A segment in use. */
export interface Member<Of extends Segment> {
  readonly id: number;
  readonly segment: Of;
  /** The version of the set at which its newest documents came. */
  readonly addedAt: number;
  /** Copied before a change, so that a running search keeps the state that it began with. */
  slots: Slots;
  liveCount: number;
  /** Its dead documents hold something that must not stay on the device. */
  purge: boolean;
}

export interface MergeSource<Of> {
  segment: Of;
  /** The live documents, in order. */
  docs: number[];
}

/** A segment of this weight is merged again only to shed dead documents. */
const FULL_WEIGHT = 2000;
/** Smaller segments count as this much, so that single writes do not pile up. */
const LEAST_WEIGHT = 32;
/** A merge takes no further source once it has this much. */
const LARGEST_MERGE = 3 * FULL_WEIGHT;
/** A merge must multiply its largest source by this, which bounds how often a document is copied. */
const GROWTH = 6;
/** The same once writes have stopped. It is worth more work then, as every segment slows a search. */
const GROWTH_AT_REST = 1.25;
/** A segment with a smaller share of live documents is written again without the dead ones. */
const LEAST_LIVE_SHARE = 0.7;
const LEAST_LIVE_SHARE_AT_REST = 0.9;

/** Segments of one kind: adds them, marks documents dead, and tells which to merge. */
export class SegmentSet<Of extends Segment> {
  /** Copied before a change. */
  members: Member<Of>[] = [];
  private lastId = 0;
  private purgeCount = 0;

  /** `weightOf` counts a segment's content in typical items. */
  constructor(private readonly weightOf: (segment: Of) => number) {}

  /** Copies that later changes leave alone. */
  snapshot(): Member<Of>[] {
    return this.members.map((member) => ({ ...member }));
  }

  add(segment: Of, slots: Slots, addedAt: number, id = this.lastId + 1): Member<Of> {
    const member = { id, segment, slots, addedAt, liveCount: countLive(slots), purge: false };
    this.lastId = Math.max(this.lastId, id);
    if (member.liveCount > 0) this.members = [...this.members, member];
    return member;
  }

  kill(member: Member<Of>, docs: number[]): void {
    if (docs.length === 0) return;
    member.slots = member.slots.slice();
    for (const doc of docs) member.slots[doc] = DEAD;
    member.liveCount -= docs.length;
    if (member.liveCount === 0) this.members = this.members.filter((other) => other !== member);
  }

  /** Has the next merges erase all that is dead now. */
  purge(): void {
    this.purgeCount++;
    for (const member of this.members) member.purge = member.liveCount < member.segment.size;
  }

  /** Empty when no merge is due. */
  dueForMerge(atRest: boolean): Member<Of>[] {
    const growth = atRest ? GROWTH_AT_REST : GROWTH;
    const weightOf = ({ segment, liveCount }: Member<Of>) =>
      Math.max((this.weightOf(segment) * liveCount) / segment.size, LEAST_WEIGHT);
    const small = this.members
      .filter((member) => weightOf(member) < FULL_WEIGHT)
      .sort((a, b) => weightOf(a) - weightOf(b));
    let count = 0;
    for (let at = 0, sum = 0; at < small.length && sum < LARGEST_MERGE; at++) {
      sum += weightOf(small[at]!);
      if (at > 0 && sum >= Math.min(growth * weightOf(small[at]!), LARGEST_MERGE)) count = at + 1;
    }
    if (count > 0) return small.slice(0, count);
    const leastLive = atRest ? LEAST_LIVE_SHARE_AT_REST : LEAST_LIVE_SHARE;
    const worn = this.members.find(
      ({ purge, liveCount, segment }) => purge || liveCount < segment.size * leastLive,
    );
    return worn ? [worn] : [];
  }

  /** Replaces the group by one segment. Its documents may die meanwhile. */
  *merge(group: Member<Of>[], merge: (sources: MergeSource<Of>[]) => Work<Of>): Work<Member<Of>> {
    const sources = group.map(({ segment, slots }) => ({ segment, docs: liveDocs(slots) }));
    const { purgeCount } = this;
    const segment = yield* merge(sources);
    yield;

    const slots = new Int32Array(segment.size);
    let filled = 0;
    group.forEach((member, at) => {
      for (const doc of sources[at]!.docs) slots[filled++] = member.slots[doc]!;
    });
    this.members = this.members.filter((member) => !group.includes(member));
    const merged = this.add(segment, slots, Math.max(...group.map(({ addedAt }) => addedAt)));
    merged.purge = merged.liveCount < segment.size && this.purgeCount > purgeCount;
    return merged;
  }
}

/** The documents whose slots are in `bits`, which must not hold `DEAD`. */
export function docsIn(slots: Slots, bits: Bits): number[] {
  const docs: number[] = [];
  for (let doc = 0, count = 0, size = slots.length; doc < size; doc++) {
    const slot = slots[doc]!;
    if (bits[slot >> 5]! & (1 << slot)) docs[count++] = doc;
  }
  return docs;
}

/** For `mergeTables`: where each source's documents come to lie in the merged segment. */
export function movesOf(sources: MergeSource<Segment>[]): Int32Array[] {
  let next = 0;
  return sources.map(({ segment, docs }) => {
    const moves = new Int32Array(segment.size).fill(-1);
    for (let at = 0; at < docs.length; at++) moves[docs[at]!] = next++;
    return moves;
  });
}

function liveDocs(slots: Slots): number[] {
  const docs: number[] = [];
  for (let doc = 0; doc < slots.length; doc++) if (slots[doc] !== DEAD) docs[docs.length] = doc;
  return docs;
}

function countLive(slots: Slots): number {
  let count = slots.length;
  for (let at = slots.indexOf(DEAD); at >= 0; at = slots.indexOf(DEAD, at + 1)) count--;
  return count;
}
