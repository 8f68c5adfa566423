import type { Head } from "../records/head";
import { hasCurrentFacts } from "../records/record";
import { DETAILS_VERSION } from "../records/versions";
import type { Work } from "../scheduling/pacer";
import { foldTerm } from "../text/fold";
import {
  activityByOthers,
  ISSUE_FLAGS,
  ISSUE_NAMES,
  numbersOf,
  type IssueFlag,
  type Item,
} from "./fields";
import { FLAG_BITS, NAME_SECTIONS, type RowSegment } from "./row-segment";
import { finishRows, startRows, type RowsDraft } from "./rows-draft";
import { addPosting, packTable, type DraftTerm } from "./table-writer";
import { ANY_SCOPE } from "./term-table";

const FLAGS = Object.keys(ISSUE_FLAGS) as IssueFlag[];

/** One row for each head, in their order. */
export function* buildRows(heads: Head[], viewerLogin: string): Work<RowSegment> {
  const rows = startRows(heads.length);
  const names = NAME_SECTIONS.map(() => new Map<string, DraftTerm>());
  for (let doc = 0; doc < heads.length; doc++) {
    const head = heads[doc]!;
    addTextColumns(rows, doc, head);
    if (head.issue) {
      addIssueColumns(rows, doc, head as Head & Item, viewerLogin);
      addNames(names, doc, head as Item);
    }
    yield;
  }
  const sections = names.map((terms) => Array.from(terms.values()));
  return { names: yield* packTable(sections, heads.length), ...(yield* finishRows(rows)) };
}

function addTextColumns({ columns }: RowsDraft, doc: number, head: Head) {
  const { summary } = head;
  columns.repoId[doc] = head.repoId;
  columns.number[doc] = head.number;
  columns.textVersion[doc] = head.textVersion;
  columns.partCount[doc] = head.partCount;
  columns.cachedComments[doc] = summary.ids.comments?.length ?? 0;
  columns.lineComments[doc] = head.lineCommentCount;
  columns.cachedLineComments[doc] = summary.ids.lineComments?.length ?? 0;
  columns.titleLength[doc] = head.issue?.title.length ?? 0;
  columns.bodyLength[doc] = summary.bodyLength;
  columns.postsLength[doc] = summary.postsLength;
}

function addIssueColumns(rows: RowsDraft, doc: number, head: Head & Item, viewerLogin: string) {
  const { columns, strings } = rows;
  const { issue, facts } = head;
  const numbers = numbersOf(issue);
  for (const name in numbers) {
    columns[name as keyof typeof numbers][doc] = numbers[name as keyof typeof numbers];
  }
  const { activity, reviewActivity } = activityByOthers(head, viewerLogin);
  columns.activity[doc] = activity;
  columns.reviewActivity[doc] = reviewActivity;
  columns.factsAt[doc] = head.factsAt ?? 0;
  columns.flags[doc] = flagsOf(head);
  columns.title[doc] = strings.idOf(issue.title);
  columns.author[doc] = strings.idOf(issue.authorLogin);
  columns.reason[doc] = strings.idOf(issue.stateReason ?? "");
  columns.labels[doc] = strings.idOf(JSON.stringify(issue.labels));
  columns.assignees[doc] = strings.idOf(JSON.stringify(issue.assignees));
  columns.review[doc] = strings.idOf(facts?.review ?? "");
  columns.checkStatus[doc] = strings.idOf((facts?.hasChecks && facts.checkStatus) || "");
}

function flagsOf(head: Head & Item): number {
  let flags = FLAG_BITS.hasIssue;
  if (head.detailsVersion >= DETAILS_VERSION) flags |= FLAG_BITS.hasDetails;
  if (hasCurrentFacts(head)) {
    flags |= FLAG_BITS.hasFacts;
    if (head.facts?.projects !== null) flags |= FLAG_BITS.hasProjects;
  }
  for (let at = 0; at < FLAGS.length; at++) {
    if (ISSUE_FLAGS[FLAGS[at]!](head)) flags |= FLAG_BITS[FLAGS[at]!];
  }
  return flags;
}

function addNames(sections: Map<string, DraftTerm>[], doc: number, item: Item) {
  for (let section = 0; section < sections.length; section++) {
    const terms = sections[section]!;
    const names = ISSUE_NAMES[NAME_SECTIONS[section]!](item);
    for (let at = 0; at < names.length; at++) {
      const written = names[at]!;
      // Tabs and line breaks separate the table's terms.
      const name = terms.has(written) ? written : written.replace(/[\t\n]/g, " ");
      let term = terms.get(name);
      if (!term) terms.set(name, (term = { text: nameTerm(name), postings: [] }));
      addPosting(term, (doc << 3) | ANY_SCOPE);
    }
  }
}

function nameTerm(name: string): string {
  const folded = foldTerm(name);
  return `${folded}\t${name === folded ? "" : name}`;
}
