import {
  isGroup,
  type Condition,
  type ConditionGroup,
} from "@issue-client/core/list-criteria/conditions";
import type { ItemPath } from "@issue-client/core/list-criteria/edit-conditions";
import Parentheses from "lucide-react-native/icons/parentheses";
import Plus from "lucide-react-native/icons/plus";
import { Fragment } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";

import { ConditionRow } from "./condition-row";

const JOINS = [
  { value: "and", label: "All (AND)" },
  { value: "or", label: "Any (OR)" },
] as const;

interface GroupEditorProps {
  group: ConditionGroup;
  path: ItemPath;
  /** No more conditions can be added. */
  full: boolean;
  onChange: (path: ItemPath, item: Condition | ConditionGroup | null) => void;
  /** Opens the condition at a path, or a new one there. */
  onEdit: (path: ItemPath) => void;
}

export function GroupEditor({ group, path, ...shared }: GroupEditorProps) {
  const { full, onChange, onEdit } = shared;
  const nested = path.length > 0;
  const end = [...path, group.items.length];
  return (
    <View
      role="group"
      aria-label={nested ? "Group" : "Conditions"}
      style={[styles.group, nested && styles.nested]}
    >
      <View style={styles.join}>
        <Segmented
          label={nested ? "The group matches" : "The filter matches"}
          options={JOINS}
          value={group.op}
          onChange={(op) => onChange(path, { ...group, op })}
        />
      </View>
      {group.items.map((item, position) => {
        const itemPath = [...path, position];
        return (
          <Fragment key={position}>
            {position > 0 && (
              <Text variant="mono" tone="secondary" style={styles.conjunction}>
                {group.op.toUpperCase()}
              </Text>
            )}
            {isGroup(item) ? (
              <GroupEditor group={item} path={itemPath} {...shared} />
            ) : (
              <ConditionRow
                condition={item}
                onEdit={() => onEdit(itemPath)}
                onRemove={() => onChange(itemPath, null)}
              />
            )}
          </Fragment>
        );
      })}
      <View style={styles.actions}>
        <Button
          kind="quiet"
          glyph={Plus}
          label={nested ? "Add to group" : "Add condition"}
          disabled={full}
          onPress={() => onEdit(end)}
        />
        {!nested && (
          <Button
            kind="quiet"
            glyph={Parentheses}
            label="Add group"
            disabled={full}
            onPress={() => onEdit([...end, 0])}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.space.xs },
  nested: {
    padding: theme.space.sm,
    paddingBottom: 0,
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.outline,
  },
  join: { marginBottom: theme.space.xs },
  conjunction: { paddingLeft: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.space.sm },
}));
