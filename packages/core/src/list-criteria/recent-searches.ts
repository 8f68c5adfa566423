import { z } from "zod";

import { MAX_QUERY_LENGTH } from "../query-syntax/syntax";
import type { SmallStore } from "../storage/storage";
import { persisted } from "../storage/persisted";

const MAX_RECENT_SEARCHES = 12;

export interface RecentSearches {
  /** Latest first. */
  all(): string[];
  add(query: string): void;
  remove(query: string): void;
}

export function openRecentSearches(userStore: SmallStore): RecentSearches {
  const stored = persisted(userStore, "recent-searches", z.array(z.string()), []);
  const without = (query: string) => stored.get().filter((recent) => recent !== query);
  return {
    all: stored.get,
    add(query) {
      const text = query.trim();
      if (text === "" || text.length > MAX_QUERY_LENGTH) return;
      stored.set([text, ...without(text)].slice(0, MAX_RECENT_SEARCHES));
    },
    remove: (query) => stored.set(without(query)),
  };
}
