import type { SearchResults } from "../search-index/search";
import { issueKey, type IssueRef } from "../contract/issue";

export function sameIssue(a: IssueRef, b: IssueRef): boolean {
  return a.number === b.number && a.repoId === b.repoId;
}

/** The first `size` matches, or as many as are known. */
export function firstRefs(results: SearchResults, size: number): IssueRef[] {
  return Array.from({ length: Math.min(size, results.length) }, (_, at) => results.refAt(at));
}

/** Puts the `kept` rows of `shown` that `next` lacks back where they were. */
export function withKept(next: IssueRef[], shown: IssueRef[], kept: Set<string>): IssueRef[] {
  if (kept.size === 0) return next;
  const present = new Set(next.map(issueKey));
  const merged = [...next];
  shown.forEach((ref, at) => {
    const key = issueKey(ref);
    if (kept.has(key) && !present.has(key)) merged.splice(at, 0, ref);
  });
  return merged;
}

/** Whether showing `next` would leave every row of `shown` where it is. */
export function movesNothing(shown: IssueRef[], next: IssueRef[]): boolean {
  return shown.length <= next.length && shown.every((ref, at) => sameIssue(ref, next[at]!));
}
