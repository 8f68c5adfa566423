import { PAGE_SIZE } from "@issue-client/core/api/page-size";
import { toSince } from "@issue-client/core/scheduling/clock";
import { z } from "zod";

import { tokenSchema, toToken, valuesIn } from "./position-token";

/** GitHub takes whole seconds in UTC. */
export const sinceSchema = z.iso
  .datetime({ offset: true, error: "Expected a time such as 2027-01-31T09:30:00Z" })
  .transform((time) => toSince(Date.parse(time)));

const cursor = z.string().min(1).max(500);

/** All that a token can hold. The route decides the host, the path and the other parameters. */
const positionSchema = z
  .object({
    page: z.string().regex(/^\d{1,9}$/),
    per_page: z.string().regex(/^(100|[1-9]\d?)$/),
    after: cursor,
    before: cursor,
    since: sinceSchema,
  })
  .partial()
  .refine(({ page, after, before }) => (page ?? after ?? before) !== undefined);
type Position = z.infer<typeof positionSchema>;

/** The token for the `rel="next"` address of a Link header, or null on the last page. */
export function nextPageToken(link: string | null): string | null {
  const address = link?.match(/<([^>]*)>\s*;\s*rel="next"/)?.[1];
  if (address === undefined) return null;
  return toToken(positionSchema.parse(valuesIn(new URL(address).search)));
}

export const pageTokenSchema = tokenSchema(positionSchema);

/**
 * GitHub's parameters for `size` items from a position. A page number depends on the size, so with
 * another size the position may lie within a page, whose first `skip` items the app has already.
 */
export function pageAt(position: Position | undefined, size = PAGE_SIZE) {
  const query = { ...position, per_page: String(size) };
  if (!position?.page || position.after || position.before) return { query, skip: 0 };
  const offset = Math.max(0, Number(position.page) - 1) * Number(position.per_page ?? PAGE_SIZE);
  return { query: { ...query, page: String(Math.floor(offset / size) + 1) }, skip: offset % size };
}
