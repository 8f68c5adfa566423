import { observable } from "@legendapp/state";

import type { Clock } from "../scheduling/clock";
import { type IssueRef } from "../contract/issue";
import { foldText } from "../text/fold";
import { createPacer, type Pace } from "../scheduling/pacer";
import { count, search, type Searchable, type TextRequest } from "../search-index/search";
import { SegmentSet } from "../search-index/segment-set";
import type { DeviceStorage, SmallStore } from "../storage/storage";
import type { IssueCache } from "./cache";
import { readCurrent, remove } from "./commit";
import { forgetFirstScreen } from "./first-screen";
import { groupBy } from "../group-by";
import { openIndexStore } from "./index-store";
import { openReadMarks } from "./read-marks";
import { textParts, withComments, withFacts, withIssue, type IssueRecord } from "../records/record";
import type { Stores } from "./recovery";
import { openRepositoryList } from "./repository-list";
import { digestAt, digestsOf, holdsIssue, rowAt } from "./rows";
import { openShards } from "./shards";
import { parseStored } from "../storage/stored-json";
import { openTallies } from "./tallies";
import { bulkWhileOpen, whileOpen } from "./while-open";
import { ignoreRefusal, openWriteQueue } from "./write-queue";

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
  // Unlike `queue.isClosed`, this lets the last write through.
  let released = false;
  const bulk = (name: string) => bulkWhileOpen(storage.bulk(prefix + name), () => released);
  const catalog = whileOpen(storage.small(`${prefix}catalog`), () => released);
  const repositories = openRepositoryList(catalog);
  const shards = openShards(bulk, catalog);
  const segments = new SegmentSet();
  const index = openIndexStore(bulk, segments);
  const rebuilt$ = observable<number | null>(null);
  const stores: Stores = { repositories, shards, segments, index, viewerLogin, rebuilt$ };

  const revision$ = observable(0);
  let lateCounts = 0;
  const publish = () =>
    revision$.set(segments.version + repositories.version() + marks.version() + lateCounts);
  const pacer = createPacer(clock);
  const queue = openWriteQueue(stores, catalog, pacer, publish);
  const activityOf = (ref: IssueRef) => {
    const place = placeOf(ref);
    return (
      place && { ...digestAt(place), byOthers: place.member.segment.columns.activity[place.doc]! }
    );
  };
  const marks = openReadMarks(whileOpen(userStore, queue.isClosed), activityOf, publish);
  const { readPairs } = index;
  const source: Searchable = { repositories, marks, segments, pacer, readTexts, readPairs };
  const extras = whileOpen(storage.small(`${prefix}extras`), queue.isClosed);

  function placeOf(ref: IssueRef) {
    const place = segments.find(ref);
    return place && holdsIssue(place) && repositories.get(ref.repoId) ? place : undefined;
  }

  async function readRecord(ref: IssueRef): Promise<IssueRecord | undefined> {
    if (queue.isClosed() || !segments.find(ref)) return undefined;
    const record = parseStored<IssueRecord>((await shards.readRecords([ref], pacer.begin()))[0]);
    if (record) return record;
    // Damaged, or being removed: only the queue can tell which.
    const check = queue.enqueue(async (pace) => void (await readCurrent(stores, [ref], pace)));
    await check.catch(ignoreRefusal);
    return undefined;
  }

  async function readTexts(requests: TextRequest[], pace: Pace) {
    const texts = await shards.readTexts(requests, pace);
    for (let at = 0; at < requests.length; at++) {
      if (texts[at] !== undefined) continue;
      const record = await readRecord(requests[at]!);
      texts[at] = record && `${textParts(record).map(foldText).join("\n")}\n`;
    }
    return texts;
  }

  return {
    revision$,
    ready: queue.ready,
    rebuilt$,
    readMarks: marks.readMarks,
    extras,
    documents: bulkWhileOpen(bulk("documents"), queue.isClosed),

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
        return queue.removeIssuesOf(repoId, pace);
      }),
    setExcluded(repoIds) {
      repositories.exclude(repoIds);
      publish();
    },
    issueCounts: (repoId) => segments.counts(repoId),

    checkpoint: repositories.checkpoint,
    async putCheckpoint(repoId, checkpoint) {
      // Not queued, or every walk would wait for the others' pages before it asked for its next.
      const write = repositories.prepareCheckpoint(repoId, checkpoint);
      await queue.ready;
      if (!queue.isClosed()) write();
    },

    putIssues: (issues) =>
      queue.change(
        issues.map((issue) => ({ ref: issue, apply: (record) => withIssue(record, issue) })),
      ),
    removeIssues: (refs) => queue.enqueue((pace) => remove(stores, refs, pace)),
    putComments: (repoId, comments) =>
      queue.change(
        Array.from(
          groupBy(comments, (comment) => comment.issueNumber),
          ([number, added]) => ({
            ref: { repoId, number },
            apply: (record) => withComments(record, added),
          }),
        ),
      ),
    replaceComments: (ref, replace) =>
      queue.change([
        {
          ref,
          apply: (record) => withComments({ ...record, comments: [] }, replace(record.comments)),
        },
      ]),
    putFacts: (entries, time) =>
      queue.change(
        entries.map((entry) => ({
          ref: entry.ref,
          apply: (record) => withFacts(record, entry, time),
        })),
      ),

    row(ref) {
      const place = placeOf(ref);
      return place && rowAt(place, source);
    },
    digest(ref) {
      const place = placeOf(ref);
      return place && digestAt(place);
    },
    async digests(repoId) {
      await queue.ready;
      return pacer.begin().run(digestsOf(segments, repoId));
    },
    async thread(ref) {
      await queue.ready;
      const record = placeOf(ref) && (await readRecord(ref));
      return record?.issue ? { issue: record.issue, comments: record.comments } : undefined;
    },

    search: (filter, sort, signal) => queue.ready.then(() => search(source, filter, sort, signal)),
    count: (filter, signal) => queue.ready.then(() => count(source, filter, signal)),
    ...openTallies(stores, source, () => {
      lateCounts++;
      publish();
    }),

    close: () => queue.close().finally(() => (released = true)),
  };
}
