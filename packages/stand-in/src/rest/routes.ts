import { Hono } from "hono";
import { z } from "zod";

import { emojiUrls } from "../assets/emoji";
import { answerGraphql } from "../graphql/answer";
import { ASSETS_PATH, originOf } from "../paths";
import { type ApiEnv, conditional, gate, grantOf } from "./gate";
import { canRead, isBarred } from "./lookup";
import { numberedPage } from "./paging";
import { pullReads } from "./pull-reads";
import { repoReads } from "./reads";
import { notFound, readJson, refusal, validated } from "./refusal";
import { repoJson } from "./repo-json";
import { siteOf, userId } from "./site";
import { teamJson, viewerJson } from "./user-json";
import { repoWrites } from "./writes";

const repoRoutes = new Hono<ApiEnv>()
  .route("/", repoReads)
  .route("/pulls", pullReads)
  .route("/", repoWrites);

/** What api.github.com serves. */
export const apiRoutes = new Hono<ApiEnv>()
  // Comes before the gate, since the app authenticates here and not a user.
  .delete("/applications/:clientId/token", async (c) => {
    const basic = c.req.header("authorization")?.match(/^basic (.+)$/i)?.[1] ?? "";
    const [clientId, secret] = atob(basic).split(":");
    if (clientId !== c.req.param("clientId") || !secret) throw notFound();
    const given = validated(
      "OauthAccess",
      z.object({ access_token: z.string() }),
      await readJson(c),
    );
    if (!c.env.tokens.revoke(given.access_token)) throw refusal(422, "Validation Failed");
    return c.body(null, 204);
  })
  .use(gate)
  .post("/graphql", answerGraphql)
  .get("/emojis", (c) => conditional(c, emojiUrls(originOf(c) + ASSETS_PATH)))
  .get("/user", (c) => conditional(c, viewerJson(siteOf(c))))
  .get("/user/teams", (c) => {
    const { login, scopes } = grantOf(c);
    if (!scopes.some((scope) => ["user", "repo", "read:org"].includes(scope))) throw notFound();
    const teams = numberedPage(c, c.env.world.teams.get(login) ?? []);
    const site = siteOf(c);
    return conditional(
      c,
      teams.map((team) => teamJson(site, team)),
    );
  })
  .get("/user/repos", (c) => {
    const grant = grantOf(c);
    if (c.req.query("type") && (c.req.query("affiliation") || c.req.query("visibility"))) {
      throw refusal(422, "If you specify visibility or affiliation, you cannot specify type.");
    }
    const own = c.env.world
      .reposByName()
      .filter((repo) => repo.roleOf(grant.login) !== "none" && canRead(repo, grant));
    const withheld = new Set(
      own.filter((repo) => repo.traits.barrier === "sso").map((repo) => userId(repo.owner)),
    );
    if (withheld.size > 0) {
      c.header("x-github-sso", `partial-results; organizations=${[...withheld].join(",")}`);
    }
    const repos = numberedPage(
      c,
      own.filter((repo) => !isBarred(repo)),
    );
    const site = siteOf(c);
    return conditional(
      c,
      repos.map((repo) => repoJson(site, repo)),
    );
  })
  .route("/repositories/:repoId{[0-9]+}", repoRoutes)
  .route("/repos/:owner/:name", repoRoutes);
