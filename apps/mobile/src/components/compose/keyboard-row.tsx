import type { Tool } from "@issue-client/core/editor/edits";
import AtSign from "lucide-react-native/icons/at-sign";
import Bold from "lucide-react-native/icons/bold";
import Code from "lucide-react-native/icons/code";
import Hash from "lucide-react-native/icons/hash";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import Smile from "lucide-react-native/icons/smile";
import { ScrollView, useWindowDimensions } from "react-native";

import type { Glyph } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";

const BUTTONS: { tool: Tool; label: string; glyph: Glyph }[] = [
  { tool: "bold", label: "Bold", glyph: Bold },
  { tool: "italic", label: "Italic", glyph: Italic },
  { tool: "code", label: "Code", glyph: Code },
  { tool: "link", label: "Link", glyph: Link },
  { tool: "list", label: "List", glyph: List },
  { tool: "mention", label: "Mention someone", glyph: AtSign },
  { tool: "reference", label: "Reference an issue", glyph: Hash },
  { tool: "emoji", label: "Emoji", glyph: Smile },
];

/** Scrolls sideways on a phone too narrow for eight full-sized targets. */
export function KeyboardRow({ onTool }: { onTool: (tool: Tool) => void }) {
  // The narrowest phones would fit seven exactly. Half a button shows that there are more.
  const gap = useWindowDimensions().width < 340 ? 3 : 0;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[SPREAD, { gap }]}
    >
      {BUTTONS.map(({ tool, label, glyph }) => (
        <IconButton
          key={tool}
          kind="bare"
          label={label}
          glyph={glyph}
          onPress={() => onTool(tool)}
        />
      ))}
    </ScrollView>
  );
}

const SPREAD = { flexGrow: 1, justifyContent: "space-evenly" } as const;
