import type { Readme } from "@issue-client/core/contract/repository";
import type { Block } from "@issue-client/core/markdown/ast";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBlockVisibility } from "@/components/markdown/folds";
import { MarkdownBlock } from "@/components/markdown/markdown-block";
import type { MarkdownScope } from "@/components/markdown/scope";
import { useBlocks } from "@/components/markdown/use-blocks";
import { theme } from "@/constants/theme";

const FILL = { flex: 1 };
const ROW = { paddingHorizontal: theme.space.gutter };
const MARKDOWN_FILE = /\.(?:md|markdown|mdown|mkdn?|mdx)$/i;

export function ReadmeText({ repoId, readme }: { repoId: number; readme: Readme }) {
  const list = useRef<LegendListRef>(null);
  const { bottom } = useSafeAreaInsets();
  const isShown = useBlockVisibility();
  const blocks = useBlocks(readme.text, MARKDOWN_FILE.test(readme.path) ? "readme" : "plain");
  const rows = blocks.filter((block) => isShown(block, { repoId }));

  const scope: MarkdownScope = {
    repoId,
    readme,
    onAnchor(name) {
      const target = blocks.findIndex((block) => block.anchors.includes(name));
      if (target < 0 && name !== "" && name !== "top" && name !== "readme") return;
      // A target inside a closed fold leads to that fold.
      const shown = blocks.slice(0, target + 1).filter((block) => isShown(block, { repoId }));
      void list.current?.scrollToIndex({ index: Math.max(shown.length - 1, 0), animated: false });
    },
  };

  return (
    <View testID="readme-text" style={FILL}>
      <LegendList
        ref={list}
        data={rows}
        extraData={scope}
        keyExtractor={(block: Block) => block.key}
        renderItem={({ item }) => (
          <View style={ROW}>
            <MarkdownBlock block={item} scope={scope} />
          </View>
        )}
        estimatedItemSize={120}
        recycleItems={false}
        contentContainerStyle={{
          paddingTop: theme.space.sm,
          paddingBottom: bottom + theme.space.lg,
        }}
      />
    </View>
  );
}
