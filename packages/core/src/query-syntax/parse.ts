import { foldTerm } from "../text/fold";
import { formatCount } from "../text/numbers";
import { withAddressesRead } from "./address";
import { allOf, anyOf, not, NOTHING } from "../filter/build";
import type { QueryContext } from "./context";
import {
  ALL_SCOPES,
  EVERYTHING,
  type Filter,
  type Sort,
  type TextFilter,
  type TextScope,
} from "../filter/filter";
import { attempt, QueryProblem } from "./problem";
import { filterQualifier, IN_QUALIFIER, isQualifierKey, SORT_QUALIFIER } from "./qualifiers";
import { plainDigits } from "./ranges";
import { slipNotice } from "./slips";
import { groupTokens, MAX_QUERY_LENGTH, type Group, type Term } from "./syntax";
import { tokenize, type QualifierToken } from "./tokens";
import type { Reading } from "./values";
import { wordFilter } from "./words";

export interface ParsedQuery {
  /** Matches nothing while there is an `error`. */
  filter: Filter;
  /** Null unless the query has a `sort:`. */
  sort: Sort | null;
  /** The filter's unquoted words, which a close match may meet loosely. */
  words: TextFilter[];
  /** Names the first thing that cannot be answered. */
  error: string | null;
  /** Says how the query was read, where that might surprise. */
  notices: string[];
}

/** `comments:1,500` may mean one number, while `number:1,500` hardly does. */
const THOUSANDS = /^(?!number).+[:<>=.]\d{1,3},\d{3}(?!\d)/i;

/** Never throws. With a `caret`, the value that it is at may be half typed. */
export function parseQuery(query: string, context: QueryContext, caret?: number): ParsedQuery {
  const parsed = attempt(() => {
    refuseTooLong(query);
    const read = withAddressesRead(query);
    if (read === query) return new Parser(query, context, caret).parse();
    const { notices, ...rest } = new Parser(read, context, undefined).parse();
    return { ...rest, notices: [`The address is read as “${read.trim()}”.`, ...notices] };
  });
  if (!(parsed instanceof QueryProblem)) return parsed;
  return { filter: NOTHING, sort: null, words: [], error: parsed.message, notices: [] };
}

function refuseTooLong({ length }: string): void {
  if (length <= MAX_QUERY_LENGTH) return;
  throw new QueryProblem(
    `A search can be at most ${formatCount(MAX_QUERY_LENGTH)} characters long, and this one has ${formatCount(length)}.`,
  );
}

/**
 * GitHub has read a space between places as OR and as AND. Only OR is of use in `org:a repo:b/c`,
 * and only AND in `org:a repo:a/b`.
 */
function joinFamily(members: Filter[], notify: (notice: string) => void): Filter {
  const either = anyOf(members);
  if (members.length < 2 || either.kind !== "or") return either;
  const places = either.items.filter((it) => it.kind === "name");
  const owners = places.filter(({ field }) => field === "owner");
  const repositories = places.filter(({ field }) => field === "repo");
  const paired = repositories.flatMap((repository) =>
    owners.flatMap((owner) =>
      foldTerm(repository.name).startsWith(`${foldTerm(owner.name)}/`) ? [owner, repository] : [],
    ),
  );
  if (paired.length === 0) return either;
  const unpaired = places.find((place) => !paired.includes(place));
  if (unpaired) {
    notify(`“${unpaired.name}” is left out, as owner and repository must both match. OR adds it.`);
  }
  return allOf([anyOf(owners), anyOf(repositories)]);
}

const isPresent = <Item>(item: Item | null): item is Item => item !== null;

/** Its methods return null for a part that asks for nothing, which is then left out. */
class Parser {
  private sort: Sort | null = null;
  private readonly words: TextFilter[] = [];
  private readonly notices = new Set<string>();

  constructor(
    private readonly query: string,
    private readonly context: QueryContext,
    private readonly caret: number | undefined,
  ) {}

  parse(): ParsedQuery {
    const filter = this.group(groupTokens(tokenize(this.query, isQualifierKey)), ALL_SCOPES);
    return {
      filter: filter ?? EVERYTHING,
      sort: this.sort,
      words: this.words,
      error: null,
      notices: [...this.notices],
    };
  }

  private notify(notice: string | undefined): void {
    if (notice) this.notices.add(notice);
  }

