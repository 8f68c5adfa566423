import type { Api } from "../api/api";
import type { Monitor } from "../api/monitor";
import type { IssueCache } from "../cache/cache";
import { MINUTE } from "../scheduling/clock";
import type { Checkpoints } from "./checkpoint";

/** GitHub stamps some changes a few seconds late, so every request starts before its cursor. */
export const OVERLAP = MINUTE;

/** What the steps of one repository's visit share. */
export interface VisitContext {
  repoId: number;
  cache: IssueCache;
  checkpoints: Checkpoints;
  monitor: Monitor;
  /** The same backend through different lanes of the queue. */
  issuesApi: Api;
  commentsApi: Api;
  /** Throws when the visit should go no further. Called before each request. */
  proceed(): void;
  /** Page-by-page walks under way in all visits. While they are few, a comment feed is split. */
  walks: { count: number };
}

export async function asWalk(context: VisitContext, walk: () => Promise<void>): Promise<void> {
  context.walks.count++;
  try {
    await walk();
  } finally {
    context.walks.count--;
  }
}
