import type { IssueLink } from "../contract/issue";

const ITEM_ADDRESS =
  /^https?:\/\/(?:www\.)?github\.com\/([\w.-]+\/[\w.-]+)\/(?:issues|pull)\/([1-9]\d{0,9})(?:[/?#]\S*)?$/i;

/** The item at an address on GitHub. */
export function itemAt(address: string): IssueLink | undefined {
  const [, repoName, digits] = ITEM_ADDRESS.exec(address) ?? [];
  return repoName ? { repoName, number: Number(digits) } : undefined;
}
