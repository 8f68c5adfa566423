import { z } from "zod";

import { withAddressesRead } from "../query-syntax/address";
import { withoutSort } from "../query-syntax/edit";
import type { Sort } from "../filter/filter";
import { SORT_FIELDS } from "../query-syntax/sorts";
import { conditionGroupSchema, NO_CONDITIONS } from "./conditions";

const chipSchema = z.enum(["open", "issues", "mine", "unread"]);
export type ChipId = z.infer<typeof chipSchema>;
export const CHIP_IDS = chipSchema.options;

/** The one-tap filters. `open` has no chip of its own: the count of open items shows it. */
export const CHIPS: Record<ChipId, { label: string; query: string }> = {
  open: { label: "Open", query: "is:open" },
  issues: { label: "Issues", query: "is:issue" },
  mine: { label: "Mine", query: "author:@me OR assignee:@me" },
  unread: { label: "Unread", query: "is:unread" },
};

const builtInSchema = z.enum([
  "all",
  "unread",
  "review",
  "reply",
  "unanswered",
  "assigned",
  "mentioned",
  "created",
]);
export type BuiltInId = z.infer<typeof builtInSchema>;
export const BUILT_IN_IDS = builtInSchema.options;

interface BuiltInView {
  name: string;
  query: string;
  /** On when the view is chosen. They can be turned off. */
  chips: ChipId[];
  /** What its empty list says. */
  whenEmpty: string;
}

const openItems = (name: string, query: string, whenEmpty: string): BuiltInView => ({
  name,
  query,
  chips: ["open"],
  whenEmpty,
});

export const BUILT_IN_VIEWS: Record<BuiltInId, BuiltInView> = {
  all: { name: "All issues", query: "", chips: [], whenEmpty: "No issues yet" },
  unread: { name: "Unread", query: "is:unread", chips: [], whenEmpty: "All is read" },
  review: openItems("Review requested", "review-requested:@me", "No review waits for you"),
  reply: openItems(
    "Needs my reply",
    "involves:@me -last-speaker:@me,@bot",
    "Nobody waits for your reply",
  ),
  unanswered: openItems("Unanswered", "is:unanswered", "All that is open has an answer"),
  assigned: openItems("Assigned to me", "assignee:@me", "Nothing open is assigned to you"),
  mentioned: openItems("Mentioning me", "mentions:@me", "Nothing open mentions you"),
  created: openItems("Created by me", "author:@me", "Nothing of yours is open"),
};

/** Everything that decides what a list holds. Its parts are ANDed. */
export const criteriaSchema = z.object({
  /** A built-in view, or a repository's id. */
  scope: z.union([builtInSchema, z.number()]),
  /** The Filter Builder's conditions. */
  root: conditionGroupSchema,
  /** The search field. */
  text: z.string(),
  /**
   * Where the last key went in, until the search is submitted. A value that ends there may be half
   * typed. Only a filter that was saved in format 1 has one.
   */
  typedTo: z.number().optional(),
  chips: z.array(chipSchema),
  /** Null until the user chooses one. A `sort:` in the text comes before it. */
  sort: z
    .object({
      field: z.literal(SORT_FIELDS.map(({ field }) => field)),
      dir: z.enum(["asc", "desc"]),
    })
    .nullable(),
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
  return { scope, chips, root: NO_CONDITIONS, text: "", sort: null, savedId: null };
}

export function criteriaOf({ scope, root, text, typedTo, chips, sort }: Criteria): Criteria {
  return { scope, root, text, typedTo, chips, sort };
}

/** Whether they ask for the same items, in whatever order. */
export function asksTheSame(one: Criteria, other: Criteria): boolean {
  const asked = ({ scope, root, text, chips }: Criteria) =>
    JSON.stringify([scope, root.items.length > 0 && root, text.trim(), [...chips].sort()]);
  return asked(one) === asked(other);
}

/** Nothing was added to its view or repository, or taken from it. */
export const isBareScope = (view: Criteria): boolean => asksTheSame(view, viewOfScope(view.scope));

/** For text that a control rewrote. A half-typed value keeps its reading, unless it was touched. */
export function withText<View extends Criteria>(view: View, text: string): View {
  const { typedTo } = view;
  if (typedTo === undefined || text.startsWith(view.text.slice(0, typedTo)))
    return { ...view, text };
  const typedOnward = view.text.slice(view.text.lastIndexOf(" ", typedTo - 1) + 1);
  const moved = typedTo + text.length - view.text.length;
  return { ...view, text, typedTo: text.endsWith(typedOnward) ? moved : undefined };
}

/** Neither the menu nor the search text has chosen an order. */
export function isAutomaticSort({ sort, text }: Criteria): boolean {
  return sort === null && withoutSort(text) === withAddressesRead(text);
}

/** Also takes any `sort:` out of the search text, which would override it. */
export function withSort(view: ListView, sort: Sort | null): ListView {
  return { ...withText(view, withoutSort(view.text)), sort };
}
