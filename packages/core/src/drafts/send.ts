import { describeDeparture, type Departure } from "../actions/departure";
import { describeWriteFailure, wasRefused } from "../actions/write-failure";
import { hasErrorCode, isRefusal } from "../api/error";
import { logFault } from "../faults";
import type { Session } from "../session/client";
import { findPosted, lookOnce, prepareAttempt, SETTLE_TIME } from "./attempts";
import { fetchOffered, keepOffered } from "./choices";
import type { Attempt, Draft, DraftTarget } from "./draft";
import { draftStoreOf } from "./draft-store";
import { finish, stillOwned, type Posted } from "./finish";
import { createPost, type Post } from "./posts";

const EARLIER_SEND_UNKNOWN =
  "This may already be posted in the repository that you can no longer read. Submit to post it here.";

export type SendOutcome = Posted | { status: "failed"; message: string };

/** Posts `unsent` at most once, however many earlier sends of it ended in doubt. Never rejects. */
export async function sendDraft(
  session: Session,
  unsent: Draft,
  sendId: string,
): Promise<SendOutcome> {
  const { clock } = session;
  const draft = { ...unsent, sendId };

  function update(change: Partial<Draft>): boolean {
    const stored = stillOwned(session, draft);
    if (stored) draftStoreOf(session).write({ ...stored, ...change });
    return stored !== undefined;
  }

  /** A draft is "failed" only when Retry can work. */
  function fail(message: string, change: Partial<Draft>): SendOutcome {
    try {
      update({ ...change, error: message });
    } catch (error) {
      // On a full disk the draft stays marked as sending, which reads as interrupted.
      logFault("storing a failed send", error);
    }
    return { status: "failed", message };
  }

  async function post(attempt: Attempt): Promise<Post> {
    if (!update({ attempt })) throw new Error("This draft is no longer being sent from here.");
    const startedAt = clock.now();
    try {
      return await createPost(session, draft, draft);
    } catch (error) {
      // Refreshing the token, or a suspended app, can hold a request back beyond one timeout.
      const delay = Math.max(0, clock.now() - startedAt - SETTLE_TIME / 2);
      const settledAt = attempt.settledAt + delay;
      update({ attempt: wasRefused(error) ? null : { ...attempt, settledAt } });
      // The reply alone may have been lost.
      const found = wasRefused(error) ? undefined : await lookOnce(session, attempt);
      if (found?.post) return found.post;
      throw error;
    }
  }

  async function findEarlier(attempt: Attempt) {
    try {
      return await findPosted(session, attempt);
    } catch (error) {
      if (!isRefusal(error) || attempt.repoId === draft.repoId) throw error;
      update({ attempt: null });
      throw new Error(EARLIER_SEND_UNKNOWN, { cause: error });
    }
  }

  try {
    draftStoreOf(session).write({ ...draft, status: "sending", error: null, departure: undefined });
    if (draft.attempt) {
      const posted = await findEarlier(draft.attempt);
      if (posted) return await finish(session, draft, draft.attempt, posted);
    }
    // GitHub would refuse an assignee who has left, and create a renamed label anew.
    const { kept, missing } = keepOffered(draft, await fetchOffered(session, draft.repoId, draft));
    if (missing) {
      const message = `No longer available here, so taken off: ${missing}. Submit to post without.`;
      return fail(message, { ...kept, status: "editing" });
    }
    const attempt = await prepareAttempt(session, draft);
    return await finish(session, draft, attempt, await post(attempt));
  } catch (error) {
    const message = describeWriteFailure(error, "saved as draft");
    if (!hasErrorCode(error, "gone", "not_found")) return fail(message, { status: "failed" });
    const departure = await findDeparture(session, draft);
    const reason = departure ? describeDeparture(departure) : message;
    return fail(`${reason} Your text is kept.`, { status: "editing", departure });
  }
}

async function findDeparture(
  { api }: Session,
  { repoId, issueNumber }: DraftTarget,
): Promise<Departure | undefined> {
  if (issueNumber === null) return undefined;
  try {
    const lookup = await api.issue({ repoId, number: issueNumber });
    // Issues can be turned on again, and a departure would bar Submit for good.
    const isThere =
      lookup.status === "found" || ("reason" in lookup && lookup.reason === "issues_off");
    return isThere ? undefined : lookup;
  } catch (error) {
    logFault("looking for a departed issue", error);
    return undefined;
  }
}
