import { logFault } from "../faults";
import { SECOND, sleep } from "../scheduling/clock";
import type { Session } from "../session/client";
import type { Attempt, Draft } from "./draft";
import { cachedPosts, CLOCK_SLACK, fetchPosts, isComment, postId, type Post } from "./posts";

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
  const settledAt = reply.serverTime + SETTLE_TIME;
  return { repoId, issueNumber, title, body, since, known: [...new Set(known)], settledAt };
}

/** What an attempt posted, if anything. Waits the request out before it answers "nothing". */
export async function findPosted(session: Session, attempt: Attempt): Promise<Post | undefined> {
  const { post, serverTime } = await lookFor(session, attempt);
  if (post || serverTime >= attempt.settledAt) return post;
  await sleep(session.clock, Math.min(attempt.settledAt - serverTime, SETTLE_TIME));
  return (await lookFor(session, attempt)).post;
}

/** What an attempt has posted so far, and GitHub's clock. Undefined when GitHub cannot be asked. */
export function lookOnce(session: Session, attempt: Attempt) {
  return lookFor(session, attempt).catch((error) => {
    logFault("looking for a post", error);
    return undefined;
  });
}

async function lookFor(session: Session, attempt: Attempt) {
  const isOurs = (post: Post) =>
    post.authorLogin.toLowerCase() === session.account.login.toLowerCase() &&
    Date.parse(post.createdAt) >= attempt.since &&
    !attempt.known.includes(postId(post)) &&
    readsAlike(post.body, attempt.body) &&
    (isComment(post) || readsAlike(post.title, attempt.title));
  let reply = await fetchPosts(session, attempt, attempt.since);
  const { serverTime } = reply;
  while (reply.next && !reply.posts.some(isOurs)) {
    reply = await fetchPosts(session, attempt, attempt.since, reply.next);
  }
  return { post: reply.posts.find(isOurs), serverTime };
}

/** Leaves out what GitHub may change: white space, control characters and half surrogate pairs. */
function essence(text: string): string {
  const isKept = (character: string) =>
    character > " " && character !== "\uFFFD" && !/^[\uD800-\uDFFF]$/.test(character);
  return Array.from(text.normalize().replace(/\s/g, "")).filter(isKept).join("");
}

const readsAlike = (one: string, other: string): boolean => essence(one) === essence(other);
