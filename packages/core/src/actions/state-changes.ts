import { observable } from "@legendapp/state";

import { issueKey, type Issue, type IssueRef } from "../contract/issue";
import { perSession } from "../session/per-session";
import { describeWriteFailure, wasRefused } from "./write-failure";

type State = Issue["state"];

/**
 * Optimistic Close and Reopen. The hoped-for state lives in memory and the cache takes only
 * GitHub's answer, so neither a kill nor a sync in between can leave a false state stored.
 */
export interface StateChanges {
  /** The state to show while GitHub has not answered. Observers track it. */
  pending(ref: IssueRef): State | undefined;
  /** Resolves to null, or to why the change was reverted. Does nothing while one is pending. */
  change(ref: IssueRef, state: State): Promise<string | null>;
}

export const stateChangesOf = perSession(({ api, cache, sync }): StateChanges => {
  const pending$ = observable<Record<string, State>>({});
  return {
    pending: (ref) => pending$[issueKey(ref)]!.get(),
    async change(ref, state) {
      const state$ = pending$[issueKey(ref)]!;
      if (state$.peek()) return null;
      state$.set(state);
      try {
        await cache.putIssues([await api.updateIssue(ref, { state })]);
        return null;
      } catch (error) {
        // The reply alone may have been lost. If this fails too, the next sync tells.
        if (!wasRefused(error)) sync.refreshThread(ref).catch(() => {});
        const verb = state === "closed" ? "close" : "reopen";
        return describeWriteFailure(error, `Offline – could not ${verb} it`);
      } finally {
        state$.delete();
      }
    },
  };
});

/** `issue` as it will be once the pending change is applied. */
export function withPendingState(issue: Issue, pending: State | undefined): Issue {
  if (pending === undefined || pending === issue.state) return issue;
  return { ...issue, state: pending, stateReason: pending === "closed" ? "completed" : "reopened" };
}
