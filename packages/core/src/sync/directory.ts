import { observable } from "@legendapp/state";
import { z } from "zod";

import type { Api } from "../api/api";
import type { IssueCache } from "../cache/cache";
import { labelSchema, personSchema } from "../contract/issue";
import { milestoneSchema } from "../contract/repository";
import { emojiEntrySchema, type EmojiEntry } from "../contract/service";
import { logFault } from "../faults";
import { dailyLists } from "./daily-lists";
import type { Directory } from "./sync";

const EMOJI_KEY = "directory.emoji";
const TEAMS_KEY = "directory.teams";
const peopleKey = (repoId: number) => `directory.people.${repoId}`;
const labelsKey = (repoId: number) => `directory.labels.${repoId}`;
const milestonesKey = (repoId: number) => `directory.milestones.${repoId}`;
/** Its screen stores it, and it goes with its repository like the lists here. */
export const readmeKey = (repoId: number) => `readme/${repoId}`;

/** The directory as sync keeps it fresh. Neither refresh ever rejects. */
export interface SyncedDirectory extends Directory {
  refreshAccount(api: Api): Promise<void>;
  refreshRepository(api: Api, repoId: number): Promise<void>;
  forget(repoId: number): Promise<void>;
}

export function openDirectory(
  cache: IssueCache,
  tapApi: Api,
  serverNow: () => number,
): SyncedDirectory {
  const revision$ = observable(0);

  const { documents } = cache;
  const shelf = { documents, serverNow, onChange: () => revision$.set((revision) => revision + 1) };
  const emoji = dailyLists(shelf, emojiEntrySchema);
  const teams = dailyLists(shelf, z.string());
  const people = dailyLists(shelf, personSchema);
  const labels = dailyLists(shelf, labelSchema);
  const milestones = dailyLists(shelf, milestoneSchema);
  const allEmoji = () => emoji.items(EMOJI_KEY);
  let emojiIndex: { of: EmojiEntry[]; urls: Map<string, string> } | undefined;

  // Ahead of need, so that the first query and the first thread do not change once shown.
  void teams.load(TEAMS_KEY);
  cache.ready.then(allEmoji, (error) => logFault("opening the cache", error));

  async function refreshRepository(api: Api, repoId: number, maxAge?: number) {
    await logFailures([
      people.refresh(peopleKey(repoId), (options) => api.collaborators(repoId, options), maxAge),
      labels.refresh(labelsKey(repoId), (options) => api.labels(repoId, options), maxAge),
      milestones.refresh(
        milestonesKey(repoId),
        (options) => api.milestones(repoId, options),
        maxAge,
      ),
    ]);
  }

  return {
    revision$,
    emoji: allEmoji,
    emojiUrl(shortcode) {
      const all = allEmoji();
      if (emojiIndex?.of !== all) {
        emojiIndex = {
          of: all,
          urls: new Map(all.map((entry) => [entry.shortcode, entry.imageUrl])),
        };
      }
      return emojiIndex.urls.get(shortcode);
    },
    collaborators: (repoId) => people.items(peopleKey(repoId)),
    labels: (repoId) => labels.items(labelsKey(repoId)),
    milestones: (repoId) => milestones.items(milestonesKey(repoId)),
    teams: () => teams.items(TEAMS_KEY),
    freshen: (repoId) => refreshRepository(tapApi, repoId),
    refresh: (repoId) => refreshRepository(tapApi, repoId, 0),
    refreshRepository,
    async refreshAccount(api) {
      await logFailures([
        teams.refresh(TEAMS_KEY, (options) => api.teams(options)),
        emoji.refresh(EMOJI_KEY, async ({ etag }) => {
          const { data, ...reply } = await api.emoji({ etag });
          return { ...reply, data: data && { items: data, next: null } };
        }),
      ]);
    },
    forget: (repoId) =>
      documents.write([
        [peopleKey(repoId), undefined],
        [labelsKey(repoId), undefined],
        [milestonesKey(repoId), undefined],
        [readmeKey(repoId), undefined],
      ]),
  };
}

function logFailures(refreshes: Promise<void>[]) {
  const log = (error: unknown) => logFault("refreshing the directory", error);
  return Promise.all(refreshes.map((refresh) => refresh.catch(log)));
}
