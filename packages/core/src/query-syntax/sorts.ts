import type { ReactionKind } from "../contract/issue";
import type { Sort } from "../filter/filter";
import { QueryProblem } from "./problem";
import { choice } from "./values";

export interface SortField {
  /** What follows `sort:`. */
  keyword: string;
  field: Sort["field"];
  name: string;
  labels: Record<Sort["dir"], string>;
}

function byAmount(keyword: string, field: Sort["field"], things: string): SortField {
  const name = things.replace(/^[a-z]/, (initial) => initial.toUpperCase());
  return { keyword, field, name, labels: { desc: `Most ${things}`, asc: `Fewest ${things}` } };
}

const REACTION_SORTS: [keyword: string, kind: ReactionKind, emoji: string][] = [
  ["+1", "+1", "👍"],
  ["-1", "-1", "👎"],
  ["smile", "laugh", "😄"],
  ["tada", "hooray", "🎉"],
  ["thinking_face", "confused", "😕"],
  ["heart", "heart", "❤️"],
  ["rocket", "rocket", "🚀"],
  ["eyes", "eyes", "👀"],
];

export const REACTION_SORT_FIELDS = REACTION_SORTS.map(([keyword, kind, emoji]) =>
  byAmount(`reactions-${keyword}`, `reactions:${kind}`, emoji),
);

export const SORT_FIELDS: SortField[] = [
  {
    keyword: "updated",
    field: "updated",
    name: "Updated",
    labels: { desc: "Recently updated", asc: "Least recently updated" },
  },
  {
    keyword: "created",
    field: "created",
    name: "Created",
    labels: { desc: "Newest", asc: "Oldest" },
  },
  byAmount("comments", "comments", "comments"),
  {
    keyword: "number",
    field: "number",
    name: "Number",
    labels: { desc: "Highest number", asc: "Lowest number" },
  },
  {
    keyword: "relevance",
    field: "relevance",
    name: "Best match",
    labels: { desc: "Best match", asc: "Worst match" },
  },
  byAmount("interactions", "interactions", "interactions"),
  byAmount("reactions", "reactions", "reactions"),
  ...REACTION_SORT_FIELDS,
];

export const sortFieldOf = (field: Sort["field"]): SortField =>
  SORT_FIELDS.find((it) => it.field === field)!;

export const sortLabel = ({ field, dir }: Sort): string => sortFieldOf(field).labels[dir];

const sortsEndingIn = (suffix: string, dir: Sort["dir"]) =>
  SORT_FIELDS.map(({ keyword, field }): [string, Sort] => [keyword + suffix, { field, dir }]);

const COMMIT_SORT = new QueryProblem("GitHub sorts only commits that way.");
const commitSorts = ["author-date", "committer-date"].flatMap((keyword) =>
  ["", "-asc", "-desc"].map((suffix) => [keyword + suffix, COMMIT_SORT]),
);
const suggested = [...sortsEndingIn("", "desc"), ...sortsEndingIn("-asc", "asc")];

export const SORT_VALUES = {
  ...choice<Sort>(
    Object.fromEntries(suggested),
    Object.fromEntries([...sortsEndingIn("-desc", "desc"), ...commitSorts]),
  ),
  offers: suggested.map(([value, sort]) => ({ value, hint: sortLabel(sort) })),
};
