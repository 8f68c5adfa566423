import type { IssueRef } from "../contract/issue";
import type { Filter, Sort } from "../filter/filter";
import { leaves } from "../filter/inspect";
import type { Pace } from "../scheduling/pacer";
import { countBits, type Bits } from "./bits";
import { FieldOrder, type Candidate, type Order } from "./field-order";
import { BestFirst, tiersOf, wordsToScore, type Basis } from "./relevance/best-first";
import type { Searchable } from "./searchable";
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

const FIRST_ROWS = 30;
const READ_BATCH = 96;
const WALK_BATCH = 500;
/** Narrowing costs about one text's reading for this many candidates. */
const CANDIDATES_PER_READ = 200;

export async function search(
  source: Searchable,
  filter: Filter,
  sort: Sort,
  signal?: AbortSignal,
): Promise<SearchResults> {
  const pace = source.pacer.begin(signal);
  const { selection, order } = await orderedSelection(source, filter, sort, pace);
  return resultsOf(source, selection, order, pace, signal);
}

/** Resolves with the first rows, and reads no more texts than those need. */
export async function resultsOf(
  source: Searchable,
  selection: Selection,
  order: Order,
  pace: Pace,
  signal?: AbortSignal,
): Promise<SearchResults> {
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
  for (let tried = 0; numbers.length < FIRST_ROWS && !order.done;) {
    const expected = ((FIRST_ROWS - numbers.length) * (tried + 1)) / (numbers.length + 1);
    if (
      tried > 0 &&
      !narrowed &&
      expected > FIRST_ROWS + countBits(selection.maybe) / CANDIDATES_PER_READ
    ) {
      await selection.narrow(source.readPairs, pace);
      narrowed = true;
    }
    const candidates = await order.take(Math.min(Math.ceil(expected), READ_BATCH), pace);
    const doubtful = candidates
      .map(({ slot }) => slot)
      .filter((slot) => selection.verdict(slot) === undefined);
    if (doubtful.length > 0) await readAll(source, selection, doubtful, pace);
    keepMatches(candidates);
    tried += candidates.length;
  }

  // The order's own `done` is also true while it is sorting its last candidates.
  let complete = order.done;
  async function findTheRest() {
    const rest = source.pacer.begin(signal);
    await settle(source, selection, rest);
    while (!order.done) {
      await rest.breathe();
      keepMatches(await order.take(WALK_BATCH, rest));
    }
    complete = true;
  }

  let finished: Promise<void> | undefined;
  return {
    get length() {
      return numbers.length;
    },
    get complete() {
      return complete;
    },
    refAt: (position) => ({ repoId: repoIds[position]!, number: numbers[position]! }),
    finish: () => (finished ??= complete ? Promise.resolve() : findTheRest()),
  };
}

async function orderedSelection(source: Searchable, filter: Filter, sort: Sort, pace: Pace) {
  const { field, dir } = sort;
  const ranked = field === "relevance";
  const words = ranked ? await pace.run(wordsToScore(source, filter)) : [];
  const selection = await select(filter, source, pace);
  const likenesses = leaves(filter).flatMap(
    ({ filter: leaf, negated }) => (ranked && !negated && selection.alike.get(leaf)) || [],
  );
  const basis: Basis = { words, likenesses, sign: dir === "desc" ? 1 : -1 };
  const order: Order =
    words.length + likenesses.length > 0
      ? new BestFirst(source, tiersOf(selection.maybe, basis), basis)
      : await pace.run(
          FieldOrder.of(source.index.rows, selection, ranked ? "updated" : field, dir),
        );
  return { selection, order };
}

/** The slots of all exact matches. */
export async function matchingItems(source: Searchable, filter: Filter, pace: Pace): Promise<Bits> {
  const selection = await select(filter, source, pace);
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
