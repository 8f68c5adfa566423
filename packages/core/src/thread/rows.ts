import type { IssueEvent } from "../contract/issue";
import type { Block } from "../markdown/ast";
import { leadingBlocks } from "../markdown/blocks";
import type { Thread } from "../records/record";
import { shownWhenFolded, toActivities, type Activity } from "./activity";
import { entriesOf, type CodeConversation } from "./entries";
import { postKey, type Post } from "./posts";

/** In characters. A longer post is spread over several rows, so that none is slow to render. */
const LONG_POST = 3_000;
/** How much of a long post shares the row of its author's line. */
const LEAD_WEIGHT = 1_500;

export const TITLE_KEY = "title";
export const SUMMARY_KEY = "summary";
export const END_KEY = "end";

/** What every row of a post has. `ends` says that the post has no further row. */
export interface PostPart {
  post: Post;
  ends: boolean;
  conversation: CodeConversation | undefined;
}

export type ThreadRow = { key: string } & (
  | { kind: "title" | "summary" | "end" }
  /** `blocks` is there once a long post is parsed. */
  | ({ kind: "post"; at: string; blocks?: Block[]; news?: "first" | "later" } & PostPart)
  | ({ kind: "block"; postKey: string; block: Block } & PostPart)
  /** `alone` is false when it came in one review with the entry before it. */
  | {
      kind: "conversation";
      at: string;
      conversation: CodeConversation;
      open: boolean;
      alone: boolean;
    }
  | { kind: "activity"; at: string; activity: Activity }
  | { kind: "fold"; count: number }
);

export type RowOf<Kind extends ThreadRow["kind"]> = Extract<ThreadRow, { kind: Kind }>;

export interface ThreadLayout {
  events: IssueEvent[];
  /** The visible blocks of a long post, once it is parsed. */
  blocksOf(post: Post): Block[] | undefined;
  /** The posts to mark as new, in reading order. */
  news: Post[];
  /** Keys of the `fold` rows that were opened. */
  unfolded: ReadonlySet<string>;
  isOpen(conversation: CodeConversation): boolean;
}

export function isLong(post: Post): boolean {
  return post.body.length > LONG_POST;
}

/** The first blocks of a long post. Parsing further never changes which they are. */
export function leadOf(blocks: Block[]): Block[] {
  return leadingBlocks(blocks, LEAD_WEIGHT);
}

export function blockRowKey(postKey: string, blockKey: string): string {
  return `${postKey}/${blockKey}`;
}

/** The posts that a reader of these rows has before them. A folded conversation stands for its own. */
export function postsIn(rows: readonly ThreadRow[]): Post[] {
  const posts = rows.flatMap((row): Post[] => {
    if (row.kind === "conversation") return row.open ? [] : row.conversation.comments;
    return "post" in row ? [row.post] : [];
  });
  return [...new Set(posts)];
}

/** A thread as the rows of one virtualised list. It parses nothing, so a long thread costs little. */
export function threadRows(thread: Thread, layout: ThreadLayout): ThreadRow[] {
  const rows: ThreadRow[] = [
    { kind: "title", key: TITLE_KEY },
    { kind: "summary", key: SUMMARY_KEY },
  ];
  const { events } = layout;
  const newPosts = new Set(layout.news);
  let nextEvent = 0;

  function addPost(post: Post, at: string, conversation?: CodeConversation) {
    const key = postKey(post);
    const long = isLong(post);
    const all = long ? layout.blocksOf(post) : undefined;
    const blocks = all && leadOf(all);
    const rest = all?.slice(blocks?.length) ?? [];
    const ends = !long || (all !== undefined && rest.length === 0);
    const news = post === layout.news[0] ? "first" : newPosts.has(post) ? "later" : undefined;
    rows.push({ kind: "post", key, at, post, conversation, blocks, ends, news });
    for (const block of rest) {
      const part = { post, conversation, ends: block === rest.at(-1) };
      rows.push({ kind: "block", key: blockRowKey(key, block.key), postKey: key, block, ...part });
    }
  }

  /** GitHub's timestamps all have one format, so they compare as text. */
  function addEventsBefore(nextKey: string, time?: string) {
    const start = nextEvent;
    while (nextEvent < events.length && (!time || events[nextEvent]!.createdAt < time)) nextEvent++;
    if (nextEvent === start) return;
    const run = toActivities(events.slice(start, nextEvent));
    const key = `events-before-${nextKey}`;
    const shown = new Set(layout.unfolded.has(key) ? run : shownWhenFolded(run));
    if (shown.size < run.length) rows.push({ kind: "fold", key, count: run.length - shown.size });
    run.forEach((activity, index) => {
      const at = activity[0].createdAt;
      if (shown.has(activity))
        rows.push({ kind: "activity", key: `${key}/${index}`, at, activity });
    });
  }

  addPost(thread.issue, thread.issue.createdAt);
  const entries = entriesOf(thread);
  for (const [index, { at, post, conversation }] of entries.entries()) {
    addEventsBefore(post ? postKey(post) : conversation.key, at);
    if (post) {
      addPost(post, at);
      continue;
    }
    const open = layout.isOpen(conversation);
    const alone = entries[index - 1]?.at !== at;
    rows.push({ kind: "conversation", key: conversation.key, at, conversation, open, alone });
    if (open) for (const comment of conversation.comments) addPost(comment, at, conversation);
  }
  addEventsBefore(END_KEY);
  rows.push({ kind: "end", key: END_KEY });
  return rows;
}
