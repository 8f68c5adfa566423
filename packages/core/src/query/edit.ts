import { isQualifierKey, SORT_QUALIFIER } from "./qualifiers";
import { groupTokens } from "./syntax";
import { attempt, QueryProblem } from "./problem";
import { quoteValue, tokenize } from "./tokens";

/** The query for one name, such as `label:"help wanted"`. */
export function qualifierText(
  key: "author" | "assignee" | "label" | "milestone" | "repo" | "type" | "team",
  name: string,
): string {
  return `${key}:${quoteValue(name)}`;
}

/** Adds a term that every result must match. */
export function narrowQuery(query: string, term: string): string {
  const current = query.trim();
  const group = attempt(() => groupTokens(tokenize(current, isQualifierKey)));
  if (!(group instanceof QueryProblem) && group.runs.length > 1) return `(${current}) ${term}`;
  return ` ${current} `.includes(` ${term} `) ? current : `${current} ${term}`.trim();
}

export function withoutSort(query: string): string {
  return tokenize(query, isQualifierKey)
    .filter((token) => token.kind === "qualifier" && token.key === SORT_QUALIFIER.key)
    .reduceRight(
      (text, { start, end }) => (text.slice(0, start) + text.slice(end).trimStart()).trimEnd(),
      query,
    );
}
