import { Hono } from "hono";

import { lineCommentsOf } from "../world/records";
import { feedPage } from "./feed-page";
import { type ApiContext, type ApiEnv, conditional } from "./gate";
import { requestedRepo } from "./lookup";
import { numberedPage } from "./paging";
import { notFound } from "./refusal";
import { lineCommentJson, reviewJson } from "./review-json";
import { siteOf } from "./site";

function requestedPull(c: ApiContext) {
  const repo = requestedRepo(c);
  const pull = repo.issues.get(Number(c.req.param("number")));
  if (!pull?.isPullRequest) throw notFound();
  return { repo, pull };
}

/** Relative to a repository's `/pulls`. */
export const pullReads = new Hono<ApiEnv>()
  .get("/comments", (c) => {
    const repo = requestedRepo(c);
    const site = siteOf(c);
    return conditional(
      c,
      feedPage(c, repo.lineComments).map((comment) => lineCommentJson(site, repo, comment)),
    );
  })
  .get("/comments/:commentId{[0-9]+}", (c) => {
    const repo = requestedRepo(c);
    const comment = repo.lineComments.byId.get(Number(c.req.param("commentId")));
    if (!comment) throw notFound();
    return conditional(c, lineCommentJson(siteOf(c), repo, comment));
  })
  .get("/:number{[0-9]+}/comments", (c) => {
    const { repo, pull } = requestedPull(c);
    const all = lineCommentsOf(pull).sort((a, b) => a.createdAt - b.createdAt || a.id - b.id);
    const site = siteOf(c);
    return conditional(
      c,
      numberedPage(c, all).map((comment) => lineCommentJson(site, repo, comment)),
    );
  })
  .get("/:number{[0-9]+}/reviews/:reviewId{[0-9]+}", (c) => {
    const { repo, pull } = requestedPull(c);
    const review = pull.reviews.find(({ id }) => id === Number(c.req.param("reviewId")));
    if (!review) throw notFound();
    return conditional(c, reviewJson(siteOf(c), repo, review));
  });
