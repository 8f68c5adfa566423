import { hexDigest } from "../hash";
import { isoTime } from "../time";
import type { EventRecord, IssueRecord, ReviewRecord } from "../world/records";
import { EVENT_TYPES, ITEM_TYPES, REVIEW_TYPE } from "./event-types";
import { actorNode, connection, type Reading, type Slice } from "./reading";
import { reviewNode } from "./reviews";

const toEnum = (words?: string | null) => words?.toUpperCase().replace(/[ -]/g, "_");

const typeOf = (entry: EventRecord | ReviewRecord) =>
  "event" in entry ? EVENT_TYPES.get(entry.event)?.[0] : REVIEW_TYPE;

function otherItem({ site, isVisible }: Reading, issue: IssueRecord, { source }: EventRecord) {
  const other =
    source === undefined ? undefined : site.world.findIssue(site.world.repoOf(issue), source);
  return other && isVisible(other) ? other : undefined;
}

/** It has the fields of every type of event. The schema lets a query read only those of its own. */
function eventNode(reading: Reading, issue: IssueRecord, event: EventRecord): object {
  const repo = reading.site.world.repoOf(issue);
  const { actor, label = "", reason, message } = event;
  const createdAt = isoTime(event.createdAt);
  const otherRecord = otherItem(reading, issue, event);
  const other = () => otherRecord && reading.nodeOf(otherRecord);
  const own = () => reading.nodeOf(issue);
  const commit = () => ({
    __typename: "Commit",
    oid: event.commitId ?? hexDigest(`commit ${event.id}`, 40),
    messageHeadline: message?.split(/\r?\n/, 1)[0] ?? "",
    committedDate: createdAt,
    author: { name: actor, user: actor && !actor.endsWith("[bot]") ? { login: actor } : null },
    repository: { nameWithOwner: repo.name },
  });
  const closer = () => (otherRecord?.isPullRequest ? other() : event.commitId && commit());
  return {
    __typename: typeOf(event),
    createdAt,
    actor: actorNode(reading, actor),
    stateReason: toEnum(reason),
    lockReason: toEnum(reason),
    label: () => ({
      name: label,
      color: repo.labels.get(label.toLowerCase())?.color ?? event.labelColor ?? "ededed",
    }),
    assignee: actorNode(reading, event.assignee),
    milestoneTitle: event.milestone ?? "",
    previousTitle: event.rename?.from ?? "",
    currentTitle: event.rename?.to ?? "",
    requestedReviewer: actorNode(reading, event.reviewer),
    dismissalMessage: message,
    review: event.reviewer && { author: actorNode(reading, event.reviewer) },
    fromRepository: event.repoName && { nameWithOwner: event.repoName },
    commit,
    afterCommit: commit,
    closer: reason === "duplicate" ? null : closer,
    duplicateOf: reason === "duplicate" ? other : null,
    canonical: other,
    duplicate: own,
    source: () => other() ?? own(),
    subject: own,
    subIssue: other,
    parent: other,
    blockingIssue: other,
    blockedIssue: other,
  };
}

export function timelineItems(reading: Reading, issue: IssueRecord) {
  return ({ itemTypes, ...slice }: Slice & { itemTypes: string[] }) => {
    const wanted = new Set<string | undefined>(itemTypes);
    const entries = [...issue.events, ...issue.reviews]
      .filter((entry) => wanted.has(ITEM_TYPES.get(typeOf(entry) ?? "")))
      .sort((a, b) => a.createdAt - b.createdAt);
    return connection(reading, slice, entries, (entry) =>
      "event" in entry ? eventNode(reading, issue, entry) : reviewNode(reading, entry),
    );
  };
}
