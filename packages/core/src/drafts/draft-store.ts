import { observable } from "@legendapp/state";
import { v4 as uuid } from "uuid";

import { messageOf } from "../api/error";
import { SECOND } from "../scheduling/clock";
import { perSession } from "../session/per-session";
import { readJson } from "../storage/persisted";
import {
  draftSchema,
  hasText,
  isEmpty,
  NO_CONTENT,
  type Draft,
  type DraftContent,
  type DraftTarget,
} from "./draft";

const PREFIX = "draft:";

/** On a phone a write can rewrite the whole file, too slowly to do so at each keystroke. */
export const WRITE_INTERVAL = 2 * SECOND;

export function draftKey({ repoId, issueNumber }: DraftTarget): string {
  return `${PREFIX}${repoId}:${issueNumber ?? "new"}`;
}

/**
 * A send can outlive the session that began it. So all sessions share this counter, and each holds
 * in memory only the edits that it has yet to store.
 */
const revision$ = observable(0);

export const announceDraftChange = (): void => void revision$.set((count) => count + 1);

/** What was typed since a draft was last stored. */
interface Edits {
  /** What they apply to when nothing is stored. */
  blank: Draft;
  change: Partial<DraftContent>;
  editedAt: number;
  /** At some point the draft had no text. */
  emptied: boolean;
}

/** Reads include the edits that wait, and observers track them. */
export interface DraftStore {
  blank(target: DraftTarget): Draft;
  read(target: DraftTarget): Draft | undefined;
  readAll(): Draft[];
  /** Stores at once, and throws on a full disk. */
  write(draft: Draft): void;
  delete(target: DraftTarget): void;
  /** Stores the first edit of a burst at once, and gathers those that follow. Never throws. */
  edit(target: DraftTarget, change: Partial<DraftContent>): void;
  /** Stores what was gathered. What the disk refuses stays in memory, and `saveError` says why. */
  flush(): void;
  saveError(): string | undefined;
}

export const draftStoreOf = perSession(({ userStore, cache, clock }): DraftStore => {
  const waiting = new Map<string, Edits>();
  let cancelTimer: (() => void) | undefined;
  let saveError: string | undefined;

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

  /** A draft with nothing in it goes, unless it remembers a send that may have been applied. */
  const isKept = (draft: Draft) => !isEmpty(draft) || draft.attempt !== null;

  function readAt(key: string): Draft | undefined {
    const stored = readJson(userStore, key, draftSchema);
    const edits = waiting.get(key);
    if (!edits) return stored;
    const draft = { ...(stored ?? edits.blank), ...edits.change, editedAt: edits.editedAt };
    if (draft.attempt && edits.emptied) draft.attempt = { ...draft.attempt, emptied: true };
    return isKept(draft) ? draft : undefined;
  }

  function writeAt(key: string, draft: Draft | undefined) {
    if (draft && isKept(draft)) userStore.set(key, JSON.stringify(draft));
    else userStore.delete(key);
    waiting.delete(key);
    if (waiting.size === 0) saveError = undefined;
    announceDraftChange();
  }

  function flush() {
    cancelTimer?.();
    cancelTimer = undefined;
    for (const key of waiting.keys()) {
      try {
        writeAt(key, readAt(key));
      } catch (error) {
        saveError = messageOf(error);
        announceDraftChange();
      }
    }
  }

  return {
    blank,
    read(target) {
      revision$.get();
      return readAt(draftKey(target));
    },
    readAll() {
      revision$.get();
      const keys = new Set([...userStore.keys(), ...waiting.keys()]);
      return [...keys].filter((key) => key.startsWith(PREFIX)).flatMap((key) => readAt(key) ?? []);
    },
    write: (draft) => writeAt(draftKey(draft), draft),
    delete: (target) => writeAt(draftKey(target), undefined),
    edit(target, change) {
      const key = draftKey(target);
      const earlier = waiting.get(key);
      waiting.set(key, {
        blank: earlier?.blank ?? blank(target),
        change: { ...earlier?.change, ...change },
        editedAt: clock.now(),
        emptied: earlier?.emptied || !hasText({ ...NO_CONTENT, ...readAt(key), ...change }),
      });
      if (cancelTimer) return announceDraftChange();
      flush();
      cancelTimer = clock.after(WRITE_INTERVAL, flush);
    },
    flush,
    saveError() {
      revision$.get();
      return saveError;
    },
  };
});
