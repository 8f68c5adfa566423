import {
  repositorySchema,
  type Milestone,
  type Repository,
} from "@issue-client/core/contract/repository";

import type { Schema } from "./rest";

export function toRepository(repository: Schema<"repository">): Repository {
  const { data: visibility } = repositorySchema.shape.visibility.safeParse(repository.visibility);
  return {
    id: Number(repository.id),
    fullName: repository.full_name,
    description: repository.description,
    private: repository.private,
    visibility: visibility ?? (repository.private ? "private" : "public"),
    archived: repository.archived,
    hasIssues: repository.has_issues,
    language: repository.language,
    defaultBranch: repository.default_branch,
    canPush: repository.permissions?.push ?? false,
    pushedAt: repository.pushed_at,
    htmlUrl: repository.html_url,
  };
}

export function toMilestone(milestone: Schema<"milestone">): Milestone {
  return {
    number: milestone.number,
    title: milestone.title,
    state: milestone.state,
    // The form takes a day, and the API adds an hour that nobody chose.
    dueOn: milestone.due_on?.slice(0, 10) ?? null,
    openCount: milestone.open_issues,
    closedCount: milestone.closed_issues,
  };
}
