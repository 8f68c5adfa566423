import type { Readme } from "@issue-client/core/contract/repository";
import { anchorTarget } from "@issue-client/core/markdown/anchors";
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
      const target = anchorTarget(blocks, name, (block) => rows.includes(block));
      if (target) void list.current?.scrollToKey({ key: target.key, animated: false });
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
        tabIndex={0}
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
