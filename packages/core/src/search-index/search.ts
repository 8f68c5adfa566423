import type { IssueRef } from "../contract/issue";
import type { Filter, Sort } from "../filter/filter";
import { countBits } from "./bits";
import type { Surroundings } from "./conditions";
import type { Pace, Pacer } from "../scheduling/pacer";
import { Ranking, type Candidate } from "./ranking";
import type { ReadPairs, SegmentSet } from "./segment-set";
import { select, type Selection } from "./selection";

/** The matches of one search, in the order they had when it ran. Later writes never reorder them. */
export interface SearchResults {
  /** Matches known so far. More are only ever added at the end. */
  readonly length: number;
  readonly complete: boolean;
  refAt(position: number): IssueRef;
  /** Resolves once `length` is exact, working in slices that never block a frame. */
  finish(): Promise<void>;
}

export interface TextRequest extends IssueRef {
  textVersion: number;
}

export interface Searchable extends Surroundings {
  segments: SegmentSet;
  pacer: Pacer;
  /** Each issue's folded title, body and comments, a line each; undefined where it is gone. */
  readTexts(requests: TextRequest[], pace: Pace): Promise<(string | undefined)[]>;
  readPairs: ReadPairs;
}

const FIRST_ROWS = 30;
const READ_BATCH = 96;
const WALK_BATCH = 500;
/** Narrowing costs about one text's reading for this many candidates. */
const CANDIDATES_PER_READ = 50;

export async function search(
  source: Searchable,
  filter: Filter,
  sort: Sort,
  signal?: AbortSignal,
): Promise<SearchResults> {
  const pace = source.pacer.begin(signal);
  const selections = await pace.run(select(source.segments.members, filter, source));
  const ranking = await pace.run(Ranking.of(selections, filter, sort));
  const repoIds: number[] = [];
  const numbers: number[] = [];

  function keepMatches(candidates: Candidate[]) {
    for (const { selection, doc } of candidates) {
      if (!selection.verdict(doc)) continue;
      repoIds.push(selection.segment.columns.repoId[doc]!);
      numbers.push(selection.segment.columns.number[doc]!);
    }
  }

  let narrowed = false;
  for (let tried = 0; numbers.length < FIRST_ROWS && !ranking.done;) {
    const expected = ((FIRST_ROWS - numbers.length) * (tried + 1)) / (numbers.length + 1);
    if (
      tried > 0 &&
      !narrowed &&
      expected > FIRST_ROWS + candidateCount(selections) / CANDIDATES_PER_READ
    ) {
      for (const selection of selections) await selection.narrow(source.readPairs, pace);
      narrowed = true;
    }
    const candidates = ranking.take(Math.min(Math.ceil(expected), READ_BATCH));
    const doubtful = candidates.filter(
      ({ selection, doc }) => selection.verdict(doc) === undefined,
    );
    if (doubtful.length > 0) await readAll(source, doubtful, pace);
    keepMatches(candidates);
    tried += candidates.length;
  }

  async function findTheRest() {
    const rest = source.pacer.begin(signal);
    await settle(source, selections, rest);
    while (!ranking.done) {
      await rest.breathe();
      keepMatches(ranking.take(WALK_BATCH));
    }
  }

  let finished: Promise<void> | undefined;
  return {
    get length() {
      return numbers.length;
    },
    get complete() {
      return ranking.done;
    },
    refAt: (position) => ({ repoId: repoIds[position]!, number: numbers[position]! }),
    finish: () => (finished ??= ranking.done ? Promise.resolve() : findTheRest()),
  };
}

export async function count(
  source: Searchable,
  filter: Filter,
  signal?: AbortSignal,
): Promise<number> {
  const pace = source.pacer.begin(signal);
  const selections = await pace.run(select(source.segments.members, filter, source));
  await settle(source, selections, pace);
  return selections.reduce((sum, { sure }) => sum + countBits(sure), 0);
}

function candidateCount(selections: Selection[]): number {
  return selections.reduce((sum, { maybe }) => sum + countBits(maybe), 0);
}

/** Leaves nothing in doubt. Texts are read in a segment's order, in which neighbours share a shard. */
async function settle(source: Searchable, selections: Selection[], pace: Pace) {
  for (const selection of selections) {
    if (selection.sure === selection.maybe) continue;
    await selection.narrow(source.readPairs, pace);
    const doubtful = selection.doubtful().map((doc) => ({ selection, doc }));
    for (let at = 0; at < doubtful.length; at += READ_BATCH) {
      await readAll(source, doubtful.slice(at, at + READ_BATCH), pace);
    }
    selection.update();
  }
}

async function readAll(source: Searchable, candidates: Candidate[], pace: Pace) {
  const texts = await source.readTexts(
    candidates.map(({ selection, doc }) => {
      const { repoId, number, textVersion } = selection.segment.columns;
      return { repoId: repoId[doc]!, number: number[doc]!, textVersion: textVersion[doc]! };
    }),
    pace,
  );
  await pace.run(
    (function* () {
      for (let at = 0; at < candidates.length; at++) {
        candidates[at]!.selection.read(candidates[at]!.doc, texts[at] ?? "\n\n");
        if (at % 8 === 7) yield;
      }
    })(),
  );
}
