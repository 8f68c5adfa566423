import { expect, test } from "vitest";

import { parseQuery } from "../../src/query-syntax/parse";

const NAMES = {
  repo: ["acme/tool", "acme/site", "zed/tool"],
  owner: ["acme", "zed"],
  label: ["bug", "bugfix", "help wanted", "type:docs", "a,b", 'say "hi"', "constructor", "缺陷"],
  author: ["ana", "anatole", "bo", "robot[bot]"],
  assignee: ["bo"],
  mention: ["ana", "acme/core"],
  commenter: ["cy", "ana"],
  milestone: ["v1.0"],
};

/** Noon on 31 March 2026, by the device's clock. */
const NOW = new Date(2026, 2, 31, 12).getTime();

export const context = {
  login: "viewer",
  now: NOW,
  teams: () => ["acme/core"],
  repositoriesWithItem: (number) =>
    NAMES.repo.map((fullName, at) => ({ id: at + 1, fullName })).slice(0, number),
  repositoryInView: () => null,
  excludedRepositories: () => [],
  numberedMilestone: () => undefined,
  fieldNames: () => ["Priority", "Target date", "Story Points"],
  names: (field) =>
    (NAMES[field] ?? []).map((name) => ({ name, count: 1, folded: name.toLowerCase() })),
};

export function parse(query, caret?) {
  const parsed = parseQuery(query, context, caret);
  return { ...parsed, notice: parsed.notices.join(" ") };
}

/** With the caret at the end. */
export const typed = (query) => parse(query, query.length);

export function expectMeanings(cases) {
  test.each(cases)("%s", (query, meaning) => {
    expect(parse(query).error).toBeNull();
    expect(show(parse(query).filter)).toBe(meaning);
  });
}

/** A filter in a line, so that a table of cases stays readable. */
export function show(filter) {
  switch (filter.kind) {
    case "and":
    case "or":
      return `${filter.kind}(${filter.items.map(show).join(" ")})`;
    case "not":
      return `!${show(filter.item)}`;
    case "text":
      return `<${filter.text}>${filter.scopes.length < 3 ? filter.scopes.join("+") : ""}`;
    case "name":
      return `${filter.field}${{ exact: "=", prefix: "^", contains: "~" }[filter.match]}${filter.name}`;
    case "similar":
      return `like ${filter.to.repoId}-${filter.to.number}`;
    case "has":
      return `${filter.field}=*`;
    case "flag":
      return filter.flag;
    case "range":
      return `${filter.field}[${filter.bounds.min},${filter.bounds.max}]`;
    case "field":
      return `${filter.field}:${filter.value?.min === undefined ? filter.value : `[${filter.value.min},${filter.value.max}]`}`;
  }
}
