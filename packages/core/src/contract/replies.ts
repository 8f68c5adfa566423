import { z } from "zod";

import { issueSchema } from "./issue";
import { repositorySchema } from "./repository";

export interface Page<Item> {
  items: Item[];
  /** The opaque `page` value of the following page. */
  next: string | null;
}

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const repositoryPageSchema = pageSchema(repositorySchema).extend({
  /** GitHub left out organisations that need single sign-on. */
  partial: z.boolean(),
  /** How many issues and pull requests are open, by repository id. */
  openCounts: z.record(z.string(), z.number()),
});
export type RepositoryPage = z.infer<typeof repositoryPageSchema>;

/** `moved` is a transfer to a place that GitHub does not name, or that the user may not see. */
export const goneReasonSchema = z.enum(["deleted", "moved", "issues_off", "unknown"]);
export type GoneReason = z.infer<typeof goneReasonSchema>;

export const issueLookupSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("found"), issue: issueSchema }),
  /** It has left the repository, with no address to follow. */
  z.object({ status: z.literal("deleted"), reason: goneReasonSchema }),
  z.object({ status: z.literal("transferred"), repoName: z.string(), number: z.number() }),
]);
export type IssueLookup = z.infer<typeof issueLookupSchema>;

/** Short-lived addresses of a private repository's images. Never store them. */
export const attachmentsSchema = z.array(z.object({ id: z.string(), signedUrl: z.string() }));
export type Attachments = z.infer<typeof attachmentsSchema>;

const API_ERROR_CODES = [
  "unauthorized",
  "forbidden",
  "sso_required",
  "organization_restricted",
  "rate_limited",
  "not_found",
  "gone",
  "invalid",
  "too_large",
  "misconfigured",
  /** GitHub failed or answered something unexpected. */
  "upstream",
  /** The backend or GitHub could not be reached. */
  "unreachable",
  "timeout",
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(API_ERROR_CODES),
    /** A sentence fit to show to the user. */
    message: z.string(),
    field: z.string().optional(),
    /** Seconds to wait, which stays right when the device's clock is wrong. */
    retryAfter: z.number().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** On every reply for which GitHub gave them, errors and 304s included. */
export const REPLY_HEADERS = {
  limit: "x-ratelimit-limit",
  remaining: "x-ratelimit-remaining",
  /** Epoch seconds, by GitHub's clock. */
  reset: "x-ratelimit-reset",
  /** `core` or `graphql`. */
  resource: "x-ratelimit-resource",
  /** GitHub's clock as it answered, in epoch seconds. */
  serverTime: "x-github-time",
  /** Milliseconds that the backend waited for GitHub, which limits their sum in a minute. */
  responseTime: "x-github-response-time",
} as const;
