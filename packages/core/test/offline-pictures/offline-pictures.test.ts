import { attachmentUrl } from "@issue-client/stand-in/assets/attachments";
import { describe, expect, test } from "vitest";

import { LARGEST_PICTURE } from "../../src/offline-pictures/download";
import { openOfflinePictures } from "../../src/offline-pictures/offline-pictures";
import { DAY, HOUR, MINUTE, sleep } from "../../src/scheduling/clock";
import { createHarness } from "../support/harness";

const HOST = "https://user-images.githubusercontent.com/";
const image = (name) => `![](${HOST}${name})`;
const issuesWith = (...names) => names.map((name) => ({ author: "ann", body: image(name) }));

/** A signed-in app whose pictures come from `answer`, and go into a map. It has not synced yet. */
async function start(issues, { answer = () => ({}), budget, ...repo } = {}) {
  const app = createHarness({ repos: [{ name: "acme/a", issues, ...repo }] });
  await app.signIn();
  const files = new Map();
  const folder = {
    list: async () => Array.from(files.values()),
    write: async (name, { byteLength }) =>
      files.set(name, { name, bytes: byteLength, uri: `file:///${name}` }).get(name),
    remove: async ({ name }) => void files.delete(name),
  };
  const asked = [];
  const fetch = async (url, init) => {
    const name = url.replace(HOST, "");
    asked.push(name);
    const { status = 200, type = "image/png", bytes = 1000 } = await answer(name, init);
    const headers = new Headers({ "content-type": type });
    return {
      ok: status === 200,
      status,
      headers,
      arrayBuffer: async () => ({ byteLength: bytes }),
    };
  };
  const open = () => {
    const pictures = openOfflinePictures(app.session, { folder, fetch, budget });
    pictures.setUnmetered(true);
    return { pictures, stop: pictures.start() };
  };
  /** Syncs, and gives what was asked for since the last time. */
  const sync = async () => {
    await app.sync();
    await app.clock.advance(1000);
    return asked.splice(0);
  };
  return { app, files, asked, open, sync, ...open() };
}

test("what a thread would load by itself is fetched after sync, for open items, once", async () => {
  const body = [
    `${image("body")} ![](https://stranger.example/a.png) \`${image("code")}\``,
    `${image("day#gh-light-mode-only")} <img src="${HOST}icon" height="16"> word`,
  ].join("\n\n");
  const issues = [
    { body, comments: [image("reply"), image("body")] },
    { body: image("closed"), state: "closed" },
  ];
  const { app, pictures, asked, sync, stop, open } = await start(issues);
  await app.clock.advance(MINUTE);
  expect([asked, pictures.progress()]).toEqual([[], { step: "after sync" }]);

  expect(await sync()).toEqual(["body", "icon", "reply"]);
  expect(pictures.progress()).toEqual({ step: "done", missing: 0, isFull: false });
  expect(await sync()).toEqual([]);

  stop();
  app.restart();
  const restarted = open().pictures;
  app.github.addComment(1, 1, image("new"));
  expect(await sync()).toEqual(["new"]);
  expect(restarted.usage()).toEqual({ count: 4, bytes: 4000 });
  expect(restarted.uriOf(`${HOST}body`)).toMatch(/^file:\/\/\/[\da-f-]+$/);

  await app.clock.advance(MINUTE);
  const reply = app.github.comments(1).find((comment) => comment.body === image("reply"));
  app.github.editComment(1, reply.id, image("edited"));
  await app.clock.advance(HOUR);
  expect(await sync()).toEqual(["edited"]);
  expect(restarted.uriOf(`${HOST}reply`)).toBeUndefined();

  app.github.editIssue(1, 1, { state: "closed" });
  await sync();
  expect(restarted.usage().count).toBe(0);
});

