import type { Block } from "@issue-client/core/markdown/ast";
import { findMatches } from "@issue-client/core/text/fold";
import { memo } from "react";

import { renderNode } from "./rules";
import { MatchContext, ScopeContext, type MarkdownScope } from "./scope";

interface MarkdownBlockProps {
  block: Block;
  scope: MarkdownScope;
  /** Counts through this block's matches. */
  currentMatch?: number;
}

/** One row of a list. It brings its own space above, so rows need no gap between them. */
export const MarkdownBlock = memo(function MarkdownBlock({
  block,
  scope,
  currentMatch,
}: MarkdownBlockProps) {
  const matches = findMatches(block.text, scope.terms ?? []);
  return (
    <ScopeContext value={scope}>
      <MatchContext value={{ matches, current: currentMatch }}>
        {renderNode(block.node)}
      </MatchContext>
    </ScopeContext>
  );
});
