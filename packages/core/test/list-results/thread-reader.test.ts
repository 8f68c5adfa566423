import { expect, test } from "vitest";

import { faults$ } from "../../src/faults";
import { threadReaderOf } from "../../src/list-results/thread-reader";
import { syncedHarness } from "../support/harness";

test("a row that fails on its thread is logged, and the later rows still get theirs", async () => {
  const issues = [{ title: "First" }, { title: "Second" }];
  const app = await syncedHarness({ repos: [{ name: "acme/a", issues }] });
  const read = threadReaderOf(app.session);
  const titles = [];
  read({ repoId: 1, number: 1 }, () => {
    throw new RangeError();
  });
  read({ repoId: 1, number: 2 }, (thread) => void titles.push(thread.issue.title));
  await app.clock.advance(1000);
  expect(titles).toEqual(["Second"]);
  expect(faults$.get()).toMatchObject([{ kind: "RangeError" }]);
});
