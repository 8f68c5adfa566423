import type { Filter } from "../filter/filter";
import { both, either, hasBit, listBits, noBits, without, type Bits } from "./bits";
import { byFlag, inSearchableRepository, selectorOf, type Surroundings } from "./conditions";
import type { Pace, Work } from "../scheduling/pacer";
import type { Segment } from "./segment";
import type { Member, ReadPairs } from "./segment-set";
import {
  checkText,
  matchText,
  narrow,
  needsSieve,
  sieveMatch,
  termOf,
  type TextMatch,
} from "./text-match";

/** The documents that surely match, and a superset: those that may. */
interface Estimate {
  sure: Bits;
  maybe: Bits;
}

/** A filter with its leaves looked up in one segment. */
type Plan =
  | { kind: "and" | "or"; items: Plan[] }
  | { kind: "not"; item: Plan }
  | { kind: "leaf"; docs: Estimate };

type Planner = (segment: Segment, texts: TextMatch[]) => Work<Plan>;

/** What one filter selects of one segment, as it was when the search began. */
export class Selection implements Estimate {
  sure!: Bits;
  maybe!: Bits;
  readonly segment: Segment;

  constructor(
    private readonly member: Member,
    private readonly searchable: Bits,
    private readonly plan: Plan,
    private readonly texts: TextMatch[],
  ) {
    this.segment = member.segment;
    this.update();
  }

  /** Takes in all that has been learnt of the texts. */
  update(): void {
    const { sure, maybe } = estimate(this.plan, this.searchable);
    this.sure = sure;
    this.maybe = maybe;
  }

  /** The documents whose text must be read to tell whether they match. */
  doubtful(): number[] {
    return this.sure === this.maybe ? [] : listBits(without(this.maybe, this.sure));
  }

  /** Whether a document of `maybe` matches; undefined until its text has been read. */
  verdict(doc: number): boolean | undefined {
    return hasBit(this.sure, doc) || verdict(this.plan, doc);
  }

  read(doc: number, text: string): void {
    for (const match of this.texts) {
      if (hasBit(match.maybe, doc) && !hasBit(match.sure, doc)) checkText(match, doc, text);
    }
  }

  /** Rules out all that the index can, however common the words. */
  async narrow(readPairs: ReadPairs, pace: Pace): Promise<void> {
    if (this.sure === this.maybe) return;
    const unsieved = this.texts.filter((match) => needsSieve(match, this.segment));
    const filters = unsieved.length > 0 && (await readPairs(this.member));
    if (filters) for (const match of unsieved) sieveMatch(match, filters);
    for (const match of this.texts) await pace.run(narrow(this.segment, match));
    this.update();
  }
}

/** Fixes the documents to search at once; the work that it returns may run later. */
export function select(
  members: Member[],
  filter: Filter,
  surroundings: Surroundings,
): Work<Selection[]> {
  const snapshot = members.map((member) => ({ ...member }));
  const planner = plannerOf(filter, surroundings);
  const searchable = searchableDocs(surroundings);
  return (function* () {
    const selections: Selection[] = [];
    for (const member of snapshot) {
      const texts: TextMatch[] = [];
      const docs = yield* searchable(member);
      const plan = yield* planner(member.segment, texts);
      selections.push(new Selection(member, docs, plan, texts));
      yield;
    }
    return selections;
  })();
}

/** By a member's `live`, which is replaced whenever it changes. */
const lastSearchable = new WeakMap<Bits, { version: number; docs: Bits }>();

/** The result must not be changed. */
export function searchableDocs(surroundings: Surroundings) {
  const withIssue = byFlag("hasIssue");
  const included = inSearchableRepository(surroundings);
  return function* ({ segment, live }: Pick<Member, "segment" | "live">): Work<Bits> {
    const version = surroundings.repositories.version();
    const last = lastSearchable.get(live);
    if (last?.version === version) return last.docs;
    const docs = both(live, both(yield* withIssue(segment), yield* included(segment)));
    lastSearchable.set(live, { version, docs });
    return docs;
  };
}

function plannerOf(filter: Filter, surroundings: Surroundings): Planner {
  switch (filter.kind) {
    case "and":
    case "or": {
      const planners = filter.items.map((item) => plannerOf(item, surroundings));
      return function* (segment, texts) {
        const items: Plan[] = [];
        for (const planner of planners) {
          items.push(yield* planner(segment, texts));
          yield;
        }
        return { kind: filter.kind, items };
      };
    }
    case "not": {
      const planner = plannerOf(filter.item, surroundings);
      return function* (segment, texts) {
        return { kind: "not", item: yield* planner(segment, texts) };
      };
    }
    case "text": {
      const term = termOf(filter.text, filter.scopes);
      return function* (segment, texts) {
        const docs = yield* matchText(segment, term);
        texts.push(docs);
        return { kind: "leaf", docs };
      };
    }
    default: {
      const selector = selectorOf(filter, surroundings);
      return function* (segment) {
        const bits = yield* selector(segment);
        return { kind: "leaf", docs: { sure: bits, maybe: bits } };
      };
    }
  }
}

/** Where nothing is in doubt, `sure` and `maybe` are one array, and the work is done once. */
function estimate(plan: Plan, within: Bits): Estimate {
  switch (plan.kind) {
    case "leaf":
      return combine(both, exactly(within), plan.docs);
    case "not": {
      const { sure, maybe } = estimate(plan.item, within);
      return combine(without, exactly(within), { sure: maybe, maybe: sure });
    }
    default: {
      const join = plan.kind === "and" ? both : either;
      const items = plan.items.map((item) => estimate(item, within));
      if (items.length > 0) return items.reduce((a, b) => combine(join, a, b));
      return exactly(plan.kind === "and" ? within : noBits(within.length * 32));
    }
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

function verdict(plan: Plan, doc: number): boolean | undefined {
  switch (plan.kind) {
    case "leaf":
      return hasBit(plan.docs.sure, doc) || (hasBit(plan.docs.maybe, doc) ? undefined : false);
    case "not": {
      const inner = verdict(plan.item, doc);
      return inner === undefined ? undefined : !inner;
    }
    default: {
      const decisive = plan.kind === "or";
      let result: boolean | undefined = !decisive;
      for (const item of plan.items) {
        const answer = verdict(item, doc);
        if (answer === decisive) return decisive;
        if (answer === undefined) result = undefined;
      }
      return result;
    }
  }
}
