import { hash, hexDigest } from "../hash";
import { toStamp } from "../time";
import { Feed } from "./feed";
import {
  type CommentRecord,
  type IssueRecord,
  type LabelRecord,
  type LineCommentRecord,
  lineCommentsOf,
  type MilestoneRecord,
} from "./records";
import { Sorted } from "./sorted";
import { type LabelSpec, type MilestoneSpec, type RepoTraits, type Role, ROLES } from "./spec";

interface Summary {
  open: number;
  children: Map<number, IssueRecord[]>;
  /** By milestone. */
  progress: Map<string, { open: number; closed: number }>;
}

export class Repo {
  readonly roles = new Map<string, Role>();
  readonly labels = new Map<string, LabelRecord>();
  readonly issues = new Map<number, IssueRecord>();
  readonly milestones = new Map<string, MilestoneRecord>();
  readonly issueOrder = {
    created: new Sorted<IssueRecord>((issue) => issue.createdAt),
    updated: new Sorted<IssueRecord>((issue) => issue.updatedAt),
  };
  readonly comments = new Feed<CommentRecord>();
  readonly lineComments = new Feed<LineCommentRecord>();
  /** Numbers that left: the id of a transferred issue, or null for a deleted one. */
  readonly departed = new Map<number, number | null>();
  lastNumber = 0;
  private summary: Summary | null = null;

  constructor(
    readonly id: number,
    public name: string,
    public pushedAt: number,
    readonly traits: RepoTraits,
  ) {}

  get owner(): string {
    return this.name.slice(0, this.name.indexOf("/"));
  }

  roleOf(login: string): Role {
    return this.roles.get(login) ?? "none";
  }

  allows(login: string, needed: Role): boolean {
    if (needed === "pull" && !this.traits.private) return true;
    return ROLES.indexOf(this.roleOf(login)) >= ROLES.indexOf(needed);
  }

  assignable(): string[] {
    const writers = [...this.roles.keys()].filter((login) => this.allows(login, "push"));
    return [...new Set([...writers, ...this.traits.collaborators])].sort();
  }

  /** Finds the label whatever its case, creating it as GitHub does. */
  label({ name, color, description = null }: LabelSpec): LabelRecord {
    const key = name.toLowerCase();
    let label = this.labels.get(key);
    if (!label) {
      const id = hash(`${this.id}/${name}`);
      label = { id, name, color: color ?? hexDigest(name, 6), description };
      this.labels.set(key, label);
    }
    return label;
  }

  labelNames(names: string[]): string[] {
    return [...new Set(names.map((name) => this.label({ name }).name))];
  }

  /** Finds the milestone by its title, or creates it. */
  milestone({ title, number, state = "open", dueOn }: MilestoneSpec): MilestoneRecord {
    let milestone = this.milestones.get(title);
    if (!milestone) {
      number ??= Math.max(0, ...Array.from(this.milestones.values(), (each) => each.number)) + 1;
      milestone = { title, number, state, dueOn: dueOn ? toStamp(dueOn) : null };
      this.milestones.set(title, milestone);
    }
    return milestone;
  }

  progressOf(milestone: string) {
    return this.summarize().progress.get(milestone) ?? { open: 0, closed: 0 };
  }

  openCount(): number {
    return this.summarize().open;
  }

  childrenOf(issue: IssueRecord): IssueRecord[] {
    return this.summarize().children.get(issue.number) ?? [];
  }

  attach(issue: IssueRecord): void {
    this.issues.set(issue.number, issue);
    this.lastNumber = Math.max(this.lastNumber, issue.number);
    this.issueOrder.created.add(issue);
    this.issueOrder.updated.add(issue);
    for (const comment of issue.comments) this.comments.add(comment);
    for (const comment of lineCommentsOf(issue)) this.lineComments.add(comment);
    if (issue.milestone !== null) this.milestone({ title: issue.milestone });
    this.summary = null;
  }

  detach(issue: IssueRecord): void {
    for (const child of this.childrenOf(issue)) child.parent = null;
    this.issues.delete(issue.number);
    this.issueOrder.created.remove(issue);
    this.issueOrder.updated.remove(issue);
    for (const comment of issue.comments) this.comments.remove(comment);
    for (const comment of lineCommentsOf(issue)) this.lineComments.remove(comment);
    this.summary = null;
  }

  touch(issue: IssueRecord, stamp: number): void {
    issue.updatedAt = Math.max(issue.updatedAt, stamp);
    this.issueOrder.updated.keyChanged();
    this.summary = null;
  }

  private summarize(): Summary {
    if (this.summary) return this.summary;
    let open = 0;
    const children = new Map<number, IssueRecord[]>();
    const progress: Summary["progress"] = new Map();
    for (const issue of this.issues.values()) {
      if (issue.state === "open") open++;
      if (issue.milestone !== null) {
        const counts = progress.get(issue.milestone) ?? { open: 0, closed: 0 };
        counts[issue.state]++;
        progress.set(issue.milestone, counts);
      }
      if (issue.parent === null) continue;
      children.set(issue.parent, [...(children.get(issue.parent) ?? []), issue]);
    }
    return (this.summary = { open, children, progress });
  }
}
