import { textParts, type IssueRecord } from "../cache/record";
import { listBits, type Bits } from "./bits";
import {
  activityByOthers,
  ISSUE_FLAGS,
  ISSUE_NAMES,
  numbersOf,
  type FullRecord,
  type IssueFlag,
} from "./fields";
import { foldTerm, foldText } from "./fold";
import { narrowed } from "./number-array";
import type { Work } from "./pacer";
import {
  compareByUpdate,
  emptyColumns,
  FLAG_BITS,
  NAME_SECTIONS,
  NARROW_COLUMNS,
  STRING_COLUMNS,
  stringAt,
  type ColumnName,
  type Columns,
  type Segment,
} from "./segment";
import { sortInSteps } from "./sort";
import {
  ANY_SCOPE,
  copyTable,
  DOC_SHIFT,
  emptyDraft,
  packTable,
  postingsIn,
  SCOPE_BITS,
  type TableDraft,
} from "./term-table";
import { sectionOfWord, WORD_SECTION_COUNT, wordsOf } from "./words";

/** A record, with its `textParts` folded. */
export interface Entry {
  record: IssueRecord;
  folded: string[];
}

interface Draft {
  size: number;
  columns: Columns;
  stringIds: Map<string, number>;
  words: TableDraft;
  names: TableDraft;
}

/** Text is indexed in steps of about this many characters, with a chance to pause after each. */
const TEXT_STEP = 4000;

export function* entriesOf(records: IssueRecord[]): Work<Entry[]> {
  const entries: Entry[] = [];
  for (const record of records) {
    const folded: string[] = [];
    for (const text of textParts(record)) {
      folded.push(foldText(text));
      yield;
    }
    entries.push({ record, folded });
  }
  return entries;
}

export function* buildSegment(entries: Entry[], viewerLogin: string): Work<Segment> {
  const draft = startDraft(entries.length);

  // Splitting at spaces is ten times as quick as finding words, and most stretches repeat.
  const listsByStretch = new Map<string, number[][]>();

  function listsOf(stretch: string): number[][] {
    const lists = wordsOf(stretch).map((word) =>
      postingsIn(draft.words, sectionOfWord(word), word),
    );
    listsByStretch.set(stretch, lists);
    return lists;
  }

  function addText(text: string, posting: number) {
    const stretches = text.split(" ");
    for (let at = 0; at < stretches.length; at++) {
      const lists = listsByStretch.get(stretches[at]!) ?? listsOf(stretches[at]!);
      for (let word = 0; word < lists.length; word++) addPosting(lists[word]!, posting);
    }
  }

  for (const [doc, { record, folded }] of entries.entries()) {
    draft.columns.repoId[doc] = record.repoId;
    draft.columns.number[doc] = record.number;
    if (!record.issue) continue;
    addRow(draft, doc, record as FullRecord, viewerLogin);
    addNames(draft, doc, record as FullRecord);
    for (const [part, text] of folded.entries()) {
      const scope = [SCOPE_BITS.title, SCOPE_BITS.body][part] ?? SCOPE_BITS.comments;
      for (let start = 0, end; start < text.length; start = end) {
        end = text.indexOf(" ", start + TEXT_STEP) + 1 || text.length;
        addText(text.slice(start, end), (doc << DOC_SHIFT) | scope);
        yield;
      }
    }
  }
  return yield* finishDraft(draft);
}

/** One segment with the live documents of the sources, in their order. */
export function* mergeSegments(sources: { segment: Segment; live: Bits }[]): Work<Segment> {
  const docsBySource = sources.map(({ live }) => listBits(live));
  const draft = startDraft(docsBySource.reduce((size, docs) => size + docs.length, 0));
  let base = 0;
  for (const [at, { segment }] of sources.entries()) {
    const docs = docsBySource[at]!;
    for (const name of Object.keys(draft.columns) as ColumnName[]) {
      const from = segment.columns[name];
      const values = docs.map((doc) => from[doc]!);
      draft.columns[name].set(values, base);
      yield;
    }
    for (const name of STRING_COLUMNS) {
      const ids = docs.map((doc) => intern(draft, stringAt(segment, name, doc)));
      draft.columns[name].set(ids, base);
      yield;
    }
    const moves = Array.from({ length: segment.size }, () => -1);
    for (const doc of docs) moves[doc] = base++;
    yield* copyTable(segment.words, moves, draft.words);
    yield* copyTable(segment.names, moves, draft.names);
  }
  return yield* finishDraft(draft);
}

function startDraft(size: number): Draft {
  return {
    size,
    columns: emptyColumns(size),
    stringIds: new Map([["", 0]]),
    words: emptyDraft(WORD_SECTION_COUNT),
    names: emptyDraft(NAME_SECTIONS.length),
  };
}

function* finishDraft({ size, columns, stringIds, words, names }: Draft): Work<Segment> {
  const strings = Array.from(stringIds.keys());
  const stringStarts = new Uint32Array(strings.length + 1);
  strings.forEach((text, id) => (stringStarts[id + 1] = stringStarts[id]! + text.length));
  yield;
  for (const name of NARROW_COLUMNS) {
    columns[name] = narrowed(columns[name]);
    yield;
  }
  const byUpdate = yield* sortInSteps(
    Array.from({ length: size }, (_, doc) => doc),
    (a, b) => compareByUpdate(columns, a, columns, b),
  );
  return {
    size,
    columns,
    strings: strings.join(""),
    stringStarts,
    byUpdate: new Uint16Array(byUpdate),
    words: yield* packTable(words),
    names: yield* packTable(names),
  };
}

function addRow(draft: Draft, doc: number, record: FullRecord, viewerLogin: string) {
  const { issue } = record;
  let flags = FLAG_BITS.hasIssue | (record.factsAt === null ? 0 : FLAG_BITS.hadFacts);
  for (const flag of Object.keys(ISSUE_FLAGS) as IssueFlag[]) {
    if (ISSUE_FLAGS[flag](record)) flags |= FLAG_BITS[flag];
  }
  const values: Record<Exclude<ColumnName, "repoId">, number> = Object.assign(numbersOf(issue), {
    activity: activityByOthers(record, viewerLogin),
    factsAt: record.factsStale ? NaN : (record.factsAt ?? NaN),
    cachedComments: record.comments.length,
    textVersion: record.textVersion,
    flags,
    title: intern(draft, issue.title),
    summary: intern(draft, JSON.stringify([issue.authorLogin, issue.stateReason])),
    labels: intern(draft, JSON.stringify(issue.labels)),
    assignees: intern(draft, JSON.stringify(issue.assignees)),
  });
  for (const name of Object.keys(values) as (keyof typeof values)[]) {
    draft.columns[name][doc] = values[name];
  }
}

function addNames(draft: Draft, doc: number, record: FullRecord) {
  NAME_SECTIONS.forEach((field, section) => {
    for (const name of ISSUE_NAMES[field](record)) {
      const folded = foldTerm(name);
      const term = `${folded}\t${name === folded ? "" : name.replace(/[\t\n]/g, " ")}`;
      addPosting(postingsIn(draft.names, section, term), (doc << DOC_SHIFT) | ANY_SCOPE);
    }
  });
}

/** Documents arrive in order, so only the last posting can be of the same one. */
function addPosting(list: number[], posting: number) {
  const last = list.length - 1;
  if (last >= 0 && (list[last]! ^ posting) <= ANY_SCOPE) list[last]! |= posting;
  else list.push(posting);
}

function intern({ stringIds }: Draft, text: string): number {
  let id = stringIds.get(text);
  if (id === undefined) stringIds.set(text, (id = stringIds.size));
  return id;
}
