import type { Block } from "@issue-client/core/markdown/ast";
import { findMatches } from "@issue-client/core/search/fold";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { useBlockVisibility } from "./folds";
import { MarkdownBlock } from "./markdown-block";
import type { MarkdownScope } from "./scope";
import { useBlocks } from "./use-blocks";

interface MarkdownProps {
  text: string;
  scope: MarkdownScope;
  /** Counts through all of the text's matches. */
  currentMatch?: number;
}

/** How much block weight is mounted at a time. */
const BATCH = 4_000;

/** A whole text, with no scroll view of its own. Lists render `MarkdownBlock`s instead. */
export function Markdown({ text, scope, currentMatch }: MarkdownProps) {
  const isShown = useBlockVisibility();
  const blocks = useBlocks(text);
  const [allowance, setAllowance] = useState(BATCH);
  const shown = blocks.filter((block) => isShown(block, scope));
  const mounted = leading(shown, allowance);
  const hasMore = mounted.length < shown.length;

  useEffect(() => {
    if (!hasMore) return;
    const timer = setTimeout(() => setAllowance(allowance + BATCH));
    return () => clearTimeout(timer);
  }, [hasMore, allowance]);

  const current = locateMatch(blocks, scope.terms ?? [], currentMatch);
  return (
    <View>
      {mounted.map((block) => (
        <MarkdownBlock
          key={block.key}
          block={block}
          scope={scope}
          currentMatch={block === current?.block ? current.match : undefined}
        />
      ))}
    </View>
  );
}

function leading(blocks: Block[], allowance: number): Block[] {
  let weight = 0;
  const last = blocks.findIndex((block) => (weight += block.weight) >= allowance);
  return last < 0 ? blocks : blocks.slice(0, last + 1);
}

function locateMatch(blocks: Block[], terms: string[], index: number | undefined) {
  if (index === undefined) return;
  let match = index;
  for (const block of blocks) {
    const count = findMatches(block.text, terms).length;
    if (match < count) return { block, match };
    match -= count;
  }
}
