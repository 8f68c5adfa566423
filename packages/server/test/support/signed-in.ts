import { createInMemoryBackend } from "../../src/in-memory";
import { apiAt } from "./scripted-github";

/** The app's client, through the real routes to a stand-in that holds these repositories. */
export function signedInTo(repos, options = {}) {
  const backend = createInMemoryBackend({ repos, ...options });
  const github = backend.standIn.controls;
  const { token } = github.issueToken();
  return { backend, github, token, api: apiAt(backend, token) };
}
