import { withAssets } from "../rest/site";
import { isoTime } from "../time";
import type { ConversationRecord, IssueRecord, ReviewRecord } from "../world/records";
import { REACTION_KINDS } from "../world/spec";
import { REVIEW_TYPE } from "./event-types";
import { actorNode, connection, type Reading, type Slice } from "./reading";

const DECLARED = {
  none: { decision: null, state: "COMMENTED" },
  required: { decision: "REVIEW_REQUIRED", state: "COMMENTED" },
  approved: { decision: "APPROVED", state: "APPROVED" },
  changes_requested: { decision: "CHANGES_REQUESTED", state: "CHANGES_REQUESTED" },
};

const THUMBS: Record<string, string> = { "+1": "THUMBS_UP", "-1": "THUMBS_DOWN" };

export function reviewNode(reading: Reading, review: ReviewRecord): object {
  const { state, createdAt, updatedAt, hiddenReason } = review;
  return {
    __typename: REVIEW_TYPE,
    fullDatabaseId: `${review.id}`,
    state,
    body: withAssets(reading.site, review.body),
    submittedAt: state === "PENDING" ? null : isoTime(createdAt),
    lastEditedAt: updatedAt > createdAt ? isoTime(updatedAt) : null,
    author: actorNode(reading, review.author),
    authorAssociation: review.association,
    isMinimized: hiddenReason !== null,
    minimizedReason: hiddenReason,
    reactionGroups: REACTION_KINDS.map((kind) => ({
      content: THUMBS[kind] ?? kind.toUpperCase(),
      reactors: { totalCount: review.reactions[kind] ?? 0 },
    })),
  };
}

function conversationNode({ resolved, outdated, comments }: ConversationRecord) {
  return {
    isResolved: resolved,
    isOutdated: outdated,
    comments: ({ first }: Slice) => ({
      totalCount: comments.length,
      nodes: comments
        .slice(0, first)
        .map(({ id }) => ({ fullDatabaseId: `${id}`, state: "SUBMITTED" })),
    }),
  };
}

/** The fields of a pull request that tell of its reviews. */
export function reviewFields(reading: Reading, { facts, reviews, conversations }: IssueRecord) {
  const declared = DECLARED[facts.review ?? "none"];
  const latestOfEach = (unless: string[]) => (slice: Slice) => {
    const given = (facts.reviewedBy ?? []).map((author) => ({ author, state: declared.state }));
    const counted = [...given, ...reviews].filter(({ state }) => !unless.includes(state));
    const latest = new Map(counted.map(({ author, state }) => [author, state]));
    return connection(reading, slice, [...latest], ([author, state]) => ({
      state,
      author: actorNode(reading, author),
    }));
  };
  const requested = [...(facts.requestedUsers ?? []), ...(facts.requestedTeams ?? [])];
  return {
    reviewDecision: declared.decision,
    latestReviews: latestOfEach(["PENDING"]),
    latestOpinionatedReviews: latestOfEach(["PENDING", "COMMENTED"]),
    reviewRequests: (slice: Slice) =>
      connection(reading, slice, requested, (reviewer) => ({
        requestedReviewer: actorNode(reading, reviewer),
      })),
    reviewThreads(slice: Slice) {
      // Each holds a connection, and GitHub charges for as many as there is room for.
      reading.connections += slice.last ?? 0;
      return connection(reading, slice, conversations, conversationNode);
    },
  };
}
