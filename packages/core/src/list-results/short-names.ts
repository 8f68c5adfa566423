import type { Repository } from "../contract/repository";
import { groupBy } from "../group-by";

const withoutOwner = (fullName: string) => fullName.slice(fullName.indexOf("/") + 1);

const namesakes = new WeakMap<Repository[], Map<string, Repository[]>>();

/** A repository's name without its owner, unless another of `repositories` has that name too. */
export function shortName(fullName: string, repositories: Repository[]): string {
  const byName =
    namesakes.get(repositories) ??
    groupBy(repositories, (it) => withoutOwner(it.fullName).toLowerCase());
  namesakes.set(repositories, byName);
  const name = withoutOwner(fullName);
  return byName.get(name.toLowerCase())?.length === 1 ? name : fullName;
}
