import type { ObservableReadable } from "@legendapp/state";

import type { Comment, Issue, IssueRef } from "../contract/issue";
import type { Repository } from "../contract/repository";
import type { Filter, NameField, Sort } from "../filter/filter";
import type { FactsEntry, Thread } from "../records/record";
import type { NameCount } from "../search-index/names";
import type { SearchResults } from "../search-index/search";
import type { BulkStore, SmallStore } from "../storage/storage";

/** What a list shows of an issue. */
export interface IssueRow extends Pick<
  Issue,
  | "repoId"
  | "number"
  | "title"
  | "state"
  | "stateReason"
  | "isPullRequest"
  | "draft"
  | "authorLogin"
  | "labels"
  | "assignees"
  | "commentCount"
> {
  repoName: string;
  merged: boolean;
  unread: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** What sync needs to know of every issue without reading its text. */
export interface IssueDigest extends IssueRef {
  open: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
  commentCount: number;
  cachedCommentCount: number;
  /** When the item's facts were stored; null if never, or if the item changed since. */
  factsAt: number | null;
  /** Those facts include its projects. */
  hasProjects: boolean;
}

export interface ReadMarks {
  /** Activity by others after this time, in epoch milliseconds, is unread. */
  readUpTo(ref: IssueRef): number;
  /** Counts all of a repository's activity up to `time` as read. Only its first call has effect. */
  setBaseline(repoId: number, time: number): void;
  markRead(refs: IssueRef[]): void;
  /** For a thread that was read in part. The mark never moves back. */
  markReadUpTo(ref: IssueRef, time: number): void;
  markUnread(refs: IssueRef[]): void;
}

/** One account's issues. A write is stored when its promise resolves; nothing here uses the network. */
export interface IssueCache {
  /** Changes whenever issues, repositories or read marks do. */
  readonly revision$: ObservableReadable<number>;
  /** Resolves when rows and index are loaded. The synchronous reads of issues need it. */
  readonly ready: Promise<void>;
  /** While `ready` waits for a lost or outdated index to be rebuilt, the share that is done. */
  readonly rebuilt$: ObservableReadable<number | null>;
  readonly readMarks: ReadMarks;
  /** Small re-fetchable values that go with the cache: emoji, labels, the first screen. */
  readonly extras: SmallStore;
  /** Large re-fetchable values that are read on demand: READMEs, events. */
  readonly documents: BulkStore;

  /** Readable before `ready`. */
  repositories(): Repository[];
  repository(repoId: number): Repository | undefined;
  /** Ignores case. */
  repositoryNamed(fullName: string): Repository | undefined;
  /** Adds or updates. Writes to a repository that was not put here are dropped. */
  putRepositories(repositories: Repository[]): Promise<void>;
  /** Takes its issues and its checkpoint with it. */
  removeRepository(repoId: number): Promise<void>;
  /** Excluded repositories keep their issues, but searches leave them out. Not stored. */
  setExcluded(repoIds: number[]): void;
  issueCounts(repoId: number): { open: number; total: number };

  /** Sync's place in a repository. The cache forgets it whenever it loses data of that repository. */
  checkpoint(repoId: number): string | undefined;
  /**
   * It does not wait for other writes. Call it in the same tick as reading the checkpoint that it
   * builds on, so that it hides no loss.
   */
  putCheckpoint(repoId: number, checkpoint: string): Promise<void>;

  /** A copy older than the cached one is ignored. */
  putIssues(issues: Issue[]): Promise<void>;
  removeIssues(refs: IssueRef[]): Promise<void>;
  /** Merges by id. A comment may arrive before its issue. */
  putComments(repoId: number, comments: Comment[]): Promise<void>;
  /** `replace` is given the comments as they are once all earlier writes are stored. */
  replaceComments(ref: IssueRef, replace: (cached: Comment[]) => Comment[]): Promise<void>;
  putFacts(entries: FactsEntry[], time: number): Promise<void>;

  row(ref: IssueRef): IssueRow | undefined;
  digest(ref: IssueRef): IssueDigest | undefined;
  digests(repoId: number): Promise<IssueDigest[]>;
  thread(ref: IssueRef): Promise<Thread | undefined>;
  /** How many searchable items have no facts, or have changed since they were fetched. */
  missingFactsCount(withProjects?: boolean): number;

  /** Resolves once the first 30 matches are known. An aborted search rejects, as does its `finish`. */
  search(filter: Filter, sort: Sort, signal?: AbortSignal): Promise<SearchResults>;
  count(filter: Filter, signal?: AbortSignal): Promise<number>;
  /**
   * The names in use, as GitHub spells them, most used first. In a large cache they may lag a write
   * for a moment; `revision$` changes when they have caught up.
   */
  names(field: NameField, repoId?: number): NameCount[];
  /** The same, with no lag. */
  countNames(field: NameField): Promise<NameCount[]>;
  /** The names of the organisation's issue fields in use. */
  fieldNames(): string[];

  /** Stops background work. Writes that come later are dropped. */
  close(): Promise<void>;
}
