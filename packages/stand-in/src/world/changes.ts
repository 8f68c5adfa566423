import type { Settings } from "../settings";
import { toStamp } from "../time";
import type { CommentRecord, IssueRecord } from "./records";
import type { Repo } from "./repo";
import type { CommentSpec, EventSpec } from "./spec";
import type { World } from "./world";

export type IssueEdit = Partial<
  Pick<
    IssueRecord,
    | "title"
    | "body"
    | "state"
    | "stateReason"
    | "labels"
    | "assignees"
    | "milestone"
    | "type"
    | "locked"
    | "lockReason"
    | "draft"
    | "parent"
    | "fields"
  >
>;

const missingFrom = (names: string[], others: string[]) =>
  names.filter((name) => !others.includes(name));

function eventsBetween(before: IssueRecord, after: IssueRecord): EventSpec[] {
  const events: EventSpec[] = [
    ...missingFrom(after.labels, before.labels).map((label) => ({ event: "labeled", label })),
    ...missingFrom(before.labels, after.labels).map((label) => ({ event: "unlabeled", label })),
    ...missingFrom(after.assignees, before.assignees).map((assignee) => ({
      event: "assigned",
      assignee,
    })),
    ...missingFrom(before.assignees, after.assignees).map((assignee) => ({
      event: "unassigned",
      assignee,
    })),
  ];
  if (after.title !== before.title) {
    events.push({ event: "renamed", rename: { from: before.title, to: after.title } });
  }
  if (after.milestone !== before.milestone) {
    if (before.milestone) events.push({ event: "demilestoned", milestone: before.milestone });
    if (after.milestone) events.push({ event: "milestoned", milestone: after.milestone });
  }
  if (after.state !== before.state) {
    events.push({
      event: after.state === "open" ? "reopened" : "closed",
      reason: after.stateReason,
    });
  }
  if (after.draft !== before.draft) {
    events.push({ event: after.draft ? "convert_to_draft" : "ready_for_review" });
  }
  if (after.locked !== before.locked) {
    events.push({ event: after.locked ? "locked" : "unlocked", reason: after.lockReason });
  }
  return events;
}

/** Every change to issues and comments, with the effect that it has on GitHub's `updated_at`. */
export class Changes {
  private lateTouches: { issue: IssueRecord; due: number }[] = [];

  constructor(
    private readonly world: World,
    private readonly settings: Settings,
  ) {}

  /** Applies the updates that GitHub makes late and that are due by now. */
  settle(): void {
    const now = this.world.now();
    for (const { issue, due } of this.lateTouches) {
      if (due <= now) this.world.findRepo(issue.repoId)?.touch(issue, due);
    }
    this.lateTouches = this.lateTouches.filter(({ due }) => due > now);
  }

  editIssue(issue: IssueRecord, edit: IssueEdit, actor?: string): void {
    const repo = this.world.repoOf(issue);
    const now = this.world.now();
    const before = { ...issue };
    const { stateReason, ...rest } = edit;
    Object.assign(
      issue,
      Object.fromEntries(Object.entries(rest).filter(([, to]) => to !== undefined)),
    );
    issue.labels = repo.labelNames(issue.labels);
    if (issue.milestone !== null) repo.milestone({ title: issue.milestone });
    if (issue.state !== before.state) {
      const closed = issue.state === "closed";
      issue.closedAt = closed ? now : null;
      if (!issue.isPullRequest)
        issue.stateReason = closed ? (stateReason ?? "completed") : "reopened";
    }
    const events = eventsBetween(before, issue);
    issue.events.push(...events.map((event) => this.world.build.event({ ...event, actor }, now)));
    repo.touch(issue, now);
  }

  deleteIssue(issue: IssueRecord): void {
    const repo = this.world.repoOf(issue);
    repo.detach(issue);
    repo.departed.set(issue.number, null);
    this.world.issuesById.delete(issue.id);
  }

  /** The comments move along with their old times, so the target's feed hides them from `since`. */
  transferIssue(issue: IssueRecord, target: Repo): void {
    const source = this.world.repoOf(issue);
    source.detach(issue);
    source.departed.set(issue.number, issue.id);
    issue.repoId = target.id;
    issue.number = target.lastNumber + 1;
    issue.parent = null;
    issue.labels = issue.labels.flatMap(
      (name) => target.labels.get(name.toLowerCase())?.name ?? [],
    );
    for (const comment of issue.comments) comment.issueNumber = issue.number;
    const event = { event: "transferred", repoName: source.name };
    issue.events.push(this.world.build.event(event, this.world.now()));
    target.attach(issue);
    target.touch(issue, this.world.now());
  }

  addComment(issue: IssueRecord, spec: string | CommentSpec): CommentRecord {
    const repo = this.world.repoOf(issue);
    const now = this.world.now();
    const comment = this.world.build.comment(repo, issue.number, spec, now);
    issue.comments.push(comment);
    issue.commentCount++;
    repo.comments.add(comment);
    this.lateTouches.push({ issue, due: toStamp(now + this.settings.commentLag) });
    this.settle();
    return comment;
  }

  editComment(repo: Repo, comment: CommentRecord, body: string): void {
    repo.comments.edit(comment, body, this.world.now());
  }

  deleteComment(repo: Repo, comment: CommentRecord): void {
    const issue = repo.issues.get(comment.issueNumber)!;
    issue.comments = issue.comments.filter((other) => other !== comment);
    issue.commentCount--;
    repo.comments.remove(comment);
  }

  renameLabel(repo: Repo, from: string, to: string): void {
    const old = repo.label({ name: from });
    repo.labels.delete(from.toLowerCase());
    repo.label({ ...old, name: to });
    for (const issue of repo.issues.values()) {
      issue.labels = repo.labelNames(issue.labels.map((name) => (name === old.name ? to : name)));
    }
  }
}
