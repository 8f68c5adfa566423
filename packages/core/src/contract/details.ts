import { z } from "zod";

import { issueFactsSchema, nodeIdSchema } from "./facts";
import { issueEventSchema, issueLinkSchema, issueSchema } from "./issue";
import { conversationSchema, reviewSchema } from "./review";

/** How many items to ask for at first. GitHub ends a query after 10 s. */
export const DETAILS_BATCH_SIZE = 25;

/** What the other item is to this one, in the order to show them. */
export const RELATIONS = [
  "parent",
  "sub-issue",
  "blocked-by",
  "blocking",
  "fixes",
  "fixed-by",
] as const;
export type Relation = (typeof RELATIONS)[number];

const relatedItemSchema = issueSchema
  .pick({ title: true, state: true, stateReason: true, isPullRequest: true, draft: true })
  .extend({ ...issueLinkSchema.shape, merged: z.boolean(), relation: z.enum(RELATIONS) });
export type RelatedItem = z.infer<typeof relatedItemSchema>;

/** Each list is oldest first. */
const timelineSchema = z.object({
  events: z.array(issueEventSchema),
  reviews: z.array(reviewSchema),
  conversations: z.array(conversationSchema),
});

/** Pages run from the latest to the earliest. `earlier` is the opaque `page` value of the next. */
export const timelinePageSchema = timelineSchema.extend({ earlier: z.string().nullable() });
export type TimelinePage = z.infer<typeof timelinePageSchema>;

export const detailsPageSchema = timelinePageSchema.extend({
  facts: issueFactsSchema,
  related: z.array(relatedItemSchema),
});
export type DetailsPage = z.infer<typeof detailsPageSchema>;

/** All that GraphQL tells about an item, with its whole timeline. */
export type ItemDetails = Omit<DetailsPage, "earlier">;

export const timelineRequestSchema = z.object({
  nodeId: nodeIdSchema,
  page: z.string().min(1).max(2000),
});
export type TimelineRequest = z.infer<typeof timelineRequestSchema>;
