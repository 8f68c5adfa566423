import type { IssueLink } from "../contract/issue";
import { anchorName } from "./anchors";
import { type Place, resolveAddress, websitePath } from "./place";

export type LinkTarget =
  | { kind: "anchor"; name: string }
  /** `url` is for when the issue is not cached. */
  | { kind: "issue"; issue: IssueLink; commentId?: number; url: string }
  | { kind: "external"; url: string };

const OPENABLE_SCHEMES = ["http:", "https:", "mailto:"];
const ISSUE_PATH = /^\/([^/]+\/[^/]+)\/(?:issues|pull)\/(\d{1,10})\/?$/;
/** A review comment and the like are not in the app, so their links stay with the website. */
const ISSUE_FRAGMENT = /^(?:|#top|#issue-\d+|#issuecomment-(\d+))$/;
const PULL_PATH = /^\/([^/]+\/[^/]+)\/(?:issues|pull)\/(\d+)(\/files|\/commits)?\/?$/;
const COMMIT_PATH = /^\/([^/]+\/[^/]+)\/(?:commit|pull\/\d+\/commits)\/([\da-f]{7,40})$/;

function decoded(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    // A lone `%` is part of the name.
    return fragment;
  }
}

/** Undefined for a link that must not open, such as a `javascript:` one. */
export function classifyLink(href: string, place: Place): LinkTarget | undefined {
  if (href.startsWith("#") && !href.startsWith("#issuecomment-")) {
    return { kind: "anchor", name: anchorName(decoded(href.slice(1))) };
  }
  const url = href.trim() === "" ? undefined : resolveAddress(href, place, "htmlUrl");
  if (!url || !OPENABLE_SCHEMES.includes(url.protocol)) return;

  const path = ISSUE_PATH.exec(websitePath(url) ?? "");
  const fragment = ISSUE_FRAGMENT.exec(url.hash);
  if (!path || !fragment) return { kind: "external", url: url.href };
  const issue = { repoName: path[1]!, number: Number(path[2]) };
  const commentId = fragment[1] === undefined ? undefined : Number(fragment[1]);
  return { kind: "issue", issue, commentId, url: url.href };
}

/** How the website abbreviates a bare address of an issue or a commit: `#7`, `acme/tool@1a2b3c4`. */
export function shortLabel(href: string, place: Place): string | undefined {
  const url = resolveAddress(href, place, "htmlUrl");
  const path = url && websitePath(url);
  if (!path) return;
  const isHere = (name: string) => name.toLowerCase() === place.repository.fullName.toLowerCase();

  const [, commitRepo, commit] = COMMIT_PATH.exec(path) ?? [];
  if (commitRepo) return (isHere(commitRepo) ? "" : `${commitRepo}@`) + commit!.slice(0, 7);

  const [, repoName, number, tab] = PULL_PATH.exec(path) ?? [];
  if (!repoName) return;
  const isComment = /^#(?:issuecomment-|issue-|discussion_r|r\d)/.test(url.hash);
  const isReview = url.hash.startsWith("#pullrequestreview-");
  const part = isComment ? "comment" : isReview ? "review" : tab?.slice(1);
  return `${isHere(repoName) ? "" : repoName}#${number}${part ? ` (${part})` : ""}`;
}
