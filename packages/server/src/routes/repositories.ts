import type { RepositoryPage } from "@issue-client/core/contract/replies";
import { Hono } from "hono";
import { z } from "zod";

import { toComment, toIssue, toLabel, toPerson } from "../github/issues";
import { toLineComment } from "../github/line-comments";
import { fetchReadme } from "../github/readme";
import { toMilestone, toRepository } from "../github/repositories";
import type { Schema } from "../github/rest";
import { relayPage, sinceQuery } from "./conditional";
import { restOf, type ApiContext, type ApiEnv } from "./context";
import { queryValueOf, repoIdOf } from "./input";

const stateSchema = z.enum(["all", "open"]);
const orderSchema = z.enum(["oldest", "newest"]);

const pathOf = (c: ApiContext, list: string) => `/repositories/${repoIdOf(c)}/${list}`;

function postFeedQuery(c: ApiContext): Record<string, string> {
  const direction = queryValueOf(c, "order", orderSchema) === "newest" ? "desc" : "asc";
  return { sort: "updated", direction, ...sinceQuery(c) };
}

export const repositoryRoutes = new Hono<ApiEnv>()
  .get("/", (c) =>
    relayPage(c, "/user/repos", {
      // By name, because an order by activity shifts between pages and would skip repositories.
      query: { affiliation: "owner,collaborator,organization_member", sort: "full_name" },
      toItems: toRepository,
      toExtras: (repositories, reply): Omit<RepositoryPage, "items" | "next"> => ({
        partial: reply.headers.get("x-github-sso")?.startsWith("partial-results") ?? false,
        openCounts: Object.fromEntries(repositories.map((r) => [r.id, r.open_issues_count])),
      }),
    }),
  )
  .get("/:id/issues", (c) => {
    const repoId = repoIdOf(c);
    const state = queryValueOf(c, "state", stateSchema) ?? "all";
    return relayPage(c, pathOf(c, "issues"), {
      query: { state, sort: "updated", direction: "desc", ...sinceQuery(c) },
      toItems: (issue: Schema<"issue">) => toIssue(issue, repoId),
    });
  })
  .get("/:id/comments", (c) =>
    relayPage(c, pathOf(c, "issues/comments"), { query: postFeedQuery(c), toItems: toComment }),
  )
  .get("/:id/line-comments", (c) =>
    relayPage(c, pathOf(c, "pulls/comments"), { query: postFeedQuery(c), toItems: toLineComment }),
  )
  .get("/:id/collaborators", (c) => relayPage(c, pathOf(c, "assignees"), { toItems: toPerson }))
  .get("/:id/labels", (c) => relayPage(c, pathOf(c, "labels"), { toItems: toLabel }))
  .get("/:id/milestones", (c) =>
    relayPage(c, pathOf(c, "milestones"), { query: { state: "all" }, toItems: toMilestone }),
  )
  .get("/:id/readme", async (c) => c.json(await fetchReadme(restOf(c), repoIdOf(c))));
