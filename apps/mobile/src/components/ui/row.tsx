import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "@/constants/theme";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  /** In place of a glyph: an avatar, a colour dot. */
  leading?: ReactNode;
  /** Never a control: put that beside the row. */
  trailing?: ReactNode;
  selected?: boolean;
  tone?: Tone;
}

/** Icon, text and trailing columns, for sheets, cards and the drawer. A control when it has `onPress`. */
export function Row({
  title,
  subtitle,
  glyph,
  leading,
  trailing,
  selected,
  tone,
  style,
  ...props
}: RowProps) {
  const columns = (
    <>
      {glyph ? <Icon glyph={glyph} tone={tone ?? "soft"} /> : leading}
      <View style={styles.texts}>
        <Text variant="label" tone={tone} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone={selected ? "soft" : "secondary"}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  const rowStyle = [styles.row, selected && styles.selected, style];
  return props.onPress ? (
    <Touchable feedback="highlight" {...props} style={rowStyle}>
      {columns}
    </Touchable>
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {columns}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
  },
  selected: { backgroundColor: theme.colors.selected },
  texts: { flex: 1 },
  title: { fontWeight: "500" },
}));
