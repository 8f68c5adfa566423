import type { IssueRef } from "../contract/issue";
import type { Repository } from "../contract/repository";
import { ALL_SCOPES, type Bounds, type Filter, type NameField, type Sort } from "../filter/filter";
import {
  fieldNumber,
  isRepositoryField,
  ISSUE_FLAGS,
  ISSUE_NAMES,
  nameMatcher,
  type numbersOf,
  REPOSITORY_NAMES,
  type Item,
} from "./fields";
import { wholeText } from "../records/head";
import { allPosts, type Posts } from "../records/posts";
import type { Thread } from "../records/record";
import { EMPTY_SUMMARY, extendSummary } from "../records/summary";
import { runAtOnce } from "../scheduling/pacer";
import { foldTerm, foldText } from "../text/fold";

type FullRecord = IssueRef & Posts & Pick<Thread, "issue" | "facts">;

const knownItems = new WeakMap<FullRecord, Item>();

/** What the index would hold of a record that was stored in one write. */
export function itemOf(record: FullRecord): Item {
  let item = knownItems.get(record);
  if (!item) {
    const summary = runAtOnce(extendSummary(EMPTY_SUMMARY, wholeText(record)));
    knownItems.set(record, (item = { issue: record.issue, facts: record.facts, summary }));
  }
  return item;
}

export interface ScanItem {
  record: FullRecord;
  repository: Repository;
  unread: boolean;
  /** The issue's `numbersOf`. */
  numbers: ReturnType<typeof numbersOf>;
}

/**
 * Search with no index, which defines what the index must answer. The app never runs it: it is the
 * tests' oracle and, with a cheaper `fold`, the benchmark's baseline.
 */
export function scan(items: ScanItem[], filter: Filter, sort: Sort, fold = foldText): ScanItem[] {
  // The ranking of Best match is not defined here: only which items it holds.
  const field = sort.field === "relevance" ? "updated" : sort.field;
  const direction = sort.dir === "asc" ? 1 : -1;
  return items
    .filter(testOf(filter, fold))
    .map((item) => ({ item, value: item.numbers[field] }))
    .sort((a, b) => direction * (a.value - b.value || compareByUpdate(a.item, b.item)))
    .map(({ item }) => item);
}

function compareByUpdate(a: ScanItem, b: ScanItem): number {
  return (
    a.numbers.updated - b.numbers.updated ||
    a.record.repoId - b.record.repoId ||
    a.record.number - b.record.number
  );
}

function testOf(filter: Filter, fold: (text: string) => string): (item: ScanItem) => boolean {
  switch (filter.kind) {
    case "and":
    case "or": {
      const tests = filter.items.map((item) => testOf(item, fold));
      const method = filter.kind === "and" ? "every" : "some";
      return (item) => tests[method]((test) => test(item));
    }
    case "not": {
      const test = testOf(filter.item, fold);
      return (item) => !test(item);
    }
    case "text": {
      const term = foldTerm(filter.text);
      const [inTitle, inBody, inComments] = ALL_SCOPES.map((scope) =>
        filter.scopes.includes(scope),
      );
      const holds = ({ body }: { body: string }) => fold(body).includes(term);
      return ({ record }) =>
        term === "" ||
        (inTitle! && fold(record.issue.title).includes(term)) ||
        (inBody! && holds(record.issue)) ||
        (inComments! && allPosts(record).some(holds));
    }
    case "name": {
      const matches = nameMatcher(filter.name, filter.match);
      return (item) => namesOf(item, filter.field).some(matches);
    }
    case "similar":
      throw new Error("Likeness is a ranking, which only the index defines.");
    case "has":
      return (item) => namesOf(item, filter.field).length > 0;
    case "flag": {
      const { flag } = filter;
      if (flag === "unread") return (item) => item.unread;
      if (flag === "archived") return (item) => item.repository.archived;
      return (item) => ISSUE_FLAGS[flag](itemOf(item.record));
    }
    case "range":
      return ({ numbers }) => within(filter.bounds, numbers[filter.field]);
    case "field": {
      const wanted = filter.value;
      const isField = nameMatcher(filter.field, "exact");
      const fits =
        typeof wanted === "string"
          ? nameMatcher(wanted, "exact")
          : (value: string) => wanted === null || within(wanted, fieldNumber(foldTerm(value)));
      return ({ record }) =>
        record.issue.fields.some(({ name, value }) => isField(name) && fits(String(value)));
    }
  }
}

function namesOf({ record, repository }: ScanItem, field: NameField): string[] {
  return isRepositoryField(field)
    ? REPOSITORY_NAMES[field](repository)
    : ISSUE_NAMES[field](itemOf(record));
}

function within({ min, max }: Bounds, value: number): boolean {
  return value >= min && value <= max;
}
