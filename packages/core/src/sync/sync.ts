import type { ObservableReadable } from "@legendapp/state";

import type { IssueLink, IssueRef, Label, Person } from "../contract/issue";
import type { GoneReason } from "../contract/replies";
import type { Milestone } from "../contract/repository";
import type { EmojiEntry } from "../contract/service";

export interface Progress {
  items: number;
  comments: number;
  /** An estimate, from 0 to 1. */
  share: number;
}

export interface SyncState {
  running: boolean;
  /** Included repositories that nothing is left to do in; `total` is null until they are listed. */
  done: number;
  total: number | null;
  /** Null unless the first sync of some repository is unfinished. */
  progress: Progress | null;
  /** The repository being fetched, for the progress line. */
  current: string | null;
  /** At least one repository's issues are stored, or the account has none. */
  browsable: boolean;
  /** The device has no connection, or the last call got no answer. */
  offline: boolean;
  /** The reason for `offline` is GitHub: the backend answers, and GitHub does not. */
  githubSilent: boolean;
  /** By the device's clock, in epoch milliseconds, as is `syncedAt`. */
  pausedUntil: number | null;
  /** The issues and comments of every readable repository are at least as new as this. */
  syncedAt: number | null;
  /** What stopped the last sync as a whole, such as a full disk. */
  error: string | null;
  /** Included repositories whose last visit failed. */
  failures: { repoId: number; message: string }[];
  /** GitHub left organisations out of the repository list, because they need single sign-on. */
  hiddenBySso: boolean;
  /** Counts the user's refreshes, which other data follows too. */
  refreshes: number;
}

/** What sync stores, in the order in which it arrives. Reviews include the comments on code. */
export type Content = "issues" | "comments" | "reviews" | "events";

export type ThreadRefresh =
  /** `withoutDetails`: GraphQL failed, so its reviews and events are as they were. */
  | { status: "current"; withoutDetails?: true }
  | { status: "deleted"; reason: GoneReason }
  | { status: "transferred"; to: IssueLink };

export interface Sync {
  readonly state$: ObservableReadable<SyncState>;
  /** Rises when the chores that follow a sync have ended. They bring reviews and line comments. */
  readonly choreRuns$: ObservableReadable<number>;
  /** Visits every included repository afresh, and resolves when sync is idle. Never rejects. */
  run(): Promise<void>;
  /** Entering the foreground syncs if one is due and starts the timer; leaving stops the timer. */
  setForeground(foreground: boolean): void;
  setConnected(connected: boolean): void;
  /** Replaces one item, its posts and its events with GitHub's, ahead of any waiting request. */
  refreshThread(ref: IssueRef): Promise<ThreadRefresh>;
  /** Over half of the hourly quota is left, and no limit has paused requests. */
  hasSpareQuota(): boolean;
  lastSyncedAt(repoId: number): number | null;
  /**
   * What is not wholly stored yet of these repositories, or else of all included ones. A selector
   * that calls it follows the answer.
   */
  missingFrom(repoIds?: number[]): Content[];
  /** The same for one cached item. */
  missingFromThread(ref: IssueRef): Content[];
}

/** What composing needs offline. A list is empty until it has loaded, which `revision$` tells. */
export interface Directory {
  readonly revision$: ObservableReadable<number>;
  emoji(): EmojiEntry[];
  emojiUrl(shortcode: string): string | undefined;
  collaborators(repoId: number): Person[];
  labels(repoId: number): Label[];
  /** Closed ones included. */
  milestones(repoId: number): Milestone[];
  /** The viewer's teams, each as `ORG/TEAM`. */
  teams(): string[];
  /** Fetches a repository's collaborators, labels and milestones if they are stale. Never rejects. */
  freshen(repoId: number): Promise<void>;
  /** Fetches them however recent they are, which is free if they have not changed. Never rejects. */
  refresh(repoId: number): Promise<void>;
}
