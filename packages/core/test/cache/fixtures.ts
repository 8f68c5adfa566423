import { openCache } from "../../src/cache/open-cache";
import { DEFAULT_SORT, ALL_SCOPES } from "../../src/filter/filter";
import { createMemoryStorage } from "../../src/storage/memory-storage";

export const VIEWER = "Viewer";
export const at = (minute) => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();

export const repository = (id, more = {}) => ({
  id,
  fullName: `acme/repo-${id}`,
  description: null,
  private: false,
  visibility: "public",
  archived: false,
  hasIssues: true,
  language: null,
  defaultBranch: "main",
  canPush: true,
  pushedAt: null,
  htmlUrl: `https://github.com/acme/repo-${id}`,
  ...more,
});

const authored = (minute) => ({
  authorLogin: "ada",
  authorAvatarUrl: null,
  authorAssociation: "NONE",
  body: "",
  reactions: {},
  createdAt: at(minute),
  updatedAt: at(minute),
});

export const issue = (number, more = {}) => ({
  ...authored(number),
  id: number,
  nodeId: `I_${number}`,
  repoId: 1,
  number,
  title: `Issue ${number}`,
  state: "open",
  stateReason: null,
  labels: [],
  assignees: [],
  milestone: null,
  type: null,
  commentCount: 0,
  isPullRequest: false,
  draft: false,
  locked: false,
  lockReason: null,
  closedAt: null,
  mergedAt: null,
  parent: null,
  subIssues: { total: 0, completed: 0 },
  dependencies: { blockedBy: 0, blocking: 0 },
  fields: [],
  ...more,
});

export const comment = (id, issueNumber, more = {}) => ({
  ...authored(id),
  id,
  issueNumber,
  hiddenReason: null,
  ...more,
});

export const review = (id, issueNumber, more = {}) =>
  comment(id, issueNumber, { verdict: "commented", ...more });

export const lineComment = (id, issueNumber, more = {}) =>
  comment(id, issueNumber, { reviewId: null, replyToId: null, anchor: null, ...more });

export const details = (more = {}) => ({
  facts: facts(),
  related: [],
  events: [],
  reviews: [],
  conversations: [],
  ...more,
});

export const facts = (more = {}) => ({
  nodeId: "I",
  linked: [],
  projects: [],
  blockedBy: [],
  blocking: [],
  headBranch: null,
  baseBranch: null,
  review: null,
  reviewedBy: [],
  approvedBy: [],
  changesRequestedBy: [],
  requestedUsers: [],
  requestedTeams: [],
  checkStatus: null,
  hasChecks: false,
  queued: false,
  commitIds: [],
  lastChanges: [],
  ...more,
});

export const ref = (number, repoId = 1) => ({ repoId, number });
export const labels = (...names) => names.map((name) => ({ name, color: "aabbcc" }));
export const text = (words, scopes = ALL_SCOPES) => ({ kind: "text", text: words, scopes });
export const name = (field, value, match = "exact") => ({
  kind: "name",
  field,
  name: value,
  match,
});
export const flag = (which) => ({ kind: "flag", flag: which });
export const not = (item) => ({ kind: "not", item });

/** Time passes whenever it is read, so that long work is paused and interleaved at many points. */
export function hastyClock(msPerReading = 1) {
  let now = 0;
  return { now: () => (now += msPerReading), after: () => () => {}, yield: async () => {} };
}

export function open(storage, clock = hastyClock()) {
  const userStore = storage.small("user");
  return openCache({ storage, prefix: "cache.", userStore, viewerLogin: VIEWER, clock });
}

/** Resolves when all writes, merges and upkeep are done, since here they need only microtasks. */
export const drained = () => new Promise((resolve) => setImmediate(resolve));

export async function cacheOf(issues, repositories = [repository(1), repository(2)]) {
  const storage = createMemoryStorage();
  const cache = open(storage);
  await cache.putRepositories(repositories);
  await cache.putIssues(issues);
  return { storage, cache };
}

export const refsOf = (results) =>
  Array.from({ length: results.length }, (_, position) => results.refAt(position));

export async function numbers(cache, filter, sort = DEFAULT_SORT) {
  const results = await cache.search(filter, sort);
  await results.finish();
  return refsOf(results).map(({ number }) => number);
}
