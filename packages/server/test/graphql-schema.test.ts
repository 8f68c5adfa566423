import { validate } from "@octokit/graphql-schema";
import { expect, test } from "vitest";

import { detailsQuery, factsQuery, TIMELINE_QUERY } from "../src/graphql/queries";

test.each([true, false])("the batch queries fit GitHub's schema (projects: %s)", (withProjects) => {
  for (const query of [factsQuery(withProjects), detailsQuery(withProjects)]) {
    expect(validate(query)).toEqual([]);
    expect(query.includes("project")).toBe(withProjects);
  }
});

test("the query for earlier pages fits it too", () => {
  expect(validate(TIMELINE_QUERY)).toEqual([]);
});
