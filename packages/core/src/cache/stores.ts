import type { Observable } from "@legendapp/state";

import type { Clock } from "../scheduling/clock";
import type { SearchIndex } from "../search-index/search-index";
import type { SmallStore } from "../storage/storage";
import type { IndexStore } from "./index-store";
import type { RepositoryList } from "./repository-list";
import type { Shards } from "./shards";

/** The parts of a cache that must be kept in agreement. The shards are the truth. */
export interface Stores {
  catalog: SmallStore;
  repositories: RepositoryList;
  shards: Shards;
  index: SearchIndex;
  indexStore: IndexStore;
  viewerLogin: string;
  rebuilt$: Observable<number | null>;
  needsRoom$: Observable<boolean>;
  clock: Clock;
}

/** How many items are read and committed together. */
const BATCH_SIZE = 400;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
}
