import type { ObservableReadable } from "@legendapp/state";

import type { Issue, IssueRef, PostKind } from "../contract/issue";
import type { Repository } from "../contract/repository";
import type { Filter, NameField, Sort } from "../filter/filter";
import type { IssueOutline } from "../records/head";
import type { PostOf } from "../records/posts";
import type { DetailsEntry, Thread } from "../records/record";
import type { NameCount } from "../search-index/names";
import type { IssueCounts } from "../search-index/row-set";
import type { CloseMatches, LooseQuery } from "../search-index/relevance/close-matches";
import type { SearchResults } from "../search-index/search";
import type { BulkStore, SmallStore } from "../storage/storage";
import type { ReadMarks } from "./read-marks";
import type { IssueDigest, IssueRow } from "./rows";

export type { IssueDigest, IssueRow, ReadMarks };

/** The account's repositories. They are readable before `ready`. */
export interface RepositoryDirectory {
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
}

/** Sync's place in each repository. It is forgotten whenever data of that repository is lost. */
export interface CheckpointStore {
  checkpoint(repoId: number): string | undefined;
  /**
   * It does not wait for other writes. Call it in the same tick as reading the checkpoint that it
   * builds on, so that it hides no loss.
   */
  putCheckpoint(repoId: number, checkpoint: string): Promise<void>;
}

/** A write is stored, and searches find it, once its promise resolves. Equal data costs no write. */
export interface IssueWriter {
  /** A copy older than the cached one is ignored. */
  putIssues(issues: Issue[]): Promise<void>;
  removeIssues(refs: IssueRef[]): Promise<void>;
  /** Merges by id. A post may arrive before its issue. */
  putPosts<Kind extends PostKind>(kind: Kind, repoId: number, posts: PostOf<Kind>[]): Promise<void>;
  /** `replace` is given the posts of that kind as they are once all earlier writes are stored. */
  replacePosts<Kind extends PostKind>(
    kind: Kind,
    ref: IssueRef,
    replace: (cached: PostOf<Kind>[]) => PostOf<Kind>[],
  ): Promise<void>;
  /** Replaces each item's facts, reviews and history. */
  putDetails(entries: DetailsEntry[], time: number): Promise<void>;
}

/** Items by their number. The synchronous reads need `ready`. */
export interface IssueReader {
  row(ref: IssueRef): IssueRow | undefined;
  digest(ref: IssueRef): IssueDigest | undefined;
  digests(repoId: number): Promise<IssueDigest[]>;
  issueCounts(repoId: number): IssueCounts;
  /** Reads no text. */
  outlines(refs: IssueRef[]): Promise<(IssueOutline | undefined)[]>;
  /** A stored thread does not wait for `ready`. */
  thread(ref: IssueRef): Promise<Thread | undefined>;
}

/** Items by a filter. An aborted search rejects, as does its `finish`. */
export interface IssueSearch {
  /** Resolves once the first 30 matches are known. */
  search(filter: Filter, sort: Sort, signal?: AbortSignal): Promise<SearchResults>;
  count(filter: Filter, signal?: AbortSignal): Promise<number>;
  closeMatches(query: LooseQuery, signal?: AbortSignal): Promise<CloseMatches>;
}

/** What the searchable items have in sum. It needs `ready`. */
export interface Tallies {
  /**
   * The names in use, as GitHub spells them, most used first. In a large cache they may lag a write
   * for a moment; `revision$` changes when they have caught up.
   */
  names(field: NameField, repoId?: number): NameCount[];
  /** The same with no lag, and only among the matches of `filter` if one is given. */
  countNames(field: NameField, filter?: Filter, signal?: AbortSignal): Promise<NameCount[]>;
  /** The names of the organisation's issue fields in use. */
  fieldNames(): string[];
  /** How many items have no facts, or have changed since they were fetched. */
  missingFactsCount(withProjects?: boolean): number;
}

export interface CacheLifecycle {
  /** Changes whenever issues, repositories or read marks do. */
  readonly revision$: ObservableReadable<number>;
  /** Resolves when rows and index are loaded. */
  readonly ready: Promise<void>;
  /** While `ready` waits for a lost or outdated index to be rebuilt, the share that is done. */
  readonly rebuilt$: ObservableReadable<number | null>;
  /** That rebuild is converting older records, and waits because the disk is full. */
  readonly needsRoom$: ObservableReadable<boolean>;
  /** Indexes the backlog and stores the index now, and not a few seconds after the last write. */
  settle(): Promise<void>;
  /** Stops background work. Writes that come later are dropped. */
  close(): Promise<void>;
}

/** One account's issues. Nothing here uses the network. */
export interface IssueCache
  extends
    CacheLifecycle,
    RepositoryDirectory,
    CheckpointStore,
    IssueWriter,
    IssueReader,
    IssueSearch,
    Tallies {
  readonly readMarks: ReadMarks;
  /** Small re-fetchable values that go with the cache, such as the first screen. */
  readonly extras: SmallStore;
  /** Large re-fetchable values that are read on demand, such as READMEs. */
  readonly documents: BulkStore;
}
