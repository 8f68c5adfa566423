import type { IssueRow } from "@issue-client/core/cache/cache";
import type { IssueRef } from "@issue-client/core/contract/issue";
import type { Feed } from "@issue-client/core/list-results/feed";
import type { Page } from "@issue-client/core/list-results/page";
import { useSelector } from "@legendapp/state/react";

import { useList } from "./list";

export function useFeed(): Feed {
  return useList().feed;
}

/** Picks one part of the page, so that a component renders only when that changes. */
export function usePage<Value>(pick: (page: Page) => Value): Value {
  const feed = useFeed();
  return useSelector(() => pick(feed.page()));
}

/** Follows the cache at once, also while the list holds its order back. */
export function useRow(ref: IssueRef): IssueRow | undefined {
  const feed = useFeed();
  return useSelector(() => feed.row(ref));
}
