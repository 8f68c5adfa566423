import { z } from "zod";

import { itemsOf, knownPagesSchema, readPages } from "../api/pages";
import { pageSchema, repositoryPageSchema } from "../contract/replies";
import { readJson } from "../storage/persisted";
import type { SyncParts } from "./sync-parts";

const KEY = "sync.repositoryPages";
const idPagesSchema = knownPagesSchema(
  pageSchema(z.number()).extend(
    repositoryPageSchema.pick({ partial: true, openCounts: true }).shape,
  ),
);
type IdPages = z.infer<typeof idPagesSchema>;

export interface RepositoryListing {
  hiddenBySso: boolean;
  /** GitHub's count of open items, by repository id. */
  openCounts: Record<number, number>;
}

/** Stores the repositories that the account can reach, and removes those that it surely cannot. */
export async function syncRepositoryList(
  { apis, cache, directory }: SyncParts,
  onAnswer: () => void,
): Promise<RepositoryListing> {
  async function list(): Promise<IdPages> {
    const known = (readJson(cache.extras, KEY, idPagesSchema) ?? []).filter(({ data }) =>
      data.items.every((repoId) => cache.repository(repoId)),
    );
    const pages = await readPages(async (options) => {
      const { data, ...reply } = await apis.news.repositories(options);
      onAnswer();
      if (!data) return { ...reply, data };
      // Until this listing ends, the stored ETags no longer describe what the cache holds.
      cache.extras.delete(KEY);
      await cache.putRepositories(data.items);
      return { ...reply, data: { ...data, items: data.items.map(({ id }) => id) } };
    }, known);
    cache.extras.set(KEY, JSON.stringify(pages));
    return pages;
  }

  function absentFrom(pages: IdPages): number[] {
    if (pages.some(({ data }) => data.partial)) return [];
    const listed = new Set(itemsOf(pages));
    return cache.repositories().flatMap(({ id }) => (listed.has(id) ? [] : id));
  }

  const pages = await list();
  let lost = absentFrom(pages);
  // A rename or deletion between two pages shifts the list, and hides a repository that is there.
  if (lost.length > 0 && pages.length > 1) {
    const again = new Set(absentFrom(await list()));
    lost = lost.filter((repoId) => again.has(repoId));
  }
  for (const repoId of lost) {
    await directory.forget(repoId);
    await cache.removeRepository(repoId);
  }
  return {
    hiddenBySso: pages.some(({ data }) => data.partial),
    openCounts: Object.fromEntries(pages.flatMap(({ data }) => Object.entries(data.openCounts))),
  };
}
