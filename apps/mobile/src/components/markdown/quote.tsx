import type { AlertKind, NodeOf } from "@issue-client/core/markdown/ast";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors, type Tone } from "@/constants/theme";

const ALERTS: Record<AlertKind, { title: string; glyph: Glyph; tone: Tone }> = {
  note: { title: "Note", glyph: Info, tone: "blue" },
  tip: { title: "Tip", glyph: Lightbulb, tone: "mint" },
  important: { title: "Important", glyph: MessageSquareWarning, tone: "violet" },
  warning: { title: "Warning", glyph: TriangleAlert, tone: "amber" },
  caution: { title: "Caution", glyph: OctagonAlert, tone: "red" },
};

interface QuoteProps {
  node: NodeOf<"quote">;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Quote({ node, style, children }: QuoteProps) {
  const alert = node.alert && ALERTS[node.alert];
  return (
    <View
      style={[
        node.rtl ? styles.onRight : styles.onLeft,
        style,
        { borderColor: colors[alert?.tone ?? "outline"] },
      ]}
    >
      {alert && !node.continued && (
        <View style={[styles.title, node.rtl && styles.mirrored]}>
          <Icon glyph={alert.glyph} size={16} tone={alert.tone} />
          <Text variant="label" tone={alert.tone}>
            {alert.title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  onLeft: { borderLeftWidth: 3, paddingLeft: 11 },
  onRight: { borderRightWidth: 3, paddingRight: 11 },
  mirrored: { flexDirection: "row-reverse" },
  title: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: space.xs },
}));
