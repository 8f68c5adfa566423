import { PROJECTS, PULL_REQUEST_FACTS } from "./facts";
import { RELATED_TO_ISSUE, RELATED_TO_PULL_REQUEST } from "./related";
import { conversations, entries, lastChanges, type ItemType } from "./timeline";

const SUBJECT = "number repository { nameWithOwner }";

/**
 * GitHub charges for every conversation that a query has room for, since each holds a list of its
 * own. Few pull requests have more than this, and those take another page.
 */
const CONVERSATIONS_IN_A_BATCH = 20;

function itemsQuery(variables: string, fieldsOf: (item: ItemType) => string): string {
  return `query Items(${variables}) {
  nodes(ids: $ids) {
    __typename
    id
    ... on Issue { ${SUBJECT} ${fieldsOf("Issue")} }
    ... on PullRequest { ${SUBJECT} ${fieldsOf("PullRequest")} }
  }
}`;
}

function batchQuery(withProjects: boolean, timelineOf: (item: ItemType) => string): string {
  return itemsQuery(
    "$ids: [ID!]!",
    (item) => `
      ${item === "Issue" ? RELATED_TO_ISSUE : `${RELATED_TO_PULL_REQUEST} ${PULL_REQUEST_FACTS}`}
      ${withProjects ? PROJECTS : ""}
      ${timelineOf(item)}`,
  );
}

export const factsQuery = (withProjects: boolean) => batchQuery(withProjects, lastChanges);

export const detailsQuery = (withProjects: boolean) =>
  batchQuery(
    withProjects,
    (item) => `
      ${entries(item, "last: 100")}
      ${item === "Issue" ? "" : conversations(`last: ${CONVERSATIONS_IN_A_BATCH}`)}`,
  );

export const TIMELINE_QUERY = itemsQuery(
  `$ids: [ID!]!, $entries: String, $withEntries: Boolean!,
   $conversations: String, $withConversations: Boolean!`,
  (item) => `
    ${entries(item, "last: 100, before: $entries", "@include(if: $withEntries)")}
    ${item === "Issue" ? "" : conversations("last: 100, before: $conversations", "@include(if: $withConversations)")}`,
);
