import { describe, expect, test } from "vitest";

import { API, githubIssue, json, NOW, scriptedGitHub, TOKEN } from "./support/scripted-github";

const ref = { repoId: 1, number: 7 };
const issueFrom = async (fields) =>
  (await scriptedGitHub(json([githubIssue(fields)])).api.issues(1)).data.items[0];

describe("an issue", () => {
  test("survives a deleted author, no body, bare labels and an unknown close reason", async () => {
    const labels = ["bug", { name: "__proto__", color: null }, { name: "ui", color: "red;x" }];
    expect(await issueFrom({ user: null, body: null, labels, state_reason: "new" })).toMatchObject({
      id: 5_000_000_001,
      authorLogin: "ghost",
      authorAvatarUrl: null,
      body: "",
      stateReason: null,
      labels: ["bug", "__proto__", "ui"].map((name) => ({ name, color: "ededed" })),
    });
  });

  test("keeps what the filters need", async () => {
    const issue = await issueFrom({
      pull_request: { merged_at: "2027-01-03T00:00:00Z" },
      reactions: { total_count: 2, "+1": 2, heart: 0 },
      type: { name: "Bug" },
      parent_issue_url: `${API}/repos/acme/my.issues/issues/3`,
      sub_issues_summary: { total: 4, completed: 1 },
      issue_dependencies_summary: { blocked_by: 1, blocking: 2, total_blocked_by: 9 },
      issue_field_values: [
        { issue_field_name: "Size", value: 0 },
        { issue_field_name: "Rank", value: 17, single_select_option: { name: "High" } },
        {
          issue_field_name: "OS",
          value: null,
          multi_select_options: [{ name: "a" }, { name: "b" }],
        },
        { issue_field_name: "Due", value: null },
      ],
    });
    expect(issue.reactions).toEqual({ "+1": 2 });
    expect(issue).toMatchObject({
      isPullRequest: true,
      mergedAt: "2027-01-03T00:00:00Z",
      type: "Bug",
      parent: { repoName: "acme/my.issues", number: 3 },
      subIssues: { total: 4, completed: 1 },
      dependencies: { blockedBy: 1, blocking: 2 },
      fields: [
        { name: "Size", value: 0 },
        { name: "Rank", value: "High" },
        { name: "OS", value: "a" },
        { name: "OS", value: "b" },
      ],
    });
  });

  test("is read whole however long it is", async () => {
    const long = { title: "t".repeat(275), body: "界".repeat(120_000) };
    expect(await issueFrom(long)).toMatchObject(long);
  });
});

test("ETags go both ways, and a 304 stays one", async () => {
  const { call, requests } = scriptedGitHub(
    json([], 200, { etag: 'W/"a"', "set-cookie": "x=1", "cache-control": "max-age=60" }),
    new Response(null, { status: 304, headers: { "x-ratelimit-remaining": "9" } }),
  );
  const first = await call("/repos/1/labels");
  expect(Object.fromEntries(first.headers)).toEqual({
    etag: 'W/"a"',
    "cache-control": "no-store",
    "content-type": "application/json",
    "x-github-time": String(NOW / 1000),
    "x-github-response-time": "0",
  });
  const second = await call("/repos/1/labels", { headers: { "if-none-match": 'W/"a"' } });
  expect([second.status, await second.text()]).toEqual([304, ""]);
  expect(second.headers.get("x-ratelimit-remaining")).toBe("9");
  expect(requests[1].headers).toMatchObject({
    "if-none-match": 'W/"a"',
    authorization: `Bearer ${TOKEN}`,
    "x-github-api-version": "2026-03-10",
  });
});

test("a repository list that lacks single-sign-on organisations says so", async () => {
  const flagged = json([], 200, { "x-github-sso": "partial-results; organizations=1" });
  const { api } = scriptedGitHub(flagged, json([]));
  expect((await api.repositories()).data.partial).toBe(true);
  expect((await api.repositories()).data.partial).toBe(false);
});

