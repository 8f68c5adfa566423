import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  emptyRecord,
  threadOf,
  withDetails,
  withIssue,
  withPosts,
  withPostsReplaced,
} from "../../src/records/record";
import { readRecord } from "../../src/cache/read-records";
import { openShards } from "../../src/cache/shards";
import { createPacer } from "../../src/scheduling/pacer";
import { issueKey } from "../../src/contract/issue";
import { DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { activityByOthers, numbersOf } from "../../src/search-index/fields";
import { foldTerm } from "../../src/text/fold";
import { itemOf, scan } from "../../src/search-index/scan";
import { createMemoryStorage, KilledError } from "../../src/storage/memory-storage";
import { StorageFullError } from "../../src/storage/storage";
import * as any from "./arbitraries";
import { at, drained, hastyClock, open, refsOf, repository, VIEWER } from "./fixtures";

const RUNS = Number(process.env.PROPERTY_RUNS ?? 100);
const BASELINE = Date.parse(at(6));
const REVIEW_BASELINE = Date.parse(at(9));
const REPOSITORIES = any.REPO_IDS.map((id) => repository(id, { archived: id === 2 }));

const list = (item, maxLength = 8) => fc.array(item, { maxLength, size: "max" });
const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyWrite = fc.oneof(
  { weight: 3, arbitrary: step("putIssues", list(any.anyIssue, 25)) },
  {
    weight: 2,
    arbitrary: step("putPosts", fc.constant("comment"), any.repoId, list(any.anyComment, 25)),
  },
  step("putPosts", fc.constant("line-comment"), any.repoId, list(any.anyLineComment, 25)),
  step(
    "replacePosts",
    fc.constant("comment"),
    any.anyRef,
    list(any.anyComment, 2).map((comments) => () => comments),
  ),
  step("removeIssues", list(any.anyRef, 20)),
  step("putDetails", list(fc.record({ ref: any.anyRef, details: any.anyDetails }), 20), fc.nat()),
);
const anyQuery = fc.tuple(any.anyFilter, any.anySort);

/** The records that a write leads to, worked out with no storage and no index. */
function afterWrite(records, [name, first, second, third]) {
  const next = new Map(records);
  const change = (ref, apply) =>
    next.set(issueKey(ref), apply(next.get(issueKey(ref)) ?? emptyRecord(ref)));
  if (name === "replacePosts") {
    change(second, (record) => withPostsReplaced(record, first, third));
  } else if (name === "putPosts") {
    for (const post of third) {
      const ref = { repoId: second, number: post.issueNumber };
      change(ref, (record) => withPosts(record, first, [post]));
    }
  } else {
    for (const item of first) {
      if (name === "putIssues") change(item, (record) => withIssue(record, item));
      else if (name === "removeIssues") next.delete(issueKey(item));
      else change(item.ref, (record) => withDetails(record, item, second));
    }
  }
  return next;
}

/** All but the history, which is stored just ahead of the rest. */
const essence = (record) =>
  ["issue", "comments", "reviews", "lineComments", "factsAt"].map(
    (field) => (record ?? emptyRecord({}))[field],
  );

const isUnread = ({ activity, reviewActivity }) =>
  activity > BASELINE || reviewActivity > REVIEW_BASELINE;

class Device {
  storage = createMemoryStorage();
  records = new Map();

  constructor(private readonly pace = 1) {}

  async start() {
    this.cache = open(this.storage, hastyClock(this.pace));
    await this.cache.putRepositories(REPOSITORIES);
    for (const id of any.REPO_IDS) {
      this.cache.readMarks.setBaseline(id, BASELINE);
      this.cache.readMarks.setReviewBaseline(id, REVIEW_BASELINE);
    }
    return this;
  }

  restart() {
    this.storage = this.storage.restart();
    return this.start();
  }

  async write(write) {
    await this.cache[write[0]](...write.slice(1));
    this.records = afterWrite(this.records, write);
  }

  items() {
    return Array.from(this.records.values())
      .filter(({ issue }) => issue)
      .map((record) => ({
        record,
        numbers: numbersOf(record.issue),
        repository: REPOSITORIES.find(({ id }) => id === record.repoId),
        unread: isUnread(activityByOthers(itemOf(record), VIEWER)),
      }));
  }
}

/** After a write that was cut short, each issue is wholly as before it or as after it. */
async function expectBeforeOrAfter(device, write) {
  const [before, after] = [device.records, afterWrite(device.records, write)];
  const shards = openShards((name) => device.storage.bulk(`cache.${name}`));
  device.records = new Map();
  for (const key of new Set([...before.keys(), ...after.keys()])) {
    const ref = before.get(key) ?? after.get(key);
    const record = await readRecord(shards, ref, createPacer(hastyClock()).begin());
    expect([essence(before.get(key)), essence(after.get(key))]).toContainEqual(essence(record));
    if (record) device.records.set(key, record);
  }
}

async function expectScanResults(device, queries) {
  const items = device.items();
  for (const [filter, sort] of [...queries, [EVERYTHING, DEFAULT_SORT]]) {
    const expected = scan(items, filter, sort).map(({ record: { repoId, number } }) => ({
      repoId,
      number,
    }));
    const results = await device.cache.search(filter, sort);
    expect(results.length).toBeGreaterThanOrEqual(Math.min(30, expected.length));
    const [count] = await Promise.all([device.cache.count(filter), results.finish()]);
    const inScanOrder = (refs) => (sort.field === "relevance" ? refs.map(issueKey).sort() : refs);
    expect(inScanOrder(refsOf(results))).toEqual(inScanOrder(expected));
    expect(count).toBe(expected.length);
  }
  expect(any.REPO_IDS.map((id) => device.cache.issueCounts(id).total)).toEqual(
    any.REPO_IDS.map((id) => items.filter(({ record }) => record.repoId === id).length),
  );
  device.cache.names("label");
  await drained();
  const labels = items.flatMap(({ record }) => record.issue.labels.map((l) => foldTerm(l.name)));
  expect(new Set(device.cache.names("label").map((l) => foldTerm(l.name)))).toEqual(
    new Set(labels),
  );
}

test("the index answers as a scan does, with a backlog, and through merges and restarts", async () => {
  const rounds = list(fc.tuple(anyWrite, fc.nat(5), list(anyQuery, 4)), 12);
  await fc.assert(
    fc.asyncProperty(rounds, fc.constantFrom(0, 1, 6), async (all, pace) => {
      const device = await new Device(pace).start();
      for (const [write, dice, queries] of all) {
        await device.write(write);
        if (dice === 0) await device.restart();
        if (dice === 1) await device.cache.settle();
        // The searches then run while the backlog is indexed and segments are merged.
        if (dice === 2) void device.cache.settle();
        await expectScanResults(device, queries);
      }
      for (const { record } of device.items()) {
        expect(await device.cache.thread(record)).toEqual(threadOf(record));
      }
    }),
    { seed: 1, numRuns: RUNS },
  );
});

test("the index answers as a scan does when words are too common to look up at once", async () => {
  const device = await new Device().start();
  const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 2, numRuns });
  const spread = (issue, index) => ({ ...issue, number: 1 + ((index * 7) % 1800) });
  await device.write(["putIssues", (await sample(any.anyIssue, 2400)).map(spread)]);
  const comments = (await sample(any.anyComment, 900)).map((c, index) => ({
    ...c,
    issueNumber: index,
  }));
  await device.cache.settle();
  await device.write(["putPosts", "comment", 1, comments]);
  await device.cache.settle();
  await device.restart();
  expect(await device.cache.count(EVERYTHING)).toBeGreaterThan(2000);
  const queries = await sample(anyQuery, 2 * RUNS);
  await expectScanResults(device, queries);

  // What those searches learnt of the texts is kept, and must follow the changes.
  const latest = queries.slice(-RUNS / 2);
  const edited = (await fc.sample(any.anyIssue, { seed: 3, numRuns: 300 })).map(spread);
  await device.write(["putIssues", edited.map((issue) => ({ ...issue, updatedAt: at(20) }))]);
  await expectScanResults(device, latest);
  await device.cache.settle();
  await device.write(["putPosts", "line-comment", 2, comments]);
  await device.restart();
  await expectScanResults(device, latest);
});

