import type { Api } from "../api/api";
import { hasErrorCode } from "../api/error";
import type { Monitor } from "../api/monitor";
import type { IssueCache } from "../cache/cache";
import { MINUTE } from "../scheduling/clock";
import { StorageFullError } from "../storage/storage";
import type { CheckpointHandle } from "./checkpoints";

/** GitHub's lists can show a change minutes late, so every request starts before its cursor. */
export const OVERLAP = 15 * MINUTE;

/** What the steps of work on one repository share. */
export interface Job {
  repoId: number;
  /** The backend, through the lane of the queue that suits this work. */
  api: Api;
  cache: IssueCache;
  checkpoint: CheckpointHandle;
  monitor: Monitor;
  /** Throws when the work should go no further. Called before each request. */
  proceed(): void;
}

/** Ends work that is no longer wanted, or has to wait. It is not a failure. */
export class Abandoned extends Error {}

/** No other request would fare better. */
export function stopsEverything(error: unknown): boolean {
  return (
    error instanceof StorageFullError ||
    hasErrorCode(error, "rate_limited", "unauthorized", "misconfigured")
  );
}
