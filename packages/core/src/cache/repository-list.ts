import type { Repository } from "../contract/repository";
import type { SmallStore } from "../storage/storage";
import { parseStored } from "./stored-json";

const REPOSITORY = "repository.";
const CHECKPOINT = "checkpoint.";

export type RepositoryList = ReturnType<typeof openRepositoryList>;

/** The account's repositories and sync's place in each, one key apiece. */
export function openRepositoryList(store: SmallStore) {
  let loaded: Map<number, Repository> | undefined;
  let sorted: Repository[] | undefined;
  let byName: Map<string, Repository> | undefined;
  let excluded = new Set<number>();
  let version = 0;
  /** A checkpoint that builds on one that was forgotten meanwhile would hide the loss. */
  const forgottenUnseen = new Set<number>();

  function byId(): Map<number, Repository> {
    if (loaded) return loaded;
    loaded = new Map();
    for (const key of store.keys()) {
      const repository = key.startsWith(REPOSITORY) && parseStored<Repository>(store.get(key));
      if (repository) loaded.set(repository.id, repository);
    }
    return loaded;
  }

  function all(): Repository[] {
    return (sorted ??= Array.from(byId().values()).sort((a, b) =>
      a.fullName.toLowerCase() < b.fullName.toLowerCase() ? -1 : 1,
    ));
  }

  function changed() {
    sorted = byName = undefined;
    version++;
  }

  function forgetCheckpoint(repoId: number) {
    forgottenUnseen.add(repoId);
    if (store.get(CHECKPOINT + repoId) !== undefined) store.delete(CHECKPOINT + repoId);
  }

  return {
    all,
    version: () => version,
    get: (repoId: number) => byId().get(repoId),
    named(fullName: string) {
      byName ??= new Map(
        all().map((repository) => [repository.fullName.toLowerCase(), repository]),
      );
      return byName.get(fullName.toLowerCase());
    },
    isSearchable: (repoId: number) => byId().has(repoId) && !excluded.has(repoId),

    put(repository: Repository) {
      const isNew = !byId().has(repository.id);
      const json = JSON.stringify(repository);
      if (!isNew && json === store.get(REPOSITORY + repository.id)) return;
      if (isNew) {
        // Left behind if the repository's own value was damaged, and its issues dropped.
        forgetCheckpoint(repository.id);
        forgottenUnseen.delete(repository.id);
      }
      store.set(REPOSITORY + repository.id, json);
      byId().set(repository.id, repository);
      changed();
    },
    remove(repoId: number) {
      forgetCheckpoint(repoId);
      store.delete(REPOSITORY + repoId);
      if (byId().delete(repoId)) changed();
    },
    exclude(repoIds: number[]) {
      const next = new Set(repoIds);
      if (next.size === excluded.size && repoIds.every((id) => excluded.has(id))) return;
      excluded = next;
      changed();
    },

    checkpoint(repoId: number) {
      forgottenUnseen.delete(repoId);
      return byId().has(repoId) ? store.get(CHECKPOINT + repoId) : undefined;
    },
    putCheckpoint(repoId: number, checkpoint: string) {
      if (!byId().has(repoId) || forgottenUnseen.has(repoId)) return;
      store.set(CHECKPOINT + repoId, checkpoint);
    },
    forgetCheckpoint,
  };
}
