import type { NameField } from "../filter/filter";
import { both, countBits, without } from "../search-index/bits";
import { byFlag, byRepository } from "../search-index/conditions";
import {
  FIELD_SEPARATOR,
  isRepositoryField,
  REPOSITORY_NAMES,
  type IssueField,
} from "../search-index/fields";
import { foldTerm } from "../text/fold";
import { addName, mostUsedFirst, tallyNames, type NameTally } from "../search-index/names";
import { runAtOnce, type Work } from "../scheduling/pacer";
import type { Searchable } from "../search-index/search";
import { searchableDocs } from "../search-index/selection";
import type { IssueCache } from "./cache";
import type { NameCount } from "../search-index/names";
import type { Stores } from "./recovery";

interface NameList {
  names: NameCount[];
  /** Of the issues and repositories, when they were last counted or the count began. */
  version: number;
  counting: boolean;
}

/** The cache's tallies over all issues. */
export function openTallies(
  { segments, repositories }: Stores,
  surroundings: Searchable,
  afterLateCount: () => void,
): Pick<IssueCache, "names" | "countNames" | "fieldNames" | "missingFactsCount"> {
  const searchable = searchableDocs(surroundings);
  const lists = new Map<string, NameList>();
  let fields: { entries: NameCount[]; names: string[] } | undefined;

  function* count(field: NameField | IssueField, repoId?: number): Work<NameCount[]> {
    const names: NameTally = new Map();
    if (field !== "field" && isRepositoryField(field)) {
      for (const repository of repositories.all()) {
        const { id } = repository;
        if (repoId === undefined ? !repositories.isSearchable(id) : id !== repoId) continue;
        for (const name of REPOSITORY_NAMES[field](repository)) {
          addName(names, foldTerm(name), name, segments.counts(id).total);
        }
      }
      return yield* mostUsedFirst(names);
    }
    const inRepository = byRepository(`id${repoId}`, surroundings, (id) => id === repoId);
    for (const member of segments.members.map((it) => ({ ...it }))) {
      const docs =
        repoId === undefined
          ? yield* searchable(member)
          : both(member.live, yield* inRepository(member.segment));
      if (countBits(docs, 0) > 0) yield* tallyNames(names, member.segment, field, docs);
    }
    return yield* mostUsedFirst(names);
  }

  /** Counts for one slice at once. If that is not enough, the old names stand until the rest is done. */
  function recount(list: NameList, work: Work<NameCount[]>) {
    let late = false;
    list.counting = true;
    void surroundings.pacer.begin().run(
      (function* () {
        list.names = yield* work;
        list.counting = false;
        if (late) afterLateCount();
      })(),
    );
    late = true;
  }

  function names(field: NameField | IssueField, repoId?: number): NameCount[] {
    const version = segments.version + repositories.version();
    let list = lists.get(field + repoId);
    if (!list) {
      list = { version, names: runAtOnce(count(field, repoId)), counting: false };
      lists.set(field + repoId, list);
    } else if (list.version !== version && !list.counting) {
      list.version = version;
      recount(list, count(field, repoId));
    }
    return list.names;
  }

  return {
    names,
    countNames: (field) => surroundings.pacer.begin().run(count(field)),
    fieldNames() {
      const entries = names("field");
      if (fields?.entries !== entries) fields = { entries, names: fieldNamesOf(entries) };
      return fields.names;
    },
    missingFactsCount(withProjects) {
      const known = byFlag(withProjects ? "hasProjects" : "hasFacts");
      return segments.members.reduce((sum, member) => {
        const docs = without(runAtOnce(searchable(member)), runAtOnce(known(member.segment)));
        return sum + countBits(docs);
      }, 0);
    },
  };
}

function fieldNamesOf(entries: NameCount[]): string[] {
  const fields: NameTally = new Map();
  const nameOf = (entry: string) => entry.slice(0, entry.indexOf(FIELD_SEPARATOR));
  for (const { name, folded, count } of entries)
    addName(fields, nameOf(folded), nameOf(name), count);
  return runAtOnce(mostUsedFirst(fields)).map(({ name }) => name);
}
