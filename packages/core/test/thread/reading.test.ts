import { expect, test } from "vitest";

import { MINUTE } from "../../src/scheduling/clock";
import { BOOKMARKS_KEPT, bookmarksOf } from "../../src/thread/bookmarks";
import { arrivalAt } from "../../src/thread/position";
import { postKey } from "../../src/thread/posts";
import { startReading } from "../../src/thread/reading";
import { syncedHarness } from "../support/harness";

const REF = { repoId: 1, number: 1 };

/** A thread with one comment that was read, and then those of `bodies`. */
async function threadWith(bodies) {
  const app = await syncedHarness({
    repos: [{ name: "acme/tool", issues: [{ comments: ["old"] }] }],
  });
  async function arrive(...more) {
    for (const body of more) {
      await app.clock.advance(MINUTE);
      app.github.addComment("acme/tool", 1, body);
    }
    await app.sync();
  }
  await arrive(...bodies);

  async function visit() {
    const thread = await app.cache.thread(REF);
    const reading = startReading(app.session, REF);
    const named = (body) => thread.comments.find((comment) => comment.body === body);
    const position = reading.resumeAt(thread);
    return {
      news: reading.newPosts(thread).map(({ body }) => body),
      opensAt: thread.comments.find((post) => postKey(post) === position?.postKey)?.body,
      see(shown, how = {}) {
        const reached = shown.map(named);
        reading.see(thread, {
          reached,
          position: arrivalAt(postKey(reached[0])),
          atEnd: false,
          ...how,
        });
        reading.save();
      },
    };
  }
  return { app, arrive, visit, isUnread: () => app.cache.row(REF).unread };
}

test("a thread is read once every new comment was shown, over several visits and in any order", async () => {
  const { visit, isUnread } = await threadWith(["a", "b", "c", "d"]);
  (await visit()).see(["old"]);
  expect(await visit()).toMatchObject({ news: ["a", "b", "c", "d"], opensAt: "a" });

  (await visit()).see(["a", "d"]);
  expect(await visit()).toMatchObject({ news: ["b", "c"], opensAt: "b" });
  expect(isUnread()).toBe(true);

  (await visit()).see(["b", "c"]);
  expect(await visit()).toMatchObject({ news: [], opensAt: undefined });
  expect(isUnread()).toBe(false);
});

test("of two comments in one second, the one that was not shown stays unread", async () => {
  const { app, visit } = await threadWith(["a"]);
  app.github.addComment("acme/tool", 1, "b");
  await app.sync();
  await app.session.sync.refreshThread(REF);
  (await visit()).see(["a"]);
  expect((await visit()).news).toEqual(["b"]);
});

test("it reopens where scrolling left off, but at new comments once it was finished", async () => {
  const { arrive, visit } = await threadWith(["a", "b"]);
  (await visit()).see(["old"], { scrolled: true });
  expect((await visit()).opensAt).toBe("old");

  const second = await visit();
  second.see(["a", "b"], { scrolled: true, atEnd: true });
  expect((await visit()).opensAt).toBeUndefined();
  second.see(["a"], { scrolled: true });
  expect((await visit()).opensAt).toBe("a");

  await arrive("c");
  expect((await visit()).opensAt).toBe("c");
});

test("a comment that is stored just before the screen has it is not marked read", async () => {
  const { app, arrive, visit, isUnread } = await threadWith(["a"]);
  const reading = startReading(app.session, REF);
  const onScreen = await app.cache.thread(REF);
  const sight = { reached: onScreen.comments, position: arrivalAt("body") };
  await arrive("b");
  reading.see(onScreen, sight);
  reading.see(await app.cache.thread(REF), sight);
  reading.save();
  expect(isUnread()).toBe(true);
  expect((await visit()).news).toEqual(["b"]);
});

test("a jump to the top keeps the place, and scrolling there gives it up", async () => {
  const { visit } = await threadWith(["a", "b"]);
  (await visit()).see(["a", "b"], { scrolled: true });
  (await visit()).see(["old"], { atTop: true });
  expect((await visit()).opensAt).toBe("a");
  (await visit()).see(["old"], { atTop: true, scrolled: true });
  expect((await visit()).opensAt).toBeUndefined();
});

test("a place in a comment that was deleted is forgotten", async () => {
  const { app, visit } = await threadWith(["a", "b"]);
  (await visit()).see(["a"], { scrolled: true });
  app.github.deleteComment("acme/tool", app.github.issue("acme/tool", 1).comments[1].id);
  await app.session.sync.refreshThread(REF);
  expect((await visit()).opensAt).toBe("b");
});

test("only the latest bookmarks are kept", async () => {
  const { app } = await threadWith([]);
  const bookmark = { position: arrivalAt("body"), finished: false, shown: [] };
  for (let number = 1; number <= BOOKMARKS_KEPT; number++) {
    await app.clock.advance(1);
    bookmarksOf(app.session).set({ repoId: 2, number }, bookmark);
  }
  const nextLaunch = bookmarksOf({ ...app.session });
  nextLaunch.set(REF, bookmark);
  expect([1, 2].map((number) => Boolean(nextLaunch.get({ repoId: 2, number })))).toEqual([
    false,
    true,
  ]);
});
