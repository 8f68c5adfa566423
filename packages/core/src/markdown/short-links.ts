import { decoded, isHere, type Place, resolveAddress, websitePath } from "./place";

const ITEM = /^(?:issues|pull)\/(\d+)(?:\/(files|commits))?\/?$/;
const COMMIT = /^(?:commit|pull\/\d+\/commits)\/([\da-f]{7,40})$/;
const COMPARISON = /^compare\/(.+\.\..+)$/;
const FILE = /^(?:blob|blame)\/[^/]+\/(.+)$/;
const LINES = /^#L\d+(?:C\d+)?(?:-L\d+(?:C\d+)?)?$/;
const COMMENT = /^#(?:issuecomment-|issue-|commitcomment-|discussion_r|r\d)/;

export const shortCommitId = (id: string) => id.slice(0, 7);

/**
 * How the website abbreviates a bare address: `#7`, `acme/tool@1a2b3c4`, `v1...v2`,
 * `src/a.c#L10-L12`.
 */
export function shortLabel(href: string, place: Place): string | undefined {
  // Parsing an address is slow on a phone.
  const url = /github\.com/i.test(href) ? resolveAddress(href, place, "htmlUrl") : undefined;
  const [, repoName, path = ""] =
    /^\/([^/]+\/[^/]+)\/(.+)$/.exec((url && websitePath(url)) ?? "") ?? [];
  if (!url || !repoName) return;
  const elsewhere = (joiner: string) => (isHere(repoName, place) ? "" : repoName + joiner);
  const withPart = (label: string, tab?: string) => {
    const isReview = url.hash.startsWith("#pullrequestreview-");
    const part = COMMENT.test(url.hash) ? "comment" : isReview ? "review" : tab;
    return part ? `${label} (${part})` : label;
  };

  const [, number, tab] = ITEM.exec(path) ?? [];
  if (number) return withPart(`${elsewhere("")}#${number}`, tab);
  const commit = COMMIT.exec(path)?.[1];
  if (commit) return withPart(elsewhere("@") + shortCommitId(commit));
  const range = COMPARISON.exec(path)?.[1];
  if (range) return elsewhere("@") + decoded(range).replace(/\b[\da-f]{40}\b/g, shortCommitId);
  const file = LINES.test(url.hash) && FILE.exec(path)?.[1];
  if (file) return elsewhere("/") + decoded(file) + url.hash;
}
