import { z } from "zod";

import {
  type CommentSpec,
  type IssueSpec,
  type LabelSpec,
  REACTION_KINDS,
  type RepoSpec,
} from "../world/spec";

/** Also as databases and Python write it: a space before the hour, or no colon in the offset. */
const time = z
  .string()
  .overwrite((text) => text.replace(/^(\S{10}) /, "$1T").replace(/ ?([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true, error: "expected a time such as 2026-01-05T09:30:00Z" }));
const user = z.object({ login: z.string().min(1) });

const label = z.preprocess(
  (given) => (typeof given === "string" ? { name: given } : given),
  z.object({
    name: z.string().min(1),
    color: z.string().nullish(),
    description: z.string().nullish(),
  }),
);

const writing = z.object({
  id: z.int().positive().optional(),
  body: z.string().nullish(),
  user: user.nullish(),
  author_association: z.string().optional(),
  reactions: z
    .object(Object.fromEntries(REACTION_KINDS.map((kind) => [kind, z.int().optional()])))
    .nullish(),
  created_at: time.optional(),
  updated_at: time.optional(),
});

const issue = writing.extend({
  number: z.int().positive(),
  title: z.string(),
  state: z.enum(["open", "closed"]).optional(),
  state_reason: z.enum(["completed", "not_planned", "duplicate", "reopened"]).nullish(),
  labels: z.array(label).nullish(),
  assignees: z.array(user).nullish(),
  milestone: z.object({ title: z.string() }).nullish(),
  type: z.object({ name: z.string() }).nullish(),
  comments: z.int().nonnegative().optional(),
  locked: z.boolean().optional(),
  active_lock_reason: z.string().nullish(),
  draft: z.boolean().nullish(),
  pull_request: z.object({ merged_at: time.nullish() }).nullish(),
  closed_at: time.nullish(),
});

const comment = writing.extend({
  issue_url: z.string().regex(/\/\d+$/, "expected an address that ends in the issue's number"),
});

const dumpSchema = z.object({
  repo: z.string().regex(/^[\w-]+\/[\w.-]+$/, "expected OWNER/NAME"),
  issues: z.array(issue),
  comments: z.array(comment).default([]),
});

function writingSpec(given: z.infer<typeof writing>) {
  return {
    id: given.id,
    author: given.user?.login ?? null,
    association: given.author_association,
    reactions: given.reactions ?? undefined,
    createdAt: given.created_at,
    updatedAt: given.updated_at,
  };
}

function issueSpec(given: z.infer<typeof issue>, comments: CommentSpec[]): IssueSpec {
  return {
    ...writingSpec(given),
    number: given.number,
    title: given.title,
    body: given.body,
    state: given.state,
    stateReason: given.state_reason,
    labels: given.labels?.map(({ name }) => name),
    assignees: given.assignees?.map(({ login }) => login),
    milestone: given.milestone?.title,
    type: given.type?.name,
    isPullRequest: Boolean(given.pull_request),
    draft: given.draft ?? false,
    locked: given.locked,
    lockReason: given.active_lock_reason,
    closedAt: given.closed_at,
    mergedAt: given.pull_request?.merged_at,
    comments,
    commentCount: given.comments,
  };
}

function requireDistinct(what: string, values: (number | undefined)[]): void {
  const seen = new Set<number | undefined>();
  for (const value of values) {
    if (value !== undefined && seen.has(value)) throw new Error(`two ${what} ${value}`);
    seen.add(value);
  }
}

/** Turns `{ repo, issues, comments }`, in the shapes of GitHub's REST API, into a repository. */
export function parseDump(json: unknown): RepoSpec {
  const result = dumpSchema.safeParse(json);
  if (!result.success) {
    const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
    throw new Error(`${z.core.toDotPath(path) || "top level"}: ${message}`);
  }
  const { repo, issues, comments } = result.data;
  requireDistinct(
    "issues have the number",
    issues.map(({ number }) => number),
  );
  requireDistinct(
    "issues have the id",
    issues.map(({ id }) => id),
  );
  requireDistinct(
    "comments have the id",
    comments.map(({ id }) => id),
  );

  const threads = new Map(issues.map(({ number }): [number, CommentSpec[]] => [number, []]));
  for (const given of comments.sort((a, b) => (a.id ?? 0) - (b.id ?? 0))) {
    const number = Number(given.issue_url.slice(given.issue_url.lastIndexOf("/") + 1));
    const thread = threads.get(number);
    if (!thread) throw new Error(`a comment belongs to issue ${number}, which is not in the file`);
    thread.push({ ...writingSpec(given), body: given.body ?? "" });
  }

  const labels = issues.flatMap((given): LabelSpec[] =>
    (given.labels ?? []).map((each) => ({ ...each, color: each.color ?? undefined })),
  );
  const members = [...issues, ...comments]
    .filter((given) => ["OWNER", "MEMBER", "COLLABORATOR"].includes(given.author_association ?? ""))
    .flatMap((given) => given.user ?? []);
  const assignees = issues.flatMap((given) => given.assignees ?? []);
  return {
    name: repo,
    labels: [...new Map(labels.map((each) => [each.name, each])).values()],
    collaborators: [...new Set([...members, ...assignees].map(({ login }) => login))],
    issues: issues.map((given) => issueSpec(given, threads.get(given.number)!)),
  };
}
