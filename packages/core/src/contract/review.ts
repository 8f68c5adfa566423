import { z } from "zod";

import { commentSchema } from "./issue";

/** `createdAt` is when it was submitted. One that is still pending is never listed. */
export const reviewSchema = commentSchema.extend({
  verdict: z.enum(["approved", "changes_requested", "commented", "dismissed"]),
});
export type Review = z.infer<typeof reviewSchema>;

/** A blank review only holds line comments, and tells when they were published. */
export const isBlankReview = ({ verdict, body }: Pick<Review, "verdict" | "body">): boolean =>
  verdict === "commented" && body.trim() === "";

/** Where a conversation began, as the code was at that time. */
const anchorSchema = z.object({
  path: z.string(),
  /** Null for a comment on the whole file. */
  line: z.number().nullable(),
  /** The first of several lines; null for one. */
  startLine: z.number().nullable(),
  /** A few lines of the diff that end with `line`, each starting with `+`, `-` or a space. */
  code: z.string(),
});
export type Anchor = z.infer<typeof anchorSchema>;

/**
 * A comment on code. `createdAt` is when it was written, which can be long before its review
 * published it. Publishing moves `updatedAt`, so that is no sign of an edit.
 */
export const lineCommentSchema = commentSchema.extend({
  /** Often that of a review which no timeline lists, as for most replies. */
  reviewId: z.number().nullable(),
  /** The first comment of its conversation; null for that one. */
  replyToId: z.number().nullable(),
  /** Null for a reply. */
  anchor: anchorSchema.nullable(),
});
export type LineComment = z.infer<typeof lineCommentSchema>;

/** The state of a line comment and its replies, which changes with no trace in any feed. */
export const conversationSchema = z.object({
  /** That of its first comment. */
  id: z.number(),
  resolved: z.boolean(),
  outdated: z.boolean(),
  /** The first comment included. */
  commentCount: z.number(),
});
export type Conversation = z.infer<typeof conversationSchema>;
