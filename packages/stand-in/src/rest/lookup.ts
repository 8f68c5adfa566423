import type { Grant } from "../auth/tokens";
import { API_PATH, originOf, WEB_PATH } from "../paths";
import type { IssueRecord } from "../world/records";
import type { Repo } from "../world/repo";
import { type ApiContext, grantOf } from "./gate";
import { moved, notFound, refusal } from "./refusal";

export function canRead(repo: Repo, { login, scopes }: Grant): boolean {
  return repo.allows(login, "pull") && (!repo.traits.private || scopes.includes("repo"));
}

/** An organisation's restriction hides its private data only; single sign-on hides all. */
export function isBarred({ traits }: Repo): boolean {
  return traits.barrier === "sso" || (traits.barrier === "organization" && traits.private);
}

function barrierRefusal(c: ApiContext, repo: Repo) {
  if (repo.traits.barrier === "organization") {
    return refusal(
      403,
      `Although you appear to have the correct authorization credentials, the \`${repo.owner}\` organization has enabled OAuth App access restrictions, meaning that data access to third-parties is limited.`,
    );
  }
  const url = `${originOf(c)}${WEB_PATH}/orgs/${repo.owner}/sso`;
  return refusal(403, "Resource protected by organization SAML enforcement.", {
    headers: { "x-github-sso": `required; url=${url}` },
  });
}

/** The same request, addressed to another repository and perhaps another issue. */
function redirect(c: ApiContext, repoId: number, number?: number) {
  const url = new URL(c.req.url);
  const rest = url.pathname
    .slice(API_PATH.length)
    .replace(/^\/(repositories|repos\/[^/]+)\/[^/]+/, "");
  const path = number === undefined ? rest : rest.replace(/\d+/, `${number}`);
  return moved(c.req.method, `${url.origin}${API_PATH}/repositories/${repoId}${path}${url.search}`);
}

export function requestedRepo(c: ApiContext): Repo {
  const grant = grantOf(c);
  const id = c.req.param("repoId");
  const name = `${c.req.param("owner")}/${c.req.param("name")}`;
  const repo = c.env.world.findRepo(id === undefined ? name : Number(id));
  if (!repo || !canRead(repo, grant)) throw notFound();
  if (id === undefined && name.toLowerCase() !== repo.name.toLowerCase())
    throw redirect(c, repo.id);
  if (isBarred(repo) || (repo.traits.barrier && c.req.method !== "GET"))
    throw barrierRefusal(c, repo);
  return repo;
}

export function requestedIssue(c: ApiContext): { repo: Repo; issue: IssueRecord } {
  const { world } = c.env;
  const repo = requestedRepo(c);
  const number = Number(c.req.param("number"));
  const issue = repo.issues.get(number);
  if (issue && !issue.isPullRequest) requireIssues(repo);
  if (issue) return { repo, issue };

  const movedId = repo.departed.get(number);
  if (movedId === null) throw refusal(410, "This issue was deleted");
  const transferred = movedId === undefined ? undefined : world.issuesById.get(movedId);
  if (!transferred || !canRead(world.repoOf(transferred), grantOf(c))) throw notFound();
  throw redirect(c, transferred.repoId, transferred.number);
}

export function requireIssues(repo: Repo): void {
  if (!repo.traits.hasIssues) throw refusal(410, "Issues are disabled for this repo");
}
