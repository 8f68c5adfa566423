import { PAGE_SIZE } from "../api/page-size";
import { MAX_IN_FLIGHT } from "../api/request-queue";
import { HOUR, SECOND, toSince } from "../scheduling/clock";
import { finishAll } from "../scheduling/concurrency";
import type { Checkpoint, Span } from "./checkpoint";
import { asWalk, OVERLAP, type VisitContext } from "./visit-context";

/** Storing a page takes about as long as fetching it, so it takes two walks to keep a slot busy. */
export const BUSY_WALKS = MAX_IN_FLIGHT * 2;
/** Each split wastes up to one request, so it has to save several rounds of waiting. */
const MIN_PAGES_PER_SPAN = 4;
/** Up to this many new comments are read again next time, which keeps the address and its ETag. */
const FEW_COMMENTS = 20;

export function isFeedDue(checkpoint: Checkpoint, serverNow: number): boolean {
  const { hasComments, feedWalk, feedEtag, feedReadAt } = checkpoint;
  if (!hasComments) return false;
  return !!feedWalk || feedEtag === null || feedReadAt === null || serverNow - feedReadAt >= HOUR;
}

/** Stores every comment of a repository that changed since the feed's cursor. */
export async function readCommentFeed(context: VisitContext): Promise<void> {
  const { repoId, checkpoints } = context;
  const { feedWalk, feedCursor, feedEtag } = checkpoints.get(repoId);
  if (feedWalk) return walkSpans(context, feedWalk.startedAt, feedWalk.spans);

  const span = { from: feedCursor === null ? null : feedCursor - OVERLAP, to: null, page: null };
  let page!: FeedPage;
  await asWalk(context, async () => {
    page = await storePage(context, span, feedEtag ?? undefined);
  });
  const { times, etag, serverTime } = page;

  const newCount = times.filter((time) => time > (feedCursor ?? 0)).length;
  if (page.next === null && times.length < PAGE_SIZE && newCount <= FEW_COMMENTS) {
    return checkpoints.update(repoId, ({ countsDue }) => ({
      feedEtag: etag,
      feedReadAt: serverTime,
      countsDue: countsDue || times.length > 0,
    }));
  }
  const spans = remainder(context, span, page);
  await saveSpans(context, serverTime, () => spans);
  await walkSpans(context, serverTime, spans);
}

interface FeedPage {
  /** The comments' update times, ascending. */
  times: number[];
  next: string | null;
  etag: string | null;
  serverTime: number;
}

async function storePage(context: VisitContext, span: Span, etag?: string): Promise<FeedPage> {
  context.proceed();
  // A second earlier, because GitHub's docs disagree on whether `since` includes its own second.
  const since = span.from === null ? undefined : toSince(span.from - SECOND);
  const { data, ...reply } = await context.commentsApi.commentFeed(context.repoId, {
    since,
    page: span.page ?? undefined,
    etag,
  });
  const comments = data?.items ?? [];
  if (comments.length > 0) await context.cache.putComments(context.repoId, comments);
  const times = comments.map((comment) => Date.parse(comment.updatedAt));
  return { ...reply, times, next: data?.next ?? null };
}

function walkSpans(context: VisitContext, startedAt: number, spans: Span[]): Promise<void> {
  return finishAll(
    spans.map(async (first) => {
      let rest = [first];
      await asWalk(context, async () => {
        do {
          const span = rest[0]!;
          rest = remainder(context, span, await storePage(context, span), 1);
          await saveSpans(context, startedAt, (all) => [
            ...all.filter((other) => other.to !== span.to),
            ...rest,
          ]);
        } while (rest.length === 1);
      });
      await walkSpans(context, startedAt, rest);
    }),
  );
}

function saveSpans(context: VisitContext, startedAt: number, change: (all: Span[]) => Span[]) {
  return context.checkpoints.update(context.repoId, ({ feedWalk }) => {
    const spans = change(feedWalk?.spans ?? []);
    if (spans.length > 0) return { feedWalk: { startedAt, spans } };
    return {
      feedWalk: null,
      feedCursor: startedAt,
      feedEtag: null,
      feedReadAt: startedAt,
      countsDue: true,
    };
  });
}

/**
 * What is left of a span after a page. It starts at the page's last time instead of following the
 * page's link: the feed has a depth cap, and an edit or deletion shifts all later pages by one.
 */
function remainder(context: VisitContext, span: Span, page: FeedPage, ownWalks = 0): Span[] {
  const first = page.times[0] ?? 0;
  const last = page.times.at(-1) ?? 0;
  if (page.next === null || (span.to !== null && last >= span.to)) return [];
  // More than a page of comments shares one second, so only the link leads on.
  if (last <= (span.from ?? 0)) return [{ ...span, page: page.next }];

  const { walk, cursor } = context.checkpoints.get(context.repoId);
  const secondsLeft = ((span.to ?? walk?.newest ?? cursor ?? last) - last) / SECOND;
  const pagesLeft = secondsLeft / Math.max((last - first) / SECOND, 1);
  const idleWalks = BUSY_WALKS - context.walks.count + ownWalks;
  const parts = Math.max(1, Math.min(idleWalks, Math.floor(pagesLeft / MIN_PAGES_PER_SPAN)));
  const edge = (index: number) => last + Math.floor((secondsLeft * index) / parts) * SECOND;
  return Array.from({ length: parts }, (_, index) => ({
    from: edge(index),
    to: index === parts - 1 ? span.to : edge(index + 1),
    page: null,
  }));
}
