import { createStandIn } from "../src/stand-in";

export const ORIGIN = "http://stand-in.test";
export const START = Date.parse("2027-01-06T12:00:00Z");

export function setUp(options = {}) {
  let now = START;
  const timers = new Set();
  const clock = {
    now: () => now,
    after(ms, task) {
      const timer = { due: now + ms, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of timers) if (timer.due <= now && timers.delete(timer)) timer.task();
    },
  };
  const { fetch, controls } = createStandIn({ clock, ...options });
  const grant = controls.issueToken();

  function call(path, { token = grant.token, json, headers, ...init } = {}) {
    const url = path.startsWith("http") ? path : `${ORIGIN}/demo/api${path}`;
    return fetch(
      new Request(url, {
        method: json ? "POST" : "GET",
        body: json && JSON.stringify(json),
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        ...init,
      }),
    );
  }
  const get = async (path, init) => (await call(path, init)).json();
  const status = async (path, init) => (await call(path, init)).status;

  async function walk(path, betweenPages = () => {}) {
    const items = [];
    while (path) {
      const response = await call(path);
      items.push(...(await response.json()));
      path = response.headers.get("link")?.match(/<([^>]+)>; rel="next"/)?.[1];
      if (path) betweenPages();
    }
    return items;
  }

  return { clock, fetch, controls, grant, call, get, status, walk };
}

export const numbers = (issues) => issues.map((issue) => issue.number);
