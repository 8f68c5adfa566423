import { expect, test } from "vitest";

import { cacheOf, comment, issue } from "./fixtures";

test("replacing comments sees a write that was still queued", async () => {
  const { cache } = await cacheOf([issue(1)]);
  const ref = { repoId: 1, number: 1 };
  void cache.putPosts("comment", 1, [comment(7, 1)]);
  await cache.replacePosts("comment", ref, (cached) => [...cached, comment(8, 1)]);
  expect((await cache.thread(ref)).comments.map(({ id }) => id)).toEqual([7, 8]);
});
