import type { NodeOf } from "@issue-client/core/markdown/ast";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { use, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { toggleFold, useFoldOpen } from "./folds";
import { PieceFrame } from "./piece-frame";
import { ScopeContext } from "./scope";
import { Spans } from "./spans";

interface DetailsProps {
  node: NodeOf<"details">;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Details({ node, style, children }: DetailsProps) {
  const { fold, spans, continued, continues } = node;
  const scope = use(ScopeContext);
  const open = useFoldOpen(fold, scope);
  if (continued && !open) return null;
  return (
    <PieceFrame continued={continued} continues={open && continues} style={style}>
      {!continued && (
        <Touchable
          aria-expanded={open}
          onPress={() => toggleFold(fold, scope)}
          style={styles.summary}
        >
          <Icon glyph={open ? ChevronDown : ChevronRight} size={16} tone="secondary" />
          <Text style={styles.title}>{spans.length > 0 ? <Spans spans={spans} /> : "Details"}</Text>
        </Touchable>
      )}
      {open && (
        <View style={[styles.content, !continued && styles.first, !continues && styles.last]}>
          {children}
        </View>
      )}
    </PieceFrame>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: 10,
    backgroundColor: colors.raised,
  },
  title: { flex: 1, fontSize: 15, lineHeight: 21 },
  content: { paddingHorizontal: 10 },
  first: { paddingTop: 10 },
  last: { paddingBottom: 10 },
}));
