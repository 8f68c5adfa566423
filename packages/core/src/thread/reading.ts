import { observable } from "@legendapp/state";

import { POST_KINDS, type IssueRef } from "../contract/issue";
import type { Thread } from "../records/record";
import { toSince } from "../scheduling/clock";
import type { Session } from "../session/client";
import { bookmarksOf } from "./bookmarks";
import { conversationsOf } from "./entries";
import { arrivalAt, type Position } from "./position";
import { findPost, isReply, kindOf, postKey, postsOf, type Post } from "./posts";
import { SUMMARY_KEY } from "./rows";

/** What the screen has in view. */
export interface Sight {
  /** The posts on the screen, and those that the reader scrolled past since the last sight. */
  reached: Post[];
  position: Position;
  /** The reader scrolled here, and did not jump. */
  scrolled: boolean;
  atTop: boolean;
  atEnd: boolean;
}

export type Reading = ReturnType<typeof startReading>;

const timeOf = (post: Post) => Date.parse(post.createdAt);

/** A time as GitHub writes it, to compare with posts' times as text. "never" sorts after any date. */
const asText = (time: number) => (Number.isFinite(time) ? toSince(time) : "never");

const stillHas = (thread: Thread, { postKey: key }: Position) =>
  key === SUMMARY_KEY ||
  findPost(thread, key) !== undefined ||
  conversationsOf(thread).some((conversation) => conversation.key === key);

/** One visit to a thread: what is new in it, what of that was shown, and where the reader is. */
export function startReading(session: Session, { repoId, number }: IssueRef) {
  const ref = { repoId, number };
  const { readMarks } = session.cache;
  const bookmarks = bookmarksOf(session);
  const readUpTo = new Map(POST_KINDS.map((kind) => [kind, asText(readMarks.readUpTo(ref, kind))]));
  const earlier = bookmarks.get(ref);
  const shownEarlier = new Set(earlier?.shown);
  const shown = new Set(shownEarlier);
  const shownCount$ = observable(shown.size);
  let { position, finished = false } = earlier ?? {};
  /** The thread as it was last shown, and its posts beyond the read mark. */
  let last: { thread: Thread; beyondMark: Post[]; isMarkedRead: boolean } | undefined;
  /** What takes back this visit's marks, the latest first. */
  const undos: (() => void)[] = [];

  const isBeyondMark = (post: Post) =>
    post.authorLogin !== session.account.login &&
    post.createdAt > readUpTo.get(isReply(post) ? kindOf(post) : "comment")!;
  const isUnshown = (post: Post) => !shown.has(postKey(post));

  /** What was unread when the visit began, or has come since, in reading order. */
  function newPosts(thread: Thread): Post[] {
    return postsOf(thread).filter((post) => isBeyondMark(post) && !shownEarlier.has(postKey(post)));
  }

  function show(thread: Thread, posts: Post[]) {
    if (last?.thread !== thread) {
      last = { thread, beyondMark: postsOf(thread).filter(isBeyondMark), isMarkedRead: false };
    }
    for (const post of posts) if (isBeyondMark(post)) shown.add(postKey(post));
    shownCount$.set(shown.size);
    // Until the cache is ready it knows no item, and would take no mark.
    if (last.isMarkedRead || !session.cache.digest(ref)) return;
    if (last.beyondMark.some(isUnshown)) {
      // The screen follows the cache a moment later, so a mark may have covered what just arrived.
      for (const undo of undos.splice(0)) undo();
    } else {
      last.isMarkedRead = true;
      undos.unshift(readMarks.markRead([ref]));
    }
  }

  return {
    newPosts,
    /** Those of `posts` that have not been shown yet. A selector follows it. */
    unshown(posts: Post[]): Post[] {
      shownCount$.get();
      return posts.filter(isUnshown);
    },

    /** Where a half-read thread was left, or else its first unread post. */
    resumeAt(thread: Thread): Position | undefined {
      const [firstNew] = newPosts(thread);
      if (position && stillHas(thread, position) && !(finished && firstNew)) return position;
      finished = false;
      return firstNew && arrivalAt(postKey(firstNew));
    },

    /** Marks the thread read once all of it has been shown. */
    see(thread: Thread, sight: Sight) {
      finished ||= sight.atEnd;
      // A jump, such as to a match in the title, is only a look elsewhere.
      if (sight.atEnd) position = undefined;
      else if (sight.scrolled) position = sight.atTop ? undefined : sight.position;
      show(thread, sight.reached);
    },
    markAllRead: (thread: Thread) => show(thread, postsOf(thread)),

    /** Stores the place, and moves the read mark up to the oldest post that was not shown. */
    save() {
      if (!last) return;
      const { beyondMark, isMarkedRead } = last;
      const limit = Math.min(...beyondMark.filter(isUnshown).map(timeOf));
      const read = beyondMark.map(timeOf).filter((time) => time < limit);
      if (!isMarkedRead && read.length > 0) readMarks.markReadUpTo(ref, Math.max(...read));
      const ahead = beyondMark.filter((post) => timeOf(post) >= limit && !isUnshown(post));
      bookmarks.set(ref, { position, finished, shown: ahead.map(postKey) });
    },
  };
}
