import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

interface FactGroupProps {
  glyph: Glyph;
  children: ReactNode;
}

/** A part of the summary: an icon, then things of one kind, which wrap. */
export function FactGroup({ glyph, children }: FactGroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.icon}>
        <Icon glyph={glyph} size={15} tone="secondary" />
      </View>
      <View style={styles.things}>{children}</View>
    </View>
  );
}

interface FactLinkProps {
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

export function FactLink({ label, onPress, children }: FactLinkProps) {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={styles.link}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    flexDirection: "row",
    maxWidth: "100%",
    gap: theme.space.sm,
  },
  icon: { height: theme.size.target, justifyContent: "center" },
  things: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    maxWidth: "100%",
    gap: 6,
  },
}));
