import type { NameField } from "../query/filter";
import { both, countBits, without } from "../search/bits";
import { byFlag, byRepository, type Surroundings } from "../search/conditions";
import {
  FIELD_SEPARATOR,
  isRepositoryField,
  REPOSITORY_NAMES,
  type IssueField,
} from "../search/fields";
import { foldTerm } from "../search/fold";
import { addName, mostUsedFirst, tallyNames, type NameTally } from "../search/names";
import { runAtOnce } from "../search/pacer";
import { searchableDocs } from "../search/selection";
import type { IssueCache, NameCount } from "./cache";
import type { Stores } from "./recovery";

/** The cache's synchronous tallies over all issues, each remembered until its subject changes. */
export function openTallies(
  { segments, repositories }: Stores,
  surroundings: Surroundings,
): Pick<IssueCache, "names" | "fieldNames" | "missingFactsCount"> {
  const searchable = searchableDocs(surroundings);
  const lists = new Map<string, { version: number; names: NameCount[] }>();

  function tally(field: NameField | IssueField, repoId?: number): NameTally {
    const names: NameTally = new Map();
    if (field !== "field" && isRepositoryField(field)) {
      for (const repository of repositories.all()) {
        const { id } = repository;
        if (repoId === undefined ? !repositories.isSearchable(id) : id !== repoId) continue;
        for (const name of REPOSITORY_NAMES[field](repository)) {
          addName(names, foldTerm(name), name, segments.counts(id).total);
        }
      }
      return names;
    }
    const inRepository = byRepository(`id${repoId}`, surroundings, (id) => id === repoId);
    for (const member of segments.members) {
      const docs =
        repoId === undefined
          ? runAtOnce(searchable(member))
          : both(member.live, runAtOnce(inRepository(member.segment)));
      if (countBits(docs, 0) > 0) tallyNames(names, member.segment, field, docs);
    }
    return names;
  }

  function names(field: NameField | IssueField, repoId?: number): NameCount[] {
    const version = segments.version + repositories.version();
    let list = lists.get(field + repoId);
    if (list?.version !== version) {
      list = { version, names: mostUsedFirst(tally(field, repoId)) };
      lists.set(field + repoId, list);
    }
    return list.names;
  }

  return {
    names,
    fieldNames() {
      const fields: NameTally = new Map();
      for (const { name: entry, count } of names("field")) {
        const name = entry.slice(0, entry.indexOf(FIELD_SEPARATOR));
        addName(fields, foldTerm(name), name, count);
      }
      return mostUsedFirst(fields).map(({ name }) => name);
    },
    missingFactsCount() {
      const hadFacts = byFlag("hadFacts");
      return segments.members.reduce((sum, member) => {
        const docs = without(runAtOnce(searchable(member)), runAtOnce(hadFacts(member.segment)));
        return sum + countBits(docs);
      }, 0);
    },
  };
}
