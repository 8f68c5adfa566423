import type { IssueRef } from "../contract/issue";
import {
  allBits,
  clearBit,
  countBits,
  hasBit,
  listBits,
  noBits,
  setBit,
  without,
  type Bits,
} from "./bits";
import { mergeSegments } from "./merge-segments";
import type { Pace, Work } from "../scheduling/pacer";
import type { PairFilters } from "./pairs";
import { PagedMap } from "./paged-map";
import { hasFlag, type Segment } from "./segment";

/** A segment, and which of its documents are still the current copy of their issue. */
export interface Member {
  readonly id: number;
  readonly segment: Segment;
  /** Replaced, never changed, so that a running search keeps the state that it began with. */
  live: Bits;
  liveCount: number;
}

/** Undefined when the filters are lost, or went with a merge. */
export type ReadPairs = (member: Member) => Promise<PairFilters | undefined>;

export interface Place {
  member: Member;
  doc: number;
}

interface RepositoryDocs {
  /** By issue number: the member's id times `MAX_DOCS`, plus the document. */
  places: PagedMap;
  open: number;
  total: number;
}

const MAX_DOCS = 8192;
/** A segment this large is merged again only to shed dead documents. */
const FULL_SIZE = 2000;
/** Smaller segments weigh this much, so that single writes do not pile up. */
const LEAST_WEIGHT = 32;
/** A merge must multiply its largest source by this, which bounds how often an issue is copied. */
const GROWTH = 3;
/** Enough once in a while, to gather what a burst of writes left: every segment slows a search. */
const GROWTH_WHEN_GATHERING = 1.25;
const LEAST_LIVE_SHARE = 0.7;

/** The current rows and index of every cached issue. */
export class SegmentSet {
  /** Replaced, never changed. */
  members: Member[] = [];
  /** Changes with the issues, and not with merges. */
  version = 0;
  private readonly byId = new Map<number, Member>();
  private readonly repositories = new Map<number, RepositoryDocs>();
  private readonly purged = new Set<number>();
  private growth = GROWTH;
  private lastId = 0;

  find({ repoId, number }: IssueRef): Place | undefined {
    const place = this.repositories.get(repoId)?.places.get(number);
    if (place === undefined) return undefined;
    return { member: this.byId.get(Math.floor(place / MAX_DOCS))!, doc: place % MAX_DOCS };
  }

  repoIds(): number[] {
    return Array.from(this.repositories.keys());
  }

  numbersIn(repoId: number): number[] {
    return this.repositories.get(repoId)?.places.keys() ?? [];
  }

  counts(repoId: number): { open: number; total: number } {
    const { open = 0, total = 0 } = this.repositories.get(repoId) ?? {};
    return { open, total };
  }

  /** Takes back a stored member. */
  restore(id: number, segment: Segment, live: Bits): void {
    this.admit(segment, live, id);
    this.version++;
  }

  /** Removes the issues, then adds the segment, which holds new copies of any of them. */
  replace(refs: IssueRef[], segment?: Segment): void {
    const touched = new Set<Member>();
    for (const ref of refs) {
      const place = this.find(ref);
      if (!place) continue;
      const { member, doc } = place;
      if (!touched.has(member)) member.live = member.live.slice();
      touched.add(member);
      clearBit(member.live, doc);
      member.liveCount--;
      const repository = this.repositories.get(ref.repoId)!;
      repository.places.put(ref.number, undefined);
      tally(repository, member.segment, doc, -1);
    }
    this.dismiss(this.members.filter((member) => member.liveCount === 0));
    if (segment?.size) this.admit(segment, allBits(segment.size));
    if (segment?.size || touched.size > 0) this.version++;
  }

  /** Has the next merges erase what dead documents still hold of a repository. */
  purge(repoId: number): void {
    this.purged.add(repoId);
  }