test("a kill between any two writes leaves each issue whole, and the index true", async () => {
  const rounds = list(fc.tuple(anyWrite, fc.nat(60), fc.nat(8), list(anyQuery, 3)), 8);
  await fc.assert(
    fc.asyncProperty(rounds, async (all) => {
      const device = await new Device().start();
      await device.cache.putCheckpoint(1, "kept");
      for (const [write, killAt, killAgainAt, queries] of all) {
        device.storage.killAfter(killAt);
        await device.write(write).catch((error) => {
          if (!(error instanceof KilledError)) throw error;
          return expectBeforeOrAfter(device, write);
        });
        if (killAt % 2 === 0) await device.cache.settle();
        await drained();

        device.storage = device.storage.restart();
        device.storage.killAfter(killAgainAt);
        open(device.storage);
        await drained();

        await device.restart();
        await expectScanResults(device, queries);
        expect(device.cache.checkpoint(1)).toBe("kept");
      }
    }),
    { seed: 3, numRuns: RUNS },
  );
});

test("a full disk is reported, and leaves memory and storage in agreement", async () => {
  const rounds = list(fc.tuple(anyWrite, fc.nat(40), fc.boolean(), list(anyQuery, 3)), 8);
  await fc.assert(
    fc.asyncProperty(rounds, async (all) => {
      const device = await new Device().start();
      for (const [write, fullAt, relaunch, queries] of all) {
        device.storage.fillAfter(fullAt);
        await device.write(write).catch((error) => {
          if (!(error instanceof StorageFullError)) throw error;
          return expectBeforeOrAfter(device, write);
        });
        if (fullAt % 2 === 0) await device.cache.settle();
        if (relaunch) {
          device.storage = device.storage.restart();
          device.storage.fillAfter(0);
          await device.start();
        }
        await expectScanResults(device, queries);
        device.storage.freeSpace();
      }
      await device.restart();
      await expectScanResults(device, []);
    }),
    { seed: 4, numRuns: RUNS },
  );
});

