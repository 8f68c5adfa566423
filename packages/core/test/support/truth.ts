import { lineCommentsOf } from "@issue-client/stand-in/world/records";

import { ISSUE_EVENT_KINDS } from "../../src/contract/issue";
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

const idsAndBodies = (posts) => posts.map(({ id, body }) => ({ id, body })).sort(byId);

/** Each item's reviews, line comments, resolved conversations and events of the kinds that are shown. */
export function discussionsOnGitHub({ github }: Harness) {
  return github
    .repos()
    .flatMap(({ id }) => github.issues(id))
    .map((issue) => ({
      repoId: issue.repoId,
      number: issue.number,
      open: issue.state === "open",
      reviews: idsAndBodies(issue.reviews.filter(({ state }) => state !== "PENDING")),
      lineComments: idsAndBodies(lineCommentsOf(issue)),
      resolved: issue.conversations
        .flatMap(({ resolved, comments }) => (resolved ? comments[0].id : []))
        .sort(),
      events: issue.events
        .flatMap(({ event }) => (ISSUE_EVENT_KINDS.includes(event) ? event : []))
        .sort(),
    }))
    .sort(byKey);
}

export async function discussionsInCache(app: Harness) {
  return (await cachedThreads(app))
    .map(({ issue, reviews, lineComments, conversations, events }) => ({
      repoId: issue.repoId,
      number: issue.number,
      open: issue.state === "open",
      reviews: idsAndBodies(reviews),
      lineComments: idsAndBodies(lineComments),
      resolved: conversations.flatMap(({ id, resolved }) => (resolved ? id : [])).sort(),
      events: events.map(({ kind }) => kind).sort(),
    }))
    .sort(byKey);
}
