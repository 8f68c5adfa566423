import type { Thread } from "../records/record";
import type { IssueEvent } from "../contract/issue";
import type { Block } from "../markdown/ast";
import { leadingBlocks } from "../markdown/blocks";
import { shownWhenFolded, toActivities, type Activity } from "./activity";
import { postKey, type Post } from "./posts";

/** In characters. A longer post is spread over several rows, so that none is slow to render. */
const LONG_POST = 3_000;
/** How much of a long post shares the row of its author's line. */
const LEAD_WEIGHT = 1_500;

export const TITLE_KEY = "title";
export const SUMMARY_KEY = "summary";
export const END_KEY = "end";

export type ThreadRow = { key: string } & (
  | { kind: "title" | "summary" | "end" }
  /** `blocks` is there once a long post is parsed. `ends` says that the post has no further row. */
  | { kind: "post"; post: Post; blocks?: Block[]; ends: boolean; startsNew: boolean }
  | { kind: "block"; post: Post; postKey: string; block: Block; ends: boolean }
  | { kind: "activity"; activity: Activity }
  | { kind: "fold"; count: number }
);

export interface ThreadLayout {
  events: IssueEvent[];
  /** The visible blocks of a long post, once it is parsed. */
  blocksOf(post: Post): Block[] | undefined;
  firstNew: Post | undefined;
  /** Keys of the `fold` rows that were opened. */
  unfolded: ReadonlySet<string>;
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

/** A thread as the rows of one virtualised list. It parses nothing, so a long thread costs little. */
export function threadRows({ issue, comments }: Thread, layout: ThreadLayout): ThreadRow[] {
  const rows: ThreadRow[] = [
    { kind: "title", key: TITLE_KEY },
    { kind: "summary", key: SUMMARY_KEY },
  ];
  const { events } = layout;
  let nextEvent = 0;

  function addPost(post: Post) {
    const key = postKey(post);
    const long = isLong(post);
    const all = long ? layout.blocksOf(post) : undefined;
    const blocks = all && leadOf(all);
    const rest = all?.slice(blocks?.length) ?? [];
    const ends = !long || (all !== undefined && rest.length === 0);
    rows.push({ kind: "post", key, post, blocks, ends, startsNew: post === layout.firstNew });
    for (const block of rest) {
      rows.push({
        kind: "block",
        key: blockRowKey(key, block.key),
        post,
        postKey: key,
        block,
        ends: block === rest.at(-1),
      });
    }
  }

  /** GitHub's timestamps all have one format, so they compare as text. */
  function addEventsBefore(next: Post | null) {
    const start = nextEvent;
    while (nextEvent < events.length && (!next || events[nextEvent]!.createdAt < next.createdAt))
      nextEvent++;
    if (nextEvent === start) return;
    const run = toActivities(events.slice(start, nextEvent));
    const key = `events-before-${next ? postKey(next) : "end"}`;
    const shown = new Set(layout.unfolded.has(key) ? run : shownWhenFolded(run));
    if (shown.size < run.length) rows.push({ kind: "fold", key, count: run.length - shown.size });
    run.forEach((activity, index) => {
      if (shown.has(activity)) rows.push({ kind: "activity", key: `${key}/${index}`, activity });
    });
  }

  addPost(issue);
  for (const comment of comments) {
    addEventsBefore(comment);
    addPost(comment);
  }
  addEventsBefore(null);
  rows.push({ kind: "end", key: END_KEY });
  return rows;
}
