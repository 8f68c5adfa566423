import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tick } from "@/lib/haptics";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  /** Makes the chip a toggle. */
  selected?: boolean;
  /** One of a group, of which one is selected. */
  radio?: boolean;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  /** For a chip whose width is set from outside. */
  wraps?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  selected,
  radio,
  glyph,
  trailingGlyph,
  wraps,
  onPress,
  ...props
}: ChipProps) {
  const tone = selected ? "inverse" : "text";
  return (
    <Touchable
      role={selected === undefined ? "button" : radio ? "radio" : "checkbox"}
      aria-checked={selected}
      aria-label={label}
      {...props}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} size={14} tone={tone} />}
        <Text
          variant="small"
          tone={tone}
          numberOfLines={wraps ? undefined : 1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingGlyph && <Icon glyph={trailingGlyph} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: theme.radius.round,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
  selected: { backgroundColor: theme.colors.text },
  label: { flexShrink: 1, fontWeight: "600", textAlign: "center" },
}));
