import { hasErrorCode } from "../api/error";
import { readAll } from "../api/pages";
import type { Issue } from "../contract/issue";
import type { Session } from "../session/client";
import type { Attempt } from "./draft";
import { postId, type Post } from "./posts";

/** Discussions and hidden items take numbers too, so one 404 is not yet the end of the issues. */
const LONGEST_GAP = 5;
const MOST_LOOKUPS = 100;

export interface Unlisted {
  posts: Post[];
  /** GitHub has further posts, which it cannot be made to show yet. */
  hidesMore: boolean;
}

/** What a lagging list may have left out of `listed`. Looking an issue up by number has no lag. */
export function findUnlisted(
  session: Session,
  attempt: Attempt,
  listed: Post[],
): Promise<Unlisted> {
  return attempt.issueNumber === null
    ? lookUpNewIssues(session, attempt, listed.map(postId))
    : countComments(session, attempt.repoId, attempt.issueNumber);
}

async function lookUpNewIssues(
  { api }: Session,
  { repoId, lastNumber }: Attempt,
  listed: number[],
): Promise<Unlisted> {
  const posts: Issue[] = [];
  if (lastNumber === undefined) return { posts, hidesMore: false };
  let highest = Math.max(lastNumber, ...listed);
  let lookups = 0;
  for (let number = lastNumber + 1; number <= highest + LONGEST_GAP; number++) {
    if (listed.includes(number)) continue;
    if (++lookups > MOST_LOOKUPS) return { posts, hidesMore: true };
    const lookup = await api.issue({ repoId, number }).catch((error) => {
      if (!hasErrorCode(error, "not_found")) throw error;
    });
    if (lookup?.status === "found") posts.push(lookup.issue);
    // With issues turned off every number answers alike, taken or not.
    const isTaken = lookup && !(lookup.status === "deleted" && lookup.reason === "issues_off");
    if (isTaken) highest = Math.max(highest, number);
  }
  return { posts, hidesMore: false };
}

/** A comment's id cannot be guessed, but its issue counts it. */
async function countComments({ api }: Session, repoId: number, number: number): Promise<Unlisted> {
  const lookup = await api.issue({ repoId, number });
  const posts = await readAll((options) => api.comments({ repoId, number }, options));
  return {
    posts,
    hidesMore: lookup.status === "found" && lookup.issue.commentCount > posts.length,
  };
}
