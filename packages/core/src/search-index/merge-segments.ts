import { listBits, type Bits } from "./bits";
import type { NumberArray } from "./number-array";
import type { Work } from "../scheduling/pacer";
import { filterAt, joinFilters, type PairFilters } from "./pairs";
import { finishRows, startRows, type RowsDraft } from "./rows-draft";
import { STRING_COLUMNS, type ColumnName, type Segment, type StringColumn } from "./segment";
import { mergeTables } from "./table-writer";

export interface MergeSource {
  segment: Segment;
  live: Bits;
  pairs: PairFilters | undefined;
}

/** One segment with the live documents of the sources, in their order. */
export function* mergeSegments(sources: MergeSource[]): Work<Segment> {
  const docsBySource = sources.map(({ live }) => listBits(live));
  const rows = startRows(docsBySource.reduce((size, docs) => size + docs.length, 0));
  const filters: Bits[] = [];
  const moved = sources.map(({ segment }) => ({
    segment,
    moves: new Int32Array(segment.size).fill(-1),
  }));
  for (const [at, { segment, moves }] of moved.entries()) {
    const docs = docsBySource[at]!;
    yield* copyRows(segment, docs, rows, filters.length);
    for (const doc of docs) moves[doc] = filters.push(filterAt(sources[at]!.pairs, doc)) - 1;
    yield;
  }
  const merged = (name: "words" | "names") =>
    mergeTables(
      moved.map(({ segment, moves }) => ({ table: segment[name], moves })),
      rows.size,
    );
  return {
    pairs: joinFilters(filters),
    words: yield* merged("words"),
    names: yield* merged("names"),
    ...(yield* finishRows(rows)),
  };
}

function* copyRows(segment: Segment, docs: number[], rows: RowsDraft, base: number): Work {
  for (const name of Object.keys(rows.columns) as ColumnName[]) {
    const to = rows.columns[name].subarray(base, base + docs.length);
    gather(segment.columns[name], docs, to);
    if (STRING_COLUMNS.includes(name as StringColumn)) {
      for (let at = 0; at < to.length; at++) to[at] = rows.strings.copy(segment.strings, to[at]!);
    }
    yield;
  }
}

function gather(from: NumberArray, docs: number[], to: NumberArray) {
  for (let at = 0; at < docs.length; at++) to[at] = from[docs[at]!]!;
}
