import type { IssueRef } from "@issue-client/core/contract/issue";
import { termsToFind } from "@issue-client/core/list-results/excerpts";
import { sameIssue } from "@issue-client/core/list-results/order";
import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useListBeneath } from "./side-lists";

export interface ListNeighbours {
  previous: IssueRef | null;
  next: IssueRef | null;
  /** The 21 of "21 of 133". Null for an issue that is not in the list. */
  position: number | null;
  /** The 133. Null too while the list is still counting. */
  count: number | null;
  /** What a neighbour's thread opens at, as when its row is tapped. */
  termsOf(ref: IssueRef): string[];
}

const LOOK_AHEAD = 5;

/**
 * Where an issue stands in the list that its thread was opened from. It also tells that list what
 * was read last, so that Back finds it there.
 */
export function useListNeighbours({ repoId, number }: IssueRef): ListNeighbours {
  const { feed } = useListBeneath();
  const focused = useIsFocused();
  const refs = useSelector(() => feed.page().refs) ?? [];
  const length = useSelector(() => feed.page().length);
  const at = refs.findIndex((ref) => sameIssue(ref, { repoId, number }));
  const listed = at >= 0;
  const nearEnd = listed && at + LOOK_AHEAD >= refs.length;

  useEffect(() => {
    if (listed && focused) feed.visit({ repoId, number });
  }, [feed, repoId, number, listed, focused]);
  useEffect(() => {
    if (nearEnd) feed.loadMore();
  }, [feed, nearEnd]);

  return {
    previous: refs[at - 1] ?? null,
    next: listed ? (refs[at + 1] ?? null) : null,
    position: listed ? at + 1 : null,
    count: listed ? length : null,
    termsOf(ref) {
      const row = feed.row(ref);
      return row ? termsToFind(feed.page(), row) : [];
    },
  };
}
