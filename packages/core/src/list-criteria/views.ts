import type { ObservableReadable } from "@legendapp/state";

import { logFault } from "../faults";
import type { Sort } from "../filter/filter";
import { narrowQuery } from "../query-syntax/edit";
import { perSession } from "../session/per-session";
import { persisted, type Persisted } from "../storage/persisted";
import { ignoreFullDisk, type SmallStore } from "../storage/storage";
import { NO_CONDITIONS } from "./conditions";
import { describeGroup } from "./describe";
import { holdsOnlyChoices, withChoice, withoutChoice, type Choice, type Facet } from "./facets";
import { asksTheSame, BUILT_IN_VIEWS, criteriaOf, isBareScope, listViewSchema } from "./list-view";
import { viewOfScope, withSort, type ChipId, type ListView, type Scope } from "./list-view";
import { openRecentSearches, type RecentSearches } from "./recent-searches";
import { openRenames } from "./renames";
import { openSavedFilters, type SavedFilter, type SavedFilters } from "./saved-filters";

/** What a list shows, and every way to change it. */
export interface Views {
  readonly current$: ObservableReadable<ListView>;
  current(): ListView;
  readonly saved: SavedFilters;
  readonly recent: RecentSearches;
  /** Give `typedTo` for a key press. Any other text is read exactly as it stands. */
  setText(text: string, typedTo?: number): void;
  /** A value that was half typed is read as it stands from now on. */
  finishTyping(): void;
  toggleChip(chip: ChipId): void;
  choose(choice: Choice): void;
  /** Takes back one choice of a facet, or else all of them. */
  unchoose(facet: Facet, value?: Choice["value"]): void;
  setSort(sort: Sort | null): void;
  /** Shows an edited copy of the current view. */
  apply(edited: ListView): void;
  showScope(scope: Scope): void;
  showSaved(filter: SavedFilter): void;
  /** Shows a query over everything cached. */
  showQuery(text: string): void;
  /** Moves a built-in view's query into the search field, where it can be changed. */
  editScope(): void;
  /** Drops what `filterLabel` names: a saved filter with all that it set, or else the conditions. */
  dropFilter(): void;
  /** Drops all that narrows the view or repository, and stays in it. */
  clear(): void;
  /** Views that start at a query and are not stored. They share the saved filters and recent searches. */
  aside(query: string): Views;
}

/** The saved filter that a view came from. One that was emptied comes from none. */
export function originOf(view: ListView, saved: SavedFilter[]) {
  const filter = saved.find(({ id }) => id === view.savedId);
  const edited = filter !== undefined && !asksTheSame(view, filter);
  if (!filter || (edited && isBareScope(view))) return undefined;
  return { filter, edited, name: edited ? `${filter.name} (edited)` : filter.name };
}

/** The text of the active filter's chip, or null when the other controls say it all. */
export function filterLabel(view: ListView, saved: SavedFilter[]): string | null {
  const origin = originOf(view, saved);
  if (origin) return origin.name;
  return holdsOnlyChoices(view.root) ? null : describeGroup(view.root) || null;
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

/** The home list's views, which a restart brings back. */
export function openViews(userStore: SmallStore): Views {
  const view = persisted(evenWhenFull(userStore), "list-view", listViewSchema, viewOfScope("all"));
  const saved = openSavedFilters(userStore);
  const views = viewsOver(view, saved, openRecentSearches(evenWhenFull(userStore)));
  views.finishTyping();
  return views;
}

function viewsOver(view: Persisted<ListView>, saved: SavedFilters, recent: RecentSearches): Views {
  function show(next: ListView) {
    view.set(originOf(next, saved.all()) ? next : { ...next, savedId: null });
  }
  const change = (changes: Partial<ListView>) => show({ ...view.get(), ...changes });
  const showScope = (scope: Scope, text = "") =>
    show({ ...viewOfScope(scope), text, sort: view.get().sort });

  return {
    current$: view.value$,
    current: view.get,
    saved,
    recent,
    setText: (text, typedTo) => change({ text, typedTo }),
    finishTyping() {
      const origin = originOf(view.get(), saved.all());
      const typedTo = origin?.edited === false ? origin.filter.typedTo : undefined;
      if (typedTo !== view.get().typedTo) change({ typedTo });
    },
    toggleChip(chip) {
      const { chips } = view.get();
      change({
        chips: chips.includes(chip) ? chips.filter((it) => it !== chip) : [...chips, chip],
      });
    },
    choose: (choice) => show(withChoice(view.get(), choice)),
    unchoose: (facet, value) => show(withoutChoice(view.get(), facet, value)),
    setSort: (sort) => show(withSort(view.get(), sort)),
    apply: show,
    showScope: (scope) => showScope(scope),
    showSaved: (filter) => show({ ...criteriaOf(filter), savedId: filter.id }),
    showQuery: (text) => showScope("all", text),
    editScope() {
      const { scope, text } = view.get();
      if (typeof scope === "number") return;
      const terms = BUILT_IN_VIEWS[scope].query.split(" ");
      change({ scope: "all", text: terms.reduce(narrowQuery, text), typedTo: undefined });
    },
    dropFilter() {
      if (originOf(view.get(), saved.all())) showScope("all");
      else change({ root: NO_CONDITIONS });
    },
    clear: () => showScope(view.get().scope),
    aside(text) {
      const start = { ...viewOfScope("all"), text };
      return viewsOver(persisted(KEEPS_NOTHING, "", listViewSchema, start), saved, recent);
    },
  };
}

export const viewsOf = perSession(({ userStore, cache }) => {
  const views = openViews(userStore);
  const noteNames = openRenames(userStore, (rewrite) => {
    const view = rewrite(views.current());
    views.saved.rewriteAll(rewrite);
    views.apply(view);
  });
  function followRenames() {
    try {
      noteNames(cache.repositories());
    } catch (error) {
      // The old names stay on record, so the next change tries again.
      logFault("following a renamed repository", error);
    }
  }
  followRenames();
  cache.revision$.onChange(followRenames);
  return views;
});
