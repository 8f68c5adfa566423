import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { precompress } from "../../../scripts/lib/precompress.mjs";
import { REQUEST_BYTE_LIMIT } from "../src/api";
import { SIGN_IN_LIMITS } from "../src/http/sign-in-limit";
import { startServer } from "../src/server";
import { githubIssue, json, scriptedFetch } from "./support/scripted-github";

const folder = mkdtempSync(join(tmpdir(), "web-"));
const webRoot = join(folder, "dist");
const BUNDLE = "/_expo/static/js/web/entry-0123abcd.js";
const FONT = "/mono.ttf";
mkdirSync(join(webRoot, "_expo/static/js/web"), { recursive: true });
writeFileSync(join(webRoot, "index.html"), "<title>App</title>");
writeFileSync(join(webRoot, BUNDLE), "run();".repeat(1000));
writeFileSync(join(webRoot, FONT), "glyph".repeat(1000));
writeFileSync(join(webRoot, "notes.txt"), "0123456789".repeat(1000));
writeFileSync(join(folder, "outside.txt"), "outside");
precompress(webRoot);
afterAll(() => rmSync(folder, { recursive: true }));

async function serve(answer = json({}), options = {}) {
  const github = { clientId: "id", fetch: scriptedFetch(answer).fetch };
  const server = await startServer({ port: 0, webRoot, github, ...options });
  onTestFinished(() => server.close());
  return Object.assign((path, init = {}) => fetch(server.url + path, init), server);
}

const as = (token) => ({ headers: { authorization: `Bearer ${token}` } });

describe("the web app", () => {
  test.each([
    "/",
    "/?q=is%3Aopen",
    "/issue/acme/my.repo/3",
    "/readme/acme/chart.js",
    "/..%2Foutside.txt",
  ])("opens at %s, under its security policy", async (path) => {
    const reply = await (await serve())(path);
    expect(await reply.text()).toBe("<title>App</title>");
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "cache-control": "no-cache",
      "content-security-policy": expect.stringContaining("script-src 'self';"),
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
  });

  test("has its hashed files compressed and kept for good, but not their absence", async () => {
    const get = await serve();
    for (const encoding of ["br", "gzip", "identity"]) {
      const bundle = await get(BUNDLE, { headers: { "accept-encoding": encoding } });
      expect(bundle.headers.get("content-encoding") ?? "identity").toBe(encoding);
      expect(bundle.headers.get("cache-control")).toContain("immutable");
      expect(await bundle.text()).toBe("run();".repeat(1000));
    }
    const missing = await get("/_expo/static/js/web/entry-old.js");
    expect([missing.status, missing.headers.get("cache-control")]).toEqual([404, "no-cache"]);
  });

  test("has its fonts compressed", async () => {
    const font = await (await serve())(FONT, { headers: { "accept-encoding": "br" } });
    expect(font.headers.get("content-encoding")).toBe("br");
    expect(await font.text()).toBe("glyph".repeat(1000));
  });

  test("sends a range of a file as the bytes that it names", async () => {
    const headers = { range: "bytes=0-4999", "accept-encoding": "br" };
    const part = await (await serve())("/notes.txt", { headers });
    expect([part.status, part.headers.get("content-encoding")]).toEqual([206, null]);
    expect(await part.text()).toBe("0123456789".repeat(500));
  });
});

test.each(["/demo/web/login/device", "/demo/api/user", "/demo/assets/a.png"])(
  "real mode has no %s",
  async (path) => {
    expect((await (await serve())(path)).status).toBe(404);
  },
);

test.each([
  ["zstd, br, gzip", "br"],
  ["gzip, deflate, br", "br"],
  ["gzip, deflate", "gzip"],
  ["identity", null],
])("a list is compressed for a client that accepts %s", async (accepted, encoding) => {
  const get = await serve(json(Array(100).fill(githubIssue())));
  const headers = { ...as("t").headers, "accept-encoding": accepted };
  const reply = await get("/api/repos/1/issues", { headers });
  expect(reply.headers.get("content-encoding")).toBe(encoding);
  expect((await reply.json()).items).toHaveLength(100);
});

