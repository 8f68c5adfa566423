import { draftsOf } from "../../src/drafts/drafts";
import { syncedHarness } from "../support/harness";

export const ON_4 = { repoId: 1, issueNumber: 4 };
export const ON_5 = { repoId: 1, issueNumber: 5 };
export const NEW_ISSUE = { repoId: 1, issueNumber: null };
export const NEW_IN_SITE = { repoId: 2, issueNumber: null };
export const POSTS = /^POST \/repositories/;

/** The next request with this method is applied, and the connection goes before its reply. */
export function dropConnectionAfter({ device }, method) {
  const { fetch } = device;
  device.fetch = async (url, init) => {
    const reply = await fetch(url, init);
    if (init.method !== method || url.endsWith("/facts")) return reply;
    Object.assign(device, { fetch, online: false });
    throw new TypeError("Network request failed");
  };
}

export async function writer(options = {}) {
  const app = await syncedHarness({
    repos: [
      {
        name: "acme/tool",
        issues: 5,
        labels: [{ name: "bug" }, { name: "docs" }],
        collaborators: ["mona", "hubot"],
      },
      { name: "acme/site", issues: 1, labels: [{ name: "Docs" }], collaborators: ["hubot"] },
    ],
    ...options,
  });
  const drafts = () => draftsOf(app.session);
  return {
    app,
    github: app.github,
    drafts,
    send: (target) => app.clock.until(drafts().send(target)),
    /** A send whose reply is lost along with the connection, so that the app cannot look. */
    async sendInDoubt(target) {
      dropConnectionAfter(app, "POST");
      const outcome = await app.clock.until(drafts().send(target));
      app.device.online = true;
      return outcome;
    },
    /** The comments that GitHub has on issue 4. */
    posted: () => app.github.issue(1, 4).comments.map(({ body }) => body),
  };
}
