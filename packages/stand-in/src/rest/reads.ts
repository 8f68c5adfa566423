import { Hono } from "hono";
import { z } from "zod";

import { feedPage, orderQuery } from "./feed-page";
import { type ApiEnv, conditional } from "./gate";
import { commentJson, issueJson } from "./issue-json";
import { requestedIssue, requestedRepo } from "./lookup";
import { cursorPage, earliestUpdate, latestListed, numberedPage } from "./paging";
import { notFound, validated } from "./refusal";
import { labelJson, milestoneJson, readmeJson } from "./repo-json";
import { siteOf, withAssets } from "./site";
import { timelineJson } from "./timeline-json";
import { userJson } from "./user-json";

const listQuery = orderQuery.extend({
  state: z.enum(["open", "closed", "all"]).default("open"),
  creator: z.string().optional(),
});

/** Relative to a repository. */
export const repoReads = new Hono<ApiEnv>()
  .get("/issues", (c) => {
    const repo = requestedRepo(c);
    const {
      state,
      sort = "created",
      direction,
      creator,
    } = validated("Issue", listQuery, c.req.query());
    const [earliest, latest] = [earliestUpdate(c), latestListed(c)];
    const issues = cursorPage(c, repo.issueOrder[sort], {
      ascending: direction === "asc",
      lowestKey: sort === "updated" ? earliest : -Infinity,
      keep: (issue) =>
        issue.updatedAt >= earliest &&
        issue.updatedAt <= latest &&
        (state === "all" || issue.state === state) &&
        (creator === undefined || issue.author === creator) &&
        (repo.traits.hasIssues || issue.isPullRequest),
    });
    const site = siteOf(c);
    return conditional(
      c,
      issues.map((issue) => issueJson(site, repo, issue)),
    );
  })
  .get("/issues/comments", (c) => {
    const repo = requestedRepo(c);
    const comments = feedPage(c, repo.comments);
    const site = siteOf(c);
    return conditional(
      c,
      comments.map((comment) => commentJson(site, repo, comment)),
    );
  })
  .get("/issues/comments/:commentId{[0-9]+}", (c) => {
    const repo = requestedRepo(c);
    const comment = repo.comments.byId.get(Number(c.req.param("commentId")));
    if (!comment) throw notFound();
    return conditional(c, commentJson(siteOf(c), repo, comment));
  })
  .get("/issues/:number{[0-9]+}", (c) => {
    const { repo, issue } = requestedIssue(c);
    return conditional(c, issueJson(siteOf(c), repo, issue));
  })
  .get("/issues/:number{[0-9]+}/comments", (c) => {
    const { repo, issue } = requestedIssue(c);
    const earliest = earliestUpdate(c);
    const comments = numberedPage(
      c,
      issue.comments.filter(({ updatedAt }) => updatedAt >= earliest),
    );
    const site = siteOf(c);
    return conditional(
      c,
      comments.map((comment) => commentJson(site, repo, comment)),
    );
  })
  .get("/issues/:number{[0-9]+}/timeline", (c) => {
    const { repo, issue } = requestedIssue(c);
    const excluded = c.req.query("exclude")?.split(",") ?? [];
    const entries = [...issue.comments, ...issue.events]
      .filter((entry) => !excluded.includes("event" in entry ? entry.event : "commented"))
      .sort((a, b) => a.createdAt - b.createdAt || a.id - b.id);
    const site = siteOf(c);
    return conditional(
      c,
      numberedPage(c, entries).map((entry) => timelineJson(site, repo, entry)),
    );
  })
  .get("/assignees", (c) => {
    const logins = numberedPage(c, requestedRepo(c).assignable());
    const site = siteOf(c);
    return conditional(
      c,
      logins.map((login) => userJson(site, login)),
    );
  })
  .get("/labels", (c) => {
    const repo = requestedRepo(c);
    const names = numberedPage(c, [...repo.labels.keys()].sort());
    const site = siteOf(c);
    return conditional(
      c,
      names.map((name) => labelJson(site, repo, name)),
    );
  })
  .get("/milestones", (c) => {
    const repo = requestedRepo(c);
    const { state } = validated("Milestone", listQuery, c.req.query());
    const all = [...repo.milestones.values()].filter((each) => [each.state, "all"].includes(state));
    const site = siteOf(c);
    return conditional(
      c,
      numberedPage(c, all).map(({ title }) => milestoneJson(site, repo, title)),
    );
  })
  .get("/readme", (c) => {
    const repo = requestedRepo(c);
    const { readme } = repo.traits;
    if (readme === null) throw notFound();
    return c.req.header("accept")?.includes(".raw")
      ? conditional(c, withAssets(siteOf(c), readme), "application/vnd.github.raw")
      : conditional(c, readmeJson(siteOf(c), repo, readme));
  });
