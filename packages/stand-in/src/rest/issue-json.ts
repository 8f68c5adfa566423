import { html } from "hono/html";

import { signedAttachmentUrls } from "../assets/attachments";
import { hash } from "../hash";
import { isoTime } from "../time";
import type { CommentRecord, IssueRecord } from "../world/records";
import type { Repo } from "../world/repo";
import { type IssueAddress, type IssueField, REACTION_KINDS } from "../world/spec";
import { labelJson, milestoneJson, repoUrl } from "./repo-json";
import { GITHUB, nodeId, type Site, withAssets } from "./site";
import { authorJson, userJson } from "./user-json";

const optionalTime = (stamp: number | null) => (stamp === null ? null : isoTime(stamp));

export const issueNodeId = (issue: IssueRecord) =>
  nodeId(issue.isPullRequest ? "PR" : "I", issue.id);

export const pageUrl = (repo: Repo, issue: IssueRecord) =>
  `${GITHUB}/${repo.name}/${issue.isPullRequest ? "pull" : "issues"}/${issue.number}`;

/** No Markdown is rendered: callers want only the signed addresses of the images. */
function bodyHtml(site: Site, body: string): string {
  const images = signedAttachmentUrls(body, site.assets, site.now).map(
    (url) => html`<a target="_blank" href="${url}"><img src="${url}" alt="Image" /></a>`,
  );
  return String(
    html`<p dir="auto">${body}</p>
      ${images}`,
  );
}

export function writingJson(site: Site, writing: IssueRecord | CommentRecord, url: string) {
  const body = writing.body === null ? null : withAssets(site, writing.body);
  const reactions: Record<string, string | number> = { url: `${url}/reactions` };
  let total = 0;
  for (const kind of REACTION_KINDS) total += reactions[kind] = writing.reactions[kind] ?? 0;
  reactions.total_count = total;
  return {
    id: writing.id,
    url,
    user: authorJson(site, writing.author),
    author_association: writing.association,
    body,
    body_html: site.rendered ? bodyHtml(site, body ?? "") : undefined,
    reactions,
    performed_via_github_app: null,
    created_at: isoTime(writing.createdAt),
    updated_at: isoTime(writing.updatedAt),
  };
}

function typeJson(name: string) {
  return { id: hash(name), node_id: nodeId("IT", hash(name)), name, description: null };
}

function fieldJson({ name, value }: IssueField) {
  const field = {
    issue_field_id: hash(name),
    issue_field_name: name,
    node_id: nodeId("IFV", hash(name)),
  };
  if (!Array.isArray(value)) {
    return { ...field, data_type: typeof value === "number" ? "number" : "text", value };
  }
  const options = value.map((option) => ({ id: hash(option), name: option, color: "gray" }));
  return { ...field, data_type: "multi_select", value: null, multi_select_options: options };
}

function relationsJson(site: Site, repo: Repo, issue: IssueRecord) {
  const children = repo.childrenOf(issue);
  const completed = children.filter((child) => child.state === "closed").length;
  const count = (addresses?: IssueAddress[]) => {
    const others = site.world.findIssues(repo, addresses);
    return { all: others.length, open: others.filter((other) => other.state === "open").length };
  };
  const blockedBy = count(issue.facts.blockedBy);
  const blocking = count(issue.facts.blocking);
  return {
    parent_issue_url:
      issue.parent === null ? undefined : `${repoUrl(site, repo)}/issues/${issue.parent}`,
    sub_issues_summary: {
      total: children.length,
      completed,
      percent_completed: Math.floor((100 * completed) / Math.max(1, children.length)),
    },
    issue_dependencies_summary: {
      blocked_by: blockedBy.open,
      total_blocked_by: blockedBy.all,
      blocking: blocking.open,
      total_blocking: blocking.all,
    },
    issue_field_values: issue.fields.map(fieldJson),
  };
}

function pullJson(site: Site, repo: Repo, issue: IssueRecord) {
  const page = pageUrl(repo, issue);
  return {
    draft: issue.draft,
    pull_request: {
      url: `${repoUrl(site, repo)}/pulls/${issue.number}`,
      html_url: page,
      diff_url: `${page}.diff`,
      patch_url: `${page}.patch`,
      merged_at: optionalTime(issue.mergedAt),
    },
  };
}

export function issueJson(site: Site, repo: Repo, issue: IssueRecord) {
  const url = `${repoUrl(site, repo)}/issues/${issue.number}`;
  const own = {
    node_id: issueNodeId(issue),
    number: issue.number,
    title: issue.title,
    state: issue.state,
    state_reason: issue.stateReason,
    labels: issue.labels.map((name) => labelJson(site, repo, name)),
    assignees: issue.assignees.map((login) => userJson(site, login)),
    milestone: issue.milestone === null ? null : milestoneJson(site, repo, issue.milestone),
    type: issue.type === null ? null : typeJson(issue.type),
    locked: issue.locked,
    active_lock_reason: issue.locked ? issue.lockReason : null,
    comments: issue.commentCount,
    closed_at: optionalTime(issue.closedAt),
    html_url: pageUrl(repo, issue),
    repository_url: repoUrl(site, repo),
    labels_url: `${url}/labels{/name}`,
    comments_url: `${url}/comments`,
    events_url: `${url}/events`,
    timeline_url: `${url}/timeline`,
  };
  const kind = issue.isPullRequest ? pullJson(site, repo, issue) : relationsJson(site, repo, issue);
  return Object.assign(writingJson(site, issue, url), own, kind);
}

export function commentJson(site: Site, repo: Repo, comment: CommentRecord) {
  const issues = `${repoUrl(site, repo)}/issues`;
  const issue = repo.issues.get(comment.issueNumber)!;
  return Object.assign(writingJson(site, comment, `${issues}/comments/${comment.id}`), {
    node_id: nodeId("IC", comment.id),
    html_url: `${pageUrl(repo, issue)}#issuecomment-${comment.id}`,
    issue_url: `${issues}/${issue.number}`,
    minimized: comment.hiddenReason === null ? null : { reason: comment.hiddenReason },
  });
}
