import { expect, it } from "vitest";

import { setUp } from "./harness";

async function world() {
  const issues = [{ facts: { blockedBy: [2], projects: ["a/3"] } }, {}];
  const github = setUp({ repos: [{ name: "a/b", issues }] });
  const ids = [(await github.get("/repositories/1/issues/1")).node_id, "I_unknown"];
  async function ask(fields, token) {
    const query = `query($ids: [ID!]!) { nodes(ids: $ids) { ... on Issue { ${fields} } } }`;
    const response = await github.call("/graphql", { token, json: { query, variables: { ids } } });
    expect(response.status).toBe(200);
    return response.json();
  }
  return { ...github, ask };
}

it("answers for known ids beside errors for unknown ones, on its own quota", async () => {
  const { ask, controls } = await world();
  expect(await ask("blockedBy(first: 5) { nodes { number } }")).toMatchObject({
    data: { nodes: [{ blockedBy: { nodes: [{ number: 2 }] } }, null] },
    errors: [{ type: "NOT_FOUND", path: ["nodes", 1] }],
  });
  expect([controls.quotaSpent(), controls.quotaSpent("graphql")]).toEqual([1, 1]);
  controls.setQuota(0, { resource: "graphql" });
  expect((await ask("id")).errors[0].type).toBe("RATE_LIMITED");
});

it("refuses the whole query when projects are named without their scope", async () => {
  const { ask, controls } = await world();
  const fields = "projectItems(first: 5) { nodes { project { number } } }";
  expect((await ask(fields)).data.nodes[0].projectItems.nodes).toEqual([
    { project: { number: 3 } },
  ]);
  const refused = await ask(fields, controls.issueToken({ scopes: ["repo"] }).token);
  expect(refused).toEqual({ errors: [expect.objectContaining({ type: "INSUFFICIENT_SCOPES" })] });
});
