import type { ReactionKind, Reactions } from "@issue-client/core/contract/issue";
import { reviewSchema, type Conversation, type Review } from "@issue-client/core/contract/review";

import { ACTOR, loginOf, nodesOf, type Actor, type Connection } from "./nodes";

export const REVIEW_FIELDS = `fullDatabaseId state body submittedAt lastEditedAt authorAssociation
  author { ${ACTOR} avatarUrl } isMinimized minimizedReason
  reactionGroups { content reactors { totalCount } }`;

export interface ReviewNode {
  fullDatabaseId: string;
  state: string;
  body: string;
  submittedAt: string | null;
  lastEditedAt: string | null;
  authorAssociation: string;
  author: (Actor & { avatarUrl: string }) | null;
  isMinimized: boolean;
  minimizedReason: string | null;
  reactionGroups: { content: string; reactors: { totalCount: number } }[] | null;
}

const REACTIONS: Record<string, ReactionKind> = {
  THUMBS_UP: "+1",
  THUMBS_DOWN: "-1",
  LAUGH: "laugh",
  HOORAY: "hooray",
  CONFUSED: "confused",
  HEART: "heart",
  ROCKET: "rocket",
  EYES: "eyes",
};

const verdictSchema = reviewSchema.shape.verdict.catch("commented");

function toReactions({ reactionGroups }: ReviewNode): Reactions {
  const reactions: Reactions = {};
  for (const { content, reactors } of reactionGroups ?? []) {
    const kind = REACTIONS[content];
    if (kind && reactors.totalCount > 0) reactions[kind] = reactors.totalCount;
  }
  return reactions;
}

/** One review, or none for the user's own that they have yet to submit. */
export function toReviews(node: ReviewNode, issueNumber: number): Review[] {
  const { submittedAt, lastEditedAt } = node;
  if (node.state === "PENDING" || submittedAt === null) return [];
  return [
    {
      id: Number(node.fullDatabaseId),
      issueNumber,
      verdict: verdictSchema.parse(node.state.toLowerCase()),
      authorLogin: loginOf(node.author),
      authorAvatarUrl: node.author?.avatarUrl ?? null,
      authorAssociation: node.authorAssociation,
      body: node.body,
      reactions: toReactions(node),
      hiddenReason: node.isMinimized ? (node.minimizedReason?.toLowerCase() ?? "hidden") : null,
      createdAt: submittedAt,
      updatedAt: lastEditedAt !== null && lastEditedAt > submittedAt ? lastEditedAt : submittedAt,
    },
  ];
}

export const CONVERSATION_FIELDS =
  "isResolved isOutdated comments(first: 1) { totalCount nodes { fullDatabaseId state } }";

export interface ConversationNode {
  isResolved: boolean;
  isOutdated: boolean;
  comments: NonNullable<Connection<{ fullDatabaseId: string; state: string }>> & {
    totalCount: number;
  };
}

export function toConversations(node: ConversationNode): Conversation[] {
  return nodesOf(node.comments)
    .filter(({ state }) => state !== "PENDING")
    .map((first) => ({
      id: Number(first.fullDatabaseId),
      resolved: node.isResolved,
      outdated: node.isOutdated,
      commentCount: node.comments.totalCount,
    }));
}
