import type { Harness } from "./harness";

const byKey = (a, b) => a.repoId - b.repoId || a.number - b.number;
const byId = (a, b) => a.id - b.id;

/** Every issue and comment that the stand-in shows this account, in a form fit for comparing. */
export function onGitHub({ github }: Harness, repoIds?: number[]) {
  const ids =
    repoIds ??
    github.repos().flatMap(({ id, roles }) => (roles.get(github.viewer) === "none" ? [] : id));
  return ids
    .flatMap((repoId) => github.issues(repoId))
    .map((issue) => ({
      repoId: issue.repoId,
      number: issue.number,
      title: issue.title,
      body: issue.body ?? "",
      state: issue.state,
      labels: [...issue.labels].sort(),
      updatedAt: issue.updatedAt,
      commentCount: issue.commentCount,
      comments: issue.comments.map(({ id, body }) => ({ id, body })).sort(byId),
    }))
    .sort(byKey);
}

export async function cachedThreads({ cache }: Harness, repoIds?: number[]) {
  await cache.ready;
  const threads = [];
  for (const repoId of repoIds ?? cache.repositories().map(({ id }) => id)) {
    for (const ref of await cache.digests(repoId)) threads.push(await cache.thread(ref));
  }
  return threads.filter((thread) => thread !== undefined);
}

/** The same as `onGitHub`, read from the cache. */
export async function inCache(app: Harness, repoIds?: number[]) {
  return (await cachedThreads(app, repoIds))
    .map(({ issue, comments }) => ({
      repoId: issue.repoId,
      number: issue.number,
      title: issue.title,
      body: issue.body,
      state: issue.state,
      labels: issue.labels.map(({ name }) => name).sort(),
      updatedAt: Date.parse(issue.updatedAt),
      commentCount: issue.commentCount,
      comments: comments.map(({ id, body }) => ({ id, body })).sort(byId),
    }))
    .sort(byKey);
}
