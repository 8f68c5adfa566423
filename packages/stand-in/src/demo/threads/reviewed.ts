import { hunkFrom } from "../../generate/reviews";
import { hexDigest } from "../../hash";
import type { EventSpec, IssueSpec } from "../../world/spec";
import { DEMO_TEAM, GECKO, HERON, LYNX, ME, OTTER } from "../cast";
import { fence } from "../project";
import type { Ago } from "./ago";

const commit = (message: string, createdAt: number): EventSpec => ({
  event: "committed",
  actor: LYNX,
  commitId: hexDigest(message, 40),
  message,
  createdAt,
});

const [FIRST_ROUND, SECOND_ROUND, MY_ROUND] = [14_100_001, 14_100_002, 14_100_003];

/** A pull request in the middle of its review, with each thing that a review can hold. */
export const lazyIndexCheck = (ago: Ago): IssueSpec => ({
  number: 1410,
  title: "Check the search index after the first paint",
  author: LYNX,
  labels: ["performance", "area: search"],
  milestone: "3.2",
  createdAt: ago(7.5, "h"),
  body: `Fixes #1404.

The check now runs in slices once the window is up. Until it ends, a search reads the notes directly.

| Notes | Before | After |
| --: | --: | --: |
| 5,000 | 2.8 s | 0.7 s |
| 20,000 | 9.1 s | **0.8 s** |`,
  facts: {
    linked: [1404],
    headBranch: "lazy-index-check",
    review: "changes_requested",
    requestedUsers: [OTTER],
    requestedTeams: [DEMO_TEAM],
    checkStatus: "failure",
  },
  events: [
    commit("Measure the time to the first paint", ago(7.5, "h")),
    commit("Move the index check out of startup", ago(7.5, "h")),
    commit("Read the notes directly until the check ends", ago(7.5, "h")),
    { event: "ready_for_review", actor: LYNX, createdAt: ago(7, "h") },
    ...[HERON, OTTER, DEMO_TEAM].map((reviewer) => ({
      event: "review_requested",
      reviewer,
      actor: LYNX,
      createdAt: ago(7, "h"),
    })),
    { event: "head_ref_force_pushed", actor: LYNX, createdAt: ago(4.6, "h") },
    commit("Stop the check when the notebook closes", ago(4.5, "h")),
    commit("Name the slice size", ago(4.5, "h")),
  ],
  reviews: [
    {
      id: FIRST_ROUND,
      author: HERON,
      state: "CHANGES_REQUESTED",
      createdAt: ago(6, "h"),
      body: "The numbers are lovely. One real problem: nothing stops the check when the notebook closes.",
    },
    {
      id: SECOND_ROUND,
      author: HERON,
      state: "APPROVED",
      createdAt: ago(3.5, "h"),
      reactions: { hooray: 2 },
      body: "Closed a notebook mid-check twenty times, with no error in the log. Ship it.",
    },
    { id: MY_ROUND, author: ME, createdAt: ago(2.5, "h") },
    {
      author: HERON,
      createdAt: ago(2, "h"),
      body: "The failing check is the flaky PDF test, not this change.",
    },
    {
      author: GECKO,
      state: "CHANGES_REQUESTED",
      createdAt: ago(48, "min"),
      body: "On my oldest phone, typing stutters for the first ten seconds. Could the check pause while the keyboard is open?",
    },
  ],
  conversations: [
    {
      path: "src/search/verify.ts",
      ...hunkFrom(38, [
        " export async function verify(index: Index) {",
        "-  for (const page of index.pages) check(page);",
        "+  for (const slice of slices(index.pages, 50)) {",
        "+    await idle();",
        "+    slice.forEach(check);",
      ]),
      resolved: true,
      outdated: true,
      comments: [
        {
          author: HERON,
          reviewId: FIRST_ROUND,
          createdAt: ago(6, "h"),
          body: "If the notebook closes during `idle()`, this reads a page that has been freed.",
        },
        {
          author: LYNX,
          createdAt: ago(4.4, "h"),
          body: "Good catch. It takes an `AbortSignal` now.",
        },
      ],
    },
    {
      path: "src/startup.ts",
      ...hunkFrom(112, [
        "   const window = await openWindow(settings);",
        "-  await verify(index);",
        "   window.show();",
        "+  setTimeout(() => verify(index), 2000);",
      ]),
      outdated: true,
      comments: [
        {
          author: HERON,
          reviewId: FIRST_ROUND,
          createdAt: ago(6, "h"),
          body: "Why two seconds? The window can tell us when it has painted.",
        },
      ],
    },
    {
      path: "src/search/query.ts",
      ...hunkFrom(71, [
        " export function search(text: string) {",
        "   const terms = tokenize(text);",
        "+  if (index.verified === false) {",
        "+    return scanNotes(terms);",
        "+  }",
      ]),
      startLine: 73,
      comments: [
        {
          author: ME,
          reviewId: MY_ROUND,
          createdAt: ago(2.5, "h"),
          reactions: { "+1": 1 },
          body: `\`verified\` is undefined until the check starts, so the first search would trust the index.

${fence("suggestion", "  if (!index.verified) return scanNotes(terms);")}`,
        },
        {
          author: LYNX,
          createdAt: ago(80, "min"),
          body: `Right. @${ME} should the results pane say that it is searching the slow way?`,
        },
      ],
    },
    {
      path: "docs/settings.md",
      line: null,
      resolved: true,
      comments: [
        {
          author: HERON,
          reviewId: SECOND_ROUND,
          createdAt: ago(3.5, "h"),
          body: "`search.verifyOnStart` can leave this page now.",
        },
        { author: LYNX, createdAt: ago(3, "h"), body: "Gone." },
      ],
    },
  ],
  comments: [
    {
      author: "coverage[bot]",
      createdAt: ago(45, "min"),
      body: "Coverage is **91.4%**, up 0.2 points. All 38 new lines are covered.",
    },
  ],
});
