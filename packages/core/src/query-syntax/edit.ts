import { withAddressesRead } from "./address";
import { filterQualifier, isQualifierKey, SORT_QUALIFIER } from "./qualifiers";
import { quoteValue, tokenize, type Token } from "./tokens";

/** The query for one name, such as `label:"help wanted"`. */
export function qualifierText(
  key: "author" | "assignee" | "label" | "milestone" | "repo" | "type",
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

export function withoutSort(query: string): string {
  const read = withAddressesRead(query);
  return tokenize(read, isQualifierKey)
    .filter((token) => token.kind === "qualifier" && token.key === SORT_QUALIFIER.key)
    .reduceRight(
      (text, { start, end }) => (text.slice(0, start) + text.slice(end).trimStart()).trimEnd(),
      read,
    );
}
