import { afterEach, describe, expect, test, vi } from "vitest";

import { UPSTREAM_TIMEOUT_MS } from "../src/github/upstream";
import {
  API,
  githubIssue,
  hang,
  json,
  NOW,
  redirect,
  scriptedGitHub,
  TOKEN,
} from "./support/scripted-github";

const ref = { repoId: 1, number: 7 };
const spent = {
  "x-ratelimit-limit": "5000",
  "x-ratelimit-remaining": "0",
  "x-ratelimit-reset": String(NOW / 1000 + 90),
  "x-ratelimit-resource": "core",
};

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test.each([
  [401, "Bad credentials", {}, 401, { code: "unauthorized" }],
  [403, "Must have push access", {}, 403, { code: "forbidden" }],
  [403, "API rate limit exceeded", spent, 429, { code: "rate_limited", retryAfter: 90 }],
  [429, "Slow down", { ...spent, "retry-after": "7" }, 429, { retryAfter: 7 }],
  [403, "You have exceeded a secondary rate limit", {}, 429, { retryAfter: 60 }],
  [403, "Maximum number of login attempts exceeded", {}, 429, { code: "rate_limited" }],
  [403, "Protected", { "x-github-sso": "required; url=x" }, 403, { code: "sso_required" }],
  [403, "has enabled OAuth App access restrictions", {}, 403, { code: "organization_restricted" }],
  [404, "Not Found", spent, 404, { code: "not_found" }],
  [410, "Issues are disabled for this repo", {}, 410, { code: "gone" }],
  [410, "This API version is no longer supported", {}, 500, { code: "misconfigured" }],
  [451, "Repository access blocked", {}, 403, { code: "forbidden" }],
  [500, "Server Error", {}, 502, { code: "upstream" }],
  [503, "Unavailable", {}, 502, { code: "upstream" }],
])("GitHub's %i “%s”", async (status, message, headers, ourStatus, error) => {
  const reply = await scriptedGitHub(json({ message }, status, headers)).call("/repos/1/issues");
  expect(reply.status).toBe(ourStatus);
  expect((await reply.json()).error).toMatchObject(error);
});

test("a refusal carries the quota and GitHub's clock, and may not be stored", async () => {
  const reply = await scriptedGitHub(json({ message: "limit" }, 403, spent)).call("/me");
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    ...spent,
    "x-github-time": String(NOW / 1000),
    "retry-after": "90",
    "cache-control": "no-store",
  });
});

describe("a failed write", () => {
  const post = (...answers) => scriptedGitHub(...answers).api.createComment(ref, { body: "ok" });

  test("names the field that GitHub refused", async () => {
    const refusal = { message: "Validation Failed", errors: [{ field: "body", code: "custom" }] };
    await expect(post(json(refusal, 422))).rejects.toMatchObject({
      code: "invalid",
      field: "body",
    });
  });

  test("is throttled, not invalid, when it came too quickly", async () => {
    const errors = [{ field: "base", message: "was submitted too quickly" }];
    await expect(post(json({ message: "Validation Failed", errors }, 422))).rejects.toMatchObject({
      code: "rate_limited",
    });
  });

  test.each([
    ["a dropped connection", () => Promise.reject(new TypeError("reset")), "unreachable"],
    ["a gateway's page", new Response("<html>", { status: 502 }), "upstream"],
    ["a success that is cut short", new Response('{"id":', { status: 201 }), "upstream"],
    ["a success of the wrong shape", json({}, 201), "upstream"],
  ])("may have been applied after %s, and is sent once", async (_name, answer, code) => {
    vi.spyOn(console, "error").mockImplementation(() => {});
    const { api, requests } = scriptedGitHub(answer);
    await expect(api.createComment(ref, { body: "ok" })).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(1);
  });
});

