import { v4 as uuid } from "uuid";
import { z } from "zod";

import type { SmallStore } from "../storage/storage";
import { persisted } from "../storage/persisted";
import { problemOf } from "./condition-filter";
import { criteriaOf, criteriaSchema, type Criteria } from "./list-view";

const MAX_FILTER_NAME_LENGTH = 60;

const savedFilterSchema = criteriaSchema.extend({
  id: z.string(),
  name: z.string(),
  position: z.number(),
});
export type SavedFilter = z.infer<typeof savedFilterSchema>;

/** Each write throws, and changes nothing, if it is invalid or cannot be stored. */
export interface SavedFilters {
  /** In the user's order. */
  all(): SavedFilter[];
  /** Ignores case and spacing. */
  named(name: string): SavedFilter | undefined;
  /** Replaces the filter of that name, if there is one. */
  save(name: string, criteria: Criteria): SavedFilter;
  rename(id: string, name: string): void;
  remove(id: string): void;
  move(id: string, position: number): void;
  rewriteAll(rewrite: (filter: SavedFilter) => SavedFilter): void;
}

const tidy = (name: string) => name.trim().replace(/\s+/g, " ");

function nameProblem(name: string): string | null {
  if (tidy(name) === "") return "Give the filter a name.";
  if (tidy(name).length <= MAX_FILTER_NAME_LENGTH) return null;
  return `A name can be at most ${MAX_FILTER_NAME_LENGTH} characters long.`;
}

function refuse(problem: string | null): void {
  if (problem !== null) throw new Error(problem);
}

export function openSavedFilters(userStore: SmallStore): SavedFilters {
  const stored = persisted(userStore, "saved-filters", z.array(savedFilterSchema), []);
  const store = (filters: SavedFilter[]) =>
    stored.set(filters.map((filter, position) => ({ ...filter, position })));
  const without = (id: string) => stored.get().filter((filter) => filter.id !== id);
  const named = (name: string) =>
    stored.get().find((filter) => filter.name.toLowerCase() === tidy(name).toLowerCase());

  function place(filter: SavedFilter, position: number): void {
    const filters = without(filter.id);
    filters.splice(Math.max(0, position), 0, filter);
    store(filters);
  }

  return {
    all: stored.get,
    named,
    save(name, criteria) {
      refuse(nameProblem(name) ?? problemOf(criteria.root));
      const { id, position } = named(name) ?? { id: uuid(), position: stored.get().length };
      const filter = {
        ...criteriaOf(criteria),
        typedTo: undefined,
        id,
        name: tidy(name),
        position,
      };
      place(filter, position);
      return filter;
    },
    rename(id, name) {
      refuse(nameProblem(name));
      const namesake = named(name);
      if (namesake && namesake.id !== id) refuse(`Another filter is called “${namesake.name}”.`);
      store(stored.get().map((it) => (it.id === id ? { ...it, name: tidy(name) } : it)));
    },
    remove: (id) => store(without(id)),
    rewriteAll: (rewrite) => store(stored.get().map(rewrite)),
    move(id, position) {
      const filter = stored.get().find((it) => it.id === id);
      if (filter) place(filter, position);
    },
  };
}
