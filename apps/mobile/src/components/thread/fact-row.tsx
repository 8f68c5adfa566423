import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/theme";

interface FactRowProps {
  glyph: Glyph;
  tone?: Tone;
  children: ReactNode;
}

/** A row of the summary: an icon, then things of one kind, which wrap. */
export function FactRow({ glyph, tone = "secondary", children }: FactRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon glyph={glyph} size={15} tone={tone} />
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
  row: {
    flexDirection: "row",
    gap: 10,
  },
  icon: { height: theme.size.target, justifyContent: "center" },
  things: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    maxWidth: "100%",
    gap: 6,
  },
}));
