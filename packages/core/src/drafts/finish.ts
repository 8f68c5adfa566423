import type { IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import type { Session } from "../session/client";
import { keepOffered } from "./choices";
import { hasText, type Attempt, type Draft, type DraftTarget } from "./draft";
import { draftStoreOf } from "./draft-store";
import { cachePost, isComment, type Post } from "./posts";

const EARLIER_TEXT_POSTED =
  "The text from before your edit had already been posted. Submit to post this as well.";

export interface Posted {
  status: "posted";
  /** Whose draft it was. */
  target: DraftTarget;
  /** The new issue, or the one commented on. */
  ref: IssueRef;
  commentId: number | null;
  /** Names the labels and assignees that GitHub dropped. */
  notice: string | null;
  /** The draft was edited after its text had left, and holds the edited text still. */
  draftKept: boolean;
}

/** The stored draft, unless it was discarded or wiped, or another send has taken it over. */
export function stillOwned(session: Session, draft: Draft): Draft | undefined {
  const stored = draftStoreOf(session).read(draft);
  return stored?.id === draft.id && stored.sendId === draft.sendId ? stored : undefined;
}

/** Caches what `attempt` posted and ends its draft. */
export async function finish(
  session: Session,
  draft: Draft,
  attempt: Attempt,
  post: Post,
): Promise<Posted> {
  const store = draftStoreOf(session);
  // It is posted whether or not the cache has room, and the next sync brings it.
  await cachePost(session, attempt.repoId, post).catch((error) =>
    logFault("caching a post", error),
  );
  const stored = stillOwned(session, draft);
  const draftKept = stored !== undefined && hasText(stored) && !holdsTextOf(stored, attempt);
  try {
    if (draftKept) {
      store.write({ ...stored, status: "editing", error: EARLIER_TEXT_POSTED, attempt: null });
    } else if (stored) store.delete(stored);
  } catch (error) {
    // The draft keeps its attempt, so it is found to be posted when the disk has room again.
    logFault("ending a posted draft", error);
  }
  return {
    status: "posted",
    target: { repoId: draft.repoId, issueNumber: draft.issueNumber },
    ref: { repoId: attempt.repoId, number: isComment(post) ? post.issueNumber : post.number },
    commentId: isComment(post) ? post.id : null,
    notice: draftKept ? null : describeDropped(draft, post),
    draftKept,
  };
}

function holdsTextOf({ repoId, title, body }: Draft, attempt: Attempt): boolean {
  return (
    !attempt.emptied &&
    repoId === attempt.repoId &&
    title.trim() === attempt.title.trim() &&
    body.trim() === attempt.body.trim()
  );
}

/** GitHub drops labels and assignees that it does not accept, and reports no error. */
function describeDropped(draft: Draft, post: Post): string | null {
  if (isComment(post)) return null;
  const { missing } = keepOffered(draft, {
    labels: post.labels.map(({ name }) => name),
    assignees: post.assignees.map(({ login }) => login),
  });
  return missing && `GitHub left out ${missing}.`;
}
