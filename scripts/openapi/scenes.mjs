import { readAll } from "../../packages/core/src/api/pages.ts";
import { DEMO_TEAM } from "../../packages/stand-in/src/demo/cast.ts";
import { demoRepos } from "../../packages/stand-in/src/demo/repos.ts";
import { openRecordedApp } from "./exchanges.mjs";

const ISSUE = { repoId: 1, number: 1 };
const PULL = { repoId: 1, number: 2 };
const TRIAGE = { labels: ["bug"], assignees: ["helper"] };

/** One call for each operation of GitHub that the backend uses. */
export const CALLS = [
  (api) => api.viewer(),
  (api) => api.teams(),
  (api) => api.repositories(),
  (api) => api.emoji(),
  ...[
    "issues",
    "commentFeed",
    "lineCommentFeed",
    "collaborators",
    "labels",
    "milestones",
    "readme",
  ].map((route) => (api) => api[route](ISSUE.repoId)),
  ...["issue", "comments", "events"].map((route) => (api) => api[route](ISSUE)),
  (api) => api.lineComments(PULL),
  (api) => api.attachments(ISSUE, 1),
  ...["review", "line-comment"].map((kind) => (api) => api.attachments(PULL, 1, kind)),
  (api) => api.createIssue({ repoId: ISSUE.repoId, title: "Title", body: "Body", ...TRIAGE }),
  (api) => api.createComment(ISSUE, { body: "Comment" }),
  (api) => api.updateIssue(ISSUE, { state: "closed", stateReason: "not_planned", ...TRIAGE }),
  (api) => api.revokeToken(),
];

export function openSmallApp() {
  const posts = [{ id: 1, body: "Text" }];
  const issues = [{ comments: posts }, { reviews: posts, conversations: [{ comments: posts }] }];
  const tool = { name: "acme/tool", readme: "Text", collaborators: ["helper"], issues };
  return openRecordedApp({ repos: [tool, { name: "acme/other" }] });
}

/** Each makes the stand-in refuse some of the calls. */
const TROUBLES = [
  () => {},
  (github) => github.revokeTokens(),
  (github) => github.removeRepo(1),
  (github) => github.deleteIssue(1, 1),
  (github) => github.transferIssue(1, 1, 2),
  (github) => github.setRole(1, "pull"),
  (github) => github.setQuota(0),
  (github) => github.configure({ pointsPerMinute: 0, limitStatus: 429 }),
  ...[
    { hasIssues: false },
    { archived: true },
    { barrier: "sso" },
    { barrier: "organization", private: true },
    { collaborators: [] },
    { readme: null },
  ].map((traits) => (github) => github.editRepo(1, traits)),
];

/** Every call under every trouble. */
export async function exchangesInTrouble() {
  const all = [];
  for (const cause of TROUBLES) {
    const { api, github, exchanges } = openSmallApp();
    cause(github);
    for (const call of CALLS) await call(api).catch(() => {});
    all.push(...exchanges);
  }
  return all;
}

/** Every list of the demo to its end, for the variety of its replies. */
export async function exchangesOfTheDemo() {
  const { api, exchanges } = openRecordedApp({ repos: demoRepos(Date.now()), teams: [DEMO_TEAM] });
  const since = "2020-01-01T00:00:00Z";
  await api.teams();
  await api.emoji({ etag: (await api.emoji()).etag });
  for (const { id } of await readAll(api.repositories)) {
    await Promise.all([api.collaborators(id), api.labels(id), api.milestones(id), api.readme(id)]);
    await api.issues(id, { state: "open", pageSize: 25 });
    await api.commentFeed(id, { order: "newest" });
    await readAll((options) => api.lineCommentFeed(id, { since, ...options }));
    await readAll((options) => api.commentFeed(id, { since, ...options }));
    const issues = await readAll((options) => api.issues(id, { since, ...options }));
    for (const issue of issues.slice(0, 20)) {
      const [comment] = (await api.comments(issue)).data.items;
      await Promise.all([api.events(issue), api.issue(issue), api.attachments(issue, comment?.id)]);
      if (issue.isPullRequest) await api.lineComments(issue);
    }
  }
  return exchanges;
}
