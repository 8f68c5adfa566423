import { draftsOf } from "../../src/drafts/drafts";
import { syncedHarness } from "../support/harness";

export const ON_4 = { repoId: 1, issueNumber: 4 };
export const ON_5 = { repoId: 1, issueNumber: 5 };
export const NEW_ISSUE = { repoId: 1, issueNumber: null };
export const POSTS = /^POST \/repositories/;

export async function writer(options = {}) {
  const app = await syncedHarness({
    repos: [
      { name: "acme/tool", issues: 5, labels: [{ name: "bug" }], collaborators: ["mona"] },
      { name: "acme/site", issues: 1 },
    ],
    ...options,
  });
  const drafts = () => draftsOf(app.session);
  return {
    app,
    github: app.github,
    drafts,
    send: (target) => app.clock.until(drafts().send(target)),
    /** The comments that GitHub has on issue 4. */
    posted: () => app.github.issue(1, 4).comments.map(({ body }) => body),
  };
}
