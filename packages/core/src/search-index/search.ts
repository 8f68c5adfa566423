import type { IssueRef } from "../contract/issue";
import type { Filter, Sort } from "../filter/filter";
import type { Pace, Pacer } from "../scheduling/pacer";
import { countBits, type Bits } from "./bits";
import type { Surroundings } from "./conditions";
import { Ranking, type Candidate } from "./ranking";
import { select, type Selection } from "./selection";
import type { ReadPairs } from "./word-set";

/** The matches of one search, in the order they had when it ran. Later writes never reorder them. */
export interface SearchResults {
  /** Matches known so far. More are only ever added at the end. */
  readonly length: number;
  readonly complete: boolean;
  refAt(position: number): IssueRef;
  /** Resolves once `length` is exact, working in slices that never block a frame. */
  finish(): Promise<void>;
}

export interface Searchable extends Surroundings {
  pacer: Pacer;
  /** For each slot, the searched text of each of the item's parts; none where the item is gone. */
  readTexts(slots: number[], pace: Pace): Promise<string[][]>;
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
  const selection = await pace.run(select(filter, source));
  const ranking = await pace.run(Ranking.of(source.index, selection, filter, sort));
  const repoIds: number[] = [];
  const numbers: number[] = [];

  function keepMatches(candidates: Candidate[]) {
    for (const { slot, repoId, number } of candidates) {
      if (!selection.verdict(slot)) continue;
      repoIds.push(repoId);
      numbers.push(number);
    }
  }

  let narrowed = false;
  for (let tried = 0; numbers.length < FIRST_ROWS && !ranking.done;) {
    const expected = ((FIRST_ROWS - numbers.length) * (tried + 1)) / (numbers.length + 1);
    if (
      tried > 0 &&
      !narrowed &&
      expected > FIRST_ROWS + countBits(selection.maybe) / CANDIDATES_PER_READ
    ) {
      await selection.narrow(source.readPairs, pace);
      narrowed = true;
    }
    const candidates = ranking.take(Math.min(Math.ceil(expected), READ_BATCH));
    const doubtful = candidates
      .map(({ slot }) => slot)
      .filter((slot) => selection.verdict(slot) === undefined);
    if (doubtful.length > 0) await readAll(source, selection, doubtful, pace);
    keepMatches(candidates);
    tried += candidates.length;
  }

  async function findTheRest() {
    const rest = source.pacer.begin(signal);
    await settle(source, selection, rest);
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

/** The slots of all exact matches. */
export async function matchingItems(source: Searchable, filter: Filter, pace: Pace): Promise<Bits> {
  const selection = await pace.run(select(filter, source));
  await settle(source, selection, pace);
  return selection.sure;
}

/** Leaves nothing in doubt. Texts are read in the order of their slots, as neighbours share a shard. */
async function settle(source: Searchable, selection: Selection, pace: Pace) {
  if (selection.sure === selection.maybe) return;
  await selection.narrow(source.readPairs, pace);
  const doubtful = selection.doubtful();
  for (let at = 0; at < doubtful.length; at += READ_BATCH) {
    await readAll(source, selection, doubtful.slice(at, at + READ_BATCH), pace);
  }
  selection.update();
}

async function readAll(source: Searchable, selection: Selection, slots: number[], pace: Pace) {
  const texts = await source.readTexts(slots, pace);
  await pace.run(
    (function* () {
      for (let at = 0; at < slots.length; at++) {
        selection.read(slots[at]!, texts[at]!);
        if (at % 8 === 7) yield;
      }
    })(),
  );
}
