import { describe, expect, test } from "vitest";

import { createRequestQueue } from "../../src/api/request-queue";
import { MINUTE, sleep } from "../../src/scheduling/clock";
import { createManualClock } from "../support/manual-clock";

function setUp(latency = 10) {
  const clock = createManualClock(0);
  const started = [];
  const load = { now: 0, most: 0 };
  const queue = createRequestQueue(async ({ path }) => {
    started.push({ path, at: clock.now() });
    load.most = Math.max(load.most, ++load.now);
    await sleep(clock, latency);
    load.now--;
    if (path === "fails") throw new Error("failed");
    return { serverTime: clock.now(), responseTime: latency };
  }, clock);
  const send = (lane, path = lane) => queue.lane(lane)({ path });
  const sendMany = (lane, count) => Promise.all(Array.from({ length: count }, () => send(lane)));
  return { clock, queue, started, load, send, sendMany };
}

describe("the request queue", () => {
  test("keeps four in flight and at most 800 in any minute", async () => {
    const { clock, started, load, sendMany } = setUp();
    await clock.until(Promise.all([sendMany("news", 1200), sendMany("tap", 500)]));

    expect(load.most).toBe(4);
    const gaps = started.slice(800).map(({ at }, index) => at - started[index].at);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MINUTE);
    expect(started.at(-1).at).toBeLessThan(2.1 * MINUTE);
  });

  test("keeps sync within 90 s of response time in any minute, and uses most of it", async () => {
    const { clock, started, sendMany } = setUp(500);
    await clock.until(sendMany("backlog", 800));
    const gaps = started.slice(180).map(({ at }, index) => at - started[index].at);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MINUTE);
    expect(started.at(-1).at).toBeLessThan(5 * MINUTE);
  });

  test("lets a tap pass all that waits", async () => {
    const { clock, started, send, sendMany } = setUp();
    await clock.until(Promise.all([sendMany("backlog", 10), send("news"), send("tap")]));
    expect(started.slice(4, 6).map(({ path }) => path)).toEqual(["tap", "news"]);
  });

  test("sends a tap at once when sync has used up its minute", async () => {
    const { clock, started, send, sendMany } = setUp();
    void sendMany("news", 900);
    await clock.advance(10_000);
    await clock.until(send("tap"));
    expect(started.at(-1)).toEqual({ path: "tap", at: 10_000 });
  });

  test("frees the slot of a call that fails", async () => {
    const { clock, send } = setUp();
    const results = await clock.until(
      Promise.allSettled([...Array.from({ length: 5 }, () => send("tap", "fails")), send("tap")]),
    );
    expect(results.at(-1).status).toBe("fulfilled");
  });

  test("holds chores until they are let go", async () => {
    const { clock, queue, started, send } = setUp();
    queue.holdChores(true);
    const chore = send("chores");
    await clock.advance(MINUTE);
    expect(started).toEqual([]);
    queue.holdChores(false);
    await clock.until(chore);
    expect(started).toHaveLength(1);
  });

  test("once closed, refuses what sync had waiting and still sends taps", async () => {
    const { clock, queue, started, send } = setUp();
    const calls = Promise.allSettled([
      ...Array.from({ length: 6 }, () => send("news")),
      send("tap"),
    ]);
    queue.close();
    const statuses = (await clock.until(calls)).map(({ status }) => status);
    expect(statuses.slice(4)).toEqual(["rejected", "rejected", "fulfilled"]);
    expect(started).toHaveLength(5);
  });
});
