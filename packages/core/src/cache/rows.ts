import type { IssueFacts } from "../contract/facts";
import { REACTION_KINDS, type Issue, type IssueRef, type Reactions } from "../contract/issue";
import type { TextAddress } from "../records/head";
import type { Work } from "../scheduling/pacer";
import type { Surroundings } from "../search-index/conditions";
import { REACTION_FIELDS, type Activity } from "../search-index/fields";
import { FLAG_BITS, hasFlag, stringAt, type Columns } from "../search-index/row-segment";
import type { Place, RowSet } from "../search-index/row-set";

/** What a list shows of an issue. Times are in epoch milliseconds. */
export interface IssueRow
  extends
    Pick<
      Issue,
      | "repoId"
      | "number"
      | "title"
      | "state"
      | "stateReason"
      | "isPullRequest"
      | "draft"
      | "authorLogin"
      | "labels"
      | "assignees"
      | "commentCount"
      | "reactions"
    >,
    Pick<IssueFacts, "review"> {
  repoName: string;
  merged: boolean;
  unread: boolean;
  /** Null without facts, and where nothing is checked. */
  checkStatus: IssueFacts["checkStatus"];
  createdAt: number;
  updatedAt: number;
}

/** What sync needs to know of every issue without reading its text. */
export interface IssueDigest extends IssueRef {
  open: boolean;
  isPullRequest: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
  commentCount: number;
  cachedCommentCount: number;
  /** As many as its details report; 0 without them. */
  lineCommentCount: number;
  cachedLineCommentCount: number;
  /** When the item's facts were stored; null if never, or if the item changed since. */
  factsAt: number | null;
  /** Those facts include its projects. */
  hasProjects: boolean;
  /** `stale` once the item has changed since its details were fetched. */
  details: "none" | "stale" | "current";
  /** Rises when a post is edited or removed, which need not move `updatedAt`. */
  textVersion: number;
}

export function rowAt({ member, doc }: Place, { repositories, marks }: Surroundings): IssueRow {
  const { segment } = member;
  const { columns } = segment;
  const repoId = columns.repoId[doc]!;
  const number = columns.number[doc]!;
  const flags = columns.flags[doc]!;
  return {
    repoId,
    number,
    repoName: repositories.get(repoId)!.fullName,
    title: stringAt(segment, "title", doc),
    state: flags & FLAG_BITS.open ? "open" : "closed",
    stateReason: (stringAt(segment, "reason", doc) || null) as IssueRow["stateReason"],
    isPullRequest: (flags & FLAG_BITS.pullRequest) !== 0,
    draft: (flags & FLAG_BITS.draft) !== 0,
    merged: (flags & FLAG_BITS.merged) !== 0,
    authorLogin: stringAt(segment, "author", doc),
    labels: listOf(stringAt(segment, "labels", doc)),
    assignees: listOf(stringAt(segment, "assignees", doc)),
    commentCount: columns.comments[doc]!,
    reactions: reactionsAt(columns, doc),
    review: (stringAt(segment, "review", doc) || null) as IssueRow["review"],
    checkStatus: (stringAt(segment, "checkStatus", doc) || null) as IssueRow["checkStatus"],
    unread: marks.isUnread(repoId, number, columns.activity[doc]!, columns.reviewActivity[doc]!),
    createdAt: columns.created[doc]!,
    updatedAt: columns.updated[doc]!,
  };
}

function listOf<Item>(json: string): Item[] {
  return json === "[]" ? [] : JSON.parse(json);
}

function reactionsAt(columns: Columns, doc: number): Reactions {
  const reactions: Reactions = {};
  if (columns.reactions[doc] === 0) return reactions;
  REACTION_KINDS.forEach((kind, at) => {
    const count = columns[REACTION_FIELDS[at]!][doc]!;
    if (count > 0) reactions[kind] = count;
  });
  return reactions;
}

export function digestAt({ member: { segment }, doc }: Place): IssueDigest {
  const { columns } = segment;
  const flags = columns.flags[doc]!;
  const hasFacts = (flags & FLAG_BITS.hasFacts) !== 0;
  return {
    repoId: columns.repoId[doc]!,
    number: columns.number[doc]!,
    open: (flags & FLAG_BITS.open) !== 0,
    isPullRequest: (flags & FLAG_BITS.pullRequest) !== 0,
    updatedAt: columns.updated[doc]!,
    commentCount: columns.comments[doc]!,
    cachedCommentCount: columns.cachedComments[doc]!,
    lineCommentCount: columns.lineComments[doc]!,
    cachedLineCommentCount: columns.cachedLineComments[doc]!,
    factsAt: hasFacts ? columns.factsAt[doc]! : null,
    hasProjects: (flags & FLAG_BITS.hasProjects) !== 0,
    details: flags & FLAG_BITS.hasDetails ? (hasFacts ? "current" : "stale") : "none",
    textVersion: columns.textVersion[doc]!,
  };
}

export function* digestsOf(rows: RowSet, repoId: number): Work<IssueDigest[]> {
  const digests: IssueDigest[] = [];
  for (const number of rows.numbersIn(repoId)) {
    const place = rows.find({ repoId, number });
    if (place && holdsIssue(place)) digests.push(digestAt(place));
    yield;
  }
  return digests;
}

export function activityAt({ member, doc }: Place): Activity {
  const { activity, reviewActivity } = member.segment.columns;
  return { activity: activity[doc]!, reviewActivity: reviewActivity[doc]! };
}

export function textAddressAt({ member, doc }: Place): TextAddress {
  const { repoId, number, textVersion, partCount } = member.segment.columns;
  return {
    repoId: repoId[doc]!,
    number: number[doc]!,
    textVersion: textVersion[doc]!,
    partCount: partCount[doc]!,
  };
}

export function holdsIssue({ member, doc }: Place): boolean {
  return hasFlag(member.segment, doc, "hasIssue");
}
