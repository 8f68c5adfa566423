import { FIELD_RULES, type Condition } from "@issue-client/core/list-criteria/conditions";
import { operatorLabel } from "@issue-client/core/list-criteria/describe";
import { newCondition, withOperator } from "@issue-client/core/list-criteria/edit-conditions";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { Sheet, SheetScroll } from "@/components/ui/sheet";

import { FieldList } from "./field-list";
import { ValuePicker } from "./value-picker";

interface ConditionSheetProps {
  visible: boolean;
  /** Undefined for a new condition, until its field is chosen. */
  condition: Condition | undefined;
  onChange: (condition: Condition) => void;
  onClose: () => void;
}

/** Two taps make a condition: one on its field, and one on its value. */
export function ConditionSheet({ visible, ...editor }: ConditionSheetProps) {
  return (
    <Sheet visible={visible} onClose={editor.onClose} title="Condition" size="tall">
      <ConditionEditor {...editor} />
    </Sheet>
  );
}

function ConditionEditor({ condition, onChange, onClose }: Omit<ConditionSheetProps, "visible">) {
  const [changingField, setChangingField] = useState(false);

  if (!condition || changingField) {
    return (
      <SheetScroll key="fields">
        <FieldList
          chosen={condition?.field}
          onChoose={(field) => {
            if (field !== condition?.field) onChange(newCondition(field));
            setChangingField(false);
          }}
        />
      </SheetScroll>
    );
  }

  const { field } = condition;
  const { label, operators } = FIELD_RULES[field];
  return (
    <SheetScroll key="values">
      <View style={styles.chips}>
        <Chip
          label={label}
          aria-label={`Change the field, now ${label}`}
          glyph={ChevronLeft}
          onPress={() => setChangingField(true)}
        />
        <View role="radiogroup" aria-label="Operator" style={styles.operators}>
          {operators.map((operator) => (
            <Chip
              key={operator}
              radio
              label={operatorLabel(field, operator)}
              selected={operator === condition.operator}
              onPress={() => {
                onChange(withOperator(condition, operator));
                if (operator === "none") onClose();
              }}
            />
          ))}
        </View>
      </View>
      {condition.operator !== "none" && (
        <ValuePicker
          condition={condition}
          onChange={(value) => onChange({ ...condition, value })}
          onDone={onClose}
        />
      )}
    </SheetScroll>
  );
}

const styles = StyleSheet.create(() => ({
  chips: { alignItems: "flex-start", paddingHorizontal: 14 },
  operators: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, maxWidth: "100%" },
}));