describe("waiting for GitHub", () => {
  const endless = () => new Response(new ReadableStream());

  test.each([
    ["no answer", hang],
    ["a body that never ends", endless],
  ])("ends before the app's 15 s on %s", async (_name, answer) => {
    vi.useFakeTimers();
    const { call, requests } = scriptedGitHub(answer);
    const pending = call("/me");
    await vi.advanceTimersByTimeAsync(UPSTREAM_TIMEOUT_MS);
    expect(UPSTREAM_TIMEOUT_MS).toBeLessThan(15_000);
    expect((await (await pending).json()).error.code).toBe("timeout");
    expect(requests[0].signal.aborted).toBe(true);
  });

  test("ends when the app hangs up", async () => {
    const controller = new AbortController();
    const { call, requests } = scriptedGitHub(() => (controller.abort(), hang()));
    await call("/me", { signal: controller.signal });
    expect(requests[0].signal.aborted).toBe(true);
  });
});

describe("looking an issue up", () => {
  const moved = redirect(`${API}/repositories/2/issues/31`);

  const gone = (message) => json({ message }, 410);

  test.each([
    ["a deletion", [gone("This issue was deleted")], "deleted"],
    ["issues turned off", [gone("Issues are disabled for this repo")], "issues_off"],
    ["a 410 in other words", [gone("Gone"), json({ id: 1 })], "unknown"],
    ["an empty redirect", [redirect("")], "moved"],
    ["a redirect that is no address", [redirect("https://")], "moved"],
    ["a redirect to a hidden issue", [moved, json({}, 404)], "moved"],
    ["a redirect behind single sign-on", [moved, json({ message: "SAML" }, 403)], "moved"],
    ["a redirect to a deleted issue", [moved, gone("This issue was deleted")], "deleted"],
  ])("finds it gone after %s", async (_name, answers, reason) => {
    expect(await scriptedGitHub(...answers).api.issue(ref)).toEqual({ status: "deleted", reason });
  });

  test.each([
    ["a retired API version", [gone("API version retired")], "misconfigured"],
    ["a 410 to every call", [gone("")], "misconfigured"],
    ["a passing failure behind a redirect", [moved, json({}, 502)], "upstream"],
    ["a 404", [json({}, 404)], "not_found"],
  ])("does not take it for gone after %s", async (_name, answers, code) => {
    await expect(scriptedGitHub(...answers).api.issue(ref)).rejects.toMatchObject({ code });
  });

  test("follows a transfer", async () => {
    const target = githubIssue({ url: `${API}/repos/acme/other/issues/31`, number: 31 });
    expect(await scriptedGitHub(moved, json(target)).api.issue(ref)).toEqual({
      status: "transferred",
      repoName: "acme/other",
      number: 31,
    });
  });

  test.each([
    ["comments", (api) => api.comments(ref)],
    ["events", (api) => api.events(ref)],
    ["a new comment", (api) => api.createComment(ref, { body: "ok" })],
    ["a change", (api) => api.updateIssue(ref, { state: "closed" })],
  ])("does not follow one for %s", async (_name, act) => {
    const { api, requests } = scriptedGitHub(moved);
    await expect(act(api)).rejects.toMatchObject({ code: "gone" });
    expect(requests).toHaveLength(1);
  });

  test.each([
    "https://elsewhere.example/repositories/2",
    "https://api.github.com.example/x",
    "https://api.github.com@elsewhere.example/x",
    "//elsewhere.example/x",
    "http://api.github.com/x",
  ])("does not take the token to %s", async (location) => {
    const { api, requests } = scriptedGitHub(redirect(location));
    expect(await api.issue(ref)).toEqual({ status: "deleted", reason: "moved" });
    expect(requests.map((request) => [request.url.origin, request.redirect])).toEqual([
      [API, "manual"],
    ]);
  });

  test("leaves a circle of redirects", async () => {
    const { api, requests } = scriptedGitHub(({ url }) => redirect(`${url}/x`));
    expect(await api.issue(ref)).toEqual({ status: "deleted", reason: "moved" });
    expect(requests).toHaveLength(4);
  });
});

test("a fault is logged with neither the token nor any text", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  const link = '<private words>; rel="next"';
  const { call } = scriptedGitHub(json([githubIssue({ body: "private words" })], 200, { link }));
  expect((await call("/repos/12345/issues")).status).toBe(502);
  const logged = JSON.stringify(log.mock.calls);
  expect(logged).toContain("TypeError in GET /api/repos/:id/issues");
  for (const secret of [TOKEN, "private words", "12345"]) expect(logged).not.toContain(secret);
});
