import type { Comment, Issue, IssueRef } from "../contract/issue";
import type { Work } from "../scheduling/pacer";
import type { BulkValue } from "../storage/storage";
import { parseStored } from "../storage/stored-json";
import { POST_LAYOUTS } from "./layouts";
import { allPosts, eachList, NO_POSTS, oldestFirst, POST_LISTS, type Posts } from "./posts";
import { emptyRecord, NO_HISTORY, type FactsState, type History, type IssueRecord } from "./record";
import { EMPTY_SUMMARY, extendSummary, type TextSummary } from "./summary";
import { decodePart, encodePart, type EncodedPart, type TextPart } from "./text-part";

export type IssueOutline = Omit<Issue, "body">;

/** Which stored values hold an item's text. */
export interface TextAddress extends IssueRef {
  /** Rises when the parts are replaced, as after an edit. */
  textVersion: number;
  partCount: number;
}

/** What a head tells of the values beside it. */
interface Contents {
  textVersion: number;
  partCount: number;
  summary: TextSummary;
  hasHistory: boolean;
  /** As many as the history's conversations report. */
  lineCommentCount: number;
}

/** A record without its text and history. Rows are made from it alone. Storing it commits a write. */
export interface Head extends TextAddress, FactsState, Contents {
  /** Its body is left empty. */
  issue: Issue | null;
}

/** What to store so that a record changes. */
export interface Revision {
  head: Head;
  /** The last of the head's parts, if that one is new. */
  part?: EncodedPart;
  /** The earlier parts are void. */
  rewritten: boolean;
  /** As JSON, if it changed. */
  history?: string;
}

export function emptyHead(ref: IssueRef): Head {
  return headOf(emptyRecord(ref), {
    textVersion: 0,
    partCount: 0,
    summary: EMPTY_SUMMARY,
    hasHistory: false,
    lineCommentCount: 0,
  });
}

function headOf(record: IssueRecord, contents: Contents): Head {
  const { repoId, number, issue, facts, factsAt, factsStale, detailsVersion } = record;
  return {
    repoId,
    number,
    issue: issue?.body ? { ...issue, body: "" } : issue,
    facts,
    factsAt,
    factsStale,
    detailsVersion,
    ...contents,
  };
}

/** The record with no text and no history: enough for a change that only adds to it. */
export function bareRecord(head: Head): IssueRecord {
  const { repoId, number, issue, facts, factsAt, factsStale, detailsVersion } = head;
  const history = NO_HISTORY;
  return {
    repoId,
    number,
    issue,
    facts,
    factsAt,
    factsStale,
    detailsVersion,
    history,
    ...NO_POSTS,
  };
}

/** Undefined when one of the stored values is missing or damaged. */
export function* wholeRecord(
  head: Head,
  storedParts: (BulkValue | undefined)[],
  storedHistory: BulkValue | undefined,
): Work<IssueRecord | undefined> {
  const history = head.hasHistory ? parseStored<History>(storedHistory) : NO_HISTORY;
  if (!history) return undefined;
  const record = { ...bareRecord(head), history, ...eachList(() => []) };
  for (const value of storedParts) {
    const part = yield* decodePart(value);
    if (!part) return undefined;
    if (part.body !== undefined) record.issue &&= { ...record.issue, body: part.body };
    for (const list of POST_LISTS) (record[list] as Comment[]).push(...part[list]);
  }
  return { ...record, ...eachList((list) => oldestFirst<Comment>(record[list])) };
}

/**
 * New text becomes one more part. If any stored text or post changed, all is written again as one
 * part; `before` must then be the whole record, and not the bare one.
 */
export function* revise(head: Head, before: IssueRecord, after: IssueRecord): Work<Revision> {
  const added = textAdded(before, after);
  const rewritten = added === undefined;
  const text = added ?? wholeText(after);
  const hasText = text.opening !== null || allPosts(text).length > 0;
  const kept = rewritten ? EMPTY_SUMMARY : head.summary;
  const history = after.history === before.history ? undefined : JSON.stringify(after.history);
  const historyChanged = history !== undefined && history !== JSON.stringify(before.history);
  return {
    head: headOf(after, {
      textVersion: head.textVersion + Number(rewritten),
      partCount: (rewritten ? 0 : head.partCount) + Number(hasText),
      summary: hasText ? yield* extendSummary(kept, text) : kept,
      hasHistory: head.hasHistory || historyChanged,
      // Also for an equal history, since a kill may have stored that one without its head.
      lineCommentCount: history
        ? after.history.conversations.reduce((sum, { commentCount }) => sum + commentCount, 0)
        : head.lineCommentCount,
    }),
    part: hasText ? yield* encodePart(text) : undefined,
    rewritten,
    history: historyChanged ? history : undefined,
  };
}

export function wholeText(record: Posts & Pick<IssueRecord, "issue">): TextPart {
  return { opening: record.issue, ...eachList((list) => record[list]) };
}

/** Undefined unless `after` holds all the text and posts of `before` unchanged. */
function textAdded(before: IssueRecord, after: IssueRecord): TextPart | undefined {
  const { issue } = before;
  if (issue && (issue.title !== after.issue?.title || issue.body !== after.issue.body)) return;

  let isKept = true;
  const posts = eachList((list) => {
    if (after[list] === before[list]) return [];
    const stored = new Map<number, Comment>(before[list].map((post) => [post.id, post]));
    const added = after[list].filter((post) => !isSame(list, stored.get(post.id), post));
    isKept &&= after[list].length - added.length === stored.size;
    return added;
  });
  return isKept ? { opening: issue ? null : after.issue, ...posts } : undefined;
}

function isSame(list: keyof Posts, stored: Comment | undefined, post: Comment): boolean {
  const json = (value: Comment) => JSON.stringify(POST_LAYOUTS[list].pack(value));
  return stored !== undefined && (stored === post || json(stored) === json(post));
}
