import { z } from "zod";

import { issueEventSchema, issueLinkSchema } from "./issue";

export const FACTS_BATCH_LIMIT = 50;

/** What only GitHub's GraphQL API tells about an item. Issues leave the pull request fields empty. */
export const issueFactsSchema = z.object({
  nodeId: z.string(),
  /** Pull requests that close this issue, or issues that this pull request closes. */
  linked: z.array(issueLinkSchema),
  /** Each as `OWNER/NUMBER`; null when the token may not read projects. */
  projects: z.array(z.string()).nullable(),
  blockedBy: z.array(issueLinkSchema),
  blocking: z.array(issueLinkSchema),
  headBranch: z.string().nullable(),
  baseBranch: z.string().nullable(),
  review: z.enum(["none", "required", "approved", "changes_requested"]).nullable(),
  reviewedBy: z.array(z.string()),
  /** Each reviewer's standing verdict, which a later comment of theirs does not undo. */
  approvedBy: z.array(z.string()),
  changesRequestedBy: z.array(z.string()),
  requestedUsers: z.array(z.string()),
  /** Each as `ORG/TEAM`. */
  requestedTeams: z.array(z.string()),
  checkStatus: z.enum(["pending", "success", "failure"]).nullable(),
  /** With no check at all, `checkStatus` is `pending`, as in GitHub's search. */
  hasChecks: z.boolean(),
  queued: z.boolean(),
  commitIds: z.array(z.string()),
  /**
   * The latest change of state, labels, assignees, milestone, title or lock by each of the last two
   * people who made one, newest first. So the latest that is not the viewer's is among them.
   */
  lastChanges: z.array(issueEventSchema.pick({ actorLogin: true, createdAt: true })),
});
export type IssueFacts = z.infer<typeof issueFactsSchema>;

export const mayReadProjects = (scopes: string[]): boolean =>
  scopes.includes("read:project") || scopes.includes("project");

export const nodeIdSchema = z.string().min(1).max(200);

export const factsRequestSchema = z.object({
  nodeIds: z.array(nodeIdSchema).min(1).max(FACTS_BATCH_LIMIT),
  /** Asking without the `read:project` scope would fail the whole query. */
  withProjects: z.boolean(),
});
export type FactsRequest = z.infer<typeof factsRequestSchema>;
