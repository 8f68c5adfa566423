import type { IssueRef } from "@issue-client/core/contract/issue";
import { sameIssue } from "@issue-client/core/list-results/order";
import { useEffect } from "react";

import { useFeed, usePage } from "./list-feed";

export interface ListNeighbours {
  previous: IssueRef | null;
  next: IssueRef | null;
  /** What the list's search looks for in bodies and comments. */
  terms: string[];
}

const LOOK_AHEAD = 5;

/** An issue's neighbours in the list as it is shown. One that is not in the list has none. */
export function useListNeighbours({ repoId, number }: IssueRef): ListNeighbours {
  const feed = useFeed();
  const refs = usePage((page) => page.refs) ?? [];
  const terms = usePage((page) => page.terms.text);
  const position = refs.findIndex((ref) => sameIssue(ref, { repoId, number }));
  const listed = position >= 0;
  const nearEnd = listed && position + LOOK_AHEAD >= refs.length;

  useEffect(() => {
    if (listed) feed.keep({ repoId, number });
    if (nearEnd) feed.loadMore();
  }, [feed, repoId, number, listed, nearEnd]);

  return {
    previous: refs[position - 1] ?? null,
    next: listed ? (refs[position + 1] ?? null) : null,
    terms,
  };
}
