import { isRefusal } from "../api/error";
import { describeWriteFailure, wasRefused } from "../actions/write-failure";
import type { IssueRef } from "../contract/issue";
import type { Session } from "../session/client";
import { isComment, type Post } from "../thread/posts";
import { findPosted, prepareAttempt, SETTLE_TIME } from "./attempts";
import { hasText, type Attempt, type Draft } from "./draft";
import { deleteDraft, readDraft, writeDraft } from "./draft-store";
import { cachePost, createPost, describeDropped } from "./posts";

const SAVED_OFFLINE = "Offline – saved as draft";
const EARLIER_TEXT_POSTED =
  "The text from before your edit had already been posted. Submit to post this as well.";
const EARLIER_SEND_UNKNOWN =
  "This may already be posted in the repository that you can no longer read. Submit to post it here.";

export type SendOutcome =
  | {
      status: "posted";
      /** The new issue, or the one commented on. */
      ref: IssueRef;
      /** Names the labels and assignees that GitHub dropped. */
      notice: string | null;
      /** The draft was edited after its text had left, and holds the edited text still. */
      draftKept: boolean;
    }
  | { status: "failed"; message: string };

/** Posts `draft` at most once, however many earlier sends of it ended in doubt. Never rejects. */
export async function sendDraft(
  session: Session,
  draft: Draft,
  sendId: string,
): Promise<SendOutcome> {
  const { userStore, clock } = session;

  /** Undefined once the draft was discarded or wiped, or a later session began to send it. */
  function ownDraft(): Draft | undefined {
    const stored = readDraft(userStore, draft);
    return stored?.sendId === sendId ? stored : undefined;
  }

  function update(change: Partial<Draft>): boolean {
    const stored = ownDraft();
    if (stored) writeDraft(userStore, { ...stored, ...change });
    return stored !== undefined;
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

  async function finish(attempt: Attempt, posted: Post): Promise<SendOutcome> {
    // It is posted whether or not the cache has room, and the next sync brings it.
    await cachePost(session, attempt.repoId, posted).catch(() => {});
    const stored = ownDraft();
    const draftKept = stored !== undefined && hasText(stored) && !holdsTextOf(stored, attempt);
    if (draftKept) update({ status: "editing", error: EARLIER_TEXT_POSTED, attempt: null });
    else if (stored) deleteDraft(userStore, stored);
    const number = isComment(posted) ? posted.issueNumber : posted.number;
    const ref = { repoId: attempt.repoId, number };
    return { status: "posted", ref, notice: describeDropped(draft, posted), draftKept };
  }

  try {
    writeDraft(userStore, { ...draft, status: "sending", error: null, sendId });
    if (draft.attempt) {
      const posted = await findEarlier(draft.attempt);
      if (posted) return await finish(draft.attempt, posted);
    }
    const attempt = await prepareAttempt(session, draft);
    return await finish(attempt, await post(attempt));
  } catch (error) {
    const message = describeWriteFailure(error, SAVED_OFFLINE);
    try {
      update({ status: "failed", error: message });
    } catch {
      // On a full disk the draft stays marked as sending, which reads as interrupted.
    }
    return { status: "failed", message };
  }
}

function holdsTextOf({ repoId, title, body }: Draft, attempt: Attempt): boolean {
  return (
    !attempt.emptied &&
    repoId === attempt.repoId &&
    title.trim() === attempt.title.trim() &&
    body.trim() === attempt.body.trim()
  );
}
