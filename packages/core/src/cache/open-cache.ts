import { observable } from "@legendapp/state";

import type { IssueRef } from "../contract/issue";
import type { Clock } from "../scheduling/clock";
import { createPacer } from "../scheduling/pacer";
import { countBits } from "../search-index/bits";
import { closeMatches } from "../search-index/relevance/close-matches";
import { matchingItems, search } from "../search-index/search";
import type { Searchable } from "../search-index/searchable";
import { SearchIndex } from "../search-index/search-index";
import type { DeviceStorage, SmallStore } from "../storage/storage";
import type { IssueCache } from "./cache";
import { forgetFirstScreen } from "./first-screen";
import { openIndexStore } from "./index-store";
import { openInstances } from "./instances";
import { openReadMarks } from "./read-marks";
import { openReader, placeOf, readTexts } from "./reader";
import { openRepositoryList } from "./repository-list";
import { activityAt, digestAt } from "./rows";
import { openShards } from "./shards";
import type { Stores } from "./stores";
import { openTallies } from "./tallies";
import { openUpkeep } from "./upkeep";
import { bulkWhileOpen, whileOpen } from "./while-open";
import { openWriteQueue } from "./write-queue";
import { openWriter } from "./writer";

export interface CacheOptions {
  storage: DeviceStorage;
  /** The start of the name of every instance that the cache uses. */
  prefix: string;
  /** Where read marks are kept. */
  userStore: SmallStore;
  viewerLogin: string;
  clock: Clock;
}

/** Returns at once; rows and index load in the background, until `ready`. */
export function openCache(options: CacheOptions): IssueCache {
  const { storage, prefix, userStore, viewerLogin, clock } = options;
  // The queue closes at once, but storage only after the write that is under way.
  let released = false;
  const instances = openInstances(storage, prefix, () => released);
  const catalog = instances.small("catalog");
  const repositories = openRepositoryList(catalog);
  const index = new SearchIndex();
  const stores: Stores = {
    catalog,
    repositories,
    shards: openShards(instances.bulk, catalog),
    index,
    indexStore: openIndexStore(instances.bulk, index),
    viewerLogin,
    rebuilt$: observable<number | null>(null),
    needsRoom$: observable(false),
    clock,
  };

  const revision$ = observable(0);
  let lateCounts = 0;
  const publish = () =>
    revision$.set(index.rows.version + repositories.version() + marks.version() + lateCounts);
  const pacer = createPacer(clock);
  const queue = openWriteQueue(stores, pacer, publish);
  const upkeep = openUpkeep(stores, queue, instances, pacer, clock);
  const activityOf = (ref: IssueRef) => {
    const place = placeOf(stores, ref);
    return place && { ...digestAt(place), ...activityAt(place) };
  };
  const marks = openReadMarks(whileOpen(userStore, queue.isClosed), activityOf, queue, publish);
  const extras = instances.small("extras");
  const source: Searchable = {
    index,
    repositories,
    marks,
    pacer,
    readTexts: (slots, pace) => readTexts(stores, queue, slots, pace),
    readPairs: stores.indexStore.readPairs,
  };
  index.matches.onKeep = upkeep.restSoon;

  return {
    revision$,
    ready: queue.ready,
    rebuilt$: stores.rebuilt$,
    needsRoom$: stores.needsRoom$,
    settle: upkeep.settle,
    close: () => upkeep.close().finally(() => (released = true)),
    readMarks: marks.readMarks,
    extras: whileOpen(extras, queue.isClosed),
    documents: bulkWhileOpen(instances.bulk("documents"), queue.isClosed),

    repositories: repositories.all,
    repository: repositories.get,
    repositoryNamed: repositories.named,
    putRepositories: (list) =>
      queue.enqueue(async (pace) => {
        for (const repository of list) {
          await pace.breathe();
          repositories.put(repository);
        }
      }),
    removeRepository: (repoId) =>
      queue.enqueue((pace) => {
        forgetFirstScreen({ extras });
        repositories.remove(repoId);
        publish();
        return upkeep.removeIssuesOf(repoId, pace);
      }),
    setExcluded(repoIds) {
      repositories.exclude(repoIds);
      publish();
    },

    checkpoint: repositories.checkpoint,
    async putCheckpoint(repoId, checkpoint) {
      // Not queued, or every walk would wait for the others' pages before it asked for its next.
      const write = repositories.prepareCheckpoint(repoId, checkpoint);
      await queue.ready;
      if (!queue.isClosed()) write();
    },

    ...openWriter(stores, queue, upkeep),
    ...openReader(stores, queue, pacer, source),

    search: (filter, sort, signal) => queue.ready.then(() => search(source, filter, sort, signal)),
    closeMatches: (query, signal) => queue.ready.then(() => closeMatches(source, query, signal)),
    async count(filter, signal) {
      await queue.ready;
      return countBits(await matchingItems(source, filter, pacer.begin(signal)));
    },
    ...openTallies(source, () => {
      lateCounts++;
      publish();
    }),
  };
}
