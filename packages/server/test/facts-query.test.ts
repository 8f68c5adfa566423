import { validate } from "@octokit/graphql-schema";
import { expect, test } from "vitest";

import { factsQuery } from "../src/github/facts-query";

test.each([true, false])("the facts query fits GitHub's schema (projects: %s)", (withProjects) => {
  const query = factsQuery(withProjects);
  expect(validate(query)).toEqual([]);
  expect(query.includes("project")).toBe(withProjects);
});
