import type { Repository } from "../contract/repository";
import type { NameCount } from "../search-index/names";
import type { Session } from "../session/client";
import type { NameField } from "../filter/filter";

/** What the meaning of a query depends on. */
export interface QueryContext {
  login: string;
  /** Epoch milliseconds. */
  now: number;
  /** The viewer's teams, each as `ORG/TEAM`. */
  teams(): string[];
  /** Most used first. */
  names(field: NameField): NameCount[];
  fieldNames(): string[];
  /** The full names of the repositories that are left out of sync, and so of every search. */
  excludedRepositories(): string[];
  /** Those in which an item of this number is cached. */
  repositoriesWithItem(number: number): Pick<Repository, "id" | "fullName">[];
  /** The one repository that the list is narrowed to, if any. */
  repositoryInView(): number | null;
  /** The milestone that `OWNER/NAME#N` stands for, if that repository is cached. */
  numberedMilestone(reference: string): NumberedMilestone | undefined;
}

export interface NumberedMilestone {
  repository: Pick<Repository, "id" | "fullName">;
  number: number;
  /** Undefined when the milestones that are stored have no such number. */
  title: string | undefined;
}

export type QuerySession = Pick<Session, "account" | "cache" | "clock" | "directory" | "settings">;

/** Reads names from the cache, so it needs `cache.ready`. */
export function queryContext(session: QuerySession): QueryContext {
  const { account, cache, clock, directory, settings } = session;
  return {
    login: account.login,
    now: clock.now(),
    teams: () => directory.teams(),
    fieldNames: () => cache.fieldNames(),
    names: (field) => cache.names(field),
    repositoriesWithItem: (number) =>
      cache.repositories().filter(({ id }) => cache.digest({ repoId: id, number })),
    repositoryInView: () => null,
    excludedRepositories: () =>
      settings.get().excludedRepoIds.flatMap((id) => cache.repository(id)?.fullName ?? []),
    numberedMilestone(reference) {
      const [, repoName = "", digits] = /^(.+)#(\d+)$/.exec(reference) ?? [];
      const repository = cache.repositoryNamed(repoName);
      if (!repository) return undefined;
      const number = Number(digits);
      const milestone = directory.milestones(repository.id).find((it) => it.number === number);
      return { repository, number, title: milestone?.title };
    },
  };
}
