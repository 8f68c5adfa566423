import { z } from "zod";

import { CONTENT_VERSIONS } from "../records/versions";

// Every time here is GitHub's, in epoch milliseconds.

/** The unread rest of a list of issues, which runs from the newest to the oldest. */
const listingSchema = z.object({
  /** Tells it from the repository's other listings. */
  id: z.number(),
  /** Only `changes` begins at a cursor. The others hold every issue. */
  kind: z.enum(["first", "changes", "again"]),
  since: z.string().optional(),
  /** Null until its first page is stored. */
  place: z
    .object({
      startedAt: z.number(),
      nextPage: z.string(),
      /** The update time that it has come down to, and the issues that it has shown of that time. */
      reached: z.number(),
      seenThere: z.array(z.number()),
      /** Numbers of cached issues that it has passed without showing. */
      missing: z.array(z.number()),
    })
    .nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

/** Unread posts that were last updated from `from` (null: the beginning) up to, but without, `to`. */
const spanSchema = z.object({
  from: z.number().nullable(),
  to: z.number(),
  page: z.string().optional(),
  /** Where reading it began, and how many pages ago, which tells how many are left. */
  read: z.object({ since: z.number(), pages: z.number() }).optional(),
  /** They are stored already, as an older release had them. */
  again: z.boolean().optional(),
});
export type Span = z.infer<typeof spanSchema>;

/** Every post from before the cursor is stored, or lies in one of the spans. */
const feedSchema = z.object({
  cursor: z.number().nullable(),
  etag: z.string().nullable(),
  spans: z.array(spanSchema),
  /** An issue was seen that may have such posts. */
  inUse: z.boolean(),
  /** Null when issues have changed since it was read. */
  readAt: z.number().nullable(),
  /** It has been read to its beginning. */
  filled: z.boolean(),
});
export type Feed = z.infer<typeof feedSchema>;

export type FeedName = "comments" | "lineComments";

/** Sync's place in one repository. */
const currentSchema = z.object({
  format: z.literal(2),
  /** Every change of an issue from before this time is stored, or lies in one of the listings. */
  cursor: z.number().nullable(),
  etag: z.string().nullable(),
  listings: z.array(listingSchema),
  /** When the last complete listing of all issues began. */
  listedAt: z.number().nullable(),
  /** What the first listing has shown so far, from which the repository's size is estimated. */
  seen: z.object({ highestNumber: z.number(), items: z.number(), comments: z.number() }),
  comments: feedSchema,
  lineComments: feedSchema,
  /** The `CONTENT_VERSIONS` that all is stored in, or is being fetched again in. */
  versions: z.object({ issues: z.number(), comments: z.number(), lineComments: z.number() }),

  /** Counts the times that anything was stored; `reconciled` is that count at the last check. */
  changes: z.number(),
  reconciled: z.number(),
  /** When to try again the single items that failed in that check. */
  retryAt: z.number().nullable(),
  /** Numbers of cached issues to look up, because a listing lacked them. */
  missing: z.array(z.number()),
  /** Numbers of issues that came from elsewhere, with comments that the feed may have passed. */
  movedIn: z.array(z.number()),
  /** By issue number, the comment counts that fetching the thread did not explain. */
  mismatches: z.record(z.string(), z.string()),
  lineMismatches: z.record(z.string(), z.string()),
  /** By how much GitHub's count of open items exceeded the cache's, after they were listed. */
  openDifference: z.object({ by: z.number(), recheckAt: z.number().nullable() }).nullable(),
});
export type Checkpoint = z.infer<typeof currentSchema>;

const UNREAD_FEED: Feed = {
  cursor: null,
  etag: null,
  spans: [],
  inUse: false,
  readAt: null,
  filled: false,
};

export const UNVISITED: Checkpoint = {
  format: 2,
  cursor: null,
  etag: null,
  listings: [],
  listedAt: null,
  seen: { highestNumber: 0, items: 0, comments: 0 },
  comments: UNREAD_FEED,
  lineComments: UNREAD_FEED,
  versions: CONTENT_VERSIONS,
  changes: 0,
  reconciled: 0,
  retryAt: null,
  missing: [],
  movedIn: [],
  mismatches: {},
  lineMismatches: {},
  openDifference: null,
};

/** Its cursors moved only after a complete walk, so an unfinished walk of issues can be dropped. */
const format1Schema = currentSchema
  .pick({ cursor: true, listedAt: true, missing: true, mismatches: true })
  .extend({
    hasComments: z.boolean(),
    feedCursor: z.number().nullable(),
    feedEtag: z.string().nullable(),
    feedWalk: z
      .object({
        startedAt: z.number(),
        spans: z.array(z.object({ from: z.number().nullable(), to: z.number().nullable() })),
      })
      .nullable(),
    movedIn: z.array(z.number()).default([]),
  })
  .transform(({ hasComments, feedCursor, feedEtag, feedWalk, ...kept }): Checkpoint => ({
    ...UNVISITED,
    ...kept,
    changes: 1,
    comments: {
      ...UNREAD_FEED,
      inUse: hasComments,
      cursor: feedWalk?.startedAt ?? feedCursor,
      spans: feedWalk?.spans.map(({ from, to }) => ({ from, to: to ?? feedWalk.startedAt })) ?? [],
      filled: feedCursor !== null || feedEtag !== null,
    },
    versions: { issues: 1, comments: 1, lineComments: CONTENT_VERSIONS.lineComments },
  }));

export const checkpointSchema = z.union([currentSchema, format1Schema]);

/** The listings that "Synced" waits for. */
export function dueListings({ listings }: Checkpoint): Listing[] {
  return listings.filter(({ kind }) => kind !== "again");
}

/** Its newest issues are stored. */
export function hasBegun(checkpoint: Checkpoint | undefined): checkpoint is Checkpoint {
  return !!checkpoint && (checkpoint.listedAt !== null || checkpoint.listings.length > 0);
}

export function hasAllIssues(checkpoint: Checkpoint | undefined): checkpoint is Checkpoint {
  return !!checkpoint && checkpoint.listedAt !== null && dueListings(checkpoint).length === 0;
}

export function hasAllPosts({ inUse, filled, spans }: Feed): boolean {
  return !inUse || (filled && spans.every(({ again }) => again));
}

/** Its first sync is behind it. */
export function wasFilled(checkpoint: Checkpoint | undefined): boolean {
  if (!checkpoint || checkpoint.listedAt === null) return false;
  return !checkpoint.comments.inUse || checkpoint.comments.filled;
}

/** Nothing that an earlier visit began is left to do. */
export function isSettled(checkpoint: Checkpoint | undefined): checkpoint is Checkpoint {
  if (!hasAllIssues(checkpoint)) return false;
  return hasAllPosts(checkpoint.comments) && checkpoint.changes === checkpoint.reconciled;
}

/** Items are numbered in sequence, and those still to come are taken to be like those seen. */
export function expectedSize({ seen, listedAt }: Checkpoint): { items: number; comments: number } {
  if (listedAt !== null || seen.items === 0) return seen;
  const items = Math.max(seen.highestNumber, seen.items);
  return { items, comments: Math.round((seen.comments * items) / seen.items) };
}
