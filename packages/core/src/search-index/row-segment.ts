import {
  ISSUE_FLAGS,
  ISSUE_NAMES,
  REACTION_FIELDS,
  type IssueField,
  type IssueFlag,
} from "./fields";
import type { NumberArray } from "./number-array";
import type { Segment } from "./segment-set";
import { stringWithId, type Strings } from "./strings";
import type { TermTable } from "./term-table";

/** Columns whose values may pass 32 bits or be NaN. */
export const WIDE_COLUMNS = [
  "repoId",
  "created",
  "updated",
  "closed",
  "merged",
  "activity",
  "reviewActivity",
  "factsAt",
] as const;

/** Columns that point into a segment's strings. The two lists are JSON. */
export const STRING_COLUMNS = [
  "title",
  "author",
  "reason",
  "labels",
  "assignees",
  "review",
  "checkStatus",
] as const;

export const NARROW_COLUMNS = [
  "number",
  "comments",
  "reactions",
  "interactions",
  ...REACTION_FIELDS,
  "cachedComments",
  "lineComments",
  "cachedLineComments",
  "textVersion",
  "partCount",
  "titleLength",
  "bodyLength",
  "postsLength",
  "flags",
  ...STRING_COLUMNS,
] as const;

/** Columns with so many distinct values that sorting by them cannot wait for a search. */
export const ORDERED_COLUMNS = ["updated", "created", "number"] as const;

export type OrderedColumn = (typeof ORDERED_COLUMNS)[number];
export type ColumnName = (typeof WIDE_COLUMNS)[number] | (typeof NARROW_COLUMNS)[number];
export type StringColumn = (typeof STRING_COLUMNS)[number];
export type Columns = Record<ColumnName, NumberArray>;

/**
 * A row without `hasIssue` stands for posts that wait for their issue. `hasFacts` means current
 * ones, and `hasProjects` that the token could read projects when they were fetched. `hasDetails`
 * means that details of the present version were fetched at some time.
 */
const CACHE_FLAGS = ["hasIssue", "hasFacts", "hasProjects", "hasDetails"] as const;
export type StoredFlag = IssueFlag | (typeof CACHE_FLAGS)[number];

export const FLAG_BITS = Object.fromEntries(
  [...CACHE_FLAGS, ...Object.keys(ISSUE_FLAGS)].map((flag, at) => [flag, 1 << at]),
) as Record<StoredFlag, number>;

/** The sections of a segment's names, in order. */
export const NAME_SECTIONS = Object.keys(ISSUE_NAMES) as IssueField[];

/** The rows of up to a few thousand items, and an index of their names. */
export interface RowSegment extends Segment {
  columns: Columns;
  strings: Strings;
  /** The documents in ascending order. */
  orders: Record<OrderedColumn, NumberArray>;
  /** Each term is a folded name, a tab, and GitHub's spelling where that differs. */
  names: TermTable;
}

export function emptyColumns(size: number): Columns {
  return Object.fromEntries([
    ...WIDE_COLUMNS.map((name) => [name, new Float64Array(size)]),
    ...NARROW_COLUMNS.map((name) => [name, new Uint32Array(size)]),
  ]) as Columns;
}

export function stringAt(segment: RowSegment, column: StringColumn, doc: number): string {
  return stringWithId(segment.strings, segment.columns[column][doc]!);
}

export function hasFlag(segment: RowSegment, doc: number, flag: StoredFlag): boolean {
  return (segment.columns.flags[doc]! & FLAG_BITS[flag]) !== 0;
}

/** The order by update, which breaks the ties of every sort. */
export function compareByUpdate(a: Columns, docA: number, b: Columns, docB: number): number {
  return (
    a.updated[docA]! - b.updated[docB]! ||
    a.repoId[docA]! - b.repoId[docB]! ||
    a.number[docA]! - b.number[docB]!
  );
}
