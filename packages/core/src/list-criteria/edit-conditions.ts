import { FIELD_RULES, isGroup, presetsOf } from "./conditions";
import type { Condition, ConditionField, ConditionGroup, Operator } from "./conditions";

type Item = Condition | ConditionGroup;

/** Positions from the root down. The empty path is the root, and one past a group's end adds to it. */
export type ItemPath = number[];

export function itemAt(root: ConditionGroup, path: ItemPath): Item | undefined {
  return path.reduce<Item | undefined>(
    (item, position) => (item && isGroup(item) ? item.items[position] : undefined),
    root,
  );
}

/** Null removes the item, and with it a group that it leaves empty. */
export function withItem(group: ConditionGroup, path: ItemPath, item: Item | null): ConditionGroup {
  const [position, ...deeper] = path;
  if (position === undefined) return item && isGroup(item) ? item : group;

  let replacement = item;
  if (deeper.length > 0) {
    const present = group.items[position];
    // A new group is of use only if it joins its conditions the other way.
    const fresh: ConditionGroup = { op: group.op === "and" ? "or" : "and", items: [] };
    const inner = withItem(present && isGroup(present) ? present : fresh, deeper, item);
    replacement = inner.items.length > 0 ? inner : null;
  }
  const items = [...group.items];
  items.splice(position, 1, ...(replacement ? [replacement] : []));
  return { ...group, items };
}

/** The value stays, unless it is a preset that the new operator lacks. */
export function withOperator(condition: Condition, operator: Operator): Condition {
  const isPreset = (of: Operator) =>
    presetsOf(condition.field, of).some(({ value }) => value === condition.value);
  const isLost = isPreset(condition.operator) && !isPreset(operator);
  return { ...condition, operator, value: isLost ? "" : condition.value };
}

export function newCondition(field: ConditionField): Condition {
  return { field, operator: FIELD_RULES[field].operators[0], value: "" };
}
