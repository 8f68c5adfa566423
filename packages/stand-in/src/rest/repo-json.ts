import { hash, hexDigest } from "../hash";
import { isoTime } from "../time";
import type { Repo } from "../world/repo";
import { GITHUB, nodeId, type Site, withAssets } from "./site";
import { LONG_AGO, userJson } from "./user-json";

/** GitHub links each of these as `NAME_url`. */
const LINKED_PARTS = `archive assignees blobs branches collaborators comments commits compare
  contents contributors deployments downloads events forks git_commits git_refs git_tags hooks
  issue_comment issue_events issues keys labels languages merges milestones notifications pulls
  releases stargazers statuses subscribers subscription tags teams trees`.split(/\s+/);

export const repoUrl = (site: Site, repo: Repo) => `${site.api}/repos/${repo.name}`;

export function repoJson(site: Site, repo: Repo) {
  const { traits } = repo;
  const url = repoUrl(site, repo);
  const htmlUrl = `${GITHUB}/${repo.name}`;
  return {
    id: repo.id,
    node_id: nodeId("R", repo.id),
    name: repo.name.slice(repo.owner.length + 1),
    full_name: repo.name,
    owner: userJson(site, repo.owner),
    private: traits.private,
    visibility: traits.internal ? "internal" : traits.private ? "private" : "public",
    description: traits.description,
    language: traits.language,
    default_branch: traits.defaultBranch,
    archived: traits.archived,
    has_issues: traits.hasIssues,
    open_issues: repo.openCount(),
    open_issues_count: repo.openCount(),
    pushed_at: isoTime(repo.pushedAt),
    updated_at: isoTime(repo.pushedAt),
    created_at: LONG_AGO,
    permissions: {
      admin: repo.allows(site.login, "admin"),
      maintain: repo.allows(site.login, "maintain"),
      push: repo.allows(site.login, "push"),
      triage: repo.allows(site.login, "triage"),
      pull: true,
    },
    url,
    html_url: htmlUrl,
    ...Object.fromEntries(LINKED_PARTS.map((part) => [`${part}_url`, `${url}/${part}`])),
    clone_url: `${htmlUrl}.git`,
    git_url: `git://github.com/${repo.name}.git`,
    ssh_url: `git@github.com:${repo.name}.git`,
    svn_url: htmlUrl,
    mirror_url: null,
    homepage: null,
    license: null,
    fork: false,
    disabled: false,
    has_projects: true,
    has_wiki: false,
    has_pages: false,
    size: 0,
    forks: 0,
    forks_count: 0,
    watchers: 0,
    watchers_count: 0,
    stargazers_count: 0,
  };
}

export function labelJson(site: Site, repo: Repo, name: string) {
  const label = repo.label({ name });
  const url = `${repoUrl(site, repo)}/labels/${label.id}`;
  return {
    ...label,
    node_id: nodeId("LA", label.id),
    url,
    default: false,
    archived_at: null,
    archived_by: null,
  };
}

export function milestoneJson(site: Site, repo: Repo, title: string) {
  const { number, state, dueOn } = repo.milestone({ title });
  const { open, closed } = repo.progressOf(title);
  const id = hash(`${repo.id}/${title}`);
  const url = `${repoUrl(site, repo)}/milestones/${number}`;
  return {
    id,
    node_id: nodeId("MI", id),
    number,
    title,
    url,
    html_url: `${GITHUB}/${repo.name}/milestone/${number}`,
    labels_url: `${url}/labels`,
    description: null,
    creator: null,
    state,
    open_issues: open,
    closed_issues: closed,
    created_at: LONG_AGO,
    updated_at: LONG_AGO,
    closed_at: state === "closed" ? LONG_AGO : null,
    due_on: dueOn === null ? null : isoTime(dueOn),
  };
}

/** Above this size GitHub's JSON form leaves the content out. */
const BASE64_LIMIT = 1024 * 1024;

export function readmeJson(site: Site, repo: Repo, text: string) {
  const { readmePath: path, defaultBranch } = repo.traits;
  const bytes = new TextEncoder().encode(withAssets(site, text));
  const fits = bytes.length <= BASE64_LIMIT;
  const binary = fits ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join("") : "";
  const sha = hexDigest(text, 40);
  const links = {
    self: `${repoUrl(site, repo)}/contents/${path}?ref=${defaultBranch}`,
    git: `${repoUrl(site, repo)}/git/blobs/${sha}`,
    html: `${GITHUB}/${repo.name}/blob/${defaultBranch}/${path}`,
  };
  return {
    type: "file",
    name: path.slice(path.lastIndexOf("/") + 1),
    path,
    sha,
    size: bytes.length,
    encoding: fits ? "base64" : "none",
    content: btoa(binary).replace(/.{1,60}/g, "$&\n"),
    url: links.self,
    git_url: links.git,
    html_url: links.html,
    download_url: `${site.assets}/raw/${repo.name}/${defaultBranch}/${path}`,
    _links: links,
  };
}
