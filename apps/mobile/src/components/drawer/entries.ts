import type { Repository } from "@issue-client/core/contract/repository";
import {
  BUILT_IN_IDS,
  BUILT_IN_VIEWS,
  type BuiltInId,
} from "@issue-client/core/list-criteria/list-view";
import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";

import { formatCount } from "@/lib/format";
import { nameSearch } from "@/lib/name-search";

export type Entry = { key: string; name: string } & (
  | { kind: "heading" }
  | { kind: "view"; id: BuiltInId }
  | { kind: "saved"; filter: SavedFilter }
  | { kind: "repository"; repository: Repository }
  | { kind: "fold"; open: boolean }
  | { kind: "page"; href: "/drafts" | "/saved-filters" | "/repositories" }
);

const page = (name: string, href: Extract<Entry, { kind: "page" }>["href"]): Entry => ({
  kind: "page",
  key: href,
  name,
  href,
});

/** The drawer's lines, in groups. A search leaves out what lacks its text, and groups left empty. */
export function drawerEntries(
  saved: SavedFilter[],
  { active, quiet }: { active: Repository[]; quiet: Repository[] },
  search: string,
  unfolded: boolean,
): Entry[] {
  const isFound = nameSearch(search);
  const group = (heading: string | null, entries: Entry[]): Entry[] => {
    const found = entries.filter(({ name }) => isFound(name));
    if (heading === null || found.length === 0) return found;
    return [{ kind: "heading", key: heading, name: heading }, ...found];
  };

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
  const entryOf = (repository: Repository): Entry => ({
    kind: "repository",
    key: String(repository.id),
    name: repository.fullName,
    repository,
  });
  const repos = active.map(entryOf);
  const searching = search.trim() !== "";
  if (quiet.length > 0 && !searching) {
    const name = `${formatCount(quiet.length)} quiet or empty`;
    repos.push({ kind: "fold", key: "fold", name, open: unfolded });
  }
  if (unfolded || searching) repos.push(...quiet.map(entryOf));

  return [
    ...group(null, [...views, page("Drafts", "/drafts")]),
    ...group("Filters", [...filters, page("Saved filters", "/saved-filters")]),
    // Ahead of the repositories, of which there may be hundreds.
    ...group("Synced", [page("Repositories", "/repositories"), ...repos]),
  ];
}
