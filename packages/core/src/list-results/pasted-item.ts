import type { IssueCache } from "../cache/cache";
import type { IssueLink } from "../contract/issue";

const ITEM_ADDRESS =
  /^https?:\/\/(?:www\.)?github\.com\/([\w.-]+\/[\w.-]+)\/(?:issues|pull)\/([1-9]\d{0,9})(?:[/?#]\S*)?$/i;

/** The item at an address on GitHub, unless the cache has it. */
export function uncachedItemAt(address: string, cache: IssueCache): IssueLink | undefined {
  const [, repoName, digits] = ITEM_ADDRESS.exec(address) ?? [];
  if (!repoName) return undefined;
  const number = Number(digits);
  const repository = cache.repositoryNamed(repoName);
  return repository && cache.digest({ repoId: repository.id, number })
    ? undefined
    : { repoName, number };
}
