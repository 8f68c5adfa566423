import { z } from "zod";

import type { NameField } from "../filter/filter";

export const MAX_CONDITIONS = 20;

const fieldSchema = z.enum([
  "state",
  "label",
  "assignee",
  "author",
  "repo",
  "milestone",
  "type",
  "text",
  "updated",
  "created",
  "comments",
]);
export type ConditionField = z.infer<typeof fieldSchema>;
export const CONDITION_FIELDS = fieldSchema.options;

const conditionSchema = z.object({
  field: fieldSchema,
  operator: z.enum(["is", "isNot", "contains", "before", "after", "gt", "lt", "none"]),
  /** A name, `@me`, a count, a date or a relative date such as `@today-7d`. `none` ignores it. */
  value: z.union([z.string(), z.number()]),
});
export type Condition = z.infer<typeof conditionSchema>;
export type Operator = Condition["operator"];

export interface ConditionGroup {
  op: "and" | "or";
  items: (Condition | ConditionGroup)[];
}

export const conditionGroupSchema: z.ZodType<ConditionGroup> = z.object({
  op: z.enum(["and", "or"]),
  items: z.array(z.union([conditionSchema, z.lazy(() => conditionGroupSchema)])),
});

export const NO_CONDITIONS: ConditionGroup = { op: "and", items: [] };

export const isGroup = (item: Condition | ConditionGroup): item is ConditionGroup => "op" in item;

export function conditionsOf(group: ConditionGroup): Condition[] {
  return group.items.flatMap((item) => (isGroup(item) ? conditionsOf(item) : [item]));
}

export interface Preset {
  value: string;
  label: string;
}

export interface FieldRules {
  label: string;
  /** The first is the default. */
  operators: [Operator, ...Operator[]];
  input: "choice" | "name" | "text" | "date" | "count";
  /** Values offered before any from the cache. */
  presets: Preset[];
  names?: NameField;
}

const PERSON: Preset[] = [{ value: "@me", label: "me" }];
const DAYS: Preset[] = [
  { value: "@today", label: "today" },
  { value: "@today-1d", label: "yesterday" },
  { value: "@today-1w", label: "1 week ago" },
  { value: "@today-2w", label: "2 weeks ago" },
  { value: "@today-1m", label: "1 month ago" },
  { value: "@today-3m", label: "3 months ago" },
  { value: "@today-6m", label: "6 months ago" },
  { value: "@today-1y", label: "1 year ago" },
];
const verbatim = (...values: string[]) => values.map((value) => ({ value, label: value }));

const nameRules = (
  label: string,
  names: NameField,
  moreOperators: Operator[],
  presets: Preset[] = [],
): FieldRules => ({
  label,
  names,
  presets,
  input: "name",
  operators: ["is", "isNot", ...moreOperators],
});

const dateRules = (label: string): FieldRules => ({
  label,
  input: "date",
  operators: ["after", "before", "is"],
  presets: DAYS,
});

export const FIELD_RULES: Record<ConditionField, FieldRules> = {
  state: {
    label: "State",
    input: "choice",
    operators: ["is", "isNot"],
    presets: verbatim("open", "closed", "completed", "not planned", "merged", "draft"),
  },
  label: nameRules("Label", "label", ["contains", "none"]),
  assignee: nameRules("Assignee", "assignee", ["contains", "none"], PERSON),
  author: nameRules("Author", "author", ["contains"], PERSON),
  repo: nameRules("Repository", "repo", ["contains"]),
  milestone: nameRules("Milestone", "milestone", ["contains", "none"]),
  type: nameRules(
    "Type",
    "type",
    [],
    [...verbatim("issue"), { value: "pr", label: "pull request" }],
  ),
  text: { label: "Text", input: "text", operators: ["contains", "isNot"], presets: [] },
  updated: dateRules("Updated"),
  created: dateRules("Created"),
  comments: {
    label: "Comments",
    input: "count",
    operators: ["gt", "lt", "is", "isNot", "none"],
    presets: verbatim("1", "5", "10", "25", "50"),
  },
};

/** "Contains" looks for letters, so nothing stands for something else there. */
export function presetsOf(field: ConditionField, operator: Operator): Preset[] {
  return operator === "contains" ? [] : FIELD_RULES[field].presets;
}
