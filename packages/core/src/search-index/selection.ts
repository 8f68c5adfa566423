import type { Filter } from "../filter/filter";
import { leaves } from "../filter/inspect";
import type { Pace, Work } from "../scheduling/pacer";
import { both, countBits, either, hasBit, listBits, noBits, without, type Bits } from "./bits";
import { itemsMeeting, searchableItems, type Surroundings } from "./conditions";
import type { TextMatch } from "./match-memory";
import { likenessTo, type Likeness } from "./relevance/likeness";
import type { SearchIndex } from "./search-index";
import type { Searchable } from "./searchable";
import { termOf } from "./term";
import { checkText, matchText, narrow, sieveMatch } from "./text-match";
import type { ReadPairs } from "./word-set";

/** The items that surely match, and a superset: those that may. */
interface Estimate {
  sure: Bits;
  maybe: Bits;
}

/** A filter with its leaves looked up. */
type Plan =
  | { kind: "and" | "or"; items: Plan[] }
  | { kind: "not"; item: Plan }
  | { kind: "leaf"; found: Estimate };

/** With so few candidates, reading their texts is quicker than asking the index for more. */
const FEW_CANDIDATES = 10;
/** More conditions than this are a pasted text, of which the first words rule out nearly all. */
const MANY_CONDITIONS = 12;
const NO_ITEMS: Plan = { kind: "or", items: [] };

/** The items that one filter selects, as sets of slots. */
export class Selection implements Estimate {
  sure!: Bits;
  maybe!: Bits;

  constructor(
    private readonly index: SearchIndex,
    private readonly searchable: Bits,
    private readonly plan: Plan,
    private readonly texts: TextMatch[],
    /** For each `similar` leaf of the filter. */
    readonly alike: Map<Filter, Likeness>,
  ) {
    this.update();
  }

  /** Takes in all that has been learnt of the texts. */
  update(): void {
    const { sure, maybe } = estimate(this.plan, this.searchable);
    this.sure = sure;
    this.maybe = maybe;
    for (const match of this.texts) this.index.matches.keep(match);
  }

  /** The items whose text must be read to tell whether they match. */
  doubtful(): number[] {
    return this.sure === this.maybe ? [] : listBits(without(this.maybe, this.sure));
  }

  /** Whether an item of `maybe` matches; undefined until its text has been read. */
  verdict(slot: number): boolean | undefined {
    return hasBit(this.sure, slot) || verdict(this.plan, slot);
  }

  read(slot: number, texts: string[]): void {
    for (const match of this.texts) checkText(match, slot, texts);
  }

  /** Rules out all that the index can, however common the words, unless few items are in doubt. */
  async narrow(readPairs: ReadPairs, pace: Pace): Promise<void> {
    if (countBits(without(this.maybe, this.sure), FEW_CANDIDATES) <= FEW_CANDIDATES) return;
    for (const match of this.texts) {
      await sieveMatch(this.index.words, match, readPairs, pace);
      await pace.run(narrow(this.index.words, match));
    }
    this.update();
  }
}

/** `within` limits it to some of the searchable items. */
export async function select(
  filter: Filter,
  source: Searchable,
  pace: Pace,
  within?: Bits,
): Promise<Selection> {
  // These come first, since they read stored text.
  const alike = new Map<Filter, Likeness>();
  for (const { filter: leaf } of leaves(filter)) {
    if (leaf.kind === "similar") alike.set(leaf, await likenessTo(source, leaf.to, pace));
  }
  const searchable = within ?? (await pace.run(searchableItems(source)));
  return pace.run(selectNow(filter, source, searchable, alike));
}

function* selectNow(
  filter: Filter,
  surroundings: Surroundings,
  searchable: Bits,
  alike: Map<Filter, Likeness>,
): Work<Selection> {
  const { index } = surroundings;
  const texts: TextMatch[] = [];

  function* planOf(node: Filter, asksIndex: boolean): Work<Plan> {
    yield;
    switch (node.kind) {
      case "and":
      case "or": {
        if (node.kind === "and" && node.items.length > MANY_CONDITIONS) {
          return yield* planOfMany(node.items);
        }
        const items: Plan[] = [];
        for (const item of node.items) items.push(yield* planOf(item, asksIndex));
        return { kind: node.kind, items };
      }
      case "not":
        return { kind: "not", item: yield* planOf(node.item, asksIndex) };
      case "text": {
        const term = termOf(node.text, node.scopes);
        const found = asksIndex
          ? yield* matchText(index, term)
          : index.matches.matchOf(term, index.rows.slotCount);
        texts.push(found);
        return { kind: "leaf", found };
      }
      case "similar":
        return { kind: "leaf", found: exactly(alike.get(node)!.items) };
      default:
        return { kind: "leaf", found: exactly(yield* itemsMeeting(node, surroundings)) };
    }
  }

  function* planOfMany(conditions: Filter[]): Work<Plan> {
    const items: Plan[] = [];
    let left = searchable;
    for (const condition of conditions) {
      const count = countBits(left, FEW_CANDIDATES);
      if (count === 0) return NO_ITEMS;
      const item = yield* planOf(condition, count > FEW_CANDIDATES);
      items.push(item);
      left = estimate(item, left).maybe;
    }
    return { kind: "and", items };
  }

  return new Selection(index, searchable, yield* planOf(filter, true), texts, alike);
}

/** Where nothing is in doubt, `sure` and `maybe` are one array, and the work is done once. */
function estimate(plan: Plan, within: Bits): Estimate {
  switch (plan.kind) {
    case "leaf":
      return combine(both, exactly(within), plan.found);
    case "not": {
      const { sure, maybe } = estimate(plan.item, within);
      return combine(without, exactly(within), { sure: maybe, maybe: sure });
    }
    case "and":
      return plan.items.reduce(
        (met, item) =>
          combine(both, met, item.kind === "leaf" ? item.found : estimate(item, within)),
        exactly(within),
      );
    case "or":
      return plan.items.reduce(
        (met, item) => combine(either, met, estimate(item, within)),
        exactly(noBits(within.length * 32)),
      );
  }
}

function exactly(bits: Bits): Estimate {
  return { sure: bits, maybe: bits };
}

function combine(join: (a: Bits, b: Bits) => Bits, a: Estimate, b: Estimate): Estimate {
  const sure = join(a.sure, b.sure);
  return a.sure === a.maybe && b.sure === b.maybe
    ? exactly(sure)
    : { sure, maybe: join(a.maybe, b.maybe) };
}

function verdict(plan: Plan, slot: number): boolean | undefined {
  switch (plan.kind) {
    case "leaf":
      return hasBit(plan.found.sure, slot) || (hasBit(plan.found.maybe, slot) ? undefined : false);
    case "not": {
      const inner = verdict(plan.item, slot);
      return inner === undefined ? undefined : !inner;
    }
    default: {
      const decisive = plan.kind === "or";
      let result: boolean | undefined = !decisive;
      for (const item of plan.items) {
        const answer = verdict(item, slot);
        if (answer === decisive) return decisive;
        if (answer === undefined) result = undefined;
      }
      return result;
    }
  }
}
