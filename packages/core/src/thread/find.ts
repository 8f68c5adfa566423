import type { Clock } from "../scheduling/clock";
import { anchorTarget } from "../markdown/anchors";
import type { Block } from "../markdown/ast";
import { openDocument } from "../markdown/document";
import { findMatches } from "../text/fold";
import { createPacer } from "../scheduling/pacer";
import { postKey, type Post } from "./posts";

/** A place in a thread to bring into view. */
export interface Spot {
  postKey: string;
  blockKey: string;
  /** Which of the block's matches lies there. */
  match?: number;
  /** About how far down its block it is, from 0 to 1. */
  depth: number;
}

/** About how many characters of prose fit on a phone's line. */
const LINE_LENGTH = 45;

/** Every match in the visible words of `posts`, in reading order. Stops early when aborted. */
export async function findInPosts(
  posts: Post[],
  terms: string[],
  clock: Clock,
  signal?: AbortSignal,
): Promise<Spot[]> {
  const spots: Spot[] = [];
  const pace = createPacer(clock).begin();
  await pace.pause();
  for (const post of posts) {
    await pace.breathe();
    if (signal?.aborted) break;
    const document = openDocument(post.body);
    await document.finish(clock);
    for (const block of document.blocks) {
      await pace.breathe();
      findMatches(block.text, terms).forEach(({ start }, match) => {
        spots.push({
          postKey: postKey(post),
          blockKey: block.key,
          match,
          depth: depthOf(block, start),
        });
      });
    }
  }
  return spots;
}

/** Where a footnote or an in-page link of `post` leads. */
export function anchorSpot(
  post: Post,
  anchor: string,
  isShown: (block: Block) => boolean,
): Spot | undefined {
  const block = anchorTarget(openDocument(post.body).blocks, anchor, isShown);
  return block && { postKey: postKey(post), blockKey: block.key, depth: 0 };
}

function depthOf({ node, text }: Block, offset: number): number {
  // Code and tables scroll sideways, and never wrap.
  const width = node.type === "code" || node.type === "table" ? Infinity : LINE_LENGTH;
  const lines = (part: string) =>
    part.split("\n").reduce((sum, line) => sum + 1 + Math.floor(line.length / width), 0);
  return (lines(text.slice(0, offset)) - 0.5) / lines(text);
}
