import type { Repository } from "../contract/repository";
import type { SmallStore } from "../storage/storage";
import { parseStored } from "../storage/stored-json";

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
  /** How often each repository's checkpoint was forgotten. */
  const losses = new Map<number, number>();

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

  function deleteCheckpoint(repoId: number) {
    if (store.get(CHECKPOINT + repoId) !== undefined) store.delete(CHECKPOINT + repoId);
  }

  function forgetCheckpoint(repoId: number) {
    losses.set(repoId, (losses.get(repoId) ?? 0) + 1);
    deleteCheckpoint(repoId);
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
      // A damaged repository value loses its issues, but leaves its checkpoint behind.
      if (isNew) deleteCheckpoint(repository.id);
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

    checkpoint: (repoId: number) =>
      byId().has(repoId) ? store.get(CHECKPOINT + repoId) : undefined,
    /** Returns the write, which does nothing if the repository loses data before it is run. */
    prepareCheckpoint(repoId: number, checkpoint: string) {
      const lossesThen = losses.get(repoId);
      return () => {
        if (!byId().has(repoId) || losses.get(repoId) !== lossesThen) return;
        store.set(CHECKPOINT + repoId, checkpoint);
      };
    },
    forgetCheckpoint,
  };
}
