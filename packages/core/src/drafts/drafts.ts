import { v4 as uuid } from "uuid";

import { perSession } from "../session/per-session";
import {
  draftProblems,
  hasText,
  NO_CONTENT,
  type Draft,
  type DraftContent,
  type DraftTarget,
} from "./draft";
import {
  announceDraftChange,
  deleteDraft,
  draftKey,
  draftRevision$,
  readDraft,
  readDrafts,
  writeDraft,
} from "./draft-store";
import { sendDraft, type SendOutcome } from "./send";

const INTERRUPTED = "Sending was interrupted – saved as draft";

/**
 * One draft for each target. A change is stored when its call returns, and throws on a full disk.
 * Observers track `list` and `get`.
 */
export interface Drafts {
  /** Those that hold text, last edited first. */
  list(): Draft[];
  get(target: DraftTarget): Draft | undefined;
  edit(target: DraftTarget, change: Partial<DraftContent>): void;
  /**
   * Takes a new issue's text to another repository. False, with nothing changed, when that one has
   * a draft of its own or this one is being sent.
   */
  move(fromRepoId: number, toRepoId: number): boolean;
  discard(target: DraftTarget): void;
  /** Submit and Retry alike. Joins a send that is running, and never rejects. */
  send(target: DraftTarget): Promise<SendOutcome>;
}

export const draftsOf = perSession((session): Drafts => {
  const { userStore, cache, clock } = session;
  const running = new Map<string, Promise<SendOutcome>>();

  const present = (draft: Draft): Draft =>
    draft.status === "sending" && !running.has(draftKey(draft))
      ? { ...draft, status: "failed", error: INTERRUPTED }
      : draft;

  const blank = ({ repoId, issueNumber }: DraftTarget): Draft => ({
    ...NO_CONTENT,
    id: uuid(),
    kind: issueNumber === null ? "issue" : "comment",
    repoId,
    issueNumber,
    repoName: cache.repository(repoId)?.fullName ?? null,
    status: "editing",
    error: null,
    editedAt: clock.now(),
    sendId: null,
    attempt: null,
  });

  return {
    list() {
      draftRevision$.get();
      return readDrafts(userStore)
        .filter(hasText)
        .map(present)
        .sort((one, other) => other.editedAt - one.editedAt);
    },
    get(target) {
      draftRevision$.get();
      const draft = readDraft(userStore, target);
      return draft && present(draft);
    },
    edit(target, change) {
      const draft = readDraft(userStore, target) ?? blank(target);
      const edited = { ...draft, ...change, editedAt: clock.now() };
      if (edited.attempt && !hasText(edited)) edited.attempt = { ...edited.attempt, emptied: true };
      writeDraft(userStore, edited);
    },
    move(fromRepoId, toRepoId) {
      const from = readDraft(userStore, { repoId: fromRepoId, issueNumber: null });
      if (!from) return true;
      const to = { repoId: toRepoId, issueNumber: null };
      const there = readDraft(userStore, to);
      if (running.has(draftKey(from)) || (there && (hasText(there) || there.attempt))) return false;
      const { title, body, attempt } = from;
      writeDraft(userStore, { ...blank(to), title, body, attempt });
      deleteDraft(userStore, from);
      return true;
    },
    discard: (target) => deleteDraft(userStore, target),
    async send(target) {
      const key = draftKey(target);
      const joined = running.get(key);
      if (joined) return joined;
      const draft = readDraft(userStore, target) ?? blank(target);
      const [problem] = Object.values(draftProblems(target, draft));
      if (problem) return { status: "failed", message: problem };

      const sending = sendDraft(session, draft, uuid()).finally(() => {
        running.delete(key);
        announceDraftChange();
      });
      running.set(key, sending);
      announceDraftChange();
      return sending;
    },
  };
});
