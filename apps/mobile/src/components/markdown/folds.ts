import type { Block, Fold } from "@issue-client/core/markdown/ast";
import { findMatches } from "@issue-client/core/text/fold";
import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import { textId, type MarkdownScope } from "./scope";

interface FoldState {
  /** The reader's choices, by text, and by terms where the fold holds a match. */
  chosen: Map<string, boolean>;
  terms: string;
  holdsMatch: boolean;
}

/** Kept outside the components, which a list unmounts and recycles. */
const states = new WeakMap<Fold, FoldState>();
const toggles$ = observable(0);

function lookUp(fold: Fold, scope: MarkdownScope) {
  const state = states.get(fold) ?? { chosen: new Map(), terms: "", holdsMatch: false };
  states.set(fold, state);
  const terms = scope.terms ?? [];
  if (state.terms !== terms.join("\n")) {
    state.terms = terms.join("\n");
    state.holdsMatch = fold.texts.some((text) => findMatches(text, terms).length > 0);
  }
  const key = state.holdsMatch ? `${textId(scope)} ${state.terms}` : textId(scope);
  const open = state.chosen.get(key) ?? (fold.startsOpen || state.holdsMatch);
  return { open, choose: (choice: boolean) => state.chosen.set(key, choice) };
}

const newVisibility = () => (block: Block, scope: MarkdownScope) =>
  block.within.every((fold) => lookUp(fold, scope).open);
let visibility = newVisibility();

export function toggleFold(fold: Fold, scope: MarkdownScope): void {
  const { open, choose } = lookUp(fold, scope);
  choose(!open);
  visibility = newVisibility();
  toggles$.set((count) => count + 1);
}

export function useFoldOpen(fold: Fold, scope: MarkdownScope): boolean {
  return useSelector(() => {
    toggles$.get();
    return lookUp(fold, scope).open;
  });
}

/** Tells which blocks a list shows. It is a new function after every toggle. */
export function useBlockVisibility(): (block: Block, scope: MarkdownScope) => boolean {
  return useSelector(() => {
    toggles$.get();
    return visibility;
  });
}
