import { z } from "zod";

import type { IssueCache } from "../cache/cache";
import { takeTurns } from "../scheduling/concurrency";
import { parseJson } from "../json";

// Every time here is GitHub's, in epoch milliseconds.

const issueWalkSchema = z.object({
  startedAt: z.number(),
  /** Of the first page. */
  etag: z.string().nullable(),
  newest: z.number().nullable(),
  /** The update time that the walk has come down to. */
  reached: z.number(),
  nextPage: z.string(),
  /** Numbers of cached issues that a full walk has passed without meeting. */
  missing: z.array(z.number()),
});
export type IssueWalk = z.infer<typeof issueWalkSchema>;

/** Comments last updated from `from` up to, but without, `to`. Null is an open end. */
const spanSchema = z.object({
  from: z.number().nullable(),
  to: z.number().nullable(),
  page: z.string().nullable(),
});
export type Span = z.infer<typeof spanSchema>;

const checkpointSchema = z.object({
  cursor: z.number().nullable(),
  etag: z.string().nullable(),
  walk: issueWalkSchema.nullable(),
  /** When the last complete listing of all issues began. */
  listedAt: z.number().nullable(),
  relist: issueWalkSchema.nullable(),
  /** Numbers of cached issues to look up, because a complete listing lacked them. */
  missing: z.array(z.number()),

  hasComments: z.boolean(),
  feedCursor: z.number().nullable(),
  feedEtag: z.string().nullable(),
  /** Null when issues have changed since the feed was read. */
  feedReadAt: z.number().nullable(),
  feedWalk: z.object({ startedAt: z.number(), spans: z.array(spanSchema) }).nullable(),

  /** Numbers of issues that came from elsewhere, with comments that the feed may have passed. */
  movedIn: z.array(z.number()).default([]),
  countsDue: z.boolean(),
  /** By issue number, the count mismatches that fetching the thread did not resolve. */
  mismatches: z.record(z.string(), z.string()),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

const UNVISITED: Checkpoint = {
  cursor: null,
  etag: null,
  walk: null,
  listedAt: null,
  relist: null,
  missing: [],
  hasComments: false,
  feedCursor: null,
  feedEtag: null,
  feedReadAt: null,
  feedWalk: null,
  movedIn: [],
  countsDue: false,
  mismatches: {},
};

/** The cache lost data of the repository during a walk, whose place therefore means nothing. */
export class CheckpointLostError extends Error {
  constructor() {
    super("Some of its stored data was damaged, and will be fetched again.");
  }
}

export type Checkpoints = ReturnType<typeof openCheckpoints>;

export function openCheckpoints(cache: IssueCache) {
  const inTurn = takeTurns();
  const parsed = new Map<number, { json?: string; checkpoint?: Checkpoint }>();
  const put = (repoId: number, checkpoint: Checkpoint) =>
    cache.putCheckpoint(repoId, JSON.stringify(checkpoint));

  /** Every round looks at all repositories several times, and parsing is most of that. */
  function find(repoId: number): Checkpoint | undefined {
    const json = cache.checkpoint(repoId);
    if (parsed.get(repoId)?.json !== json) {
      parsed.set(repoId, { json, checkpoint: parseJson(json, checkpointSchema) });
    }
    return parsed.get(repoId)?.checkpoint;
  }

  function get(repoId: number): Checkpoint {
    const checkpoint = find(repoId);
    if (!checkpoint) throw new CheckpointLostError();
    return checkpoint;
  }

  return {
    find,
    get,
    /** Comes before a repository's first page, so that any later loss of data is noticed. */
    begin: (repoId: number) =>
      inTurn(async () => {
        if (!find(repoId)) await put(repoId, UNVISITED);
      }),
    update: (repoId: number, change: (current: Checkpoint) => Partial<Checkpoint>) =>
      inTurn(async () => {
        const current = get(repoId);
        await put(repoId, { ...current, ...change(current) });
      }),
  };
}

/** Nothing that an earlier visit began is left to do. */
export function isSettled(checkpoint: Checkpoint | undefined): checkpoint is Checkpoint {
  if (!checkpoint || checkpoint.listedAt === null) return false;
  return !checkpoint.walk && !checkpoint.feedWalk && !checkpoint.countsDue;
}
