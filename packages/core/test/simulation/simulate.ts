import { deepStrictEqual } from "node:assert";

import { PAGE_SIZE } from "../../src/api/page-size";
import { DAY, HOUR, MINUTE, SECOND } from "../../src/scheduling/clock";
import { draftsOf } from "../../src/drafts/drafts";
import { ALL_SCOPES, DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { numbersOf } from "../../src/search-index/fields";
import { scan } from "../../src/search-index/scan";
import { createHarness } from "../support/harness";
import { repository, withPullRequests } from "../support/repositories";
import {
  cachedThreads,
  discussionsInCache,
  discussionsOnGitHub,
  inCache,
  onGitHub,
} from "../support/truth";
import { createDice, faults, WORDS, worldChanges } from "./events";

const STEPS = 30;

/** One seeded life of the app among changes and faults. Throws what did not hold at its end. */
export async function simulate(seed: number, tamper = (_session) => {}) {
  const dice = createDice(seed);
  const listLag = dice.pick([0, 0, 8 * MINUTE]);
  const app = createHarness({
    repos: ["a", "b", "c"].map((name) =>
      withPullRequests(
        repository(`acme/${name}`, { issues: dice.below(10), comments: dice.below(3) }),
        { nth: 3 },
      ),
    ),
    maxPageSize: PAGE_SIZE,
    latency: dice.pick([0, 100, 700]),
    sinceInclusive: dice.below(2) === 0,
    commentLag: dice.pick([0, 2 * SECOND]),
    commentFeedDepth: 100,
    listLag,
    documentedRefreshError: dice.below(2) === 0,
    newTokenDelay: dice.pick([0, 2 * SECOND]),
  });
  const { clock, github, device } = app;
  const changes = worldChanges(github, dice);
  const written = [];
  let running = null;

  /** Launches the app again if it was killed, and signs in again if it must. */
  async function revive() {
    if (device.storage.killed) app.restart();
    await clock.settle();
    if (!app.client.session()) {
      github.clearFaults();
      github.setQuota(5000);
      device.online = true;
      app.restart();
      await clock.settle();
      if (!app.client.session()) await app.signIn();
    }
    if (running === app.session) return;
    running = app.session;
    tamper(running);
    running.sync.setForeground(true);
  }

  function someIssue() {
    const repoId = 1 + dice.below(3);
    return { repoId, number: 1 + dice.below(github.repo(repoId).lastNumber) };
  }

  function write() {
    const { repoId, number } = someIssue();
    const target = { repoId, issueNumber: dice.below(2) === 0 ? null : number };
    const drafts = draftsOf(app.session);
    if (!drafts.get(target)) {
      const body = `draft-${written.length}.`;
      drafts.edit(target, { title: target.issueNumber === null ? body : "", body });
      drafts.flush();
      // The app was killed before the text reached the disk.
      if (drafts.saveError()) return;
      written.push({ target, body });
    }
    void drafts.send(target);
  }

  const actions = [
    ...changes,
    ...changes,
    ...faults(app, dice, changes),
    write,
    write,
    () => void app.session.sync.run(),
    () => void app.session.sync.run(),
    () => void app.session.sync.refreshThread(someIssue()).catch(() => {}),
  ];

  for (let step = 0; step < STEPS; step++) {
    await revive();
    try {
      for (let burst = dice.below(3); burst >= 0; burst--) dice.pick(actions)();
    } catch (error) {
      if (!device.storage.killed) throw error;
    }
    await clock.advance(dice.pick([0, 150, SECOND, 20 * SECOND, 3 * MINUTE]));
  }

  github.clearFaults();
  device.online = true;
  app.restart();
  // Calls that are under way still carry their faults.
  await clock.advance(MINUTE);
  for (const repoId of [1, 2, 3]) github.setRole(repoId, "push");
  async function syncAfter(ms: number) {
    app.client.session()?.sync.setForeground(false);
    await clock.advance(ms);
    // A grant that was lost on the way shows only when it is used.
    for (let tries = 0; tries === 0 || !app.client.session(); tries++) {
      await revive();
      await app.sync();
    }
    await clock.advance(MINUTE);
  }

  // Before any re-list, the cursors alone must have brought every issue and comment.
  await syncAfter(2 * HOUR);
  const cached = new Set(versions(await inCache(app), await discussionsInCache(app)));
  deepStrictEqual(
    versions(onGitHub(app), discussionsOnGitHub(app)).filter((version) => !cached.has(version)),
    [],
    "a cursor skipped changes",
  );
  const openOnes = (issues) =>
    issues.flatMap(({ state, repoId, number }) => (state === "open" ? `${repoId}#${number}` : []));
  deepStrictEqual(
    openOnes(await inCache(app)),
    openOnes(onGitHub(app)),
    "an open issue that left is still listed",
  );

  for (const { target } of written) {
    if (draftsOf(app.session).get(target)) await clock.until(draftsOf(app.session).send(target));
  }
  await syncAfter(8 * DAY);
  deepStrictEqual(await inCache(app), onGitHub(app));
  await checkDiscussions(app);
  await checkSearch(app);

  const posts = [
    ...changes.removedBodies,
    ...onGitHub(app).flatMap((issue) => [issue, ...issue.comments].map(({ body }) => body)),
  ];
  const kept = draftsOf(app.session)
    .list()
    .map(({ body }) => body);
  for (const { body } of written) {
    const posted = posts.filter((post) => post.startsWith(body)).length;
    deepStrictEqual(posted <= 1, true, `${body} was posted ${posted} times`);
    deepStrictEqual(posted === 1 || kept.includes(body), true, `${body} was lost`);
  }
}

/** Two versions within one second cannot be ordered, so issues are told apart by time alone. */
function versions(issues, discussions) {
  const onCode = discussions.flatMap(({ repoId, lineComments }) =>
    lineComments.map(({ id, body }) => `${repoId}/line ${id}: ${body}`),
  );
  return issues
    .flatMap(({ repoId, number, updatedAt, comments }) => [
      `${repoId}#${number}@${updatedAt}`,
      ...comments.map(({ id, body }) => `${repoId}#${number}/${id}: ${body}`),
    ])
    .concat(onCode);
}

/** Edited reviews and resolved conversations leave no trace, so a closed item has to be opened. */
async function checkDiscussions(app) {
  const truth = discussionsOnGitHub(app);
  const isOpen = ({ open }) => open;
  deepStrictEqual((await discussionsInCache(app)).filter(isOpen), truth.filter(isOpen));
  for (const ref of truth)
    if (!ref.open) await app.clock.until(app.session.sync.refreshThread(ref));
  deepStrictEqual(await discussionsInCache(app), truth);
}

async function checkSearch(app) {
  const items = (await cachedThreads(app)).map(({ issue, ...thread }) => ({
    record: { ...thread, issue, repoId: issue.repoId, number: issue.number },
    repository: app.cache.repository(issue.repoId),
    unread: false,
    numbers: numbersOf(issue),
  }));
  const texts = [...WORDS, "draft"].map((text) => ({ kind: "text", text, scopes: ALL_SCOPES }));
  for (const filter of [EVERYTHING, { kind: "flag", flag: "open" }, ...texts]) {
    const results = await app.cache.search(filter, DEFAULT_SORT);
    await results.finish();
    const name = ({ repoId, number }) => `${repoId}#${number}`;
    deepStrictEqual(
      Array.from({ length: results.length }, (_, position) => name(results.refAt(position))),
      scan(items, filter, DEFAULT_SORT).map(({ record }) => name(record)),
    );
  }
}
