import { describe, expect, test, vi } from "vitest";

import { createHttpApi } from "../../src/api/http-api";
import { createHttpTransport } from "../../src/api/transport";
import { createManualClock } from "../support/manual-clock";

function setUp(fetch) {
  const clock = createManualClock(0);
  const transport = createHttpTransport({ baseUrl: "http://127.0.0.1", fetch, clock });
  return { clock, transport, api: createHttpApi(transport) };
}

const answering = (body, init) => setUp(async () => new Response(body, init));
const dated = { "x-github-time": "1000" };

describe("the HTTP Api", () => {
  test("gives up after 15 s and aborts the request", async () => {
    let signal;
    const { clock, api } = setUp((_url, init) => new Promise(() => (signal = init.signal)));
    await expect(clock.until(api.status())).rejects.toMatchObject({ code: "timeout" });
    expect(clock.now()).toBe(15_000);
    expect(signal.aborted).toBe(true);
  });

  test("counts a body that never ends towards the timeout", async () => {
    const { clock, api } = answering(new ReadableStream());
    await expect(clock.until(api.health())).rejects.toMatchObject({ code: "timeout" });
  });

  test("reports a failed connection as unreachable", async () => {
    const { api } = setUp(() => Promise.reject(new TypeError("Failed to fetch")));
    await expect(api.health()).rejects.toMatchObject({ code: "unreachable" });
  });

  test("passes on the backend's error", async () => {
    const error = { code: "invalid", message: "A title is required", field: "title" };
    const { api } = answering(JSON.stringify({ error }), { status: 400 });
    await expect(api.createIssue({})).rejects.toMatchObject(error);
  });

  test.each([401, 403, 502])("takes a proxy's %i page for no answer", async (status) => {
    const { api } = answering("<h1>Stop</h1>", { status });
    await expect(api.viewer()).rejects.toMatchObject({ code: "unreachable" });
  });

  test.each(["<h1>Hotel Wi-Fi</h1>", '{"items":[{"id":"1"}],"next":null}', ""])(
    "refuses the reply %j",
    async (body) => {
      const { api } = answering(body, { headers: dated });
      await expect(api.issues(1)).rejects.toMatchObject({ code: "upstream" });
    },
  );

  test("encodes the query, sends the ETag and reads a 304", async () => {
    const fetch = vi.fn(async () => new Response(null, { status: 304, headers: dated }));
    const reply = await setUp(fetch).api.issues(7, { page: "a&b=c", etag: '"e"' });

    expect(reply).toEqual({ data: null, etag: '"e"', serverTime: 1_000_000 });
    expect(fetch.mock.calls[0][0]).toBe("http://127.0.0.1/api/repos/7/issues?page=a%26b%3Dc");
    expect(fetch.mock.calls[0][1].headers["if-none-match"]).toBe('"e"');
  });

  test("measures the quota's reset from GitHub's clock", async () => {
    const { transport } = answering("{}", {
      headers: {
        ...dated,
        "x-ratelimit-limit": "5000",
        "x-ratelimit-remaining": "0",
        "x-ratelimit-reset": "1090",
      },
    });
    const { quota } = await transport({ method: "GET", path: "/me" });
    expect(quota).toEqual({ limit: 5000, remaining: 0, resetsIn: 90_000 });
  });

  test("checks replies without compiling code", async () => {
    const { api } = setUp(async () => Response.json({ mode: "demo" }));
    await api.health();
    const compile = vi.spyOn(globalThis, "Function");
    for (let round = 0; round < 2000; round++) await api.health();
    expect(compile).not.toHaveBeenCalled();
    compile.mockRestore();
  });
});
