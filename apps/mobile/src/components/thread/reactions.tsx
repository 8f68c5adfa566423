import {
  REACTION_KINDS,
  type ReactionKind,
  type Reactions as Counts,
} from "@issue-client/core/contract/issue";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Pill } from "@/components/ui/pill";
import { formatCount } from "@/lib/format";

const EMOJI: Record<ReactionKind, string> = {
  "+1": "👍",
  "-1": "👎",
  laugh: "😄",
  hooray: "🎉",
  confused: "😕",
  heart: "❤️",
  rocket: "🚀",
  eyes: "👀",
};

export function Reactions({ reactions }: { reactions: Counts }) {
  const used = REACTION_KINDS.filter((kind) => reactions[kind]);
  if (used.length === 0) return null;
  return (
    <View style={styles.pills}>
      {used.map((kind) => (
        <Pill key={kind} text={`${EMOJI[kind]} ${formatCount(reactions[kind] ?? 0)}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 12 },
});
