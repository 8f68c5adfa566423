import { SECOND, toStamp } from "../time";
import type { CommentRecord, EventRecord, IssueRecord } from "./records";
import type { Repo } from "./repo";
import type { CommentSpec, EventSpec, IssueSpec } from "./spec";

/** Who writes whatever names no author. It is never the viewer, so that their writing is news. */
const SOMEONE = "sam-reporter";

const authorOf = (author: string | null | undefined) => (author === undefined ? SOMEONE : author);

function associationOf(repo: Repo, author: string | null): string {
  if (author === null) return "NONE";
  if (author === repo.owner) return "OWNER";
  const member = repo.allows(author, "push") || repo.traits.collaborators.includes(author);
  return member ? "MEMBER" : "NONE";
}

/** Fills in what a declaration leaves out. */
export class RecordBuilder {
  // Past 32 bits, as GitHub's ids are.
  private lastId = 5_000_000_000;

  comment(repo: Repo, issueNumber: number, given: string | CommentSpec, at: number): CommentRecord {
    const spec = typeof given === "string" ? { body: given } : given;
    const author = authorOf(spec.author);
    const createdAt = toStamp(spec.createdAt ?? at);
    return {
      id: this.id(spec.id),
      issueNumber,
      body: spec.body,
      author,
      association: spec.association ?? associationOf(repo, author),
      reactions: spec.reactions ?? {},
      hiddenReason: spec.hiddenReason ?? null,
      createdAt,
      updatedAt: toStamp(spec.updatedAt ?? createdAt),
    };
  }

  event(spec: EventSpec, at: number): EventRecord {
    const createdAt = toStamp(spec.createdAt ?? at);
    return { ...spec, id: this.id(), actor: authorOf(spec.actor), createdAt };
  }

  issue(repo: Repo, spec: IssueSpec, at: number, now: number): IssueRecord {
    const number = spec.number ?? repo.lastNumber + 1;
    if (repo.issues.has(number)) throw new Error(`${repo.name} has two issues numbered ${number}`);
    const author = authorOf(spec.author);
    const latest = toStamp(spec.updatedAt ?? now);
    const createdAt = toStamp(spec.createdAt ?? Math.min(at, latest));
    const comments = (spec.comments ?? []).map((comment, index) =>
      this.comment(repo, number, comment, Math.min(createdAt + (index + 1) * SECOND, latest)),
    );
    const lastWritten = Math.max(createdAt, comments.at(-1)?.createdAt ?? 0);
    const mergedAt = spec.mergedAt ? toStamp(spec.mergedAt) : null;
    const state = spec.state ?? (mergedAt || spec.closedAt ? "closed" : "open");
    const closedAt = state === "open" ? null : toStamp(spec.closedAt ?? mergedAt ?? lastWritten);
    const isPullRequest = spec.isPullRequest ?? (mergedAt !== null || spec.draft === true);
    const usualReason = state === "closed" && !isPullRequest ? "completed" : null;
    return {
      id: this.id(spec.id),
      repoId: repo.id,
      number,
      title: spec.title ?? `Issue ${number}`,
      body: spec.body ?? null,
      author,
      association: spec.association ?? associationOf(repo, author),
      state,
      stateReason: spec.stateReason === undefined ? usualReason : spec.stateReason,
      labels: repo.labelNames(spec.labels ?? []),
      assignees: spec.assignees ?? [],
      milestone: spec.milestone ?? null,
      type: spec.type ?? null,
      isPullRequest,
      draft: spec.draft ?? false,
      locked: spec.locked ?? false,
      lockReason: spec.lockReason ?? null,
      reactions: spec.reactions ?? {},
      parent: spec.parent ?? null,
      fields: spec.fields ?? [],
      createdAt,
      updatedAt: toStamp(spec.updatedAt ?? Math.max(lastWritten, closedAt ?? 0)),
      closedAt,
      mergedAt,
      comments,
      commentCount: spec.commentCount ?? comments.length,
      events: (spec.events ?? []).map((event) => this.event(event, createdAt)),
      facts: spec.facts ?? {},
    };
  }

  private id(given?: number): number {
    this.lastId = Math.max(this.lastId, given ?? this.lastId + 1);
    return given ?? this.lastId;
  }
}
