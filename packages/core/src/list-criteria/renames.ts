import { z } from "zod";

import type { Repository } from "../contract/repository";
import { withRepositoriesRenamed } from "../query-syntax/edit";
import { persisted } from "../storage/persisted";
import type { SmallStore } from "../storage/storage";
import { isGroup, type ConditionGroup } from "./conditions";
import { withText, type Criteria } from "./list-view";

/** Gives criteria the present names of their repositories. */
export type Rewrite = <View extends Criteria>(view: View) => View;

/**
 * Filters name a repository, and GitHub lets it change its name or owner. So the last name of each
 * is kept, and the returned function calls `apply` when the repositories that it is given differ.
 */
export function openRenames(userStore: SmallStore, apply: (rewrite: Rewrite) => void) {
  const lastNames = persisted(userStore, "repository-names", z.record(z.string(), z.string()), {});
  return (repositories: Repository[]) => {
    const known = lastNames.get();
    const changed = repositories.filter(({ id, fullName }) => known[id] !== fullName);
    if (changed.length === 0) return;
    const newNames = new Map(
      changed.flatMap(({ id, fullName }) =>
        known[id] ? [[known[id].toLowerCase(), fullName]] : [],
      ),
    );
    if (newNames.size > 0) apply(rewriteWith((name) => newNames.get(name.trim().toLowerCase())));
    lastNames.set({ ...known, ...Object.fromEntries(changed.map((it) => [it.id, it.fullName])) });
  };
}

function rewriteWith(rename: (fullName: string) => string | undefined): Rewrite {
  const renamed = (group: ConditionGroup): ConditionGroup => ({
    ...group,
    items: group.items.map((item) => {
      if (isGroup(item)) return renamed(item);
      if (item.field !== "repo" || item.operator === "contains") return item;
      return { ...item, value: rename(String(item.value)) ?? item.value };
    }),
  });
  return (view) =>
    withText({ ...view, root: renamed(view.root) }, withRepositoriesRenamed(view.text, rename));
}