test("users whose calls overlap each get their own reply and quota", async () => {
  const users = Array.from({ length: 30 }, (_, index) => String(index));
  const waiting = [];
  const get = await serve(async ({ headers }) => {
    const user = headers.authorization.slice("Bearer ".length);
    await new Promise((resolve) => {
      if (waiting.unshift(resolve) === users.length) for (const release of waiting) release();
    });
    return json([githubIssue({ title: user })], 200, { "x-ratelimit-remaining": user });
  });
  const replies = await Promise.all(users.map((user) => get("/api/repos/1/issues", as(user))));
  expect(replies.map((reply) => reply.headers.get("x-ratelimit-remaining"))).toEqual(users);
  const pages = await Promise.all(replies.map((reply) => reply.json()));
  expect(pages.map((page) => page.items[0].title)).toEqual(users);
  expect((await get("/api/repos/1/issues")).status).toBe(401);
});

test("an oversized request is refused", async () => {
  const body = "x".repeat(REQUEST_BYTE_LIMIT + 1);
  const reply = await (await serve())("/api/issues", { ...as("t"), method: "POST", body });
  expect([reply.status, (await reply.json()).error.code]).toEqual([413, "too_large"]);
});

test("Metro's page may call the API, and a stranger's may not", async () => {
  const get = await serve();
  const from = async (origin, method) =>
    (await get("/api/health", { method, headers: { origin } })).headers;
  const metro = "http://localhost:8081";
  expect((await from(metro, "OPTIONS")).get("access-control-allow-headers")).toContain(
    "if-none-match",
  );
  const reply = await from(metro, "GET");
  expect(reply.get("access-control-allow-origin")).toBe(metro);
  expect(reply.get("access-control-expose-headers")).toMatch(/etag.*x-github-time/);
  expect(reply.has("access-control-allow-credentials")).toBe(false);
  for (const stranger of ["https://elsewhere.example", "null"]) {
    expect((await from(stranger, "GET")).has("access-control-allow-origin")).toBe(false);
  }
});

describe("starting to sign in", () => {
  const code = json({ device_code: "d", user_code: "u", verification_uri: "v", expires_in: 900 });
  const start = (get, forwardedFor) =>
    get("/api/auth/device", { method: "POST", headers: { "x-forwarded-for": forwardedFor } });
  const useUp = async (get, addressOf) => {
    const attempts = Array.from({ length: SIGN_IN_LIMITS.starts }, (_, n) =>
      start(get, addressOf(n)),
    );
    expect((await Promise.all(attempts)).every((reply) => reply.ok)).toBe(true);
  };

  test("is limited by address, whatever the client claims", async () => {
    const get = await serve(code);
    await useUp(get, (n) => `192.0.2.${n}`);
    const refused = await start(get, "198.51.100.1");
    expect(refused.status).toBe(429);
    expect((await refused.json()).error.retryAfter).toBe(
      Number(refused.headers.get("retry-after")),
    );
    expect((await get("/api/health")).status).toBe(200);
  });

  test("is limited by the address that a configured proxy saw", async () => {
    const get = await serve(code, { proxies: 1 });
    await useUp(get, (n) => `192.0.2.${n}, 2001:db8::${n}`);
    expect((await start(get, "2001:db8::ffff")).status).toBe(429);
    expect((await start(get, "2001:db8:1::1")).status).toBe(200);
  });
});

test("a stop lets a request under way finish", async () => {
  const arrived = Promise.withResolvers();
  const answer = Promise.withResolvers();
  const get = await serve(() => (arrived.resolve(), answer.promise));
  const pending = get("/api/repos/1/labels", as("t"));
  await arrived.promise;
  const closed = get.close(60_000);
  answer.resolve(json([]));
  expect(await (await pending).json()).toEqual({ items: [], next: null });
  await closed;
  await expect(get("/api/health")).rejects.toThrow("fetch failed");
});
