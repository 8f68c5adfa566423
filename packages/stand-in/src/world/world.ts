import { type Clock, DAY, MINUTE, toStamp } from "../time";
import { RecordBuilder } from "./build";
import type { IssueRecord } from "./records";
import { Repo } from "./repo";
import { type IssueAddress, type IssueSpec, issueSpecs, type RepoSpec } from "./spec";

/** A repository's id, or its present or a former `OWNER/NAME`. */
export type RepoRef = string | number;

export class World {
  readonly build = new RecordBuilder();
  readonly repos = new Map<number, Repo>();
  readonly issuesById = new Map<number, IssueRecord>();
  /** Each user's teams, as `ORG/TEAM`. */
  readonly teams = new Map<string, string[]>();
  private readonly repoIds = new Map<string, number>();
  private nameOrder: Repo[] | null = null;
  private lastRepoId = 0;

  constructor(
    private readonly clock: Clock,
    readonly viewer: string,
  ) {}

  now(): number {
    return toStamp(this.clock.now());
  }

  findRepo(ref: RepoRef): Repo | undefined {
    const id = typeof ref === "number" ? ref : this.repoIds.get(ref.toLowerCase());
    return id === undefined ? undefined : this.repos.get(id);
  }

  repoOf(issue: IssueRecord): Repo {
    return this.repos.get(issue.repoId)!;
  }

  findIssue(from: Repo, address: IssueAddress): IssueRecord | undefined {
    if (typeof address === "number") return from.issues.get(address);
    const [name = "", number] = address.split("#");
    return this.findRepo(name)?.issues.get(Number(number));
  }

  findIssues(from: Repo, addresses: IssueAddress[] = []): IssueRecord[] {
    return addresses.flatMap((address) => this.findIssue(from, address) ?? []);
  }

  reposByName(): readonly Repo[] {
    return (this.nameOrder ??= [...this.repos.values()].sort((a, b) =>
      a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1,
    ));
  }

  addRepo(spec: RepoSpec, now = this.now()): Repo {
    const {
      name,
      id,
      role = "push",
      roles,
      pushedAt,
      labels,
      milestones,
      issues: _,
      ...traits
    } = spec;
    const repo = new Repo(id ?? this.lastRepoId + 1, name, toStamp(pushedAt ?? now - DAY), {
      description: null,
      private: false,
      internal: false,
      archived: false,
      hasIssues: true,
      language: null,
      defaultBranch: "main",
      readme: null,
      readmePath: "README.md",
      collaborators: [],
      barrier: null,
      ...traits,
    });
    this.nameRepo(repo, name);
    if (this.repos.has(repo.id)) throw new Error(`Two repositories have the id ${repo.id}`);
    this.repos.set(repo.id, repo);
    this.lastRepoId = Math.max(this.lastRepoId, repo.id);
    for (const entry of Object.entries({ [this.viewer]: role, ...roles })) repo.roles.set(...entry);
    for (const label of labels ?? []) repo.label(label);
    for (const milestone of milestones ?? []) repo.milestone(milestone);
    const specs = issueSpecs(spec);
    specs.forEach((issue, index) => {
      this.addIssue(repo, issue, now - DAY - (specs.length - index) * 5 * MINUTE);
    });
    return repo;
  }

  /** A former name keeps leading to the repository, until another takes it. */
  nameRepo(repo: Repo, name: string): void {
    const holder = this.findRepo(name);
    if (holder && holder !== repo && holder.name.toLowerCase() === name.toLowerCase()) {
      throw new Error(`Two repositories are named ${name}`);
    }
    repo.name = name;
    this.repoIds.set(name.toLowerCase(), repo.id);
    this.nameOrder = null;
  }

  removeRepo(repo: Repo): void {
    for (const issue of repo.issues.values()) this.issuesById.delete(issue.id);
    this.repos.delete(repo.id);
    this.nameOrder = null;
  }

  addIssue(repo: Repo, spec: IssueSpec, at = this.now()): IssueRecord {
    // Dumps made apart may use the same ids, which GitHub never does.
    const unique = this.issuesById.has(spec.id ?? 0) ? { ...spec, id: undefined } : spec;
    const issue = this.build.issue(repo, unique, at, this.now());
    repo.attach(issue);
    this.issuesById.set(issue.id, issue);
    return issue;
  }
}
