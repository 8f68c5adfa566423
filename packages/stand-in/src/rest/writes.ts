import { Hono } from "hono";
import { z } from "zod";

import type { Repo } from "../world/repo";
import { type ApiContext, type ApiEnv, grantOf } from "./gate";
import { commentJson, issueJson } from "./issue-json";
import { requestedIssue, requestedRepo, requireIssues } from "./lookup";
import { notFound, readJson, refusal, validated } from "./refusal";
import { siteOf } from "./site";

const text = (limit: number) =>
  z
    .string()
    .refine(
      (value) => Array.from(value).length <= limit,
      `is too long (maximum is ${limit} characters)`,
    );
const filled = (limit: number) =>
  text(limit).refine((value) => value.trim() !== "", "cannot be blank");

const newIssue = z.object({
  title: filled(256),
  body: text(65_536).nullish(),
  labels: z.array(z.string()).optional(),
  assignees: z.array(z.string()).optional(),
  type: z.string().nullish(),
});
const issuePatch = newIssue.partial().extend({
  state: z.enum(["open", "closed"]).optional(),
  state_reason: z.enum(["completed", "not_planned", "duplicate", "reopened"]).nullish(),
});
const newComment = z.object({ body: filled(65_536) });

function writerIn(c: ApiContext, repo: Repo): string {
  const { login, scopes } = grantOf(c);
  if (!scopes.includes("repo") && !scopes.includes("public_repo")) throw notFound();
  if (repo.traits.archived) throw refusal(403, "Repository was archived so is read-only.");
  return login;
}

/** Without push rights these are dropped, with no error. */
function triageFields(repo: Repo, login: string, given: z.infer<typeof issuePatch>) {
  if (!repo.allows(login, "push")) return {};
  const { labels, assignees, type } = given;
  validated("Issue", z.object({ assignees: z.array(z.enum(repo.assignable())).optional() }), given);
  return { labels, assignees, type };
}

/** Relative to a repository. */
export const repoWrites = new Hono<ApiEnv>()
  .post("/issues", async (c) => {
    const input = await readJson(c);
    const repo = requestedRepo(c);
    const author = writerIn(c, repo);
    requireIssues(repo);
    const given = validated("Issue", newIssue, input);
    const issue = c.env.world.addIssue(repo, {
      title: given.title.trim(),
      body: given.body || null,
      author,
      ...triageFields(repo, author, given),
    });
    return c.json(issueJson(siteOf(c), repo, issue), 201);
  })
  .patch("/issues/:number{[0-9]+}", async (c) => {
    const input = await readJson(c);
    const { repo, issue } = requestedIssue(c);
    const login = writerIn(c, repo);
    if (issue.author !== login && !repo.allows(login, "triage")) {
      throw refusal(403, "Must have admin rights to Repository.");
    }
    const given = validated("Issue", issuePatch, input);
    if (issue.mergedAt !== null)
      validated("PullRequest", z.object({ state: z.literal("closed").optional() }), given);
    const { title, body, state, state_reason: stateReason } = given;
    const edit = { title, body, state, stateReason, ...triageFields(repo, login, given) };
    c.env.changes.editIssue(issue, edit, login);
    return c.json(issueJson(siteOf(c), repo, issue));
  })
  .post("/issues/:number{[0-9]+}/comments", async (c) => {
    const input = await readJson(c);
    const { repo, issue } = requestedIssue(c);
    const author = writerIn(c, repo);
    if (issue.locked && !repo.allows(author, "push")) {
      throw refusal(403, "Unable to create comment because issue is locked.");
    }
    const { body } = validated("IssueComment", newComment, input);
    const comment = c.env.changes.addComment(issue, { body, author });
    return c.json(commentJson(siteOf(c), repo, comment), 201);
  });
