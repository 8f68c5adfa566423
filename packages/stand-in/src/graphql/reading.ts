import { GraphQLError } from "graphql";

import type { Site } from "../rest/site";
import { avatarUrl } from "../rest/user-json";
import type { IssueRecord } from "../world/records";

/** What the resolvers of one query share. */
export interface Reading {
  site: Site;
  isVisible(issue: IssueRecord): boolean;
  /** An issue or pull request, for GraphQL's default resolvers to read. */
  nodeOf(issue: IssueRecord): object;
  /** GitHub prices a query by the connections in it. */
  connections: number;
}

export interface Slice {
  first?: number;
  last?: number;
  before?: string | null;
}

const PAGE_LIMIT = 100;

export const typedError = (type: string, message: string) =>
  new GraphQLError(message, { extensions: { type } });

/** A cursor is a place in the list, so the earlier pages hold still while the list grows. */
export function connection<Item>(
  reading: Reading,
  { first, last, before }: Slice,
  items: readonly Item[] = [],
  toNode: (item: Item) => unknown = (item) => item,
) {
  if ((first ?? last ?? 0) > PAGE_LIMIT) {
    throw typedError("EXCESSIVE_PAGINATION", `A connection gives at most ${PAGE_LIMIT} records.`);
  }
  reading.connections++;
  const end = first ?? Math.min(before ? Number(atob(before)) : Infinity, items.length);
  const start = last === undefined ? 0 : Math.max(0, end - last);
  return {
    totalCount: items.length,
    nodes: items.slice(start, end).map(toNode),
    pageInfo: { hasPreviousPage: start > 0, startCursor: btoa(`${start}`) },
  };
}

/** A login, or `ORG/TEAM`. Bots lose their suffix in GraphQL. */
export function actorNode({ site }: Reading, login: string | null | undefined) {
  if (!login) return null;
  if (login.includes("/")) return { __typename: "Team", combinedSlug: login };
  const bare = login.replace(/\[bot\]$/, "");
  return {
    __typename: bare === login ? "User" : "Bot",
    login: bare,
    avatarUrl: avatarUrl(site, login),
  };
}