test("unread items and the user's own come first, and make the others give way", async () => {
  const issues = issuesWith("old", "mine", "b", "c", "latest");
  const budget = 3 * LARGEST_PICTURE;
  const answer = () => ({ bytes: LARGEST_PICTURE });
  const { app, pictures, files, sync } = await start(issues, { budget, answer });
  app.github.editIssue(1, 2, { assignees: [app.session.account.login] }, app.session.account.login);
  await app.clock.advance(MINUTE);
  app.github.editIssue(1, 5, { title: "Renamed" }, app.session.account.login);
  expect(await sync()).toEqual(["mine", "latest", "c"]);
  expect(pictures.progress()).toEqual({ step: "done", missing: 2, isFull: true });

  await app.clock.advance(MINUTE);
  app.github.addComment(1, 1, { author: "ann", body: "Any news?" });
  expect(await sync()).toEqual(["old"]);
  expect([files.size, pictures.uriOf(`${HOST}c`)]).toEqual([3, undefined]);
  expect(await sync()).toEqual([]);
});

test("a metered connection ends the download under way, and the rest follow on the next", async () => {
  let hangs = true;
  const answer = (_, { signal }) =>
    hangs ? new Promise((_done, fail) => signal.addEventListener("abort", fail)) : {};
  const { app, pictures, asked, sync } = await start(issuesWith("a", "b"), { answer });
  expect(await sync()).toEqual(["b"]);
  pictures.setUnmetered(false);
  hangs = false;
  expect(await sync()).toEqual([]);
  expect(pictures.progress()).toEqual({ step: "no connection" });

  pictures.setUnmetered(true);
  await app.clock.advance(1000);
  expect(asked).toEqual(["b", "a"]);
});

test("a backend that is down is not blamed on the connection", async () => {
  const { app, pictures, sync } = await start(issuesWith("a"));
  await sync();
  app.device.online = false;
  await sync();
  expect([app.state.offline, pictures.progress()]).toEqual([true, { step: "after sync" }]);
});

test("switching off removes the pictures, and holds after a restart", async () => {
  const { app, pictures, files, sync, stop, open } = await start(issuesWith("a"));
  await sync();
  pictures.setEnabled(false);
  await app.clock.settle();
  expect(files.size).toBe(0);
  stop();
  app.restart();
  expect(open().pictures.progress()).toEqual({ step: "off" });
  expect(await sync()).toEqual([]);
});

test("what fails is tried again in an hour and what is refused in a week", async () => {
  const answers = {
    gone: { status: 404 },
    film: { type: "video/mp4" },
    huge: { bytes: LARGEST_PICTURE + 1 },
    busy: { status: 503 },
    fine: {},
  };
  const issues = [{ body: Object.keys(answers).map(image).join("") }];
  const { app, pictures, sync } = await start(issues, { answer: (name) => answers[name] });
  expect(await sync()).toEqual(Object.keys(answers));
  expect(pictures.progress()).toMatchObject({ missing: 4 });
  expect(await sync()).toEqual([]);
  await app.clock.advance(HOUR);
  expect(await sync()).toEqual(["busy"]);
  await app.clock.advance(7 * DAY);
  expect(await sync()).toEqual(["gone", "film", "huge", "busy"]);
});

test("private uploads are signed, a post at a time and a few in each round", async () => {
  const upload = (name) => `![](${attachmentUrl(name)})`;
  const comments = Array.from({ length: 44 }, (_, at) => upload(`reply ${at}`));
  const issues = [{ body: upload("one") + upload("two"), comments }];
  const inits = [];
  const answer = (_, init) => (inits.push(init), {});
  const { app, pictures, sync } = await start(issues, { private: true, answer });
  const signings = () => app.device.urls.filter((url) => url.includes("/attachments")).length;

  const first = await sync();
  expect([first.length, signings()]).toEqual([41, 40]);
  expect(first.filter((url) => !url.includes("jwt="))).toEqual([]);
  expect([(await sync()).length, signings()]).toEqual([5, 45]);
  expect([(await sync()).length, signings()]).toEqual([0, 45]);
  expect(pictures.uriOf(attachmentUrl("one"))).toBeDefined();
  expect(inits[0]).toEqual({ credentials: "omit", signal: expect.anything() });
});

