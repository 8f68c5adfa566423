import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, tint, type Tone } from "@/constants/theme";

import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface NoticeProps {
  message: string;
  tone?: Tone;
  glyph?: Glyph;
  /** Makes the whole bar a control. */
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** A tinted bar that says what is wrong or unusual. */
export function Notice({ message, tone = "amber", glyph, action, testID }: NoticeProps) {
  const content = (
    <>
      {glyph && <Icon glyph={glyph} size={15} tone={tone} />}
      <Text variant="small" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="small" style={styles.action}>
          {action.label}
        </Text>
      )}
    </>
  );
  return action ? (
    <Touchable testID={testID} onPress={action.onPress} style={styles.bar(colors[tone])}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} role="status" aria-live="polite" style={styles.bar(colors[tone])}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (color: string) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: tint(color, 0.22),
    backgroundColor: tint(color, 0.09),
  }),
  message: { flex: 1 },
  action: { fontWeight: "600" },
}));
