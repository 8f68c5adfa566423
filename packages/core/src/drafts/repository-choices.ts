import type { Repository } from "../contract/repository";
import { draftsOf } from "./drafts";
import type { Session } from "../session/client";
import { writeBlock } from "../actions/write-block";

/** The repositories that take new issues, most recently pushed to first. */
export function issueRepositories(repositories: Repository[]): Repository[] {
  const pushedAt = (repository: Repository) => Date.parse(repository.pushedAt ?? "") || 0;
  return repositories
    .filter((repository) => writeBlock(repository) === null)
    .sort((one, other) => pushedAt(other) - pushedAt(one));
}

/** Where a new issue goes until the user picks: to the latest draft's repository, if there is one. */
export function likelyRepositoryId(session: Session): number | undefined {
  const draft = draftsOf(session)
    .list()
    .find(({ kind }) => kind === "issue");
  if (draft) return draft.repoId;
  const { excludedRepoIds } = session.settings.get();
  const choices = issueRepositories(session.cache.repositories());
  return (choices.find(({ id }) => !excludedRepoIds.includes(id)) ?? choices[0])?.id;
}
