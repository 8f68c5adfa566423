import {
  CONDITION_FIELDS,
  FIELD_RULES,
  type ConditionField,
} from "@issue-client/core/list-criteria/conditions";

import { Row } from "@/components/ui/row";

import { FIELD_GLYPHS } from "./field-glyphs";

interface FieldListProps {
  chosen?: ConditionField;
  onChoose: (field: ConditionField) => void;
}

export function FieldList({ chosen, onChoose }: FieldListProps) {
  return CONDITION_FIELDS.map((field) => (
    <Row
      key={field}
      title={FIELD_RULES[field].label}
      glyph={FIELD_GLYPHS[field]}
      selected={field === chosen}
      onPress={() => onChoose(field)}
    />
  ));
}
