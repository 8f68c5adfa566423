import type { Thread } from "@issue-client/core/records/record";
import { arrivalAt, type Position } from "@issue-client/core/thread/position";
import { postKey, postsOf, type Post } from "@issue-client/core/thread/posts";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { plural } from "@/lib/format";

import type { InView } from "./use-reading-place";

interface UnreadChipProps {
  thread: Thread;
  /** The comments that have not been shown, in reading order. */
  unread: Post[];
  inView: InView | undefined;
  onJump: (to: Position) => void;
}

/** Leads to the next unread comment, unless the reader is about to scroll into it. */
export function UnreadChip({ thread, unread, inView, onJump }: UnreadChipProps) {
  const [keysAtOpening] = useState(() => new Set(unread.map(postKey)));
  const lastInView = inView?.posts.at(-1);
  if (unread.length === 0 || !lastInView) return null;

  const keys = postsOf(thread).map(postKey);
  const here = keys.indexOf(postKey(lastInView));
  const unreadKeys = new Set(unread.map(postKey));
  const below = keys.slice(here + 1).find((key) => unreadKeys.has(key));
  if (below && below === keys[here + 1] && keysAtOpening.has(below)) return null;
  return (
    <View style={styles.frame}>
      <Chip
        label={plural(unread.length, "new comment")}
        glyph={below ? ArrowDown : ArrowUp}
        onPress={() => onJump(arrivalAt(below ?? postKey(unread[0]!)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", bottom: 0, alignSelf: "center" },
});
