import { expect, test } from "vitest";

import { parseQuery } from "../../src/query-syntax/parse";
import { suggest } from "../../src/query-syntax/suggest";
import { context } from "./support";

/** `|` marks the caret. */
const at = (marked) => suggest(marked.replace("|", ""), marked.indexOf("|"), context);
const labels = (marked) => at(marked).map(({ label }) => label);

test.each([
  ["crash la|", ["label:", "last-commenter:", "last-speaker:", "language:"]],
  ["-Mile|", ["milestone:"]],
  ["fie|", ["field.Priority:", 'field."Target date":', 'field."Story Points":']],
  ["label:BU|", ["bug", "bugfix"]],
  ["label:bug,bu|", ["bugfix"]],
  ["label:want|", ["help wanted"]],
  ["assignee:|", ["@me", "bo"]],
  ["involves:an|", ["ana", "anatole"]],
  ["mentions:|", ["@me", "ana"]],
  ["team:|", ["acme/core"]],
  ["is:un|", ["unread", "unanswered", "unmerged", "unlocked"]],
  ["sort:cre|", ["created", "created-asc"]],
  ["crash|", []],
  ['"la|', []],
])("%s", (marked, expected) => {
  expect(labels(marked)).toEqual(expected);
});

test.each([
  ["crash lab|", "crash label:|"],
  ["-lab| crash", "-label:| crash"],
  ["label:hel|", 'label:"help wanted" |'],
  ["label:“he|lp” crash", 'label:"help wanted" |crash'],
  ["(label:say| OR a)", '(label:"say \\"hi\\"" |OR a)'],
  ["(a OR label:a,b|)", "(a OR label:a,bug|)"],
  ["|crash", "is:| crash"],
])("taking the first suggestion for %s", (marked, expected) => {
  const [{ query, caret }] = at(marked);
  expect(`${query.slice(0, caret)}|${query.slice(caret)}`).toBe(expected);
});

test("every value suggested for every qualifier is accepted", () => {
  const queries = at("|").flatMap(({ query }) => at(`${query}|`).map((value) => value.query));
  expect(queries.length).toBeGreaterThan(150);
  expect(queries.filter((query) => parseQuery(query, context).error !== null)).toEqual([]);
});
