import { beforeEach, expect, test } from "vitest";

import { ApiError } from "../src/api/error";
import { describeFaults, faults$, logFault } from "../src/faults";
import { AbortedError } from "../src/scheduling/pacer";

beforeEach(() => void faults$.set([]));

test("a fault is logged by its place, kind and frames, and never by its words", () => {
  logFault("merging", new SyntaxError('Unexpected "secret plan"\n    at gho_token'));
  logFault("sending", new ApiError({ code: "invalid", message: "secret title" }));
  logFault("reading", "secret text");

  const log = describeFaults(faults$.peek());
  expect(log).toMatch(/merging: SyntaxError\n {4}at .*faults\.test/);
  expect(log).toContain("sending: ApiError invalid");
  expect(log).not.toMatch(/secret|gho_/);
});

test("the log stays short: repeats are counted, aborts skipped and the oldest dropped", () => {
  for (let turn = 0; turn < 100; turn++) {
    logFault(`place ${turn}`, new Error());
    logFault("again", new Error());
    logFault("cancelled", new AbortedError());
  }
  const faults = faults$.peek();
  expect(faults).toHaveLength(40);
  expect(faults.slice(-2)).toMatchObject([{ where: "place 99" }, { where: "again", count: 100 }]);
});
