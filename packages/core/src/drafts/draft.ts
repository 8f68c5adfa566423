import { z } from "zod";

import { departureSchema } from "../actions/departure";
import { newCommentSchema, newIssueSchema } from "../contract/writes";

/** A comment on issue `issueNumber` or, when that is null, a new issue in the repository. */
export interface DraftTarget {
  repoId: number;
  issueNumber: number | null;
}

const contentSchema = z.object({
  title: z.string(),
  body: z.string(),
  labels: z.array(z.string()),
  assignees: z.array(z.string()),
});
export type DraftContent = z.infer<typeof contentSchema>;

export const NO_CONTENT: DraftContent = { title: "", body: "", labels: [], assignees: [] };

/** A request that left the device and may have been applied. Times are by GitHub's clock. */
const attemptSchema = z.object({
  repoId: z.number(),
  issueNumber: z.number().nullable(),
  title: z.string(),
  body: z.string(),
  /** Nothing created before this can be the request's doing. */
  since: z.number(),
  /** Ids of comments, or numbers of issues, that existed before the request. */
  known: z.array(z.number()),
  /** For a new issue, the highest number that was known to be taken before the request. */
  lastNumber: z.number().optional(),
  /** The draft was emptied since, so even the same text is a new one. */
  emptied: z.boolean().optional(),
  /** From then on the request can no longer be applied. */
  settledAt: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const draftSchema = contentSchema.extend({
  id: z.string(),
  kind: z.enum(["issue", "comment"]),
  repoId: z.number(),
  issueNumber: z.number().nullable(),
  /** Kept so that the draft can be named once its repository has left the cache. */
  repoName: z.string().nullable(),
  status: z.enum(["editing", "sending", "failed"]),
  error: z.string().nullable(),
  editedAt: z.number(),
  /** The latest send, which alone may change the draft's status. */
  sendId: z.string().nullable(),
  attempt: attemptSchema.nullable(),
  /** The latest send found that the issue takes no more comments. */
  departure: departureSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export function hasText({ title, body }: DraftContent): boolean {
  return title.trim() !== "" || body.trim() !== "";
}

export function isEmpty({ title, body, labels, assignees }: DraftContent): boolean {
  return [title, body, labels, assignees].every(({ length }) => length === 0);
}

export type DraftProblems = Partial<Record<keyof DraftContent, string>>;

/** What keeps `content` from being sent, by field and by the rules that the backend applies. */
export function draftProblems(target: DraftTarget, content: DraftContent): DraftProblems {
  const { error } =
    target.issueNumber === null
      ? newIssueSchema.safeParse({ ...content, repoId: target.repoId })
      : newCommentSchema.safeParse(content);
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

/** As in `acme/tool#4`, or `acme/tool` for a new issue. */
export function draftPlace({ repoName, issueNumber }: Draft): string {
  return `${repoName ?? "Unknown repository"}${issueNumber === null ? "" : `#${issueNumber}`}`;
}
