import { expect, test } from "vitest";

import { describeGroup } from "../../src/list-criteria/describe";
import { withOperator } from "../../src/list-criteria/edit-conditions";
import { choicesOf, withChoice, withoutChoice } from "../../src/list-criteria/facets";
import { viewOfScope } from "../../src/list-criteria/list-view";
import { valueOptions } from "../../src/list-criteria/value-options";

const is = (field, value) => ({ field, operator: "is", value });
const viewOf = (text, items = [], op = "and") => ({
  ...viewOfScope("all"),
  text,
  root: { op, items },
});
const shown = ({ text, root }) => [describeGroup(root), text];

test.each([
  ["is:open label:bug crash", "state=open label=bug"],
  [
    '-is:open no:milestone AND label:"help wanted"',
    "state=closed milestone=null label=help wanted",
  ],
  ["author:@me repo:tool", "author=@me repo=tool"],
  ["github.com/acme/tool/labels/bug", "repo=acme/tool state=open label=bug"],
  ["-label:bug label:a,b label:* (author:ana OR is:open)", ""],
  ["is:open OR label:bug", ""],
  ["org:corp repo:acme/tool is:open", "state=open"],
  ["repo:acme/tool repo:acme/site,acme/docs", ""],
  ["-org:corp repo:acme/tool", "repo=acme/tool"],
])("%s has chosen %s", (text, choices) => {
  const found = choicesOf(viewOf(text)).map(({ facet, value }) => `${facet}=${value}`);
  expect(found.join(" ")).toBe(choices);
});

test("a choice replaces the last of its field, wherever that was made", () => {
  const view = {
    ...viewOf("crash is:open author:ana", [is("state", "open")]),
    chips: ["open", "mine"],
  };
  const closed = withChoice(view, { facet: "state", value: "closed" });
  expect([closed.chips, ...shown(closed)]).toEqual([
    ["mine"],
    "state is closed",
    "crash author:ana",
  ]);
  expect(shown(withChoice(closed, { facet: "author", value: "bo" }))).toEqual([
    "state is closed and author is bo",
    "crash",
  ]);
});

test("labels add up, are taken back one by one, and exclude having none", () => {
  const both = withChoice(viewOf("label:bug"), { facet: "label", value: "ui" });
  expect(shown(both)).toEqual(["label is ui", "label:bug"]);
  expect(shown(withoutChoice(both, "label", "bug"))).toEqual(["label is ui", ""]);
  const none = withChoice(both, { facet: "label", value: null });
  expect(shown(none)).toEqual(["no label", ""]);
  expect(shown(withChoice(none, { facet: "label", value: "ui" }))).toEqual(["label is ui", ""]);
});

test("a choice narrows all alternatives, in the search field where the builder cannot hold it", () => {
  const either = [is("label", "bug"), is("author", "ana")];
  const choice = { facet: "milestone", value: "3.2 final" };
  expect(shown(withChoice(viewOf("", either, "or"), choice))).toEqual([
    "(label is bug or author is ana) and milestone is 3.2 final",
    "",
  ]);
  const nested = viewOf("a OR b", [is("state", "open"), { op: "and", items: either }], "or");
  const full = viewOf("", Array(20).fill(is("label", "bug")));
  expect(withChoice(nested, choice)).toEqual({ ...nested, text: '(a OR b) milestone:"3.2 final"' });
  expect(withChoice(full, choice)).toEqual({ ...full, text: 'milestone:"3.2 final"' });
});

test("author contains “me” means the letters", () => {
  const contains = withOperator(is("author", "@me"), "contains");
  expect(contains.value).toBe("");
  const known = [{ name: "james", folded: "james", count: 1 }];
  expect(valueOptions(contains, known, "me").options.map(({ value }) => value)).toEqual([
    "me",
    "james",
  ]);
});
