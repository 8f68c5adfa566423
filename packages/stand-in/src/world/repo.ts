import { hash, hexDigest } from "../hash";
import type { CommentRecord, IssueRecord, LabelRecord } from "./records";
import { Sorted } from "./sorted";
import { type LabelSpec, type RepoTraits, type Role, ROLES } from "./spec";

const byTime = <Item extends IssueRecord | CommentRecord>() => ({
  created: new Sorted<Item>((item) => item.createdAt),
  updated: new Sorted<Item>((item) => item.updatedAt),
});

export class Repo {
  readonly roles = new Map<string, Role>();
  readonly labels = new Map<string, LabelRecord>();
  readonly issues = new Map<number, IssueRecord>();
  readonly comments = new Map<number, CommentRecord>();
  readonly issueOrder = byTime<IssueRecord>();
  readonly commentOrder = byTime<CommentRecord>();
  /** Numbers that left: the id of a transferred issue, or null for a deleted one. */
  readonly departed = new Map<number, number | null>();
  lastNumber = 0;
  private summary: { open: number; children: Map<number, IssueRecord[]> } | null = null;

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
    for (const comment of issue.comments) this.attachComment(comment);
    this.summary = null;
  }

  detach(issue: IssueRecord): void {
    for (const child of this.childrenOf(issue)) child.parent = null;
    this.issues.delete(issue.number);
    this.issueOrder.created.remove(issue);
    this.issueOrder.updated.remove(issue);
    for (const comment of issue.comments) this.detachComment(comment);
    this.summary = null;
  }

  attachComment(comment: CommentRecord): void {
    this.comments.set(comment.id, comment);
    this.commentOrder.created.add(comment);
    this.commentOrder.updated.add(comment);
  }

  detachComment(comment: CommentRecord): void {
    this.comments.delete(comment.id);
    this.commentOrder.created.remove(comment);
    this.commentOrder.updated.remove(comment);
  }

  touch(issue: IssueRecord, stamp: number): void {
    issue.updatedAt = Math.max(issue.updatedAt, stamp);
    this.issueOrder.updated.keyChanged();
    this.summary = null;
  }

  private summarize() {
    if (this.summary) return this.summary;
    let open = 0;
    const children = new Map<number, IssueRecord[]>();
    for (const issue of this.issues.values()) {
      if (issue.state === "open") open++;
      if (issue.parent === null) continue;
      children.set(issue.parent, [...(children.get(issue.parent) ?? []), issue]);
    }
    return (this.summary = { open, children });
  }
}
