import type { NameField } from "../filter/filter";
import { foldTerm } from "../text/fold";
import type { QueryContext } from "./context";

/** Says that nothing which is searched has a name, and why where that is known. */
export function absenceNotice(
  noun: string,
  name: string,
  context: QueryContext,
  field?: NameField,
): string {
  const excluded = context.excludedRepositories();
  if (excluded.length === 0) return `Nothing cached has the ${noun} “${name}”.`;

  const wanted = foldTerm(name);
  const isNamed = (fullName: string) => `/${foldTerm(fullName)}`.endsWith(`/${wanted}`);
  const isOwned = (fullName: string) => foldTerm(fullName).startsWith(`${wanted}/`);
  const repository = field === "repo" && excluded.find(isNamed);
  if (repository) return exclusionNotice(repository);
  if (field === "owner" && excluded.some(isOwned)) {
    return `The repositories of ${name} are left out of sync, so they are not searched.`;
  }
  return `Nothing in the synced repositories has the ${noun} “${name}”.`;
}

export const exclusionNotice = (fullName: string): string =>
  `${fullName} is left out of sync, so it is not searched.`;