test("reviews and line comments have their uploads signed too", async () => {
  const upload = (name) => `![](${attachmentUrl(name)})`;
  const { app, pictures, sync } = await start([{ isPullRequest: true }], { private: true });
  app.github.addReview(1, 1, { state: "COMMENTED", body: upload("review") });
  app.github.addLineComment(1, 1, upload("line"), { path: "a.c", line: 1 });
  expect((await sync()).map((url) => url.includes("jwt="))).toEqual([true, true]);
  expect(pictures.uriOf(attachmentUrl("line"))).toBeDefined();
});

test("the pictures of reviews and line comments come with the sync that brings those", async () => {
  const { app, pictures, sync } = await start([{ isPullRequest: true, body: image("body") }]);
  const { fetch } = app.device;
  app.device.fetch = (url, init) => sleep(app.clock, 100).then(() => fetch(url, init));
  app.github.addReview(1, 1, { state: "COMMENTED", body: image("review") });
  expect(await sync()).toEqual(["body", "review"]);

  await app.clock.advance(MINUTE);
  app.github.addLineComment(1, 1, image("line"), { path: "a.c", line: 1 });
  expect(await sync()).toEqual(["line"]);
  expect(pictures.progress()).toEqual({ step: "done", missing: 0, isFull: false });
});

test.each([
  ["on a metered connection", (pictures) => pictures.setUnmetered(false)],
  ["with the switch off", (pictures) => pictures.setEnabled(false)],
])("a removed repository leaves no picture and no address, %s", async (_, prepare) => {
  const { app, pictures, files, sync } = await start(issuesWith("quagga"), { private: true });
  await sync();
  expect(files.size).toBe(1);
  prepare(pictures);
  app.github.removeRepo(1);
  await sync();
  await app.clock.until(app.cache.settle());
  expect(files.size).toBe(0);
  expect(app.device.storage.values().filter(({ value }) => /quagga/.test(value))).toEqual([]);
});

describe("signing", () => {
  const issues = [{ body: ["a", "b"].map((name) => `![](${attachmentUrl(name)})`).join("") }];
  const isSigning = (url) => url.includes("/attachments");
  const signings = (app) => app.device.urls.filter(isSigning).length;

  test("waits while less than half of the quota is left", async () => {
    const { app, sync } = await start(issues, { private: true });
    app.github.setQuota(2000, { resetIn: 30 * MINUTE });
    expect([await sync(), signings(app)]).toEqual([[], 0]);
    await app.clock.advance(HOUR);
    expect(await sync()).toHaveLength(2);
  });

  test("that fails is not repeated after every sync", async () => {
    const { app, sync } = await start(issues, { private: true });
    const { fetch } = app.device;
    app.device.fetch = (url, init) => fetch(isSigning(url) ? url.replace("1-1", "1-9") : url, init);
    await sync();
    await sync();
    expect(signings(app)).toBe(1);
  });

  test("is repeated when a post's pictures outlast it, and nothing of it is stored", async () => {
    const answer = () => ((app.device.clockError += 5 * MINUTE), {});
    const { app, sync } = await start(issues, { private: true, answer });
    await sync();
    expect(signings(app)).toBe(2);
    expect(app.device.storage.values().filter(({ value }) => /jwt=/.test(value))).toEqual([]);
  });
});

test("the pictures are not said to be complete while reviews are missing", async () => {
  const { app, pictures, sync } = await start(issuesWith("body"));
  const recover = app.github.fail({ match: "/graphql", status: 502, times: Infinity });
  expect(await sync()).toEqual(["body"]);
  expect(pictures.progress()).toEqual({ step: "after sync" });

  recover();
  await sync();
  expect(pictures.progress()).toEqual({ step: "done", missing: 0, isFull: false });
});