  /** Has the next merge leave as few segments as is worth the work. */
  gather(): void {
    this.growth = GROWTH_WHEN_GATHERING;
  }

  /** The repositories that the segments hold anything of, in dead documents too. */
  *heldRepoIds(): Work<Set<number>> {
    const ids = new Set<number>();
    for (const { segment } of this.members) {
      const { repoId } = segment.columns;
      for (let doc = 0; doc < segment.size; doc++) {
        if (repoId[doc] !== repoId[doc - 1]) ids.add(repoId[doc]!);
      }
      yield;
    }
    return ids;
  }

  /** Makes one merge, if one is due. Issues may be added and removed meanwhile. */
  async mergeOnce(readPairs: ReadPairs, pace: Pace): Promise<boolean> {
    const group = dueForMerge(this.members, this.purged, this.growth);
    this.growth = GROWTH;
    if (group.length === 0) this.purged.clear();
    else await pace.run(this.merge(group, await Promise.all(group.map(readPairs))));
    return group.length > 0;
  }

  private *merge(group: Member[], pairs: (PairFilters | undefined)[]): Work {
    const sources = group.map(({ segment, live }, at) => ({ segment, live, pairs: pairs[at] }));
    const segment = yield* mergeSegments(sources);
    yield;

    const live = noBits(segment.size);
    let doc = 0;
    group.forEach((member, at) => {
      for (const former of listBits(sources[at]!.live)) {
        if (hasBit(member.live, former)) setBit(live, doc);
        doc++;
      }
    });
    this.dismiss(group);
    this.admit(segment, live);
  }

  private admit(segment: Segment, live: Bits, id = this.lastId + 1) {
    const member = { id, segment, live, liveCount: countBits(live) };
    this.lastId = Math.max(this.lastId, id);
    const { repoId, number } = segment.columns;
    let repository: RepositoryDocs | undefined;
    let currentId: number | undefined;
    for (const doc of listBits(member.live)) {
      if (!repository || repoId[doc] !== currentId) {
        currentId = repoId[doc]!;
        repository = this.repositories.get(currentId) ?? {
          places: new PagedMap(),
          open: 0,
          total: 0,
        };
        this.repositories.set(currentId, repository);
      }
      const isNew = repository.places.put(number[doc]!, id * MAX_DOCS + doc);
      if (isNew) tally(repository, segment, doc, 1);
    }
    this.byId.set(id, member);
    this.members = [...this.members, member];
  }

  private dismiss(group: Member[]) {
    for (const { id } of group) this.byId.delete(id);
    this.members = this.members.filter(({ id }) => this.byId.has(id));
  }
}

function tally(repository: RepositoryDocs, segment: Segment, doc: number, change: number) {
  if (hasFlag(segment, doc, "hasIssue")) repository.total += change;
  if (hasFlag(segment, doc, "open")) repository.open += change;
}

function dueForMerge(members: Member[], purged: Set<number>, growth: number): Member[] {
  const small = members
    .filter(({ liveCount }) => liveCount < FULL_SIZE)
    .sort((a, b) => a.liveCount - b.liveCount);
  let group: Member[] = [];
  let weight = 0;
  for (const [at, { liveCount }] of small.entries()) {
    weight += Math.max(liveCount, LEAST_WEIGHT);
    if (at > 0 && weight >= growth * Math.max(liveCount, LEAST_WEIGHT)) {
      group = small.slice(0, at + 1);
    }
    // Stopping here keeps the result below `MAX_DOCS`.
    if (weight >= GROWTH * FULL_SIZE) break;
  }
  if (group.length > 0) return group;
  const worn = members.find(({ segment: { size, columns }, live, liveCount }) => {
    if (liveCount < size * LEAST_LIVE_SHARE) return true;
    const dead = purged.size > 0 ? listBits(without(allBits(size), live)) : [];
    return dead.some((doc) => purged.has(columns.repoId[doc]!));
  });
  return worn ? [worn] : [];
}
