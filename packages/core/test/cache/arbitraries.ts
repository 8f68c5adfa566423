import * as fc from "fast-check";

import { ISSUE_FLAGS, ISSUE_NAMES, REPOSITORY_NAMES } from "../../src/search-index/fields";
import {
  at,
  comment,
  details,
  facts,
  issue,
  labels,
  lineComment,
  review,
  VIEWER,
} from "./fixtures";

/** Few enough that random terms match, and awkward enough to reach every kind of word. */
const FRAGMENTS = [
  ..."the The crash CRASHED cash a e in ing x86 0af3 std vector café CAFE\u0301 Straße İ".split(
    " ",
  ),
  ..."ошибка ОШИБ ΟΔΟΣ 程序 崩溃 崩 序 ， 한글 🎉 🎈 ❤️ :: : . () -- ’ ' “ @ada @Bob ` VERSION".split(
    " ",
  ),
  ...Array.from("     \t\u3000\u200b\u0000"),
  "  ",
  "\r\n",
];
const NAMES = [
  "ada",
  "Ada",
  "bob",
  VIEWER,
  "bug",
  "Bug Fix",
  "é\tx",
  "__proto__",
  "崩溃",
  "3",
  "ci[bot]",
];

export const prose = (maxLength) =>
  fc.array(fc.constantFrom(...FRAGMENTS), { maxLength, size: "max" }).map((all) => all.join(""));
const name = fc.constantFrom(...NAMES);
const names = fc.array(name, { maxLength: 2 });
const maybe = (value) => fc.option(value, { freq: 2 });
const minute = fc.nat(12);
const few = fc.nat(3);

export const REPO_IDS = [1, 2, 5_000_000_000];
export const repoId = fc.constantFrom(...REPO_IDS);
const number = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 250, max: 260 }));
export const anyRef = fc.record({ repoId, number });

const authored = {
  authorLogin: name,
  body: prose(25),
  createdAt: minute.map(at),
  updatedAt: minute.map(at),
};

export const anyIssue = fc
  .record({
    ...authored,
    repoId,
    number,
    title: prose(6),
    state: fc.constantFrom("open", "closed"),
    labels: names.map((all) => labels(...all)),
    assignees: names.map((all) => all.map((login) => ({ login, avatarUrl: null }))),
    milestone: maybe(name),
    commentCount: few,
    isPullRequest: fc.boolean(),
    closedAt: maybe(minute.map(at)),
    reactions: fc.record({ heart: few, "+1": few }),
    fields: fc.array(fc.record({ name, value: fc.oneof(name, few) }), { maxLength: 2 }),
  })
  .map((fields) => issue(fields.number, fields));

const post = {
  ...authored,
  id: fc.nat(5),
  issueNumber: number,
  authorAssociation: fc.constantFrom("NONE", "MEMBER"),
};
const postBy = (make, more = {}) =>
  fc.record({ ...post, ...more }).map((fields) => make(fields.id, fields.issueNumber, fields));

export const anyComment = postBy(comment);
export const anyLineComment = postBy(lineComment);
const anyReview = postBy(review, { verdict: fc.constantFrom("approved", "commented") });

export const anyDetails = maybe(
  fc
    .record({
      facts: fc
        .record({ reviewedBy: names, headBranch: maybe(name), queued: fc.boolean() })
        .map(facts),
      reviews: fc.array(anyReview, { maxLength: 3 }),
      events: names.map((all) =>
        all.map((actorLogin) => ({ kind: "closed", actorLogin, createdAt: at(1) })),
      ),
    })
    .map(details),
);

/** Cut anywhere, so that terms begin and end inside words and surrogate pairs. */
const term = fc
  .tuple(prose(4), fc.nat(2), fc.nat(2))
  .map(([text, head, tail]) => text.slice(head, Math.max(head + 1, text.length - tail)));
const scopes = fc.oneof(
  fc.constant(["title", "body", "comments"]),
  fc.subarray(["title", "body", "comments"], { minLength: 1 }),
);
const nameField = fc.oneof(
  fc.constantFrom("author", "label", "assignee", "commenter", "mention", "head"),
  fc.constantFrom(
    ...Object.keys({ ...ISSUE_NAMES, ...REPOSITORY_NAMES }).filter((field) => field !== "field"),
  ),
);
const bounds = (value) =>
  fc.record({
    min: fc.option(value, { nil: -Infinity }),
    max: fc.option(value, { nil: Infinity }),
  });
const COUNTS = ["number", "comments", "reactions", "interactions", "reactions:heart"];
const kind = (which, fields) => fc.record({ kind: fc.constant(which), ...fields });

export const anyFilter = fc.letrec((tie) => ({
  filter: fc.oneof(
    { maxDepth: 3 },
    { weight: 8, arbitrary: kind("text", { text: term, scopes }) },
    kind("name", {
      field: nameField,
      name: fc.oneof(name, fc.constantFrom("a", "FIX", "acme", "acme/repo-2", "")),
      match: fc.constantFrom("exact", "prefix", "contains"),
    }),
    kind("has", { field: nameField }),
    kind("flag", { flag: fc.constantFrom("archived", ...Object.keys(ISSUE_FLAGS)) }),
    kind("flag", { flag: fc.constant("unread") }),
    kind("range", { field: fc.constantFrom(...COUNTS), bounds: bounds(few) }),
    kind("range", {
      field: fc.constantFrom("created", "updated", "closed"),
      bounds: bounds(minute.map((m) => Date.parse(at(m)))),
    }),
    kind("field", { field: name, value: maybe(fc.oneof(name, bounds(few))) }),
    { weight: 3, arbitrary: kind("not", { item: tie("filter") }) },
    { weight: 3, arbitrary: kind("and", { items: fc.array(tie("filter"), { maxLength: 3 }) }) },
    { weight: 3, arbitrary: kind("or", { items: fc.array(tie("filter"), { maxLength: 3 }) }) },
  ),
})).filter;

export const anySort = fc.record({
  field: fc.constantFrom("updated", "created", "relevance", ...COUNTS),
  dir: fc.constantFrom("asc", "desc"),
});
