import * as fc from "fast-check";
import { expect, test } from "vitest";

import { emptyRecord, withComments, withFacts, withIssue } from "../../src/records/record";
import { issueKey } from "../../src/contract/issue";
import { DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { activityByOthers, numbersOf } from "../../src/search-index/fields";
import { foldTerm } from "../../src/text/fold";
import { scan } from "../../src/search-index/scan";
import { createMemoryStorage, KilledError } from "../../src/storage/memory-storage";
import { StorageFullError } from "../../src/storage/storage";
import * as any from "./arbitraries";
import { at, drained, hastyClock, open, refsOf, repository, VIEWER } from "./fixtures";

const RUNS = Number(process.env.PROPERTY_RUNS ?? 100);
const BASELINE = Date.parse(at(6));
const REPOSITORIES = any.REPO_IDS.map((id) => repository(id, { archived: id === 2 }));

const list = (item, maxLength = 8) => fc.array(item, { maxLength, size: "max" });
const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyWrite = fc.oneof(
  { weight: 3, arbitrary: step("putIssues", list(any.anyIssue, 25)) },
  { weight: 2, arbitrary: step("putComments", any.repoId, list(any.anyComment, 25)) },
  step(
    "replaceComments",
    any.anyRef,
    list(any.anyComment, 2).map((comments) => () => comments),
  ),
  step("removeIssues", list(any.anyRef, 20)),
  step("putFacts", list(fc.record({ ref: any.anyRef, facts: any.anyFacts })), fc.nat()),
);
const anyQuery = fc.tuple(any.anyFilter, any.anySort);

/** The records that a write leads to, worked out with no storage and no index. */
function afterWrite(records, [name, first, second]) {
  const next = new Map(records);
  const change = (ref, apply) =>
    next.set(issueKey(ref), apply(next.get(issueKey(ref)) ?? emptyRecord(ref)));
  if (name === "replaceComments") {
    change(first, (record) => withComments({ ...record, comments: [] }, second()));
  } else if (name === "putComments") {
    for (const comment of second) {
      const ref = { repoId: first, number: comment.issueNumber };
      change(ref, (record) => withComments(record, [comment]));
    }
  } else {
    for (const item of first) {
      if (name === "putIssues") change(item, (record) => withIssue(record, item));
      else if (name === "removeIssues") next.delete(issueKey(item));
      else change(item.ref, (record) => withFacts(record, item, second));
    }
  }
  return next;
}

const essence = (record) =>
  JSON.stringify([record?.issue ?? null, record?.comments ?? [], record?.factsAt ?? null]);

class Device {
  storage = createMemoryStorage();
  records = new Map();

  constructor(private readonly pace = 1) {}

  async start() {
    this.cache = open(this.storage, hastyClock(this.pace));
    await this.cache.putRepositories(REPOSITORIES);
    for (const id of any.REPO_IDS) this.cache.readMarks.setBaseline(id, BASELINE);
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
        unread: activityByOthers(record, VIEWER) > BASELINE,
      }));
  }
}

/** After a write that was cut short, each issue is wholly as before it or as after it. */
function expectBeforeOrAfter(device, write) {
  const [before, after] = [device.records, afterWrite(device.records, write)];
  const stored = new Map(device.storage.values().map(({ key, value }) => [key, value]));
  device.records = new Map();
  for (const key of new Set([...before.keys(), ...after.keys()])) {
    const record = stored.has(key) ? JSON.parse(stored.get(key)) : undefined;
    expect([essence(before.get(key)), essence(after.get(key))]).toContain(essence(record));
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
    expect(refsOf(results)).toEqual(expected);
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

test("the index answers as a scan does, through writes, merges and restarts", async () => {
  const rounds = list(fc.tuple(anyWrite, fc.nat(5), list(anyQuery, 4)), 12);
  await fc.assert(
    fc.asyncProperty(rounds, fc.constantFrom(0, 1, 6), async (all, pace) => {
      const device = await new Device(pace).start();
      for (const [write, dice, queries] of all) {
        await device.write(write);
        if (dice === 0) await device.restart();
        await expectScanResults(device, queries);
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
  await device.write(["putComments", 1, comments]);
  await drained();
  await device.restart();
  expect(await device.cache.count(EVERYTHING)).toBeGreaterThan(2000);
  await expectScanResults(device, await sample(anyQuery, 3 * RUNS));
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
          expectBeforeOrAfter(device, write);
        });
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
          expectBeforeOrAfter(device, write);
        });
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
      for (const write of writes) await device.write(write);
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
        const { issue, comments } = record;
        const outcome = thread ?? { checkpoint: device.cache.checkpoint(record.repoId) };
        expect(outcome).toEqual(thread ? { issue, comments } : { checkpoint: undefined });
        if (!thread) device.records.delete(issueKey(record));
      }
      await expectScanResults(device, queries);
    }),
    { seed: 5, numRuns: 3 * RUNS },
  );
});
