import { PAGE_SIZE } from "@issue-client/core/api/page-size";
import type { Page } from "@issue-client/core/contract/replies";
import { z } from "zod";

import { nextPageToken, pageTokenSchema, sinceSchema } from "../github/page-token";
import type { RestReply, RestRequest } from "../github/rest";
import { readJson } from "../github/upstream";
import { restOf, type ApiContext } from "./context";
import { parseInput, queryValueOf } from "./input";

const etagSchema = z
  .string()
  .regex(/^[ -~]{1,500}$/, "Expected the ETag of an earlier reply")
  .optional();

/** Hands the app's ETag to GitHub and GitHub's back, since a 304 costs the user no quota. */
export async function relay(
  c: ApiContext,
  path: string,
  request: RestRequest,
  toData: (reply: RestReply) => object,
): Promise<Response> {
  const known = parseInput(etagSchema, c.req.header("if-none-match"), "if-none-match");
  const headers: Record<string, string> = known ? { "if-none-match": known } : {};
  const reply = await restOf(c).send(path, { ...request, headers });
  const unchanged = reply.status === 304;
  const data = unchanged ? null : toData(reply);
  c.header("etag", reply.headers.get("etag") ?? (unchanged ? known : undefined));
  return unchanged ? c.body(null, 304) : c.json(data);
}

export function toPage<Source, Item>(
  reply: RestReply,
  toItems: (source: Source) => Item | Item[],
): Page<Item> {
  return {
    items: readJson<Source[]>(reply).flatMap((source) => toItems(source)),
    next: nextPageToken(reply.headers.get("link")),
  };
}

/** GitHub's parameters for the page that the app asks for. */
export function pageQuery(c: ApiContext): Record<string, string> {
  return { per_page: String(PAGE_SIZE), ...queryValueOf(c, "page", pageTokenSchema) };
}

/** As `pageQuery`, for a list that takes `since`. */
export function feedQuery(c: ApiContext): Record<string, string> {
  const since = queryValueOf(c, "since", sinceSchema);
  return { ...(since && { since }), ...pageQuery(c) };
}
