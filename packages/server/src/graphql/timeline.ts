import type { TimelinePage } from "@issue-client/core/contract/details";
import { z } from "zod";

import { tokenSchema, toToken } from "../github/position-token";
import {
  COMMIT_FIELDS,
  toCommitEvent,
  toEvents,
  EVENT_TYPES,
  isChange,
  type CommitNode,
  type EventNode,
  type Subject,
} from "./events";
import { ACTOR, nodesOf, type Connection } from "./nodes";
import {
  CONVERSATION_FIELDS,
  REVIEW_FIELDS,
  toConversations,
  toReviews,
  type ConversationNode,
  type ReviewNode,
} from "./reviews";

export type ItemType = "Issue" | "PullRequest";
/** A type of timeline entry, and what to select of it. */
type Selection = [type: string, fields: string];

const PAGE_INFO = "pageInfo { hasPreviousPage startCursor }";
const STAMP = `createdAt actor { ${ACTOR} }`;

const eventTypesOn = (item: ItemType) =>
  Object.entries(EVENT_TYPES).filter(
    ([, { onlyOnPullRequests }]) => item === "PullRequest" || !onlyOnPullRequests,
  );

function timelineItems(range: string, selections: Selection[], directive = ""): string {
  const itemTypes = selections.map(([type]) => type.replace(/\B[A-Z]/g, "_$&").toUpperCase());
  return `timelineItems(${range}, itemTypes: [${itemTypes.join(", ")}]) ${directive} {
    ${PAGE_INFO}
    nodes { __typename ${selections.map(([type, fields]) => `... on ${type} { ${fields} }`).join("\n")} }
  }`;
}

/** Only as much of a timeline as tells who last changed the item. */
export function lastChanges(item: ItemType): string {
  const changes = eventTypesOn(item).filter(([, type]) => isChange(type));
  return timelineItems(
    "last: 10",
    changes.map(([type]) => [type, STAMP]),
  );
}

/** Events, commits and reviews. Comments come from REST, where they cost far less. */
export function entries(item: ItemType, range: string, directive?: string): string {
  const selections = eventTypesOn(item).map(([type, { fields = "" }]): Selection => [
    type,
    `${STAMP} ${fields}`,
  ]);
  if (item === "PullRequest") {
    selections.push(["PullRequestCommit", COMMIT_FIELDS], ["PullRequestReview", REVIEW_FIELDS]);
  }
  return timelineItems(range, selections, directive);
}

export const conversations = (range: string, directive = "") =>
  `reviewThreads(${range}) ${directive} { ${PAGE_INFO} nodes { ${CONVERSATION_FIELDS} } }`;

type Paged<Node> = NonNullable<Connection<Node>> & {
  pageInfo?: { hasPreviousPage: boolean; startCursor: string | null };
};

type EntryNode = ReviewNode | CommitNode | EventNode;

export interface TimelineNode extends Subject {
  __typename: string;
  timelineItems?: Paged<EntryNode>;
  reviewThreads?: Paged<ConversationNode>;
}

const cursor = z.string().min(1).max(500);

/** Where each of the two lists goes on. One that has ended is left out. */
export const timelineTokenSchema = tokenSchema(
  z
    .object({ entries: cursor, conversations: cursor })
    .partial()
    .refine((position) => Object.keys(position).length > 0),
);

function earlierToken(lists: Record<string, Paged<unknown> | undefined>): string | null {
  const position: Record<string, string> = {};
  for (const [name, list] of Object.entries(lists)) {
    const { hasPreviousPage, startCursor } = list?.pageInfo ?? {};
    if (hasPreviousPage && startCursor) position[name] = startCursor;
  }
  return Object.keys(position).length > 0 ? toToken(position) : null;
}

export function toTimelinePage(node: TimelineNode): TimelinePage {
  const page: TimelinePage = {
    events: [],
    reviews: [],
    conversations: nodesOf(node.reviewThreads).flatMap(toConversations),
    earlier: earlierToken({ entries: node.timelineItems, conversations: node.reviewThreads }),
  };
  for (const entry of nodesOf(node.timelineItems)) {
    if ("submittedAt" in entry) page.reviews.push(...toReviews(entry, node.number));
    else if ("commit" in entry) page.events.push(toCommitEvent(entry));
    else page.events.push(...toEvents(entry, node));
  }
  return page;
}
