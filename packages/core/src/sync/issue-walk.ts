import { hasErrorCode } from "../api/error";
import type { IssueDigest } from "../cache/cache";
import type { Issue } from "../contract/issue";
import type { Page } from "../contract/replies";
import { toSince } from "../scheduling/clock";
import type { Checkpoint, IssueWalk } from "./checkpoint";
import { OVERLAP, type VisitContext } from "./visit-context";

type Progress = Omit<IssueWalk, "nextPage">;

/**
 * Stores issues newest first, resuming an interrupted walk. A `walk` goes back to the cursor and a
 * `relist` to the very beginning. `onPage` follows every reply, a 304 included.
 */
export async function walkIssues(
  context: VisitContext,
  kind: "walk" | "relist",
  onPage: () => void = () => {},
): Promise<void> {
  const { repoId, cache, checkpoints, issuesApi } = context;
  const start = checkpoints.get(repoId);
  const complete = kind === "relist" || start.listedAt === null;
  const since = complete || start.cursor === null ? undefined : toSince(start.cursor - OVERLAP);
  let progress: Progress | null = start[kind];
  let page = start[kind]?.nextPage;
  const findMissing = missingFinder(complete ? await cache.digests(repoId) : [], progress?.reached);

  do {
    context.proceed();
    const etag = complete || page ? undefined : (start.etag ?? undefined);
    const reply = await issuesApi.issues(repoId, { since, page, etag }).catch(async (error) => {
      // GitHub does not promise that a page's cursor lasts, so the next visit starts over.
      if (page && hasErrorCode(error, "invalid")) {
        await checkpoints.update(repoId, () => ({ [kind]: null }));
      }
      throw error;
    });
    const { data, serverTime } = reply;
    if (!data) return onPage();

    const first = progress === null;
    if (first) cache.readMarks.setBaseline(repoId, serverTime);
    await noteMovedIn(context, start, data.items);
    await cache.putIssues(data.items);

    const times = data.items.map((issue) => Date.parse(issue.updatedAt));
    const reached = data.next === null ? 0 : Math.min(progress?.reached ?? serverTime, ...times);
    const stored: Progress = {
      ...(progress ?? { startedAt: serverTime, etag: reply.etag, newest: times[0] ?? null }),
      reached,
      missing: [...(progress?.missing ?? []), ...findMissing(data.items, reached)],
    };
    await checkpoints.update(repoId, (current) => ({
      ...(first && mayHaveComments(data) && { hasComments: true, feedReadAt: null }),
      [kind]: data.next === null ? null : { ...stored, nextPage: data.next },
      ...(data.next === null && {
        countsDue: true,
        ...(complete && afterCompleteListing(stored)),
        ...(kind === "walk" && movedCursor(current, stored)),
      }),
    }));
    progress = stored;
    page = data.next ?? undefined;
    onPage();
  } while (page);
}

/** Comes before the issues are stored, since nothing tells them from the others afterwards. */
async function noteMovedIn(context: VisitContext, start: Checkpoint, issues: Issue[]) {
  const { repoId, cache, checkpoints } = context;
  const feedTime = start.feedWalk?.startedAt ?? start.feedCursor;
  if (start.listedAt === null || feedTime === null) return;
  const numbers = issues
    .filter((issue) => issue.commentCount > 0 && Date.parse(issue.createdAt) < feedTime)
    .filter((issue) => !cache.digest(issue))
    .map((issue) => issue.number);
  if (numbers.length === 0) return;
  await checkpoints.update(repoId, ({ movedIn }) => ({ movedIn: [...movedIn, ...numbers] }));
}

function mayHaveComments({ items, next }: Page<Issue>): boolean {
  return next !== null || items.some((issue) => issue.commentCount > 0);
}

function afterCompleteListing({ startedAt, missing }: Progress): Partial<Checkpoint> {
  return { listedAt: startedAt, missing, mismatches: {} };
}

/** Whatever changed during the walk jumped ahead of it, so the cursor never passes its start. */
function movedCursor({ cursor }: Checkpoint, walk: Progress): Partial<Checkpoint> {
  const seen = walk.newest === null ? null : Math.min(walk.newest, walk.startedAt);
  const moves = seen !== null && (cursor === null || seen > cursor);
  return moves ? { cursor: seen, etag: null } : { etag: walk.etag };
}

/**
 * Names, page by page, the cached issues that the listing has passed without showing. Judging by
 * update time spares an interrupted walk from storing every number that it has seen.
 */
function missingFinder(cached: IssueDigest[], resumedAt = Infinity) {
  const ahead = cached
    .filter((digest) => digest.updatedAt <= resumedAt)
    .sort((a, b) => a.updatedAt - b.updatedAt);
  const seen = new Set<number>();
  return (issues: Issue[], reached: number): number[] => {
    for (const issue of issues) seen.add(issue.number);
    const missing = [];
    while (ahead.length > 0 && ahead.at(-1)!.updatedAt > reached) {
      const { number } = ahead.pop()!;
      if (!seen.has(number)) missing.push(number);
    }
    return missing;
  };
}
