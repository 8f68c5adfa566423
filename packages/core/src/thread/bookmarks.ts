import { z } from "zod";

import { issueKey, type IssueRef } from "../contract/issue";
import { perSession } from "../session/per-session";
import { readJson } from "../storage/persisted";
import { positionSchema } from "./position";

const PREFIX = "bookmark.";
export const BOOKMARKS_KEPT = 200;

const bookmarkSchema = z.object({
  /** Where the reader left off, unless that was the top or the end. */
  position: positionSchema.optional(),
  /** The reader had been to the end. */
  finished: z.boolean(),
  /** Keys of the posts that were shown, yet are newer than one which was not. */
  shown: z.array(z.string()),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

const storedSchema = bookmarkSchema.extend({ savedAt: z.number() });

/** How far each half-read thread was read. A session's first write drops the oldest. */
export const bookmarksOf = perSession(({ userStore, clock }) => {
  const read = (key: string) => readJson(userStore, key, storedSchema);
  let pruned = false;

  function prune() {
    pruned = true;
    const keys = userStore.keys().filter((key) => key.startsWith(PREFIX));
    if (keys.length <= BOOKMARKS_KEPT) return;
    const newestFirst = keys
      .map((key) => ({ key, savedAt: read(key)?.savedAt ?? 0 }))
      .sort((a, b) => b.savedAt - a.savedAt);
    for (const { key } of newestFirst.slice(BOOKMARKS_KEPT)) userStore.delete(key);
  }

  return {
    get: (ref: IssueRef): Bookmark | undefined => read(PREFIX + issueKey(ref)),
    set(ref: IssueRef, bookmark: Bookmark) {
      const key = PREFIX + issueKey(ref);
      if (bookmark.position || bookmark.shown.length > 0) {
        userStore.set(key, JSON.stringify({ ...bookmark, savedAt: clock.now() }));
        if (!pruned) prune();
      } else if (userStore.get(key) !== undefined) {
        userStore.delete(key);
      }
    },
  };
});
