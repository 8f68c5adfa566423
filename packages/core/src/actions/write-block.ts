import type { Issue } from "../contract/issue";
import type { Repository } from "../contract/repository";

/**
 * Why `issue` takes no comment or, without one, why `repository` takes no new issue.
 * Null when it does.
 */
export function writeBlock(repository: Repository, issue?: Pick<Issue, "locked">): string | null {
  if (repository.archived) return "This repository is archived, so it is read-only.";
  if (!issue) return repository.hasIssues ? null : "Issues are turned off in this repository.";
  return issue.locked && !repository.canPush
    ? "This conversation is locked. Only collaborators can comment."
    : null;
}

/** Close and Reopen need push rights, and nobody can reopen a merged pull request. */
export function canChangeState(repository: Repository, issue: Pick<Issue, "mergedAt">): boolean {
  return repository.canPush && !repository.archived && issue.mergedAt === null;
}
