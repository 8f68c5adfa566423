import type { NodeOf } from "@issue-client/core/markdown/ast";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Pill } from "@/components/ui/pill";
import { Touchable } from "@/components/ui/touchable";

import { toggleFold, useFoldOpen } from "./folds";
import { ScopeContext } from "./scope";

/** The mail that a reply by mail quotes, behind a quiet pill. */
export function QuotedMail({ node, children }: { node: NodeOf<"details">; children: ReactNode }) {
  const scope = use(ScopeContext);
  const open = useFoldOpen(node.fold, scope);
  return (
    <View>
      {!node.continued && (
        <Touchable
          aria-expanded={open}
          onPress={() => toggleFold(node.fold, scope)}
          style={styles.toggle}
        >
          <Pill glyph={open ? ChevronDown : Ellipsis} text="Quoted mail" />
        </Touchable>
      )}
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: "flex-start" } });
