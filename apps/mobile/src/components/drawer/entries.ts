import type { Repository } from "@issue-client/core/contract/repository";
import { foldTerm, foldText } from "@issue-client/core/search/fold";
import { BUILT_IN_IDS, BUILT_IN_VIEWS, type BuiltInId } from "@issue-client/core/views/list-view";
import type { SavedFilter } from "@issue-client/core/views/saved-filters";

export type Entry = { key: string; name: string } & (
  | { kind: "heading" }
  | { kind: "view"; id: BuiltInId }
  | { kind: "saved"; filter: SavedFilter }
  | { kind: "repository"; repository: Repository }
  | { kind: "page"; href: "/drafts" | "/saved-filters" | "/repositories" }
);

const page = (name: string, href: Extract<Entry, { kind: "page" }>["href"]): Entry => ({
  kind: "page",
  key: href,
  name,
  href,
});

interface Group {
  heading: string | null;
  entries: Entry[];
  /** The entries' names, as a search compares them. */
  folded: string[];
}

const group = (heading: string | null, entries: Entry[]): Group => ({
  heading,
  entries,
  folded: entries.map(({ name }) => foldText(name)),
});

/** The drawer's lines. A search leaves out what lacks its text, and groups left empty. */
export function findEntries(groups: Group[], search: string): Entry[] {
  const wanted = foldTerm(search);
  return groups.flatMap(({ heading, entries, folded }): Entry[] => {
    const found = entries.filter((_, at) => folded[at]!.includes(wanted));
    if (heading === null || found.length === 0) return found;
    return [{ kind: "heading", key: heading, name: heading }, ...found];
  });
}

export function drawerGroups(saved: SavedFilter[], repositories: Repository[]): Group[] {
  const views = BUILT_IN_IDS.map((id): Entry => ({
    kind: "view",
    key: id,
    name: BUILT_IN_VIEWS[id].name,
    id,
  }));
  const filters = saved.map((filter): Entry => ({
    kind: "saved",
    key: filter.id,
    name: filter.name,
    filter,
  }));
  const repos = repositories.map((repository): Entry => ({
    kind: "repository",
    key: String(repository.id),
    name: repository.fullName,
    repository,
  }));

  return [
    group(null, [...views, page("Drafts", "/drafts")]),
    group("Filters", [...filters, page("Saved filters", "/saved-filters")]),
    // Ahead of the repositories, of which there may be hundreds.
    group("Synced", [page("Repositories", "/repositories"), ...repos]),
  ];
}
