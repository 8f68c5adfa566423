import { hexDigest } from "../hash";
import type { CommentRecord, LineCommentRecord, ReviewRecord } from "../world/records";
import type { Repo } from "../world/repo";
import { pageUrl, writingJson } from "./issue-json";
import { repoUrl } from "./repo-json";
import { nodeId, type Site } from "./site";

function onPullJson(site: Site, repo: Repo, post: CommentRecord, url: string, anchor: string) {
  const pull = repo.issues.get(post.issueNumber)!;
  const page = `${pageUrl(repo, pull)}#${anchor}${post.id}`;
  const pullUrl = `${repoUrl(site, repo)}/pulls/${pull.number}`;
  return Object.assign(writingJson(site, post, url), {
    html_url: page,
    pull_request_url: pullUrl,
    commit_id: hexDigest(`head ${pull.id}`, 40),
    _links: { self: { href: url }, html: { href: page }, pull_request: { href: pullUrl } },
  });
}

export function reviewJson(site: Site, repo: Repo, review: ReviewRecord) {
  const url = `${repoUrl(site, repo)}/pulls/${review.issueNumber}/reviews/${review.id}`;
  const json = onPullJson(site, repo, review, url, "pullrequestreview-");
  return {
    ...json,
    node_id: nodeId("PRR", review.id),
    state: review.state,
    submitted_at: json.created_at,
  };
}

export function lineCommentJson(site: Site, repo: Repo, comment: LineCommentRecord) {
  const { path, line, startLine, side, diffHunk, outdated, comments } = comment.conversation;
  const url = `${repoUrl(site, repo)}/pulls/comments/${comment.id}`;
  const json = onPullJson(site, repo, comment, url, "discussion_r");
  return Object.assign(json, {
    node_id: nodeId("PRRC", comment.id),
    pull_request_review_id: comment.reviewId,
    in_reply_to_id: comments[0] === comment ? undefined : comments[0]!.id,
    original_commit_id: json.commit_id,
    path,
    diff_hunk: diffHunk,
    side,
    subject_type: line === null ? "file" : "line",
    line: outdated ? undefined : (line ?? 1),
    start_line: outdated ? null : startLine,
    original_line: line ?? 1,
    original_start_line: startLine,
  });
}
