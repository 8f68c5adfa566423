import { hasErrorCode } from "@issue-client/core/api/error";
import type { IssueRef } from "@issue-client/core/contract/issue";
import type { IssueLookup } from "@issue-client/core/contract/replies";
import {
  issuePatchSchema,
  newCommentSchema,
  newIssueSchema,
} from "@issue-client/core/contract/writes";
import { Hono } from "hono";

import { signedAttachments } from "../github/attachments";
import { toEvents } from "../github/events";
import { toComment, toIssue, toIssueLink } from "../github/issues";
import { ISSUE_DELETED } from "../github/refusal";
import type { Rest, Schema } from "../github/rest";
import { readJson } from "../github/upstream";
import { feedQuery, pageQuery, relay, toPage } from "./conditional";
import { restOf, type ApiEnv } from "./context";
import { bodyOf, idSchema, issueRefOf, queryValueOf } from "./input";

const pathOf = ({ repoId, number }: IssueRef) => `/repositories/${repoId}/issues/${number}`;

const changeSchema = issuePatchSchema.refine(
  (patch) => Object.keys(patch).length > 0,
  "Expected state, labels or assignees",
);

async function lookUp(rest: Rest, ref: IssueRef): Promise<IssueLookup> {
  try {
    const reply = await rest.send(pathOf(ref));
    const issue = readJson<Schema<"issue">>(reply);
    return reply.redirected
      ? { status: "transferred", ...toIssueLink(issue.url) }
      : { status: "found", issue: toIssue(issue, ref.repoId) };
  } catch (error) {
    if (hasErrorCode(error, "gone") && error.message === ISSUE_DELETED) {
      return { status: "deleted" };
    }
    throw error;
  }
}

export const issueRoutes = new Hono<ApiEnv>()
  .get("/:id", async (c) => c.json(await lookUp(restOf(c), issueRefOf(c))))
  .get("/:id/comments", (c) =>
    relay(
      c,
      `${pathOf(issueRefOf(c))}/comments`,
      { query: feedQuery(c), underIssue: true },
      (reply) => toPage(reply, toComment),
    ),
  )
  .get("/:id/events", (c) =>
    relay(
      c,
      `${pathOf(issueRefOf(c))}/timeline`,
      { query: { exclude: "commented", ...pageQuery(c) }, underIssue: true },
      (reply) => toPage(reply, toEvents),
    ),
  )
  .get("/:id/attachments", async (c) => {
    const ref = issueRefOf(c);
    const commentId = queryValueOf(c, "comment", idSchema);
    const { body_html: html } = await restOf(c).json<{ body_html?: string | null }>(
      commentId ? `/repositories/${ref.repoId}/issues/comments/${commentId}` : pathOf(ref),
      { headers: { accept: "application/vnd.github.full+json" }, underIssue: true },
    );
    return c.json(signedAttachments(html ?? "", c.var.upstream.settings.attachmentsUrl));
  })
  .post("/", async (c) => {
    const rest = restOf(c);
    const { repoId, ...body } = await bodyOf(c, newIssueSchema);
    const path = `/repositories/${repoId}/issues`;
    return c.json(toIssue(await rest.json(path, { method: "POST", body }), repoId), 201);
  })
  .post("/:id/comments", async (c) => {
    const comment = await restOf(c).json<Schema<"issue-comment">>(
      `${pathOf(issueRefOf(c))}/comments`,
      { method: "POST", body: await bodyOf(c, newCommentSchema), underIssue: true },
    );
    return c.json(toComment(comment), 201);
  })
  .patch("/:id", async (c) => {
    const ref = issueRefOf(c);
    const issue = await restOf(c).json<Schema<"issue">>(pathOf(ref), {
      method: "PATCH",
      body: await bodyOf(c, changeSchema),
      underIssue: true,
    });
    return c.json(toIssue(issue, ref.repoId));
  });
