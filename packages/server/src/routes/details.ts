import { timelineRequestSchema, type DetailsPage } from "@issue-client/core/contract/details";
import { factsRequestSchema } from "@issue-client/core/contract/facts";
import { Hono } from "hono";

import { askForItems, MissingScope } from "../graphql/ask";
import { toFacts, type FactsNode } from "../graphql/facts";
import { detailsQuery, factsQuery, TIMELINE_QUERY } from "../graphql/queries";
import { toRelated, type RelatedNode } from "../graphql/related";
import { timelineTokenSchema, toTimelinePage, type TimelineNode } from "../graphql/timeline";
import { restOf, type ApiContext, type ApiEnv } from "./context";
import { bodyOf, parseInput } from "./input";

type ItemNode = FactsNode & RelatedNode & TimelineNode;

function toDetails(node: ItemNode): DetailsPage {
  const timeline = toTimelinePage(node);
  const related = toRelated(node);
  return { ...timeline, related, facts: toFacts(node, related, timeline.events) };
}

async function readBatch(c: ApiContext, query: (withProjects: boolean) => string) {
  const rest = restOf(c);
  const { nodeIds: ids, withProjects } = await bodyOf(c, factsRequestSchema);
  const nodes = await askForItems<ItemNode>(rest, query(withProjects), { ids }).catch((error) => {
    if (!withProjects || !(error instanceof MissingScope)) throw error;
    return askForItems<ItemNode>(rest, query(false), { ids });
  });
  return nodes.map(toDetails);
}

/** What only GitHub's GraphQL API tells. */
export const detailRoutes = new Hono<ApiEnv>()
  .post("/details", async (c) => c.json(await readBatch(c, detailsQuery)))
  .post("/facts", async (c) => c.json((await readBatch(c, factsQuery)).map(({ facts }) => facts)))
  .post("/timeline", async (c) => {
    const rest = restOf(c);
    const { nodeId, page } = await bodyOf(c, timelineRequestSchema);
    const position = parseInput(timelineTokenSchema, page, "page");
    const [node] = await askForItems<TimelineNode>(rest, TIMELINE_QUERY, {
      ids: [nodeId],
      ...position,
      withEntries: position.entries !== undefined,
      withConversations: position.conversations !== undefined,
    });
    return c.json(node ? toTimelinePage(node) : null);
  });
