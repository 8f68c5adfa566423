import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { goBack } from "@/lib/navigation";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** A Back button unless given. */
  left?: ReactNode;
  right?: ReactNode;
  /** How many buttons the right side holds, so that the title stays centred. */
  slots?: 1 | 2;
}

export function Header({ title, subtitle, left, right, slots = 1 }: HeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side(1)}>
        {left ?? <IconButton label="Back" glyph={ArrowLeft} onPress={goBack} />}
      </View>
      <View style={styles.middle}>
        <View style={styles.counterweight(slots - 1)} />
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.line}
          >
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text
              variant="mono"
              tone="secondary"
              ellipsizeMode="middle"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.line}
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
      </View>
      <View style={[styles.side(slots), styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.xs,
    // A round button is 3 pt smaller than its target on each side.
    paddingHorizontal: theme.space.gutter - 3,
    paddingVertical: theme.space.sm,
  },
  side: (slots: number) => ({ flexDirection: "row", minWidth: slots * theme.size.target }),
  right: { justifyContent: "flex-end" },
  middle: { flex: 1, flexDirection: "row" },
  // It centres the title, and gives way to one that needs the room.
  counterweight: (slots: number) => ({ width: slots * theme.size.target, flexShrink: 1 }),
  titles: { flexGrow: 1, maxWidth: "100%", alignItems: "center" },
  line: { maxWidth: "100%" },
}));
