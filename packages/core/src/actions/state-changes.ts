import { observable } from "@legendapp/state";

import { issueKey, type Issue, type IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import type { Session } from "../session/client";
import { perSession } from "../session/per-session";
import { describeDeparture } from "./departure";
import { describeWriteFailure, wasRefused } from "./write-failure";

/** Named by the reason that GitHub records. A pull request is closed as "completed", with none. */
export type StateChange = "completed" | "not_planned" | "reopened";

export interface StateOutcome {
  /** GitHub has the issue in the state that was asked for. */
  done: boolean;
  /** What happened, as far as it is known. */
  message: string;
}

/**
 * Optimistic Close and Reopen. The hoped-for state lives in memory and the cache takes only
 * GitHub's answer, so neither a kill nor a sync in between can leave a false state stored.
 */
export interface StateChanges {
  /** The change to show while GitHub has not answered. Observers track it. */
  pending(ref: IssueRef): StateChange | undefined;
  /** Never rejects. While another change is pending, it does nothing and resolves to null. */
  change(ref: IssueRef, change: StateChange): Promise<StateOutcome | null>;
}

export const stateChangesOf = perSession((session): StateChanges => {
  const pending$ = observable<Record<string, StateChange>>({});
  return {
    pending: (ref) => pending$[issueKey(ref)]!.get(),
    async change(ref, change) {
      const change$ = pending$[issueKey(ref)]!;
      if (change$.peek()) return null;
      change$.set(change);
      try {
        return await applyChange(session, ref, change);
      } catch (error) {
        const verb = change === "reopened" ? "reopen" : "close";
        return failed(describeWriteFailure(error, `could not ${verb} it`));
      } finally {
        change$.delete();
      }
    },
  };
});

/** `issue` as it will be once the pending change is applied. */
export function withPendingState(issue: Issue, pending: StateChange | undefined): Issue {
  if (pending === undefined || stateAfter(pending) === issue.state) return issue;
  return { ...issue, state: stateAfter(pending), stateReason: pending };
}

const stateAfter = (change: StateChange) => (change === "reopened" ? "open" : "closed");

const failed = (message: string): StateOutcome => ({ done: false, message });

/** Rejects only when nothing was changed. */
async function applyChange(
  { api, cache }: Session,
  ref: IssueRef,
  change: StateChange,
): Promise<StateOutcome> {
  const state = stateAfter(change);

  /** What GitHub said is true whether or not the cache has room for it. */
  async function stored(issue: Issue): Promise<Issue> {
    await cache.putIssues([issue]).catch((error) => logFault("storing a state change", error));
    return issue;
  }

  // Offline this fails first, so that no change is in doubt.
  const before = await api.issue(ref);
  if (before.status !== "found") return failed(describeDeparture(before));
  if (before.issue.state === state) {
    return { done: true, message: `Already ${describeState(await stored(before.issue))}` };
  }

  const stateReason = before.issue.isPullRequest || change === "reopened" ? undefined : change;
  const after = await api.updateIssue(ref, { state, stateReason }).catch((error) => {
    if (wasRefused(error)) throw error;
    return lookAgain();
  });
  if (!after) {
    return failed(`GitHub did not answer, so it may or may not be ${state}. The next sync tells.`);
  }
  await stored(after);
  if (after.state !== state)
    return failed(`GitHub did not confirm it. It is still ${after.state}.`);
  const words = state === "open" ? "reopened" : describeState(after);
  return { done: true, message: words.charAt(0).toUpperCase() + words.slice(1) };

  /** The reply alone may have been lost. */
  async function lookAgain(): Promise<Issue | undefined> {
    try {
      const lookup = await api.issue(ref);
      return lookup.status === "found" ? lookup.issue : undefined;
    } catch (error) {
      logFault("looking up a state change", error);
      return undefined;
    }
  }
}

function describeState({ state, stateReason, isPullRequest }: Issue): string {
  if (state === "open" || isPullRequest || !stateReason) return state;
  return `closed as ${stateReason.replace("_", " ")}`;
}
