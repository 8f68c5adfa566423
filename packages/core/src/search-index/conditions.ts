import type { Repository } from "../contract/repository";
import type { Filter } from "../filter/filter";
import { bitsWhere, noBits, setBit, type Bits } from "./bits";
import {
  fieldEntry,
  fieldNumber,
  isRepositoryField,
  nameMatcher,
  REPOSITORY_NAMES,
  type IssueField,
} from "./fields";
import { foldTerm } from "../text/fold";
import { segmentMemo } from "./memo";
import type { Work } from "../scheduling/pacer";
import { FLAG_BITS, NAME_SECTIONS, type Segment, type StoredFlag } from "./segment";
import { addDocs, ANY_SCOPE, findTerms, termsOf } from "./term-table";

/** The leaves of a filter that never need an issue's text. */
export type Condition = Exclude<Filter, { kind: "and" | "or" | "not" | "text" }>;

/** What conditions depend on besides the segments. A version changes whenever its subject does. */
export interface Surroundings {
  repositories: {
    version(): number;
    get(repoId: number): Repository | undefined;
    isSearchable(repoId: number): boolean;
  };
  marks: {
    version(): number;
    isUnread(repoId: number, number: number, activity: number): boolean;
  };
}

/** Finds the documents of a segment that meet a condition. The result must not be changed. */
export type Selector = (segment: Segment) => Work<Bits>;

const rememberFixed = segmentMemo<Bits>(48);
/** Apart from the others, so that outdated versions push out no result that still holds. */
const rememberVersioned = segmentMemo<Bits>(16);

export function selectorOf(condition: Condition, surroundings: Surroundings): Selector {
  const key = JSON.stringify(condition);
  const ofRepositories = (test: (repository: Repository) => boolean) =>
    byRepository(key, surroundings, (repoId) => {
      const repository = surroundings.repositories.get(repoId);
      return repository !== undefined && test(repository);
    });

  switch (condition.kind) {
    case "flag":
      if (condition.flag === "unread") return unread(surroundings);
      if (condition.flag === "archived") return ofRepositories(({ archived }) => archived);
      return byFlag(condition.flag);
    case "range": {
      const { min, max } = condition.bounds;
      return fixed(key, ({ columns }) =>
        bitsWhere(columns[condition.field], (value) => value >= min && value <= max),
      );
    }
    case "has":
    case "name": {
      const { field } = condition;
      const { name, match } = condition.kind === "name" ? condition : ANY_NAME;
      if (!isRepositoryField(field)) return byName(key, field, name, match);
      const matches = nameMatcher(name, match);
      return ofRepositories((repository) => REPOSITORY_NAMES[field](repository).some(matches));
    }
    case "field": {
      const { field, value } = condition;
      if (typeof value === "string") return byName(key, "field", fieldEntry(field, value), "exact");
      const prefix = foldTerm(fieldEntry(field, ""));
      return byTerms(key, "field", (segment, section) =>
        termsOf(segment.names, section).flatMap((term, at) => {
          const number = fieldNumber(term.slice(prefix.length, term.indexOf("\t")));
          const inRange = value === null || (number >= value.min && number <= value.max);
          return term.startsWith(prefix) && inRange
            ? segment.names.sectionStarts[section]! + at
            : [];
        }),
      );
    }
  }
}

const ANY_NAME = { name: "", match: "prefix" } as const;

export function byFlag(flag: StoredFlag): Selector {
  const bit = FLAG_BITS[flag];
  return fixed(flag, ({ columns }) => bitsWhere(columns.flags, (flags) => (flags & bit) !== 0));
}

export function inSearchableRepository(surroundings: Surroundings): Selector {
  return byRepository("searchable", surroundings, surroundings.repositories.isSearchable);
}

export function byRepository(
  key: string,
  { repositories }: Surroundings,
  test: (repoId: number) => boolean,
): Selector {
  return (segment) =>
    rememberVersioned(segment, repositories.version() + key, function* () {
      yield;
      let lastId: number | undefined;
      let passed = false;
      return bitsWhere(segment.columns.repoId, (repoId) =>
        repoId === lastId ? passed : (passed = test((lastId = repoId))),
      );
    });
}

function unread({ marks }: Surroundings): Selector {
  return (segment) =>
    rememberVersioned(segment, `${marks.version()}unread`, function* () {
      yield;
      const { repoId, number, activity } = segment.columns;
      const bits = noBits(segment.size);
      for (let doc = 0; doc < segment.size; doc++) {
        if (marks.isUnread(repoId[doc]!, number[doc]!, activity[doc]!)) setBit(bits, doc);
      }
      return bits;
    });
}

function fixed(key: string, select: (segment: Segment) => Bits): Selector {
  return (segment) =>
    rememberFixed(segment, key, function* () {
      yield;
      return select(segment);
    });
}

function byName(key: string, field: IssueField, name: string, match: string): Selector {
  const folded = foldTerm(name);
  const needle = match === "contains" ? folded : `\n${folded}${match === "exact" ? "\t" : ""}`;
  return byTerms(key, field, ({ names }, section) =>
    findTerms(names, section, folded === "" && match !== "exact" ? "\t" : needle),
  );
}

function byTerms(
  key: string,
  field: IssueField,
  find: (segment: Segment, section: number) => number[],
): Selector {
  const section = NAME_SECTIONS.indexOf(field);
  return (segment) =>
    rememberFixed(segment, key, function* () {
      yield;
      const bits = noBits(segment.size);
      yield* addDocs(segment.names, find(segment, section), ANY_SCOPE, bits);
      return bits;
    });
}
