import { expect, test } from "vitest";

import { firstWords } from "../../src/list-results/first-words";
import { newsOf } from "../../src/list-results/news";
import { at, comment, facts, issue, lineComment, review } from "../cache/fixtures";

const READ = Date.parse(at(10));
const reader = { login: "me", teams: ["acme/core"], readUpTo: () => READ };
const by = (authorLogin, body, more) => ({ authorLogin, body, ...more });
const change = (kind, more) => ({ kind, actorLogin: "bo", createdAt: at(20), ...more });
const changed = (event, item) => ({
  issue: issue(1, item),
  events: [event],
  facts: facts({ lastChanges: [event] }),
});

function told(parts, who = reader) {
  const empty = { comments: [], reviews: [], lineComments: [], events: [], facts: null };
  const { headline, detail, calls } = newsOf({ issue: issue(1), ...empty, ...parts }, who);
  return `${calls ? "! " : ""}${headline} | ${detail}`;
}

// A fixture's id is also its minute.
test.each([
  ["New | ana: It crashes", { issue: issue(11, by("ana", "### Steps\n\nIt crashes")) }],
  [
    "2 new posts | bo: Thanks",
    {
      comments: [
        comment(5, 1, by("ana", "@me, read already")),
        comment(11, 1, by("ana", "`@me` is code")),
        comment(12, 1, by("bo", "Thanks")),
        comment(13, 1, by("Me", "My own")),
      ],
    },
  ],
  [
    "! Mentions you | ana: @acme/core why?",
    { comments: [comment(11, 1, by("ana", "@acme/core why?")), comment(12, 1, by("bo", "+1"))] },
  ],
  [
    "! New · Awaits your review | ana",
    { issue: issue(11, by("ana", "")), facts: facts({ requestedUsers: ["ME"] }) },
  ],
  [
    "2 new posts | cy approved",
    {
      reviews: [review(12, 1, by("cy", "", { verdict: "approved" })), review(13, 1, by("bo", ""))],
      lineComments: [
        lineComment(6, 1, by("cy", "Drafted early", { reviewId: 12 })),
        lineComment(7, 1),
      ],
    },
  ],
  [
    "1 new post | bo: (hidden)",
    { comments: [comment(11, 1, by("bo", "Buy", { hiddenReason: "spam" }))] },
  ],
  ["Closed | by bo", changed(change("closed"), { state: "closed", closedAt: at(20) })],
  ["Labels changed | by bo", changed(change("labeled"))],
  [
    "! Assigned to you | by bo",
    changed(change("assigned", { assigneeLogin: "me" }), { assignees: [{ login: "me" }] }),
  ],
  [
    "Closed | by cy",
    {
      ...changed(change("labeled"), { state: "closed", closedAt: at(19) }),
      events: [change("closed", { actorLogin: "cy", createdAt: at(19) }), change("labeled")],
    },
  ],
  [
    "! Awaits your review | ",
    {
      events: [change("labeled")],
      facts: facts({ lastChanges: [change("labeled")], requestedUsers: ["me"] }),
    },
  ],
  ["Marked unread | ", { comments: [comment(5, 1)] }],
])("%s", (line, parts) => {
  expect(told(parts)).toBe(line);
});

test("reviews from before they were synced are no news", () => {
  const upgraded = {
    ...reader,
    readUpTo: (kind) => (kind === "review" ? Date.parse(at(30)) : READ),
  };
  const parts = {
    reviews: [review(20, 1, by("cy", "Old"))],
    comments: [comment(11, 1, by("bo", "Hi"))],
  };
  expect(told(parts, upgraded)).toBe("1 new post | bo: Hi");
});

test.each([
  [
    "<!-- template -->\r\n> quoted\r\n\r\nSee [the `log`](https://a.example) **now**",
    "See the log now",
  ],
  ["```\ncode\n```\n- [x] Takes a vector<char>", "Takes a vector<char>"],
  ["> only a quote", "only a quote"],
  [`a${"😀".repeat(500)}`, `a${"😀".repeat(80)}`],
])("the first words of %j", (markdown, words) => {
  expect(firstWords(markdown)).toBe(words);
});
