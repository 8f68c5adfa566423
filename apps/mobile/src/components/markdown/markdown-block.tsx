import type { Block } from "@issue-client/core/markdown/ast";
import { findMatches } from "@issue-client/core/text/fold";
import { memo, type Ref } from "react";
import type { ViewInstance } from "react-native";

import { MatchMarker } from "./match-marker";
import { renderNode } from "./rules";
import { MatchContext, ScopeContext, type MarkdownScope } from "./scope";

interface MarkdownBlockProps {
  block: Block;
  scope: MarkdownScope;
  /** Counts through this block's matches. */
  currentMatch?: number;
  /** Lays the block out as for its matches, and marks none. */
  unmarked?: boolean;
  /** Gets a view at the end of the current match, to be measured and scrolled to. */
  matchRef?: Ref<ViewInstance>;
}

/** One row of a list. It brings its own space above, so rows need no gap between them. */
export const MarkdownBlock = memo(function MarkdownBlock({
  block,
  scope,
  currentMatch,
  unmarked,
  matchRef,
}: MarkdownBlockProps) {
  const matches = findMatches(block.text, scope.terms ?? []);
  const marker = <MatchMarker ref={matchRef} />;
  return (
    <ScopeContext value={scope}>
      <MatchContext value={{ matches, current: currentMatch, unmarked, marker }}>
        {renderNode(block.node)}
      </MatchContext>
    </ScopeContext>
  );
});
