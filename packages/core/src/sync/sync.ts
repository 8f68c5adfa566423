import type { ObservableReadable } from "@legendapp/state";

import type { IssueLink, IssueRef, Label, Person } from "../contract/issue";
import type { EmojiEntry } from "../contract/service";

export interface SyncState {
  running: boolean;
  /** Repositories of the running or last sync; `total` is null until they are listed. */
  done: number;
  total: number | null;
  /** The repository being fetched, for the progress line. */
  current: string | null;
  /** At least one repository's issues are stored, or the account has none. */
  browsable: boolean;
  /** The device has no connection, or the last call got no answer. */
  offline: boolean;
  /** By the device's clock, in epoch milliseconds, as is `syncedAt`. */
  pausedUntil: number | null;
  /** When a sync last stored the issues and comments of every repository that it could read. */
  syncedAt: number | null;
  /** What stopped the last sync as a whole, such as a full disk. */
  error: string | null;
  /** Repositories whose last visit failed. */
  failures: { repoId: number; message: string }[];
  /** GitHub left organisations out of the repository list, because they need single sign-on. */
  hiddenBySso: boolean;
}

/** What sync stores, in the order in which it arrives. Reviews include the comments on code. */
export type Content = "issues" | "comments" | "reviews" | "events";

export type ThreadRefresh =
  | { status: "current" }
  | { status: "deleted" }
  | { status: "transferred"; to: IssueLink };

export interface Sync {
  readonly state$: ObservableReadable<SyncState>;
  /** Visits every included repository. Joins a sync that is running, and never rejects. */
  run(): Promise<void>;
  /** Entering the foreground syncs if one is due and starts the timer; leaving stops the timer. */
  setForeground(foreground: boolean): void;
  setConnected(connected: boolean): void;
  /** Replaces one issue and its comments with GitHub's, ahead of any waiting request. */
  refreshThread(ref: IssueRef): Promise<ThreadRefresh>;
  lastSyncedAt(repoId: number): number | null;
  /**
   * What is not wholly stored yet of these repositories, or else of all included ones. `state$`
   * changes whenever the answer does.
   */
  missingFrom(repoIds?: number[]): Content[];
  /** The same for one cached item. It also changes with the cache's `revision$`. */
  missingFromThread(ref: IssueRef): Content[];
}

/** What composing needs offline. A list is empty until it has loaded, which `revision$` tells. */
export interface Directory {
  readonly revision$: ObservableReadable<number>;
  emoji(): EmojiEntry[];
  emojiUrl(shortcode: string): string | undefined;
  collaborators(repoId: number): Person[];
  labels(repoId: number): Label[];
  /** The viewer's teams, each as `ORG/TEAM`. */
  teams(): string[];
  /** Fetches a repository's collaborators and labels if they are stale. Never rejects. */
  freshen(repoId: number): Promise<void>;
  /** Fetches them however recent they are, which is free if they have not changed. Never rejects. */
  refresh(repoId: number): Promise<void>;
}
