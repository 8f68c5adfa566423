import { isBlankReview, type Anchor, type LineComment, type Review } from "../contract/review";
import type { Comment } from "../contract/issue";
import { groupBy } from "../group-by";
import type { Thread } from "../records/record";

/** A comment on code, with its replies. */
export interface CodeConversation {
  key: string;
  /** Null while its first comment is not stored. */
  anchor: Anchor | null;
  comments: LineComment[];
  resolved: boolean;
  outdated: boolean;
}

/** What stands in a thread below the issue's own text, apart from events. */
export type Entry = { at: string } & (
  | { post: Comment | Review; conversation?: undefined }
  | { conversation: CodeConversation; post?: undefined }
);

const known = new WeakMap<Thread, Entry[]>();

/** Oldest first, each review followed by the conversations that it began. */
export function entriesOf(thread: Thread): Entry[] {
  const entries = known.get(thread) ?? arrange(thread);
  known.set(thread, entries);
  return entries;
}

function arrange({ comments, reviews, lineComments, conversations }: Thread): Entry[] {
  const submitted = new Map(reviews.map(({ id, createdAt }) => [id as number | null, createdAt]));
  const states = new Map(conversations.map((state) => [state.id, state]));

  // Others see a line comment only once its review is submitted. GitHub's times compare as text.
  const published = lineComments.map((comment) => {
    const createdAt = submitted.get(comment.reviewId) ?? "";
    return createdAt > comment.createdAt ? { ...comment, createdAt } : comment;
  });
  const talks = Array.from(
    groupBy(published, ({ id, replyToId }) => replyToId ?? id),
    ([id, members]) => {
      members.sort(
        (a, b) => Number(b.id === id) - Number(a.id === id) || byTime(a.createdAt, b.createdAt),
      );
      const { anchor, reviewId, createdAt } = members[0]!;
      const { resolved = false, outdated = false } = states.get(id) ?? {};
      const conversation = {
        key: `conversation-${id}`,
        anchor,
        comments: members,
        resolved,
        outdated,
      };
      return { at: submitted.get(reviewId) ?? createdAt, conversation };
    },
  );

  const posts = [...comments, ...reviews.filter((review) => !isBlankReview(review))];
  const entries: Entry[] = [...posts.map((post) => ({ at: post.createdAt, post })), ...talks];
  // The sort is stable, so a review stays ahead of the conversations that share its time.
  return entries.length === comments.length ? entries : entries.sort((a, b) => byTime(a.at, b.at));
}

const byTime = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export function conversationsOf(thread: Thread): CodeConversation[] {
  return entriesOf(thread).flatMap(({ conversation }) => conversation ?? []);
}

/** The lines that a conversation is about, as they read after the change, if the anchor has them all. */
export function commentedLines({ line, startLine, code }: Anchor): string[] | undefined {
  if (line === null) return;
  const count = line - (startLine ?? line) + 1;
  const lines = code.split("\n").filter((text) => !text.startsWith("-"));
  const isRemoved = code.startsWith("-", code.lastIndexOf("\n") + 1);
  if (isRemoved || count < 1 || lines.length < count) return;
  return lines.slice(-count).map((text) => text.slice(1));
}
