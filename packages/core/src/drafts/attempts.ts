import { logFault } from "../faults";
import { SECOND, sleep } from "../scheduling/clock";
import type { Session } from "../session/client";
import { OVERLAP } from "../sync/job";
import type { Attempt, Draft } from "./draft";
import { cachedPosts, CLOCK_SLACK, fetchPosts, isComment, postId, type Post } from "./posts";
import { findUnlisted } from "./unlisted";

const NOT_LISTED_YET =
  "This may already be posted, but GitHub does not list its latest posts yet. Retry in a few minutes.";

/** The app's 15 s timeout, and as long again for a request that the backend is still forwarding. */
export const SETTLE_TIME = 30 * SECOND;

/**
 * Notes what exists before a send, by asking GitHub: the cache may be stale and the device's clock
 * wrong. Offline this fails first, so that nothing is in doubt and Retry need not wait.
 */
export async function prepareAttempt(session: Session, draft: Draft): Promise<Attempt> {
  const cached = await cachedPosts(session, draft);
  const newest = cached.reduce((time, { updatedAt }) => Math.max(time, updatedAt), 0);
  const from = newest === 0 ? undefined : newest - CLOCK_SLACK;
  let reply = await fetchPosts(session, draft, from);
  const posts = [...reply.posts];
  // Issues come newest first, so their first page is enough. Comments come oldest first.
  while (draft.kind === "comment" && reply.next) {
    reply = await fetchPosts(session, draft, from, reply.next);
    posts.push(...reply.posts);
  }
  const since = reply.serverTime - CLOCK_SLACK;
  const known = [
    ...cached.filter(({ updatedAt }) => updatedAt >= since).map(({ id }) => id),
    ...posts.filter(({ createdAt }) => Date.parse(createdAt) >= since).map(postId),
  ];
  const { repoId, issueNumber, title, body } = draft;
  const ids = [...cached.map(({ id }) => id), ...posts.map(postId)];
  return {
    repoId,
    issueNumber,
    title,
    body,
    since,
    known: [...new Set(known)],
    lastNumber: issueNumber === null ? ids.reduce((a, b) => Math.max(a, b), 0) : undefined,
    settledAt: reply.serverTime + SETTLE_TIME,
  };
}

/** What an attempt posted. It answers "nothing" only when that is certain, and otherwise rejects. */
export async function findPosted(session: Session, attempt: Attempt): Promise<Post | undefined> {
  let look = await lookFor(session, attempt);
  if (!look.post && look.serverTime < attempt.settledAt) {
    await sleep(session.clock, Math.min(attempt.settledAt - look.serverTime, SETTLE_TIME));
    look = await lookFor(session, attempt);
  }
  if (!look.post && look.lagging) throw new Error(NOT_LISTED_YET);
  return look.post;
}

/** What an attempt has posted so far. Undefined when GitHub cannot be asked. */
export function lookOnce(session: Session, attempt: Attempt): Promise<Look | undefined> {
  return lookFor(session, attempt).catch((error) => logFault("looking for a post", error));
}

interface Look {
  post: Post | undefined;
  /** GitHub's clock as the look began. */
  serverTime: number;
  /** The post may be among some that GitHub has and does not list yet. */
  lagging: boolean;
}

async function lookFor(session: Session, attempt: Attempt): Promise<Look> {
  const isOurs = (post: Post) =>
    post.authorLogin.toLowerCase() === session.account.login.toLowerCase() &&
    Date.parse(post.createdAt) >= attempt.since &&
    !attempt.known.includes(postId(post)) &&
    readsAlike(post.body, attempt.body) &&
    (isComment(post) || readsAlike(post.title, attempt.title));
  let reply = await fetchPosts(session, attempt, attempt.since);
  const { serverTime } = reply;
  const listed = [...reply.posts];
  while (reply.next && !reply.posts.some(isOurs)) {
    reply = await fetchPosts(session, attempt, attempt.since, reply.next);
    listed.push(...reply.posts);
  }
  const post = listed.find(isOurs);
  if (post) return { post, serverTime, lagging: false };

  const { posts, hidesMore } = await findUnlisted(session, attempt, listed);
  // Some comment counts are wrong for good, so the wait has an end.
  const lagging = hidesMore && serverTime < attempt.settledAt + OVERLAP;
  return { post: posts.find(isOurs), serverTime, lagging };
}

/** Leaves out what GitHub may change: white space, control characters and half surrogate pairs. */
function essence(text: string): string {
  const isKept = (character: string) =>
    character > " " && character !== "\uFFFD" && !/^[\uD800-\uDFFF]$/.test(character);
  return Array.from(text.normalize().replace(/\s/g, "")).filter(isKept).join("");
}

const readsAlike = (one: string, other: string): boolean => essence(one) === essence(other);
