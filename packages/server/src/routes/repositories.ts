import type { RepositoryPage } from "@issue-client/core/contract/replies";
import { Hono } from "hono";

import { toComment, toIssue, toLabel, toPerson } from "../github/issues";
import { fetchReadme } from "../github/readme";
import { toRepository } from "../github/repositories";
import type { Schema } from "../github/rest";
import { feedQuery, pageQuery, relay, toPage } from "./conditional";
import { restOf, type ApiEnv } from "./context";
import { repoIdOf } from "./input";

export const repositoryRoutes = new Hono<ApiEnv>()
  .get("/", (c) => {
    // By name, because an order by activity shifts between pages and would skip repositories.
    const query = {
      affiliation: "owner,collaborator,organization_member",
      sort: "full_name",
      ...pageQuery(c),
    };
    return relay(c, "/user/repos", { query }, (reply): RepositoryPage => ({
      ...toPage(reply, toRepository),
      partial: reply.headers.get("x-github-sso")?.startsWith("partial-results") ?? false,
    }));
  })
  .get("/:id/issues", (c) => {
    const repoId = repoIdOf(c);
    const query = { state: "all", sort: "updated", direction: "desc", ...feedQuery(c) };
    return relay(c, `/repositories/${repoId}/issues`, { query }, (reply) =>
      toPage(reply, (issue: Schema<"issue">) => toIssue(issue, repoId)),
    );
  })
  .get("/:id/comments", (c) => {
    const query = { sort: "updated", direction: "asc", ...feedQuery(c) };
    return relay(c, `/repositories/${repoIdOf(c)}/issues/comments`, { query }, (reply) =>
      toPage(reply, toComment),
    );
  })
  .get("/:id/collaborators", (c) =>
    relay(c, `/repositories/${repoIdOf(c)}/assignees`, { query: pageQuery(c) }, (reply) =>
      toPage(reply, toPerson),
    ),
  )
  .get("/:id/labels", (c) =>
    relay(c, `/repositories/${repoIdOf(c)}/labels`, { query: pageQuery(c) }, (reply) =>
      toPage(reply, toLabel),
    ),
  )
  .get("/:id/readme", async (c) => c.json(await fetchReadme(restOf(c), repoIdOf(c))));
