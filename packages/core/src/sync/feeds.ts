import type { PostFeedOptions } from "../api/api";
import { PAGE_SIZE } from "../api/page-size";
import { HOUR, SECOND, toSince } from "../scheduling/clock";
import type { Feed, FeedName, Span } from "./checkpoint";
import { OVERLAP, type Job } from "./job";

/** Up to this many new posts are read again next time, which keeps the address and its ETag. */
const FEW_POSTS = 20;
/** Each split wastes up to one request, so it has to save several rounds of waiting. */
const SHORTEST_SPAN_PAGES = 4;
/** A span is read from its oldest end, so a longer one is halved to get to its newer half first. */
const LONGEST_SPAN_PAGES = 80;
/** Posts come in bursts, so fewer pages say little about a span's length. */
const PAGES_TO_JUDGE_BY = 5;

const FEEDS = {
  comments: { kind: "comment", call: "commentFeed" },
  lineComments: { kind: "line-comment", call: "lineCommentFeed" },
} as const;

export function isFeedDue({ inUse, etag, readAt }: Feed, serverNow: number): boolean {
  return inUse && (etag === null || readAt === null || serverNow - readAt >= HOUR);
}

/** Stores the newest page of posts since the cursor. What lies beyond it is left as a span. */
export async function readNewPosts(job: Job, name: FeedName): Promise<void> {
  const { cursor, etag } = job.checkpoint.get()[name];
  const from = cursor === null ? null : cursor - OVERLAP;
  const page = await storePage(job, name, from, { order: "newest", etag: etag ?? undefined });
  const { times, serverTime } = page;

  const newCount = times.filter((time) => time > (cursor ?? 0)).length;
  // An ETag covers one page, so it would hide a post that arrives late on a further one.
  const staysPut = page.next === null && times.length < PAGE_SIZE && newCount <= FEW_POSTS;
  const rest = page.next === null ? [] : [{ from, to: (times.at(-1) ?? serverTime) + SECOND }];
  await updateFeed(job, name, times.length > 0, (feed) => ({
    ...(staysPut ? { etag: page.etag } : { cursor: serverTime, etag: null }),
    readAt: serverTime,
    ...withSpans(feed, [...feed.spans, ...rest]),
  }));
}

/** Stores a span's next page. With `idleWorkers`, its rest may be split for them to share. */
export async function readSpan(job: Job, name: FeedName, span: Span, idleWorkers = () => 0) {
  const page = await storePage(job, name, span.from, { page: span.page });
  const rest = restOf(span, page, idleWorkers());
  await updateFeed(job, name, !span.again, (feed) => {
    const others = feed.spans.filter((other) => spanKey(other) !== spanKey(span));
    return withSpans(feed, [...others, ...rest]);
  });
}

export const spanKey = ({ from, to, page, again }: Span): string =>
  `${from} ${to} ${page} ${again}`;

/** Keeps the spans newest first, which is the order to read them in. */
function withSpans({ filled }: Feed, spans: Span[]) {
  return {
    spans: spans.sort((a, b) => b.to - a.to),
    filled: filled || spans.every(({ again }) => again),
  };
}

function updateFeed(
  { checkpoint }: Job,
  name: FeedName,
  hasStored: boolean,
  change: (feed: Feed) => Partial<Feed>,
) {
  return checkpoint.update((current) => ({
    [name]: { ...current[name], ...change(current[name]) },
    ...(hasStored && name === "comments" && { changes: current.changes + 1 }),
  }));
}

type FeedPage = Awaited<ReturnType<typeof storePage>>;

async function storePage(job: Job, name: FeedName, from: number | null, options: PostFeedOptions) {
  const { repoId, api, cache } = job;
  job.proceed();
  // A second earlier, because GitHub's docs disagree on whether `since` includes its own second.
  const since = from === null ? undefined : toSince(from - SECOND);
  const { data, etag, serverTime } = await api[FEEDS[name].call](repoId, { ...options, since });
  const posts = data?.items ?? [];
  if (posts.length > 0) await cache.putPosts(FEEDS[name].kind, repoId, posts);
  const times = posts.map((post) => Date.parse(post.updatedAt));
  return { times, next: data?.next ?? null, etag, serverTime };
}

/**
 * What is left of a span after a page. It starts at the page's last time instead of following the
 * page's link: the feed has a depth cap, and an edit or deletion shifts all later pages by one.
 */
function restOf(span: Span, { times, next }: FeedPage, idleWorkers: number): Span[] {
  const first = times[0] ?? 0;
  const last = times.at(-1) ?? 0;
  if (next === null || last >= span.to) return [];
  // More than a page of posts shares one second, so only the link leads on.
  if (last <= (span.from ?? 0)) return [{ ...span, page: next }];

  const read = { since: span.read?.since ?? first, pages: (span.read?.pages ?? 0) + 1 };
  const secondsLeft = (span.to - last) / SECOND;
  const pagesLeft = (read.pages * secondsLeft) / Math.max((last - read.since) / SECOND, 1);
  const isLong = read.pages >= PAGES_TO_JUDGE_BY && pagesLeft > LONGEST_SPAN_PAGES;
  const parts = Math.max(
    isLong ? 2 : 1,
    Math.min(idleWorkers + 1, Math.floor(pagesLeft / SHORTEST_SPAN_PAGES)),
  );
  const edge = (index: number) => last + Math.floor((secondsLeft * index) / parts) * SECOND;
  return Array.from({ length: parts }, (_, index) => ({
    from: edge(index),
    to: edge(index + 1),
    again: span.again,
    read: parts === 1 ? read : undefined,
  }));
}
