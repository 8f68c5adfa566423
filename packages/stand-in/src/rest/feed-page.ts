import { z } from "zod";

import type { Feed } from "../world/feed";
import type { CommentRecord } from "../world/records";
import type { ApiContext } from "./gate";
import { earliestUpdate, latestListed, numberedRange } from "./paging";
import { validated } from "./refusal";

export const orderQuery = z.object({
  sort: z.enum(["created", "updated"]).optional(),
  direction: z.enum(["asc", "desc"]).default("desc"),
});

/** The requested page of a repository's comments, or of its line comments. */
export function feedPage<Post extends CommentRecord>(c: ApiContext, feed: Feed<Post>): Post[] {
  const { sort, direction } = validated("IssueComment", orderQuery, c.req.query());
  const [earliest, latest] = [earliestUpdate(c), latestListed(c)];
  const byUpdate = sort === "updated";
  const all = byUpdate
    ? feed.updated.all()
    : feed.created.all().filter(({ updatedAt }) => updatedAt >= earliest && updatedAt <= latest);
  const first = byUpdate ? feed.updated.rank(earliest) : 0;
  const end = byUpdate ? Math.max(first, feed.updated.rank(latest + 1)) : all.length;
  const [from, to] = numberedRange(c, end - first, c.env.settings.commentFeedDepth);
  // GitHub ignores `direction` unless `sort` is given.
  return sort && direction === "desc"
    ? all.slice(end - to, end - from).reverse()
    : all.slice(first + from, first + to);
}
