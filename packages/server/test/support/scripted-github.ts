import { systemClock } from "@issue-client/core/scheduling/clock";
import { createHttpApi } from "@issue-client/core/api/http-api";
import { createHttpTransport } from "@issue-client/core/api/transport";

import { createApi } from "../../src/api";
import { realGitHub } from "../../src/github/settings";
import { formerCalls } from "./former-calls";

export const NOW = Date.parse("2027-01-05T12:00:00Z");
export const TOKEN = "gho_secretToken";
export const API = "https://api.github.com";

export const json = (body, status = 200, headers = {}) =>
  Response.json(body, { status, headers: { date: new Date(NOW).toUTCString(), ...headers } });

export const redirect = (location, status = 301) => json({}, status, { location });

export const hang = () => new Promise(() => {});

/** A `fetch` that records requests and answers from a script, whose last answer repeats. */
export function scriptedFetch(...answers) {
  const requests = [];
  async function fetch(url, init) {
    const answer = answers[Math.min(requests.length, answers.length - 1)];
    const request = { ...init, url: new URL(url), json: init.body && JSON.parse(init.body) };
    requests.push(request);
    return typeof answer === "function" ? answer(request) : answer.clone();
  }
  return { fetch, requests };
}

/** The app's own client, over any `fetch`. */
export function apiAt({ baseUrl, fetch }, token = undefined) {
  const transport = createHttpTransport({ baseUrl, fetch, clock: systemClock });
  const signed = (call) => transport({ ...call, token });
  return { ...createHttpApi(signed), ...formerCalls(signed) };
}

/** The backend in real mode, with no network: GitHub's side is the script. */
export function scriptedGitHub(...answers) {
  const { fetch, requests } = scriptedFetch(...answers);
  const settings = {
    ...realGitHub({ clientId: "id", clientSecret: "shh", fetch }),
    clock: { ...systemClock, now: () => NOW },
  };
  const app = createApi(() => settings);
  const call = (path, init = {}) =>
    app.request(`/api${path}`, {
      ...init,
      headers: { authorization: `Bearer ${TOKEN}`, ...init.headers },
    });
  const api = apiAt({ baseUrl: "http://127.0.0.1", fetch: app.request }, TOKEN);
  return { api, call, requests, settings };
}

export const githubIssue = (fields = {}) => ({
  id: 5_000_000_001,
  node_id: "I_1",
  url: `${API}/repos/acme/tool/issues/7`,
  number: 7,
  title: "Crash",
  state: "open",
  body: "Steps",
  user: { login: "ada", avatar_url: "https://avatars.example/ada" },
  labels: [],
  milestone: null,
  locked: false,
  comments: 0,
  closed_at: null,
  created_at: "2027-01-01T00:00:00Z",
  updated_at: "2027-01-02T00:00:00Z",
  ...fields,
});
