import { z } from "zod";

import { withoutSort } from "../query-syntax/edit";
import { DEFAULT_SORT, type Sort } from "../filter/filter";
import { SORT_FIELDS } from "../query-syntax/sorts";
import { conditionGroupSchema, NO_CONDITIONS } from "./conditions";

const chipSchema = z.enum(["open", "issues", "mine", "unread"]);
export type ChipId = z.infer<typeof chipSchema>;
export const CHIP_IDS = chipSchema.options;

/** The one-tap filters under the search field. */
export const CHIPS: Record<ChipId, { label: string; query: string }> = {
  open: { label: "Open", query: "is:open" },
  issues: { label: "Issues", query: "is:issue" },
  mine: { label: "Mine", query: "author:@me OR assignee:@me" },
  unread: { label: "Unread", query: "is:unread" },
};

const builtInSchema = z.enum(["all", "assigned", "mentioned", "created", "unread"]);
export type BuiltInId = z.infer<typeof builtInSchema>;
export const BUILT_IN_IDS = builtInSchema.options;

/** `chips` are on when the view is chosen, and can be turned off. */
export const BUILT_IN_VIEWS: Record<BuiltInId, { name: string; query: string; chips: ChipId[] }> = {
  all: { name: "All issues", query: "", chips: [] },
  assigned: { name: "Assigned to me", query: "assignee:@me", chips: ["open"] },
  mentioned: { name: "Mentioning me", query: "mentions:@me", chips: ["open"] },
  created: { name: "Created by me", query: "author:@me", chips: ["open"] },
  unread: { name: "Unread", query: "is:unread", chips: [] },
};

/** Everything that decides what a list holds. Its parts are ANDed. */
export const criteriaSchema = z.object({
  /** A built-in view, or a repository's id. */
  scope: z.union([builtInSchema, z.number()]),
  /** The Filter Builder's conditions. */
  root: conditionGroupSchema,
  /** The search field. */
  text: z.string(),
  /** Where in the text the typing stopped. A value that ends there may be half typed. */
  typedTo: z.number().optional(),
  chips: z.array(chipSchema),
  /** A `sort:` in the text comes before it. */
  sort: z.object({
    field: z.literal(SORT_FIELDS.map(({ field }) => field)),
    dir: z.enum(["asc", "desc"]),
  }),
});
export type Criteria = z.infer<typeof criteriaSchema>;
export type Scope = Criteria["scope"];

export const listViewSchema = criteriaSchema.extend({
  /** The saved filter that the view came from. */
  savedId: z.string().nullable(),
});
export type ListView = z.infer<typeof listViewSchema>;

/** What choosing a built-in view or a repository shows. */
export function viewOfScope(scope: Scope): ListView {
  const chips = typeof scope === "number" ? [] : BUILT_IN_VIEWS[scope].chips;
  return { scope, chips, root: NO_CONDITIONS, text: "", sort: DEFAULT_SORT, savedId: null };
}

export function criteriaOf({ scope, root, text, typedTo, chips, sort }: Criteria): Criteria {
  return { scope, root, text, typedTo, chips, sort };
}

/** For text that a menu wrote. A half-typed value keeps its reading, unless it has moved. */
export function withText(view: ListView, text: string): ListView {
  const inPlace = text.startsWith(view.text.slice(0, view.typedTo));
  return { ...view, text, typedTo: inPlace ? view.typedTo : undefined };
}

/** Also takes any `sort:` out of the search text, which would override it. */
export function withSort(view: ListView, sort: Sort): ListView {
  return { ...withText(view, withoutSort(view.text)), sort };
}