test("the REST timeline keeps to the kinds that an app of 0.2.0 knows", async () => {
  const at = { created_at: "2027-01-02T00:00:00Z" };
  const { api } = scriptedGitHub(
    json([
      { event: "committed" },
      { ...at, event: "review_requested" },
      { ...at, event: "closed", actor: null, state_reason: "not_planned", commit_id: null },
      { ...at, event: "cross-referenced", source: {} },
      { ...at, event: "cross-referenced", actor: { login: "b" }, source: { issue: githubIssue() } },
    ]),
  );
  const source = { repoName: "acme/tool", number: 7, title: "Crash" };
  expect((await api.events(ref)).data.items).toEqual([
    { kind: "closed", actorLogin: "ghost", createdAt: at.created_at, reason: "not_planned" },
    { kind: "cross-referenced", actorLogin: "b", createdAt: at.created_at, source },
  ]);
});

test("attachments are the signed images on GitHub's host", async () => {
  const id = "0b7e4c1a-93d2-4f6b-8a10-5c2e7d9f3b41";
  const signed = `https://private-user-images.githubusercontent.com/9/12345678-${id}.png?jwt=a`;
  const html = `<img src="${signed}&amp;b=1"><img src="https://elsewhere.example/${id}.png?jwt=a">`;
  const { api, requests } = scriptedGitHub(json({ body_html: html }));
  expect(await api.attachments(ref, 55)).toEqual([{ id, signedUrl: `${signed}&b=1` }]);
  expect(requests[0].url.pathname).toBe("/repositories/1/issues/comments/55");
});

describe("a README", () => {
  const file = (bytes, size = bytes.length) =>
    json({
      path: "docs/README.md",
      size,
      content: bytes.toString("base64").replace(/.{8}/g, "$&\n"),
      html_url: "https://github.com/acme/tool/blob/main/docs/README.md",
      download_url: "https://raw.githubusercontent.com/acme/tool/main/docs/README.md?token=T",
    });

  test.each(["utf8", "utf16le"])("is decoded from %s, with no token left", async (encoding) => {
    const { api } = scriptedGitHub(file(Buffer.from("\ufeff# Größe 界 🎉", encoding)));
    expect(await api.readme(1)).toMatchObject({
      text: "# Größe 界 🎉",
      rawUrl: "https://raw.githubusercontent.com/acme/tool/main/docs/README.md",
    });
  });

  test("is fetched raw past 1 MB, and refused past 5", async () => {
    const large = scriptedGitHub(file(Buffer.of(), 2e6), new Response("END-MARKER"));
    expect((await large.api.readme(1)).text).toBe("END-MARKER");
    const huge = scriptedGitHub(file(Buffer.of(), 6e6));
    await expect(huge.api.readme(1)).rejects.toMatchObject({ code: "too_large" });
  });
});

describe("the status feed", () => {
  const summary = (indicator) =>
    json({
      status: { indicator, description: "Trouble" },
      components: [
        { id: "0l2p9nhqnxpd", name: "Visit the site", status: "operational" },
        { id: "a", name: "Issues", status: "major_outage" },
      ],
      incidents: [
        {
          name: "Slow",
          status: "monitoring",
          updated_at: "2027-01-05T11:00:00Z",
          incident_updates: [{ body: "Fixed" }, { body: "Looking" }],
        },
      ],
    });

  test("is fetched without the token, and once in half a minute", async () => {
    const { api, requests, settings } = scriptedGitHub(summary("maintenance"), summary("new"));
    await api.status();
    expect(await api.status()).toMatchObject({
      indicator: "maintenance",
      components: [{ name: "Issues", status: "major_outage" }],
      incidents: [{ latestUpdate: "Fixed" }],
    });
    expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
    settings.clock.now = () => NOW + 30_000;
    expect((await api.status()).indicator).toBe("minor");
  });

  test("signs nobody out when it refuses", async () => {
    await expect(scriptedGitHub(json({}, 401)).api.status()).rejects.toMatchObject({
      code: "upstream",
    });
  });
});
