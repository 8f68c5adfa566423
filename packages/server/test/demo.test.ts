import { readAll } from "@issue-client/core/api/pages";
import { attachmentUrl } from "@issue-client/stand-in/assets/attachments";
import { createStandIn } from "@issue-client/stand-in/stand-in";
import { expect, onTestFinished, test } from "vitest";

import { startServer } from "../src/server";
import { apiAt } from "./support/scripted-github";
import { signedInTo } from "./support/signed-in";

const ref = { repoId: 1, number: 1 };

function signedIn(tool = {}, options = {}) {
  const repos = [
    { name: "acme/tool", issues: 3, ...tool },
    { name: "acme/viewed", role: "pull", issues: 1 },
  ];
  const { github, ...app } = signedInTo(repos, options);
  return { ...app, controls: github };
}

test("a browser signs in, refreshes and signs out over HTTP", async () => {
  const standIn = createStandIn();
  const server = await startServer({ port: 0, standIn });
  onTestFinished(() => server.close());
  const connection = { baseUrl: server.url, fetch };
  const api = apiAt(connection);
  expect(await api.health()).toEqual({ mode: "demo", apiVersion: 2 });

  const { deviceCode, userCode, verificationUri } = await api.startDeviceFlow();
  expect(await (await fetch(verificationUri)).text()).toContain(userCode);
  const body = new URLSearchParams({ user_code: userCode, answer: "approve" });
  await fetch(verificationUri, { method: "POST", body });
  const { grant } = await api.pollDeviceFlow(deviceCode);

  const user = apiAt(connection, (await api.refreshGrant(grant.refreshToken)).token);
  const { avatarUrl, accessUrl } = await user.viewer();
  for (const url of [avatarUrl, accessUrl]) {
    expect([new URL(url).origin, (await fetch(url)).status]).toEqual([server.url, 200]);
  }
  await user.revokeToken();
  await expect(user.viewer()).rejects.toMatchObject({ code: "unauthorized" });

  for (const path of ["/demo/api/user", "/demo/assets/%2e%2e/api/user", "/demo/status/x"]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
  const direct = await fetch(`${server.url}/demo/web/login/device/code`, { method: "POST" });
  expect(direct.status).toBe(404);
});

test.each(["{", "null", '{"user_code":{"toString":1}}'])(
  "the verification page refuses %s as a bad request",
  async (body) => {
    const server = await startServer({ port: 0, standIn: createStandIn() });
    onTestFinished(() => server.close());
    const init = { method: "POST", body, headers: { "content-type": "application/json" } };
    expect((await fetch(`${server.url}/demo/web/login/device`, init)).status).toBe(400);
  },
);

test("behind a proxy that ends TLS, the demo's links use https", async () => {
  const server = await startServer({ port: 0, standIn: createStandIn(), proxies: 1 });
  onTestFinished(() => server.close());
  const headers = { "x-forwarded-proto": "https" };
  const reply = await fetch(`${server.url}/api/auth/device`, { method: "POST", headers });
  expect((await reply.json()).verificationUri).toMatch(/^https:\/\/127\.0\.0\.1:/);
});

test("tokens walk past the depth at which page numbers fail", async () => {
  const { api } = signedIn({ issues: 45 }, { maxPageSize: 10, issuePageDepth: 20 });
  const issues = await readAll((options) => api.issues(1, options));
  expect(new Set(issues.map(({ number }) => number)).size).toBe(45);
});

test("every list answers, and then costs no quota while it is unchanged", async () => {
  const issues = [
    {
      labels: ["bug"],
      comments: ["a", "b"],
      events: [{ event: "closed" }],
      milestone: "1.0",
      conversations: [{ comments: ["c"] }],
    },
  ];
  const { api, controls } = signedIn({ issues }, { teams: ["acme/core"] });
  const lists = [
    (options) => api.teams(options),
    (options) => api.repositories(options),
    (options) => api.issues(1, options),
    (options) => api.commentFeed(1, options),
    (options) => api.collaborators(1, options),
    (options) => api.labels(1, options),
    (options) => api.milestones(1, options),
    (options) => api.lineCommentFeed(1, options),
    (options) => api.lineComments(ref, options),
    (options) => api.comments(ref, options),
    (options) => api.events(ref, options),
    (options) => api.emoji(options),
  ];
  for (const list of lists) {
    const { data, etag } = await list({});
    expect(data.items ?? data).not.toHaveLength(0);
    expect(await list({ etag })).toMatchObject({ data: null, etag });
  }
  expect(controls.quotaSpent()).toBe(lists.length);
});

test("writes reach GitHub, and its answer comes back", async () => {
  const { api, controls } = signedIn();
  const issue = await api.createIssue({ repoId: 1, title: "New", body: "界", labels: ["bug"] });
  expect(issue).toMatchObject({ repoId: 1, number: 4, labels: [{ name: "bug" }] });
  expect(await api.createComment(issue, { body: "ok" })).toMatchObject({ issueNumber: 4 });
  expect(await api.updateIssue(issue, { state: "closed" })).toMatchObject({ state: "closed" });
  expect(controls.issue(1, 4)).toMatchObject({ body: "界", comments: [{ body: "ok" }] });
  await expect(api.updateIssue({ repoId: 2, number: 1 }, { state: "closed" })).rejects.toThrow(
    /^No permission/,
  );
});

test("a rename changes nothing; a transfer and a deletion are told apart", async () => {
  const { api, controls } = signedIn();
  controls.renameRepo(1, "acme/renamed");
  controls.transferIssue(1, 2, 2);
  controls.deleteIssue(1, 3);
  expect(await Promise.all([1, 2, 3].map((number) => api.issue({ repoId: 1, number })))).toEqual([
    { status: "found", issue: expect.objectContaining(ref) },
    { status: "transferred", repoName: "acme/viewed", number: 2 },
    { status: "deleted", reason: "deleted" },
  ]);
});

test("a private image comes with a signed address that works", async () => {
  const image = attachmentUrl("shot");
  const { api, backend } = signedIn({ private: true, issues: [{ body: `![shot](${image})` }] });
  const [{ id, signedUrl }] = await api.attachments(ref);
  expect(image).toContain(id);
  expect((await backend.standIn.fetch(new Request(signedUrl))).status).toBe(200);
});

test("the README and the status come through", async () => {
  const { api, controls } = signedIn({ readme: "# Größe\nEND-MARKER" });
  expect((await api.readme(1)).text).toBe("# Größe\nEND-MARKER");
  await expect(api.readme(2)).rejects.toMatchObject({ code: "not_found" });
  expect((await api.status()).indicator).toBe("none");
  controls.setStatus("major");
  expect((await api.status()).indicator).toBe("major");
});

test("an aborted call rejects at once, and one aborted beforehand is never made", async () => {
  const { backend, controls } = signedIn();
  const controller = new AbortController();
  const call = () => backend.fetch(`${backend.baseUrl}/api/status`, { signal: controller.signal });
  controls.hang();
  const pending = call();
  controller.abort();
  await expect(pending).rejects.toMatchObject({ name: "AbortError" });
  controls.resetLog();
  await expect(call()).rejects.toMatchObject({ name: "AbortError" });
  expect(controls.requests()).toEqual([]);
});
