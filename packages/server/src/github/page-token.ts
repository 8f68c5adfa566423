import { toSince } from "@issue-client/core/scheduling/clock";
import { decodeBase64Url, encodeBase64Url } from "hono/utils/encode";
import { z } from "zod";

/** GitHub takes whole seconds in UTC. */
export const sinceSchema = z.iso
  .datetime({ offset: true, error: "Expected a time such as 2027-01-31T09:30:00Z" })
  .transform((time) => toSince(Date.parse(time)));

const cursor = z.string().min(1).max(500);

/** All that a token can hold. The route decides the host, the path and the other parameters. */
const positionSchema = z
  .object({
    page: z.string().regex(/^\d{1,9}$/),
    after: cursor,
    before: cursor,
    since: sinceSchema,
  })
  .partial()
  .refine(({ page, after, before }) => (page ?? after ?? before) !== undefined);

const positionIn = (query: string) => Object.fromEntries(new URLSearchParams(query));

/** The token for the `rel="next"` address of a Link header, or null on the last page. */
export function nextPageToken(link: string | null): string | null {
  const address = link?.match(/<([^>]*)>\s*;\s*rel="next"/)?.[1];
  if (address === undefined) return null;
  const position = positionSchema.parse(positionIn(new URL(address).search));
  const bytes = new TextEncoder().encode(new URLSearchParams(position).toString());
  return encodeBase64Url(bytes.buffer).replaceAll("=", "");
}

/** Turns a token back into query parameters. */
export const pageTokenSchema = z.string().transform((token, context) => {
  try {
    return positionSchema.parse(positionIn(new TextDecoder().decode(decodeBase64Url(token))));
  } catch {
    context.addIssue("Expected the `next` value of an earlier page");
    return z.NEVER;
  }
});
