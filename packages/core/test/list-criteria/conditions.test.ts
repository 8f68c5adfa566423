import { expect, test } from "vitest";

import { problemOf, toFilter } from "../../src/list-criteria/condition-filter";
import { CONDITION_FIELDS, FIELD_RULES } from "../../src/list-criteria/conditions";
import { describeGroup } from "../../src/list-criteria/describe";
import { context, show } from "../query-syntax/support";

const condition = (field, operator, value) => ({ field, operator, value });
const and = (...items) => ({ op: "and", items });
const or = (...items) => ({ op: "or", items });
const open = condition("state", "is", "open");
const march = (day) => new Date(2026, 2, day).getTime();

test.each([
  ["repo", "contains", "tool", "repo~tool"],
  ["state", "isNot", "closed", "open"],
  ["state", "is", "not planned", "reason=not_planned"],
  ["author", "is", "@me", "author=viewer"],
  ["author", "is", "me", "author=me"],
  ["assignee", "isNot", " @bo ", "!assignee=bo"],
  ["assignee", "none", "", "!assignee=*"],
  ["label", "is", "@me", "label=@me"],
  ["label", "isNot", "chore", "!label=chore"],
  ["milestone", "is", 2, "milestone=2"],
  ["text", "isNot", "is:open", "!<is:open>"],
  ["text", "contains", "“on start”", "<on start>"],
  ["text", "contains", "—flag", "or(<—flag> <--flag>)"],
  ["author", "is", "app/robot", "author=robot[bot]"],
  ["type", "is", "PR", "pullRequest"],
  ["type", "is", "constructor", "type=constructor"],
  ["created", "before", "2026–3–5", `created[-Infinity,${march(5) - 1}]`],
  ["updated", "after", "@today-1w", `updated[${march(25)},Infinity]`],
  ["comments", "gt", 0, "comments[1,Infinity]"],
  ["comments", "lt", "５", "comments[-Infinity,4]"],
  ["comments", "none", "", "comments[0,0]"],
])("%s %s %s", (field, operator, value, meaning) => {
  expect(show(toFilter(and(condition(field, operator, value)), context))).toBe(meaning);
});

test("every preset of all 11 fields is valid with every operator", () => {
  expect(CONDITION_FIELDS).toHaveLength(11);
  for (const field of CONDITION_FIELDS) {
    const { operators, presets } = FIELD_RULES[field];
    const conditions = operators.flatMap((operator) =>
      presets.map(({ value }) => condition(field, operator, value)),
    );
    expect(conditions.filter(problemOf)).toEqual([]);
  }
});

test("a nested group is converted and described", () => {
  const root = and(open, or(condition("label", "is", "bug"), condition("assignee", "is", "@me")));
  expect(show(toFilter(root, context))).toBe("and(open or(label=bug assignee=viewer))");
  expect(describeGroup(root)).toBe("state is open and (label is bug or assignee is me)");
});

test("a group without conditions asks for nothing", () => {
  expect(show(toFilter(or(), context))).toBe("and()");
  expect(show(toFilter(or(open, and()), context))).toBe("open");
});

test("20 conditions are allowed, counting nested ones", () => {
  expect(problemOf(and(or(...Array(19).fill(open)), open))).toBeNull();
  expect(problemOf(and(or(...Array(19).fill(open)), open, open))).toContain("at most 20");
});

test.each([
  [and(or(and(open))), "only one level"],
  [and(or(condition("label", "is", "  "))), "Label needs a value"],
  [condition("label", "gt", "bug"), "cannot be compared"],
  [condition("state", "is", "stale"), "“stale” is not a state"],
  [condition("comments", "gt", "1.5"), "whole number"],
  [condition("created", "after", "5/1/2026"), "ambiguous"],
  [condition("text", "contains", "x".repeat(1001)), "at most 1,000"],
])("invalid conditions are explained %#", (item, problem) => {
  expect(problemOf(item)).toContain(problem);
});
