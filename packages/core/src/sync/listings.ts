import type { Conditional } from "../api/api";
import { hasErrorCode } from "../api/error";
import { PAGE_SIZE } from "../api/page-size";
import type { IssueDigest } from "../cache/cache";
import type { Issue } from "../contract/issue";
import type { Page } from "../contract/replies";
import { toSince } from "../scheduling/clock";
import { hasBegun, type Checkpoint, type Listing } from "./checkpoint";
import { OVERLAP, type Job } from "./job";

type IssueReply = Conditional<Page<Issue>> & { data: Page<Issue> };
type FindMissing = ReturnType<typeof missingFinder>;

/** Stores the newest page of issues since the cursor. What lies beyond it is left as a listing. */
export async function readNewIssues(job: Job): Promise<void> {
  const { repoId, api, cache, checkpoint } = job;
  const start = checkpoint.get();
  const kind = hasBegun(start) ? "changes" : "first";
  const cursor = kind === "first" ? null : start.cursor;
  const since = cursor === null ? undefined : toSince(cursor - OVERLAP);
  const etag = kind === "first" ? undefined : (start.etag ?? undefined);

  job.proceed();
  const { data, ...reply } = await api.issues(repoId, { since, etag });
  cache.readMarks.setBaseline(repoId, reply.serverTime);
  cache.readMarks.setReviewBaseline(repoId, reply.serverTime);
  if (!data) return;
  const listing = { ...newListing(start, kind), since };
  await storePage(job, listing, { ...reply, data }, await finderFor(job, listing), (current) => ({
    ...movedCursor(cursor, { ...reply, data }),
    ...feedsToRead(current, data),
  }));
}

/** Reads a listing to its end, from wherever it stopped. */
export async function finishListing(job: Job, start: Listing, onPage = () => {}): Promise<void> {
  const { repoId, api, checkpoint } = job;
  const findMissing = await finderFor(job, start);
  let listing: Listing | null = start;
  while (listing) {
    job.proceed();
    const page: string | undefined = listing.place?.nextPage;
    const reply = await api.issues(repoId, { since: start.since, page }).catch(async (error) => {
      // GitHub does not promise that a page's cursor lasts, so the next try starts from the top.
      if (page && hasErrorCode(error, "invalid")) {
        await checkpoint.update((current) => withListing(current, start.id, restarted));
      }
      throw error;
    });
    listing = await storePage(job, listing, reply as IssueReply, findMissing);
    onPage();
  }
}

export function newListing({ listings }: Checkpoint, kind: Listing["kind"]): Listing {
  // Listing again is a chore that begins beside the others, so its id must not depend on them.
  const id = kind === "again" ? 0 : Math.max(0, ...listings.map((other) => other.id)) + 1;
  return { id, kind, place: null };
}

const restarted = (listing: Listing): Listing => ({ ...listing, place: null });

function withListing({ listings }: Checkpoint, id: number, change: (listing: Listing) => Listing) {
  return { listings: listings.map((listing) => (listing.id === id ? change(listing) : listing)) };
}

/** Stores a page and then the listing's place. Resolves to what is left of the listing. */
async function storePage(
  job: Job,
  listing: Listing,
  { data: { items, next }, serverTime }: IssueReply,
  findMissing: FindMissing,
  alsoChange: (current: Checkpoint) => Partial<Checkpoint> = () => ({}),
): Promise<Listing | null> {
  if (listing.kind === "first") await job.cache.putIssues(items);
  else await storeIssues(job, items);

  const before = listing.place ?? {
    startedAt: serverTime,
    reached: Infinity,
    seenThere: [],
    missing: [],
  };
  const reached = Math.min(before.reached, serverTime, ...items.map(updateTime));
  const place = {
    startedAt: before.startedAt,
    reached,
    seenThere: [
      ...(reached === before.reached ? before.seenThere : []),
      ...items.filter((issue) => updateTime(issue) === reached).map(({ number }) => number),
    ],
    missing: [...before.missing, ...findMissing(items, next === null ? 0 : reached)],
  };
  const rest = next === null ? null : { ...listing, place: { ...place, nextPage: next } };
  const hasShownAll = rest === null && listing.kind !== "changes";

  await job.checkpoint.update((current) => ({
    listings: [...current.listings.filter(({ id }) => id !== listing.id), ...(rest ? [rest] : [])],
    ...(rest === null && { changes: current.changes + 1 }),
    ...(listing.kind === "first" && { seen: withSeen(current.seen, items, !listing.place) }),
    ...(hasShownAll && {
      listedAt: place.startedAt,
      missing: place.missing,
      mismatches: {},
      lineMismatches: {},
    }),
    ...alsoChange(current),
  }));
  return rest;
}

/** An old issue that is new to the cache was transferred in, behind the comment feed's cursor. */
export async function storeIssues({ cache, checkpoint }: Job, issues: Issue[]) {
  const feedCursor = checkpoint.get().comments.cursor ?? 0;
  const numbers = issues
    .filter((issue) => issue.commentCount > 0 && Date.parse(issue.createdAt) < feedCursor)
    .filter((issue) => !cache.digest(issue))
    .map((issue) => issue.number);
  // Noted first, since nothing tells them from the others once they are stored.
  if (numbers.length > 0) {
    await checkpoint.update(({ movedIn }) => ({ movedIn: [...movedIn, ...numbers] }));
  }
  await cache.putIssues(issues);
}

const updateTime = (issue: Issue) => Date.parse(issue.updatedAt);

function withSeen(seen: Checkpoint["seen"], issues: Issue[], isFirstPage: boolean) {
  const { highestNumber, items, comments } = isFirstPage
    ? { highestNumber: 0, items: 0, comments: 0 }
    : seen;
  return {
    highestNumber: Math.max(highestNumber, ...issues.map(({ number }) => number)),
    items: items + issues.length,
    comments: issues.reduce((sum, issue) => sum + issue.commentCount, comments),
  };
}

/** While the cursor stands still, so does the address, and its ETag makes the next request free. */
function movedCursor(cursor: number | null, { data, etag, serverTime }: IssueReply) {
  // An ETag covers one page, so it would hide a change that arrives late on a further one.
  if (data.next !== null || data.items.length === PAGE_SIZE) {
    return { cursor: serverTime, etag: null };
  }
  const newest = Math.min(Math.max(0, ...data.items.map(updateTime)), serverTime);
  return newest > (cursor ?? 0) ? { cursor: newest, etag: null } : { etag };
}

function feedsToRead({ comments, lineComments }: Checkpoint, { items, next }: Page<Issue>) {
  const mayHave = (test: (issue: Issue) => boolean) => next !== null || items.some(test);
  return {
    ...(mayHave((issue) => issue.commentCount > 0) && {
      comments: { ...comments, inUse: true, readAt: null },
    }),
    ...(mayHave((issue) => issue.isPullRequest) && {
      lineComments: { ...lineComments, readAt: null },
    }),
  };
}

async function finderFor({ repoId, cache }: Job, { kind, place }: Listing) {
  return missingFinder(kind === "changes" ? [] : await cache.digests(repoId), place);
}

/**
 * Names, page by page, the cached issues that the listing has passed without showing. Judging by
 * update time spares an interrupted listing from storing every number that it has seen.
 */
function missingFinder(cached: IssueDigest[], resumedAt: Listing["place"]) {
  const ahead = cached
    .filter((digest) => digest.updatedAt <= (resumedAt?.reached ?? Infinity))
    .sort((a, b) => a.updatedAt - b.updatedAt);
  const seen = new Set(resumedAt?.seenThere);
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
