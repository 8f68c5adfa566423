import { hasCurrentFacts, textParts, type IssueRecord } from "../records/record";
import {
  activityByOthers,
  ISSUE_FLAGS,
  ISSUE_NAMES,
  numbersOf,
  type FullRecord,
  type IssueFlag,
} from "./fields";
import { foldInSteps, foldTerm } from "../text/fold";
import { mentionsOf } from "./mentions";
import type { Work } from "../scheduling/pacer";
import { joinFilters } from "./pairs";
import { finishRows, startRows, type RowsDraft } from "./rows-draft";
import { FLAG_BITS, NAME_SECTIONS, type ColumnName, type Segment } from "./segment";
import { addPosting, packTable, type DraftTerm } from "./table-writer";
import { ANY_SCOPE } from "./term-table";
import { WordIndexer } from "./word-indexer";

/** A record, with its `textParts` folded. */
export interface Entry {
  record: IssueRecord;
  folded: string[];
}

export function* entriesOf(records: IssueRecord[]): Work<Entry[]> {
  const entries: Entry[] = [];
  for (const record of records) {
    const folded: string[] = [];
    for (const text of textParts(record)) folded.push(yield* foldInSteps(text));
    entries.push({ record, folded });
  }
  return entries;
}

export function* buildSegment(entries: Entry[], viewerLogin: string): Work<Segment> {
  const rows = startRows(entries.length);
  const words = new WordIndexer();
  const names = NAME_SECTIONS.map(() => new Map<string, DraftTerm>());
  for (const [doc, { record, folded }] of entries.entries()) {
    rows.columns.repoId[doc] = record.repoId;
    rows.columns.number[doc] = record.number;
    if (record.issue) {
      addRow(rows, doc, record as FullRecord, viewerLogin);
      yield* addNames(names, doc, record as FullRecord);
    }
    yield* words.add(record.issue ? folded : []);
  }
  const nameSections = names.map((terms) => Array.from(terms.values()));
  return {
    ...(yield* finishRows(rows)),
    words: yield* words.pack(),
    pairs: joinFilters(words.filters),
    names: yield* packTable(nameSections, entries.length),
  };
}

function addRow(draft: RowsDraft, doc: number, record: FullRecord, viewerLogin: string) {
  const { issue } = record;
  const hasFacts = hasCurrentFacts(record);
  let flags = FLAG_BITS.hasIssue;
  if (hasFacts) flags |= FLAG_BITS.hasFacts;
  if (hasFacts && record.facts?.projects !== null) flags |= FLAG_BITS.hasProjects;
  for (const flag of Object.keys(ISSUE_FLAGS) as IssueFlag[]) {
    if (ISSUE_FLAGS[flag](record)) flags |= FLAG_BITS[flag];
  }
  const values: Record<Exclude<ColumnName, "repoId">, number> = Object.assign(numbersOf(issue), {
    activity: activityByOthers(record, viewerLogin),
    factsAt: hasFacts ? record.factsAt! : NaN,
    cachedComments: record.comments.length,
    textVersion: record.textVersion,
    flags,
    title: draft.strings.idOf(issue.title),
    author: draft.strings.idOf(issue.authorLogin),
    reason: draft.strings.idOf(issue.stateReason ?? ""),
    labels: draft.strings.idOf(JSON.stringify(issue.labels)),
    assignees: draft.strings.idOf(JSON.stringify(issue.assignees)),
  });
  for (const name of Object.keys(values) as (keyof typeof values)[]) {
    draft.columns[name][doc] = values[name];
  }
}

function* addNames(sections: Map<string, DraftTerm>[], doc: number, record: FullRecord): Work {
  const mentions = yield* mentionsOf(record);
  NAME_SECTIONS.forEach((field, section) => {
    const terms = sections[section]!;
    for (const written of field === "mention" ? mentions : ISSUE_NAMES[field](record)) {
      // Tabs and line breaks separate the table's terms.
      const name = written.replace(/[\t\n]/g, " ");
      let term = terms.get(name);
      if (!term) terms.set(name, (term = { text: nameTerm(name), postings: [] }));
      addPosting(term, (doc << 3) | ANY_SCOPE);
    }
  });
}

function nameTerm(name: string): string {
  const folded = foldTerm(name);
  return `${folded}\t${name === folded ? "" : name}`;
}
