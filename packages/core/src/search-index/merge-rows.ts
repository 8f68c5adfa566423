import type { Work } from "../scheduling/pacer";
import type { NumberArray } from "./number-array";
import { STRING_COLUMNS, type ColumnName, type RowSegment, type StringColumn } from "./row-segment";
import { finishRows, startRows, type RowsDraft } from "./rows-draft";
import { movesOf, type MergeSource } from "./segment-set";
import type { Strings, StringsDraft } from "./strings";
import { mergeTables } from "./table-writer";

/** One segment with the live rows of the sources, in their order. */
export function* mergeRows(sources: MergeSource<RowSegment>[]): Work<RowSegment> {
  const rows = startRows(sources.reduce((size, { docs }) => size + docs.length, 0));
  let filled = 0;
  for (const source of sources) {
    yield* copyRows(source, rows, filled);
    filled += source.docs.length;
  }
  const tables = movesOf(sources).map((moves, at) => ({
    table: sources[at]!.segment.names,
    moves,
  }));
  return { names: yield* mergeTables(tables, rows.size), ...(yield* finishRows(rows)) };
}

function* copyRows(
  { segment, docs }: MergeSource<RowSegment>,
  rows: RowsDraft,
  base: number,
): Work {
  const newIds: number[] = [];
  for (const name of Object.keys(rows.columns) as ColumnName[]) {
    const from = segment.columns[name];
    const to = rows.columns[name].subarray(base, base + docs.length);
    if (docs.length === segment.size) to.set(from);
    else gather(from, docs, to);
    if (STRING_COLUMNS.includes(name as StringColumn)) {
      copyStrings(to, segment.strings, rows.strings, newIds);
    }
    yield;
  }
}

function gather(from: NumberArray, docs: number[], to: NumberArray) {
  for (let at = docs.length - 1; at >= 0; at--) to[at] = from[docs[at]!]!;
}

/** Turns ids of `from` into ids of `to`. */
function copyStrings(ids: NumberArray, from: Strings, to: StringsDraft, newIds: number[]) {
  for (let at = 0; at < ids.length; at++) ids[at] = newIds[ids[at]!] ??= to.copy(from, ids[at]!);
}
