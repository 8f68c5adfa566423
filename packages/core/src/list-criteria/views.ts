import type { ObservableReadable } from "@legendapp/state";

import { perSession } from "../session/per-session";
import type { Sort } from "../filter/filter";
import { ignoreFullDisk, type SmallStore } from "../storage/storage";
import { persisted, type Persisted } from "../storage/persisted";
import { NO_CONDITIONS } from "./conditions";
import { describeGroup } from "./describe";
import { criteriaOf, listViewSchema, viewOfScope, withSort, withText } from "./list-view";
import type { ChipId, ListView, Scope } from "./list-view";
import { openRecentSearches, type RecentSearches } from "./recent-searches";
import { openSavedFilters, type SavedFilter, type SavedFilters } from "./saved-filters";

/** What the issue list shows, kept across restarts, and every way to change it. */
export interface Views {
  readonly current$: ObservableReadable<ListView>;
  current(): ListView;
  readonly saved: SavedFilters;
  readonly recent: RecentSearches;
  /** Give `typedTo` for text from the keyboard. */
  setText(text: string, typedTo?: number): void;
  toggleChip(chip: ChipId): void;
  setSort(sort: Sort): void;
  /** Shows an edited copy of the current view. With other conditions, it is no longer the saved filter. */
  apply(edited: ListView): void;
  showScope(scope: Scope): void;
  showSaved(filter: SavedFilter): void;
  /** Shows a query over everything cached. */
  showQuery(text: string): void;
  /** Drops what `filterLabel` names: a saved filter with all that it set, or else the conditions. */
  dropFilter(): void;
  /** Back to everything cached, in the same order. */
  clear(): void;
  /** Views that start at a query and are not stored. They share the saved filters and recent searches. */
  aside(query: string): Views;
}

/** The text of the active filter's chip, or null when there is no such filter. */
export function filterLabel(view: ListView, saved: SavedFilter[]): string | null {
  return saved.find(({ id }) => id === view.savedId)?.name ?? (describeGroup(view.root) || null);
}

/** Searching must go on with a full disk, at the price of a restart showing an earlier view. */
function evenWhenFull(store: SmallStore): SmallStore {
  return {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    delete: (key) => store.delete(key),
    set(key, value) {
      try {
        store.set(key, value);
      } catch (error) {
        ignoreFullDisk(error);
      }
    },
  };
}

const KEEPS_NOTHING: SmallStore = { get: () => undefined, keys: () => [], set() {}, delete() {} };

export function openViews(userStore: SmallStore): Views {
  const view = persisted(evenWhenFull(userStore), "list-view", listViewSchema, viewOfScope("all"));
  return viewsOver(view, openSavedFilters(userStore), openRecentSearches(evenWhenFull(userStore)));
}

function viewsOver(view: Persisted<ListView>, saved: SavedFilters, recent: RecentSearches): Views {
  const change = (changes: Partial<ListView>) => view.set({ ...view.get(), ...changes });
  const showScope = (scope: Scope, text = "") =>
    view.set({ ...viewOfScope(scope), text, sort: view.get().sort });

  return {
    current$: view.value$,
    current: view.get,
    saved,
    recent,
    setText(text, typedTo) {
      if (typedTo === undefined) view.set(withText(view.get(), text));
      else change({ text, typedTo });
    },
    toggleChip(chip) {
      const { chips } = view.get();
      change({
        chips: chips.includes(chip) ? chips.filter((it) => it !== chip) : [...chips, chip],
      });
    },
    setSort: (sort) => view.set(withSort(view.get(), sort)),
    apply(edited) {
      const sameConditions = JSON.stringify(edited.root) === JSON.stringify(view.get().root);
      view.set(sameConditions ? edited : { ...edited, savedId: null });
    },
    showScope: (scope) => showScope(scope),
    showSaved: (filter) => view.set({ ...criteriaOf(filter), savedId: filter.id }),
    showQuery: (text) => showScope("all", text),
    dropFilter() {
      if (saved.all().some(({ id }) => id === view.get().savedId)) showScope("all");
      else change({ root: NO_CONDITIONS, savedId: null });
    },
    clear: () => showScope("all"),
    aside(text) {
      const start = { ...viewOfScope("all"), text };
      return viewsOver(persisted(KEEPS_NOTHING, "", listViewSchema, start), saved, recent);
    },
  };
}

export const viewsOf = perSession(({ userStore }) => openViews(userStore));
