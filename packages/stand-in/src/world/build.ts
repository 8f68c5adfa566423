import { SECOND, toStamp } from "../time";
import type {
  CommentRecord,
  ConversationRecord,
  EventRecord,
  IssueRecord,
  LineCommentRecord,
  ReviewRecord,
} from "./records";
import type { Repo } from "./repo";
import {
  type CommentSpec,
  type ConversationSpec,
  type EventSpec,
  type IssueSpec,
  type LineCommentSpec,
  postSpec,
  type ReviewSpec,
} from "./spec";

/** Who writes whatever names no author. It is never the viewer, so that their writing is news. */
const SOMEONE = "sam-reporter";

const authorOf = (author: string | null | undefined) => (author === undefined ? SOMEONE : author);

function associationOf(repo: Repo, author: string | null): string {
  if (author === null) return "NONE";
  if (author === repo.owner) return "OWNER";
  const member = repo.allows(author, "push") || repo.traits.collaborators.includes(author);
  return member ? "MEMBER" : "NONE";
}

/** Past 32 bits, as GitHub's ids are. */
const FIRST_ID = 5_000_000_000;

/** Fills in what a declaration leaves out. */
export class RecordBuilder {
  /** As on GitHub, posts of different kinds may have the same id. */
  private readonly lastIds = { other: FIRST_ID, review: FIRST_ID, lineComment: FIRST_ID };

  comment(repo: Repo, issueNumber: number, given: string | CommentSpec, at: number): CommentRecord {
    const spec = postSpec(given);
    return this.post(repo, issueNumber, { ...spec, id: this.id(spec.id) }, at);
  }

  review(repo: Repo, issueNumber: number, spec: ReviewSpec, at: number): ReviewRecord {
    const { body = "", state = "COMMENTED" } = spec;
    const id = this.id(spec.id, "review");
    return Object.assign(this.post(repo, issueNumber, { ...spec, body, id }, at), { state });
  }

  /** It joins the end of the conversation. */
  lineComment(
    repo: Repo,
    issueNumber: number,
    conversation: ConversationRecord,
    given: string | LineCommentSpec,
    at: number,
  ): LineCommentRecord {
    const spec = postSpec(given);
    const id = this.id(spec.id, "lineComment");
    const post = this.post(repo, issueNumber, { ...spec, id }, at);
    const comment = Object.assign(post, { reviewId: spec.reviewId ?? null, conversation });
    conversation.comments.push(comment);
    return comment;
  }

  conversation(repo: Repo, issueNumber: number, spec: ConversationSpec, at: number) {
    const conversation: ConversationRecord = {
      path: spec.path ?? "README.md",
      line: spec.line === undefined ? 1 : spec.line,
      startLine: spec.startLine ?? null,
      side: spec.side ?? "RIGHT",
      diffHunk: spec.diffHunk ?? "@@ -1 +1 @@\n-Before\n+After",
      resolved: spec.resolved ?? false,
      outdated: spec.outdated ?? false,
      comments: [],
    };
    for (const given of spec.comments) this.lineComment(repo, issueNumber, conversation, given, at);
    return conversation;
  }

  private post(
    repo: Repo,
    issueNumber: number,
    spec: CommentSpec & { id: number },
    at: number,
  ): CommentRecord {
    const author = authorOf(spec.author);
    const createdAt = toStamp(spec.createdAt ?? at);
    return {
      id: spec.id,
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
    const reviews = (spec.reviews ?? []).map((each) => this.review(repo, number, each, createdAt));
    const conversations = (spec.conversations ?? []).map((each) =>
      this.conversation(repo, number, each, createdAt),
    );
    const lastWritten = Math.max(
      createdAt,
      ...[comments, reviews, ...conversations.map((each) => each.comments)].map(
        (posts) => posts.at(-1)?.createdAt ?? 0,
      ),
    );
    const mergedAt = spec.mergedAt ? toStamp(spec.mergedAt) : null;
    const state = spec.state ?? (mergedAt || spec.closedAt ? "closed" : "open");
    const closedAt = state === "open" ? null : toStamp(spec.closedAt ?? mergedAt ?? lastWritten);
    const isPullRequest =
      spec.isPullRequest ??
      (mergedAt !== null || spec.draft === true || reviews.length + conversations.length > 0);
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
      reviews,
      conversations,
      facts: spec.facts ?? {},
    };
  }

  private id(given?: number, kind: keyof typeof this.lastIds = "other"): number {
    this.lastIds[kind] = Math.max(this.lastIds[kind], given ?? this.lastIds[kind] + 1);
    return given ?? this.lastIds[kind];
  }
}