  /** An `in:` holds for its own run, and for the runs of its group that have none. */
  private group({ runs }: Group, outerScopes: TextScope[]): Filter | null {
    const groupScopes = this.scopes(runs.flat()) ?? outerScopes;
    const filters = runs
      .map((run) => this.run(run, this.scopes(run) ?? groupScopes))
      .filter(isPresent);
    return filters.length > 0 ? anyOf(filters) : null;
  }

  private scopes(terms: Term[]): TextScope[] | null {
    const wanted: TextScope[] = [];
    const unwanted: TextScope[] = [];
    for (const { body, negated } of terms) {
      if (body.kind !== "qualifier" || body.key !== IN_QUALIFIER.key) continue;
      (negated ? unwanted : wanted).push(...this.values(body, IN_QUALIFIER.values.read));
    }
    if (wanted.length + unwanted.length === 0) return null;
    return ALL_SCOPES.filter(
      (scope) => (wanted.length === 0 || wanted.includes(scope)) && !unwanted.includes(scope),
    );
  }

  private run(terms: Term[], scopes: TextScope[]): Filter | null {
    const required: Filter[][] = [];
    const families = new Map<string, Filter[]>();
    for (const [at, term] of terms.entries()) {
      this.notify(slipNotice(terms, at));
      const filter = this.term(term, scopes);
      if (!filter) continue;
      const { body, negated, afterAnd } = term;
      const family = body.kind === "qualifier" && !negated && filterQualifier(body.key)?.family;
      const alternatives = (family && !afterAnd && families.get(family)) || [];
      if (alternatives.length === 0) required.push(alternatives);
      alternatives.push(filter);
      if (family) families.set(family, alternatives);
    }
    const joined = required.map((members) => joinFamily(members, (notice) => this.notify(notice)));
    return joined.length > 0 ? allOf(joined) : null;
  }

  private term({ body, negated }: Term, scopes: TextScope[]): Filter | null {
    if (body.kind === "qualifier") return this.qualifier(body, negated);
    let filter: Filter | null = null;
    if (body.kind === "group") filter = this.group(body, scopes);
    else if (body.text.trim() !== "") {
      if (scopes.length === 0) {
        throw new QueryProblem(`“in:” leaves nowhere to look for “${body.text}”.`);
      }
      filter = wordFilter(body, scopes, this.context);
      if (filter.kind === "text" && !body.quoted) this.words.push(filter);
    }
    return filter && negated ? not(filter) : filter;
  }

  private qualifier(token: QualifierToken, negated: boolean): Filter | null {
    if (token.key === SORT_QUALIFIER.key) {
      const sorts = this.values(token, SORT_QUALIFIER.values.read);
      if (negated || sorts.length > 1) {
        throw this.refusal(token, "Give one sort, ending in -asc to reverse it.");
      }
      this.sort = sorts[0] ?? this.sort;
    }
    const qualifier = filterQualifier(token.key);
    if (!qualifier) return null;
    const filters = this.values(token, qualifier.values.read);
    if (filters.length === 0) return null;
    if (THOUSANDS.test(plainDigits(this.written(token)))) {
      this.notify(`“${this.written(token)}” is read as a list. Write a number without commas.`);
    }
    if (!negated) return anyOf(filters);
    const domain = qualifier.domain ? anyOf(this.values(token, qualifier.domain)) : EVERYTHING;
    return allOf([domain, not(anyOf(filters))]);
  }

  private values<Meaning>(token: QualifierToken, read: (reading: Reading) => Meaning): Meaning[] {
    const given = token.values.filter(({ text }) => text.trim() !== "");
    if (given.length === 0 && this.caret !== token.end) {
      this.notify(`“${this.written(token)}” is left out: its value must follow with no space.`);
    }
    return given.flatMap(({ text, quoted, closed, end }) => {
      const typing = this.caret === end && !closed;
      const notify = (notice: string) => this.notify(notice);
      const meaning = attempt(() => read({ text, quoted, typing, context: this.context, notify }));
      if (!(meaning instanceof QueryProblem)) return [meaning];
      if (!typing || !meaning.unfinished) throw this.refusal(token, meaning.message);
      this.notify(`“${this.written(token)}” is left out for now. ${meaning.message}`);
      return [];
    });
  }

  private written({ start, end }: QualifierToken): string {
    return this.query.slice(start, end);
  }

  private refusal(token: QualifierToken, reason: string): QueryProblem {
    return new QueryProblem(`Cannot search for “${this.written(token)}”. ${reason}`);
  }
}
