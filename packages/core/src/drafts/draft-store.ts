import { observable } from "@legendapp/state";

import type { SmallStore } from "../storage/storage";
import { readJson } from "../storage/persisted";
import { draftSchema, type Draft, type DraftTarget } from "./draft";

const PREFIX = "draft:";

export function draftKey({ repoId, issueNumber }: DraftTarget): string {
  return `${PREFIX}${repoId}:${issueNumber ?? "new"}`;
}

/**
 * A send can outlive the session that began it. So all sessions share this counter, and none
 * keeps a copy of a draft in memory.
 */
export const draftRevision$ = observable(0);

export const announceDraftChange = (): void => void draftRevision$.set((count) => count + 1);

export function readDraft(store: SmallStore, target: DraftTarget): Draft | undefined {
  return readJson(store, draftKey(target), draftSchema);
}

export function readDrafts(store: SmallStore): Draft[] {
  return store
    .keys()
    .filter((key) => key.startsWith(PREFIX))
    .flatMap((key) => readJson(store, key, draftSchema) ?? []);
}

/** A draft with nothing in it is deleted, unless it remembers a send that may have been applied. */
export function writeDraft(store: SmallStore, draft: Draft): void {
  const { title, body, labels, assignees } = draft;
  const isEmpty = [title, body, labels, assignees].every(({ length }) => length === 0);
  if (isEmpty && !draft.attempt) return deleteDraft(store, draft);
  store.set(draftKey(draft), JSON.stringify(draft));
  announceDraftChange();
}

export function deleteDraft(store: SmallStore, target: DraftTarget): void {
  store.delete(draftKey(target));
  announceDraftChange();
}
