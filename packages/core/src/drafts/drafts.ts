import { observable, opaqueObject, type ObservableReadable } from "@legendapp/state";
import { v4 as uuid } from "uuid";

import { perSession } from "../session/per-session";
import { lookOnce } from "./attempts";
import { bestKnownOffered, keepOffered } from "./choices";
import { draftProblems, isEmpty, type Draft, type DraftTarget } from "./draft";
import { announceDraftChange, draftKey, draftStoreOf, type DraftStore } from "./draft-store";
import { finish, stillOwned, type Posted } from "./finish";
import { sendDraft, type SendOutcome } from "./send";

const INTERRUPTED = "Sending was interrupted – saved as draft";

/** One draft for each target. Observers track `list`, `get` and `saveError`. */
export interface Drafts extends Pick<DraftStore, "edit" | "flush" | "saveError"> {
  /** All that hold anything, last edited first. */
  list(): Draft[];
  get(target: DraftTarget): Draft | undefined;
  /**
   * Takes a new issue to another repository, or a comment to where its issue was transferred.
   * False, with nothing changed, when there is a draft there already or this one is being sent.
   */
  move(from: DraftTarget, to: DraftTarget): boolean;
  /** Takes off the labels and assignees that the target's repository lacks, and names them. */
  dropUnoffered(target: DraftTarget): Promise<string | null>;
  discard(target: DraftTarget): void;
  /** Submit and Retry alike. Joins a send that is running, and never rejects. */
  send(target: DraftTarget): Promise<SendOutcome>;
  /** Ends the drafts whose send was in doubt and turns out to be posted. Each sync does so too. */
  lookForPosted(): Promise<void>;
  /** The latest draft to be posted, or found posted. It changes once the post is cached. */
  readonly posted$: ObservableReadable<Posted | undefined>;
}

export const draftsOf = perSession((session): Drafts => {
  const store = draftStoreOf(session);
  const running = new Map<string, Promise<SendOutcome>>();
  const posted$ = observable<Posted | undefined>(undefined);
  /** Sends that are being looked for, or that GitHub was found not to have applied. */
  const looked = new Set<string>();

  const present = (draft: Draft): Draft =>
    draft.status === "sending" && !running.has(draftKey(draft))
      ? { ...draft, status: "failed", error: INTERRUPTED }
      : draft;

  function announce(posted: Posted) {
    posted$.set(opaqueObject({ ...posted }));
  }

  async function lookForPostOf(draft: Draft) {
    const { attempt, id, sendId } = draft;
    const send = `${id} ${sendId}`;
    if (!attempt || running.has(draftKey(draft)) || looked.has(send)) return;
    looked.add(send);
    const found = await lookOnce(session, attempt);
    if (!found?.post) {
      if (!found || found.lagging || found.serverTime < attempt.settledAt) looked.delete(send);
      return;
    }
    // The draft may have been edited meanwhile, or be in the hands of a Retry.
    const current = stillOwned(session, draft);
    if (!current?.attempt) return;
    const posted = await finish(session, current, current.attempt, found.post);
    if (!running.has(draftKey(draft))) announce(posted);
  }

  async function lookForPosted() {
    await Promise.all(store.readAll().map(lookForPostOf));
  }

  session.sync.state$.onChange(({ value, getPrevious }) => {
    if (!value.running && getPrevious().running) void lookForPosted();
  });

  return {
    posted$,
    lookForPosted,
    edit: store.edit,
    flush: store.flush,
    saveError: store.saveError,
    discard: store.delete,
    list: () =>
      store
        .readAll()
        .filter((draft) => !isEmpty(draft))
        .map(present)
        .sort((one, other) => other.editedAt - one.editedAt),
    get(target) {
      const draft = store.read(target);
      return draft && present(draft);
    },
    move(from, to) {
      const draft = store.read(from);
      if (!draft) return true;
      if (running.has(draftKey(from)) || store.read(to)) return false;
      const { title, body, labels, assignees } = draft;
      // A transferred issue takes its comments along, and so any that a lost send added.
      const attempt =
        draft.kind === "comment" && draft.attempt ? { ...draft.attempt, ...to } : draft.attempt;
      store.write({ ...store.blank(to), title, body, labels, assignees, attempt });
      store.delete(from);
      return true;
    },
    async dropUnoffered(target) {
      const asked = store.read(target);
      if (!asked) return null;
      const offered = await bestKnownOffered(session, target.repoId, asked);
      const draft = store.read(target);
      // Whatever was ticked or sent meanwhile is checked by the send.
      const choicesOf = ({ labels, assignees }: Draft) => JSON.stringify([labels, assignees]);
      if (!draft || choicesOf(draft) !== choicesOf(asked) || running.has(draftKey(draft))) {
        return null;
      }
      const { kept, missing } = keepOffered(draft, offered);
      store.edit(target, kept);
      return missing;
    },
    async send(target) {
      const key = draftKey(target);
      const joined = running.get(key);
      if (joined) return joined;
      const draft = store.read(target) ?? store.blank(target);
      const [problem] = Object.values(draftProblems(target, draft));
      if (problem) return { status: "failed", message: problem };

      const sending = sendDraft(session, draft, uuid());
      running.set(key, sending);
      announceDraftChange();
      const outcome = await sending;
      running.delete(key);
      announceDraftChange();
      if (outcome.status === "posted") announce(outcome);
      return outcome;
    },
  };
});
