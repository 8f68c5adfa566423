import { GITHUB, nodeId, type Site, userId } from "./site";

export const avatarUrl = (site: Site, login: string) =>
  `${site.assets}/avatars/${encodeURIComponent(login)}.svg`;

export function userJson(site: Site, login: string) {
  const id = userId(login);
  const segment = encodeURIComponent(login);
  const url = `${site.api}/users/${segment}`;
  return {
    login,
    id,
    node_id: nodeId("U", id),
    avatar_url: avatarUrl(site, login),
    gravatar_id: "",
    url,
    html_url: `${GITHUB}/${segment}`,
    followers_url: `${url}/followers`,
    following_url: `${url}/following{/other_user}`,
    gists_url: `${url}/gists{/gist_id}`,
    starred_url: `${url}/starred{/owner}{/repo}`,
    subscriptions_url: `${url}/subscriptions`,
    organizations_url: `${url}/orgs`,
    repos_url: `${url}/repos`,
    events_url: `${url}/events{/privacy}`,
    received_events_url: `${url}/received_events`,
    type: login.endsWith("[bot]") ? "Bot" : "User",
    site_admin: false,
  };
}

export const authorJson = (site: Site, login: string | null) =>
  login === null ? null : userJson(site, login);

/** For dates that nothing depends on. */
export const LONG_AGO = "2019-03-04T09:00:00Z";

/** What the profiles of a user and of an organisation share. */
const PROFILE = {
  public_repos: 0,
  public_gists: 0,
  followers: 0,
  following: 0,
  created_at: LONG_AGO,
  updated_at: LONG_AGO,
};

export const viewerJson = (site: Site) => ({
  ...userJson(site, site.login),
  ...PROFILE,
  name: null,
  company: null,
  blog: "",
  location: null,
  email: null,
  hireable: null,
  bio: null,
});

export function teamJson(site: Site, team: string) {
  const [organization = "", slug = ""] = team.split("/");
  const id = userId(team);
  const url = `${site.api}/orgs/${organization}`;
  return {
    id,
    node_id: nodeId("T", id),
    name: slug,
    slug,
    description: null,
    type: "organization",
    permission: "pull",
    url: `${url}/teams/${slug}`,
    html_url: `${GITHUB}/orgs/${organization}/teams/${slug}`,
    members_url: `${url}/teams/${slug}/members{/member}`,
    repositories_url: `${url}/teams/${slug}/repos`,
    members_count: 1,
    repos_count: 0,
    created_at: LONG_AGO,
    updated_at: LONG_AGO,
    organization: {
      ...userJson(site, organization),
      ...PROFILE,
      type: "Organization",
      url,
      hooks_url: `${url}/hooks`,
      issues_url: `${url}/issues`,
      members_url: `${url}/members{/member}`,
      public_members_url: `${url}/public_members{/member}`,
      description: null,
      has_organization_projects: true,
      has_repository_projects: true,
      archived_at: null,
    },
  };
}
