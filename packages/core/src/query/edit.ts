import { filterQualifier, isQualifierKey, SORT_QUALIFIER } from "./qualifiers";
import { quoteValue, tokenize, type Token } from "./tokens";

/** The query for one name, such as `label:"help wanted"`. */
export function qualifierText(
  key: "author" | "assignee" | "label" | "milestone" | "repo" | "type" | "team",
  name: string,
): string {
  return `${key}:${quoteValue(name)}`;
}

const familyOf = (token: Token | undefined) =>
  token?.kind === "qualifier" ? filterQualifier(token.key)?.family : undefined;

/** Adds a term that every result must match. */
export function narrowQuery(query: string, term: string): string {
  const current = query.trim();
  const tokens = tokenize(`${current} ${term}`, isQualifierKey);
  const added = tokens.pop();
  // An open quote has swallowed the term.
  if (added && added.start < current.length) return `${term} (${current}`;

  const family = familyOf(added);
  const isTerm = ({ start, end }: Token) => current.slice(start, end) === term;
  const hasChoices = tokens.some(
    (token) => token.kind === "or" || (family && familyOf(token) === family && !isTerm(token)),
  );
  if (hasChoices || tokens.at(-1)?.kind === "not") return `(${current}) ${term}`;
  return tokens.some(isTerm) ? current : `${current} ${term}`.trim();
}

export function withoutSort(query: string): string {
  return tokenize(query, isQualifierKey)
    .filter((token) => token.kind === "qualifier" && token.key === SORT_QUALIFIER.key)
    .reduceRight(
      (text, { start, end }) => (text.slice(0, start) + text.slice(end).trimStart()).trimEnd(),
      query,
    );
}
