import type { Sort } from "../filter/filter";
import type { Pace, Work } from "../scheduling/pacer";
import { countBits, listBits, type Bits } from "./bits";
import { segmentMemo } from "./memo";
import { compareByUpdate, type Columns, type OrderedColumn } from "./row-segment";
import type { RowMember, RowSet } from "./row-set";
import type { Slots } from "./segment-set";
import type { Selection } from "./selection";
import { sortInSteps } from "./sort";

export interface Candidate {
  slot: number;
  repoId: number;
  number: number;
}

/** Hands out a selection's candidates, a few at a time. It may give fewer than were asked for. */
export interface Order {
  readonly done: boolean;
  take(count: number, pace: Pace): Candidate[] | Promise<Candidate[]>;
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

/** Gives a selection's candidates in the order of one field of their rows. */
export class FieldOrder implements Order {
  /** The cursor at the next candidate is the last. */
  private readonly cursors: Cursor[] = [];

  private constructor(
    private readonly selection: Selection,
    private readonly step: 1 | -1,
  ) {}

  static *of(
    rows: RowSet,
    selection: Selection,
    field: Exclude<Sort["field"], "relevance">,
    dir: Sort["dir"],
  ): Work<FieldOrder> {
    const merged = new FieldOrder(selection, dir === "asc" ? 1 : -1);
    for (const { member, docs } of candidateRows(rows, selection.maybe)) {
      const { segment, slots } = member;
      const { columns } = segment;
      const values = columns[field];
      let order: ArrayLike<number>;
      if (docs && docs.length <= 8 + (segment.size >> 7)) {
        order = docs.sort(
          (a, b) => values[a]! - values[b]! || compareByUpdate(columns, a, columns, b),
        );
      } else if (field in segment.orders) {
        order = segment.orders[field as OrderedColumn];
      } else {
        order = yield* rememberOrder(segment, field, () => orderBy(member, values));
      }
      const position = dir === "asc" ? -1 : order.length;
      merged.advance({ columns, slots, values, order, position, doc: -1 });
      yield;
    }
    return merged;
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

const rememberOrder = segmentMemo<Uint16Array>(6);

/** These sorts have few distinct values, so only those are sorted. */
function* orderBy(member: RowMember, values: ArrayLike<number>): Work<Uint16Array> {
  const docsByValue = groupByValue(member, values);
  yield;
  const order = new Uint16Array(member.segment.size);
  let filled = 0;
  for (const value of yield* sortInSteps(Array.from(docsByValue.keys()), (a, b) => a - b)) {
    const docs = docsByValue.get(value)!;
    order.set(docs, filled);
    filled += docs.length;
  }
  return order;
}

function groupByValue({ segment }: RowMember, values: ArrayLike<number>) {
  const order = segment.orders.updated;
  const docsByValue = new Map<number, number[]>();
  for (let at = 0; at < order.length; at++) {
    const doc = order[at]!;
    const docs = docsByValue.get(values[doc]!);
    if (docs) docs[docs.length] = doc;
    else docsByValue.set(values[doc]!, [doc]);
  }
  return docsByValue;
}
