import { problemOf } from "@issue-client/core/list-criteria/condition-filter";
import { FIELD_RULES, type Condition } from "@issue-client/core/list-criteria/conditions";
import {
  describeCondition,
  operatorLabel,
  valueLabel,
} from "@issue-client/core/list-criteria/describe";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { FIELD_GLYPHS } from "./field-glyphs";

interface ConditionRowProps {
  condition: Condition;
  onEdit: () => void;
  onRemove: () => void;
}

export function ConditionRow({ condition, onEdit, onRemove }: ConditionRowProps) {
  const { field, operator } = condition;
  const description = describeCondition(condition);
  const problem = problemOf(condition);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={problem ? `Edit ${description}. ${problem}` : `Edit ${description}`}
        feedback="highlight"
        style={styles.main}
        onPress={onEdit}
      >
        <Icon glyph={FIELD_GLYPHS[field]} tone={problem ? "red" : "soft"} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={3}>
            {FIELD_RULES[field].label}{" "}
            <Text variant="label" tone="soft" style={styles.operator}>
              {operatorLabel(field, operator)}
            </Text>{" "}
            {operator !== "none" && (
              <Text variant="label" tone="blue">
                {valueLabel(condition)}
              </Text>
            )}
          </Text>
          {problem && (
            <Text variant="small" tone="red">
              {problem}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        label={`Remove ${description}`}
        kind="bare"
        tone="soft"
        glyph={X}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  operator: { fontWeight: "400" },
}));
