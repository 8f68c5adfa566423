import { anchorTarget } from "../markdown/anchors";
import type { Block } from "../markdown/ast";
import { openDocument } from "../markdown/document";
import { plainTitle } from "../markdown/title";
import type { Thread } from "../records/record";
import type { Clock } from "../scheduling/clock";
import { createPacer } from "../scheduling/pacer";
import { findMatches } from "../text/fold";
import { fileLabel, shownCode } from "./anchor";
import { conversationsOf } from "./entries";
import type { Position, Spot } from "./position";
import { postKey, postsOf, type Post } from "./posts";
import { TITLE_KEY } from "./rows";

/** Stands for a block's key where the words are the title's, or an author's name. */
export const HEADING = "heading";
/** The block keys of a conversation's file and code. Their `postKey` is the conversation's key. */
export const FILE = "file";
export const CODE = "code";

/** Each conversation, by the key of its first comment. */
const conversationStarts = (thread: Thread) =>
  new Map(conversationsOf(thread).map((it) => [postKey(it.comments[0]!), it]));

/**
 * Every match in the title, the authors' names, the conversations' files and code, and the posts'
 * visible words, in reading order. Stops early when aborted.
 */
export async function findInThread(
  thread: Thread,
  terms: string[],
  clock: Clock,
  signal?: AbortSignal,
): Promise<Spot[]> {
  const spots: Spot[] = [];
  const search = (key: string, blockKey: string, text: string) =>
    findMatches(text, terms).forEach((_, match) => spots.push({ postKey: key, blockKey, match }));
  const pace = createPacer(clock).begin();
  await pace.pause();
  search(TITLE_KEY, HEADING, plainTitle(thread.issue.title));
  const starts = conversationStarts(thread);
  for (const post of postsOf(thread)) {
    await pace.breathe();
    if (signal?.aborted) break;
    const conversation = starts.get(postKey(post));
    if (conversation?.anchor) {
      search(conversation.key, FILE, fileLabel(conversation.anchor));
      search(conversation.key, CODE, shownCode(conversation.anchor).text);
    }
    search(postKey(post), HEADING, post.authorLogin);
    const document = openDocument(post.body);
    await document.finish(clock);
    for (const block of document.blocks) {
      await pace.breathe();
      search(postKey(post), block.key, block.text);
    }
  }
  return spots;
}

/** The index of the first of `spots` in the post with this key or below it, or else 0. */
export function firstSpotFrom(thread: Thread, spots: Spot[], key: string | undefined): number {
  const keys = postsOf(thread).map(postKey);
  const start = keys.findIndex((other) => other === key);
  const onward = new Set(start < 0 ? [] : keys.slice(start));
  for (const [first, conversation] of conversationStarts(thread)) {
    if (onward.has(first)) onward.add(conversation.key);
  }
  return Math.max(
    0,
    spots.findIndex((spot) => onward.has(spot.postKey)),
  );
}

/** The post in which a search of the cache found its words. Markdown may hide them. */
export function firstPostWith(thread: Thread, terms: string[]): Post | undefined {
  if (terms.length === 0) return;
  return postsOf(thread).find((post) => findMatches(post.body, terms, 1).length > 0);
}

/** Where a footnote or an in-page link of `post` leads. */
export function anchorPosition(
  post: Post,
  anchor: string,
  isShown: (block: Block) => boolean,
): Position | undefined {
  const block = anchorTarget(openDocument(post.body).blocks, anchor, isShown);
  return block && { postKey: postKey(post), blockKey: block.key, offset: 0 };
}
