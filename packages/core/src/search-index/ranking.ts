import type { Filter, Sort } from "../filter/filter";
import type { Work } from "../scheduling/pacer";
import { countBits, listBits, type Bits } from "./bits";
import { segmentMemo } from "./memo";
import { scoredWords, scoresOf } from "./relevance";
import { compareByUpdate, type Columns, type OrderedColumn } from "./row-segment";
import type { RowMember, RowSet } from "./row-set";
import type { SearchIndex } from "./search-index";
import type { Slots } from "./segment-set";
import type { Selection } from "./selection";
import { sortInSteps } from "./sort";

export interface Candidate {
  slot: number;
  repoId: number;
  number: number;
}

/** A walk through one row segment's candidates, standing at `doc`. */
interface Cursor {
  columns: Columns;
  slots: Slots;
  /** What is sorted by, for each document. */
  values: ArrayLike<number>;
  /** Ascending, and may hold documents that are no candidates. */
  order: ArrayLike<number>;
  position: number;
  doc: number;
}

/** Gives a selection's candidates in the order of a sort, one at a time. */
export class Ranking {
  /** The cursor at the next candidate is the last. */
  private readonly cursors: Cursor[] = [];

  private constructor(
    private readonly selection: Selection,
    private readonly step: 1 | -1,
  ) {}

  static *of(index: SearchIndex, selection: Selection, filter: Filter, sort: Sort): Work<Ranking> {
    const { field, dir } = sort;
    const ranking = new Ranking(selection, dir === "asc" ? 1 : -1);
    const scores = field === "relevance" ? yield* scoresOf(index, scoredWords(filter)) : undefined;
    for (const { member, docs } of candidateRows(index.rows, selection.maybe)) {
      const { segment, slots } = member;
      const { columns } = segment;
      const values = field === "relevance" ? byDocument(scores!, slots) : columns[field];
      let order: ArrayLike<number>;
      if (docs && docs.length <= 8 + (segment.size >> 7)) {
        order = docs.sort(
          (a, b) => values[a]! - values[b]! || compareByUpdate(columns, a, columns, b),
        );
      } else if (field === "relevance") {
        order = yield* orderBy(member, values, selection.maybe);
      } else if (field in segment.orders) {
        order = segment.orders[field as OrderedColumn];
      } else {
        order = yield* rememberOrder(segment, field, () => orderBy(member, values));
      }
      const position = dir === "asc" ? -1 : order.length;
      ranking.advance({ columns, slots, values, order, position, doc: -1 });
      yield;
    }
    return ranking;
  }

  get done(): boolean {
    return this.cursors.length === 0;
  }

  take(count: number): Candidate[] {
    const candidates: Candidate[] = [];
    while (candidates.length < count) {
      const cursor = this.cursors.pop();
      if (!cursor) break;
      const { columns, slots, doc } = cursor;
      candidates.push({
        slot: slots[doc]!,
        repoId: columns.repoId[doc]!,
        number: columns.number[doc]!,
      });
      this.advance(cursor);
    }
    return candidates;
  }

  private advance(cursor: Cursor) {
    const { cursors, step } = this;
    const { maybe } = this.selection;
    const { order, values, slots, columns } = cursor;
    const end = step > 0 ? order.length : -1;
    let position = cursor.position;
    let slot;
    do {
      position += step;
      if (position === end) return;
      slot = slots[order[position]!]!;
    } while ((maybe[slot >> 5]! & (1 << slot)) === 0);
    const doc = (cursor.doc = order[position]!);
    cursor.position = position;

    const value = values[doc]!;
    let at = cursors.length;
    for (; at > 0; at--) {
      const other = cursors[at - 1]!;
      const difference =
        value - other.values[other.doc]! || compareByUpdate(columns, doc, other.columns, other.doc);
      if (difference * step < 0) break;
      cursors[at] = other;
    }
    cursors[at] = cursor;
  }
}

/**
 * The members to walk, as they are now. Where the candidates are few, only the members that have
 * some, each with its candidates' documents.
 */
function candidateRows(rows: RowSet, candidates: Bits): { member: RowMember; docs?: number[] }[] {
  const few = 32 + (rows.slotCount >> 7);
  if (countBits(candidates, few) > few)
    return rows.segments.snapshot().map((member) => ({ member }));
  const byMember = new Map<RowMember, number[]>();
  for (const slot of listBits(candidates)) {
    const place = rows.at(slot);
    if (!place) continue;
    const docs = byMember.get(place.member);
    if (docs) docs.push(place.doc);
    else byMember.set(place.member, [place.doc]);
  }
  return Array.from(byMember, ([member, docs]) => ({ member: { ...member }, docs }));
}

function byDocument(scores: Uint32Array, slots: Slots): Uint32Array {
  const values = new Uint32Array(slots.length);
  for (let doc = slots.length - 1; doc >= 0; doc--) values[doc] = scores[slots[doc]!]!;
  return values;
}

const rememberOrder = segmentMemo<Uint16Array>(6);

/** These sorts have few distinct values, so only those are sorted. */
function* orderBy(member: RowMember, values: ArrayLike<number>, wanted?: Bits): Work<Uint16Array> {
  const docsByValue = groupByValue(member, values, wanted);
  yield;
  const order = new Uint16Array(member.segment.size);
  let filled = 0;
  for (const value of yield* sortInSteps(Array.from(docsByValue.keys()), (a, b) => a - b)) {
    const docs = docsByValue.get(value)!;
    order.set(docs, filled);
    filled += docs.length;
  }
  return order.subarray(0, filled);
}

function groupByValue({ segment, slots }: RowMember, values: ArrayLike<number>, wanted?: Bits) {
  const order = segment.orders.updated;
  const docsByValue = new Map<number, number[]>();
  for (let at = 0; at < order.length; at++) {
    const doc = order[at]!;
    if (wanted && (wanted[slots[doc]! >> 5]! & (1 << slots[doc]!)) === 0) continue;
    const docs = docsByValue.get(values[doc]!);
    if (docs) docs[docs.length] = doc;
    else docsByValue.set(values[doc]!, [doc]);
  }
  return docsByValue;
}
