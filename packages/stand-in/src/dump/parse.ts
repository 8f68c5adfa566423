import { z } from "zod";

import type { IssueSpec, LabelSpec, RepoSpec } from "../world/spec";
import { type Dumped, dumpSchema, writingSpec } from "./shapes";
import { awaitedReviewers, conversationSpecs, eventSpec, reviewSpec } from "./timeline";

function issueSpec(given: Dumped<"issues">): IssueSpec {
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
    draft: given.draft ?? false,
    locked: given.locked,
    lockReason: given.active_lock_reason,
    closedAt: given.closed_at,
    mergedAt: given.pull_request?.merged_at,
    commentCount: given.comments,
  };
}

function requireDistinct<Item>(what: string, items: Item[], key: keyof Item): void {
  const seen = new Set<unknown>();
  for (const { [key]: value } of items) {
    if (value !== undefined && seen.has(value)) {
      throw new Error(`two ${what} have the ${String(key)} ${value}`);
    }
    seen.add(value);
  }
}

type Entry = { issue_url: string } | { pull_request_url: string };

/** Gives the entries of an issue, by its number. */
function byIssue<Given extends Entry>(what: string, entries: Given[], issues: Dumped<"issues">[]) {
  const groups = new Map(issues.map(({ number }): [number, Given[]] => [number, []]));
  for (const given of entries) {
    const url = "issue_url" in given ? given.issue_url : given.pull_request_url;
    const number = Number(url.slice(url.lastIndexOf("/") + 1));
    const group = groups.get(number);
    if (!group) throw new Error(`${what} belongs to issue ${number}, which is not in the file`);
    group.push(given);
  }
  return (number: number) => groups.get(number)!;
}

const inOrderOfId = <Post extends { id?: number }>(posts: Post[]) =>
  posts.sort((a, b) => (a.id ?? 0) - (b.id ?? 0));

/** Turns lists in the shapes of GitHub's REST API into a repository. */
export function parseDump(json: unknown): RepoSpec {
  const result = dumpSchema.safeParse(json);
  if (!result.success) {
    const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
    throw new Error(`${z.core.toDotPath(path) || "top level"}: ${message}`);
  }
  const { repo, issues, comments, reviews, review_comments: lineComments, events } = result.data;
  requireDistinct("issues", issues, "number");
  requireDistinct("issues", issues, "id");
  requireDistinct("comments", comments, "id");
  requireDistinct("reviews", reviews, "id");
  requireDistinct("review comments", lineComments, "id");

  const commentsOf = byIssue("a comment", inOrderOfId(comments), issues);
  const reviewsOf = byIssue("a review", inOrderOfId(reviews), issues);
  const lineCommentsOf = byIssue("a review comment", inOrderOfId(lineComments), issues);
  const eventsOf = byIssue("an event", events, issues);

  function withThread(given: Dumped<"issues">): IssueSpec {
    const { number, user } = given;
    const owner = repo.slice(0, repo.indexOf("/"));
    const thread = {
      comments: commentsOf(number).map((each) => ({ ...writingSpec(each), body: each.body ?? "" })),
      reviews: reviewsOf(number).map(reviewSpec),
      conversations: conversationSpecs(lineCommentsOf(number)),
      events: eventsOf(number).map((each) => eventSpec(each, owner, user?.login ?? null)),
    };
    const isReviewed = thread.reviews.length + thread.conversations.length > 0;
    return {
      ...issueSpec(given),
      ...thread,
      isPullRequest: Boolean(given.pull_request) || isReviewed,
      facts: awaitedReviewers(thread.events, thread.reviews),
    };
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
    milestones: issues.flatMap(({ milestone }) =>
      milestone ? { ...milestone, dueOn: milestone.due_on } : [],
    ),
    collaborators: [...new Set([...members, ...assignees].map(({ login }) => login))],
    issues: issues.map(withThread),
  };
}
