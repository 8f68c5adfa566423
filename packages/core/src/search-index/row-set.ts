import type { IssueRef } from "../contract/issue";
import { groupBy } from "../group-by";
import type { Pace } from "../scheduling/pacer";
import { clearBit, noBits, resized, type Bits } from "./bits";
import { mergeRows } from "./merge-rows";
import { PagedMap } from "./paged-map";
import { FLAG_BITS, type RowSegment } from "./row-segment";
import { DEAD, SegmentSet, type Member, type Slots } from "./segment-set";

export type RowMember = Member<RowSegment>;

/** Where an item's current row is. */
export interface Place {
  member: RowMember;
  doc: number;
}

/** Of one repository's cached items. */
export interface IssueCounts {
  open: number;
  total: number;
  pullRequests: number;
  /** As many as GitHub reports. */
  comments: number;
  cachedComments: number;
  /** Items whose details are yet to be fetched for the first time. */
  withoutDetails: number;
  /** The latest update of any, in epoch milliseconds; 0 if there is none. */
  updatedAt: number;
}

interface RepositoryRows {
  slots: PagedMap;
  counts: IssueCounts;
}

const NO_COUNTS: IssueCounts = {
  open: 0,
  total: 0,
  pullRequests: 0,
  comments: 0,
  cachedComments: 0,
  withoutDetails: 0,
  updatedAt: 0,
};

/** More than a merge ever puts in one segment. */
const MAX_DOCS = 8192;

/** The current row of every cached item. A change adds a small segment, and the old row dies. */
export class RowSet {
  readonly segments = new SegmentSet<RowSegment>(({ size }) => size);
  /** Changes with the items, and not with merges. */
  version = 0;
  /** One more than the highest slot given out. */
  slotCount = DEAD + 1;
  /** The items whose issue is cached, and not only posts of it. Copied before a change. */
  present: Bits = noBits(1);
  /** By slot: the member's id times `MAX_DOCS`, plus the document; 0 where there is no row. */
  private places = new Float64Array(0);
  private byId = new Map<number, RowMember>();
  private readonly repositories = new Map<number, RepositoryRows>();

  slotOf({ repoId, number }: IssueRef): number | undefined {
    return this.repositories.get(repoId)?.slots.get(number);
  }

  /** The items' slots, with a new one for each item that has none. */
  slotsFor(refs: IssueRef[]): Slots {
    return Int32Array.from(refs.map((ref) => this.slotOf(ref) ?? this.slotCount++));
  }

  at(slot: number): Place | undefined {
    const place = this.places[slot];
    if (!place) return undefined;
    const doc = place % MAX_DOCS;
    return { member: this.byId.get((place - doc) / MAX_DOCS)!, doc };
  }

  refAt(slot: number): IssueRef | undefined {
    const place = this.at(slot);
    if (!place) return undefined;
    const { repoId, number } = place.member.segment.columns;
    return { repoId: repoId[place.doc]!, number: number[place.doc]! };
  }

  find(ref: IssueRef): Place | undefined {
    return this.at(this.slotOf(ref) ?? DEAD);
  }

  repoIds(): number[] {
    return Array.from(this.repositories.keys());
  }

  numbersIn(repoId: number): number[] {
    return this.repositories.get(repoId)?.slots.keys() ?? [];
  }

  counts(repoId: number): IssueCounts {
    return { ...(this.repositories.get(repoId)?.counts ?? NO_COUNTS) };
  }

  /** Adds the rows of items that have none. `id` is given for a stored segment. */
  add(segment: RowSegment, slots: Slots, id?: number): void {
    const member = this.segments.add(segment, slots, ++this.version, id);
    this.locate(member);
    const present = resized(this.present, this.slotCount);
    const { repoId, number, flags } = segment.columns;
    for (let start = 0, end; start < segment.size; start = end) {
      const repository = this.repositoryRows(repoId[start]!);
      for (end = start; repoId[end] === repoId[start]; end++) {
        const slot = slots[end]!;
        if (slot === DEAD) continue;
        repository.slots.put(number[end]!, slot);
        if (flags[end]! & FLAG_BITS.hasIssue) present[slot >> 5]! |= 1 << slot;
      }
      tally(repository.counts, member, start, end, 1);
    }
    this.present = present;
  }

  remove(refs: IssueRef[]): void {
    const slots = new Set(refs.map((ref) => this.slotOf(ref) ?? DEAD));
    const places = Array.from(slots).flatMap((slot) => this.at(slot) ?? []);
    if (places.length === 0) return;
    this.version++;
    this.present = this.present.slice();
    for (const [member, ofMember] of groupBy(places, (place) => place.member)) {
      const docs = ofMember.map(({ doc }) => doc);
      const { repoId, number } = member.segment.columns;
      for (const doc of docs) {
        const repository = this.repositoryRows(repoId[doc]!);
        repository.slots.put(number[doc]!, undefined);
        tally(repository.counts, member, doc, doc + 1, -1);
        this.places[member.slots[doc]!] = 0;
        clearBit(this.present, member.slots[doc]!);
      }
      this.segments.kill(member, docs);
    }
  }

  /** Makes one merge, if one is due. Rows may be added and removed meanwhile. */
  async mergeOnce(atRest: boolean, pace: Pace): Promise<boolean> {
    const group = this.segments.dueForMerge(atRest);
    if (group.length > 0) await pace.run(this.merge(group));
    return group.length > 0;
  }

  private *merge(group: RowMember[]) {
    this.locate(yield* this.segments.merge(group, mergeRows));
  }

  /** Points the slots of a new member at it. */
  private locate({ id, slots }: RowMember) {
    let highest = this.slotCount - 1;
    for (let doc = slots.length - 1; doc >= 0; doc--) {
      if (slots[doc]! > highest) highest = slots[doc]!;
    }
    this.slotCount = highest + 1;
    if (this.places.length < this.slotCount) {
      const larger = new Float64Array(this.slotCount + 1024);
      larger.set(this.places);
      this.places = larger;
    }
    const { places } = this;
    for (let doc = slots.length - 1; doc >= 0; doc--) places[slots[doc]!] = id * MAX_DOCS + doc;
    places[DEAD] = 0;
    this.byId = new Map(this.segments.members.map((member) => [member.id, member]));
  }

  private repositoryRows(repoId: number): RepositoryRows {
    let rows = this.repositories.get(repoId);
    if (!rows) {
      this.repositories.set(repoId, (rows = { slots: new PagedMap(), counts: { ...NO_COUNTS } }));
    }
    return rows;
  }
}

/** Adds the live rows from `start` to before `end` to the counts, or takes them off. */
function tally(counts: IssueCounts, member: RowMember, start: number, end: number, sign: 1 | -1) {
  const { slots } = member;
  const { flags, comments, cachedComments, updated } = member.segment.columns;
  const { hasIssue, open, pullRequest, hasDetails } = FLAG_BITS;
  for (let doc = start; doc < end; doc++) {
    if (slots[doc] === DEAD) continue;
    const bits = flags[doc]!;
    counts.cachedComments += sign * cachedComments[doc]!;
    if ((bits & hasIssue) === 0) continue;
    counts.total += sign;
    counts.comments += sign * comments[doc]!;
    if (bits & open) counts.open += sign;
    if (bits & pullRequest) counts.pullRequests += sign;
    if ((bits & hasDetails) === 0) counts.withoutDetails += sign;
    if (updated[doc]! > counts.updatedAt) counts.updatedAt = updated[doc]!;
  }
}
