import { isoTime } from "../time";
import type { CommentRecord, EventRecord } from "../world/records";
import type { Repo } from "../world/repo";
import { commentJson, issueJson } from "./issue-json";
import { repoJson, repoUrl } from "./repo-json";
import { nodeId, type Site } from "./site";
import { authorJson, userJson } from "./user-json";

function sourceJson(site: Site, repo: Repo, { source }: EventRecord) {
  const issue = source === undefined ? undefined : site.world.findIssue(repo, source);
  if (!issue) return { type: "issue" };
  const home = site.world.repoOf(issue);
  return {
    type: "issue",
    issue: { ...issueJson(site, home, issue), repository: repoJson(site, home) },
  };
}

function eventJson(site: Site, repo: Repo, event: EventRecord) {
  const createdAt = isoTime(event.createdAt);
  const common = {
    event: event.event,
    actor: authorJson(site, event.actor),
    created_at: createdAt,
  };
  if (event.event === "cross-referenced") {
    return { ...common, updated_at: createdAt, source: sourceJson(site, repo, event) };
  }
  const { label, assignee, milestone, commitId, reason = null } = event;
  const url = repoUrl(site, repo);
  return {
    ...common,
    id: event.id,
    node_id: nodeId("E", event.id),
    url: `${url}/issues/events/${event.id}`,
    commit_id: commitId ?? null,
    commit_url: commitId ? `${url}/commits/${commitId}` : null,
    performed_via_github_app: null,
    label: label && { name: label, color: repo.labels.get(label.toLowerCase())?.color ?? "ededed" },
    assignee: assignee && userJson(site, assignee),
    milestone: milestone && { title: milestone },
    rename: event.rename,
    state_reason: event.event === "closed" || event.event === "reopened" ? reason : undefined,
    lock_reason: event.event === "locked" ? reason : undefined,
  };
}

export function timelineJson(site: Site, repo: Repo, entry: EventRecord | CommentRecord) {
  if ("event" in entry) return eventJson(site, repo, entry);
  const comment = commentJson(site, repo, entry);
  return { ...comment, event: "commented", actor: comment.user };
}
