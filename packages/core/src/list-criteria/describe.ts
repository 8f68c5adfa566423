import type { IssueCache } from "../cache/cache";
import { withEmoji } from "../markdown/emoji";
import { FIELD_RULES, isGroup, presetsOf } from "./conditions";
import type { Condition, ConditionField, ConditionGroup, Operator } from "./conditions";
import { BUILT_IN_VIEWS, CHIPS, type Criteria, type Scope } from "./list-view";

const OPERATOR_LABELS: Record<Operator, string> = {
  is: "is",
  isNot: "is not",
  contains: "contains",
  before: "before",
  after: "after",
  gt: "more than",
  lt: "fewer than",
  none: "is empty",
};

export function operatorLabel(field: ConditionField, operator: Operator): string {
  if (field === "text" && operator === "isNot") return "lacks";
  if (field === "comments" && operator === "none") return "none";
  if (FIELD_RULES[field].input === "date" && operator === "is") return "on";
  return OPERATOR_LABELS[operator];
}

export function valueLabel({ field, operator, value }: Condition): string {
  const text = String(value);
  const preset = presetsOf(field, operator).find((it) => it.value === text);
  return preset?.label ?? (field === "text" ? text : withEmoji(text));
}

export function describeCondition(condition: Condition): string {
  const { field, operator } = condition;
  const subject = FIELD_RULES[field].label.toLowerCase();
  if (operator === "none") return `no ${subject}`;
  return `${subject} ${operatorLabel(field, operator)} ${valueLabel(condition)}`.trim();
}

/** Such as "state is open and (label is bug or assignee is me)". */
export function describeGroup({ op, items }: ConditionGroup): string {
  return items
    .map((item) => {
      if (!isGroup(item)) return describeCondition(item);
      return item.items.length > 1 ? `(${describeGroup(item)})` : describeGroup(item);
    })
    .filter((part) => part !== "")
    .join(` ${op} `);
}

function scopeName(scope: Scope, cache: IssueCache): string {
  if (typeof scope === "number") return cache.repository(scope)?.fullName ?? "Unknown repository";
  return scope === "all" ? "" : BUILT_IN_VIEWS[scope].name;
}

/** Such as "acme/tool · Open · label is bug · “crash”". Empty when nothing is filtered. */
export function describeCriteria(
  { scope, chips, root, text }: Criteria,
  cache: IssueCache,
): string {
  return [
    scopeName(scope, cache),
    ...chips.map((chip) => CHIPS[chip].label),
    describeGroup(root),
    text.trim() && `“${text.trim()}”`,
  ]
    .filter((part) => part !== "")
    .join(" · ");
}
