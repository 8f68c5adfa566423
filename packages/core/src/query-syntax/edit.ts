import { withAddressesRead } from "./address";
import { filterQualifier, isQualifierKey, SORT_QUALIFIER } from "./qualifiers";
import { quoteValue, tokenize, type Span, type Token } from "./tokens";

/** The query for one name, such as `label:"help wanted"`. */
export function qualifierText(
  key: "author" | "assignee" | "label" | "milestone" | "repo" | "state" | "type",
  name: string,
): string {
  return `${key}:${quoteValue(name)}`;
}

const familyOf = (token: Token | undefined) =>
  token?.kind === "qualifier" ? filterQualifier(token.key)?.family : undefined;

/** Adds a term that every result must match. */
export function narrowQuery(query: string, term: string): string {
  const current = withAddressesRead(query).trim();
  const tokens = tokenize(`${current} ${term}`, isQualifierKey);
  const added = tokens.pop();
  if (term.startsWith("-") && tokens.at(-1)?.kind === "not") tokens.pop();
  const depth = tokens.reduce(
    (open, { kind }) => Math.max(0, open + Number(kind === "open") - Number(kind === "close")),
    0,
  );
  // An open quote or parenthesis would swallow the term.
  if (depth > 0 || (added && added.start < current.length)) return `${term} (${current}`;

  const family = familyOf(added);
  const isTerm = ({ start, end }: Token) => current.slice(start, end) === term;
  const hasChoices = tokens.some(
    (token) => token.kind === "or" || (family && familyOf(token) === family && !isTerm(token)),
  );
  if (hasChoices || tokens.at(-1)?.kind === "not") return `(${current}) ${term}`;
  const at = tokens.findIndex(isTerm);
  const mayBeNegated = tokens[at - 1]?.kind === "not" || tokens.some(({ kind }) => kind === "open");
  return at >= 0 && !mayBeNegated ? current : `${current} ${term}`.trim();
}

/** The qualifiers that every result must meet, each from its `AND` or its minus, if it has one. */
export function requiredQualifiers(query: string): Span[] {
  const spans: Span[] = [];
  let depth = 0;
  let start: number | undefined;
  for (const token of tokenize(query, isQualifierKey)) {
    start ??= token.start;
    if (token.kind === "and" || token.kind === "not") continue;
    if (token.kind === "or" && depth === 0) return [];
    if (token.kind === "open") depth++;
    if (token.kind === "close") depth = Math.max(0, depth - 1);
    if (token.kind === "qualifier" && depth === 0) spans.push({ start, end: token.end });
    start = undefined;
  }
  return spans;
}

/** Takes a term out with the space after it, or the space before a last one. */
export function withoutSpan(query: string, { start, end }: Span): string {
  const rest = query.slice(end).trimStart();
  return rest === "" ? query.slice(0, start).trimEnd() : query.slice(0, start) + rest;
}

/**
 * Rewrites each repository for which `rename` has another name: after `repo:`, in a value of the
 * form `OWNER/NAME#N`, and in the pasted address of a list. Any other query stays as it is.
 */
export function withRepositoriesRenamed(
  query: string,
  rename: (fullName: string) => string | undefined,
): string {
  const read = withAddressesRead(query);
  const rewritten = tokenize(read, isQualifierKey)
    .flatMap((token) =>
      token.kind === "qualifier" ? token.values.map((value) => ({ key: token.key, ...value })) : [],
    )
    .reduceRight((text, { key, text: value, start, end }) => {
      const [, name = value, number = ""] = /^(.+)(#\d+)$/.exec(value) ?? [];
      const renamed = (key === "repo" || number !== "") && rename(name);
      return renamed ? text.slice(0, start) + renamed + number + text.slice(end) : text;
    }, read);
  return rewritten === read ? query : rewritten;
}

export function withoutSort(query: string): string {
  const read = withAddressesRead(query);
  return tokenize(read, isQualifierKey)
    .filter((token) => token.kind === "qualifier" && token.key === SORT_QUALIFIER.key)
    .reduceRight(withoutSpan, read);
}