test("whatever damage takes is rebuilt, or its repository's checkpoint is forgotten", async () => {
  const harms = fc.array(fc.tuple(fc.boolean(), fc.nat()), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(list(anyWrite), harms, list(anyQuery), async (writes, all, queries) => {
      const device = await new Device().start();
      for (const [turn, write] of writes.entries()) {
        await device.write(write);
        if (turn % 3 === 0) await device.cache.settle();
      }
      for (const id of any.REPO_IDS) await device.cache.putCheckpoint(id, "done");
      await drained();
      for (const [whole, pick] of all) {
        const values = device.storage.values().filter(({ instance }) => instance !== "user");
        const { instance, key } = values[pick % values.length] ?? {};
        if (whole || !key) device.storage.discard(instance);
        else device.storage.damage(instance, key);
      }
      await device.restart();

      const threads = new Map();
      for (const { record } of device.items())
        threads.set(record, await device.cache.thread(record));
      for (const [record, thread] of threads) {
        const outcome = thread ?? { checkpoint: device.cache.checkpoint(record.repoId) };
        expect(outcome).toEqual(thread ? threadOf(record) : { checkpoint: undefined });
        if (!thread) device.records.delete(issueKey(record));
      }
      await expectScanResults(device, queries);
    }),
    { seed: 5, numRuns: 3 * RUNS },
  );
});
