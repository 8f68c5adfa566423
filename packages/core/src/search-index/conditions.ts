import type { Repository } from "../contract/repository";
import type { Filter } from "../filter/filter";
import type { Work } from "../scheduling/pacer";
import { foldTerm } from "../text/fold";
import { both, noBits, resized, type Bits } from "./bits";
import {
  fieldEntry,
  fieldNumber,
  isRepositoryField,
  nameMatcher,
  REPOSITORY_NAMES,
  type IssueField,
} from "./fields";
import { FLAG_BITS, NAME_SECTIONS, type RowSegment, type StoredFlag } from "./row-segment";
import type { RowMember } from "./row-set";
import type { SearchIndex } from "./search-index";
import type { Slots } from "./segment-set";
import { addSlots, ANY_SCOPE, findTerms, termsOf } from "./term-table";

/** The leaves of a filter that never need an issue's text. */
export type Condition = Exclude<Filter, { kind: "and" | "or" | "not" | "text" | "similar" }>;

/** What conditions depend on. A version changes whenever its subject does. */
export interface Surroundings {
  index: SearchIndex;
  repositories: {
    version(): number;
    all(): Repository[];
    get(repoId: number): Repository | undefined;
    isSearchable(repoId: number): boolean;
  };
  marks: {
    version(): number;
    isUnread(repoId: number, number: number, activity: number, reviewActivity: number): boolean;
  };
}

/** Sets the bits of those of a member's items that meet a condition. */
type Select = (member: RowMember, bits: Bits) => Work | void;

/** The items that meet a condition, and perhaps some removed ones. The result must not be changed. */
export function itemsMeeting(condition: Condition, surroundings: Surroundings): Work<Bits> {
  const { index } = surroundings;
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
      return byFlag(index, condition.flag);
    case "range": {
      const { min, max } = condition.bounds;
      return remembered(index, key, ({ segment, slots }, bits) => {
        const values = segment.columns[condition.field];
        setWhere(bits, slots, (doc) => values[doc]! >= min && values[doc]! <= max);
      });
    }
    case "has":
    case "name": {
      const { field } = condition;
      const { name, match } = condition.kind === "name" ? condition : ANY_NAME;
      if (!isRepositoryField(field)) return remembered(index, key, byName(field, name, match));
      const matches = nameMatcher(name, match);
      return ofRepositories((repository) => REPOSITORY_NAMES[field](repository).some(matches));
    }
    case "field":
      return remembered(index, key, byIssueField(condition));
  }
}

const ANY_NAME = { name: "", match: "prefix" } as const;

/** The items that searches cover. The result is the caller's own. */
export function* searchableItems(surroundings: Surroundings): Work<Bits> {
  const { present } = surroundings.index.rows;
  const { isSearchable } = surroundings.repositories;
  if (surroundings.index.rows.repoIds().every(isSearchable)) return present.slice();
  return both(present, yield* byRepository("searchable", surroundings, isSearchable));
}

export function byFlag(index: SearchIndex, flag: StoredFlag): Work<Bits> {
  const bit = FLAG_BITS[flag];
  return remembered(index, flag, ({ segment, slots }, bits) => {
    const { flags } = segment.columns;
    setWhere(bits, slots, (doc) => (flags[doc]! & bit) !== 0);
  });
}

export function byRepository(
  key: string,
  { index, repositories }: Surroundings,
  test: (repoId: number) => boolean,
): Work<Bits> {
  const select: Select = ({ segment, slots }, bits) => {
    const { repoId } = segment.columns;
    let lastId: number | undefined;
    let passed = false;
    setWhere(bits, slots, (doc) =>
      repoId[doc] === lastId ? passed : (passed = test((lastId = repoId[doc]!))),
    );
  };
  return remembered(index, key, select, repositories.version());
}

function unread({ index, marks }: Surroundings): Work<Bits> {
  const select: Select = ({ segment, slots }, bits) => {
    const { repoId, number, activity, reviewActivity } = segment.columns;
    setWhere(bits, slots, (doc) =>
      marks.isUnread(repoId[doc]!, number[doc]!, activity[doc]!, reviewActivity[doc]!),
    );
  };
  return remembered(index, "unread", select, marks.version());
}

/**
 * Runs `select` only on the rows that changed since the last result under `key`. All are looked at
 * again if `basis` has changed: the version of whatever else the condition reads.
 */
function* remembered(index: SearchIndex, key: string, select: Select, basis = 0): Work<Bits> {
  const { version, slotCount, segments } = index.rows;
  const last = index.conditions.get(key);
  const known = last?.basis === basis ? last : undefined;
  if (known?.version === version) return known.bits;

  const bits = known ? resized(known.bits, slotCount) : noBits(slotCount);
  for (const member of segments.snapshot()) {
    if (known && member.addedAt <= known.version) continue;
    yield;
    if (known) clearSlots(bits, member.slots);
    const work = select(member, bits);
    if (work) yield* work;
  }
  index.conditions.set(key, { version, basis, bits });
  return bits;
}

function setWhere(bits: Bits, slots: Slots, test: (doc: number) => boolean) {
  for (let doc = 0, size = slots.length; doc < size; doc++) {
    if (test(doc)) bits[slots[doc]! >> 5]! |= 1 << slots[doc]!;
  }
}

function clearSlots(bits: Bits, slots: Slots) {
  for (let doc = slots.length - 1; doc >= 0; doc--) bits[slots[doc]! >> 5]! &= ~(1 << slots[doc]!);
}

function byIssueField({ field, value }: Extract<Condition, { kind: "field" }>): Select {
  if (typeof value === "string") return byName("field", fieldEntry(field, value), "exact");
  const prefix = foldTerm(fieldEntry(field, ""));
  return byTerms("field", ({ names }, section) =>
    termsOf(names, section).flatMap((term, at) => {
      const number = fieldNumber(term.slice(prefix.length, term.indexOf("\t")));
      const inRange = value === null || (number >= value.min && number <= value.max);
      return term.startsWith(prefix) && inRange ? names.sectionStarts[section]! + at : [];
    }),
  );
}

function byName(field: IssueField, name: string, match: string): Select {
  const folded = foldTerm(name);
  const needle = match === "contains" ? folded : `\n${folded}${match === "exact" ? "\t" : ""}`;
  return byTerms(field, ({ names }, section) =>
    findTerms(names, section, folded === "" && match !== "exact" ? "\t" : needle),
  );
}

function byTerms(
  field: IssueField,
  find: (segment: RowSegment, section: number) => number[],
): Select {
  const section = NAME_SECTIONS.indexOf(field);
  return ({ segment, slots }, bits) =>
    addSlots(segment.names, slots, find(segment, section), ANY_SCOPE, bits);
}
