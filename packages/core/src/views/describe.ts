import { FIELD_RULES, isGroup } from "./conditions";
import type { Condition, ConditionField, ConditionGroup, Operator } from "./conditions";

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

export function valueLabel({ field, value }: Condition): string {
  const text = String(value);
  return FIELD_RULES[field].presets.find((preset) => preset.value === text)?.label ?? text;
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
