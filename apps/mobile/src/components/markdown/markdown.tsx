import { anchorTarget } from "@issue-client/core/markdown/anchors";
import { leadingBlocks } from "@issue-client/core/markdown/blocks";
import { useEffect, useRef, useState } from "react";
import { View, type ViewInstance } from "react-native";

import { useBlockVisibility } from "./folds";
import { MarkdownBlock } from "./markdown-block";
import type { MarkdownScope } from "./scope";
import { useBlocks } from "./use-blocks";

interface MarkdownProps {
  text: string;
  scope: MarkdownScope;
  /** A footnote or an in-page link was tapped, and this view is to be scrolled to. */
  onReveal: (target: ViewInstance) => void;
}

/** How much block weight is mounted at a time. */
const BATCH = 4_000;

/** A whole text, with no scroll view of its own. Lists render `MarkdownBlock`s instead. */
export function Markdown({ text, scope, onReveal }: MarkdownProps) {
  const isShown = useBlockVisibility();
  const blocks = useBlocks(text);
  const [allowance, setAllowance] = useState(BATCH);
  const shown = blocks.filter((block) => isShown(block, scope));
  const mounted = leadingBlocks(shown, allowance);
  const hasMore = mounted.length < shown.length;

  useEffect(() => {
    if (!hasMore) return;
    const timer = setTimeout(() => setAllowance(allowance + BATCH));
    return () => clearTimeout(timer);
  }, [hasMore, allowance]);

  const views = useRef<Record<string, ViewInstance | null>>({});
  const linkedScope: MarkdownScope = {
    ...scope,
    onAnchor(name) {
      const target = anchorTarget(blocks, name, (block) => isShown(block, scope));
      const view = target && views.current[target.key];
      if (view) onReveal(view);
    },
  };

  return mounted.map((block) => (
    <View
      key={block.key}
      ref={(view) => void (views.current[block.key] = view)}
      collapsable={false}
    >
      <MarkdownBlock block={block} scope={linkedScope} />
    </View>
  ));
}
