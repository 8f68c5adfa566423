import { expect, test } from "vitest";

import { at, cacheOf, details, issue, open, ref, review } from "./fixtures";

const withComments = (commentCount) => ({
  ref: ref(1),
  details: details({ conversations: [{ id: 1, resolved: false, outdated: false, commentCount }] }),
});

test("details that a kill cut short are counted right once they are fetched again", async () => {
  for (let writes = 0, killed = true; killed; writes++) {
    const { cache, storage } = await cacheOf([issue(1)]);
    await cache.putDetails([withComments(3)], 0);
    await cache.settle();
    storage.killAfter(writes);
    killed = await cache.putDetails([withComments(2)], 0).then(
      () => false,
      () => true,
    );
    const reopened = open(storage.restart());
    await reopened.putDetails([withComments(2)], 0);
    expect(reopened.digest(ref(1)).lineCommentCount).toBe(2);
  }
});

test("an answer that a newer one has overtaken leaves its item due", async () => {
  const { cache } = await cacheOf([issue(1, { updatedAt: at(30) })]);
  const answer = (minute, reviews) => [
    { ref: ref(1), details: details({ reviews }), askedAt: at(minute) },
  ];
  await cache.putDetails(answer(30, [review(1, 1)]), 0);
  await cache.putDetails(answer(20, []), 0);
  expect(cache.digest(ref(1)).details).toBe("stale");
});
