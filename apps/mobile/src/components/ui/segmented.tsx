import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tick } from "@/lib/haptics";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedProps<Value> {
  /** Names the whole choice for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown; radio buttons set a value. */
  role?: "radio" | "tab";
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  role = "radio",
}: SegmentedProps<Value>) {
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-checked={role === "radio" ? chosen : undefined}
            aria-selected={role === "tab" ? chosen : undefined}
            style={styles.target}
            onPress={() => {
              tick();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" tone={chosen ? "text" : "secondary"} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.page,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.field - 3,
  },
  chosen: { backgroundColor: theme.colors.selected },
  label: { textAlign: "center" },
}));
