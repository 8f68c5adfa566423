import { POST_KINDS, type IssueRef, type PostKind } from "@issue-client/core/contract/issue";
import {
  issuePatchSchema,
  newCommentSchema,
  newIssueSchema,
} from "@issue-client/core/contract/writes";
import { Hono } from "hono";
import { z } from "zod";

import { signedAttachments } from "../github/attachments";
import { toEvents } from "../github/events";
import { toComment, toIssue } from "../github/issues";
import { toLineComment } from "../github/line-comments";
import { issuePath, lookUp } from "../github/lookup";
import type { Schema } from "../github/rest";
import { relayPage, sinceQuery } from "./conditional";
import { restOf, type ApiEnv } from "./context";
import { bodyOf, idSchema, issueRefOf, queryValueOf } from "./input";

const pullPath = ({ repoId, number }: IssueRef) => `/repositories/${repoId}/pulls/${number}`;

const POST_PATHS: Record<PostKind, (ref: IssueRef) => string> = {
  comment: ({ repoId }) => `/repositories/${repoId}/issues/comments`,
  review: (ref) => `${pullPath(ref)}/reviews`,
  "line-comment": ({ repoId }) => `/repositories/${repoId}/pulls/comments`,
};

const postKindSchema = z.enum(POST_KINDS);

const changeSchema = issuePatchSchema
  .refine((patch) => Object.keys(patch).length > 0, "Expected state, labels or assignees")
  .refine(({ state, stateReason }) => stateReason === undefined || state === "closed", {
    error: "A reason can be given only when closing",
    path: ["stateReason"],
  });

export const issueRoutes = new Hono<ApiEnv>()
  .get("/:id", async (c) => c.json(await lookUp(restOf(c), issueRefOf(c))))
  .get("/:id/comments", (c) =>
    relayPage(c, `${issuePath(issueRefOf(c))}/comments`, {
      query: sinceQuery(c),
      underIssue: true,
      toItems: toComment,
    }),
  )
  .get("/:id/line-comments", (c) =>
    relayPage(c, `${pullPath(issueRefOf(c))}/comments`, {
      query: { sort: "created", direction: "asc" },
      underIssue: true,
      toItems: toLineComment,
    }),
  )
  .get("/:id/events", (c) =>
    relayPage(c, `${issuePath(issueRefOf(c))}/timeline`, {
      query: { exclude: "commented" },
      underIssue: true,
      toItems: toEvents,
    }),
  )
  .get("/:id/attachments", async (c) => {
    const ref = issueRefOf(c);
    const postId = queryValueOf(c, "comment", idSchema);
    const kind = queryValueOf(c, "kind", postKindSchema) ?? "comment";
    const { body_html: html } = await restOf(c).json<{ body_html?: string | null }>(
      postId ? `${POST_PATHS[kind](ref)}/${postId}` : issuePath(ref),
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
      `${issuePath(issueRefOf(c))}/comments`,
      { method: "POST", body: await bodyOf(c, newCommentSchema), underIssue: true },
    );
    return c.json(toComment(comment), 201);
  })
  .patch("/:id", async (c) => {
    const ref = issueRefOf(c);
    const rest = restOf(c);
    const { stateReason, ...patch } = await bodyOf(c, changeSchema);
    const issue = await rest.json<Schema<"issue">>(issuePath(ref), {
      method: "PATCH",
      body: { ...patch, state_reason: stateReason },
      underIssue: true,
    });
    return c.json(toIssue(issue, ref.repoId));
  });
