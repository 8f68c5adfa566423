import { z } from "zod";

const TITLE_LIMIT = 256;
export const BODY_LIMIT = 65_536;

const hasText = (text: string) => text.trim() !== "";

/** GitHub counts characters, so an emoji is one although it takes two UTF-16 units. */
const fitsIn = (limit: number) => (text: string) =>
  text.length <= limit || (text.length <= 2 * limit && Array.from(text).length <= limit);

const title = z
  .string()
  .refine(hasText, "A title is required")
  .refine(fitsIn(TITLE_LIMIT), "A title can have at most 256 characters");
const body = z.string().refine(fitsIn(BODY_LIMIT), "A body can have at most 65,536 characters");
const names = z.array(z.string().min(1).max(100)).max(100);

export const newIssueSchema = z.object({
  repoId: z.int().positive(),
  title,
  body,
  labels: names.optional(),
  assignees: names.optional(),
});
export type NewIssue = z.infer<typeof newIssueSchema>;

export const newCommentSchema = z.object({ body: body.refine(hasText, "A comment is required") });
export type NewComment = z.infer<typeof newCommentSchema>;

export const issuePatchSchema = z.object({
  state: z.enum(["open", "closed"]).optional(),
  /** Counts only while an issue is being closed. Pull requests have none. */
  stateReason: z.enum(["completed", "not_planned"]).optional(),
  labels: names.optional(),
  assignees: names.optional(),
});
export type IssuePatch = z.infer<typeof issuePatchSchema>;
