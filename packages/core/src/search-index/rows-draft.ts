import { narrowed } from "./number-array";
import type { Work } from "../scheduling/pacer";
import {
  compareByUpdate,
  emptyColumns,
  NARROW_COLUMNS,
  type Columns,
  type RowSegment,
} from "./row-segment";
import { sortInSteps } from "./sort";
import { StringsDraft } from "./strings";

/** A smaller segment takes little memory, and is soon merged. */
const WORTH_NARROWING = 200;

/** A segment's rows while they are being filled in. */
export interface RowsDraft {
  size: number;
  columns: Columns;
  strings: StringsDraft;
}

export function startRows(size: number): RowsDraft {
  return { size, columns: emptyColumns(size), strings: new StringsDraft() };
}

export function* finishRows({
  size,
  columns,
  strings,
}: RowsDraft): Work<Pick<RowSegment, "size" | "columns" | "strings" | "orders">> {
  for (const name of size < WORTH_NARROWING ? [] : NARROW_COLUMNS)
    columns[name] = yield* narrowed(columns[name]);
  const byUpdate = yield* sortInSteps(
    Array.from({ length: size }, (_, doc) => doc),
    (a, b) => compareByUpdate(columns, a, columns, b),
  );
  const sortedBy = (values: ArrayLike<number>) =>
    sortInSteps(byUpdate.slice(), (a, b) => values[a]! - values[b]!);
  const orders = {
    updated: new Uint16Array(byUpdate),
    created: new Uint16Array(yield* sortedBy(columns.created)),
    number: new Uint16Array(yield* sortedBy(columns.number)),
  };
  return { size, columns, strings: strings.pack(), orders };
}
