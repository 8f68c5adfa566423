import { PAGE_SIZE } from "@issue-client/core/api/page-size";
import type { Page } from "@issue-client/core/contract/replies";
import { z } from "zod";

import { nextPageToken, pageAt, pageTokenSchema, sinceSchema } from "../github/page-token";
import type { RestRequest } from "../github/rest";
import { readJson, type UpstreamReply } from "../github/upstream";
import { restOf, type ApiContext } from "./context";
import { idSchema, parseInput, queryValueOf } from "./input";

const etagSchema = z
  .string()
  .regex(/^[ -~]{1,500}$/, "Expected the ETag of an earlier reply")
  .optional();

const pageSizeSchema = idSchema.pipe(z.number().max(PAGE_SIZE));

/** Hands the app's ETag to GitHub and GitHub's back, since a 304 costs the user no quota. */
export async function relay(
  c: ApiContext,
  path: string,
  request: RestRequest,
  toData: (reply: UpstreamReply) => object,
): Promise<Response> {
  const known = parseInput(etagSchema, c.req.header("if-none-match"), "if-none-match");
  const headers: Record<string, string> = known ? { "if-none-match": known } : {};
  const reply = await restOf(c).send(path, { ...request, headers });
  const unchanged = reply.status === 304;
  const data = unchanged ? null : toData(reply);
  c.header("etag", reply.headers.get("etag") ?? (unchanged ? known : undefined));
  return unchanged ? c.body(null, 304) : c.json(data);
}

interface ListRequest<Source, Item> extends RestRequest {
  toItems(source: Source): Item | Item[];
  /** What the reply holds beside the page. */
  toExtras?(sources: Source[], reply: UpstreamReply): object;
}

/** Relays the page of a list that the app asks for. */
export function relayPage<Source, Item>(
  c: ApiContext,
  path: string,
  { toItems, toExtras, ...request }: ListRequest<Source, Item>,
): Promise<Response> {
  const position = queryValueOf(c, "page", pageTokenSchema);
  const { query, skip } = pageAt(position, queryValueOf(c, "pageSize", pageSizeSchema));
  return relay(c, path, { ...request, query: { ...request.query, ...query } }, (reply) => {
    const sources = readJson<Source[]>(reply).slice(skip);
    const page: Page<Item> = {
      items: sources.flatMap((source) => toItems(source)),
      next: nextPageToken(reply.headers.get("link")),
    };
    return { ...page, ...toExtras?.(sources, reply) };
  });
}

export function sinceQuery(c: ApiContext): Record<string, string> {
  const since = queryValueOf(c, "since", sinceSchema);
  return since ? { since } : {};
}
