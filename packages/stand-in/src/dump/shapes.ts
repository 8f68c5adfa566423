import { z } from "zod";

import { REACTION_KINDS, REVIEW_STATES } from "../world/spec";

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

const milestone = z.object({
  title: z.string(),
  number: z.int().positive().optional(),
  state: z.enum(["open", "closed"]).optional(),
  due_on: time.nullish(),
});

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
  milestone: milestone.nullish(),
  type: z.object({ name: z.string() }).nullish(),
  comments: z.int().nonnegative().optional(),
  locked: z.boolean().optional(),
  active_lock_reason: z.string().nullish(),
  draft: z.boolean().nullish(),
  pull_request: z.object({ merged_at: time.nullish() }).nullish(),
  closed_at: time.nullish(),
});

const itemUrl = z.string().regex(/\/\d+$/, "expected an address that ends in the issue's number");

const comment = writing.extend({ issue_url: itemUrl });

const review = writing.extend({
  pull_request_url: itemUrl,
  // A timeline gives it in lower case.
  state: z.string().toUpperCase().pipe(z.enum(REVIEW_STATES)).optional(),
  submitted_at: time.nullish(),
});

const lineNumber = z.int().nonnegative().nullish();

const lineComment = writing.extend({
  pull_request_url: itemUrl,
  pull_request_review_id: z.int().nullish(),
  in_reply_to_id: z.int().nullish(),
  path: z.string().optional(),
  diff_hunk: z.string().optional(),
  side: z.enum(["LEFT", "RIGHT"]).nullish(),
  subject_type: z.string().nullish(),
  line: lineNumber,
  start_line: lineNumber,
  original_line: lineNumber,
  original_start_line: lineNumber,
});

const event = z.object({
  issue_url: itemUrl,
  event: z.string(),
  actor: user.nullish(),
  created_at: time.nullish(),
  label: label.nullish(),
  assignee: user.nullish(),
  milestone: z.object({ title: z.string() }).nullish(),
  rename: z.object({ from: z.string(), to: z.string() }).nullish(),
  state_reason: z.string().nullish(),
  lock_reason: z.string().nullish(),
  commit_id: z.string().nullish(),
  requested_reviewer: user.nullish(),
  requested_team: z.object({ slug: z.string() }).nullish(),
  dismissed_review: z.object({ dismissal_message: z.string().nullish() }).nullish(),
  source: z.object({ issue: z.object({ url: itemUrl }).partial().nullish() }).nullish(),
  // A commit has these in place of an id, an actor and a time.
  sha: z.string().optional(),
  message: z.string().optional(),
  committer: z.object({ date: time.optional() }).nullish(),
});

export const dumpSchema = z.object({
  repo: z.string().regex(/^[\w-]+\/[\w.-]+$/, "expected OWNER/NAME"),
  issues: z.array(issue),
  comments: z.array(comment).default([]),
  reviews: z.array(review).default([]),
  review_comments: z.array(lineComment).default([]),
  events: z.array(event).default([]),
});

/** An element of one of a dump's lists. */
export type Dumped<List extends Exclude<keyof Dump, "repo">> = Dump[List][number];
type Dump = z.infer<typeof dumpSchema>;

export function writingSpec(given: z.infer<typeof writing>) {
  return {
    id: given.id,
    author: given.user?.login ?? null,
    association: given.author_association,
    reactions: given.reactions ?? undefined,
    createdAt: given.created_at,
    updatedAt: given.updated_at,
  };
}
