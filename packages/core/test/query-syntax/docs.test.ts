import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { parseQuery } from "../../src/query-syntax/parse";
import { ALL_TERMS } from "./all-terms";
import { context } from "./support";

const page = readFileSync(new URL("../../../../docs/search.md", import.meta.url), "utf8");

const rows = page
  .split("\n")
  .map((line) => line.split("|").map((cell) => cell.trim()))
  .filter(([, , parity]) => ["Exact", "Approximate", "Unavailable", "Extra"].includes(parity))
  .map(([, terms, parity, note]) => ({
    terms: Array.from(terms.matchAll(/`([^`]+)`/g), ([, term]) => term),
    parity,
    note,
  }));

test("every qualifier, fixed value and sort has a line", () => {
  const documented = rows.flatMap(({ terms }) => terms);
  expect(ALL_TERMS.filter((start) => !documented.some((term) => term.startsWith(start)))).toEqual(
    [],
  );
});

test("exactly the terms listed as unavailable are refused", () => {
  const wrong = rows.flatMap(({ terms, parity }) =>
    terms.filter((term) => {
      const query = term.replace("RANGE", "1..5").replace("DATE", "2026-01-05");
      return (parseQuery(query, context).error !== null) !== (parity === "Unavailable");
    }),
  );
  expect(wrong).toEqual([]);
});

test("whatever differs from the website says how or why", () => {
  const differing = rows.filter(({ parity }) => ["Approximate", "Unavailable"].includes(parity));
  expect(differing.length).toBeGreaterThan(0);
  expect(differing.filter(({ note }) => note === "")).toEqual([]);
});
