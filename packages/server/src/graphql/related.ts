import { RELATIONS, type RelatedItem, type Relation } from "@issue-client/core/contract/details";

import { stateReasonSchema } from "../github/issues";
import { LINK, nodesOf, toLink, type Connection, type LinkNode } from "./nodes";

const ISSUE = `${LINK} state stateReason`;
const PULL_REQUEST = `${LINK} state isDraft`;

/** GitHub allows an issue 100 sub-issues, and 50 dependencies each way. */
export const RELATED_TO_ISSUE = `
  parent { ${ISSUE} }
  subIssues(first: 100) { nodes { ${ISSUE} } }
  blockedBy(first: 50) { nodes { ${ISSUE} } }
  blocking(first: 50) { nodes { ${ISSUE} } }
  closedByPullRequestsReferences(first: 25, includeClosedPrs: true) { nodes { ${PULL_REQUEST} } }`;

export const RELATED_TO_PULL_REQUEST = `closingIssuesReferences(first: 25) { nodes { ${ISSUE} } }`;

interface OtherNode extends LinkNode {
  state: "OPEN" | "CLOSED" | "MERGED";
  stateReason?: string | null;
  isDraft?: boolean;
}

export interface RelatedNode {
  parent?: OtherNode | null;
  subIssues?: Connection<OtherNode>;
  blockedBy?: Connection<OtherNode>;
  blocking?: Connection<OtherNode>;
  closedByPullRequestsReferences?: Connection<OtherNode>;
  closingIssuesReferences?: Connection<OtherNode>;
}

export function toRelated(node: RelatedNode): RelatedItem[] {
  const others: Record<Relation, OtherNode[]> = {
    parent: node.parent ? [node.parent] : [],
    "sub-issue": nodesOf(node.subIssues),
    "blocked-by": nodesOf(node.blockedBy),
    blocking: nodesOf(node.blocking),
    fixes: nodesOf(node.closingIssuesReferences),
    "fixed-by": nodesOf(node.closedByPullRequestsReferences),
  };
  return RELATIONS.flatMap((relation) =>
    others[relation].map((other): RelatedItem => ({
      relation,
      ...toLink(other),
      title: other.title,
      state: other.state === "OPEN" ? "open" : "closed",
      stateReason: stateReasonSchema.parse(other.stateReason?.toLowerCase() ?? null),
      isPullRequest: relation === "fixed-by",
      draft: other.isDraft ?? false,
      merged: other.state === "MERGED",
    })),
  );
}
