import type { Issue } from "../contract/issue";
import type { Surroundings } from "../search-index/conditions";
import type { Work } from "../scheduling/pacer";
import { FLAG_BITS, hasFlag, stringAt } from "../search-index/segment";
import type { Place, SegmentSet } from "../search-index/segment-set";
import type { IssueDigest, IssueRow } from "./cache";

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
    stateReason: (stringAt(segment, "reason", doc) || null) as Issue["stateReason"],
    isPullRequest: (flags & FLAG_BITS.pullRequest) !== 0,
    draft: (flags & FLAG_BITS.draft) !== 0,
    merged: (flags & FLAG_BITS.merged) !== 0,
    authorLogin: stringAt(segment, "author", doc),
    labels: listOf(stringAt(segment, "labels", doc)),
    assignees: listOf(stringAt(segment, "assignees", doc)),
    commentCount: columns.comments[doc]!,
    unread: marks.isUnread(repoId, number, columns.activity[doc]!),
    updatedAt: columns.updated[doc]!,
  };
}

function listOf<Item>(json: string): Item[] {
  return json === "[]" ? [] : JSON.parse(json);
}

export function digestAt({ member: { segment }, doc }: Place): IssueDigest {
  const { columns } = segment;
  return {
    repoId: columns.repoId[doc]!,
    number: columns.number[doc]!,
    open: hasFlag(segment, doc, "open"),
    updatedAt: columns.updated[doc]!,
    commentCount: columns.comments[doc]!,
    cachedCommentCount: columns.cachedComments[doc]!,
    factsAt: Number.isNaN(columns.factsAt[doc]) ? null : columns.factsAt[doc]!,
    hasProjects: hasFlag(segment, doc, "hasProjects"),
  };
}

export function* digestsOf(segments: SegmentSet, repoId: number): Work<IssueDigest[]> {
  const digests: IssueDigest[] = [];
  for (const number of segments.numbersIn(repoId)) {
    const place = segments.find({ repoId, number });
    if (place && holdsIssue(place)) digests.push(digestAt(place));
    yield;
  }
  return digests;
}

export function holdsIssue({ member, doc }: Place): boolean {
  return hasFlag(member.segment, doc, "hasIssue");
}
