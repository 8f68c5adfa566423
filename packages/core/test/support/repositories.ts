import { DAY, MINUTE } from "../../src/scheduling/clock";
import { START } from "./manual-clock";

/** A repository whose issues were each last touched a minute apart, the newest `age` ago. */
export function repository(
  name: string,
  { issues = 3, comments = 1, age = DAY, state = "open" as "open" | "closed" } = {},
) {
  return {
    name,
    pushedAt: START - age,
    issues: Array.from({ length: issues }, (_, index) => {
      const updatedAt = START - age - (issues - 1 - index) * MINUTE;
      return {
        title: `Issue ${index + 1} of ${name}`,
        state,
        createdAt: updatedAt - MINUTE,
        updatedAt,
        comments: Array.from({ length: comments }, (_, place) => {
          const at = updatedAt - (comments - 1 - place) * 1000;
          return { body: `Comment ${place + 1}`, createdAt: at, updatedAt: at };
        }),
      };
    }),
  };
}

/** `acme/r000` and so on, each a little less recently active than the one before. */
export function repositories(
  count: number,
  { age = DAY, ...shape }: Parameters<typeof repository>[1] = {},
) {
  return Array.from({ length: count }, (_, index) =>
    repository(`acme/r${String(index).padStart(3, "0")}`, { ...shape, age: age + index * MINUTE }),
  );
}

/** Makes every `nth` item a pull request with a review, an event and a conversation on code. */
export function withPullRequests(
  repo: ReturnType<typeof repository>,
  { nth = 2, replies = 1 } = {},
) {
  const issues = repo.issues.map((issue, index) => {
    if (index % nth !== 0) return issue;
    const at = { createdAt: issue.updatedAt, updatedAt: issue.updatedAt };
    const comments = Array.from({ length: 1 + replies }, (_, place) => ({
      body: `On code ${place}`,
      ...at,
    }));
    return {
      ...issue,
      isPullRequest: true,
      reviews: [{ state: "APPROVED" as const, body: "Looks right", author: "kim", ...at }],
      conversations: [{ comments }],
      events: [{ event: "ready_for_review", createdAt: issue.updatedAt }],
    };
  });
  return { ...repo, issues };
}
