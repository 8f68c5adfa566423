import { z } from "zod";

import type { SmallStore } from "../storage/storage";
import { persisted, type Persisted } from "../storage/persisted";

export const SYNC_MINUTES = [5, 15, 30] as const;

const settingsSchema = z.object({
  syncMinutes: z.literal(SYNC_MINUTES),
  /** Kept as exclusions, so that a newly detected repository syncs. */
  excludedRepoIds: z.array(z.number()),
});
export type Settings = z.infer<typeof settingsSchema>;

export function withIncluded(settings: Settings, repoIds: number[], included: boolean): Settings {
  const changing = new Set(repoIds);
  const others = settings.excludedRepoIds.filter((id) => !changing.has(id));
  return { ...settings, excludedRepoIds: included ? others : [...others, ...changing] };
}

export function openSettings(userStore: SmallStore): Persisted<Settings> {
  return persisted(userStore, "settings", settingsSchema, { syncMinutes: 5, excludedRepoIds: [] });
}
