import { QueryProblem } from "./problem";
import type { QualifierToken, TextToken, Token } from "./tokens";

export const MAX_QUERY_LENGTH = 1000;
const MAX_QUERY_DEPTH = 10;

export interface Term {
  negated: boolean;
  /** Joined to the term before it by a written `AND`. */
  afterAnd: boolean;
  body: QualifierToken | TextToken | Group;
}

/** Alternatives, each a run of terms that must all hold: AND binds tighter than OR. */
export interface Group {
  kind: "group";
  runs: Term[][];
}

/** Forgives what half-typed queries have: stray operators and unbalanced parentheses. */
export function groupTokens(tokens: Token[]): Group {
  let at = 0;

  function readGroup(depth: number): Group {
    if (depth > MAX_QUERY_DEPTH) {
      throw new QueryProblem(`Parentheses can nest at most ${MAX_QUERY_DEPTH} levels deep.`);
    }
    let run: Term[] = [];
    const runs = [run];
    let negated = false;
    let afterAnd = false;
    for (let token = tokens[at++]; token; token = tokens[at++]) {
      if (token.kind === "not") {
        negated = !negated;
        continue;
      }
      if (token.kind === "close" && depth > 0) break;
      if (token.kind === "or") runs.push((run = []));
      else if (token.kind === "open") run.push({ negated, afterAnd, body: readGroup(depth + 1) });
      else if (token.kind === "text" || token.kind === "qualifier") {
        run.push({ negated, afterAnd, body: token });
      }
      negated = false;
      afterAnd = token.kind === "and";
    }
    return { kind: "group", runs };
  }

  return readGroup(0);
}
