import { z } from "zod";

import {
  deviceCodeSchema,
  grantSchema,
  healthSchema,
  pollResultSchema,
  viewerSchema,
} from "../contract/auth";
import { detailsPageSchema, timelinePageSchema } from "../contract/details";
import { commentSchema, issueKey, issueSchema, labelSchema, personSchema } from "../contract/issue";
import {
  attachmentsSchema,
  issueLookupSchema,
  pageSchema,
  repositoryPageSchema,
} from "../contract/replies";
import { milestoneSchema, readmeSchema } from "../contract/repository";
import { lineCommentSchema } from "../contract/review";
import { emojiEntrySchema, statusSnapshotSchema } from "../contract/service";
import type { Api, Conditional, IssueListOptions, PostFeedOptions } from "./api";
import { ApiError } from "./error";
import { errorOf, type Call, type Reply, type Transport } from "./transport";

const teamPage = pageSchema(z.string());
const issuePage = pageSchema(issueSchema);
const commentPage = pageSchema(commentSchema);
const lineCommentPage = pageSchema(lineCommentSchema);
const milestonePage = pageSchema(milestoneSchema);
const personPage = pageSchema(personSchema);
const labelPage = pageSchema(labelSchema);
const detailsList = z.array(detailsPageSchema);
const timelinePageOrNull = timelinePageSchema.nullable();
const emojiList = z.array(emojiEntrySchema);

/** The token, the queue and the timeout are all the transport's business. */
export function createHttpApi(transport: Transport): Api {
  async function send(call: Call): Promise<Reply> {
    const reply = await transport(call);
    const error = errorOf(reply);
    if (error) throw error;
    return reply;
  }

  const ask = async <Data>(schema: z.ZodType<Data>, call: Call) => check(schema, await send(call));

  async function list<Data>(
    schema: z.ZodType<Data>,
    path: string,
    { etag, ...query }: IssueListOptions & PostFeedOptions = {},
  ): Promise<Conditional<Data>> {
    const reply = await send({ ...get(path), query, etag });
    if (reply.serverTime === null) throw unexpectedReply();
    return reply.status === 304
      ? { data: null, etag: etag ?? null, serverTime: reply.serverTime }
      : { data: check(schema, reply), etag: reply.etag, serverTime: reply.serverTime };
  }

  return {
    health: () => ask(healthSchema, noQuota(get("/health"))),
    startDeviceFlow: () => ask(deviceCodeSchema, noQuota(post("/auth/device"))),
    pollDeviceFlow: (deviceCode) =>
      ask(pollResultSchema, noQuota(post("/auth/poll", { deviceCode }))),
    refreshGrant: (refreshToken) =>
      ask(grantSchema, noQuota(post("/auth/refresh", { refreshToken }))),
    revokeToken: async () => void (await send(noQuota(post("/auth/revoke")))),
    viewer: () => ask(viewerSchema, get("/me")),
    teams: (options) => list(teamPage, "/me/teams", options),
    repositories: (options) => list(repositoryPageSchema, "/repos", options),
    issues: (repoId, options) => list(issuePage, `/repos/${repoId}/issues`, options),
    commentFeed: (repoId, options) => list(commentPage, `/repos/${repoId}/comments`, options),
    lineCommentFeed: (repoId, options) =>
      list(lineCommentPage, `/repos/${repoId}/line-comments`, options),
    collaborators: (repoId, options) => list(personPage, `/repos/${repoId}/collaborators`, options),
    labels: (repoId, options) => list(labelPage, `/repos/${repoId}/labels`, options),
    milestones: (repoId, options) => list(milestonePage, `/repos/${repoId}/milestones`, options),
    readme: (repoId) => ask(readmeSchema, get(`/repos/${repoId}/readme`)),
    issue: (ref) => ask(issueLookupSchema, get(`/issues/${issueKey(ref)}`)),
    comments: (ref, options) => list(commentPage, `/issues/${issueKey(ref)}/comments`, options),
    lineComments: (ref, options) =>
      list(lineCommentPage, `/issues/${issueKey(ref)}/line-comments`, options),
    attachments: (ref, comment, kind) =>
      ask(attachmentsSchema, {
        ...get(`/issues/${issueKey(ref)}/attachments`),
        query: { comment, kind },
      }),
    details: (request) => ask(detailsList, graphql(post("/details", request))),
    timeline: (request) => ask(timelinePageOrNull, graphql(post("/timeline", request))),
    createIssue: (issue) => ask(issueSchema, post("/issues", issue)),
    createComment: (ref, comment) =>
      ask(commentSchema, post(`/issues/${issueKey(ref)}/comments`, comment)),
    updateIssue: (ref, patch) =>
      ask(issueSchema, { ...post(`/issues/${issueKey(ref)}`, patch), method: "PATCH" }),
    emoji: (options) => list(emojiList, "/emoji", options),
    status: () => ask(statusSnapshotSchema, noQuota(get("/status"))),
  };
}

const get = (path: string): Call => ({ method: "GET", path, resource: "core" });
const post = (path: string, body?: unknown): Call => ({ ...get(path), method: "POST", body });
const graphql = (call: Call): Call => ({ ...call, resource: "graphql" });
const noQuota = (call: Call): Call => ({ ...call, resource: null });

function check<Data>(schema: z.ZodType<Data>, reply: Reply): Data {
  const checked = schema.safeParse(reply.json);
  if (!checked.success) throw unexpectedReply();
  return checked.data;
}

function unexpectedReply(): ApiError {
  return new ApiError({
    code: "upstream",
    message: "The server sent an answer that the app cannot read.",
  });
}
