import * as fc from "fast-check";
import { expect, test } from "vitest";

import { REQUEST_BYTE_LIMIT } from "../src/api";
import { API, githubIssue, json, scriptedGitHub } from "./support/scripted-github";

const send = (method, body) => ({ method, body: JSON.stringify(body) });
const tokenOf = (query) => Buffer.from(query).toString("base64url");

test.each([
  ["id", "/repos/abc/issues"],
  ["id", "/repos/0/labels"],
  ["id", "/repos/..%2F..%2Fuser/readme"],
  ["id", "/repos/99999999999999999999/issues"],
  ["id", "/issues/7"],
  ["id", "/issues/1-7%3Fx=1/comments"],
  ["since", "/repos/1/issues?since=yesterday"],
  ["since", "/repos/1/comments?since=2027-02-30T00:00:00Z"],
  ["page", "/repos?page=2"],
  ["page", "/repos?page=https://elsewhere.example/"],
  ["page", `/repos?page=${tokenOf("page=../user")}`],
  ["comment", "/issues/1-7/attachments?comment=-1"],
  ["if-none-match", "/emoji", { headers: { "if-none-match": "x".repeat(501) } }],
  ["request", "/issues", { method: "POST", body: "{" }],
  ["request", "/issues", send("POST", null)],
  ["repoId", "/issues", send("POST", { repoId: "1/x", title: "t", body: "" })],
  ["title", "/issues", send("POST", { repoId: 1, title: " ", body: "" })],
  ["title", "/issues", send("POST", { repoId: 1, title: "x".repeat(257), body: "" })],
  ["labels", "/issues", send("POST", { repoId: 1, title: "t", body: "", labels: [3] })],
  ["body", "/issues/1-7/comments", send("POST", { body: "x".repeat(65_537) })],
  ["state", "/issues/1-7", send("PATCH", { state: "merged" })],
  ["request", "/issues/1-7", send("PATCH", { title: "Not ours to change" })],
  ["deviceCode", "/auth/poll", send("POST", {})],
  ["refreshToken", "/auth/refresh", send("POST", { refreshToken: "" })],
  ["nodeIds", "/facts", send("POST", { nodeIds: Array(51).fill("I"), withProjects: true })],
])("a bad %s is named, and GitHub is not asked (%s)", async (field, path, init = {}) => {
  const { call, requests } = scriptedGitHub();
  const reply = await call(path, init);
  expect(reply.status).toBe(400);
  expect((await reply.json()).error).toEqual({
    code: "invalid",
    field,
    message: expect.stringContaining(field),
  });
  expect(requests).toEqual([]);
});

test.each(["", "Basic abc", "Bearer ", "Bearer a b"])("“%s” is no token", async (authorization) => {
  const { call, requests } = scriptedGitHub();
  expect((await call("/repos", { headers: { authorization } })).status).toBe(401);
  expect(requests).toEqual([]);
});

test("an unknown route gets a typed error", async () => {
  const reply = await scriptedGitHub().call("/repos/1/secrets");
  expect([reply.status, (await reply.json()).error.code]).toEqual([404, "not_found"]);
});

test("a body without end is refused once it passes the limit", async () => {
  let sent = 0;
  const body = new ReadableStream({
    pull(stream) {
      sent += 65_536;
      stream.enqueue(new Uint8Array(65_536));
    },
  });
  const reply = await scriptedGitHub().call("/issues", { method: "POST", body, duplex: "half" });
  expect([reply.status, (await reply.json()).error.code]).toEqual([413, "too_large"]);
  expect(sent).toBeLessThan(2 * REQUEST_BYTE_LIMIT);
});

test("the longest body fits even when every character is escaped", async () => {
  const { call, requests } = scriptedGitHub(json(githubIssue(), 201));
  const body = `{"repoId":1,"title":"t","body":"${"\\ud83d\\ude00".repeat(65_536)}","milestone":1}`;
  expect((await call("/issues", { method: "POST", body })).status).toBe(201);
  expect(requests[0].json).toEqual({ title: "t", body: "😀".repeat(65_536) });
});

test("`since` reaches GitHub in whole seconds of UTC", async () => {
  const { api, requests } = scriptedGitHub(json([]));
  await api.issues(1, { since: "2027-01-05T13:00:00.999+01:00" });
  expect(requests[0].url.searchParams.get("since")).toBe("2027-01-05T12:00:00Z");
});

test("a page token keeps the position of GitHub's link and nothing else", async () => {
  const position = "since=2027-01-01T00%3A00%3A00Z&after=Y3Vy%2Bc29y%3D&page=2";
  const next = `https://elsewhere.example/other?state=open&${position}`;
  const link = `<${API}/x?page=1>; rel="prev", <${next}>; rel="next"`;
  const { api, requests } = scriptedGitHub(json([], 200, { link }), json([]));
  const { data } = await api.issues(1);
  expect(Buffer.from(data.next, "base64url").toString()).not.toMatch(/elsewhere|other|state/);
  expect((await api.issues(1, { page: data.next })).data.next).toBeNull();
  expect(requests[1].url.origin + requests[1].url.pathname).toBe(`${API}/repositories/1/issues`);
  expect(Object.fromEntries(requests[1].url.searchParams)).toEqual({
    state: "all",
    sort: "updated",
    direction: "desc",
    per_page: "100",
    ...Object.fromEntries(new URLSearchParams(position)),
  });
});

test("no id or page token steers a call to another host, path or parameter", async () => {
  const piece = fc.constantFrom(
    "1",
    "7",
    "-",
    "/",
    "..",
    "%2F",
    "?",
    "#",
    "&",
    "=",
    "@",
    "\n",
    "x",
  );
  const text = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(""));
  const id = fc.oneof(fc.constant("1-7"), text);
  const allowed = ["per_page", "after", "page", "before", "since"];
  let reached = 0;
  await fc.assert(
    fc.asyncProperty(id, text, async (key, cursor) => {
      const { call, requests } = scriptedGitHub(json([]));
      const page = tokenOf(`after=${cursor}&per_page=1&url=x`);
      const reply = await call(`/issues/${encodeURIComponent(key)}/comments?page=${page}`);
      expect(reply.status).toBeLessThan(500);
      for (const { url } of requests) {
        reached++;
        expect(url.href).toMatch(
          /^https:\/\/api.github.com\/repositories\/\d+\/issues\/\d+\/comments\?/,
        );
        expect(allowed).toEqual(expect.arrayContaining([...url.searchParams.keys()]));
        expect(url.searchParams.get("per_page")).toBe("100");
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(reached).toBeGreaterThan(50);
});
