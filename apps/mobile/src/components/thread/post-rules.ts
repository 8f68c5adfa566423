import type { Issue } from "@issue-client/core/contract/issue";
import { findMatches } from "@issue-client/core/text/fold";
import { isReply, postKey, type Post } from "@issue-client/core/thread/posts";

import type { MarkdownScope } from "@/components/markdown/scope";

/** A comment that a maintainer hid stays so until it is opened, or holds a match. */
export function isHidden(post: Post, opened: ReadonlySet<string>, terms: string[]): boolean {
  if (!isReply(post) || post.hiddenReason === null) return false;
  return !opened.has(postKey(post)) && findMatches(post.body, terms).length === 0;
}

export function scopeOf(
  { repoId, number }: Pick<Issue, "repoId" | "number">,
  post: Post,
  terms: string[],
): MarkdownScope {
  return { repoId, issueNumber: number, post: postKey(post), terms };
}
