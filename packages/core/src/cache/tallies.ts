import type { NameField } from "../filter/filter";
import { groupBy } from "../group-by";
import { runAtOnce, type Work } from "../scheduling/pacer";
import { both, countBits, without, type Bits } from "../search-index/bits";
import { byFlag, byRepository, searchableItems } from "../search-index/conditions";
import {
  FIELD_SEPARATOR,
  isRepositoryField,
  REPOSITORY_NAMES,
  type IssueField,
} from "../search-index/fields";
import {
  addName,
  mostUsedFirst,
  tallyNames,
  type NameCount,
  type NameTally,
} from "../search-index/names";
import { matchingItems } from "../search-index/search";
import type { Searchable } from "../search-index/searchable";
import { docsIn } from "../search-index/segment-set";
import { foldTerm } from "../text/fold";
import type { Tallies } from "./cache";

interface NameList {
  names: NameCount[];
  /** The version of the items and repositories at which the latest count began. */
  version: number;
  counting: boolean;
}

export function openTallies(source: Searchable, afterLateCount: () => void): Tallies {
  const { index, repositories, pacer } = source;
  const { rows } = index;
  const lists = new Map<string, NameList>();
  let fields: { entries: NameCount[]; names: string[] } | undefined;

  function* tally(field: NameField | IssueField, items: Bits): Work<NameCount[]> {
    const names: NameTally = new Map();
    for (const member of rows.segments.snapshot()) {
      yield;
      const docs = docsIn(member.slots, items);
      if (docs.length === 0) continue;
      if (field === "field" || !isRepositoryField(field)) {
        yield* tallyNames(names, member, field, items);
        continue;
      }
      for (const [id, { length }] of groupBy(docs, (doc) => member.segment.columns.repoId[doc]!)) {
        const repository = repositories.get(id);
        for (const name of repository ? REPOSITORY_NAMES[field](repository) : []) {
          addName(names, foldTerm(name), name, length);
        }
      }
    }
    return yield* mostUsedFirst(names);
  }

  /** Repositories' names count even where they have no items. */
  function* count(field: NameField | IssueField, repoId?: number): Work<NameCount[]> {
    if (field !== "field" && isRepositoryField(field)) {
      const names: NameTally = new Map();
      for (const repository of repositories.all()) {
        const { id } = repository;
        if (repoId === undefined ? !repositories.isSearchable(id) : id !== repoId) continue;
        for (const name of REPOSITORY_NAMES[field](repository)) {
          addName(names, foldTerm(name), name, rows.counts(id).total);
        }
      }
      return yield* mostUsedFirst(names);
    }
    const items =
      repoId === undefined
        ? yield* searchableItems(source)
        : both(rows.present, yield* byRepository(`id${repoId}`, source, (id) => id === repoId));
    return yield* tally(field, items);
  }

  /** Counts for one slice at once. If that is not enough, the old names stand until the rest is done. */
  function recount(list: NameList, work: Work<NameCount[]>) {
    let late = false;
    list.counting = true;
    void pacer.begin().run(
      (function* () {
        list.names = yield* work;
        list.counting = false;
        if (late) afterLateCount();
      })(),
    );
    late = true;
  }

  function names(field: NameField | IssueField, repoId?: number): NameCount[] {
    const version = rows.version + repositories.version();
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
    async countNames(field, filter, signal) {
      const pace = pacer.begin(signal);
      if (!filter) return pace.run(count(field));
      return pace.run(tally(field, await matchingItems(source, filter, pace)));
    },
    fieldNames() {
      const entries = names("field");
      if (fields?.entries !== entries) fields = { entries, names: fieldNamesOf(entries) };
      return fields.names;
    },
    missingFactsCount(withProjects) {
      const known = runAtOnce(byFlag(index, withProjects ? "hasProjects" : "hasFacts"));
      return countBits(without(runAtOnce(searchableItems(source)), known));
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
