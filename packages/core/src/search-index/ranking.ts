import type { Filter, Sort } from "../filter/filter";
import { allBits, countBits, listBits, type Bits } from "./bits";
import { segmentMemo } from "./memo";
import type { Work } from "../scheduling/pacer";
import { scoredWords, scoresOf } from "./relevance";
import { compareByUpdate, type OrderedColumn, type Segment } from "./segment";
import type { Selection } from "./selection";
import { sortInSteps } from "./sort";

export interface Candidate {
  selection: Selection;
  doc: number;
}

/** A walk through one segment's candidates, standing at `doc`. */
interface Cursor extends Candidate {
  values: ArrayLike<number>;
  /** Ascending, and may hold documents that are no candidates. */
  order: ArrayLike<number>;
  position: number;
}

/** Gives the candidates of all segments in the order of a sort, one at a time. */
export class Ranking {
  /** The cursor at the next candidate is the last. */
  private readonly cursors: Cursor[] = [];

  private constructor(private readonly step: 1 | -1) {}

  static *of(selections: Selection[], filter: Filter, sort: Sort): Work<Ranking> {
    const ranking = new Ranking(sort.dir === "asc" ? 1 : -1);
    for (const selection of selections) {
      const { segment, maybe } = selection;
      const few = 8 + (segment.size >> 7);
      const count = countBits(maybe, few);
      if (count === 0) continue;

      const { field } = sort;
      const values =
        field === "relevance"
          ? yield* scoresOf(segment, scoredWords(filter))
          : segment.columns[field];
      let order: ArrayLike<number>;
      if (count <= few) {
        order = listBits(maybe).sort(
          (a, b) =>
            values[a]! - values[b]! || compareByUpdate(segment.columns, a, segment.columns, b),
        );
      } else if (field === "relevance") {
        order = yield* orderBy(segment, values, maybe);
      } else if (field in segment.orders) {
        order = segment.orders[field as OrderedColumn];
      } else {
        order = yield* rememberOrder(segment, field, () => orderBy(segment, values));
      }
      const position = sort.dir === "asc" ? -1 : order.length;
      ranking.advance({ selection, doc: -1, values, order, position });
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
      candidates.push({ selection: cursor.selection, doc: cursor.doc });
      this.advance(cursor);
    }
    return candidates;
  }

  private advance(cursor: Cursor) {
    const { cursors, step } = this;
    const { order, values } = cursor;
    const { maybe, segment } = cursor.selection;
    const end = step > 0 ? order.length : -1;
    let position = cursor.position;
    let doc;
    do {
      position += step;
      if (position === end) return;
      doc = order[position]!;
    } while ((maybe[doc >> 5]! & (1 << doc)) === 0);
    cursor.position = position;
    cursor.doc = doc;

    const value = values[doc]!;
    let at = cursors.length;
    for (; at > 0; at--) {
      const other = cursors[at - 1]!;
      const difference =
        value - other.values[other.doc]! ||
        compareByUpdate(segment.columns, doc, other.selection.segment.columns, other.doc);
      if (difference * step < 0) break;
      cursors[at] = other;
    }
    cursors[at] = cursor;
  }
}

const rememberOrder = segmentMemo<Uint16Array>(6);

/** These sorts have few distinct values, so only those are sorted. */
function* orderBy(
  segment: Segment,
  values: ArrayLike<number>,
  wanted = allBits(segment.size),
): Work<Uint16Array> {
  const docsByValue = groupByValue(segment.orders.updated, values, wanted);
  yield;
  const order = new Uint16Array(countBits(wanted));
  let filled = 0;
  for (const value of yield* sortInSteps(Array.from(docsByValue.keys()), (a, b) => a - b)) {
    const docs = docsByValue.get(value)!;
    order.set(docs, filled);
    filled += docs.length;
  }
  return order;
}

function groupByValue(order: ArrayLike<number>, values: ArrayLike<number>, wanted: Bits) {
  const docsByValue = new Map<number, number[]>();
  for (let at = 0; at < order.length; at++) {
    const doc = order[at]!;
    if ((wanted[doc >> 5]! & (1 << doc)) === 0) continue;
    const docs = docsByValue.get(values[doc]!);
    if (docs) docs[docs.length] = doc;
    else docsByValue.set(values[doc]!, [doc]);
  }
  return docsByValue;
}
